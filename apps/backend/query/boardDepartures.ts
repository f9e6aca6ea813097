import { type CompanyId, type Departure, LIMITS } from "@shiftpoints/contract";
import {
  compareTasks,
  compareText,
  type Instant,
  type LocalDate,
  type Present,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import type { Slot } from "../infra/database/database";
import { MANAGER } from "../ledger/flagView";
import type { PackedTasks } from "../ledger/packedTasks";
import { isExcusedByDeparture, onMembersDays, storedTaskPacking, toTask } from "../ledger/taskView";
import { nameInCompany } from "../lib/identitySql";
import { byName } from "../lib/nameKey";
import { isoText, jsonRows } from "../lib/sqlJson";

/** How far back it looks for those who are members now, who may have years of excused tasks. */
const DAYS_FOR_A_MEMBER = sql.raw("30");

type DepartureRow = Pick<Departure, "userId" | "displayName"> & { packed: PackedTasks };

export function departureRows(
  slot: Slot<{ companyId: CompanyId; date: LocalDate; isToday: boolean }>,
) {
  const since = sql`
    case when memberships.active then ${slot("date")}::date - ${DAYS_FOR_A_MEMBER} else '-infinity' end`;
  const isUnsettled = sql`
    ${isExcusedByDeparture} and t.date >= ${since} and t.excuse #> '{departure,isDismissed}' is null
      and t.flag is null and t.claims is null`;
  return jsonRows<DepartureRow>(sql`
    select memberships.user_id as "userId", ${storedTaskPacking.pack(onMembersDays(isUnsettled))} as packed,
      ${nameInCompany("memberships.user_id", "memberships.company_id")} as "displayName"
    from memberships
    where ${slot("isToday")}::boolean and memberships.company_id = ${slot("companyId")}`);
}

/** Her going may have excused nothing, and a manager must still hear of it, also after a weekend. */
export const recentlyLeft = (
  slot: Slot<{ companyId: CompanyId; beginsAt: Instant; endsAt: Instant }>,
) =>
  jsonRows<Pick<Departure, "userId" | "displayName" | "at">>(sql`
    select user_id as "userId", ${isoText("left_at")} as at,
      ${nameInCompany("memberships.user_id", "memberships.company_id")} as "displayName"
    from memberships
    where company_id = ${slot("companyId")} and not active and left_at < ${slot("endsAt")}
      and left_at >= ${slot("beginsAt")}::timestamptz - interval '48 hours'
    order by left_at, user_id`);

function toDeparture({ packed, ...member }: DepartureRow, present: Present): Departure[] {
  const tasks = storedTaskPacking.unpack(packed);
  const [latest] = tasks
    .flatMap(({ excuse }) => excuse ?? [])
    .sort((a, b) => compareText(b.at, a.at));
  if (!latest?.departure) return [];
  const listed = tasks
    .toSorted((a, b) => compareText(a.date, b.date) || compareTasks(a, b))
    .slice(0, LIMITS.tasksPerRequest)
    .map((task) => toTask(task, present, MANAGER));
  return [{ ...member, hasLeft: latest.departure.hasLeft, at: latest.at, tasks: listed }];
}

export const toDepartures = (rows: DepartureRow[], present: Present): Departure[] =>
  rows.flatMap((row) => toDeparture(row, present)).sort(byName);
