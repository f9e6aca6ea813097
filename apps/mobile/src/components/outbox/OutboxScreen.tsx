import CloudCheck from "@lucide/icons/icons/cloud-check";
import type { ReactNode } from "react";

import { useSignedIn } from "../../hooks/SessionContext";
import { useDrafts, useOutbox } from "../../hooks/useOutbox";
import { useWrite } from "../../hooks/useWrite";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { EmptyState } from "../common/control/EmptyState";
import { Screen } from "../common/layout/Screen";
import { NewsCard } from "../common/task/NewsCard";
import { WorkCard } from "../common/task/WorkCard";
import { Heading, Text } from "../common/text/Text";
import { WaitingCard } from "./WaitingCard";

function Section({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: string;
  children: ReactNode[];
}) {
  if (children.length === 0) return null;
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
  const { waiting, refused, corrected } = useOutbox();
  const drafts = useDrafts();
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
      </Section>
      <Section title={t("outbox.correctedTitle")}>
        {corrected.map((action) => (
          <NewsCard key={action.id} action={action} />
        ))}
      </Section>
      <Section title={t("outbox.waitingToSend")} hint={t("outbox.waitingHint")}>
        {waiting.map((action) => (
          <WaitingCard key={action.id} action={action} />
        ))}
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

      {[waiting, refused, corrected, drafts].every((list) => list.length === 0) && (
        <EmptyState glyph={CloudCheck} title={t("outbox.empty")} hint={t("outbox.emptyHint")} />
      )}
    </Screen>
  );
}
