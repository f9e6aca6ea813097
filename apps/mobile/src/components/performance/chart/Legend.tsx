import { memo } from "react";

import { useT } from "../../../strings/useT";
import { usePalette } from "../../../theme/theme";
import { Line, Svg } from "../../common/base/shapes";
import { View } from "../../common/base/View";
import { Text } from "../../common/text/Text";
import { type Plot, secondLineOf } from "./plot";

const ENTRY = "max-w-full flex-row items-center gap-1.5";

/** Names what is drawn beside the chart's own line. */
export const Legend = memo(function Legend({ plot }: { plot: Plot }) {
  const t = useT();
  const palette = usePalette();
  const second = secondLineOf(plot);
  return (
    <View className="max-w-full flex-row flex-wrap gap-x-3">
      {second && (
        <View className={ENTRY}>
          <View aria-hidden>
            <Svg width={14} height={4}>
              <Line
                x2={14}
                y1={2}
                y2={2}
                stroke={palette[second.stroke.color]}
                strokeWidth={second.stroke.width}
                strokeOpacity={second.stroke.opacity}
                strokeDasharray={second.stroke.dashes}
              />
            </Svg>
          </View>
          <Text variant="caption" tone="muted" className="shrink">
            {second.name}
          </Text>
        </View>
      )}
      {plot.unfinished.some((value) => value !== null) && (
        <View className={ENTRY}>
          <View className="h-2.5 w-2.5 rounded-full border-2 border-outline" />
          <Text variant="caption" tone="muted" className="shrink">
            {t("performance.chart.unfinished")}
          </Text>
        </View>
      )}
    </View>
  );
});
