import type { Member, MemberChangeRequest } from "@shiftpoints/contract";
import { useState } from "react";

import { requestTo } from "../../data/http/request";
import { standingOf } from "../../data/writes/departure";
import { changeMember } from "../../data/writes/team";
import { useAtWork } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { useT } from "../../strings/useT";
import { DepartureButton } from "../common/account/DepartureButton";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { memberName } from "../common/member/describeMember";
import { confirm } from "../common/sheet/ConfirmSheet";
import { showToast } from "../common/sheet/Toast";
import { Heading, Text } from "../common/text/Text";
import { ResetLinkButton } from "./ResetLinkButton";
import { SignInCodeButton } from "./slips/SignInCodeButton";

const CHANGES = {
  promote: { role: "manager" },
  demote: { role: "employee" },
  restore: { active: true },
} satisfies Record<string, MemberChangeRequest>;
type Change = keyof typeof CHANGES;

function ChangeButton({ member, change }: { member: Member; change: Change }) {
  const t = useT();
  const { user, workspace } = useAtWork();
  const { run, isBusy, error } = useWrite();

  const [refusal, setRefusal] = useState<string>();

  /** Asks the server, since a manager or an address may just have been added. */
  async function findRefusal() {
    if (change === "restore" || (change === "promote" && !member.lacksCredentials))
      return undefined;
    const { data } = await workspace.send(requestTo("GET /team", { query: {} }));
    if (change === "demote") {
      return standingOf(data.members, member.userId) && t("people.standing.lastManager");
    }
    const present = data.members.find(({ userId }) => userId === member.userId);
    if (!present?.lacksCredentials) return undefined;
    return t("slips.code.needsCredentials", { name: member.displayName });
  }

  async function ask() {
    const found = await findRefusal();
    setRefusal(found);
    if (found) return;
    const title = t(`team.member.${change}.question`, { name: memberName(member, user.id) });
    const staysLead = change === "demote" && member.leadGroupIds.length > 0;
    const message = t(staysLead ? "groups.staysLead" : `team.member.${change}.warning`);
    if (!(await confirm({ title, message }))) return;
    const seen = { role: member.role, active: member.active };
    await changeMember(workspace, member.userId, { ...CHANGES[change], seen });
    showToast(t(`team.member.${change}.done`, { name: member.displayName }));
  }

  return (
    <>
      <Banner message={error ?? refusal} />
      <Button
        kind="secondary"
        label={t(`team.member.${change}.action`)}
        isBusy={isBusy}
        onPress={() => run(ask)}
      />
    </>
  );
}

function ActiveMemberActions({ member }: { member: Member }) {
  const { user } = useAtWork();
  const isEmployee = member.role === "employee";
  return (
    <>
      {member.canGetLink && <SignInCodeButton member={member} />}
      {isEmployee && member.email !== null && <ResetLinkButton member={member} />}
      <ChangeButton member={member} change={isEmployee ? "promote" : "demote"} />
      <DepartureButton removed={member.userId === user.id ? undefined : member} />
    </>
  );
}

export function MemberAccess({ member }: { member: Member }) {
  const t = useT();
  const needsInvite = member.hasLeft && !member.canGetLink;
  return (
    <View className="gap-2">
      <Heading>{t("team.member.access")}</Heading>
      {member.active && <ActiveMemberActions member={member} />}
      {needsInvite && <Text tone="muted">{t("people.leave.cannotRestore")}</Text>}
      {!member.active && !needsInvite && <ChangeButton member={member} change="restore" />}
    </View>
  );
}
