import {
  assignTaskRequest,
  type DateOrder,
  type ImportColumn,
  type ImportError,
  type Imported,
  type TaskType,
  type UserId,
} from "@shiftpoints/contract";
import { type Phrase, phrase } from "@shiftpoints/i18n";
import type { LocalDate } from "@shiftpoints/rules";

import { markedName, nameKey } from "../../lib/nameKey";
import { phraseOfIssue } from "../../lib/wording";
import { provenDateOrder, readDate } from "./cellDates";
import {
  plain,
  readMinutes,
  readTime,
  readWholeNumber,
  readYesOrNo,
  shortened,
} from "./cellValues";
import type { TableRow } from "./tableRows";

export type Person = { userId: UserId; email: string | null; displayName: string; active: boolean };
export type Named = { people: Person[]; types: Pick<TaskType, "id" | "name">[]; today: LocalDate };
export type RowTask = Imported["tasks"][number];

const COLUMN_OF_FIELD: Record<string, ImportColumn> = {
  assigneeId: "assignee",
  typeId: "type",
  durationMin: "minutes",
};

export const columnOf = (field: string): string => COLUMN_OF_FIELD[field] ?? field;

/** The marked name that an export gave her still fits once she has an address. */
const namesOf = (person: Person) =>
  [person.email, person.displayName, markedName({ ...person, email: null })].filter(
    (name) => name !== null,
  );

/** Who each address and name fits. A removed member's name fits only if no present one has it. */
function peopleByName(people: Person[], keyOf: (name: string) => string): Map<string, Person[]> {
  const fitting = new Map<string, Person[]>();
  for (const person of people.toSorted((a, b) => Number(b.active) - Number(a.active))) {
    for (const key of new Set(namesOf(person).map(keyOf))) {
      const others = fitting.get(key) ?? [];
      if (person.active || !others[0]?.active) fitting.set(key, [...others, person]);
    }
  }
  return fitting;
}

/** Without accents, or the full stop that a phone's keyboard adds. */
const looseName = (name: string) => plain(name).replace(/\.$/, "");

/** Makes a task of each row that has no error. It knows nothing of the tasks that are stored. */
export function readRows(
  rows: TableRow[],
  { people, types, today }: Named,
  chosenOrder?: DateOrder,
) {
  const fitting = peopleByName(people, nameKey);
  const looselyFitting = peopleByName(people, looseName);
  const typesByName = new Map(types.toReversed().map((type) => [nameKey(type.name), type]));
  const order =
    chosenOrder ?? provenDateOrder(rows.map(({ cells }) => readDate(cells.date.text, today)));
  const tasks: RowTask[] = [];
  const errors: ImportError[] = [];
  let needsDateOrder = false;

  for (const { row, cells } of rows) {
    const faults = new Map<string, Phrase>();

    const name = cells.assignee.text;
    const [person, namesake] =
      fitting.get(nameKey(name)) ?? looselyFitting.get(looseName(name)) ?? [];
    if (!person) faults.set("assignee", phrase("importFault.noMember", { cell: shortened(name) }));
    const withoutAddress = namesake && [person, namesake].find((one) => one?.email === null);
    if (withoutAddress) {
      faults.set(
        "assignee",
        phrase("importFault.markedNamesakes", {
          cell: shortened(name),
          example: markedName(withoutAddress),
        }),
      );
    } else if (namesake) {
      faults.set("assignee", phrase("importFault.namesakes", { cell: shortened(name) }));
    }

    const type = typesByName.get(nameKey(cells.type.text));
    if (!type)
      faults.set("type", phrase("importFault.noType", { cell: shortened(cells.type.text) }));

    const dates = readDate(cells.date.text, today);
    const date = order ? dates[order] : (dates.dayFirst ?? dates.monthFirst);
    if (!date)
      faults.set("date", phrase("importFault.notADate", { cell: shortened(cells.date.text) }));
    else if (!order && dates.monthFirst && date !== dates.monthFirst) {
      needsDateOrder = true;
      faults.set(
        "date",
        phrase("importFault.twoDates", {
          cell: shortened(cells.date.text),
          dayFirst: date,
          monthFirst: dates.monthFirst,
        }),
      );
    }

    const start = readTime(cells.start);
    if (!start)
      faults.set("start", phrase("importFault.notATime", { cell: shortened(cells.start.text) }));

    const overnight = readYesOrNo(cells.overnight.text);
    if (overnight === null) faults.set("overnight", phrase("importFault.yesOrNo"));

    for (const [column, { text, isError, mayHaveLostText }] of Object.entries(cells)) {
      if (mayHaveLostText && column !== "points")
        faults.set(column, phrase("importFault.lostResult"));
      if (isError)
        faults.set(column, phrase("importFault.failedFormula", { cell: shortened(text) }));
    }

    const { data, error } = assignTaskRequest.safeParse({
      assigneeId: person?.userId,
      typeId: type?.id,
      title: cells.title.text,
      description: cells.description.text,
      date,
      start,
      overnight,
      durationMin: readMinutes(cells.minutes.text),
      points: readWholeNumber(cells.points.text),
    });
    for (const { path, message } of error?.issues ?? []) {
      const column = columnOf(String(path[0]));
      if (!faults.has(column)) faults.set(column, phraseOfIssue(message));
    }

    for (const [column, fault] of faults) errors.push({ row, column, phrase: fault });
    if (faults.size === 0 && data && person && type) {
      tasks.push({ ...data, row, assigneeName: person.displayName, typeName: type.name });
    }
  }
  return { tasks, errors, needsDateOrder };
}
