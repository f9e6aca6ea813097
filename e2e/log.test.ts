import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";

import { JPEG } from "@shiftpoints/backend/feature/taskPhoto/test/photoKit";
import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { openAsManager } from "./setup/steps";

const steps = [
  { id: "t", kind: "number", label: "Walk-in", unit: "°F", min: 33, max: 41 },
  { id: "p", kind: "photo", label: "Its dial" },
];

async function warmFridge({ server, maria, ana }) {
  const { id: typeId, name: typeName } = maria.taskTypes[1];
  await server.assign(maria, ana, { title: "Room 101", steps });
  await server.assign(maria, ana, { title: "Sweep", typeId });
  const task = await server.assign(maria, ana, {
    title: "Fridges",
    typeId,
    steps,
    needsCheck: true,
  });
  const photoId = randomUUID();
  const results = [
    { stepId: "t", value: 55 },
    { stepId: "p", photoId },
  ];
  await server.complete(ana, task, { results, note: "Moved the milk" });
  await server.ok(ana, `PUT /task-photos/${photoId}`, JPEG);
  await server.ok(maria, `POST /tasks/${task.id}/check`, { passed: false, note: "Alarm code" });
  return { typeName };
}

test("a manager sees what was sent back, prints the fridge log, and takes it as files", async () => {
  const { app, typeName } = await openAsManager(warmFridge, { width: 320 });
  const { page } = app;
  await app.tap("Reports");
  await app.control(/^Ana, 0 done · 0 missed · 3 open · 1 sent back/).waitFor();
  await app.control(/^Maria, 0 done · 0 missed, /).waitFor();
  await app.tap("Log for an inspector or a client");
  expect(await page.locator("#printed").textContent()).toContain("Ana · 1 sent back");
  await app.control(typeName, "radio").tap();
  await app.control("Only tasks with steps", "switch").tap();
  await expectAccessible(page);

  await page.evaluate(() => {
    const notePrinting = ({ target: { contentWindow: frame } }) =>
      frame?.addEventListener("beforeprint", () => {
        const widths = [...frame.document.images].map((image) => image.naturalWidth);
        window.sheet = { text: frame.document.body.textContent, widths };
      });
    document.addEventListener("load", notePrinting, { capture: true });
  });
  await app.tap("Print");
  const printed = await (await page.waitForFunction(() => window.sheet)).jsonValue();
  expect(printed.text).toMatch(/Hotel Demo.*Fridges.*55\s°F.*Out of range.*Moved the milk/s);
  expect(printed.text).not.toMatch(/Room 101|Sweep|Alarm/);
  expect(printed.widths).toEqual([320]);

  for (const [format, content] of [
    ["xlsx", /^PK/],
    ["html", /End of the log/],
  ]) {
    const [file] = await Promise.all([page.waitForEvent("download"), app.tap(`Log ${format}`)]);
    expect(file.suggestedFilename()).toBe(`log-2027-01-04-to-2027-01-10.${format}`);
    expect(readFileSync(await file.path(), "latin1")).toMatch(content);
  }

  await app.tap("Back");
  await expect.poll(() => page.locator("iframe").count()).toBe(0);
});
