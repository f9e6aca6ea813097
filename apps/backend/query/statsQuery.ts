import {
  type PackedHistory,
  type Stats,
  type TaskType,
  type TaskTypeId,
  unpackHistory,
} from "@shiftpoints/contract";
import { memberships, type TypeCounts } from "@shiftpoints/infra/schema";
import {
  addDays,
  type Credit,
  comparedRange,
  computeStats,
  type DateRange,
  type ExtendedTally,
  earliestOpenDate,
  type LocalDate,
  lastDayOf,
  type NightTask,
  type Period,
  type Present,
  type TypeTally,
} from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../infra/database/database";
import { isMember } from "../ledger/memberRepository";
import { addTypeCounts } from "../ledger/typeCounts";
import type { ViewedMember } from "../ledger/viewedMember";
import { notFound } from "../lib/apiError";
import type { MemberKey } from "../lib/caller";
import { isoText, jsonRows } from "../lib/sqlJson";
import { countedTasks, unfinishedAround } from "../lib/taskSql";
import { detailedTallies, type RecentDays, recentDays, reopenedTasks } from "./recentDays";

type TypesOfDay = { date: LocalDate; types: TypeCounts };
type Bounds = DateRange &
  RecentDays &
  Record<"typesFrom" | "typesTo" | "creditsFrom" | "creditsTo", LocalDate>;

/** The days that may have to be counted up to a time of day. */
const isTimedDay = (slot: Slot<Bounds>) => sql`(
  date between ${slot("creditsFrom")} and ${slot("creditsTo")}
  or date between ${slot("to")}::date - 1 and ${slot("to")})`;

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
      reopened: jsonRows<ExtendedTally<TaskTypeId>>(sql`
        select date, due_through as "dueThrough", overnight, type_id as "typeId",
          ${isoText("kept_deadline")} as "keptDeadline", count(*) as tasks
        from (
          select * from ${reopenedTasks(slot)} task
          union all
          select date, due_through, overnight, type_id, kept_deadline from ${countedTasks}
          where member_id = memberships.id and date between ${slot("to")}::date - 1 and ${slot("to")}
            and (overnight or kept_deadline is not null) and due_through = date
            and completed_at is null) task
        where date between ${slot("from")} and ${slot("to")}
        group by 1, 2, 3, 4, 5 order by 1, 2, 3, 4, 5`),
      // Nothing is earned before its date begins, in any zone: that bound lets the index find them.
      credits: jsonRows<Credit>(sql`
        select date, ${isoText("earned_at")} as "earnedAt", amount,
          case when shared then 'shared' else kind::text end as kind
        from point_entries
        where member_id = memberships.id and earned_at >= ${slot("creditsFrom")}::date - 2
          and ${isTimedDay(slot)}
        order by earned_at, point_entries.kind, id`),
      nightTasks: jsonRows<NightTask>(sql`
        select date, ${isoText("completed_at")} as "completedAt" from ${countedTasks}
        where member_id = memberships.id and date between ${slot("creditsFrom")} and ${slot("to")}
          and ${isTimedDay(slot)} and overnight
        order by date, completed_at`),
      unfinished: unfinishedAround(slot("to")),
    })
    .from(memberships)
    .where(isMember(slot("companyId"), slot("userId"))),
);

const FIRST_DATE = "0001-01-01";
const LAST_DATE = "9999-12-31";

const sumTypes = (days: TypesOfDay[]) =>
  days.reduce((sum: TypeCounts, day) => addTypeCounts(sum, day.types), {});

const toTypeTallies = (date: LocalDate | null, types: TypeCounts): TypeTally<TaskTypeId>[] =>
  Object.entries(types).map(([typeId, { tasks, completed }]) => ({
    typeId: typeId as TaskTypeId,
    date,
    tasks,
    completed,
  }));

export async function readStats(
  db: Queryable,
  member: ViewedMember,
  { period, date }: { period: Period; date?: LocalDate },
  present: Present,
): Promise<Stats> {
  const { now, zone, today } = present;
  const { detailFrom, oldestDue } = recentDays(today);
  const lastDay = lastDayOf(period, today, date);
  const before = comparedRange(period, lastDay, today);
  // The days that a comparison may cut at a time of day. All Time's serve a phone for weeks offline.
  const cutDays = before
    ? { from: addDays(before.to, -1), to: before.to }
    : { from: detailFrom, to: lastDay };
  // Until noon Today may be last night, which is compared with the day before that.
  const from = period === "today" ? addDays(earliestOpenDate(true, present), -1) : before?.from;
  const [row] = await selectHistory(db, {
    ...member,
    detailFrom,
    oldestDue,
    from: from ?? FIRST_DATE,
    to: lastDay,
    typesFrom: from ?? detailFrom,
    typesTo: before ? lastDay : LAST_DATE,
    creditsFrom: cutDays.from,
    creditsTo: cutDays.to,
  });
  if (!row) throw notFound("Member");

  const { revision, taskTypes, days, typesOfDays, reopened, credits, nightTasks, unfinished } = row;
  const isInPeriod = (day: TypesOfDay) => before !== null && day.date > before.to;
  const isApart = (day: TypesOfDay) =>
    day.date >= detailFrom || isInPeriod(day) || reopened.some((each) => each.date === day.date);
  const apart = typesOfDays.filter(isApart);
  // All Time's pool is the member's totals less the detailed and future days: no old day is read.
  const pooled = before
    ? sumTypes(typesOfDays.filter((day) => !isApart(day)))
    : addTypeCounts(row.typeTotals, sumTypes(apart), -1);
  const types = [
    ...toTypeTallies(null, pooled),
    ...apart.flatMap((day) => (day.date <= today ? toTypeTallies(day.date, day.types) : [])),
  ];

  const history = { days, detailFrom, types, reopened, credits, nightTasks, unfinished };
  const stats = computeStats({
    period,
    date,
    history: unpackHistory(history),
    taskTypes,
    now,
    zone,
  });
  return Object.assign(stats, { revision, taskTypes, history });
}
