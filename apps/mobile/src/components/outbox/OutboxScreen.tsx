import CloudCheck from "@lucide/icons/icons/cloud-check";
import { Children, type ReactNode } from "react";

import { useSignedIn } from "../../hooks/SessionContext";
import { useDrafts, useOutbox } from "../../hooks/useOutbox";
import { useProofDrafts } from "../../hooks/useProofDrafts";
import { useWrite } from "../../hooks/useWrite";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { EmptyState } from "../common/control/EmptyState";
import { Screen } from "../common/layout/Screen";
import { NewsCard } from "../common/task/NewsCard";
import { WorkCard } from "../common/task/WorkCard";
import { Heading, Text } from "../common/text/Text";
import { RefusedPhotos, WaitingPhotos } from "./PhotoCards";
import { AnswersDraftCard, ProblemDraftCard } from "./ProofDraftCards";
import { WaitingCard } from "./WaitingCard";

function Section({ title, hint, children }: { title: string; hint?: string; children: ReactNode }) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      <View>
        <Heading>{title}</Heading>
        {hint ? (
          <Text variant="small" tone="muted">
            {hint}
          </Text>
        ) : null}
      </View>
      {children}
    </>
  );
}

/** All that is on this phone and not on the server, and what the server said to it. */
export function OutboxScreen() {
  const t = useT();
  const state = useSignedIn();
  const { waiting, waitingWork, waitingPhotos, refused, refusedPhotos, corrected } = useOutbox();
  const drafts = useDrafts();
  const { tasks, problems } = useProofDrafts();
  const isEmpty = [waiting, refused, refusedPhotos, corrected, drafts, tasks, problems].every(
    (list) => list.length === 0,
  );
  const sending = useWrite();

  const sendNow = state.status === "atWork" && waiting.length > 0 && (
    <Button
      label={t("outbox.sendNow")}
      isBusy={sending.isBusy}
      onPress={() => sending.run(() => state.workspace.sendQueue({ urge: true }))}
    />
  );

  return (
    <Screen title={t("outbox.title")} footer={sendNow}>
      <Section title={t("outbox.refusedTitle")}>
        {refused.map((action) => (
          <NewsCard key={action.id} action={action} />
        ))}
        {refusedPhotos.length > 0 && <RefusedPhotos photos={refusedPhotos} />}
      </Section>
      <Section title={t("outbox.correctedTitle")}>
        {corrected.map((action) => (
          <NewsCard key={action.id} action={action} />
        ))}
      </Section>
      <Section title={t("outbox.waitingToSend")} hint={t("outbox.waitingHint")}>
        {waitingWork.map((action) => (
          <WaitingCard key={action.id} action={action} />
        ))}
        {waitingPhotos.length > 0 && <WaitingPhotos photos={waitingPhotos} />}
      </Section>
      <Section title={t("outbox.draftsTitle")} hint={t("outbox.draftsHint")}>
        {drafts.map(({ taskId, title, text }) => (
          <WorkCard
            key={taskId}
            title={title ?? t("outbox.draftWithoutTitle")}
            note={text}
            taskId={taskId}
            onDismiss={() => state.account.drafts.remove(taskId)}
          />
        ))}
      </Section>
      <Section title={t("unsent.draftsTitle")} hint={t("unsent.draftsHint")}>
        {tasks.map((halfDone) => (
          <AnswersDraftCard key={halfDone.task.id} {...halfDone} />
        ))}
        {problems.map((draft) => (
          <ProblemDraftCard key={draft.task?.id ?? ""} draft={draft} />
        ))}
      </Section>

      {isEmpty && (
        <EmptyState glyph={CloudCheck} title={t("outbox.empty")} hint={t("outbox.emptyHint")} />
      )}
    </Screen>
  );
}
