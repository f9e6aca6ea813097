import { configure } from "@react-native-community/netinfo";
import { act, screen, waitFor, within } from "@testing-library/react-native";
import { Dimensions, RefreshControl } from "react-native";

import { backend, completeTask, gesture, network, press, startApp, startAsEmployee } from "./setup";
import { closeApp, pull, setAppState } from "./setup/system";
import { tray } from "./setup/systemTray";

test("acceptance check 3: a pull on RefreshControl lists the new task on Day", async () => {
  const { manager, ana } = await startAsEmployee();
  await press(/^Today, /);
  await screen.findByText("No tasks on this day.");

  await backend.assign(manager, ana, { title: "Fold towels" });
  await pull();

  await screen.findByText("1 new");
  expect(
    await screen.findByRole("button", {
      name: /^Fold towels, .*30 min, 20 points, Assigned, New$/,
    }),
  ).toBeOnTheScreen();
  expect(RefreshControl.latestRef.props.refreshing).toBe(false);
});

test("a pull that finds nothing is answered 304", async () => {
  await startAsEmployee({});
  await waitFor(() => expect(network.log).toContain("GET /stats 200"));
  network.log = [];

  await pull();

  await screen.findByText("Up to date");
  expect(network.log).toContain("GET /week 304");
});

test("a new task appears by itself, and the next pull still tells of it", async () => {
  network.hearsAtOnce = true;
  const { manager, ana } = await startAsEmployee();

  await backend.assign(manager, ana, { title: "Fold towels" });
  await screen.findByText("Fold towels");

  await pull();
  expect(await screen.findByText("1 new")).toBeOnTheScreen();
});

test("returning to the foreground refreshes", async () => {
  const { manager, ana } = await startAsEmployee();
  await backend.assign(manager, ana, { title: "Fold towels" });

  await setAppState("active");

  expect(await screen.findByText("Fold towels")).toBeOnTheScreen();
});

test("the phone reports no internet, but the company's server answers", async () => {
  const { manager, ana } = await startAsEmployee();
  await act(() => network.report(false));
  await backend.assign(manager, ana, { title: "Fold towels" });

  await pull();

  await screen.findByText("Fold towels");
  expect(screen.queryByText(/Offline/)).toBeNull();
  const [{ reachabilityShouldRun }] = configure.mock.calls[0];
  expect(reachabilityShouldRun()).toBe(false);
});

test("a swipe moves a week, and one tap comes back", async () => {
  await startAsEmployee();
  const swipe = (translationX) => gesture("swipe", [{ translationX, translationY: 5 }]);

  await swipe(-30);
  expect(screen.getByText("4–10 Jan")).toBeOnTheScreen();
  await swipe(-120);
  await screen.findByText("11–17 Jan");
  await press("This week");
  await screen.findByText("4–10 Jan");
  await swipe(120);
  expect(await screen.findByText("28 Dec – 3 Jan")).toBeOnTheScreen();
});

test("with large text the days become rows", async () => {
  const setFontScale = (fontScale) =>
    act(() => Dimensions.set({ window: { ...Dimensions.get("window"), fontScale } }));
  await startAsEmployee({});
  const today = () => within(screen.getByRole("button", { name: /^Today, / }));

  await setFontScale(1);
  expect(today().getByText("Wed", { hidden: true })).toBeOnTheScreen();
  await setFontScale(2);
  expect(today().getByText("Wed 6", { hidden: true })).toBeOnTheScreen();
});

test("opening with nothing changed takes one request, and a completion one", async () => {
  await startAsEmployee({});
  await waitFor(() => expect(network.log.join()).toMatch(/PUT \/devices 204.*GET \/sync 200/));
  await waitFor(() => expect(network.log).toContain("GET /me/profile 200"));
  await closeApp();
  network.log = [];
  await startApp();
  await waitFor(() => expect(network.log).toContain("GET /sync 200"));

  await completeTask("Clean room 101");
  await waitFor(() => expect(tray.shown.at(-1)?.content.title).toBe("Task completed"));

  expect(network.log).toEqual(["GET /sync 200", expect.stringMatching(/complete 200$/)]);
});

test("a pull on Task Detail finds an edit, and a tap on the line names it", async () => {
  const { manager, tasks } = await startAsEmployee({});
  await press(/^Clean room 101, /);
  await backend.ok(manager, `PATCH /tasks/${tasks[0].id}`, { start: "14:00" });

  await press("Refresh");
  await press("1 changed. Show what changed");

  expect(await screen.findByText(/Starts at 14:00, was 09:00/)).toBeOnTheScreen();
});
