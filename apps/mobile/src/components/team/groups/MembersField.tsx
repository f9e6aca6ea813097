import type { Member, UserId } from "@shiftpoints/contract";
import { partition } from "es-toolkit/array";
import { useState } from "react";

import { useAtWork } from "../../../hooks/SessionContext";
import { useGroups } from "../../../hooks/useGroups";
import { dotted } from "../../../strings/format";
import { useT, useWorded } from "../../../strings/useT";
import { PickerField } from "../../common/form/PickerField";
import { SearchPicker } from "../../common/form/SearchPicker";
import { memberGroups, memberName, memberRole } from "../../common/member/describeMember";
import { faceOfOption } from "../../common/member/Face";
import { someNames } from "./someNames";
import type { Picks } from "./useGroupEditor";

type Props = {
  label: string;
  team: readonly Member[];
  picks: Picks;
  /** Listed after those who are chosen, and before everyone else. */
  likelyIds?: readonly UserId[];
  /** Offers to tick at once all whom a search finds. */
  takesMany?: boolean;
};

function MembersPicker(props: Props & { onClose: () => void }) {
  const t = useT();
  const { label, team, picks, likelyIds, takesMany, onClose } = props;
  const { user } = useAtWork();
  const { groups } = useGroups();
  // As they were at the opening, so that no row moves from under her finger.
  const [first] = useState(() => ({ chosen: new Set(picks.ids), likely: new Set(likelyIds) }));

  const options = useWorded(() => {
    const present = team.filter(({ active }) => active);
    const [chosen, others] = partition(present, ({ userId }) => first.chosen.has(userId));
    const [likely, rest] = partition(others, ({ userId }) => first.likely.has(userId));
    return [...chosen, ...likely, ...rest].map((member) => ({
      value: member.userId,
      label: memberName(member, user.id),
      detail: dotted(
        member.groupIds.length === 0 && t("groups.none"),
        memberGroups(member, groups),
      ),
      keywords: memberRole(member),
    }));
  }, [team, groups, first, user.id, t]);

  return (
    <SearchPicker
      title={label}
      placeholder={t("groups.form.search")}
      options={options}
      pictureOf={faceOfOption}
      value={picks.ids}
      onChange={(userId) => picks.set([userId], !picks.ids.includes(userId))}
      onChangeAll={takesMany ? picks.set : undefined}
      onClose={onClose}
    />
  );
}

/** A group's people or leads. There can be hundreds, so it names only the first. */
export function MembersField({ hint, ...props }: Props & { hint?: string }) {
  const t = useT();
  const { label, team, picks } = props;
  const [isOpen, setIsOpen] = useState(false);
  const isEmpty = picks.ids.length === 0;
  return (
    <>
      <PickerField
        label={label}
        shown={isEmpty ? t("groups.form.nobody") : someNames(team, picks.ids)}
        isEmpty={isEmpty}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <MembersPicker {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
