import type { Day, Member, MemberChangeRequest, Team, UserId } from "@shiftpoints/contract";
import {
  areSameShifts,
  type LocalDate,
  patternOn,
  type ShiftPattern,
  shiftsOf,
  shiftsOn,
  toDayHours,
  type WeekdayShift,
} from "@shiftpoints/rules";

import type { Resource } from "../http/copy";
import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { type Amend, managerWrite } from "./managerWrite";

/** The members, with this week's rates. For those in charge. */
export const teamResource: Resource<Team> = {
  key: "team",
  ...requestTo("GET /team", { query: {} }),
};

/** The same, with another week's rates. */
export const teamInWeekResource = (start: LocalDate): Resource<Team> => ({
  key: `team.${start}`,
  ...requestTo("GET /team", { query: { start } }),
});

/** People join and complete tasks at any moment, so no answer counts as fresh here. */
export function checkTeam({ browsed }: Workspace) {
  // A failure is shown from the resource's own error.
  browsed.ask(teamResource).catch(() => undefined);
}

const showMember = (amend: Amend, userId: UserId, change: Partial<Member>) =>
  amend.resource(teamResource, (team) => ({
    ...team,
    members: team.members.map((held) => (held.userId === userId ? { ...held, ...change } : held)),
  }));

export const changeMember = (workspace: Workspace, userId: UserId, body: MemberChangeRequest) =>
  managerWrite(
    workspace,
    requestTo("PATCH /team/{userId}", { params: { userId }, body }),
    (member, amend) => showMember(amend, userId, member),
  );

/** The member's patterns as far as Team knows them: today's, dated `since`, and those to come. */
export const patternsOf = (member: Member, since: LocalDate): ShiftPattern[] => [
  { from: since, shifts: member.shifts },
  ...(member.laterPatterns ?? []),
];

export function saveShifts(
  workspace: Workspace,
  member: Member,
  pattern: ShiftPattern & { replaceLater: boolean },
  { today, seenShifts }: { today: LocalDate; seenShifts: WeekdayShift[] },
) {
  const { userId } = member;
  const { from, replaceLater } = pattern;
  const body = { userId, ...pattern, seenShifts };
  const before = patternsOf(member, today);
  const after = [
    ...before.filter((held) => held.from < from),
    pattern,
    ...before.filter((held) => held.from > from && !replaceLater),
  ];

  // A day that differs from the pattern has been overridden, and stays.
  const withNewShift = (day: Day) =>
    day.date >= from &&
    !day.away &&
    areSameShifts(shiftsOf(day), shiftsOn(day.date, patternOn(day.date, before)))
      ? { ...day, ...toDayHours(shiftsOn(day.date, patternOn(day.date, after))) }
      : day;

  return managerWrite(workspace, requestTo("PUT /shifts", { body }), ({ shifts }, amend) =>
    Promise.all([
      showMember(amend, userId, {
        shifts: from === today ? shifts : member.shifts,
        laterPatterns: after.slice(1),
      }),
      amend.days((day, ownerId) => (ownerId === userId ? withNewShift(day) : day)),
    ]),
  );
}

export async function createResetLink({ send }: Workspace, userId: UserId) {
  const { data } = await send(requestTo("POST /team/{userId}/reset-link", { params: { userId } }));
  return data;
}
