import { screen } from "@testing-library/react-native";

import { backend, press, restartApp, signIn, startApp } from "./setup";
import { closeApp, runBackgroundTask } from "./setup/system";
import { tray } from "./setup/systemTray";

test("a lead of two sites keeps one chosen, and a push leads her to the other's flag", async () => {
  const maria = await backend.createCompany();
  const [ana, ben] = [await backend.hire(maria), await backend.hire(maria, "Ben")];
  const nora = await backend.hire(maria, "Nora");
  for (const [name, { userId }] of [
    ["North", ana],
    ["South", ben],
  ] as const) {
    await backend.ok(maria, "POST /groups", { name, memberIds: [userId], leadIds: [nora.userId] });
  }
  await backend.assign(maria, ana);
  const terrace = await backend.assign(maria, ben, { title: "Terrace" });
  await startApp();
  await signIn(nora);

  await press("Today", "tab");
  await press("Showing: All your groups");
  await press("North");
  await screen.findByText("Nothing in North needs you");
  await restartApp();
  await screen.findByText("Your team today · North");

  await closeApp();
  await backend.ok(ben, `POST /tasks/${terrace.id}/flag`, { reason: "no_access" });
  await runBackgroundTask();
  tray.tap(tray.shown[0]);
  await startApp();
  await press("Dismiss: Terrace, Ben");
  await screen.findByText("Nothing needs you");
  expect((await backend.ok(ben, `GET /tasks/${terrace.id}`)).flag).toBeNull();
});
