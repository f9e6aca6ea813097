import type { NotificationPrefs, PrefsChangeRequest } from "@shiftpoints/contract";
import { Mutex } from "async-mutex";
import { create } from "zustand";

import { prefsResource } from "../data/answers/prefs";
import { requestTo } from "../data/http/request";
import type { Workspace } from "../data/session/workspace";
import { useWorkspace } from "./SessionContext";
import { useResource } from "./useResource";

type Unsaved = { workspace: Workspace; change: PrefsChangeRequest };

// Kept outside the screen, which the user may leave and open again while a change is on its way.
const useUnsaved = create<readonly Unsaved[]>(() => []);
const inOrder = new Mutex();

async function send({ workspace, change }: Unsaved) {
  const { answers } = workspace;
  const { data, serverTime } = await workspace.send(requestTo("PUT /prefs", { body: change }));
  // A read that left before the change must not land after it.
  await answers.client.cancelQueries({ queryKey: [prefsResource.key] });
  // If only storing fails, the change is saved and shown all the same.
  await answers.amend(prefsResource, () => data, serverTime).catch(() => undefined);
}

/** When only the answer was lost, the change was made. So a failure is checked with the server. */
async function sendAndCheck(unsaved: Unsaved) {
  const { answers } = unsaved.workspace;
  try {
    await send(unsaved);
  } catch (error) {
    await answers.pull(prefsResource).catch(() => Promise.reject(error));
    const saved: Record<string, unknown> = answers.peek(prefsResource)?.data ?? {};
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
  const live = useResource(prefsResource);
  const unsaved = useUnsaved().filter((each) => each.workspace === workspace);
  const prefs: NotificationPrefs | undefined =
    live.data && Object.assign({}, live.data, ...unsaved.map((each) => each.change));
  return { live, prefs, save: (change: PrefsChangeRequest) => save({ workspace, change }) };
}
