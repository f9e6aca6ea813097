import { type StatsSource, statsSourceSchema } from "@shiftpoints/contract";
import type { LocalDate, Period } from "@shiftpoints/rules";

import { requestTo } from "../http/request";
import type { Resource } from "./resource";

/**
 * All Time's tallies. The phone computes all four periods from them, so they switch at once,
 * agree with each other and roll over at midnight without the server.
 */
export const statsResource: Resource<StatsSource> = {
  key: "stats",
  ...requestTo("GET /stats", { query: { period: "all" } }),
  schema: statsSourceSchema,
  revisionOf: (stats) => stats.revision,
};

/** The tallies of one earlier week or month, for its task types. */
export const earlierStatsResource = (period: Period, date: LocalDate): Resource<StatsSource> => ({
  ...statsResource,
  key: `stats.${period}.${date}`,
  params: { period, date },
});
