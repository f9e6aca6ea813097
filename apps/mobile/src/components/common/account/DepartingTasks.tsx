import type { Task } from "@shiftpoints/contract";
import { compareTasks, compareText } from "@shiftpoints/rules";

import { useToday } from "../../../hooks/SessionContext";
import { clockTime, dotted, shortDate } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Text } from "../text/Text";

const MOST_LISTED = 8;

/** The first tasks of someone who is going, or has gone. */
export function DepartingTasks({ heading, tasks }: { heading: string; tasks: Task[] }) {
  const t = useT();
  const today = useToday();
  const inOrder = [...tasks].sort((a, b) => compareText(a.date, b.date) || compareTasks(a, b));
  return (
    <View className="gap-1">
      <Text variant="strong">{heading}</Text>
      {inOrder.slice(0, MOST_LISTED).map(({ id, date, start, title }) => (
        <Text key={id} variant="small" numberOfLines={2}>
          {dotted(shortDate(date, today), clockTime(start), title)}
        </Text>
      ))}
      {tasks.length > MOST_LISTED && (
        <Text variant="small" tone="muted">
          {t("people.departure.more", { count: tasks.length - MOST_LISTED })}
        </Text>
      )}
    </View>
  );
}
