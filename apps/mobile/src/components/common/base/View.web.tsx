import type { ViewProps } from "./View";

/** One element, where react-native-web's View takes two components more. index.html has `view`. */
export function View(props: ViewProps) {
  const {
    accessible,
    collapsable,
    onStartShouldSetResponder,
    className = "",
    testID,
    ...rest
  } = props;
  return <div className={`view ${className}`} data-testid={testID} {...rest} />;
}
