import { dateAt, weekStartOf } from "@shiftpoints/rules";

import { FRESH_FOR_MS, type OwnResource } from "../http/copy";
import type { Send } from "../http/http";
import { createPulls } from "../http/pulls";
import type { OwnStore } from "./store";
import type { SyncChannel } from "./sync";

type UpdateParts = { sync: SyncChannel; send: Send; now: () => number; zone: string };
type AnyResource = OwnResource<unknown>;

/** Adds to the store the ways to bring a copy up to date: a sync confirms it, or it is fetched. */
export function withUpdates(store: OwnStore, { sync, send, now, zone }: UpdateParts) {
  const pulls = createPulls(now);
  const tries = new Map<string, Promise<void>>();
  const updatedAt = new Map<string, number>();
  let queueSent: Promise<unknown> = Promise.resolve();

  const isSameWeek = (one: number, other: number) =>
    weekStartOf(dateAt(one, zone)) === weekStartOf(dateAt(other, zone));

  /** Negative if the server was restored from a backup, or has not answered yet. */
  function revisionsBehind(resource: AnyResource) {
    const held = store.peek(resource);
    if (!held || !resource.revisionOf) return 0;
    return store.state.getState().revision - resource.revisionOf(held.data);
  }

  /** Nothing that the server has said since speaks against the copy. */
  function isCurrent(resource: AnyResource) {
    const [held, said] = [store.peek(resource), sync.latest()];
    if (!held || held.mustFetch || revisionsBehind(resource) !== 0) return false;
    if (!said) return true;
    // Each copy is fetched once a week at least, which also brings a badge for the week just ended.
    if (!isSameWeek(held.fetchedAt, said.serverTime)) return false;
    // A server restored from a backup can reach the same revision again by other changes.
    const { revisedAt } = said.data;
    if (resource.revisionOf && revisedAt && held.fetchedAt < Date.parse(revisedAt)) return false;
    return resource.agreesWithSync(held.data, said.data, dateAt(said.serverTime, zone));
  }

  /** Moves a copy's "Updated", but not into a week in which it has yet to be fetched. */
  function noteTrueAt(resource: AnyResource, time: number) {
    const held = store.peek(resource);
    if (!held || time <= held.fetchedAt || !isSameWeek(time, held.fetchedAt)) return;
    store.edit(resource, { fetchedAt: time });
  }

  async function fetchCopy(resource: AnyResource) {
    await store.restore(resource);
    const whenAsked = store.state.getState();
    store.take(resource, await send({ ...resource, held: store.peek(resource) }), whenAsked);
  }

  async function confirmOrFetch(resource: AnyResource) {
    await store.restore(resource);
    const held = store.peek(resource);
    if (!held || held.mustFetch) return fetchCopy(resource);

    if (revisionsBehind(resource) <= 0) await sync.askUnlessFresh();
    // It may lack only the phone's own completions, which are still being sent.
    if (!isCurrent(resource)) await queueSent;
    // The app may have been woken meanwhile, which asks for a newer sync.
    while (isCurrent(resource) && !sync.latest()) await sync.askNow();

    const said = sync.latest();
    if (!said || !isCurrent(resource)) return fetchCopy(resource);
    noteTrueAt(resource, said.serverTime);
    store.saveQuietly(resource.key);
  }

  /** Only the latest try at a copy says whether it is fresh or has failed. */
  function attempt(resource: AnyResource, work: typeof fetchCopy) {
    const { key } = resource;
    if (!store.peek(resource)) store.setError(key, undefined);
    const done = work(resource);
    tries.set(key, done);
    updatedAt.delete(key);

    function end(error?: unknown) {
      if (tries.get(key) !== done) return;
      tries.delete(key);
      if (!error) updatedAt.set(key, now());
      store.setError(key, error);
    }
    done.then(() => end(), end);
    return done;
  }

  /** Fetches by a request that leaves now. */
  const renew = (resource: AnyResource) => attempt(resource, fetchCopy);

  return {
    ...store,
    isCurrent,
    noteTrueAt,
    renew,
    pull: (resource: AnyResource) => pulls.run(resource.key, () => renew(resource)),

    /** Does nothing if the copy is fresh, and else has it confirmed or fetched. May reject. */
    async ensure(resource: AnyResource) {
      const age = Math.abs(now() - (updatedAt.get(resource.key) ?? 0));
      if (age < FRESH_FOR_MS && isCurrent(resource)) return;
      await (tries.get(resource.key) ?? attempt(resource, confirmOrFetch));
    },

    /** Takes no copy as fresh, and no request under way as recent enough. */
    expire() {
      sync.expire();
      tries.clear();
      updatedAt.clear();
    },

    /** Until then a copy that is behind is not fetched, but for a pull. */
    noteSending(sent: Promise<unknown>) {
      queueSent = Promise.allSettled([queueSent, sent]).then(() => undefined);
    },
    whenSent: () => queueSent,
  };
}

export type Own = ReturnType<typeof withUpdates>;
