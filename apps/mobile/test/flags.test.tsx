import { screen, waitFor } from "@testing-library/react-native";

import { backend, press, restartApp, startAsEmployee, type } from "./setup";
import { setAirplaneMode } from "./setup/system";

test("a task is flagged offline, reaches the manager, and is shown as excused", async () => {
  const { manager, tasks } = await startAsEmployee({});
  const route = `/tasks/${tasks[0].id}`;
  await setAirplaneMode(true);

  await press(/^Clean room 101, /);
  await type("Note", "Do not disturb");
  await press("Can't do it");
  await press("No access", "radio");
  await press("Confirm");
  await screen.findByText("Task flagged for your manager.");

  await restartApp();
  await press(/^Clean room 101, .*Assigned, Flagged, Waiting to send/);
  await screen.findByText("Do not disturb");
  expect((await backend.ok(manager, `GET ${route}`)).flag).toBeNull();

  await setAirplaneMode(false);
  await waitFor(() => expect(screen.queryByText("Waiting to send")).toBeNull());
  expect((await backend.ok(manager, `GET ${route}`)).flag).toMatchObject({
    reason: "no_access",
    note: "Do not disturb",
  });

  await backend.ok(manager, `POST ${route}/excuse`, { reason: "The guest stayed in" });
  await press("Refresh");
  expect(await screen.findByText("The guest stayed in")).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByRole("button", { name: "Mark complete" })).toBeNull());
});

test("a tick is called a mistake offline, while the completion itself still waits", async () => {
  const { manager, tasks } = await startAsEmployee({});
  await setAirplaneMode(true);
  await press(/^Clean room 101, /);
  await press("Mark complete");
  await press("Confirm");

  await press("Ticked by mistake");
  await type("Note", "I meant 104");
  await press("Confirm");
  await screen.findByRole("button", { name: "Withdraw flag" });

  await setAirplaneMode(false);
  await waitFor(async () =>
    expect(await backend.ok(manager, `GET /tasks/${tasks[0].id}`)).toMatchObject({
      status: "completed",
      flag: { reason: "mistake", note: "I meant 104" },
    }),
  );
});
