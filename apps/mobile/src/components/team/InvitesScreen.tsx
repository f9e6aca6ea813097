import Ticket from "@lucide/icons/icons/ticket";
import UserPlus from "@lucide/icons/icons/user-plus";
import type { InviteCode, Invites } from "@shiftpoints/contract";
import { useState } from "react";

import { invitesResource, revokeInvite } from "../../data/writes/company";
import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { type Live, useResource } from "../../hooks/useResource";
import { useWrite } from "../../hooks/useWrite";
import { moment } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { EmptyState } from "../common/control/EmptyState";
import { Card } from "../common/layout/Card";
import { Screen } from "../common/layout/Screen";
import { NotLoaded } from "../common/refresh/NotLoaded";
import { confirm } from "../common/sheet/ConfirmSheet";
import { Text } from "../common/text/Text";
import { InvitedInto, InviteSheet } from "./InviteSheet";
import { useNewInvite } from "./useNewInvite";

function InviteRow({ invite }: { invite: InviteCode }) {
  const t = useT();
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
      <InvitedInto invite={invite} />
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

function InviteList({ live }: { live: Live<Invites> }) {
  const t = useT();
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
  if (invites.length > 0) {
    return invites.map((invite) => <InviteRow key={invite.code} invite={invite} />);
  }
  return (
    <EmptyState
      glyph={Ticket}
      title={t("people.invites.none")}
      hint={t("people.invites.noneHint")}
    />
  );
}

/** The codes with which someone can still join. */
export function InvitesScreen() {
  const t = useT();
  const live = useResource(invitesResource, "always");
  const { isBusy, error, create, sheet } = useNewInvite();
  const footer = (
    <>
      <Banner message={error} />
      <Button glyph={UserPlus} label={t("team.invite.create")} isBusy={isBusy} onPress={create} />
    </>
  );
  return (
    <Screen title={t("people.invites.title")} footer={footer}>
      <InviteList live={live} />
      {sheet}
    </Screen>
  );
}
