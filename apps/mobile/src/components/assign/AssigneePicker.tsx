import type { Member } from "@shiftpoints/contract";

import { t } from "../../strings/i18n";
import { Face } from "../common/Face";
import { SearchPicker } from "../common/SearchPicker";
import type { Option } from "../common/searchOptions";
import { useMemberOptions } from "../plan/useMemberOptions";

type Props = {
  members: readonly Member[];
  date: string | undefined;
  value: string;
  onChange: (chosenId: string) => void;
  onClose: () => void;
};

export function AssigneePicker({ members, date, ...picker }: Props) {
  const options = useMemberOptions(date, members);

  function faceOf({ value }: Option) {
    const member = members.find(({ userId }) => userId === value);
    return member && <Face person={member} />;
  }

  return (
    <SearchPicker
      title={t("team.form.assignee")}
      placeholder={t("team.form.searchAssignee")}
      options={options}
      pictureOf={faceOf}
      {...picker}
    />
  );
}
