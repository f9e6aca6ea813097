import {
  type Completed,
  type Day,
  packHistory,
  type StatsSource,
  type TaskId,
  unpackHistory,
  type Week,
} from "@shiftpoints/contract";
import { isWaiting, type Queue } from "@shiftpoints/pending-actions";
import { type LocalDate, recountDays } from "@shiftpoints/rules";

import type { OwnResource } from "../http/copy";
import type { Reply } from "../http/http";
import { daysOf, tasksOf, weekResource, withDays } from "../weeks/week";
import { profileResource, statsResource } from "./resources";
import type { SyncChannel } from "./sync";
import type { Own } from "./updates";

type CompletionParts = { own: Own; sync: SyncChannel; queue: Queue; ownWeeks: () => Week[] };

/** The task of an action, and the date on which the employee saw it. */
type Tapped = { taskId: TaskId; date: LocalDate };

function weekAfter(week: Week, completed: Day): Week {
  const { days, earlierDays } = withDays(week, [completed]);
  const raise = (day: Day) => ({ ...day, revision: Math.max(day.revision, completed.revision) });
  return { ...week, days: days.map(raise), earlierDays: earlierDays.map(raise) };
}

const statsAfter = (stats: StatsSource, completed: Day): StatsSource => ({
  ...stats,
  revision: completed.revision,
  history: packHistory(recountDays(unpackHistory(stats.history), [completed])),
});

/** Keeps the store true through the phone's own completions, so that nothing needs fetching again. */
export function trackOwnCompletions({ own, sync, queue, ownWeeks }: CompletionParts) {
  const unsavedKeys = new Set<string>();

  /** Leaves no day in the cache that would show the task as it was once its action is gone. */
  async function storeDay(day: Day, tapped: Tapped) {
    await Promise.all([tapped.date, day.date].map((date) => own.restore(weekResource(date))));
    const copyIn = (week: Week) => daysOf(week).find(({ date }) => date === day.date);

    // The task may have been moved, and a higher revision may be from before a restored backup.
    const doubtful = ownWeeks().filter(
      (week) =>
        tasksOf(week).some(({ id, date }) => id === tapped.taskId && date !== day.date) ||
        (copyIn(week)?.revision ?? 0) > day.revision,
    );
    for (const { start } of doubtful) {
      await own.renew(weekResource(start));
      await own.save(weekResource(start).key);
    }
    if (!ownWeeks().some(copyIn)) await own.renew(weekResource(day.date));

    for (const { start } of ownWeeks().filter(copyIn)) {
      const resource = weekResource(start);
      const held = own.peek(resource);
      if (held) own.edit(resource, { data: withDays(held.data, [day]), etag: null });
      await own.save(resource.key);
    }
  }

  /** Rejects unless the completion's day is in storage. */
  async function record({ data, serverTime }: Reply<Completed>, tappedDate: LocalDate) {
    const { task, day, revisionBefore, profile } = data;
    // The server's time in an answer is from when the request arrived, before the change.
    const madeAt = Math.max(serverTime, Date.parse(task.updatedAt));

    /** A copy at the revision before lacks only this completion. Any other will be fetched. */
    function carry<Data>(resource: OwnResource<Data>, after: (held: Data, completed: Day) => Data) {
      const held = own.peek(resource);
      if (!held || resource.revisionOf?.(held.data) !== revisionBefore) return;
      own.edit(resource, { data: after(held.data, day), etag: null });
      own.noteTrueAt(resource, madeAt);
      unsavedKeys.add(resource.key);
    }

    await own.restore(statsResource);
    await storeDay(day, { taskId: task.id, date: tappedDate });
    own.noteRevision(day.revision);
    if (revisionBefore !== day.revision) {
      for (const { start } of ownWeeks()) carry(weekResource(start), weekAfter);
      carry(statsResource, statsAfter);
    }
    if (profile) own.take(profileResource, { data: profile, serverTime: madeAt });
    // The completion is safe without the sync, and the next one brings what it held.
    if (data.sync) sync.take({ data: data.sync, etag: null, serverTime }).catch(() => undefined);
  }

  return {
    storeDay,
    record,

    /** For a completion's request. The last that waits asks for its push and any badge too. */
    async extrasToAskFor() {
      const isLast = queue.list().filter((each) => each.taskId && isWaiting(each)).length <= 1;
      return { sync: isLast ? await sync.query() : undefined };
    },

    /** Stores the copies that were carried along, once for a whole queue. */
    saveCarried() {
      for (const key of unsavedKeys) own.saveQuietly(key);
      unsavedKeys.clear();
    },
  };
}

export type OwnCompletions = ReturnType<typeof trackOwnCompletions>;
