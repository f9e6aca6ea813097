import { exportQuery, logQuery, reportQuery, teamReportSchema } from "../report";
import { CSV, forGroups, HTML, type RouteTable, streamedFile, XLSX } from "./route";

const asCsv = {
  ...forGroups,
  query: exportQuery,
  answer: streamedFile,
  answerType: CSV,
} as const;
const asXlsx = { ...asCsv, answerType: XLSX } as const;
const asLog = {
  ...asXlsx,
  query: logQuery,
  refusals: { 404: "No such type or group", 422: "log_too_large" },
} as const;

export const reportRoutes = {
  "GET /reports/team": {
    summary: "The team's and each member's figures for a range of dates",
    ...forGroups,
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
  "GET /reports/log.xlsx": {
    summary: "The log for an inspector or a client, with one row a step",
    ...asLog,
  },
  "GET /reports/log.html": {
    summary: "The log as a page for printing, with its photos inside",
    ...asLog,
    answerType: HTML,
  },
} satisfies RouteTable;
