import { useNavigation } from "@react-navigation/native";
import type { TaskId } from "@shiftpoints/contract";
import { type PendingAction, timeOf } from "@shiftpoints/pending-actions";
import { dateAt } from "@shiftpoints/rules";
import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";

import { describeAction } from "../../../data/queue/kinds";
import { session } from "../../../data/session/appSession";
import { useSignedIn } from "../../../hooks/SessionContext";
import { useWrite } from "../../../hooks/useWrite";
import { moment } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { Card } from "../layout/Card";
import { confirm } from "../sheet/ConfirmSheet";
import { showToast } from "../sheet/Toast";
import { Text } from "../text/Text";

export const todayFor = ({ timeZone }: PendingAction) => dateAt(session.now(), timeZone);

/** What the employee did, and when. */
export const subtitleOf = (action: PendingAction): string =>
  describeAction(action, moment(Date.parse(timeOf(action)), action.timeZone, todayFor(action)));

async function copy(note: string) {
  const isCopied = await setStringAsync(note).catch(() => false);
  showToast(t(isCopied ? "outbox.copied" : "outbox.notCopied"));
}

type Props = {
  title: string;
  subtitle?: string;
  /** A note that is on this phone only. */
  note: string | null;
  /** Absent where there is no task, or it is known to be gone. */
  taskId?: TaskId | null;
  isWaiting?: boolean;
  /** Deletes it from the phone. */
  onDismiss?: () => Promise<void>;
  /** What dismissing would lose, where that is more than the note. */
  dismissWarning?: string;
  children?: ReactNode;
};

/** One entry of Unsent work, with the ways to reach its task and its note. */
export function WorkCard(props: Props) {
  const { title, subtitle, note, taskId, isWaiting, onDismiss, dismissWarning, children } = props;
  const t = useT();
  const navigation = useNavigation();
  const { status } = useSignedIn();
  const dismissing = useWrite();

  async function dismiss(remove: () => Promise<void>) {
    const question = {
      title: t("outbox.dismissQuestion", { title }),
      message: dismissWarning ?? t("outbox.dismissWarning"),
    };
    const losesNothing = !note && !dismissWarning;
    if (losesNothing || (await confirm(question))) await dismissing.run(remove);
  }

  return (
    <Card role="group" aria-label={title} isTinted={isWaiting} className="gap-1">
      <Text variant="strong">{title}</Text>
      {subtitle ? (
        <Text variant="small" tone="muted">
          {subtitle}
        </Text>
      ) : null}
      {note ? <Text selectable>{note}</Text> : null}
      {children}
      <Banner message={dismissing.error} />
      <View className="-mx-2 -mb-2 flex-row flex-wrap">
        {taskId && status === "atWork" ? (
          <Button
            kind="quiet"
            label={t("outbox.openTask")}
            onPress={() => navigation.navigate("Task", { id: taskId })}
          />
        ) : null}
        {note ? (
          <Button kind="quiet" label={t("outbox.copyNote")} onPress={() => copy(note)} />
        ) : null}
        {onDismiss && (
          <Button kind="quiet" label={t("outbox.dismiss")} onPress={() => dismiss(onDismiss)} />
        )}
      </View>
    </Card>
  );
}
