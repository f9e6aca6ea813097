import { Path, Svg } from "../common/base/shapes";
import { View } from "../common/base/View";
import { qrDrawing } from "./qrDrawing";

const SIDE = 208;

/** Black on white in dark mode too. */
export function QrCode({ value, name }: { value: string; name: string }) {
  const { size, path } = qrDrawing(value);
  return (
    <View accessible role="img" aria-label={name} className="self-center">
      <Svg width={SIDE} height={SIDE} viewBox={`0 0 ${size} ${size}`}>
        <Path d={`M0 0h${size}v${size}H0z`} fill="white" />
        <Path d={path} fill="black" />
      </Svg>
    </View>
  );
}
