import { RefreshControl, type RefreshControlProps } from "react-native";

import { usePalette } from "../../../theme/theme";

/** A list's `refreshControl`. Android wraps the list in it, so every prop is passed on. */
export function PullControl(props: RefreshControlProps) {
  const { accent, surface } = usePalette();
  return (
    <RefreshControl
      {...props}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={surface}
    />
  );
}
