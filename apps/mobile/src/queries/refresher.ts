import { isWaiting, type Queue } from "@shiftpoints/pending-actions";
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
  drain: (options?: { urge: boolean }) => Promise<void>;
  today: () => LocalDate;
  /** The highest revision of her tasks in any week that we hold. */
  weeksRevision: () => number;
  checkAccount: () => Promise<unknown>;
};

/** Decides what is fetched when. None of its promises rejects but `pull`. */
export function createRefresher(parts: RefresherParts) {
  const { answers, queue, drain, today, weeksRevision, checkAccount } = parts;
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

  /** Quietly fetches the essentials that are old, or that another answer shows to be behind. */
  async function catchUp() {
    const resources = essentials();
    const latest = Math.max(weeksRevision(), ...resources.map((each) => revisionHeld(each) ?? 0));
    for (const resource of resources.filter((each) => (revisionHeld(each) ?? latest) < latest)) {
      client.invalidateQueries({ queryKey: [resource.key], refetchType: "none" });
    }
    await Promise.allSettled([
      ...resources.map(answers.ensure),
      client.refetchQueries({ type: "active", stale: true }, { cancelRefetch: false }),
      client.query({ queryKey: ["account"], queryFn: checkAccount }),
    ]);
  }

  /** Sends the queue, and then fetches what the server's answers have put out of date. */
  async function sendQueue(options?: { urge: boolean }) {
    const waitingBefore = queue.list().filter(isWaiting);
    await drain(options).catch(() => undefined);
    const stillWaiting = new Set(queue.list().flatMap((each) => (isWaiting(each) ? each.id : [])));
    const settled = waitingBefore.filter((action) => !stillWaiting.has(action.id));
    if (settled.length === 0) return;
    // A refusal carries no revision, but shows that its week is not as we hold it.
    for (const { date } of queue
      .list()
      .filter(({ id }) => settled.some((each) => each.id === id))) {
      await answers.pull(weekResource(date)).catch(() => undefined);
    }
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
