import type { Member } from "@shiftpoints/contract";
import { useMemo, useState } from "react";

import { checkTeam } from "../../data/writes/team";
import { useAtWork } from "../../hooks/SessionContext";
import { t } from "../../strings/i18n";
import { PickerField } from "../common/PickerField";
import { SearchPicker } from "../common/SearchPicker";
import { memberName, memberRole } from "../team/describeMember";

type Props = {
  members: readonly Member[];
  value: string;
  error?: string;
  onChange: (chosenId: string) => void;
};

export function AssigneeField({ members, value, error, onChange }: Props) {
  const { user, workspace } = useAtWork();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = members.find(({ userId }) => userId === value);
  const options = useMemo(
    () =>
      members
        .filter((member) => member.active)
        .map((member) => ({
          value: member.userId,
          label: memberName(member, user.id),
          detail: memberRole(member),
        })),
    [members, user.id],
  );

  function open() {
    setIsOpen(true);
    checkTeam(workspace);
  }

  return (
    <>
      <PickerField
        label={t("team.form.assignee")}
        shown={chosen ? memberName(chosen, user.id) : t("team.form.chooseAssignee")}
        isEmpty={!chosen}
        hint={chosen?.active === false ? t("team.removed") : undefined}
        error={error}
        onPress={open}
      />
      {isOpen && (
        <SearchPicker
          title={t("team.form.assignee")}
          placeholder={t("team.form.searchAssignee")}
          options={options}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
