import type {
  RotaDay,
  RotaDayChange,
  RotaWeek,
  ShiftsRequest,
  Task,
  UserId,
  WorkMove,
} from "@shiftpoints/contract";
import {
  addDays,
  areShiftsOver,
  copyOfDay,
  type DateRange,
  type Duty,
  handOn,
  type LocalDate,
  presentAt,
  weekStartOf,
} from "@shiftpoints/rules";
import { memoize } from "es-toolkit/function";

import type { GroupChoice, Oversight } from "../browse/oversight";
import { type MemberOnDay, membersOn, rotaResource } from "../browse/resources";
import type { Resource } from "../http/copy";
import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { weekResource } from "../weeks/week";
import { managerWrite } from "./managerWrite";

type InCharge = { workspace: Workspace; oversight: Oversight };

/** By a request of its own, which the refresh after a write cannot cancel. */
async function readNow<Data>({ send }: Workspace, resource: Resource<Data>) {
  return (await send(resource)).data;
}

export const seenOn = ({ shift, shifts, away }: Duty): Duty => ({ shift, shifts, away });

/** `shown` is the week on the screen, which is fetched anew before this resolves. */
export function changeRota(
  workspace: Workspace,
  days: RotaDayChange[],
  shown: { date: LocalDate; choice: GroupChoice | undefined },
) {
  const { browsed } = workspace;
  const resourceOf = (choice?: GroupChoice) => rotaResource(shown.date, choice);
  return managerWrite(workspace, requestTo("PUT /rota", { body: { days } }), async () => {
    const { data } = await browsed.renew(resourceOf(shown.choice));
    const fresh = new Map(data.members.map((member) => [member.userId, member]));
    await browsed.amendOthers(resourceOf, shown.choice, (week) => ({
      ...week,
      members: week.members.map((member) => fresh.get(member.userId) ?? member),
    }));
  });
}

/** What routine work a change of days would move. Nothing is stored. */
export async function previewDays({ send }: Workspace, days: RotaDayChange[]): Promise<WorkMove[]> {
  // A stale screen is left for the save to find, which then fetches the rota anew.
  const unseen = days.map((day) => ({ ...day, seen: undefined }));
  const { data } = await send(requestTo("PUT /rota", { body: { days: unseen, preview: true } }));
  return data.moves ?? [];
}

/** The same for weekly shifts. */
export async function previewShifts(
  { send }: Workspace,
  pattern: ShiftsRequest,
): Promise<WorkMove[]> {
  const { data } = await send(requestTo("PUT /shifts", { body: { ...pattern, preview: true } }));
  return data.moves ?? [];
}

/** The changes that give the rest of `week` the shifts of the week before it. */
export async function changesToCopyLastWeek(
  { workspace, oversight }: InCharge,
  week: RotaWeek,
  today: LocalDate,
  choice: GroupChoice | undefined,
): Promise<RotaDayChange[]> {
  const lastWeek = await readNow(workspace, rotaResource(addDays(week.start, -7), choice));
  const wasOnRota = (day: RotaDay) => day.usualShift !== null || day.overridden;

  return week.members.flatMap(({ userId, days }) => {
    const earlierDays = lastWeek.members.find((member) => member.userId === userId)?.days ?? [];
    // Somebody who starts this week has no last week to copy.
    if (!earlierDays.some(wasOnRota) || !oversight.mayPlanFor(userId)) return [];
    return days.flatMap((day, weekday) => {
      const earlier = earlierDays[weekday];
      const change = earlier && day.date >= today && copyOfDay(earlier, day);
      return change ? { userId, date: day.date, seen: seenOn(day), ...change } : [];
    });
  });
}

/** The dates on which a member is away without a break, from `date` on. */
export async function absenceFrom(
  workspace: Workspace,
  userId: UserId,
  date: LocalDate,
): Promise<LocalDate[]> {
  const week = await readNow(workspace, rotaResource(date));
  const days = week.members.find((member) => member.userId === userId)?.days ?? [];
  const dates: LocalDate[] = [];
  for (const day of days.filter((each) => each.date >= date)) {
    if (!day.away) return dates;
    dates.push(day.date);
  }
  if (dates.length === 0) return [];
  return [...dates, ...(await absenceFrom(workspace, userId, addDays(week.start, 7)))];
}

export type LeftTask = { task: Task; taker: MemberOnDay | undefined };

/**
 * A member's unfinished tasks on some dates, each with the colleague who could take it: one of the
 * task's own group, or else of the chosen one.
 */
export async function tasksLeftWith(
  { workspace, oversight }: InCharge,
  userId: UserId,
  { from, to }: DateRange,
  choice: GroupChoice | undefined,
): Promise<LeftTask[]> {
  const left: LeftTask[] = [];
  const present = presentAt(workspace.now(), workspace.zone);
  const takersOf = (task: Task) => oversight.findGroup(task.groupId)?.id ?? choice;
  for (let start = weekStartOf(from); start <= to; start = addDays(start, 7)) {
    const week = await readNow(workspace, weekResource(start, userId));
    const rotaOf = memoize((group?: GroupChoice) => readNow(workspace, rotaResource(start, group)));
    for (const { date, tasks } of week.days) {
      if (date < from || date > to) continue;
      const open = tasks.filter((task) => task.status === "assigned" && oversight.mayChange(task));
      for (const group of new Set(open.map(takersOf))) {
        const colleagues = membersOn(date, await rotaOf(group))
          .filter((member) => member.userId !== userId && oversight.mayPlanFor(member.userId))
          .filter((member) => !areShiftsOver(date, member, present));
        const ofGroup = open.filter((task) => takersOf(task) === group);
        left.push(...handOn(ofGroup, colleagues));
      }
    }
  }
  return left;
}
