import type { Day } from "@shiftpoints/contract";
import { type DrainOptions, isWaiting, type Queue } from "@shiftpoints/pending-actions";
import { addDays, type LocalDate } from "@shiftpoints/rules";

import type { Answers } from "./answers";
import { prefsResource } from "./prefs";
import { profileResource } from "./profile";
import type { Resource } from "./resource";
import { statsResource } from "./stats";
import { weekResource } from "./week";

type RefresherParts = {
  answers: Answers;
  queue: Queue;
  drain: (options?: DrainOptions) => Promise<void>;
  today: () => LocalDate;
  ownDays: () => Day[];
  checkAccount: () => Promise<unknown>;
};

/** Decides what is fetched when. None of its promises rejects but `pull`. */
export function createRefresher(parts: RefresherParts) {
  const { answers, queue, drain, today, ownDays, checkAccount } = parts;
  const { client } = answers;

  /** What must be on the phone before she goes down to the basement. */
  const essentials = (): Resource<unknown>[] => [
    ...[0, -7, 7].map((days) => weekResource(addDays(today(), days))),
    ...queue
      .list()
      .filter(isWaiting)
      .map((action) => weekResource(action.date)),
    statsResource,
    profileResource,
    prefsResource,
  ];

  function revisionHeld(resource: Resource<unknown>) {
    const held = answers.peek(resource);
    return held && resource.revisionOf?.(held.data);
  }

  /** The essentials that another answer shows to be behind. */
  function behind() {
    const resources = essentials();
    const latest = Math.max(
      ...ownDays().map((day) => day.revision),
      ...resources.map((each) => revisionHeld(each) ?? 0),
    );
    return resources.filter((each) => (revisionHeld(each) ?? latest) < latest);
  }

  /** Weeks that claim more than the server's latest word, as after a restore from a backup. */
  function ahead() {
    const latest = revisionHeld(statsResource) ?? Number.POSITIVE_INFINITY;
    return ownDays().flatMap((day) => (day.revision > latest ? weekResource(day.date) : []));
  }

  function expire(resources: Resource<unknown>[]) {
    for (const { key } of resources) {
      client.invalidateQueries({ queryKey: [key], refetchType: "none" });
    }
    return resources;
  }

  /** Quietly fetches the essentials that are old or behind. */
  async function catchUp() {
    expire(behind());
    const results = await Promise.allSettled([
      ...essentials().map(answers.ensure),
      client.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false }),
      client.query({ queryKey: ["account"], queryFn: checkAccount }),
    ]);
    if (results.some(({ status }) => status === "rejected")) return;
    // A request that was already under way may have left before the latest change.
    await Promise.allSettled(ahead().map(answers.ensure));
    await Promise.allSettled(expire(behind()).map(answers.ensure));
  }

  /** Sends the queue, and then fetches what the server's answers have put out of date. */
  async function sendQueue(options?: DrainOptions) {
    const waitingIds = () => queue.list().flatMap((each) => (isWaiting(each) ? each.id : []));
    const settled = new Set(waitingIds());
    await drain(options).catch(() => undefined);
    for (const id of waitingIds()) settled.delete(id);
    if (settled.size === 0) return;
    // A refusal carries no revision, but shows that its week is not as we hold it.
    const refused = queue.list().filter(({ id }) => settled.has(id));
    await Promise.allSettled(refused.map(({ date }) => answers.pull(weekResource(date))));
    await catchUp();
  }

  /** For after a write, or after a time in which anything may have changed. */
  async function refetchAll() {
    await answers.expireAll();
    await catchUp();
  }

  return {
    catchUp,
    sendQueue,
    refetchAll,

    /** Opening the app, reconnecting, midnight: send what waits and ask for everything. */
    async refresh() {
      await Promise.all([sendQueue({ urge: true }), refetchAll()]);
    },

    /** One request for the screen. The queue and the other screens follow without holding it up. */
    async pull<Data>(resource: Resource<Data>) {
      sendQueue({ urge: true });
      await answers.pull(resource);
      catchUp();
    },
  };
}
