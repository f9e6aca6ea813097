// The SQL forms of `rules/scope.ts`. A test holds the two to the same answers.
import type { CompanyId } from "@shiftpoints/contract";
import { type Placeholder, type SQL, sql } from "drizzle-orm";

import { allTasks } from "./taskSql";

/**
 * - company: all of it;
 * - led: all that a lead oversees, which for any other employee is nothing;
 * - group: the one group that was asked for;
 * - ungrouped: the people and the work that belong to no group.
 */
export type AreaKind = "company" | "led" | "group" | "ungrouped";

/** Conditions, each on the table that it is named for. Each keeps to the company by itself. */
type Conditions = {
  /**
   * Former members too. Put no `company_id =` beside it: the planner could then walk through the
   * whole company to find one group's people.
   */
  hasMember: SQL;
  /** Likewise: those, and anyone else under whom one of its tasks may be filed. */
  hasWorker: SQL;
  /** `overseesWork`: its groups' tasks, and its people's that belong to none. */
  hasTask: SQL;
  /** For reports, where a group that was asked for has strictly its own, so that all add up. */
  countsTask: SQL;
  /** For uncovered and shared tasks, which go by their group alone. */
  hasUnassignedTask: SQL;
  /** Its groups' problems, and its people's that belong to none. */
  hasProblem: SQL;
  hasRoutine: SQL;
  /** The groups that an answer about it may name, deleted ones too. */
  hasGroup: SQL;
  /** `countsTask` for any other record of the company's, by its group and its person. */
  countsRecord: (groupId: SQL, userId: SQL) => SQL;
};

export type AreaSql = Conditions & {
  kind: AreaKind;
  companyId: CompanyId | Placeholder;
  /** It is some groups, whose rows are found without reading the rest of the company. */
  isOfGroups: boolean;
  /** One of the conditions as a mere filter, on rows of the company that are found some other way. */
  filter: (condition: SQL) => SQL;
  /**
   * The rows of a select that takes `hasUnassignedTask`, as `tasks`. Groups are asked one at a time:
   * the planner takes any list for a long one, and would rather read every group's dates.
   */
  findUnassigned: (select: (isOfArea: SQL) => SQL) => SQL;
};

type OfTable = (table: string) => SQL;

const companyConditions = (ofCompany: OfTable): Conditions => ({
  hasMember: ofCompany("memberships"),
  hasWorker: ofCompany("memberships"),
  hasTask: ofCompany("tasks"),
  countsTask: ofCompany("tasks"),
  hasUnassignedTask: ofCompany("tasks"),
  hasProblem: ofCompany("problems"),
  hasRoutine: ofCompany("routines"),
  hasGroup: ofCompany("groups"),
  countsRecord: () => sql`true`,
});

function ungroupedConditions(ofCompany: OfTable): Conditions {
  const ofNoGroup = (table: string) =>
    sql`(${ofCompany(table)} and ${sql.raw(table)}.group_id is null)`;
  return {
    hasMember: sql`(${ofCompany("memberships")} and cardinality(memberships.group_ids) = 0)`,
    hasWorker: ofCompany("memberships"),
    hasTask: ofNoGroup("tasks"),
    countsTask: ofNoGroup("tasks"),
    hasUnassignedTask: ofNoGroup("tasks"),
    hasProblem: ofNoGroup("problems"),
    hasRoutine: ofNoGroup("routines"),
    hasGroup: ofCompany("groups"),
    countsRecord: (groupId) => sql`${groupId} is null`,
  };
}

/** It hops through the index from one member to the next, so a long history costs nothing. */
const membersWithTasksOf = (groupIds: SQL) => sql`(
  with recursive holder(group_id, member_id) as (
    select unnest(${groupIds}), '00000000-0000-0000-0000-000000000000'::uuid
    union all
    select group_id, (
      select member_id from ${allTasks}
      where tasks.group_id = holder.group_id and tasks.member_id > holder.member_id
      order by member_id limit 1)
    from holder where member_id is not null)
  select member_id from holder where member_id is not null)`;

function groupConditions(ofCompany: OfTable, groupIds: SQL, kind: "led" | "group"): Conditions {
  const ofGroups = (table: string) => sql`${sql.raw(table)}.group_id = any(${groupIds})`;
  const people = (column: string) => sql`
    select person.${sql.raw(column)} from memberships person where person.group_ids && ${groupIds}`;
  // As an array, the people are looked up once for a statement, and only if a row needs them.
  const anyPerson = (column: string) => sql`any(array(${people(column)}))`;
  const hasRecord = (groupId: SQL, userId: SQL) => sql`(
    (${groupId} is not null and ${groupId} = any(${groupIds}))
    or (${groupId} is null and ${userId} = ${anyPerson("user_id")}))`;
  const hasTask = sql`(${ofCompany("tasks")} and (${ofGroups("tasks")} is true or (
    tasks.group_id is null and tasks.unassigned is null and tasks.member_id = ${anyPerson("id")})))`;
  return {
    hasMember: sql`memberships.group_ids && ${groupIds}`,
    hasWorker: sql`memberships.id = any(array(${people("id")} union ${membersWithTasksOf(groupIds)}))`,
    hasTask,
    countsTask: kind === "group" ? ofGroups("tasks") : hasTask,
    // `is true` keeps the planner off the indexes that would lead through the whole company.
    hasUnassignedTask: sql`(${ofCompany("tasks")} is true and ${ofGroups("tasks")})`,
    hasProblem: sql`(${ofCompany("problems")} is true
      and ${hasRecord(sql`problems.group_id`, sql`problems.reporter_id`)})`,
    hasRoutine: sql`(${ofCompany("routines")} is true and ${ofGroups("routines")})`,
    hasGroup: sql`groups.id = any(${groupIds})`,
    countsRecord: kind === "group" ? (groupId) => sql`${groupId} = any(${groupIds})` : hasRecord,
  };
}

export function conditions(
  kind: AreaKind,
  companyId: CompanyId | Placeholder,
  groupIds: SQL,
): AreaSql {
  const ofCompany = (table: string) => sql`${sql.raw(table)}.company_id = ${companyId}`;
  const isOfGroups = kind === "led" || kind === "group";
  const filter = (condition: SQL) => (kind === "company" ? sql`true` : sql`(${condition}) is true`);
  const ofWhole = kind === "company" ? companyConditions : ungroupedConditions;
  const area = isOfGroups ? groupConditions(ofCompany, groupIds, kind) : ofWhole(ofCompany);

  const findUnassigned: AreaSql["findUnassigned"] = (select) =>
    isOfGroups
      ? sql`(
        select found.* from unnest(${groupIds}) asked(group_id), lateral (
          select * from (${select(sql`tasks.group_id = asked.group_id`)}) own offset 0) found) tasks`
      : sql`(${select(area.hasUnassignedTask)}) tasks`;
  return { ...area, kind, companyId, isOfGroups, filter, findUnassigned };
}
