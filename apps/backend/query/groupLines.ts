import { type GroupId, NO_GROUP } from "@shiftpoints/contract";
import { compareText } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";
import { groupBy } from "es-toolkit/array";

import type { Area, AreaSql } from "../lib/area";
import { compareNames } from "../lib/nameKey";
import { jsonRows } from "../lib/sqlJson";

export type NamedGroup = { groupId: GroupId; name: string; deleted: boolean };

export const namedGroups = (area: AreaSql) =>
  jsonRows<NamedGroup>(sql`
    select id as "groupId", name, deleted_at is not null as deleted from groups where ${area.hasGroup}`);

export const byGroupName = (a: NamedGroup, b: NamedGroup) =>
  Number(a.deleted) - Number(b.deleted) ||
  compareNames(a.name, b.name) ||
  compareText(a.groupId, b.groupId);

/** Only an answer that no `groupId` narrows has a line for each group. */
export const hasGroupLines = ({ kind }: Area) => kind === "company" || kind === "led";

/** Gives the rows of any one group, or with null of none. */
export function byGroup<Row extends { groupId?: GroupId | null }>(rows: readonly Row[]) {
  const sorted = groupBy(rows, (row): string => row.groupId ?? NO_GROUP);
  return (groupId: GroupId | null): Row[] => sorted[groupId ?? NO_GROUP] ?? [];
}

const UNGROUPED = { groupId: null, name: null, deleted: false };

const countsAnything = (figures: object): boolean =>
  Object.values(figures).some((value) =>
    value instanceof Object ? countsAnything(value) : value > 0,
  );

/** A deleted group, and the work of none, have a line only if it has something to count. */
export function groupLines<Figures extends object>(
  groups: NamedGroup[],
  figuresOf: (groupId: GroupId | null) => Figures,
) {
  const lines = [...groups.toSorted(byGroupName), UNGROUPED].flatMap((group) => {
    const figures = figuresOf(group.groupId);
    const isLive = group.groupId !== null && !group.deleted;
    return isLive || countsAnything(figures) ? [{ ...group, ...figures }] : [];
  });
  return lines.some(({ groupId }) => groupId) ? lines : [];
}
