import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { keychain } from "expo-secure-store";
import { Platform } from "react-native";

import { pushService } from "../src/device/pushService";
import { navigationRef } from "../src/navigation/navigationRef";
import { scheduleReminders } from "../src/notifications/scheduleReminders";
import { backend, completeTask, network, press, restartApp, signIn, startApp } from "./setup";
import { killSession, runningSession } from "./setup/appProcess";
import { phoneSettings } from "./setup/phoneSettings";
import { closeApp, runBackgroundTask, setAppState } from "./setup/system";
import { tray } from "./setup/systemTray";

const THURSDAY = { date: "2027-01-07" };
const NEXT_MONDAY = { date: "2027-01-11" };
const MONDAY_AT_ONE = "2027-01-11T01:00:00Z";
const DAY_SHIFTS = [3, 4].map((weekday) => ({ weekday, start: "09:00", end: "17:00" }));

/** The shifts are given first, and the rest happens at `later` if there is one. */
async function startShift(tasks = [], shifts = DAY_SHIFTS, later = undefined) {
  const manager = await backend.createCompany();
  const ana = await backend.hire(manager);
  const assign = (fields = {}) => backend.assign(manager, ana, fields);
  await backend.ok(ana, "PUT /prefs", { newTask: false });
  await backend.ok(manager, "PUT /shifts", { userId: ana.userId, shifts });
  if (later) await backend.setClock(later);
  for (const fields of tasks) await assign(fields);
  await backend.ok(ana, "PUT /prefs", { newTask: true });
  await startApp();
  await signIn(ana);
  await screen.findByText(/^Updated /);
  await waitFor(() => {
    expect(network.log).toContain("GET /prefs 200");
    expect(network.log.join()).toMatch(/PUT \/devices 204.*GET \/sync 200/);
  });
  return { manager, ana, assign };
}

/** What the phone has scheduled, on the server's clock and to the quarter hour. */
async function scheduled() {
  const skew = Date.now() - (await backend.now());
  const QUARTER = 15 * 60_000;
  return [...tray.scheduled.values()]
    .map(({ trigger, content }) => {
      const at = new Date(Math.round((trigger.date - skew) / QUARTER) * QUARTER);
      return `${at.toISOString().slice(8, 16)} ${content.title}`;
    })
    .sort();
}

const expectScheduled = (...slots) => waitFor(async () => expect(await scheduled()).toEqual(slots));
const shown = () => tray.shown.map(({ content }) => `${content.title}: ${content.body}`);
const expectShown = (...texts) => waitFor(() => expect(shown()).toEqual(texts));
const planningDone = () => scheduleReminders(runningSession().state.getState().workspace);

const comeBackToApp = () => setAppState("active");

async function openSettingsScreen() {
  await press("Profile", "tab");
  await press("Notification Settings");
}

const NEW_TASK = "New task: Clean room 101 · Wed 6 Jan, 09:00 · 20 points";
const TODAYS = ["06T13:00 Mid-shift", "06T16:30 Shift ends in 30 minutes"];
const MORNING = "07T07:00 Your day";
const THURSDAYS = ["07T13:00 Mid-shift", "07T16:30 Shift ends in 30 minutes"];
const NEXT_WEEKS = ["13T07:00 Your day", "14T07:00 Your day"];

test("acceptance check 3: New task", async () => {
  const { assign } = await startShift();
  await assign({ durationMin: 30, points: 20 });
  await restartApp();

  await expectShown(NEW_TASK);
  await press(/^Today, /);
  await press("Refresh");
  await press(/^Clean room 101, 09:00, .*30 min, 20 points/);
});

test("acceptance check 4: Completion", async () => {
  await startShift([{}]);
  await completeTask("Clean room 101", "Done early");
  await screen.findByText("Task completed. You earned 20 points and the 10-point bonus.");
  await expectShown("Task completed: Clean room 101 · 1 of 1 done for 6 Jan");
});

