import { type PendingAction, seenIn } from "@shiftpoints/pending-actions";
import { changedSinceSeen } from "@shiftpoints/rules";
import type { ReactNode } from "react";

import { answersIn } from "../../../data/proof/answers";
import { currentNews } from "../../../data/queue/currentNews";
import { describeNews, titleOf } from "../../../data/queue/kinds";
import { useSignedIn, useWorkspace } from "../../../hooks/SessionContext";
import { useOwnDays } from "../../../hooks/useDays";
import { useHerLists } from "../../../hooks/useLists";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Button } from "../control/Button";
import { ReadingLine } from "../proof/ProofView";
import { Text } from "../text/Text";
import { UnsentAnswers, UnsentPhotos } from "./UnsentAnswers";
import { useCompletion } from "./useCompletion";
import { subtitleOf, todayFor, WorkCard } from "./WorkCard";

type Props = { action: PendingAction };

const useCurrentNews = (stored: PendingAction) =>
  currentNews(stored, useOwnDays(), useHerLists(), useWorkspace().now());

function NewsText({ action }: Props) {
  useT();
  const { headline, reasons } = describeNews(action, todayFor(action));
  if (!headline) return null;
  return (
    <>
      <Text variant="label" tone={action.refusal ? "danger" : "accent"} className="mt-1">
        {headline}
      </Text>
      {reasons.length > 0 && <Text variant="small">{reasons.join(" ")}</Text>}
    </>
  );
}

/** "Complete again" says that the employee saw this wording, so it is shown whole. */
function NewDescription({ action }: Props) {
  const t = useT();
  const task = action.refusal?.kind === "changed" && action.refusal.task;
  if (!task || !changedSinceSeen(task, seenIn(action)).includes("description")) return null;
  return (
    <View className="mt-1 rounded-xl bg-ground p-3">
      <Text variant="tag" tone="muted">
        {t("outbox.newDescription")}
      </Text>
      <Text variant="small">{task.description || t("outbox.noDescription")}</Text>
    </View>
  );
}

/** Why an action was refused or corrected, as its task now stands, and the way to redo it. */
export function CurrentNews({
  action: stored,
  canOfferRepeat = true,
}: Props & { canOfferRepeat?: boolean }) {
  const t = useT();
  const { completeAgain } = useCompletion();
  const { action, repeatOn, isBonusEarnedSince } = useCurrentNews(stored);
  return (
    <>
      <NewsText action={action} />
      {isBonusEarnedSince && stored.kind === "completion" && (
        <Text variant="small">{t("outbox.bonusEarnedSince", { bonus: stored.shownBonus })}</Text>
      )}
      <NewDescription action={action} />
      {repeatOn && canOfferRepeat && stored.kind === "completion" && (
        <Button
          label={t("outbox.completeAgain")}
          onPress={() => completeAgain(repeatOn, stored)}
          className="mt-2"
        />
      )}
    </>
  );
}

function NewsFrame({
  action,
  isTaskGone,
  children,
}: Props & { isTaskGone: boolean; children: ReactNode }) {
  const t = useT();
  const { account } = useSignedIn();
  const { id, refusal } = action;
  // What was accepted is safe on the server.
  const answers = refusal ? answersIn(action) : [];
  const report = action.kind === "problem" ? action : undefined;
  return (
    <WorkCard
      title={titleOf(action)}
      subtitle={subtitleOf(action)}
      note={refusal && action.note}
      taskId={isTaskGone ? undefined : action.taskId}
      onDismiss={() => account.queue.remove(id)}
      dismissWarning={report || answers.length > 0 ? t("unsent.dismissAnswers") : undefined}
    >
      <UnsentAnswers answers={answers} />
      {report?.readings.map((reading) => (
        <ReadingLine key={reading.step.id} reading={reading} />
      ))}
      {report && <UnsentPhotos ids={report.photoIds} />}
      {children}
    </WorkCard>
  );
}

function NewsCardAtWork({ action }: Props) {
  const { isTaskGone } = useCurrentNews(action);
  return (
    <NewsFrame action={action} isTaskGone={isTaskGone}>
      <CurrentNews action={action} />
    </NewsFrame>
  );
}

/** An action that was refused, or that earned other points than its toast said. */
export function NewsCard({ action }: Props) {
  if (useSignedIn().status === "atWork") return <NewsCardAtWork action={action} />;
  return (
    <NewsFrame action={action} isTaskGone>
      <NewsText action={action} />
    </NewsFrame>
  );
}
