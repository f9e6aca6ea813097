import type { TaskId } from "@shiftpoints/contract";
import { groupBy, uniqBy } from "es-toolkit/array";

import { nameKey } from "../../lib/nameKey";
import type { RowTask } from "./readRows";

type Alike = Pick<RowTask, "assigneeId" | "date" | "start" | "overnight" | "title" | "description">;

/** A stored task as it is, or as it once was. */
export type TaskVersion = Alike & { id: TaskId };

/** An apostrophe before a formula's sign may be the text's own, or a guard. */
const loosely = (text: string) => nameKey(text).replace(/'+(?=[-=+@])/g, "");

/** Text as a spreadsheet gives it back: "012" as "12", "2.10" as "2.1", and on one line. */
function afterSpreadsheet(text: string): string {
  const number = text.replace(",", ".");
  return /^[-+]?\d*\.?\d+(e[-+]?\d+)?$/i.test(number) ? String(Number(number)) : loosely(text);
}

/** A row's own zeros are meant: room "2.10" is not the stored room "2.1". */
const asInRow = (text: string) => loosely(text).replace(/^(-?\d+),(\d+)$/, "$1.$2");

const asWritten = (text: string) => text.normalize();

type Spelling = (text: string) => string;

const slotKey = (task: Alike, spell: Spelling) =>
  task.assigneeId + task.date + task.start + spell(task.title);

const wholeKey = (task: Alike, spell: Spelling) =>
  JSON.stringify([slotKey(task, spell), Boolean(task.overnight), spell(task.description ?? "")]);

/**
 * The rows that repeat neither an earlier row nor a stored task. The closest likeness goes first,
 * and a task that has found its row stands for no other.
 */
export function newRowsOf<Row extends Alike>(allRows: Row[], allVersions: TaskVersion[]): Row[] {
  let rows = uniqBy(allRows, (row) => wholeKey(row, asWritten));
  const foundIds = new Set<TaskId>();
  const isFree = ({ id }: TaskVersion) => !foundIds.has(id);

  function dropEqualRows(spellRow: Spelling, spellStored: Spelling) {
    const stored = groupBy(allVersions.filter(isFree), (task) => wholeKey(task, spellStored));
    rows = rows.filter((row) => {
      const equals = stored[wholeKey(row, spellRow)] ?? [];
      for (const { id } of equals) foundIds.add(id);
      return equals.length === 0;
    });
  }

  /** A description that was reworded in the file makes no second task. */
  function dropRewordedRows(spellRow: Spelling, spellStored: Spelling) {
    const inSlot = groupBy(allVersions, (task) => slotKey(task, spellStored));
    rows = rows.filter((row) => {
      const reworded = inSlot[slotKey(row, spellRow)]?.find(isFree);
      if (reworded) foundIds.add(reworded.id);
      return !reworded;
    });
  }

  dropEqualRows(asWritten, asWritten);
  dropEqualRows(loosely, loosely);
  dropEqualRows(asInRow, afterSpreadsheet);
  dropRewordedRows(loosely, loosely);
  dropRewordedRows(asInRow, afterSpreadsheet);
  return rows;
}
