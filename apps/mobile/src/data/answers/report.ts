import type { TeamReport } from "@shiftpoints/contract";
import { type DateRange, MINUTE_MS } from "@shiftpoints/rules";
import * as z from "zod/mini";

import type { Send } from "../http/http";
import { requestTo } from "../http/request";
import type { Resource } from "./resource";

export const reportResource = (range: DateRange): Resource<TeamReport> => ({
  key: `report.${range.from}.${range.to}`,
  ...requestTo("GET /reports/team", { query: range }),
});

export type ReportFile = "team" | "tasks";

export async function fetchReportFile(send: Send, file: ReportFile, range: DateRange) {
  const { data } = await send({
    ...requestTo(`GET /reports/${file}.csv`, { query: range }),
    schema: z.custom<ArrayBuffer>(),
    timeLimitMs: 10 * MINUTE_MS,
  });
  return new Uint8Array(data);
}
