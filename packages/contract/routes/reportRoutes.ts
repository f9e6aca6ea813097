import { reportQuery, teamReportSchema } from "../report";
import { CSV, csvFile, type RouteTable } from "./route";

const asFile = { who: "manager", query: reportQuery, answer: csvFile, answerType: CSV } as const;

export const reportRoutes = {
  "GET /reports/team": {
    summary: "The team's and each member's figures for a range of dates",
    who: "manager",
    query: reportQuery,
    answer: teamReportSchema,
  },
  "GET /reports/team.csv": { summary: "The same, with one row a member", ...asFile },
  "GET /reports/tasks.csv": {
    summary: "One row a task, with the import's columns first",
    ...asFile,
  },
} satisfies RouteTable;
