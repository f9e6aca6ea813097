import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore } from "zustand/vanilla";

import type { AnswerCache } from "../cache/answerCache";
import {
  type Answer,
  type Copy,
  copyOf,
  createRestorer,
  type OwnResource,
  readCopy,
} from "../http/copy";

type OwnState = {
  /** Her revision on the server, as last heard in any answer. */
  revision: number;
  copies: Record<string, Copy<unknown>>;
  /** Why the last try to update a copy failed, until one succeeds. */
  errors: Record<string, unknown>;
};

/** A key only ever holds the data of its own resource. */
export const copyIn = <Data>({ copies }: OwnState, { key }: OwnResource<Data>) =>
  copies[key] as Copy<Data> | undefined;

/** The higher revision wins, and then the later time. */
function newerOf<Data>(resource: OwnResource<Data>, held: Copy<Data>, incoming: Copy<Data>) {
  const revisionOf = ({ data }: Copy<Data>) => resource.revisionOf?.(data) ?? 0;
  const lead = revisionOf(incoming) - revisionOf(held) || incoming.fetchedAt - held.fetchedAt;
  const [newer, older] = lead > 0 ? [incoming, held] : [held, incoming];
  const data = resource.withNewerParts?.(newer.data, older.data) ?? newer.data;
  return data === newer.data ? newer : { ...newer, data, etag: null };
}

/**
 * The one home of the user's own data. `save` writes what it holds under a key to storage.
 *
 * `whenAsked` is the state in which a request left. If nothing has come since, its answer is the
 * newer whatever its revision. That is how a server restored from a backup is believed.
 */
export function createOwnStore(cache: AnswerCache, save: (key: string) => Promise<void>) {
  const state = createStore<OwnState>(() => ({ revision: 0, copies: {}, errors: {} }));
  const peek = <Data>(resource: OwnResource<Data>) => copyIn(state.getState(), resource);

  /** Every copy comes in through here. Whatever has not changed stays the same object. */
  function feed<Data>(resource: OwnResource<Data>, incoming: Copy<Data>, whenAsked?: OwnState) {
    const held = peek(resource);
    const heldThen = whenAsked && copyIn(whenAsked, resource);
    const hasRival = held && held.data !== heldThen?.data;
    const kept = replaceEqualDeep(held, hasRival ? newerOf(resource, held, incoming) : incoming);
    if (kept === held) return;
    state.setState(({ copies }) => ({ copies: { ...copies, [resource.key]: kept } }));
  }

  function noteRevision(heard: number, whenAsked?: OwnState) {
    const { revision } = state.getState();
    const hasGoneBack = heard < revision && whenAsked?.revision === revision;
    if (heard > revision || hasGoneBack) state.setState({ revision: heard });
  }

  /** Changes a held copy, in memory only. */
  function edit<Data>(resource: OwnResource<Data>, change: Partial<Copy<Data>>) {
    const held = peek(resource);
    if (held) feed(resource, { ...held, ...change }, state.getState());
  }

  const { restore, reread } = createRestorer(async (resource: OwnResource<unknown>) => {
    const stored = await readCopy(cache, resource);
    if (stored) feed(resource, stored);
  });

  /** A copy that cannot be stored is still shown, and is stored with the next refresh. */
  const saveQuietly = (key: string) => save(key).catch(() => undefined);

  return {
    state,
    peek,
    restore,
    reread,
    noteRevision,
    edit,
    save,
    saveQuietly,

    /** Takes a whole answer of the server's. */
    take<Data>(resource: OwnResource<Data>, answer: Answer<Data>, whenAsked?: OwnState) {
      if (resource.revisionOf) noteRevision(resource.revisionOf(answer.data), whenAsked);
      feed(resource, copyOf(answer), whenAsked);
      saveQuietly(resource.key);
    },

    /** Shows what a write at `madeAt` did, until the next fetch says it in full. */
    async amend<Data>(resource: OwnResource<Data>, change: (data: Data) => Data, madeAt: number) {
      await restore(resource);
      const held = peek(resource);
      if (!held) return;
      edit(resource, { data: change(held.data), etag: null, fetchedAt: madeAt, mustFetch: true });
      await save(resource.key);
    },

    setError(key: string, error: unknown) {
      const { errors } = state.getState();
      if (errors[key] !== error) state.setState({ errors: { ...errors, [key]: error } });
    },
  };
}

export type OwnStore = ReturnType<typeof createOwnStore>;
