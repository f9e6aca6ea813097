// What each side sees of proof that has not arrived.

import { randomUUID } from "node:crypto";

import { JPEG } from "@shiftpoints/backend/feature/taskPhoto/test/photoKit";
import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { hotelWithProof } from "./setup/proof";

test("a photo says why it is not there, and appears by itself once it can", async () => {
  const { server, maria, ana, ...hotel } = await hotelWithProof();
  const photoId = randomUUID();
  const task = await hotel.finishRoom(ana, "Room 101", { photoId });
  const app = await hotel.signedIn(maria);
  const lookAgain = () => app.context.clock.fastForward(15_000);
  await app.openTab("Today");
  await app.see("Still to come");

  await app.context.setOffline(true);
  await lookAgain();
  await app.see("Needs a connection");
  await server.ok(ana, `PUT /task-photos/${photoId}`, JPEG);
  await app.context.setOffline(false);
  await lookAgain();
  await app.control("The bed", "img").waitFor();
  expect(await app.text("Needs a connection").count()).toBe(0);

  await server.ok(ana, "DELETE /me", { password: ana.password });
  const luis = await hotel.signedIn(hotel.luis);
  await luis.page.goto(`tasks/${task.id}`);
  await luis.text("Minibar: 37.5 °F").scrollIntoViewIfNeeded();
  await luis.see("Photo removed");
});

test("refused answers and reports stay in view, and go only after a question", async () => {
  const { server, maria, ana, ...hotel } = await hotelWithProof();
  const task = await hotel.assignRoom(ana, "Room 101");
  const app = await hotel.signedIn(ana, { width: 320 });
  const card = (name) => app.control(name, "group");
  await app.loseSignal();
  await app.tap("Open the steps of Room 101");
  await app.control("Bins emptied", "checkbox").tap();
  await app.fill({ "Minibar (°F)": "55", "What did you do about it?": "Turned it down" });
  await app.shoot("Take photo: The bed");
  await app.see("3 of 3 answered");
  await app.tap("Mark complete", "Confirm", "Back", "Your reports");
  await app.see("Minibar: 55 °F");
  await app.tap("Back", "Report a problem");
  await app.shoot("Take photo");
  await app.control("Photo 1", "img").waitFor();
  await app.tap("Send report", /Open unsent work$/);

  await server.ok(maria, `PATCH /tasks/${task.id}`, { title: "Room 102" });
  // The app sends no report or photo that the server refuses, so they are spoiled on their way.
  await app.context.route(/\/(problems|task-photos\/[\w-]+)$/, (route) =>
    route.fallback({ postData: "{}" }),
  );
  await app.context.setOffline(false);
  await app.see("2 photos did not reach your manager.");
  await card("Room 101").getByText("Minibar: 55 °F").waitFor();
  await card("Problem report").scrollIntoViewIfNeeded();
  await card("Problem report").getByRole("img", { name: "Photo 1" }).waitFor();
  await expectAccessible(app.page);
  expect(await misfitsOf(app.page)).toEqual([]);
  await card("Problem report").getByRole("button", { name: "Dismiss" }).tap();
  await app.see(/^What you entered for it, and any photos, will be deleted/);
});
