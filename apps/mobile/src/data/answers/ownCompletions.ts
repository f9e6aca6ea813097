import type { Completed, Day, TaskId } from "@shiftpoints/contract";
import { isWaiting, type Queue } from "@shiftpoints/pending-actions";
import type { LocalDate } from "@shiftpoints/rules";

import type { Reply } from "../http/http";
import type { Answers } from "./answers";
import type { KnownWeek } from "./knownWeeks";
import { profileResource } from "./profile";
import type { Resource } from "./resource";
import { statsResource } from "./stats";
import type { SyncChannel } from "./sync";
import { daysOf, tasksOf, weekResource, withDay } from "./week";

type CompletionParts = {
  answers: Answers;
  sync: SyncChannel;
  queue: Queue;
  ownWeeks: () => KnownWeek[];
};

/** A completion that took the server from one revision to its day's, and changed nothing else. */
type Step = { revisionBefore: number; day: Day; madeAt: number };

/** The task of an action, and the date on which the employee saw it. */
type Tapped = { taskId: TaskId; date: LocalDate };

const ignore = () => undefined;

/** Keeps the phone's copies true through its own completions, so that none needs fetching again. */
export function trackOwnCompletions({ answers, sync, queue, ownWeeks }: CompletionParts) {
  const steps: Step[] = [];
  let carrying: Promise<void> = Promise.resolve();

  /** Leaves no day in the cache that would show the task as it was once its action is gone. */
  async function storeDay(day: Day, tapped: Tapped, madeAt: number) {
    await Promise.all([tapped.date, day.date].map((date) => answers.restore(weekResource(date))));
    const copyIn = (week: KnownWeek) => daysOf(week).find(({ date }) => date === day.date);

    // The task may have been moved, and a higher revision may be from before a restored backup.
    const doubtful = ownWeeks().filter(
      (week) =>
        tasksOf(week).some(({ id, date }) => id === tapped.taskId && date !== day.date) ||
        (copyIn(week)?.revision ?? 0) > day.revision,
    );
    for (const { start } of doubtful) await answers.renew(weekResource(start));

    const holders = ownWeeks().filter(copyIn);
    if (holders.length === 0) await answers.renew(weekResource(day.date));
    for (const { start } of holders) {
      await answers.amend(weekResource(start), (week) => withDay(week, day), madeAt);
    }
  }

  /** Takes a copy through those of the steps that follow on from it. */
  async function carry<Data>(resource: Resource<Data>, made: Step[]) {
    await answers.restore(resource);
    const held = answers.peek(resource);
    const followsOn = (step: Step, data: Data) =>
      resource.revisionOf?.(data) === step.revisionBefore;
    if (!held || !made.some((step) => followsOn(step, held.data))) return;

    const takeStep = (data: Data, step: Step) =>
      (followsOn(step, data) && resource.afterCompletion?.(data, step.day)) || data;
    const heardAt = Math.max(held.heardAt, ...made.map((step) => step.madeAt));
    await answers.amend(resource, (data) => made.reduce(takeStep, data), heardAt);
  }

  /** Brings the other copies in line, once for a whole queue. One that misses a step is fetched. */
  async function carryForward() {
    const made = steps.splice(0);
    if (made.length === 0) return;
    const weeks = ownWeeks().map(({ start }) => carry(weekResource(start), made));
    await Promise.allSettled([...weeks, carry(statsResource, made)]);
  }

  return {
    storeDay,

    /** For a completion's request. The last that waits asks for its push and any badge too. */
    async extrasToAskFor() {
      const isLast = queue.list().filter(isWaiting).length <= 1;
      return { withRevisionBefore: true, sync: isLast ? await sync.query() : undefined };
    },

    /** Rejects unless the completion's day is in storage. */
    async record({ data, serverTime }: Reply<Completed>, tappedDate: LocalDate) {
      const { task, day, revisionBefore = day.revision, profile } = data;
      // The server's time in an answer is from when the request arrived, before the change.
      const madeAt = Math.max(serverTime, Date.parse(task.updatedAt));
      await storeDay(day, { taskId: task.id, date: tappedDate }, madeAt);
      if (revisionBefore < day.revision) steps.push({ revisionBefore, day, madeAt });

      // The completion is safe without these, and what they miss is fetched.
      if (profile) answers.take(profileResource, profile, madeAt).catch(ignore);
      if (data.sync) sync.take({ data: data.sync, serverTime }).catch(ignore);
    },

    /** Waits for the queue to be sent, and carries its completions into the copies. Never rejects. */
    carryAfter(drained: Promise<void>) {
      carrying = Promise.allSettled([carrying, drained]).then(carryForward);
      return carrying;
    },

    /** Resolves once the copies hold whatever is being sent now. */
    whenCarried: () => carrying,
  };
}

export type OwnCompletions = ReturnType<typeof trackOwnCompletions>;
