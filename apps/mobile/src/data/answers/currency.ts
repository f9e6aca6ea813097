import { dateAt, weekStartOf } from "@shiftpoints/rules";

import type { Answers } from "./answers";
import type { KnownWeek } from "./knownWeeks";
import type { OwnCompletions } from "./ownCompletions";
import { profileResource } from "./profile";
import type { Resource } from "./resource";
import { statsResource } from "./stats";
import type { SyncChannel, SyncReply } from "./sync";
import { daysOf, weekResource } from "./week";

type CurrencyParts = {
  answers: Answers;
  sync: SyncChannel;
  completions: OwnCompletions;
  ownWeeks: () => KnownWeek[];
};

/** Judges which of the phone's copies are current, by a sync and by each other. */
export function createCurrency({ answers, sync, completions, ownWeeks }: CurrencyParts) {
  function revisionHeld<Data>(resource: Resource<Data>) {
    const held = answers.peek(resource);
    return held && resource.revisionOf?.(held.data);
  }

  const highestRevision = () =>
    Math.max(
      ...ownWeeks()
        .flatMap(daysOf)
        .map((day) => day.revision),
      revisionHeld(statsResource) ?? 0,
      revisionHeld(profileResource) ?? 0,
    );

  /** Another answer shows that the user's work has changed since this copy was made. */
  const isBehind = <Data>(resource: Resource<Data>) =>
    (revisionHeld(resource) ?? Number.POSITIVE_INFINITY) < highestRevision();

  /** The copy holds all that the server had when it answered the sync. */
  function isCurrent<Data>(resource: Resource<Data>, { data: said, serverTime }: SyncReply) {
    const held = answers.peek(resource);
    if (!held?.servedAt || isBehind(resource)) return false;

    const zone = said.company.timeZone;
    const today = dateAt(serverTime, zone);
    // Each copy is fetched once a week at least, which also brings a badge for the week just ended.
    if (weekStartOf(dateAt(held.servedAt, zone)) !== weekStartOf(today)) return false;

    if (resource.revisionOf) {
      if (resource.revisionOf(held.data) !== said.revision) return false;
      // A server restored from a backup can reach the same revision again by other changes.
      if (said.revisedAt && held.heardAt < Date.parse(said.revisedAt)) return false;
    }
    return resource.agreesWithSync?.(held.data, said, today) ?? false;
  }

  async function confirmedAt<Data>(resource: Resource<Data>) {
    if (isBehind(resource)) return undefined;
    const reply = await sync.recent();
    return isCurrent(resource, reply) ? reply.serverTime : undefined;
  }

  return {
    isBehind,
    isCurrent,

    /** The time of a recent sync that shows the copy to be current, if one does. May reject. */
    async confirm<Data>(resource: Resource<Data>) {
      const canBeCurrent = resource.agreesWithSync && answers.peek(resource)?.servedAt;
      if (!canBeCurrent) return undefined;
      const confirmed = await confirmedAt(resource);
      if (confirmed !== undefined) return confirmed;
      // It may lack only the phone's own completions, which are still being sent.
      await completions.whenCarried();
      return confirmedAt(resource);
    },

    /** Weeks that claim more than the server's latest word, as after a restore from a backup. */
    weeksAhead() {
      const latest = revisionHeld(statsResource) ?? Number.POSITIVE_INFINITY;
      return ownWeeks()
        .filter((week) => daysOf(week).some((day) => day.revision > latest))
        .map(({ start }) => weekResource(start));
    },
  };
}

export type Currency = ReturnType<typeof createCurrency>;
