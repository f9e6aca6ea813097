import { session } from "../data/session/appSession";
import type { Workspace } from "../data/session/workspace";
import { createPushCollector } from "./pushCollector";
import { clearNotices, scheduleReminders } from "./scheduleReminders";

async function refreshAndNotify(workspace: Workspace) {
  const { cursor, receive } = createPushCollector(workspace, workspace.check);
  const receiving: Promise<unknown>[] = [];
  const stop = workspace.collectPushesWith({
    cursor,
    receive: async (collected) => receiving.push(receive(collected)),
  });
  await workspace.refresh();
  await scheduleReminders(workspace);
  // The system may stop the app once this ends. Registering checks again, which adds to the list.
  for (const received of receiving) await received;
  stop();
  // Last, since the time that the system grants may run out among them.
  await workspace.sendPhotos();
}

/** What the app does in the moments that the system grants it while closed. */
export async function workInBackground() {
  // Storage that cannot be read says nothing about who is signed in.
  if (!(await session.start())) return;
  const before = session.state.getState();
  if (before.status === "atWork") await refreshAndNotify(before.workspace);
  await session.sendIfRemoved();
  // The server may just have said that the session has ended, or that the member was removed.
  if (session.state.getState().status !== "atWork") await clearNotices();
}
