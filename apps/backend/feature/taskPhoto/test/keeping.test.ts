import { randomUUID } from "node:crypto";
import { rmSync, utimesSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import { DAY_MS } from "@shiftpoints/rules";
import { beforeEach, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { type Manager, PASSWORD, type Person, START } from "../../../test/testBackend";
import { answering, filesIn, filesOf, JPEG, PHOTO_STEP, workWithPhoto } from "./photoKit";

const api = await suiteBackend();
const { folder } = api.photos;
let maria: Manager;
let ana: Person;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
  rmSync(folder, { recursive: true, force: true });
});

const read = async (person, id) => outcome(await api.call(person, `GET /task-photos/${id}`));
const usedBytes = async () => (await api.ok(maria, "GET /team")).photos.usedBytes;

async function nightAfter(days: number) {
  api.clock.advance(days * DAY_MS);
  await api.rows(`update tokens set used_at = to_timestamp(${api.clock.now() / 1000})`);
  // As two processes do.
  await Promise.all([api.nightlyJobs.removeExpiredPhotos(), api.nightlyJobs.removeExpiredPhotos()]);
}

test("by default work keeps its photos for good; unused ones and abandoned drafts go", async () => {
  const { id } = await workWithPhoto(api, maria, ana);
  const unused = randomUUID();
  await api.ok(ana, `PUT /task-photos/${unused}`, JPEG);
  const draft = join(folder, "arriving", "killed.sent");
  writeFileSync(draft, JPEG);
  utimesSync(draft, new Date(START), new Date(START));
  const both = await usedBytes();

  await nightAfter(29);
  expect(filesIn(folder)).toEqual(filesOf(id, unused));
  await nightAfter(4000);
  expect(filesIn(folder)).toEqual(filesOf(id));
  expect([await read(maria, id), await usedBytes()]).toEqual(["200", both / 2]);
});

test("a chosen time deletes what it said it would, and spares what awaits a manager", async () => {
  const ben = await api.hire(maria, "Ben");
  const other = await api.team();
  const theirs = await workWithPhoto(api, other.maria, other.ana);
  const old = await workWithPhoto(api, maria, ana);
  const unchecked = await workWithPhoto(api, maria, ana, { needsCheck: true });
  const flagged = await workWithPhoto(api, maria, ana);
  await api.ok(ana, `POST /tasks/${flagged.task.id}/flag`, { reason: "mistake" });
  const leak = randomUUID();
  const problem = await api.ok(ana, "POST /problems", { photoIds: [leak] });
  await api.ok(ana, `PUT /task-photos/${leak}`, JPEG);
  await nightAfter(31);
  const recent = await workWithPhoto(api, maria, ana);
  const each = (await usedBytes()) / 5;

  expect(await api.ok(maria, "GET /company/old-photos?days=30")).toEqual({
    photos: 1,
    bytes: each,
  });
  expect(await api.ok(maria, "GET /company/old-photos?days=90")).toEqual({ photos: 0, bytes: 0 });
  expect((await api.call(maria, "PATCH /company", { keepPhotosDays: 0 })).status).toBe(400);
  await api.ok(maria, "PATCH /company", { keepPhotosDays: 30 });
  expect(await api.ok(maria, "PATCH /company", { name: "Inn" })).toMatchObject({
    keepPhotosDays: 30,
  });
  await nightAfter(0);

  await api.ok(ana, `PUT /task-photos/${old.id}`, JPEG);
  expect([await read(maria, old.id), await read(ben, old.id)]).toEqual([
    "404 photo_removed",
    "404 not_found",
  ]);
  expect(filesIn(folder)).toEqual(filesOf(theirs.id, unchecked.id, flagged.id, leak, recent.id));

  await api.ok(maria, `POST /tasks/${unchecked.task.id}/check`, { passed: true });
  await api.ok(maria, `DELETE /tasks/${flagged.task.id}/flag`);
  await api.ok(maria, `POST /problems/${problem.id}/close`);
  await nightAfter(1);
  expect(await usedBytes()).toBe(each);

  await api.ok(maria, "PATCH /company", { keepPhotosDays: null });
  await nightAfter(100);
  expect(filesIn(folder)).toEqual(filesOf(theirs.id, recent.id));
});

test("thousands of old photos go in one night", async () => {
  const { id } = await workWithPhoto(api, maria, ana);
  const before = await usedBytes();
  await api.rows(`insert into task_photos (id, company_id, taker_id, bytes, created_at, stored_at)
    select gen_random_uuid(), '${maria.company.id}', '${ana.userId}', 10, '2020-01-01', '2020-01-01'
    from generate_series(1, 2100)`);
  await api.rows("update task_photo_totals set bytes = bytes + 21000");

  await nightAfter(0);

  expect(await api.rows("select id from task_photos")).toEqual([{ id }]);
  expect(await usedBytes()).toBe(before);
});

test("deleting an account deletes her photos, and closing the company the rest", async () => {
  const ben = await api.hire(maria, "Ben");
  const [anas, bens] = [await workWithPhoto(api, maria, ana), await workWithPhoto(api, maria, ben)];
  const toCome = randomUUID();
  await api.complete(ben, await api.assign(maria, ben, PHOTO_STEP), answering(toCome));

  await api.ok(ana, "DELETE /me", { password: PASSWORD });
  await api.ok(ben, "POST /me/leave");
  expect([await read(maria, anas.id), await read(maria, bens.id)]).toEqual([
    "404 photo_removed",
    "200",
  ]);
  expect(filesIn(folder)).toEqual(filesOf(bens.id));

  await api.ok(maria, "POST /me/leave");
  await api.ok(ben, `PUT /task-photos/${toCome}`, JPEG);
  expect(filesIn(folder)).toEqual([]);
});
