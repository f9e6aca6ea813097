import type {
  CompanyId,
  ExportQuery,
  LogQuery,
  reportRoutes,
  TeamReport,
} from "@shiftpoints/contract";
import { DEFAULT_LANGUAGE, formatsFor, type Language, type Translate } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";
import { type DateRange, type Present, presentAt, wholePercent } from "@shiftpoints/rules";

import { readSmallPhoto } from "../../infra/photos/photoFiles";
import type { Handlers } from "../../lib/handlers";
import type { Services } from "../../lib/services";
import { csvPieces } from "./csv";
import { logHtmlPieces } from "./log/logHtml";
import { logTable } from "./log/logTable";
import { readLog } from "./log/readLog";
import { ABOUT_COLUMNS, type Cell, nameCell, reportTable } from "./reportTable";
import { taskPages } from "./taskPages";
import { TASK_COLUMNS } from "./taskRow";
import { readTeamReport } from "./teamReport";
import { xlsxPieces } from "./xlsx";

type MemberCells = Record<string, (member: TeamReport["members"][number], t: Translate) => Cell>;

const MEMBER_CELLS = {
  name: (member, t) => nameCell(member.displayName, t),
  email: (member) => member.email,
  completed: (member) => member.completed,
  missed: (member) => member.missed,
  open: (member) => member.open,
  excused: (member) => member.excused,
  "task points": (member) => member.taskPoints,
  "bonus points": (member) => member.bonusPoints,
  "total points": (member) => member.taskPoints + member.bonusPoints,
  "completion rate %": ({ completionRate }) => completionRate && wholePercent(completionRate),
  member: (member, t) => t(member.active ? "exported.yes" : "exported.left"),
} satisfies MemberCells;

/** A new column goes last, since spreadsheets refer to the others by their place. */
const LAST_CELLS = { "sent back": (member) => member.sentBack } satisfies MemberCells;

const columnsOf = <Cells extends MemberCells>(cells: Cells) =>
  Object.keys(cells) as (keyof Cells)[];

const COLUMNS = {
  team: [...columnsOf(MEMBER_CELLS), ...ABOUT_COLUMNS, ...columnsOf(LAST_CELLS)],
  tasks: TASK_COLUMNS,
};

const WRITERS = { csv: csvPieces, xlsx: xlsxPieces };

type Asked = { caller: { companyId: CompanyId; zone: string }; query: ExportQuery };
type AskedLog = Pick<Asked, "caller"> & { query: LogQuery; language: () => Language };

const fileName = (what: string, { from, to }: DateRange, format: string) =>
  `${what}-${from}-to-${to}.${format}`;

export function reportHandlers({
  database,
  clock,
  photos,
}: Services): Handlers<typeof reportRoutes> {
  const { db } = database;

  const tables = {
    async team(companyId: CompanyId, range: DateRange, present: Present, t: Translate) {
      const { members } = await readTeamReport(db, companyId, range, present);
      const rows = members.map((member) =>
        Object.values({ ...MEMBER_CELLS, ...LAST_CELLS }).map((cell) => cell(member, t)),
      );
      return reportTable(COLUMNS.team, [rows], range, present);
    },
    tasks: (companyId: CompanyId, range: DateRange, present: Present, t: Translate) =>
      reportTable(TASK_COLUMNS, taskPages(database, companyId, range, present, t), range, present),
  };

  const fileOf =
    (what: keyof typeof tables, format: keyof typeof WRITERS) =>
    async ({ caller, query }: Asked) => {
      const { language = DEFAULT_LANGUAGE, ...range } = query;
      const t = translatorFor(language);
      const table = await tables[what](caller.companyId, range, presentAt(clock(), caller.zone), t);
      const headings = COLUMNS[what].map((column) => t(`exported.heading.${column}`));
      const name = fileName(what, query, format);
      return { name, pieces: WRITERS[format]({ ...table, headings }, t(`exported.sheet.${what}`)) };
    };

  async function openLog(
    { caller: { companyId, zone }, query, language: accepted }: AskedLog,
    format: "html" | "xlsx",
  ) {
    const { from, to, typeId, withSteps, language = accepted() } = query;
    const t = translatorFor(language);
    const asked = { typeId, onlyWithSteps: withSteps === "true", holdsPhotos: format === "html" };
    const log = await readLog(
      database,
      { companyId, from, to, ...asked },
      presentAt(clock(), zone),
      t,
    );
    return { log, language, t, name: fileName("log", query, format) };
  }

  return {
    "GET /reports/team": ({ caller, query }) =>
      readTeamReport(db, caller.companyId, query, presentAt(clock(), caller.zone)),
    "GET /reports/team.csv": fileOf("team", "csv"),
    "GET /reports/team.xlsx": fileOf("team", "xlsx"),
    "GET /reports/tasks.csv": fileOf("tasks", "csv"),
    "GET /reports/tasks.xlsx": fileOf("tasks", "xlsx"),

    "GET /reports/log.xlsx": async (request) => {
      const { log, t, name } = await openLog(request, "xlsx");
      return { name, pieces: xlsxPieces(logTable(log, t), t("exported.sheet.log")) };
    },

    "GET /reports/log.html": async (request) => {
      const { log, language, t, name } = await openLog(request, "html");
      const pieces = logHtmlPieces(log, {
        language,
        t,
        formats: formatsFor({ language, ...request.habits() }),
        readPicture: (photo) => readSmallPhoto(photos.folder, photo),
      });
      return { name, pieces };
    },
  };
}
