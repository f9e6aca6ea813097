import type { ShownTask } from "@shiftpoints/pending-actions";
import { wasSentLater } from "@shiftpoints/rules";

import { useAtWork, useToday } from "../../hooks/SessionContext";
import { moment, shortDate } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Card } from "../common/Card";
import { useIsHeldUp } from "../common/StatusChips";
import { Text } from "../common/Text";

/** What became of a task, and so why it can or cannot be completed. */
export function TaskOutcome({ task }: { task: ShownTask }) {
  const { workspace, membership } = useAtWork();
  const today = useToday();
  const isHeldUp = useIsHeldUp(task);
  const when = (instant: string) => moment(Date.parse(instant), workspace.zone, today);
  const date = shortDate(task.dueThrough, today);

  if (task.status === "missed") return <Banner message={t("task.missed", { date })} />;
  if (!task.completedAt) {
    if (task.date > today) return <Text tone="muted">{t("task.notDue")}</Text>;
    // A move or a reassignment since then makes the reopening old news.
    const isReopened = task.reopenedAt !== null && task.reopenedAt >= task.givenAt;
    return isReopened && <Banner tone="accent" message={t("task.reopened", { date })} />;
  }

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
        {t(isHeldUp ? "outbox.waitingHint" : "task.isFinal")}
      </Text>
    </Card>
  );
}
