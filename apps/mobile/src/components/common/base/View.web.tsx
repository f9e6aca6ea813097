import type { ViewProps } from "./View";

/** One element, where react-native-web's View takes two components more. index.html has `view`. */
export function View({ accessible: _, className = "", testID, ...props }: ViewProps) {
  return <div className={`view ${className}`} data-testid={testID} {...props} />;
}
