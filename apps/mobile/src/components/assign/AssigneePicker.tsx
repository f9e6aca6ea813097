import type { Member } from "@shiftpoints/contract";
import { useMemo } from "react";

import type { MemberOnDay } from "../../data/answers/rota";
import { useAtWork } from "../../hooks/SessionContext";
import { useRotaDay } from "../../hooks/useRota";
import { dotted } from "../../strings/format";
import { t } from "../../strings/i18n";
import { dutyText, loadText } from "../common/describeRotaDay";
import { Face } from "../common/Face";
import { SearchPicker } from "../common/SearchPicker";
import type { Option } from "../common/searchOptions";
import { memberName, memberRole } from "../team/describeMember";

/** Those on shift, then those who work without shifts, then those off, then those away. */
function rankOf(day: MemberOnDay | undefined): number {
  if (day?.shift) return 0;
  if (!day || day.available) return 1;
  return day.away ? 3 : 2;
}

type Props = {
  members: readonly Member[];
  date: string | undefined;
  value: string;
  onChange: (chosenId: string) => void;
  onClose: () => void;
};

export function AssigneePicker({ members, date, ...picker }: Props) {
  const { user } = useAtWork();
  const rota = useRotaDay(date);

  const options = useMemo(() => {
    const dayOf = new Map(rota.map((day) => [day.userId, day]));
    return members
      .filter((member) => member.active)
      .sort((a, b) => rankOf(dayOf.get(a.userId)) - rankOf(dayOf.get(b.userId)))
      .map((member): Option => {
        const day = dayOf.get(member.userId);
        return {
          value: member.userId,
          label: memberName(member, user.id),
          detail: day ? dotted(dutyText(day), loadText(day)) : memberRole(member),
          keywords: memberRole(member),
        };
      });
  }, [members, rota, user.id]);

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
