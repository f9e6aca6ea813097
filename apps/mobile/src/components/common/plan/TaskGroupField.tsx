import type { GroupId } from "@shiftpoints/contract";

import { useT } from "../../../strings/useT";
import { GroupField } from "../member/GroupField";
import { type Origin, useGroupOfWork } from "./useGroupOfWork";

type Props = Origin & {
  people: readonly { groupIds: GroupId[] }[];
  picked: GroupId | null | undefined;
  error?: string;
  onPick: (groupId: GroupId | null | undefined) => void;
};

/** The group of one task or many. Draws nothing while that is clear. */
export function TaskGroupField({ people, picked, error, onPick, ...origin }: Props) {
  const t = useT();
  const groupOf = useGroupOfWork(origin);
  const { groupId, isAsked } = groupOf(people, picked);
  if (!isAsked && !error) return null;

  const canDiffer = people.length > 1 && groupOf(people).groupId === undefined;
  const eachPersons = { label: t("groups.eachPersons"), onChoose: () => onPick(undefined) };
  return (
    <GroupField
      value={groupId}
      unset={canDiffer ? eachPersons : undefined}
      error={error}
      onChange={onPick}
    />
  );
}
