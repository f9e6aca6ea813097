import { session } from "../data/session/appSession";
import { collectPushes } from "./collectPushes";
import { clearNotices, scheduleReminders } from "./scheduleReminders";

/** What the app does in the moments that the system grants it while closed. */
export async function workInBackground() {
  await session.start();
  const before = session.state.getState();
  if (before.status === "atWork") {
    await before.workspace.refresh();
    await scheduleReminders(before.workspace);
    await collectPushes(before.workspace);
  }
  // The server may just have said that her session has ended, or that she was removed.
  if (session.state.getState().status !== "atWork") await clearNotices();
}
