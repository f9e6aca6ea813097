// The employee's screens for steps and problems. taskPhotos.test.tsx has the camera behind them.
import { screen, waitFor } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
// biome-ignore lint/style/noRestrictedImports: their mocks stand in for a phone's layout
import { ScrollView, View } from "react-native";

import { takeTaskPhoto } from "../src/device/taskPhoto";
import { backend, network, press, restartApp, startApp, startAsEmployee, type } from "./setup";
import { ONE_PIXEL_JPEG } from "./setup/picture";
import {
  closeApp,
  fillStorage,
  mendDevice,
  runBackgroundTask,
  setAirplaneMode,
} from "./setup/system";
import { tray } from "./setup/systemTray";

jest.mock("../src/device/taskPhoto", () => ({ takeTaskPhoto: jest.fn() }));

const STEPS = [
  { id: "bins", kind: "check", label: "Bins emptied" },
  { id: "cold", kind: "number", label: "Minibar", min: 2, max: 5 },
  { id: "bed", kind: "photo", label: "Bed" },
];

test("she answers steps and reports offline, and hears of a closed problem without any push", async () => {
  tray.answer = "denied";
  const { manager, ana, tasks } = await startAsEmployee({ title: "Room 7", steps: STEPS });
  await backend.ok(ana, "PUT /prefs", { newTask: false });
  await setAirplaneMode(true);

  await press("Open the steps of Room 7");
  await press("Can't do it");
  await press("Something is broken", "radio");
  await screen.findByText(/^This also reports a problem/);
  await press("Cancel");

  await press("Bins emptied", "checkbox");
  expect(screen.getByLabelText("Minibar").props.inputMode).toBe("decimal");
  await type("Minibar", "3");
  await press("Plus or minus: Minibar");
  await screen.findByText("Too low. It should be 2 to 5.");
  await type("What did you do about it?", "Turned it down");

  ScrollView.prototype.getInnerViewRef.mockReturnValueOnce({});
  View.prototype.measureLayout.mockImplementationOnce((_, found) => found(0, 700));
  await press("Mark complete");
  await screen.findByText("1 step still needs an answer.");
  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 684 });

  takeTaskPhoto.mockResolvedValue({
    outcome: "taken",
    jpeg: Buffer.from(ONE_PIXEL_JPEG, "base64"),
  });
  takeTaskPhoto.mockResolvedValueOnce({ outcome: "denied" });
  await press("Take photo: Bed");
  await press("Open settings");
  expect(openSettings).toHaveBeenCalled();
  fillStorage();
  await press("Take photo: Bed");
  await screen.findByText(/^This phone couldn't store the photo/);
  mendDevice();
  await press("Take photo: Bed");
  await screen.findByRole("button", { name: "Retake: Bed" });
  await waitFor(() =>
    expect(screen.root.queryAll(({ props }) => props.alt === "Bed")).toMatchObject([
      { props: { source: { uri: expect.stringMatching(/^documents\/photos\//) } } },
    ]),
  );
  await press("Mark complete");
  await press("Confirm");
  await screen.findByText(/^Task completed/);

  await restartApp();
  await press("Report a problem");
  await type("What is wrong?", "The lift is stuck");
  await press("Send report");
  await screen.findByText("Report saved for your manager.");
  await setAirplaneMode(false);
  await waitFor(() => expect(network.log).toContain("POST /problems 201"));
  expect(await backend.ok(manager, `GET /tasks/${tasks[0].id}`)).toMatchObject({
    note: "Turned it down",
    results: [{ done: true }, { value: -3 }, { photoId: expect.any(String) }],
  });

  const { problems } = await backend.ok(manager, "GET /problems");
  const reading = problems.find(({ kind }) => kind === "reading");
  await backend.ok(manager, `POST /problems/${reading.id}/close`, { note: "New thermostat" });
  await restartApp();
  await press("1 problem that you reported was closed.");
  await screen.findByText("New thermostat");
  expect(screen.getByText("The lift is stuck")).toBeOnTheScreen();
  await restartApp();
  await screen.findByRole("button", { name: "Your reports" });
  expect(screen.queryByText(/that you reported/)).toBeNull();
});

test("a push that a problem was closed brings her list along, for when she has no signal", async () => {
  const { manager, ana } = await startAsEmployee();
  await closeApp();
  const { id } = await backend.ok(ana, "POST /problems", { text: "The lift is stuck" });
  await backend.ok(manager, `POST /problems/${id}/close`, { note: "It was the fuse" });
  await runBackgroundTask();

  network.setAirplaneMode(true);
  await closeApp();
  await startApp();
  await press("1 problem that you reported was closed.");
  expect(await screen.findByText("It was the fuse")).toBeOnTheScreen();
});
