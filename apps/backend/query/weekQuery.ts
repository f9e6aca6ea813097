import type { Day, Task, Week } from "@shiftpoints/contract";
import { isReopenedAfterItsDate, memberships } from "@shiftpoints/infra/schema";
import {
  addDays,
  dateAt,
  datesOfWeek,
  earliestOpenDate,
  type Instant,
  isOvernight,
  type LocalDate,
  laterOf,
  type Present,
  toInstant,
  weekStartOf,
} from "@shiftpoints/rules";
import { type SQL, sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../infra/database/database";
import type { Reader } from "../ledger/flagView";
import { isMember } from "../ledger/memberRepository";
import { storedTasks, toDay } from "../ledger/taskView";
import { notFound } from "../lib/apiError";
import type { MemberKey } from "../lib/caller";
import { rotaAround } from "../lib/rotaSql";
import { countedAndExcusedTasks, countedTasks } from "../lib/taskSql";

/** A task's deadline is ahead if it is due through the first date, or as a night the second. */
type StillDue = { daysFrom: LocalDate; nightsFrom: LocalDate; now: Instant };

const scheduleFields = (dates: SQL) => ({
  revision: memberships.revision,
  rota: rotaAround(dates),
  tasks: storedTasks(sql`t.date = any(${dates})`),
});

/** A list of dates, and not an OR of conditions, so that each part is found by its own index. */
const datesToRead = (slot: Slot<{ start: LocalDate } & StillDue>) => sql`array(
  select ${slot("start")}::date + later from generate_series(0, 6) later
  union all
  select date from ${countedTasks}
  where member_id = memberships.id and date < ${slot("start")} and ${isReopenedAfterItsDate}
    and due_through >= ${slot("nightsFrom")} and (overnight or due_through >= ${slot("daysFrom")})
  union all
  select date from ${countedAndExcusedTasks}
  where member_id = memberships.id and kept_deadline > ${slot("now")}
  union all
  select ${slot("nightsFrom")}::date where ${slot("nightsFrom")}::date < ${slot("start")})`;

const selectWeek = prepared(
  "selectWeek",
  (db, slot: Slot<MemberKey & { start: LocalDate } & StillDue>) =>
    db
      .select(scheduleFields(datesToRead(slot)))
      .from(memberships)
      .where(isMember(slot("companyId"), slot("userId"))),
);

const selectDay = prepared("selectDay", (db, slot: Slot<MemberKey & { date: LocalDate }>) =>
  db
    .select(scheduleFields(sql`array[${slot("date")}::date]`))
    .from(memberships)
    .where(isMember(slot("companyId"), slot("userId"))),
);

function toSchedule([row]: Awaited<ReturnType<typeof selectDay>>) {
  if (!row) throw notFound("Member");
  return row;
}

/** The week that holds a date, and the earlier days whose work can still be done in it. */
export async function readWeek(
  db: Queryable,
  member: MemberKey,
  date: LocalDate,
  present: Present,
  reader: Reader,
): Promise<Week> {
  const start = weekStartOf(date);
  const daysFrom = laterOf(present.today, start);
  const nightsFrom = laterOf(earliestOpenDate(true, present), addDays(start, -1));
  const now = toInstant(present.now);
  const rows = await selectWeek(db, { start, daysFrom, nightsFrom, now, ...member });
  const schedule = toSchedule(rows);

  const dayOn = (day: LocalDate) => toDay(schedule, day, present, reader);
  const earlierDates = schedule.tasks.filter((task) => task.date < start).map((task) => task.date);
  if (nightsFrom < start) earlierDates.push(nightsFrom);
  const isKeptOpen = ({ keptDeadline }: Task) =>
    keptDeadline && dateAt(Date.parse(keptDeadline), present.zone) >= daysFrom;
  // A night shift is still being worked on Monday, even if none of Sunday's tasks is of the night.
  const lastsIntoWeek = ({ shift, tasks }: Day) =>
    (shift !== null && isOvernight(shift)) ||
    tasks.some((task) => task.overnight || task.dueThrough >= daysFrom || isKeptOpen(task));
  return {
    start,
    days: datesOfWeek(start).map(dayOn),
    earlierDays: [...new Set(earlierDates)].sort().map(dayOn).filter(lastsIntoWeek),
  };
}

export async function readDay(
  db: Queryable,
  member: MemberKey,
  date: LocalDate,
  present: Present,
  reader: Reader,
): Promise<Day> {
  const schedule = toSchedule(await selectDay(db, { date, ...member }));
  return toDay(schedule, date, present, reader);
}
