import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { notificationAsync } from "expo-haptics";
import { keychain, setItemAsync } from "expo-secure-store";

import { backend, completeTask, press, restartApp, startApp, startAsEmployee, type } from "./setup";
import { pull, setAirplaneMode } from "./setup/system";

test("an employee joins, pulls in a new task, completes it offline, and it arrives for 30 points", async () => {
  const manager = await backend.createCompany();
  const { code } = await backend.ok(manager, "POST /invites");
  await startApp();

  await press("Sign up");
  await type("Name", "Ana");
  await type("E-mail", " Ana@Example.com ");
  await type("Password", "correct horse");
  await press("Sign up");
  await type("Invite code", code.toLowerCase());
  await press("Join");
  await screen.findByText("No tasks this week.");

  const { members } = await backend.ok(manager, "GET /team");
  const ana = members.find((member) => member.displayName === "Ana");
  const task = await backend.assign(manager, ana, { durationMin: 30, points: 20 });
  await pull();
  await screen.findByText("1 new");
  await setAirplaneMode(true);
  await completeTask("Clean room 101", "Done early");

  await screen.findByText("Task completed. You earned 20 points and the 10-point bonus.");
  expect(notificationAsync).toHaveBeenCalledWith("success");
  await screen.findByText("Waiting to send");
  expect(await backend.ok(manager, `GET /tasks/${task.id}`)).toMatchObject({ status: "assigned" });

  await setAirplaneMode(false);
  await waitFor(async () =>
    expect(await backend.ok(manager, `GET /tasks/${task.id}`)).toMatchObject({
      status: "completed",
      note: "Done early",
    }),
  );

  await restartApp();
  await press(/^Today, Wednesday 6 January\. .*1 of 1 done, 100%\. 10 bonus points\./);
  expect(await screen.findByText("30 points")).toBeOnTheScreen();
});

test("the token is in the keychain, readable while locked, and never in AsyncStorage", async () => {
  await startAsEmployee({});
  const { token } = JSON.parse(keychain.get("shiftpoints.token"));

  expect(setItemAsync).toHaveBeenLastCalledWith("shiftpoints.token", expect.any(String), {
    keychainAccessible: "afterFirstUnlockThisDeviceOnly",
  });
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain("Clean room 101");
  expect(stored).not.toContain(token);
});
