import type { PictureProps } from "./Picture";

/** react-native-web's Image would add to the script before Week. */
export function Picture({ uri, label }: PictureProps) {
  return <img src={uri} alt={label} className="h-full w-full object-contain" />;
}
