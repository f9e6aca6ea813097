import type { PeriodStats } from "@shiftpoints/rules";

import { dotted } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { View } from "../../common/base/View";
import { Text } from "../../common/text/Text";
import { bucketFacts, bucketName } from "./describeBuckets";
import { canStillRise, type NamedLine, type Plot } from "./plot";

type Props = { stats: PeriodStats; rate: Plot; points: Plot };

/** Both charts as text, latest first, with the lines that they are compared with. */
export function BucketList({ stats, rate, points }: Props) {
  const t = useT();
  function comparisonsAt(index: number) {
    const valueOn = (line: NamedLine | null) => line?.values[index] ?? null;
    const describe = (line: NamedLine | null) =>
      valueOn(line) !== null && `${line?.name} ${rate.format(valueOn(line))}`;
    const previous = describe(rate.previous);
    const isCut = stats.previous?.asOf && index === stats.series.length - 1;
    const earned = valueOn(points.previous);
    // With only shared work it had points, and no rate.
    const figures = `${previous ? `${previous},` : points.previous?.name} ${points.format(earned)}`;
    return dotted(
      Boolean(previous || earned) &&
        (isCut ? t("performance.chart.byThisTime", { figures }) : figures),
      describe(rate.average),
    );
  }

  const rows = stats.series.map((bucket, index) => ({
    name: bucketName(stats, bucket),
    facts: dotted(
      bucketFacts(bucket),
      canStillRise(bucket, stats) && t("performance.chart.running"),
    ),
    comparisons: comparisonsAt(index),
  }));

  return (
    <>
      {rate.overall && <Text variant="label">{rate.overall.name}</Text>}
      <View role="list">
        {rows.reverse().map(({ name, facts, comparisons }) => (
          <View key={name} accessible role="listitem" className="border-t border-line py-2">
            <View className="flex-row flex-wrap justify-between gap-x-3">
              <Text variant="label">{name}</Text>
              <Text variant="small">{facts}</Text>
            </View>
            {comparisons ? (
              <Text variant="caption" tone="muted">
                {comparisons}
              </Text>
            ) : null}
          </View>
        ))}
      </View>
    </>
  );
}
