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

import { type MemberOnDay, membersOn, rotaResource } from "../browse/resources";
import type { Resource } from "../http/copy";
import { requestTo } from "../http/request";
import type { Workspace } from "../session/workspace";
import { weekResource } from "../weeks/week";
import { managerWrite } from "./managerWrite";

/** By a request of its own, which the refresh after a write cannot cancel. */
async function readNow<Data>({ send }: Workspace, resource: Resource<Data>) {
  return (await send(resource)).data;
}

export const seenOn = ({ shift, shifts, away }: Duty): Duty => ({ shift, shifts, away });

/** `shownDate` is in the week on the screen, which is fetched anew before this resolves. */
export const changeRota = (workspace: Workspace, days: RotaDayChange[], shownDate: LocalDate) =>
  managerWrite(workspace, requestTo("PUT /rota", { body: { days } }), () =>
    workspace.browsed.renew(rotaResource(shownDate)),
  );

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
  workspace: Workspace,
  week: RotaWeek,
  today: LocalDate,
): Promise<RotaDayChange[]> {
  const lastWeek = await readNow(workspace, rotaResource(addDays(week.start, -7)));
  const wasOnRota = (day: RotaDay) => day.usualShift !== null || day.overridden;

  return week.members.flatMap(({ userId, days }) => {
    const earlierDays = lastWeek.members.find((member) => member.userId === userId)?.days ?? [];
    // Somebody who starts this week has no last week to copy.
    if (!earlierDays.some(wasOnRota)) return [];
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

/** A member's unfinished tasks on some dates, each with the colleague who could take it. */
export async function tasksLeftWith(
  workspace: Workspace,
  userId: UserId,
  { from, to }: DateRange,
): Promise<LeftTask[]> {
  const left: LeftTask[] = [];
  const present = presentAt(workspace.now(), workspace.zone);
  for (let start = weekStartOf(from); start <= to; start = addDays(start, 7)) {
    const [rota, week] = await Promise.all([
      readNow(workspace, rotaResource(start)),
      readNow(workspace, weekResource(start, userId)),
    ]);
    for (const { date, tasks } of week.days) {
      if (date < from || date > to) continue;
      const open = tasks.filter((task) => task.status === "assigned");
      const colleagues = membersOn(date, rota).filter(
        (member) => member.userId !== userId && !areShiftsOver(date, member, present),
      );
      left.push(...handOn(open, colleagues));
    }
  }
  return left;
}
