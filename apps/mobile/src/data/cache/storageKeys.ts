import type { CompanyId, UserId } from "@shiftpoints/contract";

const ALL_CACHES = "shiftpoints.cache.";
const ALL_QUEUES = "shiftpoints.queue.";
const ALL_PROOF_DRAFTS = "shiftpoints.proofDraft.";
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
  allQueues: ALL_QUEUES,
  queue: (userId: UserId) => `${ALL_QUEUES}${userId}.`,
  queueElsewhere: (userId: UserId, server: string) => `${ALL_QUEUES}${userId}@${server}/`,
  drafts: (userId: UserId) => `shiftpoints.draft.${userId}.`,
  allProofDrafts: ALL_PROOF_DRAFTS,
  proofDrafts: (userId: UserId) => `${ALL_PROOF_DRAFTS}${userId}.`,
  allPhotoFiles: "shiftpoints.photoFile.",
  camera: "shiftpoints.camera",
  allLastPushes: ALL_LAST_PUSHES,
  lastPush: (userId: UserId) => ALL_LAST_PUSHES + userId,
};
