import type { Day, Week } from "@shiftpoints/contract";
import { memberships } from "@shiftpoints/infra/schema";
import {
  addDays,
  type DateRange,
  datesOfWeek,
  type LocalDate,
  type Present,
  weekStartOf,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { taskRecords, toDay, toTasks } from "../feature/task/taskView";
import { isMember } from "../feature/team/memberRepository";
import { prepared, type Queryable, type Slot } from "../infra/database/database";
import { notFound } from "../lib/apiError";
import type { MemberKey } from "../lib/caller";

const selectSchedule = prepared("selectSchedule", (db, slot: Slot<MemberKey & DateRange>) =>
  db
    .select({
      revision: memberships.revision,
      shifts: memberships.shifts,
      records: taskRecords(sql`t.date between ${slot("from")} and ${slot("to")}`),
    })
    .from(memberships)
    .where(isMember(slot("companyId"), slot("userId"))),
);

async function readSchedule(
  db: Queryable,
  member: MemberKey,
  { from, to }: DateRange,
  present: Present,
) {
  const [row] = await selectSchedule(db, { from, to, ...member });
  if (!row) throw notFound("Member");
  return { revision: row.revision, shifts: row.shifts, tasks: toTasks(row.records, present) };
}

/** The week that holds a date. */
export async function readWeek(
  db: Queryable,
  member: MemberKey,
  date: LocalDate,
  present: Present,
): Promise<Week> {
  const start = weekStartOf(date);
  const schedule = await readSchedule(db, member, { from: start, to: addDays(start, 6) }, present);
  return { start, days: datesOfWeek(start).map((day) => toDay(schedule, day, present.today)) };
}

export const readDay = async (
  db: Queryable,
  member: MemberKey,
  date: LocalDate,
  present: Present,
): Promise<Day> =>
  toDay(await readSchedule(db, member, { from: date, to: date }, present), date, present.today);
