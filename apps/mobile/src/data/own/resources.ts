import {
  type NotificationPrefs,
  type Profile,
  type SharedTasks,
  type StatsSource,
  statsSourceSchema,
} from "@shiftpoints/contract";

import { isSame, type OwnResource } from "../http/copy";
import { requestTo } from "../http/request";

/**
 * All Time's tallies. The phone computes all four periods from them, so they switch at once,
 * agree with each other and roll over at midnight without the server.
 */
export const statsResource: OwnResource<StatsSource> = {
  key: "stats",
  ...requestTo("GET /stats", { query: { period: "all" } }),
  schema: statsSourceSchema,
  revisionOf: (stats) => stats.revision,
  // The tallies end with the day on which they were fetched.
  agreesWithSync: (stats, _, today) => stats.to === today,
};

export const profileResource: OwnResource<Profile> = {
  key: "profile",
  ...requestTo("GET /me/profile"),
  revisionOf: (profile) => profile.revision,
  agreesWithSync: (profile, sync) => isSame(profile.user, sync.user),
};

export const prefsResource: OwnResource<NotificationPrefs> = {
  key: "prefs",
  ...requestTo("GET /prefs"),
  agreesWithSync: (prefs, sync) => isSame(prefs, sync.prefs),
};

/** A colleague's tick leaves her revision as it was, so her shared lists have a mark of their own. */
export const listsResource: OwnResource<SharedTasks> = {
  key: "lists",
  ...requestTo("GET /shared-tasks"),
  agreesWithSync: (lists, sync) => lists.mark === sync.sharedMark,
};
