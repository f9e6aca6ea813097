import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { openAsManager } from "./setup/steps";

test("at a desk the rail stays on every screen, leads to the tools, and loses no typing", async () => {
  const { app } = await openAsManager(undefined, { width: 1000, height: 700 });
  const marked = () => app.page.getByRole("tab", { selected: true }).allInnerTexts();

  for (const name of ["Routines", "Reports", "Today", "Rota"]) {
    await app.openTab(name);
    await app.control(name, "heading").waitFor();
    await expect.poll(marked).toEqual([name]);
    expect(await misfitsOf(app.page)).toEqual([]);
  }
  await app.page.reload();
  await app.see("Ana");
  await expect.poll(marked).toEqual(["Rota"]);
  await expectAccessible(app.page);

  await app.openTab("Team");
  await app.tap("Assign task");
  await app.fill({ Title: "Lobby" });
  await app.openTab("Week");
  await app.tap("Cancel");
  expect(await app.field("Title").inputValue()).toBe("Lobby");
  await app.openTab("Week");
  await app.tap("Confirm");
  await expect.poll(marked).toEqual(["Week"]);

  await app.page.goto("");
  await app.control("Week", "heading").waitFor();
  await expect.poll(marked).toEqual(["Week"]);
  await app.page.setViewportSize({ width: 999, height: 700 });
  await expect.poll(() => app.page.getByRole("tab").count()).toBe(5);
});
