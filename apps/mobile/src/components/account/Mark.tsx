import { usePalette } from "../../theme/theme";
import { Path, Svg } from "../common/base/shapes";
import { View } from "../common/base/View";

/** The strokes of assets/mark.svg, without the margin that an app icon needs. */
export function Mark() {
  const pen = {
    fill: "none",
    stroke: usePalette().accent,
    strokeLinecap: "round",
    strokeLinejoin: "round",
  } as const;
  return (
    <View aria-hidden testID="mark">
      <Svg width={64} height={64} viewBox="224 224 576 576">
        <Path d="M512 262a250 250 0 1 1-191.5 89.3" strokeWidth={72} {...pen} />
        <Path d="m410 520 72 72 136-148" strokeWidth={64} {...pen} />
      </Svg>
    </View>
  );
}
