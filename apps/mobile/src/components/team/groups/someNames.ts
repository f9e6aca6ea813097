import type { Member, UserId } from "@shiftpoints/contract";
import { isolated } from "@shiftpoints/i18n";

import { figure, listed } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { personName } from "../../../strings/personName";

const MOST_NAMED = 8;

/** Some of the team, in its order. A long list ends with how many more there are. */
export function someNames(team: readonly Member[], userIds: readonly UserId[]): string {
  const wanted = new Set(userIds);
  const names = team
    .filter(({ userId }) => wanted.has(userId))
    .slice(0, MOST_NAMED)
    .map((member) => isolated(personName(member)));
  const more = userIds.length - names.length;
  if (names.length === 0) return t("groups.people", { count: more });
  if (more === 0) return listed(names);
  return t("plan.andMore", { first: names.join(", "), more: figure(more) });
}