test("confirmations make no banner beside the toast, and each replaces the one before", async () => {
  await startShift([{}, { title: "Mop the lobby" }]);
  await completeTask("Clean room 101");
  await expectShown("Task completed: Clean room 101 · 1 of 2 done for 6 Jan");
  await press("Back");
  await completeTask("Mop the lobby");

  await expectShown("Task completed: Mop the lobby · 2 of 2 done for 6 Jan");
  expect(tray.alerts).toEqual([]);
});

test("acceptance check 8: Notification preferences", async () => {
  await startShift([THURSDAY]);
  await expectScheduled(MORNING, ...THURSDAYS, ...NEXT_WEEKS);
  await openSettingsScreen();
  await press("Morning reminder", "switch");
  await expectScheduled(...THURSDAYS);
});

test("waiting reminders follow the phone's clock, and then the one chosen in Profile", async () => {
  await startShift([THURSDAY]);
  const expectMorning = (hours) =>
    waitFor(() => {
      const bodies = [...tray.scheduled.values()].map(({ content }) => content.body);
      expect(bodies).toContain(`Shift ${hours} · 1 task to do`);
    });
  await expectMorning("09:00–17:00");

  Object.assign(phoneSettings, { regionCode: "US", uses24hourClock: false });
  await comeBackToApp();
  await expectMorning("9:00\u00a0AM–5:00\u00a0PM");

  await press("Profile", "tab");
  await press("24-hour", "radio");
  await expectMorning("09:00–17:00");
});

test("a push emitted through the service is shown, and brings the new task", async () => {
  const { assign } = await startShift();
  const { id } = await assign();
  const notice = { id: "a", kind: "newTask", title: "New task", body: "For you" };
  await pushService.emit({ ...notice, target: { screen: "Task", id } });

  expect(shown()).toContain("New task: For you");
  await screen.findByRole("button", { name: /^Clean room 101, / });
  tray.tap(tray.shown[0]);
  await screen.findByRole("button", { name: "Mark complete" });
});

test("all tasks finished offline leave nothing at 13:00 or 16:30", async () => {
  await startShift([{}]);
  await expectScheduled(...TODAYS, MORNING, ...NEXT_WEEKS);
  network.setAirplaneMode(true);
  await completeTask("Clean room 101");
  await expectScheduled(MORNING, ...NEXT_WEEKS);
});

test("opened five times, also offline, it has one reminder a slot and cancels none", async () => {
  await startShift([{}, NEXT_MONDAY]);
  const all = [...TODAYS, MORNING, "11T07:00 Your day", ...NEXT_WEEKS];
  await expectScheduled(...all);
  jest.clearAllMocks();

  for (let opened = 0; opened < 5; opened++) {
    network.setAirplaneMode(opened % 2 === 0);
    await restartApp();
    await screen.findByText(/^Updated /);
    await planningDone();
  }

  expect(await scheduled()).toEqual(all);
  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  expect(Notifications.cancelAllScheduledNotificationsAsync).not.toHaveBeenCalled();
  expect(tray.questions).toBe(1);
});

test("Sunday's night reminds of its own tasks on Monday, and goes quiet once they are done", async () => {
  const nights = [1, 7].map((weekday) => ({ weekday, start: "22:00", end: "06:00" }));
  const doors = { title: "Doors", date: "2027-01-10", start: "23:40", overnight: true };
  await startShift([doors, { ...doors, title: "Lobby", ...NEXT_MONDAY }], nights, MONDAY_AT_ONE);
  const later = [
    "11T07:00 Your day",
    "12T02:00 Mid-shift",
    "12T05:30 Shift ends in 30 minutes",
    "12T07:00 Your day",
    "17T07:00 Your day",
    "18T07:00 Your day",
    "24T07:00 Your day",
  ];
  await expectScheduled("11T02:00 Mid-shift", "11T05:30 Shift ends in 30 minutes", ...later);

  network.setAirplaneMode(true);
  await completeTask("Doors");
  await expectScheduled(...later);
});

test("a night shift that began last Sunday still reminds on Monday", async () => {
  await startShift(
    [{ start: "03:00" }],
    [{ weekday: 7, start: "22:00", end: "06:00" }],
    MONDAY_AT_ONE,
  );
  await expectScheduled(
    "11T02:00 Mid-shift",
    "11T05:30 Shift ends in 30 minutes",
    "11T07:00 Your day",
    "17T07:00 Your day",
    "24T07:00 Your day",
  );
});

