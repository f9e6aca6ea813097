import { type CompanyId, type GroupId, NO_GROUP } from "@shiftpoints/contract";
import { groups } from "@shiftpoints/infra/schema";
import { type GroupedWork, overseesWork } from "@shiftpoints/rules";
import { and, eq, type SQL, sql } from "drizzle-orm";

import { type Preparable, prepared, type Queryable, type Slot } from "../infra/database/database";
import { notFound } from "./apiError";
import { type AreaKind, type AreaSql, conditions } from "./areaConditions";
import { recordId } from "./ids";
import type { Scope } from "./scope";

export type { AreaSql };

/** The part of a company that a query reads. */
export type Area = {
  kind: AreaKind;
  companyId: CompanyId;
  /** Empty unless the kind is `led` or `group`. They are always this company's. */
  groupIds: GroupId[];
};

export const wholeCompany = (companyId: CompanyId): Area => ({
  kind: "company",
  companyId,
  groupIds: [],
});

/** An area with the scope that allows it. A query that takes this cannot be given a bare company. */
export type ScopedArea = Area & { scope: Scope };

/** All that a caller oversees. */
export function areaOf(scope: Scope): ScopedArea {
  const { companyId, role, leadGroupIds } = scope;
  if (role === "manager") return { ...wholeCompany(companyId), scope };
  return { kind: "led", companyId, groupIds: leadGroupIds, scope };
}

/** Narrows that by a query's `groupId`. A manager can also ask for a group that was deleted. */
export async function readArea(db: Queryable, scope: Scope, asked?: string): Promise<ScopedArea> {
  if (!asked) return areaOf(scope);
  const { companyId } = scope;
  const isManager = scope.role === "manager";
  if (asked === NO_GROUP && isManager) return { kind: "ungrouped", companyId, groupIds: [], scope };

  const groupId = recordId(asked, "Group");
  const isHers = isManager
    ? (await db.$count(groups, and(eq(groups.id, groupId), eq(groups.companyId, companyId)))) > 0
    : scope.leadGroupIds.includes(groupId);
  if (!isHers) throw notFound("Group");
  return { kind: "group", companyId, groupIds: [groupId], scope };
}

/** Whether a report on the area counts this work. `countsTask` is the same in SQL. */
export function countsWork({ kind, groupIds, scope }: ScopedArea, work: GroupedWork): boolean {
  if (kind === "ungrouped") return !work.groupId;
  return kind === "group" ? groupIds.some((id) => id === work.groupId) : overseesWork(scope, work);
}

/** For a statement that is not prepared. */
export const areaSql = ({ kind, companyId, groupIds }: Area): AreaSql =>
  conditions(kind, companyId, sql`${sql.param(groupIds)}::uuid[]`);

/**
 * As `prepared`, for a statement that is run with an `area` beside its other values. Plans are
 * reused whatever the values, so each kind of area gets a statement of its own.
 */
export function preparedForArea<Values extends Record<string, unknown>, Result>(
  name: string,
  build: (db: Queryable, slot: Slot<Values>, area: AreaSql) => Preparable<Result>,
) {
  const companyId = sql.placeholder("areaCompanyId");
  const groupIds = sql`${sql.placeholder("areaGroupIds")}::uuid[]`;
  const statementFor = (kind: AreaKind) =>
    prepared(`${name}_${kind}`, (db, slot: Slot<Values>) =>
      build(db, slot, conditions(kind, companyId, groupIds)),
    );
  const statements = {
    company: statementFor("company"),
    led: statementFor("led"),
    group: statementFor("group"),
    ungrouped: statementFor("ungrouped"),
  };
  return (db: Queryable, values: Values & { area: Area }): Promise<Result> => {
    const { area } = values;
    const run = statements[area.kind];
    return run(db, { ...values, areaCompanyId: area.companyId, areaGroupIds: area.groupIds });
  };
}

// For a statement whose reader is a row of its own, and so has no area.

/** `groupsOfWork` for a row of tasks with this name. It is empty for a row that a join did not find. */
export function groupsOfTask(name: string): SQL {
  const task = sql.raw(name);
  return sql`(case when ${task}.group_id is not null then array[${task}.group_id] else coalesce((
    select person.group_ids from memberships person
    where person.id = ${task}.member_id and ${task}.unassigned is null), '{}') end)`;
}

export const groupsOfProblem = sql`(case when problems.group_id is not null then array[problems.group_id] else (
  select person.group_ids from memberships person
  where person.user_id = problems.reporter_id and person.company_id = problems.company_id) end)`;

/** Whether the outer row of `memberships` oversees the work of these groups. */
export const memberOversees = (groupIds: SQL) =>
  sql`(memberships.role = 'manager' or memberships.lead_group_ids && ${groupIds})`;
