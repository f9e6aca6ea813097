import type { Member, MemberChangeRequest } from "@shiftpoints/contract";
import { View } from "react-native";

import { changeMember } from "../../data/writes/team";
import { useAtWork } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { confirm } from "../common/ConfirmSheet";
import { Heading } from "../common/Text";
import { showToast } from "../common/Toast";
import { memberName } from "./describeMember";

const CHANGES = {
  promote: { role: "manager" },
  demote: { role: "employee" },
  remove: { active: false },
  restore: { active: true },
} satisfies Record<string, MemberChangeRequest>;
type Change = keyof typeof CHANGES;

function ChangeButton({ member, change }: { member: Member; change: Change }) {
  const { user, workspace } = useAtWork();
  const { run, isBusy, error } = useWrite();

  async function ask() {
    const title = t(`team.member.${change}.question`, { name: memberName(member, user.id) });
    if (!(await confirm({ title, message: t(`team.member.${change}.warning`) }))) return;
    await run(async () => {
      const seen = { role: member.role, active: member.active };
      await changeMember(workspace, member.userId, { ...CHANGES[change], seen });
      showToast(t(`team.member.${change}.done`, { name: member.displayName }));
    });
  }

  return (
    <>
      <Banner message={error} />
      <Button
        kind={change === "remove" ? "danger" : "secondary"}
        label={t(`team.member.${change}.action`)}
        isBusy={isBusy}
        onPress={ask}
      />
    </>
  );
}

export function MemberAccess({ member }: { member: Member }) {
  const changes: Change[] = member.active
    ? [member.role === "manager" ? "demote" : "promote", "remove"]
    : ["restore"];
  return (
    <View className="gap-2">
      <Heading>{t("team.member.access")}</Heading>
      {changes.map((change) => (
        <ChangeButton key={change} member={member} change={change} />
      ))}
    </View>
  );
}
