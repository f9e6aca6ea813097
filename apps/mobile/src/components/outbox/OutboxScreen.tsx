import type { PendingAction } from "@shiftpoints/pending-actions";
import { dateAt, timeAt } from "@shiftpoints/rules";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import type { ReactNode } from "react";
import { View } from "react-native";

import { session } from "../../data/session/appSession";
import { useSignedIn } from "../../hooks/SessionContext";
import { useOutbox } from "../../hooks/useOutbox";
import { useWrite } from "../../hooks/useWrite";
import { moment } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { confirm } from "../common/ConfirmSheet";
import { EmptyState } from "../common/EmptyState";
import { Screen } from "../common/Screen";
import { Heading, Text } from "../common/Text";

function ActionCard({ action, children }: { action: PendingAction; children: ReactNode }) {
  const { title, note, completedAt, timeZone, refusal } = action;
  const when = moment(Date.parse(completedAt), timeZone, dateAt(session.now(), timeZone));
  return (
    <Card isTinted={!refusal} className="gap-1">
      <Text variant="strong">{title}</Text>
      <Text variant="small" tone="muted">
        {t("outbox.completedAt", { when })}
      </Text>
      {note ? <Text selectable>{note}</Text> : null}
      {children}
    </Card>
  );
}

/** Completions that wait to be sent, and those that the server refused, each with its note. */
export function OutboxScreen() {
  const state = useSignedIn();
  const { waiting, refused } = useOutbox();
  const sending = useWrite();
  const dismissing = useWrite();

  async function dismiss({ id, title, note }: PendingAction) {
    const question = {
      title: t("outbox.dismissQuestion", { title }),
      message: t("outbox.dismissWarning"),
    };
    if (!note || (await confirm(question)))
      await dismissing.run(() => state.account.queue.remove(id));
  }

  const sendNow = state.status === "atWork" && waiting.length > 0 && (
    <Button
      label={t("outbox.sendNow")}
      isBusy={sending.isBusy}
      onPress={() => sending.run(() => state.workspace.sendQueue({ urge: true }))}
    />
  );

  return (
    <Screen title={t("outbox.title")} footer={sendNow}>
      <Banner message={dismissing.error} />
      {refused.length > 0 && <Heading>{t("outbox.refusedTitle")}</Heading>}
      {refused.map((action) => (
        <ActionCard key={action.id} action={action}>
          <Text variant="label" tone="danger">
            {action.refusal?.message}
          </Text>
          <Button
            kind="secondary"
            label={t("outbox.dismiss")}
            onPress={() => dismiss(action)}
            className="mt-2"
          />
        </ActionCard>
      ))}

      {waiting.length > 0 && (
        <View>
          <Heading>{t("outbox.waitingToSend")}</Heading>
          <Text variant="small" tone="muted">
            {t(state.status === "atWork" ? "outbox.waitingHint" : "outbox.waitingForCompany")}
          </Text>
        </View>
      )}
      {waiting.map((action) => (
        <ActionCard key={action.id} action={action}>
          {action.lastError ? (
            <Text variant="small" tone="muted">
              {t("outbox.lastError", { cause: action.lastError })}
            </Text>
          ) : null}
          {action.nextTryAt !== null && state.status === "atWork" && (
            <Text variant="label" tone="accent">
              {t("outbox.nextTry", { time: timeAt(action.nextTryAt, action.timeZone) })}
            </Text>
          )}
        </ActionCard>
      ))}

      {waiting.length + refused.length === 0 && (
        <EmptyState glyph={CloudCheck} title={t("outbox.empty")} hint={t("outbox.emptyHint")} />
      )}
    </Screen>
  );
}
