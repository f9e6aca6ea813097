import { accountHandlers } from "./feature/account/accountRoute";
import { createGuards } from "./feature/account/guards";
import { deleteExpiredResetLinks } from "./feature/account/resetLinks";
import { batchHandlers } from "./feature/batch/batchRoute";
import { companyHandlers } from "./feature/company/companyRoute";
import { departureHandlers } from "./feature/departure/departureRoute";
import { importHandlers } from "./feature/import/importRoute";
import { problemHandlers } from "./feature/problem/problemRoute";
import { keepRecentBadges } from "./feature/profile/badgeJob";
import { photoHandlers } from "./feature/profile/photoRoute";
import { deliverPushes } from "./feature/push/deliveryJob";
import { pushHandlers } from "./feature/push/pushRoute";
import { queueWeeklySummaries } from "./feature/push/weeklySummaryJob";
import { rotaHandlers } from "./feature/rota/rotaRoute";
import { extendRoutines } from "./feature/routine/extensionJob";
import { finishAllAligning } from "./feature/routine/finishAligning";
import { routineHandlers } from "./feature/routine/routineRoute";
import { serverHandlers } from "./feature/server/serverRoute";
import { flagHandlers } from "./feature/task/flagRoute";
import { taskHandlers } from "./feature/task/taskRoute";
import { deleteRemovedPhotos, removeExpiredPhotos } from "./feature/taskPhoto/removePhotos";
import { taskPhotoHandlers } from "./feature/taskPhoto/taskPhotoRoute";
import { groupHandlers } from "./feature/team/groupRoute";
import { teamHandlers } from "./feature/team/teamRoute";
import { deleteStalePushes } from "./ledger/pushQueue";
import { deleteOldTakenWork } from "./ledger/takenWorkRepository";
import { createApi } from "./lib/api";
import { deleteExpiredAttempts } from "./lib/rateLimit";
import type { Services } from "./lib/services";
import { createWaiting } from "./lib/waiting";
import { deletePastRoutineDates } from "./planning/routineRepository";
import { queryHandlers } from "./query/queryRoute";
import { reportHandlers } from "./query/report/reportRoute";
import { takingTurns } from "./takingTurns";

/** The whole API, wired once. Each job is safe to run every minute, from several processes. */
export function createBackend(services: Services) {
  const { db } = services.database;
  const waiting = createWaiting(services);
  const handlers = takingTurns(services, {
    ...accountHandlers(services),
    ...rotaHandlers(services),
    ...companyHandlers(services),
    ...departureHandlers(services),
    ...teamHandlers(services),
    ...groupHandlers(services),
    ...taskHandlers(services),
    ...flagHandlers(services),
    ...problemHandlers(services),
    ...batchHandlers(services),
    ...importHandlers(services),
    ...routineHandlers(services),
    ...queryHandlers(services),
    ...reportHandlers(services),
    ...photoHandlers(services),
    ...taskPhotoHandlers(services),
    ...pushHandlers(services),
    ...serverHandlers(services),
  });
  const app = createApi(services, createGuards(services), waiting, handlers);

  const jobs = {
    queueWeeklySummaries: () => queueWeeklySummaries(services),
    extendRoutines: () => extendRoutines(services),
    finishAligning: () => finishAllAligning(services),
    deliverPushes: () => deliverPushes(services),
    deleteRemovedPhotos: () => deleteRemovedPhotos(services),
    async clearExpired() {
      const now = services.clock();
      await deleteExpiredResetLinks(db, now);
      await deleteExpiredAttempts(db, now);
      await deleteStalePushes(db, now);
    },
  };

  const nightlyJobs = {
    keepRecentBadges: () => keepRecentBadges(services),
    removeExpiredPhotos: () => removeExpiredPhotos(services),
    deleteOldTakenWork: () => deleteOldTakenWork(db, services.clock()),
    deletePastRoutineDates: () => deletePastRoutineDates(db, services.clock()),
  };

  return { app, waiting, jobs, nightlyJobs };
}
