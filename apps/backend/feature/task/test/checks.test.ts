import { LIMITS } from "@shiftpoints/contract";
import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { PASSWORD } from "../../../test/testBackend";
import { TODAY } from "../../routine/test/hotel";
import { answers, createKitchen, STEPS } from "./kitchen";

const api = await suiteBackend();

const TOMORROW = "2027-01-07";
const PASS = { passed: true };
const SEND_BACK = { passed: false, note: "The mirror is smeared" };

const check = (manager, { id }, body) => api.call(manager, `POST /tasks/${id}/check`, body);
const idsOf = (tasks) => tasks.map(({ id }) => id);

async function createFloor() {
  const kitchen = await createKitchen(api);
  const { maria, ana } = kitchen;
  return {
    ...kitchen,
    async doneRoom(person = ana, fields = {}) {
      api.clock.advance(MINUTE_MS);
      const task = await api.assign(maria, person, { needsCheck: true, steps: STEPS, ...fields });
      return (await api.complete(person, task, { results: answers() })).task;
    },
    toCheck: async (date = "") => idsOf((await api.ok(maria, `GET /board?date=${date}`)).toCheck),
    promote: ({ userId }) => api.ok(maria, `PATCH /team/${userId}`, { role: "manager" }),
    reportOn: (date, file = "") =>
      api.ok(maria, `GET /reports/team${file}?from=${date}&to=${date}`),
  };
}

test("work is paid at once and waits on Today, and a Pass changes no figure", async () => {
  const { maria, ana, doneRoom, toCheck, read, eventsOf, reportOn } = await createFloor();
  await doneRoom(ana, { needsCheck: false });
  const [first, second] = [await doneRoom(), await doneRoom()];
  api.clock.advance(DAY_MS);
  await api.assign(maria, ana, { needsCheck: true });
  const report = await reportOn(TODAY);
  expect(report.total).toMatchObject({ taskPoints: 60, bonusPoints: 10, sentBack: 0 });
  const both = idsOf([first, second]);
  expect([await toCheck(), await toCheck(TODAY), await toCheck("2027-01-05")]).toEqual([
    both,
    both,
    [],
  ]);

  const request = { ...PASS, note: "Spotless", seenUpdatedAt: first.updatedAt };
  const { body: passed } = await check(maria, first, request);
  const at = toInstant(api.clock.now());
  expect(passed.check).toEqual({
    ...PASS,
    note: "Spotless",
    userId: maria.userId,
    userName: "Maria",
    at,
  });
  for (const again of [request, PASS])
    expect((await check(maria, first, again)).body).toEqual(passed);

  expect(await read(first, ana)).toEqual(passed);
  expect([await toCheck(), await reportOn(TODAY)]).toEqual([[second.id], report]);
  expect(await eventsOf(first, "passed", ana)).toMatchObject([
    { actorName: "Maria", note: "Spotless", assigneeName: "Ana", date: TODAY },
  ]);
});

test("Send back is a reopening that says who did it, until the next completion", async () => {
  const { maria, ana, doneRoom, toCheck, reopen, eventsOf } = await createFloor();
  const task = await doneRoom();
  const request = { ...SEND_BACK, seenUpdatedAt: task.updatedAt };
  const { body: sentBack } = await check(maria, task, request);

  expect(sentBack).toMatchObject({
    status: "assigned",
    results: [],
    check: { ...SEND_BACK, userName: "Maria" },
  });
  expect((await check(maria, task, request)).body).toEqual(sentBack);
  expect([await toCheck(), (await api.ok(ana, "GET /me/profile")).totalPoints]).toEqual([[], 0]);
  expect(await eventsOf(task, "reopened")).toMatchObject([
    { sentBack: true, was: "completed", points: 20, note: SEND_BACK.note },
  ]);

  api.clock.advance(DAY_MS);
  expect((await reopen(task)).check).toEqual(sentBack.check);
  expect((await api.complete(ana, task, { results: answers() })).task.check).toBeNull();
  for (const verdict of [request, { ...request, ...PASS }]) {
    expect((await check(maria, task, verdict)).body.error.reason).toBe("stale");
  }
  expect(await toCheck()).toEqual([task.id]);
});

test("only completed work that needs it is checked, and a Pass can be taken back", async () => {
  const { maria, ana, doneRoom, reopen } = await createFloor();
  const open = await api.assign(maria, ana, { needsCheck: true });
  const plain = await doneRoom(ana, { needsCheck: false });
  for (const verdict of [PASS, SEND_BACK]) {
    expect(outcome(await check(maria, open, verdict))).toBe("409 task_not_completed");
    expect(outcome(await check(maria, plain, verdict))).toBe("409 no_check_needed");
  }

  const [first, second] = [await doneRoom(), await doneRoom()];
  for (const task of [first, second]) await check(maria, task, PASS);
  expect((await check(maria, first, SEND_BACK)).body.check).toMatchObject(SEND_BACK);
  expect((await reopen(second)).check).toBeNull();
});

