import { lastDateToSend, type PendingAction } from "@shiftpoints/pending-actions";
import { timeAt } from "@shiftpoints/rules";

import { session } from "../../data/session/appSession";
import { useSignedIn } from "../../hooks/SessionContext";
import { describeFailure } from "../../strings/describeNews";
import { clockTime, shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { subtitleOf, todayFor, WorkCard } from "../common/task/WorkCard";
import { Text } from "../common/text/Text";

/** An action that has not reached the server yet. */
export function WaitingCard({ action }: { action: PendingAction }) {
  const t = useT();
  const { status } = useSignedIn();
  const { title, note, taskId, lastError, nextTryAt, timeZone } = action;
  const today = todayFor(action);
  const lastDate = lastDateToSend(action, session.now());

  return (
    <WorkCard title={title} subtitle={subtitleOf(action)} note={note} taskId={taskId} isWaiting>
      {lastDate ? (
        <Text variant="label" tone="danger">
          {t(lastDate >= today ? "outbox.lastDate" : "outbox.lastDatePassed", {
            date: shortDate(lastDate, today),
          })}
        </Text>
      ) : null}
      {lastError ? (
        <Text variant="small" tone="muted">
          {t("outbox.lastError", { cause: describeFailure(lastError) })}
        </Text>
      ) : null}
      {nextTryAt !== null && status === "atWork" && (
        <Text variant="label" tone="accent">
          {t("outbox.nextTry", { time: clockTime(timeAt(nextTryAt, timeZone)) })}
        </Text>
      )}
    </WorkCard>
  );
}
