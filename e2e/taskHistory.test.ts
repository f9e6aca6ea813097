import { test } from "vitest";

import { expectAccessible, startTestServer } from "./setup";
import { openApp } from "./setup/steps";

test("the assignee reads a task's history, with the note that a reopening cleared", async () => {
  const server = await startTestServer();
  const maria = await server.createCompany();
  const ana = await server.hire(maria);
  const task = await server.assign(maria, ana);
  await server.ok(maria, `PATCH /tasks/${task.id}`, { title: "Clean room 102", points: 5 });
  const app = await openApp(server);
  await app.signIn(ana);
  await app.tap(/^Clean room 102, /);

  await app.loseSignal();
  await app.tap("Show history");
  await app.see(/^The history couldn't be loaded\./);
  await app.context.setOffline(false);
  await app.see("To Ana, for Wed 6 Jan");
  await app.see("Title: from “Clean room 101” to “Clean room 102”\nPoints: from 20 to 5");

  await server.complete(ana, task, { note: "Tap is dripping" });
  await server.ok(maria, `POST /tasks/${task.id}/reopen`, { reason: "Wrong room" });
  await app.page.reload();
  await app.see("Completed by Ana");
  await app.see(/Note: Tap is dripping$/);
  await app.see("Reopened by Maria");
  await app.see("5 points taken back\nReason: Wrong room");
  await expectAccessible(app.page);
});
