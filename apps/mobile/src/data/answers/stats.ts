import { type StatsSource, statsSourceSchema } from "@shiftpoints/contract";

import type { Resource } from "./resource";

/**
 * All Time's tallies. The phone computes all four periods from them, so they switch at once,
 * agree with each other and roll over at midnight without the server.
 */
export const statsResource: Resource<StatsSource> = {
  key: "stats",
  path: "/stats",
  params: { period: "all" },
  schema: statsSourceSchema,
  revisionOf: (stats) => stats.revision,
};
