import ChevronLeft from "@lucide/icons/icons/chevron-left";
import ChevronRight from "@lucide/icons/icons/chevron-right";
import { useNavigation } from "@react-navigation/native";
import type { PeriodStats } from "@shiftpoints/rules";
import { use } from "react";
import { AccessibilityInfo } from "react-native";

import { dotted } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import type { Glyph } from "../../common/base/Icon";
import { View } from "../../common/base/View";
import { Button, IconButton } from "../../common/control/Button";
import { Text } from "../../common/text/Text";
import { useLargeText } from "../../common/text/useLargeText";
import { ViewedMember } from "../ViewedMember";
import { bucketFacts, bucketName } from "./describeBuckets";
import { canStillRise } from "./plot";

type Props = { stats: PeriodStats; selected: number; onSelect: (index: number) => void };

/** The selected bucket in words, with arrows that do what a finger on the chart does. */
export function Readout({ stats, selected, onSelect }: Props) {
  const t = useT();
  const navigation = useNavigation();
  const memberId = use(ViewedMember);
  const isLarge = useLargeText();
  const { series, bucketUnit } = stats;
  const bucket = series[selected];
  if (!bucket) return null;
  const name = bucketName(stats, bucket);
  const isRunning = canStillRise(bucket, stats);

  function arrow(glyph: Glyph, label: string, index: number) {
    const target = series[index];
    const step = () => {
      if (!target) return;
      onSelect(index);
      AccessibilityInfo.announceForAccessibility(
        dotted(bucketName(stats, target), bucketFacts(target)),
      );
    };
    return <IconButton glyph={glyph} name={label} isDisabled={!target} onPress={step} />;
  }

  // Its height stays the same from bucket to bucket, or the chart would move under the finger.
  return (
    <View testID="readout" className="-mx-2 -mt-2 rounded-xl bg-ground">
      <View role="status" accessible className={`px-3 pt-3 ${isLarge ? "min-h-32" : "min-h-14"}`}>
        <Text variant="strong">
          {name}
          {isRunning && (
            <Text variant="small" tone="muted">{` · ${t("performance.chart.running")}`}</Text>
          )}
        </Text>
        <Text variant="small">{bucketFacts(bucket)}</Text>
      </View>
      <View className="flex-row items-center">
        <View className="flex-1 items-start pl-1">
          {bucketUnit === "day" || bucketUnit === "hour" ? (
            <Button
              kind="quiet"
              label={t("performance.chart.openDay")}
              onPress={() => navigation.navigate("Day", { date: bucket.from, memberId })}
            />
          ) : (
            <Text variant="small" tone="muted" className="pl-2">
              {t(`performance.chart.units.${bucketUnit}`)}
            </Text>
          )}
        </View>
        {arrow(ChevronLeft, t("performance.chart.earlier"), selected - 1)}
        {arrow(ChevronRight, t("performance.chart.later"), selected + 1)}
      </View>
    </View>
  );
}
