import type { Translate } from "@shiftpoints/i18n";

import { ABOUT_COLUMNS, type Cell, type ReportTable, reportTable } from "../reportTable";
import type { Moment } from "./logEntries";
import type { LogAnswer, LogLine } from "./logLine";
import type { Log } from "./readLog";

type Row = LogLine & { answer: LogAnswer | undefined; companyName: string };

const timeCell = (at: Moment | null | undefined) => at && `${at.date} ${at.time}`;
const passOf = ({ checks }: Row) => checks.find(({ passed }) => passed);
const sendingBackOf = ({ checks }: Row) => checks.find(({ passed }) => !passed);

const CELLS = {
  date: (row) => row.date,
  start: (row) => row.start,
  title: (row) => row.title,
  type: (row) => row.type,
  status: (row, t) => t(`log.outcome.${row.outcome}`),
  name: (row) => row.name,
  "done at": (row) => timeCell(row.doneAt),
  step: ({ answer }) => answer?.step.label,
  answer: ({ answer }, t) => answer && t(`log.answer.${answer.says}`),
  reading: ({ answer }) => (answer && "value" in answer ? answer.value : null),
  unit: ({ answer }) => answer?.step.unit,
  lowest: ({ answer }) => answer?.step.min,
  highest: ({ answer }) => answer?.step.max,
  note: ({ answer, note }) => (answer?.says === "outOfRange" ? note : null),
  "passed by": (row) => passOf(row)?.name,
  "passed at": (row) => timeCell(passOf(row)?.at),
  "sent back by": (row) => sendingBackOf(row)?.name,
  "sent back at": (row) => timeCell(sendingBackOf(row)?.at),
  "time zone": (row) => row.doneAt?.zone,
  company: (row) => row.companyName,
} satisfies Record<string, (row: Row, t: Translate) => Cell | undefined>;

const COLUMNS = [...(Object.keys(CELLS) as (keyof typeof CELLS)[]), ...ABOUT_COLUMNS];

/** A row for each step, so that a spreadsheet can filter and chart one reading. */
export function logTable({ pages, extent, present, companyName }: Log, t: Translate): ReportTable {
  const hasGroups = extent.groups.byId.size > 0;
  function rowsOf(line: LogLine) {
    const answers = line.answers.length > 0 ? line.answers : [undefined];
    return answers
      .map((answer) => ({ ...line, answer, companyName }))
      .map((row) => Object.values(CELLS).map((cell) => cell(row, t) ?? null))
      .map((cells) => (hasGroups ? [...cells, line.group] : cells));
  }
  async function* rows() {
    for await (const lines of pages) yield lines.flatMap(rowsOf);
  }
  const columns = hasGroups ? [...COLUMNS, "group" as const] : COLUMNS;
  const headings = columns.map((column) => t(`exported.heading.${column}`));
  return { ...reportTable(columns, rows(), extent, present), headings };
}
