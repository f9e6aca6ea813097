import { act, fireEvent, render, screen, userEvent, waitFor } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { App } from "../../src/App";
import { killSession } from "./appProcess";
import { askStandIn } from "./standInProcess";

export { network } from "./network";

/**
 * The real backend's test shortcuts (`createCompany`, `hire`, `assign`, `complete`, `ok`, `call`),
 * and `now`, `setClock`, `mail` and `runJobs`. Each test starts on Wednesday 2027-01-06, 09:00 UTC.
 */
export const backend = new Proxy(
  {},
  {
    get:
      (_, method) =>
      (...args) =>
        askStandIn(method, ...args),
  },
);

export const startApp = () => render(<App />);

export async function restartApp() {
  await screen.unmount();
  killSession();
  await startApp();
}

export const press = async (name: string | RegExp, role = "button") =>
  userEvent.press(await screen.findByRole(role, { name }));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export async function gesture(testId: string, events) {
  const handler = await waitFor(() => getByGestureTestId(testId));
  await act(() => fireGestureHandler(handler, events));
}

export async function signIn({ email, password }) {
  await type("E-mail", email);
  await type("Password", password);
  await press("Sign in");
}

/** Starts the app as a new employee, with a task for each of `tasks`, and waits for her Week. */
export async function startAsEmployee(...tasks) {
  const manager = await backend.createCompany();
  const ana = await backend.hire(manager);
  const assigned = [];
  for (const fields of tasks) assigned.push(await backend.assign(manager, ana, fields));
  await startApp();
  await signIn(ana);
  await screen.findByText(/^Updated /);
  return { manager, ana, tasks: assigned };
}

/** Opens a task from the list on the screen and completes it. */
export async function completeTask(title: string, note?: string) {
  await press(new RegExp(`^${title}, `));
  if (note) await type("Note", note);
  await press("Mark complete");
  await press("Confirm");
}
