import type { ShownTask } from "@shiftpoints/pending-actions";
import { type TaskState, wasSentLater } from "@shiftpoints/rules";
import type { ReactElement } from "react";

import { useAtWork, usePresent } from "../../hooks/SessionContext";
import { useTimeThen } from "../../hooks/useTimeThen";
import { shownDeadline } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { Card } from "../common/layout/Card";
import { useIsHeldUp } from "../common/task/StatusChips";
import { Text } from "../common/text/Text";

function Completion({ task }: { task: ShownTask }) {
  const t = useT();
  const { membership } = useAtWork();
  const isHeldUp = useIsHeldUp(task);
  const when = useTimeThen();
  if (!task.completedAt) return null;

  return (
    <Card className="gap-1">
      <Text variant="strong" tone="success">
        {t("task.completedAt", { when: when(task.completedAt) })}
      </Text>
      {membership.role === "manager" && task.receivedAt && wasSentLater(task) ? (
        <Text variant="small" tone="muted">
          {t("task.sentLater", { when: when(task.receivedAt) })}
        </Text>
      ) : null}
      <Text selectable tone={task.note ? "ink" : "muted"}>
        {task.note ?? t("task.noNote")}
      </Text>
      <Text variant="small" tone="muted" className="mt-1">
        {t(isHeldUp && task.unsent ? "outbox.waitingHint" : "task.isFinal")}
      </Text>
    </Card>
  );
}

/** What became of a task, and so why it can or cannot be completed. */
export function TaskOutcome({ task, state }: { task: ShownTask; state: TaskState }): ReactElement {
  const t = useT();
  const deadline = shownDeadline(task, usePresent());
  switch (state) {
    case "planned":
      return <Text tone="muted">{t("task.notDue")}</Text>;
    case "open": {
      // A move or a reassignment since then makes the reopening old news.
      const isReopened = task.reopenedAt !== null && task.reopenedAt >= task.givenAt;
      const message = isReopened ? t(`task.reopened.${deadline.form}`, deadline) : undefined;
      return <Banner tone="accent" message={message} />;
    }
    case "missed":
      if (task.handedOnAs) return <Banner message={t("flags.handedOnHint")} />;
      return <Banner message={t(`task.missed.${deadline.form}`, deadline)} />;
    case "completed":
      return <Completion task={task} />;
  }
}
