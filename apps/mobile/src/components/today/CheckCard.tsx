import type { Task } from "@shiftpoints/contract";

import { useTimeThen } from "../../hooks/useTimeThen";
import { dotted } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Card } from "../common/layout/Card";
import { CheckButtons } from "../common/proof/CheckButtons";
import { ProofView } from "../common/proof/ProofView";
import { Text } from "../common/text/Text";
import { TaskHeader } from "./TaskHeader";
import type { TodayState } from "./useTodayScreen";

/** Completed work that waits for a check, with all that is needed to judge it. */
export function CheckCard({ task, state }: { task: Task; state: TodayState }) {
  const t = useT();
  const timeThen = useTimeThen();
  const member = state.memberOf(task.assigneeId);
  const name = state.nameOf(task.assigneeId);
  const subject = `${task.title}, ${name}`;
  const fact = dotted(
    state.strangerOf(task.assigneeId),
    task.completedAt && t("task.completedAt", { when: timeThen(task.completedAt) }),
  );
  const canCheck = state.canCheck(task);
  const isSelected = state.isSelected(task);
  const choice = { subject, isSelected, onToggle: () => state.select([task], !isSelected) };

  return (
    <Card isBare role="group" aria-label={subject}>
      <TaskHeader task={task} member={member} fact={fact} choice={canCheck ? choice : undefined} />
      <View className="gap-2 px-3 pb-3">
        <ProofView proof={task} isBrief />
        {task.note ? <Text selectable>{task.note}</Text> : null}
        {canCheck ? (
          <CheckButtons subject={subject} onCheck={(verdict) => state.act(verdict, [task])} />
        ) : (
          <Text variant="small" tone="muted">
            {t("checks.ownWork")}
          </Text>
        )}
      </View>
    </Card>
  );
}
