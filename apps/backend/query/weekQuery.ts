import type { Day, Task, Week } from "@shiftpoints/contract";
import { isReopenedAfterItsDate, memberships } from "@shiftpoints/infra/schema";
import {
  addDays,
  dateAt,
  datesOfWeek,
  earliestOpenDate,
  isOvernight,
  type LocalDate,
  laterOf,
  type Present,
  toInstant,
  weekStartOf,
} from "@shiftpoints/rules";
import { type SQL, sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../infra/database/database";
import { isMember } from "../ledger/memberRepository";
import { storedTasks, toDay } from "../ledger/taskView";
import type { ViewedMember } from "../ledger/viewedMember";
import { notFound } from "../lib/apiError";
import type { MemberKey } from "../lib/caller";
import { rotaAround } from "../lib/rotaSql";
import { countedAndExcusedTasks, tasksOnDays } from "../lib/taskSql";
import { askedPlace, readTogether } from "../lib/together";

const scheduleFields = (dates: SQL) => ({
  revision: sql`memberships.revision`.mapWith(Number),
  rota: rotaAround(dates),
  tasks: storedTasks(sql`t.date = any(${dates})`),
});

/**
 * The dates asked for, and earlier ones with a deadline ahead: that of a task due through
 * `daysFrom`, of a night due through `nightsFrom`, or a kept one. A list of dates, and not an OR of
 * conditions, so that each part is found by its own index.
 */
const datesToRead = sql`asked.dates || array(
  select date from ${tasksOnDays}
  where member_id = memberships.id and date < asked.start and ${isReopenedAfterItsDate}
    and due_through >= asked."nightsFrom" and (overnight or due_through >= asked."daysFrom")
  union all
  select date from ${countedAndExcusedTasks}
  where member_id = memberships.id and kept_deadline > asked.now)`;

const selectWeek = readTogether(
  "selectWeeks",
  {
    companyId: "uuid",
    userId: "uuid",
    start: "date",
    dates: "date[]",
    daysFrom: "date",
    nightsFrom: "date",
    now: "timestamptz",
  },
  (db, asked) =>
    db.select({ place: askedPlace, ...scheduleFields(sql`memberships.dates`) }).from(sql`
      ${asked}, lateral (
        select id, user_id, revision, ${datesToRead} as dates from memberships
        where user_id = asked."userId" and company_id = asked."companyId" offset 0) memberships`),
);

const selectDay = prepared("selectDay", (db, slot: Slot<MemberKey & { date: LocalDate }>) =>
  db
    .select(scheduleFields(sql`array[${slot("date")}::date]`))
    .from(memberships)
    .where(isMember(slot("companyId"), slot("userId"))),
);

/** The week that holds a date, and the earlier days whose work can still be done in it. */
export async function readWeek(
  db: Queryable,
  { companyId, userId, reader }: ViewedMember,
  date: LocalDate,
  present: Present,
): Promise<Week> {
  const start = weekStartOf(date);
  const daysFrom = laterOf(present.today, start);
  const nightsFrom = laterOf(earliestOpenDate(true, present), addDays(start, -1));
  const now = toInstant(present.now);
  const week = datesOfWeek(start);
  const lastNight = nightsFrom < start ? [nightsFrom] : [];
  const dates = [...lastNight, ...week];
  const schedule = await selectWeek(db, {
    companyId,
    userId,
    start,
    dates,
    daysFrom,
    nightsFrom,
    now,
  });
  if (!schedule) throw notFound("Member");

  const dayOn = (day: LocalDate) => toDay(schedule, day, present, reader);
  const earlierDates = schedule.tasks.filter((task) => task.date < start).map((task) => task.date);
  earlierDates.push(...lastNight);
  const isKeptOpen = ({ keptDeadline }: Task) =>
    keptDeadline && dateAt(Date.parse(keptDeadline), present.zone) >= daysFrom;
  // A night shift is still being worked on Monday, even if none of Sunday's tasks is of the night.
  const lastsIntoWeek = ({ shift, tasks }: Day) =>
    (shift !== null && isOvernight(shift)) ||
    tasks.some((task) => task.overnight || task.dueThrough >= daysFrom || isKeptOpen(task));
  return {
    start,
    days: week.map(dayOn),
    earlierDays: [...new Set(earlierDates)].sort().map(dayOn).filter(lastsIntoWeek),
  };
}

export async function readDay(
  db: Queryable,
  { reader, ...member }: ViewedMember,
  date: LocalDate,
  present: Present,
): Promise<Day> {
  const [schedule] = await selectDay(db, { date, ...member });
  if (!schedule) throw notFound("Member");
  return toDay(schedule, date, present, reader);
}
