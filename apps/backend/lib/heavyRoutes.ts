import type { RouteName } from "@shiftpoints/contract";

// The routes whose work grows with the company. Each is for members only.

/** Writes that routines' tasks follow. */
export const PLANNING_ROUTES: RouteName[] = [
  "PUT /rota",
  "PUT /shifts",
  "POST /routines",
  "PATCH /routines/{id}",
  "DELETE /routines/{id}",
  "POST /routines/{id}/cover",
  "DELETE /routines/{id}/cover",
  "PATCH /team/{userId}",
  "POST /groups",
  "PATCH /groups/{id}",
  "DELETE /groups/{id}",
  "POST /me/leave",
  "POST /tasks/batch/undo",
];

export const WHOLE_COMPANY_READS: RouteName[] = [
  "GET /board",
  "GET /team",
  "GET /groups",
  "GET /rota",
  "GET /company/old-photos",
  "GET /open-tasks",
  "GET /routines",
  "GET /routines/{id}",
  "GET /routines/{id}/leaves",
  "POST /routines/preview",
];

/**
 * The file of tasks is not among them: it is read only as it is sent, a slice at a time. So is a
 * log, whose turn is for listing its tasks.
 */
export const REPORT_ROUTES: RouteName[] = [
  "GET /reports/team",
  "GET /reports/team.csv",
  "GET /reports/team.xlsx",
  "GET /reports/log.xlsx",
  "GET /reports/log.html",
];
