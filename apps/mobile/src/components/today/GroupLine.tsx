import ChevronRight from "@lucide/icons/icons/chevron-right";
import type { BoardGroup } from "@shiftpoints/contract";

import { countsKeptWhole, dotted } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { View } from "../common/base/View";
import { Card, PressableCard } from "../common/layout/Card";
import { useGroupLine } from "../common/member/useGroupLine";
import { Text } from "../common/text/Text";

const NEEDS = ["problems", "flagged", "uncovered", "toHandOn", "missed", "toCheck"] as const;
const ROW = "flex-row items-center gap-2 px-3 py-2";

type Props = { line: BoardGroup; isToday: boolean };

/** How one group's day stands, so that an owner sees which site needs her. */
export function GroupLine({ line, isToday }: Props) {
  const t = useT();
  const { name, choose } = useGroupLine(line);
  const { shared } = line;
  const counted = line.tasks + shared.total;
  const completed = line.completed + shared.completed;
  const late = line.late + shared.late;

  const progress = counted > 0 ? t("week.done", { completed, counted }) : t("board.person.noTasks");
  const needs = [
    ...NEEDS.map((need) => {
      // Today's board holds the misses of the day before.
      const words = need === "missed" && isToday ? "missedYesterday" : need;
      return line[need] > 0 && t(`groups.line.${words}`, { count: line[need] });
    }),
    shared.leftUndone > 0 && t("board.person.leftUndone", { count: shared.leftUndone }),
    late > 0 && t("board.person.late", { count: late }),
  ].filter(Boolean);

  const content = (
    <View className="min-w-0 flex-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="strong" className="max-w-full shrink">
          {name}
        </Text>
        <Text variant="small" tone="muted">
          {progress}
        </Text>
      </View>
      {needs.length > 0 && (
        <Text variant="small" tone="danger">
          {countsKeptWhole(dotted(...needs))}
        </Text>
      )}
    </View>
  );
  if (!choose)
    return (
      <Card isBare className={ROW}>
        {content}
      </Card>
    );
  return (
    <PressableCard
      aria-label={[name, progress, ...needs].join(", ")}
      onPress={choose}
      className={ROW}
    >
      {content}
      <Icon glyph={ChevronRight} />
    </PressableCard>
  );
}
