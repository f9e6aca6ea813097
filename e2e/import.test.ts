import { readFileSync } from "node:fs";

import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { openAsManager } from "./setup/steps";

const PASTE = "Or paste cells, with their header";
const cells = (minutes: number) =>
  "assignee\ttitle\tdate\tstart\tminutes\tpoints\ttype\n" +
  `Ana\tLobby\t03/04/2027\t9 AM\t30\t20\tcleaning\nAna\tStairs\t03/04/2027\t10:00\t${minutes}\t5\tGeneral`;

test("pasted cells are checked, asked about, kept while offline and then imported", async () => {
  const { app, server, ana } = await openAsManager();
  await app.tap("Import tasks");
  await app.fill({ [PASTE]: cells(2) });
  await app.tap("Preview", "Day, then month");
  await app.see(/^1 error\./);
  await app.see("Row 3, minutes");
  await expectAccessible(app.page);

  await app.fill({ [PASTE]: cells(20) });
  await app.tap("Preview", "Day, then month");
  await app.see("Ana · Sat 3 Apr, 09:00 · Cleaning · 30 min · 20 points");
  await app.context.setOffline(true);
  await app.tap("Import 2 tasks");
  await app.see(/^This needs a connection/);
  await app.context.setOffline(false);
  await app.tap("Import 2 tasks");

  await app.see("2 tasks imported");
  expect((await server.ok(ana, "GET /days/2027-04-03")).tasks).toHaveLength(2);
});

test("the sample imports as it is, once", async () => {
  const { app } = await openAsManager();
  await app.tap("Import tasks");
  const [download] = await Promise.all([
    app.page.waitForEvent("download"),
    app.tap("Get a sample"),
  ]);
  const file = {
    name: "mine.csv",
    mimeType: "text/csv",
    buffer: readFileSync(await download.path()),
  };
  async function choose() {
    const [chooser] = await Promise.all([
      app.page.waitForEvent("filechooser"),
      app.tap("Choose a file"),
    ]);
    await chooser.setFiles(file);
  }

  await choose();
  await app.tap("Import 1 task");
  await app.see("1 task imported");
  await choose();

  await app.see("0 new tasks · 1 already there");
});
