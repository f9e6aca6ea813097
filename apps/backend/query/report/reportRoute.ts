import type { ExportQuery, LogQuery, reportRoutes, TeamReport } from "@shiftpoints/contract";
import { DEFAULT_LANGUAGE, formatsFor, type Language, type Translate } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";
import { type DateRange, type Present, presentAt, wholePercent } from "@shiftpoints/rules";

import { readSmallPhoto } from "../../infra/photos/photoFiles";
import { readArea, type ScopedArea } from "../../lib/area";
import type { ActiveMember } from "../../lib/caller";
import type { Handlers } from "../../lib/handlers";
import type { Services } from "../../lib/services";
import { csvPieces } from "./csv";
import { type GroupNames, readGroupNames } from "./groupNames";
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

const TEAM_COLUMNS = [...columnsOf(MEMBER_CELLS), ...ABOUT_COLUMNS, ...columnsOf(LAST_CELLS)];
const GROUP_COLUMN = ["group"] as const;

const WRITERS = { csv: csvPieces, xlsx: xlsxPieces };

type Asked = { caller: ActiveMember; query: ExportQuery };
type AskedLog = Pick<Asked, "caller"> & { query: LogQuery; language: () => Language };

/** What a file is about. */
type Subject = DateRange & { area: ScopedArea; groups: GroupNames };

const MOST_LETTERS_OF_GROUP = 40;

/** Such as "tasks-North-2027-01-04-to-2027-01-10.csv". Only letters and digits are safe everywhere. */
function fileName(what: string, { from, to, groups }: Subject, format: string) {
  const shortened = [...(groups.title ?? "")].slice(0, MOST_LETTERS_OF_GROUP).join("");
  const words = shortened.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[what, ...words, from, "to", to].join("-")}.${format}`;
}

export function reportHandlers({
  database,
  clock,
  photos,
}: Services): Handlers<typeof reportRoutes> {
  const { db } = database;

  async function readSubject({ caller, query }: Asked, t: Translate): Promise<Subject> {
    const area = await readArea(db, caller.scope, query.groupId);
    return { from: query.from, to: query.to, area, groups: await readGroupNames(db, area, t) };
  }

  const contents = {
    async team({ area, groups, ...range }: Subject, present: Present, t: Translate) {
      const { members } = await readTeamReport(db, area, range, present);
      const cells = Object.values({ ...MEMBER_CELLS, ...LAST_CELLS });
      const last = groups.title ? [groups.title] : [];
      const rows = members.map((member) => [...cells.map((cell) => cell(member, t)), ...last]);
      return { columns: [...TEAM_COLUMNS, ...(groups.title ? GROUP_COLUMN : [])], pages: [rows] };
    },
    tasks: (subject: Subject, present: Present, t: Translate) => ({
      columns: [...TASK_COLUMNS, ...(subject.groups.byId.size > 0 ? GROUP_COLUMN : [])],
      pages: taskPages(database, subject, present, t),
    }),
  };

  const fileOf =
    (what: keyof typeof contents, format: keyof typeof WRITERS) => async (asked: Asked) => {
      const t = translatorFor(asked.query.language ?? DEFAULT_LANGUAGE);
      const subject = await readSubject(asked, t);
      const present = presentAt(clock(), asked.caller.zone);
      const { columns, pages } = await contents[what](subject, present, t);
      const headings = columns.map((column) => t(`exported.heading.${column}`));
      const table = { ...reportTable(columns, pages, subject, present), headings };
      const name = fileName(what, subject, format);
      return { name, pieces: WRITERS[format](table, t(`exported.sheet.${what}`)) };
    };

  async function openLog(asked: AskedLog, format: "html" | "xlsx") {
    const { typeId, withSteps, language = asked.language() } = asked.query;
    const t = translatorFor(language);
    const subject = await readSubject(asked, t);
    const options = { typeId, onlyWithSteps: withSteps === "true", holdsPhotos: format === "html" };
    const present = presentAt(clock(), asked.caller.zone);
    const log = await readLog(database, { ...subject, ...options }, present, t);
    return { log, language, t, name: fileName("log", subject, format) };
  }

  return {
    "GET /reports/team": async ({ caller, query }) => {
      const area = await readArea(db, caller.scope, query.groupId);
      return readTeamReport(db, area, query, presentAt(clock(), caller.zone));
    },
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
