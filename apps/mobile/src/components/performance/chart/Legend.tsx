import { memo } from "react";
import { View } from "react-native";

import { usePalette } from "../../../theme/theme";
import { Line, Svg } from "../../common/shapes";
import { Text } from "../../common/Text";
import type { Plot } from "./plot";

/** Names the lines that stand beside the chart's own. */
export const Legend = memo(function Legend({ plot }: { plot: Plot }) {
  const palette = usePalette();
  const lines = [plot.overall, plot.previous, plot.average].filter((line) => line !== null);
  if (lines.length === 0) return null;
  return (
    <View className="max-w-full flex-row flex-wrap gap-x-3">
      {lines.map(({ name, stroke }) => (
        <View key={name} className="max-w-full flex-row items-center gap-1.5">
          <View aria-hidden>
            <Svg width={14} height={4}>
              <Line
                x2={14}
                y1={2}
                y2={2}
                stroke={palette[stroke.color]}
                strokeWidth={stroke.width}
                strokeOpacity={stroke.opacity}
                strokeDasharray={stroke.dashes}
              />
            </Svg>
          </View>
          <Text variant="caption" tone="muted" className="shrink">
            {name}
          </Text>
        </View>
      ))}
    </View>
  );
});
