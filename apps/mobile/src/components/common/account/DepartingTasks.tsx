import type { Task } from "@shiftpoints/contract";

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
  return (
    <View className="gap-1">
      <Text variant="strong">{heading}</Text>
      {tasks.slice(0, MOST_LISTED).map(({ id, date, start, title }) => (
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
