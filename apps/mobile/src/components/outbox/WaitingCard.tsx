import { lastDateToSend, type PendingAction } from "@shiftpoints/pending-actions";
import { timeAt } from "@shiftpoints/rules";

import { titleOf } from "../../data/queue/kinds";
import { session } from "../../data/session/appSession";
import { useSignedIn } from "../../hooks/SessionContext";
import { describeFailure } from "../../strings/describeNews";
import { clockTime, shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { subtitleOf, todayFor, WorkCard } from "../common/task/WorkCard";
import { Text } from "../common/text/Text";

/** Why the last try failed, and when the next one comes. */
export function Tries({ action }: { action: PendingAction }) {
  const t = useT();
  const { status } = useSignedIn();
  const { kind, lastError, nextTryAt, timeZone } = action;
  // A photo has had minutes, and not the usual 15 seconds.
  const wasTooSlow = kind === "photo" && lastError === "timeout";
  return (
    <>
      {lastError ? (
        <Text variant="small" tone="muted">
          {t("outbox.lastError", {
            cause: wasTooSlow ? t("unsent.tooSlow") : describeFailure(lastError),
          })}
        </Text>
      ) : null}
      {nextTryAt !== null && status === "atWork" && (
        <Text variant="label" tone="accent">
          {t("outbox.nextTry", { time: clockTime(timeAt(nextTryAt, timeZone)) })}
        </Text>
      )}
    </>
  );
}

/** An action that has not reached the server yet. */
export function WaitingCard({ action }: { action: PendingAction }) {
  const t = useT();
  const { note, taskId } = action;
  const today = todayFor(action);
  const lastDate = lastDateToSend(action, session.now());

  return (
    <WorkCard
      title={titleOf(action)}
      subtitle={subtitleOf(action)}
      note={note}
      taskId={taskId}
      isWaiting
    >
      {lastDate ? (
        <Text variant="label" tone="danger">
          {t(lastDate >= today ? "outbox.lastDate" : "outbox.lastDatePassed", {
            date: shortDate(lastDate, today),
          })}
        </Text>
      ) : null}
      <Tries action={action} />
    </WorkCard>
  );
}
