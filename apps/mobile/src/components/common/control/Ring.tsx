import type { Rate } from "@shiftpoints/rules";
import type { ReactNode } from "react";

import { usePalette } from "../../../theme/theme";
import { Circle, Svg } from "../base/shapes";
import { View } from "../base/View";

type Props = {
  rate: Rate;
  size: number;
  /** A dashed track, for a day that is still to come. */
  isPlanned?: boolean;
  children?: ReactNode;
};

/** The completion ring. Without a rate it has no solid track, so that it never looks like 0%. */
export function Ring({ rate, size, isPlanned, children }: Props) {
  const { line, outline, accent, success } = usePalette();
  const width = Math.max(3, size / 12);
  const middle = size / 2;
  const radius = middle - width / 2;
  const circle = { cx: middle, cy: middle, r: radius, fill: "none" };
  const length = 2 * Math.PI * radius;

  return (
    <View className="relative items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="pointer-events-none absolute inset-0 -rotate-90">
        <Svg width={size} height={size}>
          {isPlanned && (
            <Circle {...circle} stroke={outline} strokeWidth={1.5} strokeDasharray={length / 32} />
          )}
          {rate !== null && <Circle {...circle} stroke={line} strokeWidth={width} />}
          {rate ? (
            <Circle
              {...circle}
              stroke={rate === 1 ? success : accent}
              strokeWidth={width}
              strokeDasharray={`${length * rate} ${length}`}
            />
          ) : null}
        </Svg>
      </View>
      {children}
    </View>
  );
}
