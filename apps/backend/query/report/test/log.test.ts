import { randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";

import { read } from "@e965/xlsx";
import { LIMITS } from "@shiftpoints/contract";
import { DAY_MS, HOUR_MS } from "@shiftpoints/rules";
import sharp from "sharp";
import { expect, test } from "vitest";

import { answers, FRIDGE, STEPS } from "../../../feature/task/test/kitchen";
import { JPEG } from "../../../feature/taskPhoto/test/photoKit";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createLogKitchen, textOf, WEEK } from "./logKit";

const api = await suiteBackend();

test("both forms say who, when, each step, a bad reading with its note, and each check", async () => {
  const { maria, ana, printed, rows, settle, tickOffline } = await createLogKitchen(api);
  const task = await api.assign(maria, ana, { title: "Fridges", steps: STEPS, needsCheck: true });
  const send = tickOffline(ana, task, { results: answers(55), note: "Moved the milk" });
  api.clock.advance(HOUR_MS);
  await send();
  await settle("pass", [task]);
  api.clock.advance(HOUR_MS);
  await settle("sendBack", [task], "Again");
  await api.complete(ana, task, { results: answers(41) });

  const fridges = `6 Jan 2027 09:00 Fridges ${task.typeName}`;
  expect(await printed()).toEqual([
    `${fridges} Done, then sent back Ana 6 Jan 2027, 09:01 ` +
      "Checked and passed Maria 6 Jan 2027, 10:02 Checked and sent back Maria 6 Jan 2027, 11:02 " +
      "Fridge: 55 °F (range: 33 °F to 41 °F) Out of range Door shut: Yes Note: Moved the milk",
    `${fridges} Done Ana 6 Jan 2027, 11:02 Fridge: 41 °F (range: 33 °F to 41 °F) Door shut: Yes`,
  ]);
  const [first, ...others] = await rows();
  expect(first).toEqual({
    date: "2027-01-06",
    start: "09:00",
    title: "Fridges",
    type: task.typeName,
    status: "Done, then sent back",
    name: "Ana",
    "done at": "2027-01-06 09:01",
    step: "Fridge",
    answer: "Out of range",
    reading: "55",
    unit: "°F",
    lowest: "33",
    highest: "41",
    note: "Moved the milk",
    "passed by": "Maria",
    "passed at": "2027-01-06 10:02",
    "sent back by": "Maria",
    "sent back at": "2027-01-06 11:02",
    "time zone": "UTC",
    company: "Hotel Demo",
    "report from": "2027-01-04",
    "report to": "2027-01-10",
    "report made": "2027-01-06 11:02",
  });
  expect(others.map(({ answer }) => answer)).toEqual(["Yes", "In range", "Yes"]);
});

test("what was not done, or has no proof, says so in the order of the day", async () => {
  const { maria, ana, ben, cleo, rows, page, settle, save, setDay } = await createLogKitchen(api);
  const assign = (start, person, fields = {}) =>
    api.assign(maria, person, { start, steps: STEPS, ...fields });
  await assign("02:00", ben, { overnight: true });
  await assign("09:00", ana, { date: "2027-01-08" });
  await assign("10:00", ben);
  await settle("excuse", [await assign("11:00", ana)]);
  const credited = await assign("12:00", ben);
  await api.ok(ben, `POST /tasks/${credited.id}/flag`, { reason: "did_it" });
  await settle("credit", [credited]);
  const disowned = await assign("13:00", ana, { steps: [] });
  await api.complete(ana, disowned);
  await api.ok(ana, `POST /tasks/${disowned.id}/flag`, { reason: "mistake" });
  await setDay(cleo, "2027-01-06", { away: true });
  await save([cleo], { until: "2027-01-06" });
  api.clock.advance(DAY_MS);

  expect((await rows()).map((row) => [row.date, row.status, row.name, row.answer])).toEqual([
    ["2027-01-06", "Missed", "Ben", undefined],
    ["2027-01-06", "Not done, excused", "Ana", undefined],
    ["2027-01-06", "Credited on the employee's word, no proof", "Ben", "No answer"],
    ["2027-01-06", "Credited on the employee's word, no proof", "Ben", "No answer"],
    ["2027-01-06", "Marked done by mistake", "Ana", undefined],
    ["2027-01-06", "Not done, nobody assigned", undefined, undefined],
    ["2027-01-07", "Not done yet", "Ben", undefined],
  ]);
  expect(textOf(await page())).toMatch(/Missed: 1 .* Readings out of range: 0 End of the log\.$/);
  expect(textOf(await page("from=2027-01-08&to=2027-01-08"))).toContain("There are no such tasks");
});

