import { MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { beforeEach, describe, expect, test, vi } from "vitest";

import { queuePushes } from "../../../ledger/pushQueue";
import { suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";

const deliver = vi.fn();
const api = await suiteBackend({ pushDelivery: { deliver } });
let maria: Manager;
let ana: Person;

const register = (person, installationId) =>
  api.ok(person, "PUT /devices", { installationId, platform: "android", pushHandle: "handle" });

beforeEach(async () => {
  deliver.mockReset();
  ({ maria, ana } = await api.team());
  await register(ana, "phone");
});

const collect = (phone = "phone", after = "", person = ana) =>
  api.ok(person, `GET /pushes?installationId=${phone}&after=${after}`);
const textsOf = ({ pushes }) => pushes.map(({ title, body }) => `${title}: ${body}`);
const texts = async (...reader) => textsOf(await collect(...reader));
const textsAbout = async (about) =>
  textsOf({ pushes: (await collect()).pushes.filter((push) => push.about === about) });

const edit = (task, change) => api.ok(maria, `PATCH /tasks/${task.id}`, change);
const reopen = (task, body = {}) => api.ok(maria, `POST /tasks/${task.id}/reopen`, body);
const NEW_TASK = "New task: Clean room 101 · Wed 6 Jan, 09:00 · 20 points";

test("one action gives each person one push, however many tasks it holds", async () => {
  await register(maria, "tablet");
  const tasks = [await api.assign(maria, maria)];
  for (const day of [6, 7, 7, 8]) {
    const fields = { title: `Room ${tasks.length}`, date: `2027-01-0${day}` };
    tasks.push(await api.assign(maria, ana, fields));
  }
  await api.rows("delete from pushes");
  const members = await api.rows("select id, user_id from memberships");
  const facts = tasks.map(({ id, assigneeId }) => ({
    membershipId: members.find((member) => member.user_id === assigneeId).id,
    kind: "newTask",
    taskId: id,
  }));

  await queuePushes(api.database.db, facts, toInstant(api.clock.now()));

  expect(await texts("tablet", "", maria)).toEqual([NEW_TASK]);
  expect(await texts()).toEqual([
    "4 new tasks: Room 1, Room 2, Room 3 and 1 more · Wed 6 Jan to Fri 8 Jan · 80 points",
  ]);
  for (const { id } of tasks.slice(1, 4)) await api.ok(maria, `DELETE /tasks/${id}`);
  expect(await texts()).toEqual(["New task: Room 4 · Fri 8 Jan, 09:00 · 20 points"]);
});

describe("a push is worded when it is collected", () => {
  test("from the task as it then is, for a vendor too", async () => {
    const task = await api.assign(maria, ana);
    await edit(task, { title: "Suite 5", date: "2027-01-08", start: "14:30", points: 1 });
    await api.jobs.deliverPushes();

    const expected = ["New task: Suite 5 · Fri 8 Jan, 14:30 · 1 point"];
    expect(await texts()).toEqual(expected);
    expect(textsOf({ pushes: deliver.mock.calls.map(([push]) => push) })).toEqual(expected);
  });

  test("with the date on which a night's morning task starts", async () => {
    await api.assign(maria, ana, { start: "02:00", overnight: true });
    expect(await texts()).toEqual(["New task: Clean room 101 · Thu 7 Jan, 02:00 · 20 points"]);
  });

  test("under the toggles as they then are, and what was passed over stays so", async () => {
    await api.complete(ana, await api.assign(maria, ana));
    await api.ok(ana, "PUT /prefs", { newTask: false, completion: false });
    await api.jobs.deliverPushes();
    const { pushes, lastPushId } = await collect();
    await api.ok(ana, "PUT /prefs", { newTask: true, completion: true });

    expect([pushes, deliver.mock.calls, await texts("phone", lastPushId)]).toEqual([[], [], []]);
  });

  test("a task that went to a colleague and came back is one new task", async () => {
    const task = await api.assign(maria, ana);
    for (const { userId } of [maria, ana]) await edit(task, { assigneeId: userId });
    expect(await texts()).toEqual([NEW_TASK]);
  });

  test("a task reopened and redone is one completion, and no reopening", async () => {
    const task = await api.assign(maria, ana);
    await api.complete(ana, task);
    api.clock.advance(MINUTE_MS);
    await reopen(task);
    api.clock.advance(MINUTE_MS);
    await api.complete(ana, task);

    expect(await texts()).toEqual([
      NEW_TASK,
      "Task completed: Clean room 101 · +20 points and a 10-point bonus",
    ]);
  });

  test("a day's bonus is told once, by the completion that earned it", async () => {
    const assign = (title) => api.assign(maria, ana, { title });
    for (const task of [await assign("A"), await assign("B")]) await api.complete(ana, task);
    api.clock.advance(MINUTE_MS);
    await api.complete(ana, await assign("C"));

    expect(await textsAbout("completion")).toEqual([
      "Task completed: A · +20 points",
      "Task completed: B · +20 points and a 10-point bonus",
      "Task completed: C · +20 points",
    ]);
    expect((await collect()).pushes.at(-1).progress).toEqual({ completed: 3, counted: 3 });
  });

  test("a weekly summary counts Sunday evening's work, and names its week", async () => {
    const task = await api.assign(maria, ana, { date: "2027-01-10" });
    api.clock.set("2027-01-10T18:00:00Z");
    await api.jobs.queueWeeklySummaries();
    await api.complete(ana, task);

    const [summary] = (await collect()).pushes;
    expect(summary).toMatchObject({ body: "30 points · 1 of 1 done (100%)", week: "2027-01-04" });
  });
});

describe("a phone that has just signed in", () => {
  async function signInOn(phone) {
    const there = await api.ok(null, "POST /auth/sign-in", ana);
    await register(there, phone);
    return there;
  }

  test("gets only what none of the user's phones has collected", async () => {
    await api.assign(maria, ana, { title: "Seen" });
    await collect();
    await api.assign(maria, ana);
    await signInOn("new");

    expect(await texts("new")).toEqual([NEW_TASK]);
  });

  test("does not get what a vendor has delivered", async () => {
    await api.assign(maria, ana);
    await api.jobs.deliverPushes();
    await signInOn("new");

    expect(await texts("new")).toEqual([]);
  });

  test("takes nothing from a phone that was signed in before, even one that registers again", async () => {
    await api.assign(maria, ana);
    await collect("new", "", await signInOn("new"));
    await register(ana, "phone");

    expect(await texts()).toEqual([NEW_TASK]);
  });

  test("is told that it has yet to register", async () => {
    expect(await collect("new", "7")).toEqual({ pushes: [], lastPushId: "7", isRegistered: false });
  });

  test("registers again after a sign-out that the server never heard of, and loses nothing", async () => {
    await api.assign(maria, ana);
    const again = await api.ok(null, "POST /auth/sign-in", ana);
    expect(await collect("phone", "", again)).toMatchObject({ isRegistered: false });

    await register(again, "phone");
    expect(await texts("phone", "", again)).toEqual([NEW_TASK]);
  });
});

describe("under the new-task toggle, and with its kind", () => {
  async function completeAndReopen(body) {
    const task = await api.assign(maria, ana);
    await api.complete(ana, task);
    await reopen(task, body);
    return task;
  }

  test("a reopening is told, once", async () => {
    const task = await completeAndReopen({});
    await reopen(task);

    expect((await collect()).pushes.slice(1)).toMatchObject([
      { kind: "newTask", about: "reopened", taskId: task.id, title: "Task reopened" },
    ]);
    await api.ok(ana, "PUT /prefs", { newTask: false });
    expect(await texts()).toEqual([]);
  });

  test("a reopening gives its reason as it was typed", async () => {
    await completeAndReopen({ reason: "Mirror's {{missed}} <b>" });
    expect(await textsAbout("reopened")).toEqual([
      "Task reopened: Clean room 101 · Wed 6 Jan, 09:00 · “Mirror's {{missed}} <b>”",
    ]);
  });

  test("changed shifts are told once, as they then are", async () => {
    const shift = (weekday, start = "09:00") => ({ weekday, start, end: "17:00" });
    const setShifts = (...shifts) => api.ok(maria, "PUT /shifts", { userId: ana.userId, shifts });
    await setShifts(shift(1));
    await setShifts(shift(1), shift(2), shift(6, "12:00"));

    const first = await collect();
    expect(first.pushes).toMatchObject([{ kind: "newTask", about: "shiftChanged", taskId: null }]);
    expect(textsOf(first)).toEqual(["Your shifts changed: Mon, Tue 09:00–17:00 · Sat 12:00–17:00"]);

    await setShifts(shift(6, "12:00"), shift(1), shift(2));
    expect(await texts("phone", first.lastPushId)).toEqual([]);
    await setShifts();
    expect(await texts()).toEqual(["Your shifts changed: You have no shifts now"]);
    await api.ok(ana, "PUT /prefs", { newTask: false });
    expect(await texts()).toEqual([]);
  });
});

test("a flag's push keeps a name, a title and a note in Hebrew apart from our words", async () => {
  const apart = (text) => `\u200e\u2068${text}\u2069`;
  await register(maria, "desk");
  await api.ok(ana, "PATCH /me", { displayName: "נועה" });
  const task = await api.assign(maria, ana, { title: "חדר 5" });

  await api.ok(ana, `POST /tasks/${task.id}/flag`, { reason: "no_access", note: "נעול" });

  expect(await texts("desk", "", maria)).toEqual([
    `${apart("נועה")} flagged a task: ${apart("חדר 5")} · No access · “${apart("נעול")}”`,
  ]);
});
