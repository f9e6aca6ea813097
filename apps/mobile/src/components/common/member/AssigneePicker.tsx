import type { Member } from "@shiftpoints/contract";

import { t } from "../../../strings/i18n";
import { SearchPicker } from "../form/SearchPicker";
import { faceOfOption } from "./MemberFace";
import { useMemberOptions } from "./useMemberOptions";

type Props = {
  members: readonly Member[];
  date: string | undefined;
  value: string;
  onChange: (chosenId: string) => void;
  onClose: () => void;
};

export function AssigneePicker({ members, date, ...picker }: Props) {
  const options = useMemberOptions(date, members);
  return (
    <SearchPicker
      title={t("team.form.assignee")}
      placeholder={t("team.form.searchAssignee")}
      options={options}
      pictureOf={faceOfOption}
      {...picker}
    />
  );
}
