import { type DrainOptions, isWaiting, type Queue } from "@shiftpoints/pending-actions";
import type { LocalDate } from "@shiftpoints/rules";
import { createStore } from "zustand/vanilla";

import type { Answers } from "./answers";
import type { Currency } from "./currency";
import { nearWeekStarts } from "./offlineStore";
import type { OwnCompletions } from "./ownCompletions";
import { prefsResource } from "./prefs";
import { profileResource } from "./profile";
import type { Resource } from "./resource";
import { statsResource } from "./stats";
import { SYNC_KEY, type SyncChannel } from "./sync";
import { weekResource } from "./week";

type RefresherParts = {
  answers: Answers;
  sync: SyncChannel;
  currency: Currency;
  completions: OwnCompletions;
  queue: Queue;
  drain: (options?: DrainOptions) => Promise<void>;
  today: () => LocalDate;
  keepPhoto: () => Promise<unknown>;
};

/** Decides what is fetched when. None of its promises rejects but those of a pull. */
export function createRefresher(parts: RefresherParts) {
  const { answers, sync, currency, completions, queue, drain, today, keepPhoto } = parts;
  const { client } = answers;
  /** News waits for these to end, so that it is told whole and with the day as it now is. */
  const sendingsUnderWay = createStore(() => 0);

  /** What must be on the phone before the employee goes down to the basement. */
  const essentials = (): Resource<unknown>[] => [
    ...nearWeekStarts({ today, queue }).map((start) => weekResource(start)),
    statsResource,
    profileResource,
    prefsResource,
  ];

  const behind = () => essentials().filter(currency.isBehind);

  function expire(resources: Resource<unknown>[]) {
    for (const { key } of resources) {
      client.invalidateQueries({ queryKey: [key], refetchType: "none" });
    }
    return resources;
  }

  /** Quietly has the essentials and what is on a screen confirmed, and fetches what has changed. */
  async function catchUp() {
    expire(behind());
    const results = await Promise.allSettled([
      sync.recent(),
      ...essentials().map(answers.ensure),
      client.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false }),
    ]);
    if (results.some(({ status }) => status === "rejected")) return;
    await Promise.allSettled(expire(currency.weeksAhead()).map(answers.ensure));
    // A request that was already under way may have left before the latest change.
    await Promise.allSettled([...expire(behind()).map(answers.ensure), keepPhoto()]);
  }

  /** Asks whether anything has changed, and only then does any more. */
  async function check() {
    const reply = await sync.askNow().catch(() => undefined);
    if (!reply) return;
    await Promise.all(essentials().map(answers.restore));
    const isInOrder = (resource: Resource<unknown>) =>
      currency.isCurrent(resource, reply) && !client.getQueryState([resource.key])?.error;
    if (essentials().every(isInOrder)) return;
    await client.invalidateQueries({
      predicate: ({ queryKey }) => queryKey[0] !== SYNC_KEY,
      refetchType: "none",
    });
    await catchUp();
  }

  /** Gives whether the server decided on any action. */
  async function sendAndFetchRefused(options?: DrainOptions) {
    const waitingIds = () => queue.list().flatMap((each) => (isWaiting(each) ? each.id : []));
    const settled = new Set(waitingIds());
    await completions.carryAfter(drain(options));
    for (const id of waitingIds()) settled.delete(id);
    // A refusal carries no revision, but shows that its week is not as we hold it.
    const refused = queue.list().filter(({ id }) => settled.has(id));
    await Promise.allSettled(refused.map(({ date }) => answers.pull(weekResource(date))));
    return settled.size > 0;
  }

  /** Sends the queue, and then fetches what the server's answers have put out of date. */
  async function sendQueue(options?: DrainOptions) {
    sendingsUnderWay.setState((count) => count + 1);
    const wasAnyDecided = await sendAndFetchRefused(options).finally(() =>
      sendingsUnderWay.setState((count) => count - 1),
    );
    if (wasAnyDecided) await catchUp();
  }

  /** For after a write, or after a time in which anything may have changed. */
  async function refetchAll() {
    await answers.expireAll();
    await catchUp();
  }

  /** Runs a screen's pull. The queue and the other screens follow without holding it up. */
  async function withPull<Result>(pull: () => Promise<Result>) {
    sendQueue({ urge: true });
    const result = await pull();
    catchUp();
    return result;
  }

  return {
    catchUp,
    check,
    sendQueue,
    sendingsUnderWay,
    refetchAll,
    withPull,

    /** Opening the app, reconnecting, midnight: send what waits and ask what has changed. */
    async refresh() {
      await Promise.all([sendQueue({ urge: true }), refetchAll()]);
    },

    pull: <Data>(resource: Resource<Data>) => withPull(() => answers.pull(resource)),
  };
}
