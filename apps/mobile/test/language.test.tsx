import { screen, waitFor } from "@testing-library/react-native";

import { showLanguage } from "../src/strings/i18n";
import { press, startAsEmployee } from "./setup";
import { closeApp, runBackgroundTask, setAirplaneMode } from "./setup/system";
import { tray } from "./setup/systemTray";

const reminderTitles = () => [...tray.scheduled.values()].map(({ content }) => content.title);

test("waiting reminders are reworded offline, and the background task keeps her language", async () => {
  await startAsEmployee({ date: "2027-01-07" });
  await waitFor(() => expect(reminderTitles()).toEqual(["Your day"]));
  await press("Profile", "tab");
  await screen.findByText("Español");
  await setAirplaneMode(true);

  await press("Español", "radio");
  await waitFor(() => expect(reminderTitles()).toEqual(["Tu día"]));

  // A new process begins in English.
  await closeApp();
  await showLanguage("en");
  tray.scheduled.clear();
  await runBackgroundTask();
  expect(reminderTitles()).toEqual(["Tu día"]);
});
