import type { Member, Routine, RoutineItem, TaskType, UserId } from "@shiftpoints/contract";

import { dotted, listed } from "../../strings/format";
import { t } from "../../strings/i18n";
import { personName } from "../../strings/personName";
import { describeProof } from "../common/plan/describeProof";
import type { DraftItem } from "./routineForm";

export function namesOf(userIds: readonly UserId[], members: readonly Member[]): string {
  const names = userIds.map((userId) => {
    const member = members.find((each) => each.userId === userId);
    return member ? personName(member) : t("groups.someoneElse");
  });
  return listed(names) || t("routines.uncovered");
}

export function describePeople(routine: Routine, members: readonly Member[]): string {
  const { mode, peopleIds = routine.assigneeIds } = routine;
  const people = namesOf(peopleIds, members);
  return peopleIds.length > 1 ? t(`routines.rule.${mode}`, { people }) : people;
}

export const describeItem = (item: RoutineItem | DraftItem, types: readonly TaskType[]): string =>
  dotted(
    types.find(({ id }) => id === item.typeId)?.name,
    t("common.minutes", { count: item.durationMin }),
    t("common.points", { count: item.points }),
    describeProof(item),
  );
