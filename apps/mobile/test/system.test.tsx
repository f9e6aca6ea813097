// What a browser cannot show: the app as the phone's system starts, suspends and refuses it.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { registerTaskAsync } from "expo-background-task";
import { getLinkingURL } from "expo-linking";
import { getItemAsync, keychain, setItemAsync } from "expo-secure-store";
import { Linking } from "react-native";

import {
  backend,
  completeTask,
  network,
  press,
  restartApp,
  signIn,
  startApp,
  startAsEmployee,
  type,
} from "./setup";
import {
  breakDevice,
  closeApp,
  fillStorage,
  mendDevice,
  pull,
  runBackgroundTask,
  setAirplaneMode,
  setAppState,
} from "./setup/system";
import { tray } from "./setup/systemTray";

const LOCKED = "User interaction is not allowed";

/** Leaves "Clean room 101" completed on the phone and unknown to the server. */
async function completeOffline() {
  const { manager, ana, tasks } = await startAsEmployee({});
  await setAirplaneMode(true);
  await completeTask("Clean room 101", "In the basement");
  await screen.findByText("Waiting to send");
  return { manager, ana, onServer: () => backend.ok(manager, `GET /tasks/${tasks[0].id}`) };
}

const ARRIVED = { status: "completed", note: "In the basement" };
const untilSent = () => waitFor(() => expect(screen.queryByText("Waiting to send")).toBeNull());

describe("the background task", () => {
  test("is registered as the bundle loads", () => {
    expect(registerTaskAsync).toHaveBeenCalledWith("shiftpoints.sync", { minimumInterval: 15 });
  });

  test("keeps the queue while offline, and has sent it by the time it ends", async () => {
    const { onServer } = await completeOffline();
    await closeApp();

    await runBackgroundTask();
    expect(await onServer()).toMatchObject({ status: "assigned" });

    network.setAirplaneMode(false);
    await runBackgroundTask();
    expect(await onServer()).toMatchObject(ARRIVED);

    network.setAirplaneMode(true);
    await startApp();
    await screen.findByRole("button", { name: /^Today, .*1 of 1 done/ });
    expect(screen.queryByText(/waiting/i)).toBeNull();
  });
});

describe("a reconnect", () => {
  test("sends the queue at once, and loads what was assigned meanwhile", async () => {
    const { manager, ana, onServer } = await completeOffline();
    await press("Back");
    await backend.assign(manager, ana, { title: "Fold towels" });

    await setAirplaneMode(false);

    // Sooner than the first retry, which comes after a minute.
    await screen.findByText("Fold towels", {}, { timeout: 45_000 });
    await waitFor(async () => expect(await onServer()).toMatchObject(ARRIVED));
  });

  test("to a network that leads nowhere loses nothing", async () => {
    const { onServer } = await completeOffline();

    await act(() => network.report(true));
    await restartApp();
    await screen.findByText("Offline · 1 waiting");

    network.isUp = true;
    await setAppState("active");
    await waitFor(async () => expect(await onServer()).toMatchObject(ARRIVED));
  });
});

describe("a locked phone", () => {
  test("whose keychain refuses the background task sends the queue once unlocked", async () => {
    const { onServer } = await completeOffline();
    await closeApp();
    network.setAirplaneMode(false);
    breakDevice([getItemAsync], LOCKED);

    await runBackgroundTask();
    expect(await onServer()).toMatchObject({ status: "assigned" });

    mendDevice();
    await startApp();
    await waitFor(async () => expect(await onServer()).toMatchObject(ARRIVED));
  });

  test("whose storage refuses the background task keeps its sign-in and its reminders", async () => {
    await startAsEmployee({ date: "2027-01-07" });
    await waitFor(() => expect([...tray.scheduled.keys()].join()).toContain("2027-01-07"));
    await closeApp();
    const reminders = [...tray.scheduled.keys()];
    breakDevice([getItemAsync, AsyncStorage.getItem, AsyncStorage.multiGet], LOCKED);

    await runBackgroundTask();
    expect([...tray.scheduled.keys()]).toEqual(reminders);

    // The employee opens the app while the task's process still lives.
    mendDevice();
    await startApp();
    expect(await screen.findByText(/^Updated /)).toBeOnTheScreen();
  });

  test("whose keychain refuses a sign-in says so, and the next try works", async () => {
    const ana = await backend.hire(await backend.createCompany());
    await startApp();
    breakDevice([setItemAsync], LOCKED);

    await signIn(ana);
    await screen.findByText("Something went wrong on this phone.");
    expect(keychain.size).toBe(0);

    mendDevice();
    await press("Sign in");
    expect(await screen.findByText("No tasks this week.")).toBeOnTheScreen();
  });
});

