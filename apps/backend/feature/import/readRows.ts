import {
  assignTaskRequest,
  type DateOrder,
  type ImportColumn,
  type ImportError,
  type Imported,
  isolated,
  type TaskType,
  type UserId,
} from "@shiftpoints/contract";

import { nameKey } from "../../lib/nameKey";
import { provenDateOrder, readDate, readTime, readWholeNumber, readYesOrNo } from "./cellValues";
import type { TableRow } from "./tableRows";

export type Person = { userId: UserId; email: string; displayName: string; active: boolean };
export type Named = { people: Person[]; types: Pick<TaskType, "id" | "name">[] };
export type RowTask = Imported["tasks"][number];

const COLUMN_OF_FIELD: Record<string, ImportColumn> = {
  assigneeId: "assignee",
  typeId: "type",
  durationMin: "minutes",
};

export const columnOf = (field: string): string => COLUMN_OF_FIELD[field] ?? field;

/** Who each address and name fits. A removed member's name fits only if no present one has it. */
function peopleByName(people: Person[]): Map<string, Person[]> {
  const fitting = new Map<string, Person[]>();
  for (const person of people.toSorted((a, b) => Number(b.active) - Number(a.active))) {
    for (const key of new Set([person.email, person.displayName].map(nameKey))) {
      const others = fitting.get(key) ?? [];
      if (person.active || !others[0]?.active) fitting.set(key, [...others, person]);
    }
  }
  return fitting;
}

const quoted = (cell: string) => `"${isolated([...cell].slice(0, 60).join(""))}"`;

/** Makes a task of each row that has no error. It knows nothing of the tasks that are stored. */
export function readRows(rows: TableRow[], { people, types }: Named, chosenOrder?: DateOrder) {
  const fitting = peopleByName(people);
  const typesByName = new Map(types.toReversed().map((type) => [nameKey(type.name), type]));
  const order = chosenOrder ?? provenDateOrder(rows.map(({ cells }) => readDate(cells.date)));
  const tasks: RowTask[] = [];
  const errors: ImportError[] = [];
  let needsDateOrder = false;

  for (const { row, cells } of rows) {
    const faults = new Map<string, string>();

    const [person, namesake] = fitting.get(nameKey(cells.assignee)) ?? [];
    if (!person)
      faults.set("assignee", `No member has the name or address ${quoted(cells.assignee)}`);
    if (namesake) {
      faults.set(
        "assignee",
        `Two members are called ${quoted(cells.assignee)}. Use the e-mail address`,
      );
    }

    const type = typesByName.get(nameKey(cells.type));
    if (!type) faults.set("type", `There is no task type ${quoted(cells.type)}`);

    const dates = readDate(cells.date);
    const date = order ? dates[order] : (dates.dayFirst ?? dates.monthFirst);
    if (!date) faults.set("date", `${quoted(cells.date)} is not a date. Write it as YYYY-MM-DD`);
    else if (!order && dates.monthFirst && date !== dates.monthFirst) {
      needsDateOrder = true;
      faults.set("date", `${quoted(cells.date)} could be ${date} or ${dates.monthFirst}`);
    }

    const start = readTime(cells.start);
    if (!start) faults.set("start", `${quoted(cells.start)} is not a time. Write it as 09:30`);

    const overnight = readYesOrNo(cells.overnight);
    if (overnight === null) faults.set("overnight", "Write yes or no");

    const { data, error } = assignTaskRequest.safeParse({
      assigneeId: person?.userId,
      typeId: type?.id,
      title: cells.title,
      description: cells.description,
      date,
      start,
      overnight,
      durationMin: readWholeNumber(cells.minutes),
      points: readWholeNumber(cells.points),
    });
    for (const { path, message } of error?.issues ?? []) {
      const column = columnOf(String(path[0]));
      if (!faults.has(column)) faults.set(column, message);
    }

    for (const [column, message] of faults) errors.push({ row, column, message });
    if (faults.size === 0 && data && person && type) {
      tasks.push({ ...data, row, assigneeName: person.displayName, typeName: type.name });
    }
  }
  return { tasks, errors, needsDateOrder };
}
