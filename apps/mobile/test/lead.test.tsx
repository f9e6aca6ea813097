import { screen } from "@testing-library/react-native";

import { backend, press, restartApp, signIn, startApp, type } from "./setup";
import { closeApp, runBackgroundTask } from "./setup/system";
import { tray } from "./setup/systemTray";

/** Nora leads North, which is Ana, and South, which is Ben. */
async function createSites() {
  const maria = await backend.createCompany();
  const [ana, ben] = [await backend.hire(maria), await backend.hire(maria, "Ben")];
  const nora = await backend.hire(maria, "Nora");
  for (const [name, { userId }] of [
    ["North", ana],
    ["South", ben],
  ] as const) {
    await backend.ok(maria, "POST /groups", { name, memberIds: [userId], leadIds: [nora.userId] });
  }
  return { maria, ana, ben, nora };
}

test("a lead of two sites keeps one chosen, and a push leads her to the other's flag", async () => {
  const { maria, ana, ben, nora } = await createSites();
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

test("with one site chosen, empty screens name it, and a file for both sites goes to both", async () => {
  const { maria, ana, ben, nora } = await createSites();
  await startApp();
  await signIn(nora);
  await press("Today", "tab");
  await screen.findByText("No shifts or tasks in North and South on this day");
  await press("Showing: All your groups");
  await press("North");
  await press("Team", "tab");
  await press("Routines");
  await screen.findByText("No routines belong to North");
  await press("Back");

  await press("Import tasks");
  const rows = ["Ana", "Ben"].map((name) => `${name},Sweep,2027-01-07,09:00,30,10,General`);
  const header = "assignee,title,date,start,minutes,points,type";
  await type("Or paste cells, with their header", [header, ...rows].join("\n"));
  await press("Preview");
  await screen.findByText("Each person's own");
  await press("Import 2 tasks");
  await screen.findByText("2 tasks imported");

  const { groups } = await backend.ok(maria, "GET /groups");
  for (const person of [ana, ben]) {
    const { id } = groups.find(({ memberIds }) => memberIds.includes(person.userId));
    const { tasks } = await backend.ok(person, "GET /days/2027-01-07");
    expect(tasks).toMatchObject([{ groupId: id }]);
  }
});

test("a manager reopens an excused task from its day", async () => {
  const maria = await backend.createCompany();
  const { id } = await backend.assign(maria, maria, { title: "Terrace" });
  await backend.ok(maria, `POST /tasks/${id}/excuse`, {});
  await startApp();
  await signIn(maria);

  await press(/^Today, /);
  await press("Reopen Terrace");
  await press("Confirm");
  await screen.findByRole("button", { name: /^Terrace, .*Assigned/ });
});
