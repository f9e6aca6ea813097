import {
  packHistory,
  type StatsSource,
  statsSourceSchema,
  type UserId,
  unpackHistory,
} from "@shiftpoints/contract";
import { type LocalDate, type Period, recountDays } from "@shiftpoints/rules";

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
  // The tallies end with the day on which they were fetched.
  agreesWithSync: (stats, _, today) => stats.to === today,
  afterCompletion: (stats, day) => ({
    ...stats,
    revision: day.revision,
    history: packHistory(recountDays(unpackHistory(stats.history), [day])),
  }),
};

type Asked = { period: Period; date?: LocalDate; memberId?: UserId };

/** Other tallies: of a member whom a manager looks at, or of an earlier week or month. */
export const otherStatsResource = ({ period, date, memberId }: Asked): Resource<StatsSource> => ({
  key: [memberId ? `memberStats.${memberId}` : "stats", period, date].filter(Boolean).join("."),
  ...requestTo("GET /stats", { query: { period, date, userId: memberId } }),
  schema: statsSourceSchema,
});
