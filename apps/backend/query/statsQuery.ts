import {
  type PackedHistory,
  type Stats,
  type TaskType,
  unpackHistory,
} from "@shiftpoints/contract";
import { memberships, type TypeCounts } from "@shiftpoints/infra/schema";
import {
  type Credit,
  computeStats,
  type DateRange,
  dateAt,
  type LocalDate,
  type Period,
  previousRange,
  type ReopenedTally,
  type TypeTally,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { addTypeCounts } from "../feature/task/ledger";
import { isMember } from "../feature/team/memberRepository";
import { prepared, type Queryable, type Slot } from "../infra/database/database";
import { notFound } from "../lib/apiError";
import type { MemberKey } from "../lib/caller";
import { isoText, jsonRows } from "../lib/sqlJson";
import { detailedTallies, type RecentDays, recentDays, reopenedTasks } from "./recentDays";

type TypesOfDay = { date: LocalDate; types: TypeCounts };
type Bounds = DateRange & RecentDays & { typesFrom: LocalDate; typesTo: LocalDate };

const selectHistory = prepared("selectHistory", (db, slot: Slot<MemberKey & Bounds>) =>
  db
    .select({
      revision: memberships.revision,
      typeTotals: memberships.typeTotals,
      taskTypes: jsonRows<TaskType>(sql`
        select id, company_id as "companyId", name, color
        from task_types where company_id = memberships.company_id order by serial`),
      days: sql<PackedHistory["days"]>`(
        select coalesce(json_agg(
          json_build_array(date, tasks, completed, task_points, bonus_points) order by date), '[]')
        from day_tallies
        where member_id = memberships.id and date between ${slot("from")} and ${slot("to")})`,
      typesOfDays: jsonRows<TypesOfDay>(sql`
        select date, types from ${detailedTallies(slot, slot("typesFrom"))} day
        where date between ${slot("from")} and ${slot("typesTo")} order by date`),
      reopened: jsonRows<ReopenedTally>(sql`
        select date, due_through as "dueThrough", count(*) as tasks from ${reopenedTasks(slot)} task
        where date >= ${slot("from")} group by date, due_through order by date, due_through`),
      // Nothing is earned before its date begins, in any zone: that bound lets the index find them.
      credits: jsonRows<Credit>(sql`
        select date, ${isoText("earned_at")} as "earnedAt", amount, kind from point_entries
        where member_id = memberships.id and earned_at >= ${slot("to")}::date - 3
          and date between ${slot("to")}::date - 1 and ${slot("to")}
        order by earned_at, kind, id`),
    })
    .from(memberships)
    .where(isMember(slot("companyId"), slot("userId"))),
);

const FIRST_DATE = "0001-01-01";
const LAST_DATE = "9999-12-31";

const sumTypes = (days: TypesOfDay[]) =>
  days.reduce((sum: TypeCounts, day) => addTypeCounts(sum, day.types), {});

const toTypeTallies = (date: LocalDate | null, types: TypeCounts): TypeTally[] =>
  Object.entries(types).map(([typeId, { tasks, completed }]) => ({
    typeId,
    date,
    tasks,
    completed,
  }));

export async function readStats(
  db: Queryable,
  member: MemberKey,
  period: Period,
  { now, zone }: { now: number; zone: string },
): Promise<Stats> {
  const today = dateAt(now, zone);
  const { detailFrom, oldestDue } = recentDays(today);
  const from = previousRange(period, today)?.from;
  const [row] = await selectHistory(db, {
    ...member,
    detailFrom,
    oldestDue,
    from: from ?? FIRST_DATE,
    to: today,
    typesFrom: from ?? detailFrom,
    typesTo: from ? today : LAST_DATE,
  });
  if (!row) throw notFound("Member");

  const { revision, taskTypes, days, typesOfDays, reopened, credits } = row;
  const isApart = ({ date }: TypesOfDay) =>
    date >= detailFrom || reopened.some((day) => day.date === date);
  const apart = typesOfDays.filter(isApart);
  // All Time's pool is the member's totals less the detailed and future days: no old day is read.
  const pooled = from
    ? sumTypes(typesOfDays.filter((day) => !isApart(day)))
    : addTypeCounts(row.typeTotals, sumTypes(apart), -1);
  const types = [
    ...toTypeTallies(null, pooled),
    ...apart.flatMap((day) => (day.date <= today ? toTypeTallies(day.date, day.types) : [])),
  ];

  const history = { days, detailFrom, types, reopened, credits };
  const stats = computeStats({ period, history: unpackHistory(history), taskTypes, now, zone });
  return Object.assign(stats, { revision, taskTypes, history });
}
