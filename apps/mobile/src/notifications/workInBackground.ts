import { session } from "../data/session/appSession";
import { collectingPushes } from "./collectPushes";
import { clearNotices, scheduleReminders } from "./scheduleReminders";

/** What the app does in the moments that the system grants it while closed. */
export async function workInBackground() {
  // Storage that cannot be read says nothing about who is signed in.
  if (!(await session.start())) return;
  const before = session.state.getState();
  if (before.status === "atWork") {
    await before.workspace.refresh();
    await scheduleReminders(before.workspace);
    await collectingPushes(before.workspace)();
  }
  // The server may just have said that the session has ended, or that the member was removed.
  if (session.state.getState().status !== "atWork") await clearNotices();
}
