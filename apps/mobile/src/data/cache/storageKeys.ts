const ALL_CACHES = "shiftpoints.cache.";

/** Every key that the app writes to AsyncStorage. docs/offline.md says when each is cleared. */
export const storageKeys = {
  session: "shiftpoints.session",
  clock: "shiftpoints.clock",
  installation: "shiftpoints.installation",
  askedToNotify: "shiftpoints.askedToNotify",
  allCaches: ALL_CACHES,
  cache: (userId: string, companyId: string) => `${ALL_CACHES}${userId}.${companyId}.`,
  queue: (userId: string) => `shiftpoints.queue.${userId}.`,
  drafts: (userId: string) => `shiftpoints.draft.${userId}.`,
  lastPush: (userId: string) => `shiftpoints.lastPush.${userId}`,
};
