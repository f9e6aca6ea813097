import {
  type Board,
  type LogQuery,
  type Problem,
  type ProblemId,
  type Problems,
  type Role,
  type RotaDay,
  type RotaMember,
  type RotaWeek,
  type StatsSource,
  statsSourceSchema,
  type TeamReport,
  type UserId,
} from "@shiftpoints/contract";
import {
  type DateRange,
  type LocalDate,
  MINUTE_MS,
  type Period,
  weekStartOf,
} from "@shiftpoints/rules";
import * as z from "zod/mini";

import type { Ports } from "../../device/ports";
import { currentLanguage } from "../../strings/i18n";
import type { Resource } from "../http/copy";
import type { Send } from "../http/http";
import { requestTo } from "../http/request";
import { weekAddressOf } from "../weeks/week";
import { FACE_KEY, TASK_PHOTO_KEY } from "./photo";

/** The first parts of the keys that only a manager may hold, beside members' weeks. */
const MANAGERS_KINDS = [
  "board",
  "groups",
  "invites",
  "memberStats",
  "problems",
  "report",
  "rota",
  "routines",
  "team",
  FACE_KEY,
  // An employee fetches her own again.
  TASK_PHOTO_KEY,
];

export const isAboutColleagues = (key: string) =>
  MANAGERS_KINDS.some((kind) => key === kind || key.startsWith(`${kind}.`)) ||
  Boolean(weekAddressOf(key)?.memberId);

/** The problems that the user reported herself. */
export const ownProblemsResource = {
  key: "ownProblems",
  ...requestTo("GET /problems", { query: { mine: "true" } }),
};

/** One date of the whole team. For managers only. */
export const boardResource = (date: LocalDate): Resource<Board> => ({
  key: `board.${date}`,
  ...requestTo("GET /board", { query: { date } }),
});

/** The rota of the week that holds a date. For managers only. */
export function rotaResource(date: LocalDate): Resource<RotaWeek> {
  const start = weekStartOf(date);
  return { key: `rota.${start}`, ...requestTo("GET /rota", { query: { start } }) };
}

export type MemberOnDay = Omit<RotaMember, "days"> & RotaDay;

export const membersOn = (date: LocalDate, week: RotaWeek | undefined): MemberOnDay[] =>
  (week?.members ?? []).flatMap(({ days, ...member }) =>
    days.filter((day) => day.date === date).map((day) => ({ ...member, ...day })),
  );

type Asked = { period: Period; date?: LocalDate; memberId?: UserId };

/** Other tallies: of a member whom a manager looks at, or of an earlier week or month. */
export const otherStatsResource = ({ period, date, memberId }: Asked): Resource<StatsSource> => ({
  key: [memberId ? `memberStats.${memberId}` : "stats", period, date].filter(Boolean).join("."),
  ...requestTo("GET /stats", { query: { period, date, userId: memberId } }),
  schema: statsSourceSchema,
});

export const reportResource = (range: DateRange): Resource<TeamReport> => ({
  key: `report.${range.from}.${range.to}`,
  ...requestTo("GET /reports/team", { query: range }),
});

export type ReportFile = "team" | "tasks";
export type ReportFormat = "xlsx" | "csv";

export async function fetchReportFile(
  send: Send,
  file: `${ReportFile}.${ReportFormat}` | `log.${"html" | "xlsx"}`,
  query: DateRange | LogQuery,
  adapter?: Ports["adapter"],
) {
  const { data } = await send({
    ...requestTo(`GET /reports/${file}`, { query: { ...query, language: currentLanguage() } }),
    schema: z.custom<ArrayBuffer>(),
    timeLimitMs: 10 * MINUTE_MS,
    adapter,
  });
  return new Uint8Array(data);
}

/** A page of the company's problems. For managers only. */
export const allProblemsResource = (after = ""): Resource<Problems> => ({
  key: `problems.after.${after}`,
  ...requestTo("GET /problems", { query: { after } }),
});

/** An employee can read one that she is to repair. A manager's copies must go with her role. */
export const problemResource = (id: ProblemId, role: Role): Resource<Problem> => ({
  key: `${role === "manager" ? "problems" : "toRepair"}.${id}`,
  ...requestTo("GET /problems/{id}", { params: { id } }),
});
