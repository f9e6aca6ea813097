import { randomUUID } from "node:crypto";

import { LIMITS } from "@shiftpoints/contract";
import { MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { beforeEach, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { type Manager, type Person, START } from "../../../test/testBackend";
import { answering, JPEG, PHOTO_STEP, workWithPhoto } from "./photoKit";

const api = await suiteBackend();
let maria: Manager;
let ana: Person;
let ben: Person;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
  ben = await api.hire(maria, "Ben");
});

const send = async (person, id) => outcome(await api.call(person, `PUT /task-photos/${id}`, JPEG));
const seenBy = (id, ...people) =>
  Promise.all(
    people.map(async (person) => outcome(await api.call(person, `GET /task-photos/${id}`))),
  );
const complete = (person, task, fields) =>
  api.call(person, `POST /tasks/${task.id}/complete`, fields);

/** The time of a tap that stays on the phone for now. */
function tapOffline() {
  api.clock.advance(2 * MINUTE_MS);
  return toInstant(api.clock.now() - MINUTE_MS);
}

test("a completion does not wait for its photo, which only those who see the task hear of", async () => {
  const people = [ana, maria, ben, await api.createCompany()];
  const id = randomUUID();
  await api.complete(ana, await api.assign(maria, ana, PHOTO_STEP), answering(id));

  const hidden = ["404 not_found", "404 not_found"];
  expect(await seenBy(id, ...people)).toEqual([
    "404 photo_to_come",
    "404 photo_to_come",
    ...hidden,
  ]);
  expect(await send(ben, id)).toBe("409 id_taken");
  expect(await send(ana, id)).toBe("204");
  expect(await seenBy(id, ...people)).toEqual(["200", "200", ...hidden]);
});

test("a photo that came first is her own until work names it, and stays in view after a reopening", async () => {
  const task = await api.assign(maria, ana, PHOTO_STEP);
  const id = randomUUID();
  await send(ana, id);
  expect(await seenBy(id, ana, maria)).toEqual(["200", "404 not_found"]);

  const tap = { ...answering(id), actionId: "tap" };
  await api.complete(ana, task, tap);
  await api.ok(maria, `POST /tasks/${task.id}/reopen`);
  expect(outcome(await complete(ana, task, tap))).toBe("409 task_changed");
  expect(await seenBy(id, ana, maria)).toEqual(["200", "200"]);
});

test("a colleague's or another company's photo is no proof, whether it has arrived or not", async () => {
  const [held, theirs] = [randomUUID(), randomUUID()];
  const { id: arrived } = await workWithPhoto(api, maria, ben);
  await api.complete(ben, await api.assign(maria, ben, PHOTO_STEP), answering(held));
  await send(await api.createCompany(), theirs);
  const task = await api.assign(maria, ana, PHOTO_STEP);
  const before = await api.dump();

  for (const id of [arrived, held, theirs]) {
    expect(outcome(await complete(ana, task, answering(id)))).toBe("422 proof_missing");
    expect(outcome(await api.call(ana, "POST /problems", { photoIds: [id] }))).toBe(
      "422 proof_missing",
    );
  }
  expect(await api.dump()).toEqual(before);
});

test("of two people who name one new id at once, one has it", async () => {
  const id = randomUUID();
  const tasks = [
    await api.assign(maria, ana, PHOTO_STEP),
    await api.assign(maria, ben, PHOTO_STEP),
  ];
  const answers = await Promise.all(
    [ana, ben].map((person, at) => complete(person, tasks[at], answering(id))),
  );

  expect(answers.map(outcome).sort()).toEqual(["200", "422 proof_missing"]);
});

test("work that is refused or repeated holds no id", async () => {
  const { task: done } = await workWithPhoto(api, maria, ana);
  const tomorrows = await api.assign(maria, ana, { ...PHOTO_STEP, date: "2027-01-07" });
  const bens = await api.assign(maria, ben, PHOTO_STEP);
  const before = await api.dump();

  const answers = [];
  for (const task of [done, tomorrows, bens, { id: randomUUID() }]) {
    answers.push((await complete(ana, task, answering(randomUUID()))).status);
  }
  expect(answers).toEqual([200, 422, 409, 409]);
  expect(await api.dump()).toEqual(before);
});

test.each([
  ["complete", (at) => ({ completedAt: at })],
  ["flag", (at) => ({ reason: "did_it", flaggedAt: at })],
])(
  "a removed member's %s keeps her own photo, and she can send that one alone",
  async (action, tapped) => {
    const steps = [...PHOTO_STEP.steps, { id: "bath", kind: "photo", label: "The bath" }];
    const task = await api.assign(maria, ana, { steps });
    const { id: bens } = await workWithPhoto(api, maria, ben);
    const at = tapOffline();
    await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });

    const [own, stray] = [randomUUID(), randomUUID()];
    const results = [
      { stepId: "bed", photoId: own },
      { stepId: "bath", photoId: bens },
      { stepId: "none", photoId: stray },
    ];
    const { body } = await api.call(ana, `POST /tasks/${task.id}/${action}`, {
      results,
      ...tapped(at),
    });
    expect(body.error).toMatchObject({ code: "membership_inactive", flagged: true });
    expect((await api.ok(maria, `GET /tasks/${task.id}`)).flag.results).toEqual([results[0]]);

    expect([await send(ana, own), await send(ana, own)]).toEqual(["204", "204"]);
    expect(await send(ana, stray)).toBe("403 membership_inactive");
    expect(await seenBy(own, maria, ben)).toEqual(["200", "404 not_found"]);
  },
);

test("a photo sent after she has moved on goes to the company of its work", async () => {
  const id = randomUUID();
  await api.complete(ana, await api.assign(maria, ana, PHOTO_STEP), answering(id));
  await api.ok(ana, "POST /me/leave");
  const next = await api.createCompany();
  await api.ok(ana, "POST /join", await api.ok(next, "POST /invites"));

  expect(await send(ana, id)).toBe("204");
  expect(await seenBy(id, maria, next, ana)).toEqual(["200", "404 not_found", "404 not_found"]);
  const there = await api.assign(next, ana, PHOTO_STEP);
  expect(outcome(await complete(ana, there, answering(id)))).toBe("422 proof_missing");
});

test("a problem's photo is for its reporter and the managers", async () => {
  const id = randomUUID();
  await api.ok(ana, "POST /problems", { photoIds: [id] });
  expect(await seenBy(id, maria)).toEqual(["404 photo_to_come"]);
  await send(ana, id);

  expect(await seenBy(id, ana, maria, ben)).toEqual(["200", "200", "404 not_found"]);
});

test("only so many ids a day can be held for photos that do not come", async () => {
  const task = await api.assign(maria, ana, PHOTO_STEP);
  await api.rows(`insert into task_photos (id, company_id, taker_id, created_at)
    select gen_random_uuid(), '${maria.company.id}', '${ana.userId}', '${START}'
    from generate_series(1, ${LIMITS.photosToComePerDay})`);
  await api.rows("insert into task_photo_uses select id, gen_random_uuid() from task_photos");
  const tap = answering(randomUUID());
  expect(outcome(await complete(ana, task, tap))).toBe("429 too_many_tries");

  await send(ana, (await api.rows("select id from task_photos limit 1"))[0].id);
  expect(outcome(await complete(ana, task, tap))).toBe("200");
});
