import { DAY_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { openAsManager } from "./setup/steps";

/** Maria has Ana's yesterday open. Room 104 was missed and handed on, and Room 105 was excused. */
async function openYesterday() {
  const scene = await openAsManager(async ({ server, maria, ana }) => {
    const ben = await server.hire(maria, "Ben");
    const missed = await server.assign(maria, ana, { title: "Room 104" });
    const excused = await server.assign(maria, ana, { title: "Room 105" });
    await server.clock.advance(DAY_MS);
    await server.ok(maria, `PATCH /tasks/${missed.id}`, { assigneeId: ben.userId });
    await server.ok(maria, `POST /tasks/${excused.id}/excuse`, {});
    return { ben };
  });
  await scene.app.page.goto(`days/2027-01-06?memberId=${scene.ana.userId}`);
  return scene;
}

test("a miss that stayed behind says so, and can be excused but not reopened or edited", async () => {
  const { app } = await openYesterday();
  await app.tap(/^Room 104, .*Missed, Handed on/);
  await app.see(/^It was not done on this day/);
  await app.tap("Show history");
  await app.see("Handed on by Maria");
  await app.see("To Ben, for Thu 7 Jan");
  expect(await app.control(/^(Reopen|Edit)/).count()).toBe(0);

  await app.tap("Excuse task", "Confirm");
  await app.see("An excused task counts in no figure.");
  expect(await app.control(/^(Reopen|Hand on)/).count()).toBe(0);
});

test("an excused task is handed on from its day", async () => {
  const { app, server, ben } = await openYesterday();
  await app.tap("Hand on Room 105");
  await app.tap(/^Give to: /);
  await app.control(/^Ben/, "checkbox").tap();
  await app.tap("Done", "Confirm");
  await app.see("1 task reassigned.");
  expect((await server.ok(ben, "GET /days/2027-01-07")).tasks).toHaveLength(2);
});

test("an excused task opens with its history, from its day and from a link", async () => {
  const { app, server, maria, ana } = await openYesterday();
  await app.tap(/Room 105.*Excused/);
  await app.tap("Show history");
  await app.see("Excused by Maria");

  // Its week is not on the phone.
  const far = await server.assign(maria, ana, { title: "Attic", date: "2027-03-01" });
  await server.ok(maria, `POST /tasks/${far.id}/excuse`, { reason: "Closed for repairs" });
  await app.page.goto(`tasks/${far.id}`);
  await app.see("Closed for repairs");
  await app.tap("Show history");
  await app.see("Excused by Maria");
});
