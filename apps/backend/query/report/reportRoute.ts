import type { reportRoutes, TeamReport } from "@shiftpoints/contract";
import { type DateRange, presentAt, wholePercent } from "@shiftpoints/rules";

import type { Handlers } from "../../lib/handlers";
import type { Services } from "../../lib/services";
import { ABOUT_COLUMNS, type Cell, reportPieces } from "./csv";
import { taskPages } from "./taskPages";
import { TASK_COLUMNS } from "./taskRow";
import { readTeamReport } from "./teamReport";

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

const fileName = (what: string, { from, to }: DateRange) => `${what}-${from}-to-${to}.csv`;

export function reportHandlers({ database, clock }: Services): Handlers<typeof reportRoutes> {
  const { db } = database;
  return {
    "GET /reports/team": ({ caller, query }) =>
      readTeamReport(db, caller.companyId, query, presentAt(clock(), caller.zone)),

    "GET /reports/team.csv": async ({ caller, query }) => {
      const present = presentAt(clock(), caller.zone);
      const { members } = await readTeamReport(db, caller.companyId, query, present);
      const rows = members.map((member) =>
        Object.values(MEMBER_COLUMNS).map((cell) => cell(member)),
      );
      const header = [...Object.keys(MEMBER_COLUMNS), ...ABOUT_COLUMNS];
      const pieces = reportPieces(header, [rows], query, present);
      return { name: fileName("team", query), pieces };
    },

    "GET /reports/tasks.csv": async ({ caller, query }) => {
      const present = presentAt(clock(), caller.zone);
      const pages = taskPages(database, caller.companyId, query, present);
      return {
        name: fileName("tasks", query),
        pieces: reportPieces(TASK_COLUMNS, pages, query, present),
      };
    },
  };
}
