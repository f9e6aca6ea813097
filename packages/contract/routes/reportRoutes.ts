import { exportQuery, reportQuery, teamReportSchema } from "../report";
import { CSV, type RouteTable, streamedFile, XLSX } from "./route";

const asCsv = {
  who: "manager",
  query: exportQuery,
  answer: streamedFile,
  answerType: CSV,
} as const;
const asXlsx = { ...asCsv, answerType: XLSX } as const;

export const reportRoutes = {
  "GET /reports/team": {
    summary: "The team's and each member's figures for a range of dates",
    who: "manager",
    query: reportQuery,
    answer: teamReportSchema,
  },
  "GET /reports/team.csv": { summary: "The same, with one row a member", ...asCsv },
  "GET /reports/tasks.csv": {
    summary: "One row a task, with the import's columns first",
    ...asCsv,
  },
  "GET /reports/team.xlsx": { summary: "The team's file as a workbook", ...asXlsx },
  "GET /reports/tasks.xlsx": { summary: "The tasks' file as a workbook", ...asXlsx },
} satisfies RouteTable;
