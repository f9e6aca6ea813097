import { type Membership, membershipSchema } from "@shiftpoints/contract";
import { isInCharge } from "@shiftpoints/rules";
import type { Query, QueryClient } from "@tanstack/react-query";
import { isSubset } from "es-toolkit/array";
import * as z from "zod/mini";

import type { AnswerCache } from "../cache/answerCache";
import { isSame } from "../http/copy";
import { weekAddressOf } from "../weeks/week";
import { isDemotion } from "./oversight";
import { FACE_KEY, TASK_PHOTO_KEY } from "./photo";

/** How far she could see when the stored copies were fetched. */
const REACH_KEY = "reach";
const reachSchema = z.pick(membershipSchema, { role: true, leadGroupIds: true, ledUserIds: true });
type Reach = z.infer<typeof reachSchema>;
const WHOLE_COMPANY: Reach = { role: "manager", leadGroupIds: [], ledUserIds: [] };

/** The first parts of the keys that only a manager or a lead may hold, beside members' weeks. */
const KINDS = [
  "board",
  "groups",
  "invites",
  "memberStats",
  "problems",
  "report",
  "rota",
  "routines",
  "team",
  FACE_KEY,
  REACH_KEY,
  // Of these an employee fetches her own again.
  "history",
  "search",
  TASK_PHOTO_KEY,
];

const isAboutColleagues = (key: string) =>
  KINDS.some((kind) => key === kind || key.startsWith(`${kind}.`)) ||
  Boolean(weekAddressOf(key)?.memberId);

const hasShrunk = (before: Reach, now: Reach) =>
  isDemotion(before, now) ||
  (now.role !== "manager" && !isSubset(now.ledUserIds, before.ledUserIds));

/**
 * Clears all that the phone holds of colleagues once she may no longer see any part of it, since
 * most copies mix many people. The screens that stay open fetch theirs again.
 */
export function guardColleaguesData(client: QueryClient, cache: AnswerCache) {
  let reach: Reach | undefined;
  let timesCleared = 0;
  let isStorageSound = Promise.resolve(true);

  function clearMemory(now: Reach) {
    timesCleared += 1;
    const predicate = ({ queryKey }: Query) => isAboutColleagues(String(queryKey[0]));
    client.removeQueries({ predicate, type: isInCharge(now) ? "inactive" : "all" });
    client.resetQueries({ predicate });
  }

  /** The stored reach changes last, so what cannot be cleared now is at the next start. */
  async function clearStorage(now: Reach, hasJustShrunk: boolean) {
    const stored = (await cache.read(REACH_KEY, reachSchema)) ?? WHOLE_COMPANY;
    // Another tab may have stored the new reach while this one still saved by the old.
    if (hasJustShrunk || hasShrunk(stored, now))
      await cache.keepOnly((key) => !isAboutColleagues(key));
    if (!isInCharge(now) || isSame(stored, now)) return;
    cache.write(REACH_KEY, () => ({ ...now, fetchedAt: 0 })).catch(() => undefined);
  }

  const mayHold = (key: string) => !isAboutColleagues(key) || (!!reach && isInCharge(reach));

  return {
    mayHold,
    mayRestore: async (key: string) =>
      !isAboutColleagues(key) || ((await isStorageSound) && mayHold(key)),

    /** Call it before a read. The result says whether what was read must now be dropped. */
    watch(key: string) {
      const before = timesCleared;
      return () => timesCleared !== before && isAboutColleagues(key);
    },

    follow({ role, leadGroupIds, ledUserIds }: Membership) {
      const before = reach;
      const now = { role, leadGroupIds, ledUserIds };
      if (isSame(before, now)) return;
      reach = now;
      const hasJustShrunk = before !== undefined && hasShrunk(before, now);
      isStorageSound = isStorageSound
        .then(() => clearStorage(now, hasJustShrunk))
        .then(
          () => true,
          () => false,
        );
      if (hasJustShrunk) clearMemory(now);
    },
  };
}
