import type { CompanyId, reportRoutes, TeamReport } from "@shiftpoints/contract";
import { type DateRange, type Present, presentAt, wholePercent } from "@shiftpoints/rules";

import type { Handlers } from "../../lib/handlers";
import type { Services } from "../../lib/services";
import { csvPieces } from "./csv";
import { ABOUT_COLUMNS, type Cell, reportTable } from "./reportTable";
import { taskPages } from "./taskPages";
import { TASK_COLUMNS } from "./taskRow";
import { readTeamReport } from "./teamReport";
import { xlsxPieces } from "./xlsx";

const MEMBER_COLUMNS: Record<string, (member: TeamReport["members"][number]) => Cell> = {
  name: (member) => member.displayName,
  email: (member) => member.email,
  completed: (member) => member.completed,
  missed: (member) => member.missed,
  open: (member) => member.open,
  excused: (member) => member.excused,
  "task points": (member) => member.taskPoints,
  "bonus points": (member) => member.bonusPoints,
  "total points": (member) => member.taskPoints + member.bonusPoints,
  "completion rate %": ({ completionRate }) => completionRate && wholePercent(completionRate),
  member: (member) => (member.active ? "yes" : "left"),
};

const WRITERS = { csv: csvPieces, xlsx: xlsxPieces };

type Asked = { caller: { companyId: CompanyId; zone: string }; query: DateRange };

export function reportHandlers({ database, clock }: Services): Handlers<typeof reportRoutes> {
  const { db } = database;

  const tables = {
    async team(companyId: CompanyId, range: DateRange, present: Present) {
      const { members } = await readTeamReport(db, companyId, range, present);
      const rows = members.map((member) =>
        Object.values(MEMBER_COLUMNS).map((cell) => cell(member)),
      );
      const header = [...Object.keys(MEMBER_COLUMNS), ...ABOUT_COLUMNS];
      return reportTable(header, [rows], range, present);
    },
    tasks: (companyId: CompanyId, range: DateRange, present: Present) =>
      reportTable(TASK_COLUMNS, taskPages(database, companyId, range, present), range, present),
  };

  const fileOf =
    (what: keyof typeof tables, format: keyof typeof WRITERS) =>
    async ({ caller, query }: Asked) => {
      const table = await tables[what](caller.companyId, query, presentAt(clock(), caller.zone));
      const name = `${what}-${query.from}-to-${query.to}.${format}`;
      return { name, pieces: WRITERS[format](table, what) };
    };

  return {
    "GET /reports/team": ({ caller, query }) =>
      readTeamReport(db, caller.companyId, query, presentAt(clock(), caller.zone)),
    "GET /reports/team.csv": fileOf("team", "csv"),
    "GET /reports/team.xlsx": fileOf("team", "xlsx"),
    "GET /reports/tasks.csv": fileOf("tasks", "csv"),
    "GET /reports/tasks.xlsx": fileOf("tasks", "xlsx"),
  };
}
