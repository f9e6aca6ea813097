import { type InviteCode, PAGES } from "@shiftpoints/contract";

import { useAtWork, useOversight, useToday } from "../../hooks/SessionContext";
import { useServerLink } from "../../hooks/useConnection";
import { moment } from "../../strings/format";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { Sheet } from "../common/sheet/Sheet";
import { Text } from "../common/text/Text";
import { useLargeText } from "../common/text/useLargeText";
import { LinkToPassOn } from "./LinkToPassOn";

export function InvitedInto({ invite }: { invite: InviteCode }) {
  const t = useT();
  const group = useOversight().groups.find(({ id }) => id === invite.groupId);
  return group ? <Text>{t("groups.invitedInto", { name: group.name })}</Text> : null;
}

export function InviteSheet({ invite, onClose }: { invite: InviteCode; onClose: () => void }) {
  const t = useT();
  const { company } = useAtWork();
  const { code, uses, maxUses } = invite;
  const link = useServerLink(PAGES.join(code));
  const when = moment(Date.parse(invite.expiresAt), company.timeZone, useToday());
  const message = t("team.invite.message", { company: company.name, link, code, when });

  return (
    <Sheet title={t("team.invite.title")} onClose={onClose}>
      <View className="items-center rounded-card bg-accent-tint py-3">
        <Text selectable variant={useLargeText() ? "heading" : "title"} className="tracking-widest">
          {code}
        </Text>
      </View>
      <Text tone="muted">{t("team.invite.terms", { when, count: maxUses - uses })}</Text>
      <InvitedInto invite={invite} />
      <LinkToPassOn link={link} message={message} code={code} />
      <Button kind="secondary" label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
