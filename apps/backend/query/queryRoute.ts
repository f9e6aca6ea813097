import type { queryRoutes } from "@shiftpoints/contract";
import { isInCharge, presentAt, toInstant } from "@shiftpoints/rules";

import { readRecentRestore } from "../feature/restore/recentRestore";
import { readPhotoRoom } from "../feature/taskPhoto/photoRoom";
import { readTeam } from "../feature/team/memberView";
import { viewedMember } from "../ledger/viewedMember";
import { readArea } from "../lib/area";
import type { ActiveMember } from "../lib/caller";
import type { Handlers } from "../lib/handlers";
import type { Services } from "../lib/services";
import { readBoard } from "./board/boardQuery";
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
      if (isInCharge(caller.scope)) wakeOn(`groups:${caller.companyId}`);
      const sync = await readSync(db, caller, query, clock(), habits(), wakeOn);
      // Time changes nothing else in it: a push grows too old, or a summary's open task is missed.
      if (sync.collected?.pushes.length) wakeOn("clock");
      return sync;
    },

    "GET /week": async ({ caller, query, wakeOn }) => {
      const present = presentOf(caller);
      const member = await viewedMember(db, caller.scope, query.userId);
      wakeOn(`user:${member.userId}`, "clock");
      return readWeek(db, member, query.start ?? present.today, present);
    },

    "GET /days/{date}": async ({ caller, params, query }) => {
      const member = await viewedMember(db, caller.scope, query.userId);
      return readDay(db, member, params.date, presentOf(caller));
    },

    "GET /shared-tasks": ({ caller }) => readSharedTasks(db, caller, presentOf(caller)),

    "GET /stats": async ({ caller, query }) => {
      const member = await viewedMember(db, caller.scope, query.userId);
      return readStats(db, member, query, presentOf(caller));
    },

    "GET /team": async ({ caller, query }) => {
      const present = presentOf(caller);
      const area = await readArea(db, caller.scope, query.groupId);
      const team = await readTeam(db, area, query.start ?? present.today, present);
      if (caller.role !== "manager") return team;

      const { hasStopped, lastAt } = await backupStatus();
      const stopped = { lastAt: lastAt === null ? null : toInstant(lastAt) };
      return {
        ...team,
        backupsStopped: hasStopped ? stopped : undefined,
        restored: await readRecentRestore(db, caller.companyId, present.now),
        photos: await readPhotoRoom(db, caller.companyId, photos),
      };
    },

    "GET /board": async ({ caller, query, ifNoneMatch, wakeOn }) => {
      wakeOn(`team:${caller.companyId}`, "clock");
      const area = await readArea(db, caller.scope, query.groupId);
      const present = presentOf(caller);
      return readBoard(db, { area, date: query.date ?? present.today, ifNoneMatch }, present);
    },

    "GET /me/profile": ({ caller }) => readProfile(db, caller, presentOf(caller)),
  };
}
