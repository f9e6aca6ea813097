import { addDays, compareText, daysBetween } from "@shiftpoints/rules";
import { chunk } from "es-toolkit/array";
import { clamp } from "es-toolkit/math";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { dateSlices, inSlice } from "../../lib/slices";
import { type ReportBounds, readOutline } from "./reportOutline";
import { type Part, selectByGroup, selectListed, selectTallied } from "./reportParts";

/** One part is a year of 13 members by their tallies, or of 4 by their tasks. */
const BY_TALLIES = { select: selectTallied, memberDays: 5000 };
const BY_TASKS = { select: selectByGroup, memberDays: 1500 };

const MOST_DAYS_OF_LISTS_A_PART = 31;

/** In a company that never rests, some part would always be out of date. */
const MOST_ROUNDS = 3;

type Outline = Awaited<ReturnType<typeof readOutline>>;

/** `key` differs once the part may be out of date. */
type PlannedPart = { key: string; read: () => Promise<Part[]> };

function partsOfPeople(db: Queryable, bounds: ReportBounds, outline: Outline): PlannedPart[] {
  const { select, memberDays } = outline.groups.length > 0 ? BY_TASKS : BY_TALLIES;
  const days = Math.max(1, daysBetween(bounds.from, bounds.to) + 1);
  return chunk(outline.members, Math.max(1, Math.floor(memberDays / days))).map((some) => ({
    key: JSON.stringify(some),
    read: () => select(db, { ...bounds, memberIds: some.map(({ id }) => id) }),
  }));
}

function partsOfLists(db: Queryable, bounds: ReportBounds, outline: Outline): PlannedPart[] {
  const { members, listDates } = outline;
  if (!listDates) return [];
  const days = clamp(
    Math.floor(BY_TASKS.memberDays / members.length),
    1,
    MOST_DAYS_OF_LISTS_A_PART,
  );
  return Array.from(dateSlices(listDates, days), (dates) => {
    // A list that is over keeps a miss for a task that is given to someone, so none counts twice.
    const mayStillRun = dates.to >= addDays(bounds.today, -1);
    return {
      key: JSON.stringify([dates, mayStillRun && members]),
      read: () => selectListed(db, { ...bounds, ...dates, memberIds: [] }),
    };
  });
}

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
  return {
    members: parts.flatMap((part) => part.members),
    sums: parts.flatMap((part) => part.sums),
    excused: parts.flatMap((part) => part.excused),
    days: added(days, ({ date }) => date, ["tasks", "completed", "taskPoints", "bonusPoints"]),
    types: added(types, ({ typeId }) => typeId, ["tasks", "completed"]),
    recentUndone: parts.flatMap((part) => part.recentUndone),
    undone: added(undone, ({ title }) => title, ["count"]),
  };
}

/**
 * The sums behind a report, read a few members at a time so that no statement is long. A part whose
 * members changed meanwhile is read again, or a task that was handed on could count twice.
 */
export async function readReportSums(db: Queryable, bounds: ReportBounds) {
  const known = new Map<string, Part>();

  for (let round = 1; ; round++) {
    const outline = await readOutline(db, bounds);
    const planned = [...partsOfPeople(db, bounds, outline), ...partsOfLists(db, bounds, outline)];
    const knownBefore = known.size;
    const parts: Part[] = [];
    for (const { key, read } of planned) {
      const part = known.get(key) ?? onlyRow(await inSlice(read));
      known.set(key, part);
      parts.push(part);
    }
    const isOfOneMoment = parts.length === 1 || known.size === knownBefore;
    if (isOfOneMoment || round === MOST_ROUNDS) return { ...outline, ...joined(parts) };
  }
}
