import type { InviteCode } from "@shiftpoints/contract";
import { useState } from "react";
import { View } from "react-native";

import { invitesResource, revokeInvite } from "../../data/writes/company";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { useResource } from "../../hooks/useResource";
import { useWrite } from "../../hooks/useWrite";
import { moment } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { confirm } from "../common/ConfirmSheet";
import { Text } from "../common/Text";
import { NotLoaded } from "../refresh/NotLoaded";
import { InviteSheet } from "./InviteSheet";

function InviteRow({ invite }: { invite: InviteCode }) {
  const workspace = useWorkspace();
  const { run, isBusy, error } = useWrite();
  const [isShown, setIsShown] = useState(false);
  const { code, uses, maxUses } = invite;
  const when = moment(Date.parse(invite.expiresAt), workspace.zone, useToday());

  async function revoke() {
    const title = t("people.invites.revokeQuestion", { code });
    if (await confirm({ title, message: t("people.invites.revokeWarning") })) {
      await run(() => revokeInvite(workspace, code));
    }
  }

  return (
    <Card className="gap-2">
      <Text variant="strong" className="tracking-widest">
        {code}
      </Text>
      <Text variant="small" tone="muted">
        {t("people.invites.state", { uses, maxUses, when })}
      </Text>
      <Banner message={error} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          kind="secondary"
          label={t("people.invites.show")}
          name={t("people.invites.showCode", { code })}
          onPress={() => setIsShown(true)}
          className="max-w-full grow"
        />
        <Button
          kind="danger"
          label={t("people.invites.revoke")}
          name={t("people.invites.revokeCode", { code })}
          isBusy={isBusy}
          onPress={revoke}
          className="max-w-full grow"
        />
      </View>
      {isShown && <InviteSheet invite={invite} onClose={() => setIsShown(false)} />}
    </Card>
  );
}

/** The codes with which someone can still join. */
export function InviteList() {
  const live = useResource(invitesResource, "always");
  if (!live.data) {
    return (
      <NotLoaded
        error={live.error}
        notDownloaded={t("people.invites.notDownloaded")}
        onRetry={() => live.pull().catch(() => undefined)}
      />
    );
  }
  const { invites } = live.data;
  if (invites.length === 0) return <Text tone="muted">{t("people.invites.none")}</Text>;
  return invites.map((invite) => <InviteRow key={invite.code} invite={invite} />);
}