test("the background task shows a push once and plans for its task; a tap opens it", async () => {
  const { assign } = await startShift();
  await closeApp();
  await assign();

  await runBackgroundTask();
  await runBackgroundTask();

  expect(shown()).toEqual([NEW_TASK]);
  expect(await scheduled()).toEqual([...TODAYS, MORNING, ...NEXT_WEEKS]);
  tray.tap(tray.shown[0]);
  await startApp();
  await screen.findByRole("button", { name: "Mark complete" });
});

describe("nothing of hers stays scheduled or shown", () => {
  async function startWithNotices() {
    const shift = await startShift();
    await shift.assign();
    await restartApp();
    await expectShown(NEW_TASK);
    await expectScheduled(...TODAYS, MORNING, ...NEXT_WEEKS);
    return shift;
  }

  test("after she signs out, even offline", async () => {
    await startWithNotices();
    await press("Profile", "tab");
    network.setAirplaneMode(true);
    await press("Sign out");
    await press("Confirm");
    await expectScheduled();
    await expectShown();
  });

  test("after the background task learns that she was removed", async () => {
    const { manager, ana } = await startWithNotices();
    await closeApp();
    await backend.ok(manager, `PATCH /team/${ana.userId}`, { active: false });
    await runBackgroundTask();
    expect([await scheduled(), shown()]).toEqual([[], []]);
  });

  test("after the background task learns that her session has ended", async () => {
    await startWithNotices();
    await closeApp();
    await backend.setClock("2027-03-01T09:00:00Z");
    await runBackgroundTask();
    expect([await scheduled(), shown()]).toEqual([[], []]);
  });
});

test("with permission denied the toggles stay under a banner, and she is asked once", async () => {
  tray.answer = "denied";
  await startShift();
  await restartApp();
  await openSettingsScreen();

  await screen.findByText(/^Notifications are turned off/);
  expect(await screen.findAllByRole("switch")).toHaveLength(6);
  await press("Open settings");
  expect(openSettings).toHaveBeenCalled();
  expect(tray.questions).toBe(1);
});

test("where no channel can be made, the app still asks, reminds and shows pushes", async () => {
  tray.hasChannels = false;
  const { assign } = await startShift();
  await assign();
  await restartApp();

  await expectShown(NEW_TASK);
  await expectScheduled(...TODAYS, MORNING, ...NEXT_WEEKS);
  expect([tray.questions, tray.alerts]).toEqual([1, ["New task"]]);
});

test("a push that could not be shown comes again", async () => {
  const { assign } = await startShift();
  await closeApp();
  await assign();

  tray.failures = 1;
  await runBackgroundTask();
  expect(shown()).toEqual([]);
  await runBackgroundTask();
  await runBackgroundTask();
  expect([shown(), tray.alerts]).toEqual([[NEW_TASK], ["New task"]]);
});

test("a phone that is set up anew repeats nothing, and shows what is new", async () => {
  const { ana, assign } = await startShift();
  await closeApp();
  await assign({ title: "Seen before" });
  await runBackgroundTask();
  await assign();

  await AsyncStorage.clear();
  keychain.clear();
  tray.reset();
  killSession();
  await startApp();
  await signIn(ana);
  await expectShown(NEW_TASK);
});

test("work done elsewhere brings no notice, on a new phone or later", async () => {
  const manager = await backend.createCompany();
  const ana = await backend.hire(manager);
  const doElsewhere = async (title) =>
    backend.complete(ana, await backend.assign(manager, ana, { title }));
  await doElsewhere("Room 1");
  await doElsewhere("Room 2");
  await backend.assign(manager, ana);
  await startApp();
  await signIn(ana);
  await expectShown(NEW_TASK);

  await closeApp();
  await doElsewhere("Room 3");
  await runBackgroundTask();
  expect(shown()).toEqual([NEW_TASK]);
});

