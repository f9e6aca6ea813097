import { workWithPhoto } from "@shiftpoints/backend/feature/taskPhoto/test/photoKit";
import { runSql } from "@shiftpoints/backend/test/postgres";
import { copyMigratedDatabase } from "@shiftpoints/backend/test/sharedPostgres";
import { expect, onTestFinished, test } from "vitest";

import { expectAccessible } from "./setup";
import { openAsManager } from "./setup/steps";

test("a manager is warned before the room for photos is full, and chooses how long to keep them", async () => {
  const { url, drop } = await copyMigratedDatabase();
  onTestFinished(drop);
  const { app, server, maria, ana } = await openAsManager(
    undefined,
    {},
    { env: { DATABASE_URL: url } },
  );
  const keepDays = async () => (await server.ok(maria, "GET /me")).company.keepPhotosDays;

  await app.tap("Company");
  await app.field("Company name").waitFor();
  expect(await app.text("Keep photos").count()).toBe(0);
  await app.tap("Back");

  await workWithPhoto(server, maria, ana);
  await runSql(
    url,
    "update task_photos set created_at = '2026-09-01'",
    "update task_photo_totals set bytes = 4.26e9",
  );
  await app.tap("Refresh");
  await app.see(/^Photos take 4\.2 GB of your company's 5 GB\. Once that is full/);
  await expectAccessible(app.page);

  await app.tap("Choose how long to keep photos");
  await app.see("No photo is deleted for its age.");
  await app.control("90 days", "radio").tap();
  await app.see(/^Each night, photos older than 90 days are deleted/);
  await expectAccessible(app.page);
  await app.tap("Save");
  await app.see(/^1 photo \(0\.1 MB\) is that old already/);
  expect(await keepDays()).toBeNull();

  await app.tap("Confirm");
  await app.see("Company saved.");
  expect(await keepDays()).toBe(90);
});
