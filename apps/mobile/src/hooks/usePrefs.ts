import type { NotificationPrefs, PrefsChangeRequest } from "@shiftpoints/contract";
import { Mutex } from "async-mutex";
import { create } from "zustand";

import { requestTo } from "../data/http/request";
import { prefsResource } from "../data/own/resources";
import type { Workspace } from "../data/session/workspace";
import { useWorkspace } from "./SessionContext";
import { useOwn } from "./useOwn";

type Unsaved = { workspace: Workspace; change: PrefsChangeRequest };

// Kept outside the screen, which the user may leave and open again while a change is on its way.
const useUnsaved = create<readonly Unsaved[]>(() => []);
const inOrder = new Mutex();

async function send({ workspace, change }: Unsaved) {
  const { own } = workspace;
  const { data, serverTime } = await workspace.send(requestTo("PUT /prefs", { body: change }));
  // It is newer than whatever was read while it was on its way.
  own.take(prefsResource, { data, serverTime }, own.state.getState());
}

/** When only the answer was lost, the change was made. So a failure is checked with the server. */
async function sendAndCheck(unsaved: Unsaved) {
  const { own } = unsaved.workspace;
  try {
    await send(unsaved);
  } catch (error) {
    await own.pull(prefsResource).catch(() => Promise.reject(error));
    const saved: Record<string, unknown> = own.peek(prefsResource)?.data ?? {};
    if (Object.entries(unsaved.change).some(([name, value]) => saved[name] !== value)) throw error;
  }
}

async function save(unsaved: Unsaved) {
  useUnsaved.setState((all) => [...all, unsaved], true);
  try {
    await inOrder.runExclusive(() => sendAndCheck(unsaved));
  } finally {
    useUnsaved.setState((all) => all.filter((each) => each !== unsaved), true);
  }
}

/** The saved preferences with the changes on their way laid over, so a failed one just drops out. */
export function usePrefs() {
  const workspace = useWorkspace();
  const live = useOwn(prefsResource);
  const unsaved = useUnsaved().filter((each) => each.workspace === workspace);
  const prefs: NotificationPrefs | undefined =
    live.data && Object.assign({}, live.data, ...unsaved.map((each) => each.change));
  return { live, prefs, save: (change: PrefsChangeRequest) => save({ workspace, change }) };
}
