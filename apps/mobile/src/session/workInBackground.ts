import { session } from "./appSession";

/** What the app does in the moments that the system grants it while closed. */
export async function workInBackground() {
  await session.start();
  const state = session.state.getState();
  if (state.status === "atWork") await state.workspace.refresh();
}
