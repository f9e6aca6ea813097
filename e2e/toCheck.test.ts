import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { hotelWithProof } from "./setup/proof";

test("a manager passes rooms and sends one back, but not her own or what a colleague judged", async () => {
  const hotel = await hotelWithProof();
  const { server, maria, ana, ben, luis, finishRoom } = hotel;
  const creased = await finishRoom(ana, "Room 1", { photoId: await hotel.sendPhoto(ana) });
  const judged = await finishRoom(ana, "Room 2");
  await finishRoom(ana, "Room 3");
  await finishRoom(ben, "Room 4", { value: 41.0004, note: "Door was ajar" });
  await finishRoom(maria, "Office");
  const app = await hotel.signedIn(maria, { height: 2400 });
  await app.see("5 things need you");
  await app.tap(/^Your team today/, "Show all 5: To check");
  await app.see("Somebody else has to check your own work.");
  await app.see("Minibar: 41.0004 °F");
  await app.control("The bed", "img").waitFor();
  expect(await app.control(/^Pass: /).count()).toBe(4);

  await server.ok(luis, `POST /tasks/${judged.id}/check`, { passed: true });
  await app.tap("Pass: Room 2, Ana");
  await app.see("Checked and passed by Luis");

  await app.tap("Send back: Room 1, Ana", "Confirm");
  await app.see("Say what has to be put right.");
  await app.fill({ Note: "The sheet is creased" });
  await app.tap("Confirm");
  await app.see("Task sent back.");

  await app.tap("Select all: To check", "Pass: 2 selected");
  await app.see(/^Completed by \w+ \(1\) and \w+ \(1\)\.\s1 of them has a reading out of range\.$/);
  await app.tap("Confirm");
  await app.see("2 tasks passed.");
  await app.see("1 thing needs you");

  await app.page.goto(`tasks/${creased.id}`);
  await app.see(/^Sent back by Maria, \d\d:\d\d$/);
  // The history keeps what was sent back.
  await app.control("The bed", "img").waitFor();
  await server.complete(ana, creased, { results: hotel.answers({ value: 36 }) });
  await app.tap("Refresh");
  await app.see("Minibar: 36 °F");
  await expectAccessible(app.page);
  await app.tap("Pass");
  await app.see(/^Passed by Maria, \d\d:\d\d$/);
});

test("120 rooms load only what is in view, and a slow Pass holds up no other", async () => {
  const { server, maria, ana, ben, finishRoom, signedIn } = await hotelWithProof();
  async function finishFloor(person, floor) {
    for (let room = 0; room < 60; room++) await finishRoom(person, `Room ${floor + room}`);
  }
  await Promise.all([finishFloor(ana, 100), finishFloor(ben, 200)]);
  const app = await signedIn(maria);
  const photos = new Set<string>();
  app.page.on("request", (sent) => sent.url().includes("/task-photos/") && photos.add(sent.url()));
  await app.tap(/^Your team today/, "Show all 120: To check");
  await app.see("Still to come");
  const passButtons = app.control(/^Pass: /);
  await expect.poll(() => passButtons.count()).toBeGreaterThan(10);

  const heldUp = [];
  await app.context.route(/settle$/, (route) =>
    heldUp.length === 0 ? heldUp.push(route) : route.fallback(),
  );
  await passButtons.nth(2).tap();
  await passButtons.nth(3).tap();
  await app.see("Task passed.");
  await heldUp[0].fallback();
  await app.see("118 things need you");
  expect(await passButtons.count()).toBeLessThan(25);
  expect(photos.size).toBeLessThan(10);
  expect([...photos].filter((url) => !url.endsWith("size=small"))).toEqual([]);

  await app.tap("Select all: To check", "Pass: 118 selected", "Confirm");
  await app.see("Nothing needs you");
  await app.see(/60 tasks ticked within a minute/);
  expect((await server.ok(maria, "GET /board")).toCheck).toEqual([]);
  expect(await app.text(/To check|problems/i).count()).toBe(0);
});

test("Credit is decided with the answers in view, and the history tells what changed", async () => {
  const { server, maria, ana, assignRoom, answers, signedIn } = await hotelWithProof();
  const [answered, bare] = [await assignRoom(ana, "Room 1"), await assignRoom(ana, "Room 2")];
  const [, cold, bed] = bare.steps;
  const steps = [bed, { ...cold, max: 40 }, { kind: "check", label: "Towels" }];
  await server.ok(maria, `PATCH /tasks/${bare.id}`, { steps, needsCheck: false });
  await server.ok(ana, `POST /tasks/${answered.id}/flag`, { reason: "did_it", results: answers() });
  await server.ok(ana, `POST /tasks/${bare.id}/flag`, { reason: "did_it" });
  const app = await signedIn(maria, { height: 1600 });
  await app.openTab("Today");
  await app.see("1 of them has steps that were not answered.");
  await app.see("Minibar: 37.5 °F");
  await app.see("No proof");

  await app.tap(/^Room 2/, "Credit task");
  await app.control("Steps", "heading").waitFor();
  await app.tap("Show history");
  const edit = await app.text(/^Step removed/).textContent();
  expect(edit.split("\n")).toEqual([
    "Step removed: “Bins emptied” (Check)",
    "Step changed: from “Minibar” (Number, 33 to 41 °F) to “Minibar” (Number, 33 to 40 °F)",
    "Step added: “Towels” (Check)",
    "The steps were put in another order",
    "Needs a check: from on to off",
  ]);
  expect(await app.text("No proof").count()).toBe(2);
});
