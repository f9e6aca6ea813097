import type { UserId } from "@shiftpoints/contract";
import { layOverLists, NO_LISTS, type PendingAction } from "@shiftpoints/pending-actions";
import { replaceEqualDeep } from "@tanstack/react-query";
import { createStore, type StoreApi } from "zustand/vanilla";

import { ownDaysOf, type WeeksStore } from "../weeks/knownWeeks";
import type { Findings } from "../weeks/weekPull";
import { listsResource } from "./resources";
import { copyIn } from "./store";
import type { SyncChannel } from "./sync";
import type { Own } from "./updates";

type Channels = { own: Own; sync: SyncChannel };

/** Her lists reach only to tomorrow, so one who has had any may have more than the phone knows. */
export const hasHadLists = (own: Own): boolean => own.peek(listsResource) !== undefined;

/** Someone who is on no list asks for none unless she pulls. */
export function hasLists({ own, sync }: Channels): boolean {
  const hasFailed = own.state.getState().errors[listsResource.key];
  return Boolean(sync.latest()?.data.sharedMark ?? own.peek(listsResource)?.data.mark ?? hasFailed);
}

/** Never rejects: Week shows a failure from the store's errors. */
export async function pullLists({ own, sync }: Channels): Promise<Omit<Findings, "changes">> {
  if (!hasLists({ own, sync }) && !hasHadLists(own)) return { hasChanged: false, isComplete: true };
  const before = own.peek(listsResource)?.data;
  try {
    await own.pull(listsResource);
  } catch {
    return { hasChanged: false, isComplete: false };
  }
  // An older sync would have them fetched again and again.
  if (!own.isCurrent(listsResource)) sync.expire();
  return { hasChanged: before !== own.peek(listsResource)?.data, isComplete: true };
}

type Sources = {
  own: Own;
  weeks: WeeksStore;
  account: { userId: UserId; actions: StoreApi<readonly PendingAction[]> };
};

/** Her lists as a screen shows them. They stay the same object until they say something else. */
export function trackLists({ own, weeks, account: { userId, actions } }: Sources) {
  const lists = createStore(() => NO_LISTS);

  function follow() {
    const answer = own.peek(listsResource)?.data;
    if (!answer) return;
    const next = layOverLists(answer, ownDaysOf(weeks.getState()), actions.getState(), userId);
    lists.setState(replaceEqualDeep(lists.getState(), next), true);
  }

  own.state.subscribe((state, before) => {
    if (copyIn(state, listsResource)?.data !== copyIn(before, listsResource)?.data) follow();
  });
  weeks.subscribe(follow);
  // The account outlives the workspace.
  return { lists, stop: actions.subscribe(follow) };
}
