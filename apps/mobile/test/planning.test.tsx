// The manager's planning screens, which must need nothing that only a browser has.
import { act, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { disk } from "expo-file-system";
import { shareAsync } from "expo-sharing";

import { navigationRef } from "../src/navigation/navigationRef";
import { backend, network, press, signIn, startApp, type } from "./setup";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => undefined) }));

const TITLES = "Titles, one a line";
const AS_XLSX = {
  mimeType: "application/vnd.openxmlformats-officedocument.spreadsheetml.sheet",
  UTI: "org.openxmlformats.spreadsheetml.sheet",
};
const AS_CSV = { mimeType: "text/csv", UTI: "public.comma-separated-values-text" };

async function openTeam(manager) {
  await startApp();
  await signIn(manager);
  await press("Team", "tab");
}

async function choosePeople(field, ...names) {
  await press(new RegExp(`^${field}: `));
  for (const name of names) await press(new RegExp(name), "checkbox");
  await press("Done");
}

async function titlesOf(person, date) {
  const { tasks } = await backend.ok(person, `GET /days/${date}`);
  return tasks.map(({ title }) => title);
}

function putInPicker(name, bytes) {
  disk.set("picked", bytes);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: "picked", name }] });
}

test("rooms are shared out, a routine is made and edited, and a day is copied and thinned", async () => {
  const maria = await backend.createCompany();
  const ana = await backend.hire(maria);
  const bea = await backend.hire(maria, "Bea");
  await openTeam(maria);

  await press("Assign task");
  await press(/^Many tasks/, "switch");
  await choosePeople("Shared among", "Ana", "Bea");
  await type(TITLES, "Room 101-104");
  await press("Preview");
  await press("Save 4 tasks");
  await screen.findByText("4 tasks assigned.");
  expect(await titlesOf(bea, "2027-01-06")).toEqual(["Room 103", "Room 104"]);

  await press("Routines");
  await press("New routine");
  await type("Name", "Mornings");
  await choosePeople("People", "Bea");
  await type(TITLES, "Lobby");
  await press("Save");
  await press("Edit Mornings");
  await press("Thursday", "checkbox");
  await press("Save");
  await waitFor(async () => expect(await titlesOf(bea, "2027-01-07")).toEqual([]));
  expect(await titlesOf(bea, "2027-01-08")).toEqual(["Lobby"]);
  await screen.findByRole("button", { name: "Pause Mornings" });
  await press("Back");

  await press("Rota");
  await press(/^Ana, Wednesday 6 January/);
  await press("Open their tasks");
  await press("Copy day");
  await press(/^Friday/, "checkbox");
  await press("Copy");
  await screen.findByText("Copied to 1 date.");
  await press("Select tasks");
  await press(/^Room 101/, "checkbox");
  await press("Delete");
  await press("Confirm");
  await screen.findByText("1 task deleted.");
  expect(await titlesOf(ana, "2027-01-06")).toEqual(["Room 102"]);
  expect(await titlesOf(ana, "2027-01-08")).toEqual(["Room 101", "Room 102"]);
});

test("a sick call needs the network, and then hands the day's tasks to a colleague", async () => {
  const maria = await backend.createCompany();
  const ana = await backend.hire(maria);
  const bea = await backend.hire(maria, "Bea");
  const shifts = [{ weekday: 3, start: "09:00", end: "17:00" }];
  for (const { userId } of [ana, bea]) await backend.ok(maria, "PUT /shifts", { userId, shifts });
  const task = await backend.assign(maria, ana);
  await openTeam(maria);
  await press("Rota");
  await press(/^Ana, Wednesday 6 January: 09:00–17:00/);

  network.setAirplaneMode(true);
  await press("Away");
  await screen.findByText(/^This needs a connection\./);
  network.setAirplaneMode(false);
  await press("Away");
  await press("Share among those on shift");

  await screen.findByText("1 task was handed on.");
  const { days } = await backend.ok(bea, "GET /week");
  expect(days[2].tasks).toMatchObject([{ id: task.id }]);

  // Maria has no other shift, so without this one she is available on every other day.
  await press(/^Maria, Friday 8 January/);
  await press("09:00–17:00");
  await press(/^Maria, Friday 8 January: 09:00–17:00/);
  await press("Off");
  await screen.findByText(/Maria.*: Off$/);
  await screen.findByLabelText(/^Maria, Saturday 9 January: No shifts set/);
});

