// What the phone's system and the user's fingers do to the app.
import "../../src/prepareDevice";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { definedTasks } from "expo-task-manager";
import { AppState, RefreshControl } from "react-native";

import { killSession } from "./appProcess";
import { network } from "./network";

export async function closeApp() {
  await screen.unmount();
  killSession();
}

/** Starts the app's process for its background task alone. The system may stop it once this ends. */
export function runBackgroundTask() {
  killSession();
  return definedTasks.get("shiftpoints.sync")();
}

/** Tells those who still listen. Waking an app that was closed would start its timers for ever. */
export function setAppState(state: "active" | "background") {
  const { calls, results } = AppState.addEventListener.mock;
  const listening = calls.filter(
    ([event], index) => event === "change" && results[index].value.remove.mock.calls.length === 0,
  );
  return act(() => {
    for (const [, listener] of listening) listener(state);
  });
}

export const setAirplaneMode = (isOn: boolean) => act(() => network.setAirplaneMode(isOn));

/** Pulls down the list that was drawn last. */
export const pull = () => act(() => RefreshControl.latestRef.props.onRefresh());

const broken = new Map();

/** Makes each of these stand-ins reject, until `mendDevice` or the end of the test. */
export function breakDevice(methods, message: string) {
  for (const method of methods) {
    broken.set(method, method.getMockImplementation());
    method.mockRejectedValue(new Error(message));
  }
}

export function mendDevice() {
  for (const [method, implementation] of broken) method.mockImplementation(implementation);
  broken.clear();
}

afterEach(mendDevice);

export const fillStorage = () =>
  breakDevice([AsyncStorage.setItem, AsyncStorage.multiSet], "database or disk is full");
