import type { CompanyId, UserId } from "@shiftpoints/contract";

const ALL_CACHES = "shiftpoints.cache.";
const ALL_LAST_PUSHES = "shiftpoints.lastPush.";

/** Every key that the app writes to AsyncStorage. docs/contributor/store.md says when they go. */
export const storageKeys = {
  session: "shiftpoints.session",
  server: "shiftpoints.server",
  language: "shiftpoints.language",
  crash: "shiftpoints.crash",
  clock: "shiftpoints.clock",
  clockChoice: "shiftpoints.clockChoice",
  installation: "shiftpoints.installation",
  askedToNotify: "shiftpoints.askedToNotify",
  allCaches: ALL_CACHES,
  cache: (userId: UserId, companyId: CompanyId) => `${ALL_CACHES}${userId}.${companyId}.`,
  queue: (userId: UserId) => `shiftpoints.queue.${userId}.`,
  queueElsewhere: (userId: UserId, server: string) => `shiftpoints.queue.${userId}@${server}/`,
  drafts: (userId: UserId) => `shiftpoints.draft.${userId}.`,
  allLastPushes: ALL_LAST_PUSHES,
  lastPush: (userId: UserId) => ALL_LAST_PUSHES + userId,
};