test("a report and a sample go to the share sheet, and a picked file is imported", async () => {
  const maria = await backend.createCompany();
  await backend.assign(maria, maria, { title: "Café" });
  await openTeam(maria);

  await press("Reports");
  await screen.findByText("Task types");
  await press("Tasks xlsx");
  const workbook = "cache/tasks-2027-01-04-to-2027-01-10.xlsx";
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(workbook, AS_XLSX));
  await press("CSV", "radio");
  await press("Tasks CSV");
  const report = "cache/tasks-2027-01-04-to-2027-01-10.csv";
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith(report, AS_CSV));

  await press("Back");
  await press("Import tasks");
  await press("Get a sample");
  await waitFor(() => expect(shareAsync).toHaveBeenCalledWith("cache/tasks-sample.csv", AS_CSV));
  expect(disk.get("cache/tasks-sample.csv").toString()).toMatch(/^\uFEFFassignee,title,/);

  // Both systems copy the file first, which fails for one in a cloud that cannot be reached.
  getDocumentAsync.mockRejectedValueOnce(new Error("Failed to read the selected document"));
  await press("Choose a file");
  await screen.findByText(/^That file couldn't be opened\./);
  putInPicker("huge.csv", Buffer.alloc(3_000_000));
  await press("Choose a file");
  await screen.findByText(/^A file can be at most 2 MB\./);

  putInPicker(
    "tomorrow.csv",
    Buffer.from(String(disk.get(report)).replace("2027-01-06", "2027-01-07")),
  );
  await press("Choose a file");
  await screen.findByRole("button", { name: "Import 1 task" });
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  await press("Choose a file");
  await press("Import 1 task");

  await screen.findByText("1 task imported");
  expect(await titlesOf(maria, "2027-01-07")).toEqual(["Café"]);
});

test("the screens and sheets that no story passes through are drawn", async () => {
  const maria = await backend.createCompany();
  const ana = await backend.hire(maria);
  const memberId = ana.userId;
  const { id } = await backend.assign(maria, ana, { title: "Lobby" });
  const { code } = await backend.ok(maria, "POST /invites");
  await backend.ok(ana, `POST /tasks/${id}/flag`, { reason: "no_access", note: "Locked" });
  await openTeam(maria);

  // Each row: a route, its parameters, a button that opens a sheet, and what must then show.
  for (const [route, params, button, text] of [
    ["MemberWeek", { memberId }, null, "Still to do today"],
    ["MemberPerformance", { memberId }, "How this is counted", "0 ÷ 1 = 0%"],
    ["Task", { id }, null, "Locked"],
    ["EditTask", { id }, null, "Start time"],
    ["Member", { memberId }, "Reset password", /^Show or send it only to/],
    ["Member", { memberId }, /^Remove/, "1 open or planned task"],
    ["Invites", undefined, `Show ${code}`, "Copy link"],
    ["TaskTypes", undefined, null, "Cleaning"],
    ["Company", undefined, null, "Company name"],
    ["ChangeName", undefined, null, "Change name"],
    ["ChangeEmail", undefined, null, /^You will sign in with this address/],
    ["ChangePassword", undefined, null, "Current password"],
    ["DeleteAccount", undefined, null, /^This removes your name/],
  ]) {
    await act(() => navigationRef.reset({ routes: [{ name: route, params }] }));
    if (button) await press(button);
    await screen.findByText(text);
  }
});