test("of two managers who judge the same room at once, one is told", async () => {
  const { maria, ben, doneRoom, promote } = await createFloor();
  await promote(ben);
  const task = await doneRoom();
  const seen = { seenUpdatedAt: task.updatedAt };
  const verdicts = await Promise.all([
    check(maria, task, { ...PASS, ...seen }),
    check(ben, task, { ...SEND_BACK, ...seen }),
  ]);
  expect(verdicts.map(outcome).sort()).toEqual(["200", "409 task_changed"]);
});

test.each([PASS, SEND_BACK])(
  "a colleague's same verdict is not taken for her own",
  async (verdict) => {
    const { maria, ben, doneRoom, promote } = await createFloor();
    await promote(ben);
    const task = await doneRoom();
    const request = { ...verdict, seenUpdatedAt: task.updatedAt };
    await check(maria, task, request);
    expect(outcome(await check(ben, task, request))).toBe("409 task_changed");
    expect(outcome(await check(maria, task, request))).toBe("200");
  },
);

test("nobody checks her own work while somebody else could, and the board says so", async () => {
  const { maria, ben, doneRoom, promote, settle } = await createFloor();
  const [alone, own, anas] = [await doneRoom(maria), await doneRoom(maria), await doneRoom()];
  expect(outcome(await check(maria, alone, PASS))).toBe("200");

  const before = await api.call(maria, "GET /board");
  expect(before.body.leftToOthers).toEqual([]);
  const etag = before.headers.get("etag");
  await promote(ben);
  const board = await api.call(maria, "GET /board", undefined, { "if-none-match": etag });
  expect(board.body.leftToOthers).toEqual([own.id]);

  for (const verdict of [PASS, SEND_BACK])
    expect(outcome(await check(maria, own, verdict))).toBe("403 own_work");
  expect(await settle("pass", [own, anas])).toMatchObject({
    settled: [anas.id],
    skipped: [own.id],
  });
  expect(outcome(await check(ben, own, PASS))).toBe("200");
});

test.each([
  ["pass", "passed"],
  ["sendBack", "reopened"],
])("%s settles several at once, once, and skips one that has changed", async (action, kind) => {
  const { maria, ana, doneRoom, reopen, eventsOf } = await createFloor();
  const [changed, ...rooms] = [await doneRoom(), await doneRoom(), await doneRoom()];
  await reopen(changed);
  await api.complete(ana, changed, { results: answers() });
  const tasks = [changed, ...rooms].map(({ id, updatedAt }) => ({ id, seenUpdatedAt: updatedAt }));
  const send = () => api.ok(maria, "POST /tasks/settle", { action, reason: "Seen", tasks });

  const settled = { settled: idsOf(rooms), skipped: [changed.id] };
  expect([await send(), await send()]).toMatchObject([settled, settled]);
  expect(await eventsOf(rooms[1], kind)).toMatchObject([{ note: "Seen" }]);
});

