import { Image } from "react-native";

export type PictureProps = { uri: string; label: string };

/** A whole picture, as large as its parent allows. */
export function Picture({ uri, label }: PictureProps) {
  return <Image source={{ uri }} alt={label} resizeMode="contain" className="h-full w-full" />;
}
