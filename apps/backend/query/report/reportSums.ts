import { compareText, daysBetween } from "@shiftpoints/rules";
import { chunk } from "es-toolkit/array";

import type { Queryable } from "../../infra/database/database";
import { inSlice } from "../../lib/slices";
import { type ReportBounds, readOutline, readPart } from "./reportQuery";

/** A year of 13 members is one part. */
const MEMBER_DAYS_A_PART = 5000;

/** In a company that never rests, some part would always be out of date. */
const MOST_ROUNDS = 3;

type Part = Awaited<ReturnType<typeof readPart>>;

/** One row for each key, in the keys' order, with some of its fields added up. */
function added<Field extends string, Row extends Record<Field, number>>(
  rows: Row[],
  keyOf: (row: Row) => string,
  fields: Field[],
): Row[] {
  const sums = new Map<string, Row>();
  for (const row of rows) {
    const sum = sums.get(keyOf(row));
    const totals = fields.map((field) => [field, row[field] + (sum?.[field] ?? 0)]);
    sums.set(keyOf(row), { ...row, ...Object.fromEntries(totals) });
  }
  return [...sums.values()].sort((a, b) => compareText(keyOf(a), keyOf(b)));
}

function joined(parts: Part[]) {
  const days = parts.flatMap((part) => part.days);
  const types = parts.flatMap((part) => part.types);
  const undone = parts.flatMap((part) => part.undone);
  const changes = parts.flatMap((part) => part.changedAt ?? []);
  return {
    members: parts.flatMap((part) => part.members),
    days: added(days, ({ date }) => date, ["tasks", "completed", "taskPoints", "bonusPoints"]),
    types: added(types, ({ typeId }) => typeId, ["tasks", "completed"]),
    recentUndone: parts.flatMap((part) => part.recentUndone),
    undone: added(undone, ({ title }) => title, ["count"]),
    changedAt: changes.sort().at(-1) ?? null,
  };
}

/**
 * The sums behind a report, read a few members at a time so that no statement is long. A part whose
 * members changed meanwhile is read again, or a task that was handed on could count twice.
 */
export async function readReportSums(db: Queryable, bounds: ReportBounds) {
  const days = Math.max(1, daysBetween(bounds.from, bounds.to) + 1);
  const membersAPart = Math.max(1, Math.floor(MEMBER_DAYS_A_PART / days));
  /** By their members' ids and revisions. */
  const known = new Map<string, Part>();

  for (let round = 1; ; round++) {
    const { members, ...ofCompany } = await readOutline(db, bounds);
    const knownBefore = known.size;
    const parts: Part[] = [];
    for (const some of chunk(members, membersAPart)) {
      const key = JSON.stringify(some);
      const memberIds = some.map(({ id }) => id);
      const part = known.get(key) ?? (await inSlice(() => readPart(db, { ...bounds, memberIds })));
      known.set(key, part);
      parts.push(part);
    }
    const isOfOneMoment = parts.length === 1 || known.size === knownBefore;
    if (isOfOneMoment || round === MOST_ROUNDS) return { ...joined(parts), ...ofCompany };
  }
}
