import type { RotaDay, RotaWeek } from "@shiftpoints/contract";
import { memberships, users } from "@shiftpoints/infra/schema";
import {
  addDays,
  type DateRange,
  datesOfWeek,
  isAvailable,
  type LocalDate,
  overrideOn,
  plannedShiftsOn,
  rotaOn,
  toDayHours,
  usualShiftsOn,
  weekStartOf,
} from "@shiftpoints/rules";
import { and, eq, sql } from "drizzle-orm";

import type { Queryable, Slot } from "../../infra/database/database";
import { preparedForArea, type ScopedArea } from "../../lib/area";
import { byName } from "../../lib/nameKey";
import { rotaBetween } from "../../lib/rotaSql";
import { jsonRows } from "../../lib/sqlJson";
import { countedTasks } from "../../lib/taskSql";

const selectRota = preparedForArea("selectRota", (db, slot: Slot<DateRange>, area) =>
  db
    .select({
      userId: memberships.userId,
      displayName: users.displayName,
      active: memberships.active,
      rota: rotaBetween(slot("from"), slot("to")),
      loads: jsonRows<Pick<RotaDay, "date" | "taskCount" | "plannedMin" | "remainingMin">>(sql`
        select date, count(*) as "taskCount", sum(duration_min) as "plannedMin",
          coalesce(sum(duration_min) filter (where completed_at is null), 0) as "remainingMin"
        from ${countedTasks}
        where member_id = memberships.id and date between ${slot("from")} and ${slot("to")}
        group by date`),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(area.hasMember, eq(memberships.active, true))),
);

type RotaRow = Awaited<ReturnType<typeof selectRota>>[number];

function toRotaDay(member: RotaRow, date: LocalDate): RotaDay {
  const load = member.loads.find((each) => each.date === date);
  const usual = toDayHours(usualShiftsOn(date, member.rota));
  return {
    date,
    ...rotaOn(date, member.rota),
    usualShift: usual.shift,
    usualShifts: usual.shifts,
    plannedShifts: plannedShiftsOn(date, member.rota),
    overridden: overrideOn(date, member.rota) !== undefined,
    available: isAvailable(date, member),
    taskCount: load?.taskCount ?? 0,
    plannedMin: load?.plannedMin ?? 0,
    remainingMin: load?.remainingMin ?? 0,
  };
}

/** The active members, by name, in the week that holds a date. */
export async function readRotaWeek(
  db: Queryable,
  area: ScopedArea,
  date: LocalDate,
): Promise<RotaWeek> {
  const start = weekStartOf(date);
  const dates = datesOfWeek(start);
  const rows = await selectRota(db, { area, from: start, to: addDays(start, 6) });
  rows.sort(byName);
  const members = rows.map((row) => ({
    userId: row.userId,
    displayName: row.displayName,
    days: dates.map((day) => toRotaDay(row, day)),
  }));
  return { start, members };
}