describe("where a check meets other things", () => {
  test("work that was ticked by mistake is not passed until that flag is dismissed", async () => {
    const { maria, ana, doneRoom, toCheck, settle } = await createFloor();
    const task = await doneRoom();
    await api.ok(ana, `POST /tasks/${task.id}/flag`, { reason: "mistake" });
    expect([await toCheck(), outcome(await check(maria, task, PASS))]).toEqual([
      [],
      "409 task_disowned",
    ]);
    await settle("dismiss", [task]);
    expect([await toCheck(), outcome(await check(maria, task, PASS))]).toEqual([[task.id], "200"]);
  });

  test("credited work waits for a check, also once its person has gone", async () => {
    const { maria, ana, doneRoom, settle } = await createFloor();
    const task = await doneRoom();
    await check(maria, task, SEND_BACK);
    await api.ok(ana, `POST /tasks/${task.id}/flag`, { reason: "did_it" });
    await settle("credit", [task]);
    await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });

    expect(await api.ok(maria, "GET /board")).toMatchObject({
      toCheck: [{ id: task.id, check: null }],
      formerMembers: [{ userId: ana.userId, displayName: "Ana" }],
    });
    expect(outcome(await check(maria, task, PASS))).toBe("200");
  });

  test("a tap that is sent again does not undo a Send back", async () => {
    const { maria, ana, tickOffline } = await createFloor();
    const task = await api.assign(maria, ana, { needsCheck: true });
    const send = tickOffline(ana, task);
    await send();
    await check(maria, task, SEND_BACK);
    expect((await send()).body.error).toMatchObject({
      reason: "reopened",
      task: { check: SEND_BACK },
    });
  });

  test("whoever gets the task next reads nothing of the Send back, even by way of nobody", async () => {
    const { maria, ana, ben, save, rooms, tasksOn, setDay, edit, read, eventsOf } =
      await createFloor();
    await save([ana], { items: rooms(2, { needsCheck: true }) });
    const [direct, waiting] = await tasksOn(TODAY);
    for (const task of [direct, waiting]) {
      await api.complete(ana, task);
      await check(maria, task, SEND_BACK);
    }
    await edit(direct, { assigneeId: ben.userId });
    await setDay(ana, TODAY, { away: true });
    await edit(waiting, { assigneeId: ben.userId });

    for (const task of [direct, waiting]) {
      expect((await read(task, ben)).check).toBeNull();
      expect(await eventsOf(task, "reopened", ben)).toMatchObject([{ note: null }]);
    }
  });

  test("a manager's check notes go with her account", async () => {
    const { maria, ben, cleo, doneRoom, promote, edit, read } = await createFloor();
    await promote(ben);
    const [passed, sentBack, missed] = [await doneRoom(), await doneRoom(), await doneRoom()];
    await check(ben, passed, { ...SEND_BACK, ...PASS });
    for (const task of [sentBack, missed]) await check(ben, task, SEND_BACK);
    const marias = await doneRoom();
    await check(maria, marias, { ...PASS, note: "Fine" });
    api.clock.advance(DAY_MS);
    await edit(missed, { assigneeId: cleo.userId });
    await api.ok(ben, "DELETE /me", { password: PASSWORD });

    expect((await api.dump()).filter((row) => row.includes(SEND_BACK.note))).toEqual([]);
    expect((await read(passed)).check).toMatchObject({ ...PASS, userName: "Former member" });
    expect((await read(marias)).check.note).toBe("Fine");
  });
});

test("reports count sent-back work once a task, for the person and date that it was", async () => {
  const { maria, ana, ben, doneRoom, edit, reopen, reportOn } = await createFloor();
  const [twice, handedOn, reopened] = [await doneRoom(), await doneRoom(), await doneRoom(ben)];
  await check(maria, twice, SEND_BACK);
  await api.complete(ana, twice, { results: answers() });
  await reopen(reopened);
  api.clock.advance(DAY_MS);
  for (const task of [twice, handedOn]) await check(maria, task, SEND_BACK);
  await edit(handedOn, { assigneeId: ben.userId });

  const { total, members } = await reportOn(TODAY);
  expect([total, ...members].map(({ sentBack }) => sentBack)).toEqual([2, 2, 0, 0, 0]);
  expect((await reportOn(TOMORROW)).total.sentBack).toBe(0);
  expect(String(await reportOn(TODAY, ".csv"))).toMatch(/,report made,sent back\r\nAna,.*,2\r\n/);
});

test("the board lists the latest of a long backlog", async () => {
  const { maria, ana, ben, cleo, doneRoom, toCheck } = await createFloor();
  const tasks = Array.from({ length: LIMITS.tasksToCheckOnBoard }, (_, at) =>
    api.taskFor(maria, [ana, ben, cleo][at % 3], { needsCheck: true }),
  );
  await api.ok(maria, "POST /tasks/batch", { tasks });
  await api.rows("update tasks set completed_at = given_at");
  const latest = await doneRoom();

  const listed = await toCheck();
  expect([listed.length, listed.at(-1)]).toEqual([LIMITS.tasksToCheckOnBoard, latest.id]);
});

test.each([
  ["right", 0],
  ["a day ahead", DAY_MS],
  ["years behind", -9000 * DAY_MS],
])(
  "with a clock that is %s, 13 rooms in 25 seconds show on her line, and 13 that only arrive together do not",
  async (_, wrongBy) => {
    const { maria, ana, ben } = await createFloor();
    const began = api.clock.now() + wrongBy;
    const rooms = async (person) =>
      (
        await api.ok(maria, "POST /tasks/batch", {
          tasks: Array(13).fill(api.taskFor(maria, person)),
        })
      ).tasks;
    const [anas, bens] = [await rooms(ana), await rooms(ben)];
    api.clock.advance(8 * HOUR_MS);
    for (const at of anas.keys()) {
      await api.complete(ana, anas[at], { completedAt: toInstant(began + 50_000 + at * 2000) });
      await api.complete(ben, bens[at], { completedAt: toInstant(began + at * 20 * MINUTE_MS) });
    }

    const ticksOn = async (date) =>
      (await api.ok(maria, `GET /board?date=${date}`)).members.map(
        (member) => member.mostTicksInAMinute,
      );
    expect(await ticksOn(TODAY)).toEqual([13, 1, 0, 0]);
    api.clock.advance(DAY_MS);
    expect(await ticksOn(TOMORROW)).toEqual([0, 0, 0, 0]);
  },
);
