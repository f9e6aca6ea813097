import type { Day, Week } from "@shiftpoints/contract";
import { memberships } from "@shiftpoints/infra/schema";
import {
  addDays,
  type DateRange,
  datesOfWeek,
  type LocalDate,
  weekStartOf,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { taskRecords, toDay } from "../feature/task/taskView";
import { isMember } from "../feature/team/memberRepository";
import { prepared, type Session, type Slot } from "../infra/database/database";
import { notFound } from "../lib/apiError";
import type { MemberKey } from "../middleware/guards";

const selectSchedule = prepared("selectSchedule", (db, slot: Slot<MemberKey & DateRange>) =>
  db
    .select({
      revision: memberships.revision,
      shifts: memberships.shifts,
      tasks: taskRecords(sql`t.date between ${slot("from")} and ${slot("to")}`),
    })
    .from(memberships)
    .where(isMember(slot("companyId"), slot("userId"))),
);

async function readSchedule(db: Session, member: MemberKey, from: LocalDate, to: LocalDate) {
  const [schedule] = await selectSchedule(db, { ...member, from, to });
  if (!schedule) throw notFound("Member");
  return schedule;
}

/** The week that holds a date. */
export async function readWeek(
  db: Session,
  member: MemberKey,
  date: LocalDate,
  today: LocalDate,
): Promise<Week> {
  const start = weekStartOf(date);
  const schedule = await readSchedule(db, member, start, addDays(start, 6));
  return { start, days: datesOfWeek(start).map((day) => toDay(schedule, day, today)) };
}

export const readDay = async (
  db: Session,
  member: MemberKey,
  date: LocalDate,
  today: LocalDate,
): Promise<Day> => toDay(await readSchedule(db, member, date, date), date, today);
