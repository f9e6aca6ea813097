import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { getItemAsync } from "expo-secure-store";

import { backend, completeTask, network, press, restartApp, startAsEmployee, type } from "./setup";
import { setAirplaneMode } from "./setup/system";

const untilStored = (part) =>
  waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain(part));

test("acceptance check 5: Offline completion", async () => {
  const { ana, tasks } = await startAsEmployee({});
  await setAirplaneMode(true);

  await completeTask("Clean room 101", "In the basement");
  await screen.findByText("Completed");
  await screen.findByText("Waiting to send");
  await screen.findByText("Offline · 1 waiting");
  expect(await backend.ok(ana, `GET /tasks/${tasks[0].id}`)).toMatchObject({ status: "assigned" });

  await setAirplaneMode(false);
  await waitFor(() => expect(screen.queryByText("Waiting to send")).toBeNull());
  expect(await backend.ok(ana, "GET /days/2027-01-06")).toMatchObject({
    points: 30,
    tasks: [{ status: "completed", note: "In the basement" }],
  });
});

test("acceptance check 11: Cached start", async () => {
  await startAsEmployee({});
  await untilStored("week.me.2027-01-04");
  network.isUp = false;

  await restartApp();

  await screen.findByText("Clean room 101");
  expect(screen.getByText(/^Updated 09:0\d$/)).toBeOnTheScreen();
  expect(await screen.findByText("Offline")).toBeOnTheScreen();
});

test("a keychain error at start leaves her signed in, and the next try works", async () => {
  const { manager, ana } = await startAsEmployee({});
  await untilStored("week.me.2027-01-04");
  const read = getItemAsync.getMockImplementation();
  getItemAsync.mockRejectedValue(new Error("User interaction is not allowed"));

  await restartApp();
  await screen.findByText(/secure storage couldn't be read/);
  expect(await screen.findByText("Clean room 101")).toBeOnTheScreen();

  getItemAsync.mockImplementation(read);
  await backend.assign(manager, ana, { title: "Fold towels" });
  await press("Refresh");
  expect(await screen.findByText("Fold towels")).toBeOnTheScreen();
});

test("when storage refuses the completion there is an error, no toast, and the note stays", async () => {
  await startAsEmployee({});
  await press(/^Clean room 101, /);
  await type("Note", "Done early");
  const write = AsyncStorage.setItem.getMockImplementation();
  AsyncStorage.setItem.mockRejectedValue(new Error("database or disk is full"));
  notificationAsync.mockClear();

  await press("Mark complete");
  await press("Confirm");

  await screen.findByText(/couldn't store the completion/);
  AsyncStorage.setItem.mockImplementation(write);
  expect(screen.queryByText(/^Task completed/)).toBeNull();
  expect(notificationAsync).not.toHaveBeenCalled();
  expect(screen.getByText("Assigned")).toBeOnTheScreen();
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("Done early");
});

test("a task that was reassigned meanwhile is reverted, and her note is kept", async () => {
  const { manager, tasks } = await startAsEmployee({});
  await setAirplaneMode(true);
  await completeTask("Clean room 101", "Broken lamp");
  await screen.findByText("Waiting to send");
  await backend.ok(manager, `PATCH /tasks/${tasks[0].id}`, { assigneeId: manager.userId });

  await setAirplaneMode(false);
  await screen.findByText("Task changed by your manager.");
  await press(/^1 not accepted/);

  expect(await screen.findByText("Broken lamp")).toBeOnTheScreen();
});

test("a task that was rewritten meanwhile is completed again in one tap, with her note", async () => {
  const { manager, ana, tasks } = await startAsEmployee({});
  await setAirplaneMode(true);
  await completeTask("Clean room 101", "Broken lamp");
  await screen.findByText("Waiting to send");
  await backend.ok(manager, `PATCH /tasks/${tasks[0].id}`, { title: "Clean the pool" });

  await setAirplaneMode(false);
  await press(/^1 not accepted/);
  await press("Complete again");

  await screen.findByText("Nothing is waiting");
  expect(await backend.ok(ana, `GET /tasks/${tasks[0].id}`)).toMatchObject({
    status: "completed",
    note: "Broken lamp",
  });
});
