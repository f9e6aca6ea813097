import type { Check } from "@shiftpoints/contract";
import type { ShownTask } from "@shiftpoints/pending-actions";
import { type TaskState, wasSentLater } from "@shiftpoints/rules";
import type { ReactElement } from "react";

import { useAtWork, usePresent } from "../../hooks/SessionContext";
import { useTimeThen } from "../../hooks/useTimeThen";
import { shownDeadline } from "../../strings/format";
import { shownName } from "../../strings/serverWords";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { Card } from "../common/layout/Card";
import { ProofView } from "../common/proof/ProofView";
import { useIsHeldUp } from "../common/task/StatusChips";
import { Heading, Text } from "../common/text/Text";

/** Who passed the work or sent it back, when, and with which note. */
function Verdict({ check, dueAgain }: { check: Check; dueAgain?: string }) {
  const t = useT();
  const by = { name: shownName(check.userName), when: useTimeThen()(check.at) };
  return (
    <Card className="gap-1">
      <Text variant="strong" tone={check.passed ? "success" : "danger"}>
        {t(check.passed ? "checks.passedBy" : "checks.sentBackBy", by)}
      </Text>
      {check.note ? <Text selectable>{check.note}</Text> : null}
      {dueAgain ? (
        <Text variant="small" tone="muted">
          {dueAgain}
        </Text>
      ) : null}
    </Card>
  );
}

function Answers({ task }: { task: ShownTask }) {
  const t = useT();
  return (
    <Card className="gap-2">
      <Heading variant="strong">{t("proof.title")}</Heading>
      <ProofView proof={task} />
    </Card>
  );
}

function Completion({ task }: { task: ShownTask }) {
  const t = useT();
  const { oversight } = useAtWork();
  const isHeldUp = useIsHeldUp(task);
  const when = useTimeThen();
  if (!task.completedAt) return null;

  return (
    <Card className="gap-1">
      <Text variant="strong" tone="success">
        {t("task.completedAt", { when: when(task.completedAt) })}
      </Text>
      {oversight.readsInCharge(task) && task.receivedAt && wasSentLater(task) ? (
        <Text variant="small" tone="muted">
          {t("task.sentLater", { when: when(task.receivedAt) })}
        </Text>
      ) : null}
      <Text selectable tone={task.note ? "ink" : "muted"}>
        {task.note ?? t("task.noNote")}
      </Text>
      {task.needsCheck && !task.check && <Text tone="accent">{t("checks.waiting")}</Text>}
      <Text variant="small" tone="muted" className="mt-1">
        {t(isHeldUp && task.unsent ? "outbox.waitingHint" : "task.isFinal")}
      </Text>
    </Card>
  );
}

/** Only a task that is on nobody's day is opened with its excuse. */
function Excuse({ reason }: { reason: string | null }) {
  const t = useT();
  return (
    <Card className="gap-1">
      <Text variant="strong">{t("flags.excused")}</Text>
      {reason ? <Text selectable>{reason}</Text> : null}
      <Text variant="small" tone="muted">
        {t("flags.excusedHint")}
      </Text>
    </Card>
  );
}

/** What became of a task, and so why it can or cannot be completed. */
export function TaskOutcome({ task, state }: { task: ShownTask; state: TaskState }): ReactElement {
  const t = useT();
  const deadline = shownDeadline(task, usePresent());
  const { check } = task;
  if (task.excuse) return <Excuse reason={task.excuse.reason} />;
  switch (state) {
    case "planned":
      return (
        <>
          {check && <Verdict check={check} />}
          <Text tone="muted">{t("task.notDue")}</Text>
        </>
      );
    case "open": {
      if (check) {
        return <Verdict check={check} dueAgain={t(`checks.dueAgain.${deadline.form}`, deadline)} />;
      }
      // A move or a reassignment since then makes the reopening old news.
      const isReopened = task.reopenedAt !== null && task.reopenedAt >= task.givenAt;
      const message = isReopened ? t(`task.reopened.${deadline.form}`, deadline) : undefined;
      return <Banner tone="accent" message={message} />;
    }
    case "missed":
      if (task.handedOnAs) return <Banner message={t("flags.handedOnHint")} />;
      return (
        <>
          {check && <Verdict check={check} />}
          <Banner message={t(`task.missed.${deadline.form}`, deadline)} />
        </>
      );
    case "completed":
      return (
        <>
          <Completion task={task} />
          {task.steps?.length ? <Answers task={task} /> : null}
          {check && <Verdict check={check} />}
        </>
      );
  }
}
