import type { Member } from "@shiftpoints/contract";
import { useState } from "react";

import { checkTeam } from "../../../data/writes/team";
import { useAtWork } from "../../../hooks/SessionContext";
import { useT } from "../../../strings/useT";
import { PickerField } from "../form/PickerField";
import { memberName } from "./describeMember";
import { PeoplePicker } from "./PeoplePicker";
import { useMemberOptions } from "./useMemberOptions";

type AssigneePickerProps = {
  members: readonly Member[];
  date: string | undefined;
  value: string;
  onChange: (chosenId: string) => void;
  onClose: () => void;
};

function AssigneePicker({ members, date, ...picker }: AssigneePickerProps) {
  const t = useT();
  const options = useMemberOptions(date, members);
  return <PeoplePicker title={t("team.form.assignee")} options={options} {...picker} />;
}

type Props = {
  members: readonly Member[];
  /** The day whose shifts and loads the list shows. */
  date?: string;
  value: string;
  error?: string;
  onChange: (chosenId: string) => void;
};

export function AssigneeField({ members, date, value, error, onChange }: Props) {
  const t = useT();
  const { user, workspace, oversight } = useAtWork();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = members.find(({ userId }) => userId === value);
  const isOutsider = value !== "" && !oversight.isManager;
  const unnamed = t(isOutsider ? "groups.someoneElse" : "team.form.chooseAssignee");

  function open() {
    setIsOpen(true);
    checkTeam(workspace);
  }

  return (
    <>
      <PickerField
        label={t("team.form.assignee")}
        shown={chosen ? memberName(chosen, user.id) : unnamed}
        isEmpty={!chosen}
        hint={chosen?.active === false ? t("team.removed") : undefined}
        error={error}
        onPress={open}
      />
      {isOpen && (
        <AssigneePicker
          members={members}
          date={date}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
