import {
  type Board,
  type Groups,
  type LogQuery,
  type Problem,
  type ProblemId,
  type Problems,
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
import type { GroupChoice } from "./oversight";

/** Each choice of group has a copy of its own. */
const keyFor = (key: string, choice: GroupChoice | undefined) =>
  choice ? `${key}.${choice}` : key;

/** The problems that the user reported herself. */
export const ownProblemsResource = {
  key: "ownProblems",
  ...requestTo("GET /problems", { query: { mine: "true" } }),
};

/** A manager gets all, and a lead those that she leads. */
export const groupsResource: Resource<Groups> = {
  key: "groups",
  ...requestTo("GET /groups", { query: { deleted: "true" } }),
};

/** One date of the whole team. For those in charge. */
export const boardResource = (date: LocalDate, groupId?: GroupChoice): Resource<Board> => ({
  key: keyFor(`board.${date}`, groupId),
  ...requestTo("GET /board", { query: { date, groupId } }),
});

/** The rota of the week that holds a date. For those in charge. */
export function rotaResource(date: LocalDate, groupId?: GroupChoice): Resource<RotaWeek> {
  const start = weekStartOf(date);
  return {
    key: keyFor(`rota.${start}`, groupId),
    ...requestTo("GET /rota", { query: { start, groupId } }),
  };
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

export type ReportSubject = DateRange & { groupId?: GroupChoice };

export const reportResource = (query: ReportSubject): Resource<TeamReport> => ({
  key: keyFor(`report.${query.from}.${query.to}`, query.groupId),
  ...requestTo("GET /reports/team", { query }),
});

export type ReportFile = "team" | "tasks";
export type ReportFormat = "xlsx" | "csv";

export async function fetchReportFile(
  send: Send,
  file: `${ReportFile}.${ReportFormat}` | `log.${"html" | "xlsx"}`,
  query: ReportSubject | LogQuery,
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

/** A page of the company's problems. For those in charge. */
export const allProblemsResource = (after = "", groupId?: GroupChoice): Resource<Problems> => ({
  key: keyFor(`problems.after.${after}`, groupId),
  ...requestTo("GET /problems", { query: { after, groupId } }),
});

/** An employee can read one that she is to repair. Other copies must go with her charge. */
export const problemResource = (id: ProblemId, isInCharge: boolean): Resource<Problem> => ({
  key: `${isInCharge ? "problems" : "toRepair"}.${id}`,
  ...requestTo("GET /problems/{id}", { params: { id } }),
});
