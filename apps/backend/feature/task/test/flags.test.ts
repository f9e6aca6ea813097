import { DAY_MS, HOUR_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";

const api = await suiteBackend();

const flag = (person, { id }, fields = {}) =>
  api.call(person, `POST /tasks/${id}/flag`, { reason: "no_access", ...fields });
const flagOf = async (person, { id }) => (await api.ok(person, `GET /tasks/${id}`)).flag;
const kindsOf = async (person, { id }) =>
  (await api.ok(person, `GET /tasks/${id}/history`)).events.map(({ kind }) => kind);

async function inboxOf(person) {
  const installationId = person.userId;
  await api.ok(person, "PUT /devices", { installationId, platform: "web", pushHandle: "h" });
  return async () => (await api.ok(person, `GET /pushes?installationId=${installationId}`)).pushes;
}

test("a flag changes no status and no figure, and keeps its own time", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  api.clock.advance(2 * HOUR_MS);
  const before = await api.ok(ana, "GET /days/2027-01-06");

  const at = "2027-01-06T10:00:00.000Z";
  const { body } = await flag(ana, task, { note: " Do not disturb ", flaggedAt: at });

  const flagged = { reason: "no_access", note: "Do not disturb", at };
  expect(body.task).toMatchObject({ status: "assigned", flag: flagged });
  expect(body.day).toEqual({ ...before, tasks: [body.task], revision: before.revision + 1 });
  expect(await api.ok(ana, "GET /days/2027-01-06")).toEqual(body.day);
});

test.each([
  ["completed", "ana", "POST /complete", {}],
  ["flag_withdrawn", "ana", "DELETE /flag", undefined],
  ["flag_dismissed", "maria", "DELETE /flag", undefined],
  ["reopened", "maria", "POST /reopen", {}],
  ["edited", "maria", "PATCH ", { date: "2027-01-07" }],
])(
  "a flag ends when its task is %s, and its tap cannot bring it back",
  async (kind, who, route, body) => {
    const people = await api.team();
    const { maria, ana } = people;
    const task = await api.assign(maria, ana);
    await flag(ana, task, { actionId: "tap" });

    await api.ok(people[who], route.replace(" ", ` /tasks/${task.id}`), body);
    expect(outcome(await flag(ana, task, { actionId: "tap" }))).toBe("200");

    expect(await flagOf(maria, task)).toBeNull();
    expect(await kindsOf(maria, task)).toEqual(["assigned", "flagged", kind]);
  },
);

test("a flag outlasts an edit and the deadline, but not a reassignment", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  await flag(ana, task);
  await api.ok(maria, `PATCH /tasks/${task.id}`, { points: 5 });
  api.clock.advance(DAY_MS);
  expect(await flagOf(maria, task)).toMatchObject({ reason: "no_access" });

  await api.ok(maria, `PATCH /tasks/${task.id}`, { assigneeId: maria.userId });
  expect(await flagOf(maria, task)).toBeNull();
});

test("a withdrawal that is sent again, or a dismissal from an old screen, leaves a later flag", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  const first = (await flag(ana, task)).body.task;
  const route = `DELETE /tasks/${task.id}/flag`;
  await api.ok(ana, `${route}?actionId=undo`);
  await flag(ana, task, { reason: "broken" });

  await api.ok(ana, `${route}?actionId=undo`);
  const stale = await api.call(maria, `${route}?seenUpdatedAt=${first.updatedAt}`);

  expect(outcome(stale)).toBe("409 task_changed");
  expect(await flagOf(ana, task)).toMatchObject({ reason: "broken" });
});

test("a task that is completed, excused or no longer as it was seen takes no flag", async () => {
  const { maria, ana } = await api.team();
  const [done, excused, rewritten] = await Promise.all([1, 2, 3].map(() => api.assign(maria, ana)));
  await api.complete(ana, done);
  await api.ok(maria, `POST /tasks/${excused.id}/excuse`);

  expect(outcome(await flag(ana, done))).toBe("409 task_completed");
  expect((await flag(ana, excused)).body.error.reason).toBe("excused");
  const seen = { title: "Another job" };
  expect((await flag(ana, rewritten, { seen })).body.error.reason).toBe("rewritten");
});

test("every other manager gets one push, for as long as the flag stands", async () => {
  const { maria, ana } = await api.team();
  const ben = await api.hire(maria, "Ben");
  const task = await api.assign(maria, ana);
  const [marias, bens] = [await inboxOf(maria), await inboxOf(ben)];

  await flag(ana, task, { note: "Do not disturb", actionId: "tap" });
  await flag(ana, task, { note: "Do not disturb", actionId: "tap" });

  const pushes = await marias();
  expect(pushes).toMatchObject([{ kind: "newTask", about: "flagged", taskId: task.id }]);
  expect(`${pushes[0].title}: ${pushes[0].body}`.replace(/\p{Cf}/gu, "")).toBe(
    "Ana flagged a task: Clean room 101 · No access · “Do not disturb”",
  );
  expect(await api.rows("select from pushes where kind = 'flagged'")).toHaveLength(1);
  expect(await bens()).toEqual([]);

  await api.ok(ana, `DELETE /tasks/${task.id}/flag`);
  expect(await marias()).toEqual([]);
});

test("a flag is stored with its push or not at all, so sending it again tells the manager", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  const marias = await inboxOf(maria);

  await api.rows("alter table pushes add constraint broken check (kind <> 'flagged')");
  const sending = api.ok(ana, `POST /tasks/${task.id}/flag`, { reason: "broken", actionId: "tap" });
  await expect(
    sending.finally(() => api.rows("alter table pushes drop constraint broken")),
  ).rejects.toThrow("answered 500");
  expect(await flagOf(maria, task)).toBeNull();

  await flag(ana, task, { reason: "broken", actionId: "tap" });
  expect(await marias()).toMatchObject([{ about: "flagged" }]);
});

test("work that arrives too late is refused, and its note reaches the manager as a flag, once", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  const work = { note: "Leak under sink!", completedAt: task.givenAt, actionId: "tap" };
  api.clock.advance(15 * DAY_MS);
  const marias = await inboxOf(maria);

  const first = await api.call(ana, `POST /tasks/${task.id}/complete`, work);
  const again = await api.call(ana, `POST /tasks/${task.id}/complete`, work);

  expect(first.body.error).toMatchObject({
    reason: "too_late",
    task: { status: "missed", flag: { reason: "did_it", note: "Leak under sink!" } },
  });
  expect(again.body).toEqual(first.body);
  expect(await kindsOf(maria, task)).toEqual(["assigned", "flagged"]);
  expect(await marias()).toMatchObject([{ about: "flagged" }]);
});

test("a flag that waited on the phone has its own time in the history too", async () => {
  const { maria, ana } = await api.team();
  const { id } = await api.assign(maria, ana);
  const flaggedAt = "2027-01-06T09:30:00.000Z";
  api.clock.set("2027-01-06T12:00:00Z");
  const { task } = await api.ok(ana, `POST /tasks/${id}/flag`, { reason: "other", flaggedAt });

  const { events } = await api.ok(maria, `GET /tasks/${id}/history`);
  expect([task.flag.at, events.at(-1).flaggedAt]).toEqual([flaggedAt, flaggedAt]);
});
