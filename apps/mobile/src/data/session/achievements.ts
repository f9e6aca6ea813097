import type { Profile } from "@shiftpoints/contract";
import { layOverDays, type PendingAction } from "@shiftpoints/pending-actions";
import { withoutShared } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { describeBadge } from "../../strings/serverWords";
import { createKeptValue } from "../cache/keptValue";
import { profileResource } from "../own/resources";
import { copyIn } from "../own/store";
import { ownDaysOf } from "../weeks/knownWeeks";
import type { Workspace } from "./workspace";

export type Achievement =
  | { kind: "day"; tasks: number }
  | { kind: "badge"; name: string }
  | { kind: "level"; level: number };

const standingSchema = z.nullable(z.object({ level: z.number(), badgeIds: z.array(z.string()) }));
type Standing = NonNullable<z.infer<typeof standingSchema>>;

function gainsSince(before: Standing, { level, badges }: Profile): Achievement[] {
  const gains: Achievement[] = badges
    .filter(({ id, earnedAt }) => earnedAt && !before.badgeIds.includes(id))
    .map((badge) => ({ kind: "badge", name: describeBadge(badge).name }));
  return level > before.level ? [...gains, { kind: "level", level }] : gains;
}

/** The day that this completion has finished, with every one of her own tasks done. */
function finishedDay(workspace: Workspace, { taskId }: PendingAction): Achievement | null {
  const { weeks, account, now, zone } = workspace;
  const own = ownDaysOf(weeks.getState()).filter((day) =>
    withoutShared(day.tasks).some(({ id }) => id === taskId),
  );
  const [day] = layOverDays(own, account.queue.list(), now(), zone);
  return day && day.completed === withoutShared(day.tasks).length
    ? { kind: "day", tasks: day.counted }
    : null;
}

/**
 * Tells of each achievement once, until the result is called. A finished day is told at the tap.
 * Badges and levels wait for the server, and for the app to be opened.
 */
export function watchAchievements(workspace: Workspace, tell: (achieved: Achievement) => void) {
  const { account, own, cache } = workspace;
  const told = createKeptValue(cache, "standing", standingSchema, null);
  const loaded = told.load();

  async function compareProfile() {
    await loaded;
    const profile = own.peek(profileResource)?.data;
    if (!profile || !workspace.isOpen()) return;
    const before = told.store.getState();
    const gains = before ? gainsSince(before, profile) : [];
    // What was earned before this phone first saw the profile is no news.
    if (before && gains.length === 0) return;
    const badgeIds = profile.badges.flatMap(({ id, earnedAt }) => (earnedAt ? id : []));
    told.set({ level: Math.max(profile.level, before?.level ?? 0), badgeIds });
    for (const gain of gains) tell(gain);
  }

  const stops = [
    own.state.subscribe((state, before) => {
      if (copyIn(state, profileResource) !== copyIn(before, profileResource)) compareProfile();
    }),
    account.actions.subscribe((actions, before) => {
      const added = actions.find(
        (action) => action.kind === "completion" && !before.some(({ id }) => id === action.id),
      );
      const finished = added && finishedDay(workspace, added);
      if (finished) tell(finished);
    }),
  ];
  compareProfile();

  return () => {
    for (const stop of stops) stop();
  };
}
