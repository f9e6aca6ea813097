import {
  type DrainOptions,
  isWaiting,
  type PendingAction,
  type Queue,
} from "@shiftpoints/pending-actions";
import type { LocalDate } from "@shiftpoints/rules";
import { createStore } from "zustand/vanilla";

import type { OwnResource } from "../http/copy";
import type { Wait } from "../http/request";
import { hasLists, pullLists } from "../own/lists";
import { nearWeekStarts } from "../own/offlineStore";
import { listsResource, prefsResource, profileResource, statsResource } from "../own/resources";
import type { Drains } from "../queue/drains";
import { daysOf, weekResource } from "../weeks/week";
import type { Copies } from "./copies";

type RefresherParts = Copies &
  Drains & {
    queue: Queue;
    today: () => LocalDate;
  };

/** Decides what is fetched when. None of its promises rejects but those of a pull and of `hear`. */
export function createRefresher(parts: RefresherParts) {
  const { own, browsed, sync, completions, queue, drain, today, ownWeeks, keepPhoto } = parts;
  /** News waits for these to end, so that it is told whole and with the day as it now is. */
  const sendingsUnderWay = createStore(() => 0);
  const screens = new Set<{ shown: OwnResource<unknown> }>();

  /** What must be on the phone before the employee goes down to the basement. */
  const essentials = (): OwnResource<unknown>[] => [
    ...nearWeekStarts({ today, queue }).map((start) => weekResource(start)),
    ...(hasLists(parts) ? [listsResource] : []),
    statsResource,
    profileResource,
    prefsResource,
  ];

  const wanted = () => [...essentials(), ...[...screens].map(({ shown }) => shown)];

  /** Weeks that claim more than the server's latest word, as after a restore from a backup. */
  const weeksAhead = () =>
    ownWeeks()
      .filter((week) => daysOf(week).some((day) => day.revision > own.state.getState().revision))
      .map(({ start }) => weekResource(start));

  async function updateOwn() {
    const results = await Promise.allSettled([sync.askUnlessFresh(), ...wanted().map(own.ensure)]);
    if (results.some(({ status }) => status === "rejected")) return;
    // A request that was already under way may have left before the latest change.
    await Promise.allSettled([...[...wanted(), ...weeksAhead()].map(own.ensure), keepPhoto()]);
  }

  /** Quietly has the essentials and what is on a screen confirmed, and fetches what has changed. */
  async function catchUp() {
    await Promise.all([updateOwn(), browsed.refetchStale()]);
  }

  /** For after a write, or after a time in which anything may have changed. */
  async function refetchAll() {
    own.expire();
    await Promise.all([updateOwn(), browsed.refetchAll()]);
  }

  const failureOf = ({ key }: OwnResource<unknown>) => own.state.getState().errors[key];
  const isAllInOrder = () => essentials().every((each) => own.isCurrent(each) && !failureOf(each));

  /** Asks whether anything has changed, or waits until it has, and only then does any more. */
  async function hear(wait?: Wait) {
    if (wait && !sync.isAnswered()) {
      await sync.askNow();
      // The wait will not tell again of what that sync found, so it must have been fetched.
      await Promise.all(essentials().map(own.ensure));
    }
    await (wait ? sync.waitForChange(wait) : sync.askNow());
    await Promise.all(essentials().map(own.restore));
    if (!isAllInOrder()) await own.whenSent();
    if (isAllInOrder()) return;
    await browsed.client.invalidateQueries({ refetchType: "none" });
    await catchUp();
    // The next wait would not tell of this change again.
    const failure = essentials().map(failureOf).find(Boolean);
    if (failure) throw failure;
  }

  /** A refusal carries no revision, but shows that its week or list is not as we hold it. */
  function fetchHomeOf(action: PendingAction) {
    const isFromList = action.kind === "completion" && action.sharedTask;
    return isFromList ? pullLists(parts) : own.pull(weekResource(action.date));
  }

  /** Gives whether the server decided on any action about a task. */
  async function sendAndFetchRefused(options?: DrainOptions) {
    const waitingIds = () =>
      queue.list().flatMap((each) => (each.taskId && isWaiting(each) ? each.id : []));
    const decided = new Set(waitingIds());
    own.noteSending(drain(options));
    await own.whenSent();
    completions.saveCarried();
    for (const id of waitingIds()) decided.delete(id);
    const refused = queue.list().filter(({ id }) => decided.has(id));
    await Promise.allSettled(refused.map(fetchHomeOf));
    return decided.size > 0;
  }

  /**
   * Sends the queue, and then fetches what the server's answers have put out of date. The photos
   * follow, and this does not wait for them.
   */
  async function sendQueue(options?: DrainOptions) {
    sendingsUnderWay.setState((count) => count + 1);
    const wasAnyDecided = await sendAndFetchRefused(options).finally(() =>
      sendingsUnderWay.setState((count) => count - 1),
    );
    if (wasAnyDecided) await catchUp();
    parts.sendPhotos(options);
  }

  return {
    catchUp,
    refetchAll,
    hear,
    check: () => hear().catch(() => undefined),
    sendQueue,
    sendingsUnderWay,

    /** Opening the app, reconnecting, midnight: send what waits and ask what has changed. */
    async refresh() {
      await Promise.all([sendQueue({ urge: true }), refetchAll()]);
    },

    /** Runs a screen's pull. The queue and the other screens follow without holding it up. */
    async withPull<Result>(pull: () => Promise<Result>) {
      sendQueue({ urge: true });
      const result = await pull();
      catchUp();
      return result;
    },

    /** Keeps what a screen shows up to date, until the result is called. */
    keepShown(shown: OwnResource<unknown>) {
      const screen = { shown };
      screens.add(screen);
      // A failure is shown from the store's errors.
      own.ensure(shown).catch(() => undefined);
      return () => {
        screens.delete(screen);
      };
    },
  };
}
