import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { openAsManager } from "./setup/steps";

const LINE = /^Steps and proof: /;
const TITLES = "Titles, one a line";
const [TODAY, THURSDAY, FRIDAY] = ["2027-01-06", "2027-01-07", "2027-01-08"];

const check = (label) => ({ kind: "check", label });
const withoutIds = (steps = []) => steps.map(({ id: _, ...step }) => step);

async function openKitchen(prepare, phoneOptions) {
  const kitchen = await openAsManager(prepare, phoneOptions);
  const { server, ana } = kitchen;
  return { ...kitchen, tasksOn: async (date) => (await server.ok(ana, `GET /days/${date}`)).tasks };
}

test("a fridge log is typed once, and the next task, an edit and a copy keep its steps", async () => {
  const { app, server, maria, ana, tasksOn } = await openKitchen(undefined, { width: 320 });
  const { keyboard } = app.page;
  await app.tap(/^Ana, /, "Assign task");
  await app.fill({ Title: "Freezer 1" });
  await app.tap("Steps and proof: None", "Add a check");
  await keyboard.insertText("Wipe\n".repeat(31));
  await app.see("A task can have at most 30 steps");
  await app.fill({ "Step 1: check": "- Wipe the seal\r\n\n2. Sweep" });
  await keyboard.type("\nShut the door\n");
  await app.tap("Add a number");
  await keyboard.type("Temperature");
  await app.fill({ "Unit of step 4": "°C", "Lowest value of step 4": "18" });
  await app.fill({ "Highest value of step 4": "3,5" });
  await app.tap("Add a photo", LINE, "Save");
  await app.see("The highest value cannot be below the lowest");
  await app.see("The step's name is required");
  await expectAccessible(app.page);
  expect(await misfitsOf(app.page)).toEqual([]);

  await app.fill({ "Highest value of step 4": "3,500" });
  await app.see("This can be read in two ways. Type 3,5000 or 3500.");
  await app.fill({ "Highest value of step 4": "3,5000" });
  await app.tap("Plus or minus: Lowest value of step 4");
  await app.fill({ "Step 5: photo": "Display" });
  await app.tap("Remove step 4", "Put step 4 back", "Remove step 2", "Move step 3 up");
  await app.control("Needs a check", "switch").tap();
  await app.loseNextAnswer("POST", /\/tasks$/);
  await app.tap("Save and add another");
  await app.see(/^This needs a connection/);
  await app.tap("Save and add another");
  await app.see("“Freezer 1” assigned to Ana.");
  await app.fill({ Title: "Freezer 2", "Start time": "10:00" });
  await app.tap("Steps and proof: 4 steps · Needs a check", "Save");
  await app.see("Role and access");

  const [first, second] = await tasksOn(TODAY);
  expect(withoutIds(first.steps)).toEqual([
    check("Wipe the seal"),
    { kind: "number", label: "Temperature", unit: "°C", min: -18, max: 3.5 },
    check("Shut the door"),
    { kind: "photo", label: "Display" },
  ]);
  expect(second).toMatchObject({ steps: first.steps, needsCheck: true, notBefore: false });

  // Another manager changes the steps, which this form has not touched.
  await app.page.goto(`tasks/${second.id}`);
  await app.tap("Edit or reassign");
  await app.fill({ Points: "20" });
  const theirs = [
    { id: "ice", ...check("Scrape the ice") },
    { id: "door", ...check("Shut it") },
  ];
  await server.ok(maria, `PATCH /tasks/${second.id}`, { steps: theirs });
  await app.tap("Save", "Steps and proof: 2 steps · Needs a check");
  await app.fill({ "Step 2: check": "Lock it" });
  await app.see(/^Changing the steps rewrites the task/);
  await app.tap("Save");
  await app.see("Task saved.");
  const [, edited] = await tasksOn(TODAY);
  expect(edited).toMatchObject({ points: 20, steps: [theirs[0], check("Lock it")] });
  expect(edited.steps[1].id).not.toBe("door");

  const kept = [first, edited].map(({ steps }) => ({ steps, needsCheck: true }));
  await app.page.goto(`days/${TODAY}?memberId=${ana.userId}`);
  await app.tap("Copy day");
  await app.control(/^Friday/, "checkbox").tap();
  await app.tap("Copy");
  await app.see("Copied to 1 date.");
  expect(await tasksOn(FRIDAY)).toMatchObject(kept);
  await app.tap("Make a routine");
  await app.fill({ Name: "Freezers" });
  await app.tap("Save");
  await app.see("Routine saved.");
  expect(await tasksOn(THURSDAY)).toMatchObject(kept);
});

