import { encode } from "uqr";

import { Path, Svg } from "../common/base/shapes";
import { View } from "../common/base/View";

const SIDE = 208;

/** Black on white in dark mode too, and with the margin that scanners need. */
export function QrCode({ value, name }: { value: string; name: string }) {
  const { data, size } = encode(value, { ecc: "M", border: 4 });
  const squares = data.flatMap((row, y) =>
    row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")),
  );
  return (
    <View accessible role="img" aria-label={name} className="self-center">
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={`M0 0h${size}v${size}H0z`} fill="white" />
        <Path d={squares.join("")} fill="black" />
      </Svg>
    </View>
  );
}
