import { screen, waitFor } from "@testing-library/react-native";

import { showLanguage } from "../src/strings/i18n";
import { backend, press, signIn, startApp, startAsEmployee } from "./setup";
import { closeApp, runBackgroundTask, setAirplaneMode } from "./setup/system";
import { tray } from "./setup/systemTray";

const reminderTitles = () => [...tray.scheduled.values()].map(({ content }) => content.title);

test("her clock holds for an excused task, and in the warning before a night's shift", async () => {
  const maria = await backend.createCompany();
  const ana = await backend.hire(maria);
  const shifts = [2, 3].map((weekday) => ({ weekday, start: "22:00", end: "06:00" }));
  await backend.ok(maria, "PUT /shifts", { userId: ana.userId, shifts });
  await backend.assign(maria, ana, { title: "Lobby", start: "23:00", overnight: true });
  const { id } = await backend.assign(maria, ana, { title: "Doors", start: "22:30" });
  const tasks = [{ id, seenStatus: "assigned" }];
  await backend.ok(maria, "POST /tasks/settle", { action: "excuse", tasks });
  await startApp();
  await signIn(ana);
  await press("Profile", "tab");
  await press("12-hour", "radio");
  await press("Week", "tab");

  await press(/^Today, /);
  expect(await screen.findByText(/^10:30\sPM · Doors/i)).toBeOnTheScreen();

  await press(/^Lobby, /);
  await press("Mark complete");
  expect(await screen.findByText(/shift that begins at 10:00\sPM/i)).toBeOnTheScreen();
});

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
