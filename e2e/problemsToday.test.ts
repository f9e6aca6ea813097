import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { hotelWithProof } from "./setup/proof";

async function makeTask(app, about, name) {
  await app.tap(`Make a task: ${about}`);
  await app.page.getByRole("dialog").getByText(name, { exact: true }).tap();
}

test("a leak at 02:00 becomes the night porter's task in two taps, and he sees its photo", async () => {
  const hotel = await hotelWithProof({ now: "2027-01-05T20:00:00Z" });
  const { server, maria, ana, ben } = hotel;
  const night = { userId: ben.userId, date: "2027-01-05", shift: { start: "22:00", end: "06:00" } };
  await server.ok(maria, "PUT /rota", { days: [night] });
  await server.clock.set("2027-01-06T02:01:00Z");
  const app = await hotel.signedIn(maria);
  await app.see("Nothing needs you");

  const photoIds = [await hotel.sendPhoto(ana)];
  await server.ok(ana, "POST /problems", { text: "The sink leaks", photoIds });
  await app.runChecks();
  await app.see("1 thing needs you");
  await app.page.getByRole("log").getByText("Ana reported a problem").tap();
  await app.see("Ana · 02:01");
  await app.tap("Enlarge photo: Photo 1");
  await app.page.getByRole("dialog").getByRole("img", { name: "Photo 1" }).waitFor();
  await app.tap("Done");

  await makeTask(app, "The sink leaks", "Ana");
  await app.tap("Undo");
  await app.see("The task that was made from it was deleted.");
  await makeTask(app, "The sink leaks", "Ben");
  await app.see("1 problem waits for its repair");
  const [repair] = (await server.ok(ben, "GET /days/2027-01-05")).tasks;
  expect(repair).toMatchObject({
    title: "Fix: The sink leaks",
    description: "The sink leaks",
    typeName: "Maintenance",
    start: "02:05",
    overnight: true,
  });
  expect((await server.ok(ana, "GET /days/2027-01-06")).tasks).toEqual([]);

  const porter = await hotel.signedIn(ben);
  await porter.tap(/^Fix: The sink leaks/);
  await porter.see("Reported by Ana, 02:01");
  await porter.control("Enlarge photo: Photo 1").scrollIntoViewIfNeeded();
  await porter.control("Photo 1", "img").waitFor();
  await server.complete(ben, repair);

  await app.runChecks();
  await app.see("Nothing needs you");
  await app.tap("All problems");
  await app.see("Fixed 02:01");
});

test("problems are closed or given out by the full form, and a stale screen doubles nothing", async () => {
  const hotel = await hotelWithProof();
  const { server, maria, ana, ben, luis } = hotel;
  const lamp = await server.ok(ana, "POST /problems", { text: "Lamp is out" });
  const door = await server.ok(ana, "POST /problems", { text: "Door sticks" });
  await hotel.finishRoom(ana, "Room 7", { value: 55, note: "Moved the milk" });
  const app = await hotel.signedIn(maria, { width: 320, height: 1400 });
  await app.openTab("Today");
  await app.see("Too high. It should be 33 to 41 °F.");
  await app.see("Found at: Room 7");
  expect(await misfitsOf(app.page)).toEqual([]);
  await expectAccessible(app.page);

  await server.ok(luis, "POST /tasks", server.taskFor(maria, ben, { problemId: lamp.id }));
  await makeTask(app, "Lamp is out", "Luis");
  await app.see("No new task was made.");
  await app.control("Open task: Lamp is out").waitFor();
  await server.ok(luis, `POST /problems/${door.id}/close`);
  await app.tap("Close: Door sticks", "Confirm");
  await app.see("Someone else has already closed this problem.");

  await app.tap("Close: Lamp is out");
  await app.see(/Ben keeps the task\./);
  await app.fill({ Note: "It was unplugged" });
  await app.tap("Confirm");
  await app.see("Problem closed.");

  await app.tap(/^Make a task: Minibar/, "Use the full form");
  await app.chooseAssignee("Luis");
  await app.tap("Save");
  await app.see(/^Luis has the task, for /);
  expect((await server.ok(luis, "GET /days/2027-01-06")).tasks).toMatchObject([
    {
      title: "Fix: Minibar: 55 °F · Room 7",
      description: expect.stringContaining("Moved the milk"),
    },
  ]);

  await app.tap("All problems");
  await app.see("It was unplugged");
  await app.see(/^Closed by Luis, /);

  await app.loseSignal();
  await app.tap(/^Close: Minibar/);
  await app.fill({ Note: "It is cold again" });
  await app.tap("Confirm");
  await app.see(/^This needs a connection/);
  await app.tap(/^Close: Minibar/);
  expect(await app.field("Note").inputValue()).toBe("It is cold again");
});