describe("full storage", () => {
  test("does not stop a pull from showing new work", async () => {
    const { manager, ana } = await startAsEmployee();
    fillStorage();
    await backend.assign(manager, ana, { title: "Fold towels" });

    await pull();

    expect(await screen.findByText("Fold towels")).toBeOnTheScreen();
  });

  test("does not stop a waiting completion, which is credited once", async () => {
    const { ana, onServer } = await completeOffline();
    fillStorage();

    await setAirplaneMode(false);
    await waitFor(async () => expect(await onServer()).toMatchObject(ARRIVED));

    mendDevice();
    await restartApp();
    await screen.findByRole("button", { name: /^Today, .*1 of 1 done/ });
    await waitFor(() => expect(screen.queryByText(/waiting/i)).toBeNull());
    expect(await backend.ok(ana, "GET /days/2027-01-06")).toMatchObject({ points: 30 });
  });
});

describe("midnight while suspended", () => {
  afterEach(() => Date.now.mockRestore?.());

  /** The clocks move on, and none of the app's timers fires. */
  async function suspendUntil(moment: string) {
    await setAppState("background");
    const jump = Date.parse(moment) - (await backend.now());
    const realNow = Date.now;
    jest.spyOn(Date, "now").mockImplementation(() => realNow() + jump);
    await backend.setClock(moment);
    await setAppState("active");
  }

  test("moves today on and shows the task missed, with no network to say so", async () => {
    await startAsEmployee({});
    await setAirplaneMode(true);

    await suspendUntil("2027-01-07T06:00:00Z");

    await screen.findByRole("button", { name: /^Today, Thursday 7 January/ });
    await press(/^Wednesday 6 January/);
    expect(
      await screen.findByRole("button", { name: /^Clean room 101, .*Missed/ }),
    ).toBeOnTheScreen();
  });

  test("opens the new week on a Monday", async () => {
    await startAsEmployee({ title: "Fold towels", date: "2027-01-11" });

    await suspendUntil("2027-01-11T06:00:00Z");

    await screen.findByText("11–17 Jan");
    expect(await screen.findByText("Fold towels")).toBeOnTheScreen();
  });

  test("still credits to its own day what was completed before it", async () => {
    const { ana } = await completeOffline();

    await suspendUntil("2027-01-07T06:00:00Z");
    await setAirplaneMode(false);

    await untilSent();
    expect(await backend.ok(ana, "GET /days/2027-01-06")).toMatchObject({
      points: 30,
      tasks: [ARRIVED],
    });
  });
});

test("with notifications denied, the background task and a completion still work", async () => {
  tray.answer = "denied";
  const { onServer } = await completeOffline();
  await closeApp();
  network.setAirplaneMode(false);

  await runBackgroundTask();

  expect(await onServer()).toMatchObject(ARRIVED);
  expect([tray.status, tray.shown]).toEqual(["denied", []]);
});

test("a reset link at a cold start of a slow, signed-in phone keeps the unsent work", async () => {
  const { ana, onServer } = await completeOffline();
  await closeApp();
  await backend.ok(null, "POST /auth/reset", { email: ana.email });
  const token = await waitFor(async () => {
    const mail = (await backend.mail()).find(({ to }) => to === ana.email);
    return mail.text.match(/token=(\S+)/)[1];
  });
  const link = `shiftpoints://reset?token=${token}`;
  getLinkingURL.mockReturnValueOnce(link);
  Linking.getInitialURL.mockImplementationOnce(
    () => new Promise((named) => setTimeout(named, 1000, link)),
  );

  await startApp();
  await type("New password", "a new password");
  // Silently, so that the queue is still waiting when the reset ends the session.
  network.isUp = true;
  await press("Save password");
  await screen.findByText("Password changed. Sign in with the new one.");

  await signIn({ ...ana, password: "a new password" });
  await waitFor(async () => expect(await onServer()).toMatchObject(ARRIVED));
});
