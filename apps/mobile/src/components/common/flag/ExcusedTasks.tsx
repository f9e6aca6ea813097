import CircleSlash from "@lucide/icons/icons/circle-slash";
import type { Day, ExcusedTask, TaskId, UserId } from "@shiftpoints/contract";

import { useAtWork } from "../../../hooks/SessionContext";
import { clockTime, dotted } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { Pressable } from "../base/Pressable";
import { View } from "../base/View";
import { Chip } from "../control/Chip";
import { Card } from "../layout/Card";
import { Text } from "../text/Text";
import { ExcusedActions } from "./laterParts";

const HEADLINE = "flex-row flex-wrap items-center justify-between gap-2";

function Headline({ text, onPress }: { text: string; onPress?: () => void }) {
  const t = useT();
  const content = (
    <>
      <Text variant="strong" tone="muted" className="shrink">
        {text}
      </Text>
      <Chip label={t("flags.excused")} glyph={CircleSlash} />
    </>
  );
  if (!onPress) return <View className={HEADLINE}>{content}</View>;
  return (
    <Pressable role="button" onPress={onPress} className={`${HEADLINE} -m-3 p-3 active:opacity-70`}>
      {content}
    </Pressable>
  );
}

type Props = {
  tasks: readonly ExcusedTask[];
  date: Day["date"];
  /** Absent on the user's own day. */
  memberId?: UserId;
  /** Absent on the task's own screen. */
  onOpen?: (id: TaskId) => void;
};

/** A day's excused tasks, each with its reason. A manager can reopen them, or hand them on. */
export function ExcusedTasks({ tasks, date, memberId, onOpen }: Props) {
  const t = useT();
  const { user, oversight } = useAtWork();
  return (
    <View className="gap-1.5">
      {tasks.map(({ id, title, start, groupId, reason, byDeparture, handedOnAs }) => (
        <Card key={id} role="group" aria-label={title} className="gap-1">
          <Headline text={dotted(clockTime(start), title)} onPress={onOpen && (() => onOpen(id))} />
          {reason ? <Text selectable>{reason}</Text> : null}
          {byDeparture && <Text>{t("departed.excuse")}</Text>}
          {handedOnAs && <Text tone="muted">{t("flags.handedOn")}</Text>}
          {oversight.mayPlanFor(memberId ?? user.id, groupId) && !handedOnAs && (
            <ExcusedActions task={{ id, title, date, assigneeId: memberId ?? user.id }} />
          )}
        </Card>
      ))}
    </View>
  );
}
