import type { queryRoutes } from "@shiftpoints/contract";
import { presentAt, toInstant } from "@shiftpoints/rules";

import { readRecentRestore } from "../feature/restore/recentRestore";
import { readPhotoRoom } from "../feature/taskPhoto/photoRoom";
import { readTeam } from "../feature/team/memberView";
import { type ActiveMember, viewedMember } from "../lib/caller";
import type { Handlers } from "../lib/handlers";
import type { Services } from "../lib/services";
import { readBoard } from "./boardQuery";
import { readProfile } from "./profileQuery";
import { readSharedTasks } from "./sharedTasksQuery";
import { readStats } from "./statsQuery";
import { readSync } from "./syncQuery";
import { readDay, readWeek } from "./weekQuery";

export function queryHandlers({
  database: { db },
  clock,
  backupStatus,
  photos,
}: Services): Handlers<typeof queryRoutes> {
  const presentOf = (caller: ActiveMember) => presentAt(clock(), caller.zone);

  return {
    "GET /sync": async ({ caller, query, wakeOn, habits }) => {
      wakeOn(`pushes:${caller.membershipId}`, `places:${caller.membershipId}`);
      const sync = await readSync(db, caller, query, clock(), habits(), wakeOn);
      // Time changes nothing else in it: a push grows too old, or a summary's open task is missed.
      if (sync.collected?.pushes.length) wakeOn("clock");
      return sync;
    },

    "GET /week": ({ caller, query, wakeOn }) => {
      const present = presentOf(caller);
      const member = viewedMember(caller, query.userId);
      wakeOn(`user:${member.userId}`, "clock");
      return readWeek(db, member, query.start ?? present.today, present, caller);
    },

    "GET /days/{date}": ({ caller, params, query }) =>
      readDay(db, viewedMember(caller, query.userId), params.date, presentOf(caller), caller),

    "GET /shared-tasks": ({ caller }) => readSharedTasks(db, caller, presentOf(caller)),

    "GET /stats": ({ caller, query }) => {
      const member = viewedMember(caller, query.userId);
      return readStats(db, member, query, presentOf(caller));
    },

    "GET /team": async ({ caller, query }) => {
      const present = presentOf(caller);
      const team = await readTeam(db, caller.companyId, query.start ?? present.today, present);
      const { hasStopped, lastAt } = await backupStatus();
      const stopped = { lastAt: lastAt === null ? null : toInstant(lastAt) };
      return {
        ...team,
        backupsStopped: hasStopped ? stopped : undefined,
        restored: await readRecentRestore(db, caller.companyId, present.now),
        photos: await readPhotoRoom(db, caller.companyId, photos),
      };
    },

    "GET /board": ({ caller, query, ifNoneMatch, wakeOn }) => {
      wakeOn(`team:${caller.companyId}`, "clock");
      const present = presentOf(caller);
      const date = query.date ?? present.today;
      return readBoard(db, { companyId: caller.companyId, date, ifNoneMatch }, present);
    },

    "GET /me/profile": ({ caller }) => readProfile(db, caller, presentOf(caller)),
  };
}