test("what arrives together is one notice for each toggle, and the summary opens its week", async () => {
  const { manager, ana, assign } = await startShift();
  await closeApp();
  await backend.setClock("2027-01-10T09:00:00Z");
  const sunday = { date: "2027-01-10" };
  const task = await assign(sunday);
  await assign({ ...sunday, title: "Mop the lobby" });
  await backend.complete(ana, task);
  await backend.ok(manager, `POST /tasks/${task.id}/reopen`, {});
  await backend.setClock("2027-01-11T08:00:00Z");
  await backend.runJobs();

  await runBackgroundTask();

  expect(tray.shown.map(({ content }) => [content.title, content.data])).toEqual([
    ["2 new tasks, 1 task reopened", { screen: "Day", ...sunday }],
    ["Your week", { screen: "Performance", week: "2027-01-04" }],
  ]);
  tray.tap(tray.shown[1]);
  await startApp();
  await waitFor(() =>
    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: "Performance",
      params: { period: "week", date: "2027-01-04" },
    }),
  );
});

test("a reminder that the system holds back for an hour stays, until its task is done", async () => {
  await startShift([{}]);
  await expectScheduled(...TODAYS, MORNING, ...NEXT_WEEKS);
  const titles = () => [...tray.scheduled.values()].map(({ content }) => content.title);

  await backend.setClock("2027-01-06T14:05:00Z");
  await closeApp();
  await runBackgroundTask();
  expect(titles()).toContain("Mid-shift");

  await startApp();
  await completeTask("Clean room 101");
  await waitFor(() => expect(titles()).not.toContain("Mid-shift"));
});

test("a reminder whose count stays the same still opens the day that has the work", async () => {
  const { manager, ana, assign } = await startShift();
  const old = await assign();
  await backend.complete(ana, old);
  await backend.setClock("2027-01-07T09:00:00Z");
  const todays = await assign(THURSDAY);
  const midShift = () =>
    [...tray.scheduled.values()].find(({ identifier }) => /07.midShift/.test(identifier));
  await comeBackToApp();
  await waitFor(() => expect(midShift().content.data.date).toBe("2027-01-07"));

  await backend.ok(manager, `DELETE /tasks/${todays.id}`);
  await backend.ok(manager, `POST /tasks/${old.id}/reopen`);
  await comeBackToApp();

  await waitFor(() =>
    expect(midShift().content).toMatchObject({
      body: "1 task to do",
      data: { date: "2027-01-06" },
    }),
  );
});

test("Android offers exact alarms, and sets its reminders again once they are allowed", async () => {
  const isAndroid = Platform.OS === "android";
  tray.allowsExactAlarms = false;
  await startShift([{}]);
  await openSettingsScreen();
  await screen.findAllByRole("switch");

  if (isAndroid) {
    await expectScheduled(
      "06T13:00 Mid-shift",
      "06T16:30 Shift ends at 17:00",
      MORNING,
      ...NEXT_WEEKS,
    );
    await press("Allow on-time reminders");
    expect(Notifications.requestExactAlarmPermissionsAsync).toHaveBeenCalled();
    tray.allowsExactAlarms = true;
    await comeBackToApp();
  }

  await expectScheduled(...TODAYS, MORNING, ...NEXT_WEEKS);
  await waitFor(() =>
    expect([...tray.scheduled.values()].every((each) => each.isExact)).toBe(true),
  );
  await waitFor(() => expect(screen.queryByText("Allow on-time reminders")).toBeNull());
});

test("a preference whose answer was lost shows as the server has it", async () => {
  const { adapter } = network;
  const losing = jest.spyOn(network, "adapter");
  const { ana } = await startShift([THURSDAY]);
  losing.mockImplementation(async (config) => {
    const answer = await adapter(config);
    if (config.method === "put") throw new Error("Network Error");
    return answer;
  });

  await openSettingsScreen();
  await press("Morning reminder", "switch");

  await expectScheduled(...THURSDAYS);
  losing.mockRestore();
  expect(await backend.ok(ana, "GET /prefs")).toMatchObject({ morning: false });
  await screen.findByRole("switch", { name: "Morning reminder", checked: false });
  expect(screen.queryByText(/wasn't saved/)).toBeNull();
});