test("it holds no address, description, points, reason, check's note or word to a manager", async () => {
  const { maria, ana, page, rows, settle } = await createLogKitchen(api);
  const namesake = await api.hire(maria, "Ana");
  const note = "Alarm code";
  const fields = { description: note, points: 97, steps: STEPS, needsCheck: true };
  const task = await api.assign(maria, ana, fields);
  await api.complete(ana, task, { results: answers(55), note: "Moved the milk" });
  const [problem] = (await api.ok(maria, "GET /problems")).problems;
  await api.ok(maria, `POST /problems/${problem.id}/close`, { note });
  await settle("sendBack", [task], note);
  await api.complete(ana, task, { results: answers(), note });
  await api.ok(maria, `POST /tasks/${task.id}/check`, { passed: true, note });
  await api.ok(maria, `POST /tasks/${task.id}/reopen`, { reason: note });
  await api.ok(ana, `POST /tasks/${task.id}/flag`, { reason: "broken", note });
  await settle("excuse", [await api.assign(maria, namesake, fields)], note);

  for (const text of [textOf((await page()).split("<body>")[1]), JSON.stringify(await rows())]) {
    expect(text).not.toMatch(/Alarm|@|\b97\b|point/i);
    expect(text).toContain("Moved the milk");
    for (const { userId } of [ana, namesake]) expect(text).toContain(`Ana (#${userId.slice(-4)})`);
  }
  expect(await page()).not.toMatch(/Alarm|example\.com/);
});

test("the page holds the small picture, and tells of one that is to come, removed or lost", async () => {
  const { maria, ana, page, printed, rows } = await createLogKitchen(api);
  const steps = ["Bed", "Bath", "Desk"].map((label) => ({ id: label, kind: "photo", label }));
  const results = steps.map(({ id }) => ({ stepId: id, photoId: randomUUID() }));
  await api.complete(ana, await api.assign(maria, ana, { steps }), { results });
  const [bed, bath] = results.map(({ photoId }) => photoId);
  for (const id of [bed, bath]) await api.ok(ana, `PUT /task-photos/${id}`, JPEG);
  await api.rows(`update task_photos set removed_at = created_at where id = '${bath}'`);

  const sources = [...(await page()).matchAll(/(?:src|href)="([^"]*)"/g)].map(([, each]) => each);
  expect(sources).toEqual([expect.stringMatching(/^data:image\/jpeg;base64,/)]);
  const shown = sharp(Buffer.from(sources[0].split(",")[1], "base64"));
  expect(await shown.metadata()).toMatchObject({ width: 320, height: 240 });
  expect((await rows()).map(({ answer }) => answer)).toEqual([
    "Photo taken",
    "Photo removed",
    "Photo still to come",
  ]);

  await rm(api.photos.folder, { recursive: true });
  expect((await printed())[0]).toContain(
    "Bed: Photo not found Bath: Photo removed Desk: Photo still to come",
  );
});

test("a deleted account leaves her readings and ticks, but no name, note or photo", async () => {
  const { maria, ana, printed } = await createLogKitchen(api);
  const steps = [...STEPS, { id: "dial", kind: "photo", label: "Dial" }];
  const photoId = randomUUID();
  const results = [...answers(55), { stepId: "dial", photoId }];
  await api.complete(ana, await api.assign(maria, ana, { steps }), { results, note: "Mine" });
  await api.ok(ana, `PUT /task-photos/${photoId}`, JPEG);
  await api.ok(ana, "DELETE /me", { password: ana.password });

  expect(await printed()).toEqual([
    expect.stringMatching(
      /Done Former member .* Fridge: 55 °F .* Out of range Door shut: Yes Dial: Photo removed$/,
    ),
  ]);
});

test("it can be narrowed to a type and to tasks with steps, and is of one company", async () => {
  const { maria, ana, rows, page } = await createLogKitchen(api);
  const other = await api.team();
  const theirs = await api.assign(other.maria, other.ana, { steps: STEPS });
  await api.complete(other.ana, theirs, { results: answers(55), note: "Theirs" });
  const { id: typeId, name } = maria.taskTypes[1];
  await api.assign(maria, ana, { title: "a" });
  await api.assign(maria, ana, { title: "b", steps: STEPS });
  await api.assign(maria, ana, { title: "c", typeId });
  await api.assign(maria, ana, { title: "d", typeId, steps: STEPS });
  const titles = async (query) => (await rows(`${WEEK}&${query}`)).map((row) => row.title).join("");

  expect(await titles("withSteps=false")).toBe("abcd");
  expect(await titles("withSteps=true")).toBe("bd");
  expect(await titles(`typeId=${typeId}`)).toBe("cd");
  expect(await titles(`typeId=${typeId}&withSteps=true`)).toBe("d");
  expect(textOf(await page(`${WEEK}&typeId=${typeId}&withSteps=true`))).toContain(
    `Only tasks of the type “${name}” are listed. Only tasks with steps are listed.`,
  );
  const ask = async (query) =>
    outcome(await api.call(maria, `GET /reports/log.html?${WEEK}&${query}`));
  expect(await ask(`typeId=${theirs.typeId}`)).toBe("404 not_found");
  expect(await ask("typeId=fridges")).toBe("400 invalid_request");
  expect(await ask("withSteps=perhaps")).toBe("400 invalid_request");
});

