import type { TeamReport } from "@shiftpoints/contract";

import { figure } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { View } from "../../common/base/View";
import { Card } from "../../common/layout/Card";
import { useIsWide } from "../../common/layout/width";
import { Heading, Text } from "../../common/text/Text";
import { TaskTypeBars } from "../TaskTypeBars";

export const TITLE_LISTS = ["mostMissed", "mostFlagged"] as const;

/** The work by type, and the tasks that most often go wrong. */
export function ReportDetails({ report }: { report: TeamReport }) {
  const t = useT();
  const isWide = useIsWide();
  const column = isWide ? "flex-1" : "flex-none";
  return (
    <View className={`gap-3 ${isWide ? "flex-row items-start" : "flex-col"}`}>
      {report.byType.length > 0 && (
        <View className={column}>
          <TaskTypeBars types={report.byType} />
        </View>
      )}
      {TITLE_LISTS.filter((list) => report[list].length > 0).map((list) => (
        <Card key={list} className={`gap-1 ${column}`}>
          <Heading>{t(`reports.${list}`)}</Heading>
          {report[list].map(({ title, count }) => (
            <View key={title} accessible className="flex-row justify-between gap-3">
              <Text className="min-w-0 shrink">{title}</Text>
              <Text variant="strong">{figure(count)}</Text>
            </View>
          ))}
        </Card>
      ))}
    </View>
  );
}