test("a routine's rooms get one list, which outlasts a stale save and changes from a day on", async () => {
  const { app, server, maria, tasksOn } = await openKitchen();
  const sheet = app.page.getByRole("dialog");
  const tapInSheet = (name) => sheet.getByRole("button", { name }).tap();
  const stepsOn = async (date) => (await tasksOn(date)).map((task) => withoutIds(task.steps));
  await app.tap(/^Ana, /, "Assign task");
  await app.control("Many tasks", "switch").tap();
  await app.fill({ [TITLES]: "Room 101-102", Date: THURSDAY });
  await app.tap(LINE, "Add a check");
  await app.fill({ "Step 1: check": "Bed" });
  await app.control("Repeat", "switch").tap();
  await app.tap("Preview", "Save routine");
  await app.see("Routine saved.");
  expect(await stepsOn(THURSDAY)).toEqual([[check("Bed")], [check("Bed")]]);

  await app.tap("Back", "Routines", "Edit Room 101-102", LINE, "Add a check");
  await app.fill({ "Step 1: check": "Bed\nTowels" });
  await app.tap("Back");
  await app.see("Leave without saving?");
  await app.tap("Cancel", "Save");
  await app.see("Save without the new steps and proof?");
  await app.tap("Cancel", "Give these to all 2 tasks");
  await app.see(/^Now: Room 101 \(1 step\), Room 102 \(1 step\)\.\sAfterwards: 2 steps\./);
  await app.tap("Confirm", LINE);

  await app.tap(/Room 101.*2 steps$/);
  await tapInSheet(LINE);
  await app.tap("Remove step 1", "Cancel");
  await app.see("Leave without saving?");
  await app.tap("Cancel");
  await tapInSheet("Steps and proof: 1 step");
  await app.tap("Give these to all 2 tasks");
  await app.see("Replace the steps and proof of 1 task?");
  await app.tap("Confirm");

  const [{ id, items }] = (await server.ok(maria, "GET /routines")).routines;
  const itemChanges = [{ id: items[0].id, notBefore: true }];
  await server.ok(maria, `PATCH /routines/${id}`, { itemChanges });
  await app.tap("Save");
  await app.see(/^Not saved: this routine has changed/);
  await app.tap("Save");
  await app.control("Pause Room 101-102").waitFor();
  expect(await tasksOn(THURSDAY)).toMatchObject([
    { steps: [check("Towels")], notBefore: true },
    { steps: [check("Towels")], notBefore: false },
  ]);

  const [, room102] = await tasksOn(FRIDAY);
  await app.page.goto(`tasks/${room102.id}`);
  await app.tap("Edit or reassign", LINE, "Remove step 1", "Save", "From this day on");
  await app.see("Routine saved.");
  expect(await stepsOn(THURSDAY)).toEqual([[check("Towels")], [check("Towels")]]);
  expect(await stepsOn("2027-01-09")).toEqual([[check("Towels")], []]);
});

test("rooms that are shared out keep their steps, and so does a duplicate", async () => {
  const hireBen = async ({ server, maria }) => ({ ben: await server.hire(maria, "Ben") });
  const { app, server, maria } = await openKitchen(hireBen);
  await app.tap("Routines", "New routine");
  await app.fill({ Name: "Rooms" });
  await app.tap(/^People: /);
  for (const name of ["Ana", "Ben"]) {
    await app.page.getByRole("dialog").getByText(name, { exact: true }).tap();
  }
  await app.tap(/^Done/);
  await app.control("Share it out", "radio").tap();
  await app.fill({ [TITLES]: "Room 101-102" });
  await app.tap(LINE, "Add a check");
  await app.fill({ "Step 1: check": "Bed" });
  await app.control("Needs a check", "switch").tap();
  await app.tap("Preview", "Save 2 routines", "Duplicate Rooms, Ana", "Save");
  await app.see("Routine saved.");

  expect((await server.ok(maria, "GET /routines")).routines).toMatchObject(
    Array(3).fill({ items: [{ steps: [check("Bed")], needsCheck: true }] }),
  );
});