test("it follows the reader's language and formats, and the zone that the company had", async () => {
  const { maria, ana, rows } = await createLogKitchen(api);
  const task = await api.assign(maria, ana, { start: "14:00", steps: [FRIDGE] });
  await api.complete(ana, task, { results: answers(41.0004), note: "Casi" });
  api.clock.advance(HOUR_MS);
  await api.ok(maria, "PATCH /company", { timeZone: "Europe/Madrid" });
  async function readIn(tag) {
    const headers = { "accept-language": tag };
    const answer = await api.call(maria, `GET /reports/log.html?${WEEK}`, undefined, headers);
    expect(answer.headers.get("content-type")).toBe("text/html; charset=utf-8");
    expect(answer.headers.get("content-disposition")).toMatch(/^attachment; .*01-10\.html"$/);
    return textOf(String(answer.body));
  }

  expect(await readIn("en-US-u-hc-h12")).toMatch(
    /Jan 4–10, 2027 · Made on Jan 6, 2027, 11:00 AM .* 2:00 PM .* 9:00 AM \(UTC\) Fridge: 41\.0004 °F/,
  );
  expect(await readIn("es-AR")).toMatch(
    /Hecha Ana 6 .*ene.* 09:00 \(UTC\).* 41,0004 °F.*Fuera de rango/,
  );
  expect(await rows(`${WEEK}&language=es`)).toMatchObject([
    { "hecha el": "2027-01-06 09:00", "zona horaria": "UTC", respuesta: "Fuera de rango" },
  ]);
});

test.each(['"><script>', "=1+1", "{{min}} $t(log)", "012", "_x0041_ &amp;"])(
  "%s stays text wherever a person can type it",
  async (typed) => {
    const { maria, page } = await createLogKitchen(api);
    await api.ok(maria, "PATCH /company", { name: typed });
    const typeId = maria.taskTypes[0].id;
    await api.ok(maria, `PATCH /task-types/${typeId}`, { name: typed });
    const person = await api.hire(maria, typed);
    const steps = [{ ...FRIDGE, label: typed, unit: typed }];
    const task = await api.assign(maria, person, { title: typed, steps });
    await api.complete(person, task, { results: answers(55), note: typed });

    const markup = await page(`${WEEK}&typeId=${typeId}`);
    expect(markup).not.toContain("<script");
    expect(textOf(markup).replaceAll(typed, "X")).toMatch(
      /Work log: X Period.*“X”.* X X Done X .* X: 55 X \(range: 33 X to 41 X\) Out of range Note: X /,
    );
    const book = read(await api.ok(maria, `GET /reports/log.xlsx?${WEEK}`), { dense: true });
    const cells = book.Sheets.log["!data"][1];
    expect(cells.filter(({ t, v, f }) => t === "s" && v === typed && !f)).toHaveLength(7);
    expect(cells).toContainEqual(expect.objectContaining({ t: "n", v: 55 }));
  },
);

/** Copies the only task, and spreads the copies over the 200 days before it. */
const copyTask = (count: number) =>
  api.rows(`
    insert into tasks select copy.* from tasks, generate_series(1, ${count}) n,
      jsonb_populate_record(tasks, jsonb_build_object('id', md5(n::text), 'date', date - 1 - n % 200)) copy`);

const YEAR = "from=2026-01-07&to=2027-01-06";

test("too many tasks are refused before the file begins, and a narrower log is not", async () => {
  const { maria, ana, rows } = await createLogKitchen(api);
  await api.assign(maria, ana);
  await copyTask(LIMITS.tasksPerLog);

  const answer = await api.call(maria, `GET /reports/log.xlsx?${YEAR}`);
  expect(outcome(answer)).toBe("422 log_too_large");
  expect(answer.body.error.message).toMatch(/^A log can hold 20,?000 tasks/);
  expect(await rows(`${YEAR}&withSteps=true`)).toEqual([]);
  expect(await rows()).toHaveLength(201);
});

test("too many photos are refused for the page, but not for the workbook", async () => {
  const { maria, ana } = await createLogKitchen(api);
  const steps = Array.from({ length: 25 }, (_, n) => ({ id: `${n}`, kind: "photo", label: "Bed" }));
  const results = steps.map(({ id }) => ({ stepId: id, photoId: randomUUID() }));
  await api.complete(ana, await api.assign(maria, ana, { steps }), { results });
  await copyTask(LIMITS.photosPerLog / steps.length);
  const ask = async (file) => outcome(await api.call(maria, `GET /reports/${file}`));

  expect(await ask(`log.html?${YEAR}`)).toBe("422 log_too_large");
  expect(await ask("log.html?from=2026-01-07&to=2027-01-05")).toBe("200");
  expect(await ask(`log.xlsx?${YEAR}`)).toBe("200");
});
