import { randomUUID } from "node:crypto";

import { DAY_MS } from "@shiftpoints/rules";
import { describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { crewOf, FREEZER, FRIDGE } from "./crew";

const api = await suiteBackend();
const crew = crewOf(api);
const { problems, onBoard, close, remove, pushes, tapNow } = crew;

const TOMORROW = "2027-01-07";
const STEPS = [FRIDGE, FREEZER];
const note = "Moved the milk";

const assignLog = (fields = {}) =>
  api.assign(crew.maria, crew.ana, { title: "Fridge log", steps: STEPS, ...fields });
const readings = (fridge, freezer = -5) => [
  { stepId: "fridge", value: fridge },
  { stepId: "freezer", value: freezer },
];
const warmTap = (fields = {}) => ({
  results: readings(55),
  note,
  actionId: randomUUID(),
  completedAt: tapNow(),
  ...fields,
});
const complete = (task, tap, person = crew.ana) =>
  api.call(person, `POST /tasks/${task.id}/complete`, tap);
const flag = (task, fields = {}) =>
  api.call(crew.ana, `POST /tasks/${task.id}/flag`, {
    reason: "broken",
    note: "It leaks",
    ...fields,
  });
const edit = (task, fields) => api.ok(crew.maria, `PATCH /tasks/${task.id}`, fields);
const reopen = (task) => api.ok(crew.maria, `POST /tasks/${task.id}/reopen`);
const sendBack = (task) => api.ok(crew.maria, `POST /tasks/${task.id}/check`, { passed: false });
const handOver = (task) => edit(task, { assigneeId: crew.ben.userId });
const drop = (task) => api.ok(crew.maria, `DELETE /tasks/${task.id}`);

const WARM_FRIDGE = {
  kind: "reading",
  text: note,
  taskTitle: "Fridge log",
  readings: [{ step: FRIDGE, value: 55 }],
  closedAt: null,
};

describe("a bad reading", () => {
  test("earns the same points, and opens a problem that the managers hear of", async () => {
    const [good, bad] = [await assignLog(), await assignLog()];
    await api.complete(crew.ana, good, { results: readings(41, 0) });
    expect(await problems()).toEqual([]);

    const tap = warmTap();
    const { day } = await api.complete(crew.ana, bad, tap);

    expect(day).toMatchObject({ points: 40 + day.bonusPoints, completionRate: 1 });
    expect(day.bonusPoints).toBeGreaterThan(0);
    expect(await onBoard()).toMatchObject([
      { ...WARM_FRIDGE, taskId: bad.id, reporterId: crew.ana.userId, reportedAt: tap.completedAt },
    ]);
    expect(await pushes(crew.maria)).toMatchObject([
      { about: "problem", body: "Fridge log · Fridge: 55 °F · “Moved the milk”" },
    ]);
  });

  test("is saved with its completion, or neither is", async () => {
    const task = await assignLog();
    await api.rows("alter table problems add constraint fails check (false)");
    const { status } = await api.app.request(`/tasks/${task.id}/complete`, {
      method: "POST",
      headers: { authorization: `Bearer ${crew.ana.token}` },
      body: JSON.stringify(warmTap()),
    });
    await api.rows("alter table problems drop constraint fails");

    expect(status).toBe(500);
    expect(await api.ok(crew.ana, `GET /tasks/${task.id}`)).toMatchObject({ completedAt: null });
  });

  test("opens none while she has only to add a note or an answer", async () => {
    const task = await assignLog();
    for (const lack of [{ note: null }, { results: readings(55).slice(0, 1) }]) {
      expect(outcome(await complete(task, warmTap(lack)))).toBe("422 proof_missing");
    }
    expect(await problems()).toEqual([]);
  });

  const didIt = (task, tap) => flag(task, { ...tap, reason: "did_it" });
  const LOOK = { kind: "check", label: "Look" };

  test.each([
    ["422 proof_missing", complete, [LOOK]],
    ["200", complete, [FREEZER]],
    ["200", complete, []],
    ["200", didIt, [LOOK]],
  ])("for a step that is gone opens one without `seen` too (%#)", async (answer, send, steps) => {
    const task = await assignLog();
    await edit(task, { steps });

    for (const _ of ["first", "repeated"]) {
      expect(outcome(await send(task, { results: readings(55), note }))).toBe(answer);
      expect(await problems()).toMatchObject([WARM_FRIDGE]);
    }
  });

  const REFUSALS = [
    ["handed over", handOver, "409 task_changed"],
    ["deleted", drop, "409 task_changed"],
    ["moved ahead", (task) => edit(task, { date: TOMORROW }), "422 task_not_due"],
    ["over 14 days late", () => api.clock.advance(15 * DAY_MS), "422 task_missed"],
    ["from someone removed", () => remove(crew.ana), "403 membership_inactive"],
    [
      "for replaced steps",
      (task) => edit(task, { steps: [{ kind: "check", label: "Look" }] }),
      "409 task_changed",
    ],
  ];

  test.each(REFUSALS)("%s, it opens one however often it is sent", async (_, change, refusal) => {
    const task = await assignLog();
    const tap = warmTap({ seen: { title: task.title } });
    await change(task);

    const answers = await Promise.all(
      [tap, tap, { ...tap, actionId: "other tab" }].map((sent) => complete(task, sent)),
    );

    const opened = await problems();
    expect(opened).toMatchObject([{ ...WARM_FRIDGE, reportedAt: tap.completedAt }]);
    for (const answer of answers) {
      expect([outcome(answer), answer.body.error.problemId]).toEqual([refusal, opened[0].id]);
    }
    expect(await api.rows("select from pushes where kind = 'problem'")).toHaveLength(2);
  });

  test("is judged and named by what she saw, and “Complete again” adds none", async () => {
    const task = await assignLog();
    const tap = warmTap({ seen: { title: task.title, steps: STEPS } });
    await edit(task, { title: "Cellar log", steps: [{ ...FRIDGE, max: 60 }, FREEZER] });
    expect((await complete(task, tap)).body.error.reason).toBe("rewritten");

    await edit(task, { steps: [{ ...FRIDGE, label: "Cooler", max: 45 }, FREEZER] });
    expect(outcome(await complete(task, warmTap()))).toBe("200");

    expect(await problems()).toMatchObject([WARM_FRIDGE]);
  });

  test("that was in range on her screen opens none", async () => {
    const task = await assignLog();
    const tap = warmTap({ results: readings(40), seen: { steps: STEPS } });
    await edit(task, { steps: [{ ...FRIDGE, max: 38 }, FREEZER] });
    expect(outcome(await complete(task, tap))).toBe("409 task_changed");
    expect(await problems()).toEqual([]);
  });

  test("tells her nothing of what the task became for a colleague, or of one never hers", async () => {
    const task = await assignLog();
    const tap = warmTap({ seen: { title: "a\0b" } });
    expect(outcome(await complete(task, { ...tap, seen: { steps: STEPS } }, crew.ben))).toBe(
      "409 task_changed",
    );
    const secret = { title: "Secret", steps: [{ ...FRIDGE, label: "Secret" }] };
    await edit(task, { assigneeId: crew.ben.userId, ...secret });

    await complete(task, tap);

    expect(await problems()).toMatchObject([WARM_FRIDGE]);
  });

  test("that was missed stays one problem when it is completed after a reopening", async () => {
    const task = await assignLog();
    api.clock.advance(DAY_MS);
    expect(outcome(await complete(task, warmTap({ note: null })))).toBe("422 task_missed");
    await reopen(task);
    await api.complete(crew.ana, task, warmTap());
    expect(await problems()).toMatchObject([WARM_FRIDGE]);
  });

  test("that came without a note gets the words of her later report", async () => {
    const task = await assignLog();
    await didIt(task, { results: readings(55), note: null });
    await crew.report({ taskId: task.id, readings: WARM_FRIDGE.readings, text: note });
    expect(await problems()).toMatchObject([WARM_FRIDGE]);
  });

  test("is a new problem after a Send back, but not by a lost answer that is asked for then", async () => {
    const task = await assignLog({ needsCheck: true });
    // Her clock runs a day ahead, so only its action id tells this tap from a new one.
    const first = warmTap({ completedAt: "2027-01-07T09:00:00.000Z" });
    const otherTab = warmTap();
    await api.complete(crew.ana, task, first);
    await sendBack(task);

    for (const tap of [first, otherTab]) {
      expect((await complete(task, tap)).body.error.reason).toBe("reopened");
    }
    expect(await problems()).toHaveLength(1);

    await api.complete(crew.ana, task, warmTap());
    expect(await problems()).toMatchObject([WARM_FRIDGE, WARM_FRIDGE]);
  });

  test("that a Send back refused is not doubled by “Complete again”", async () => {
    const task = await assignLog({ needsCheck: true });
    const waiting = warmTap();
    await api.complete(crew.ana, task, { results: readings(40) });
    await sendBack(task);

    expect((await complete(task, waiting)).body.error.reason).toBe("reopened");
    await api.complete(crew.ana, task, warmTap());

    expect(await problems()).toMatchObject([WARM_FRIDGE]);
  });

  test("from several tabs at once is one problem, and a further bad one is not dropped", async () => {
    const task = await assignLog();
    const answers = await Promise.all([1, 2, 3, 4].map(() => complete(task, warmTap())));
    expect(answers.map(outcome)).toEqual(Array(4).fill("200"));
    expect(await problems()).toMatchObject([WARM_FRIDGE]);

    await api.complete(crew.ana, task, warmTap({ results: readings(55, 20) }));
    expect(await problems()).toMatchObject([
      { readings: [{ step: FREEZER, value: 20 }] },
      WARM_FRIDGE,
    ]);
  });

  test("that was dealt with is not opened by a bare repeat, even days later", async () => {
    const task = await assignLog();
    const bare = { results: readings(55), note };
    await api.complete(crew.ana, task, bare);
    await close((await problems())[0]);
    api.clock.advance(2 * DAY_MS);
    await api.complete(crew.ana, task, bare);
    expect(await onBoard()).toEqual([]);
  });

  test("tomorrow is a new problem, also on the same task once it was thought fixed", async () => {
    const [moved, next] = [await assignLog(), await assignLog({ date: TOMORROW })];
    await edit(moved, { date: TOMORROW });
    await complete(moved, warmTap());
    await close((await problems())[0]);

    api.clock.advance(DAY_MS);
    for (const task of [moved, next]) await api.complete(crew.ana, task, warmTap());

    expect(await onBoard()).toMatchObject([{ taskId: next.id }, { taskId: moved.id }]);
  });

  test("that comes with “I did it” opens one, and its credit no other", async () => {
    const task = await assignLog();
    await flag(task, { reason: "did_it", note, results: readings(55), seen: { steps: STEPS } });
    expect(await problems()).toMatchObject([WARM_FRIDGE]);
    await api.ok(crew.maria, "POST /tasks/settle", { action: "credit", tasks: [{ id: task.id }] });
    expect(await problems()).toMatchObject([WARM_FRIDGE]);
  });
});

describe("“Something is broken”", () => {
  const LEAK = { kind: "broken", text: "It leaks", taskTitle: "Clean room 101", closedAt: null };
  const assignRoom = () => api.assign(crew.maria, crew.ana);

  test.each([
    ["she finishes the room", (task) => api.complete(crew.ana, task)],
    ["she withdraws the flag", (task) => api.ok(crew.ana, `DELETE /tasks/${task.id}/flag`)],
    ["the flag is dismissed", (task) => api.ok(crew.luis, `DELETE /tasks/${task.id}/flag`)],
    ["the task is deleted", drop],
  ])("is still on Today, with one push, after %s", async (_, endFlag) => {
    const task = await assignRoom();
    await flag(task, { actionId: "tap" });
    expect(await pushes(crew.maria)).toMatchObject([{ about: "flagged" }]);

    await endFlag(task);
    await flag(task, { actionId: "tap" });

    expect(await onBoard()).toMatchObject([LEAK]);
    expect(await pushes(crew.maria)).toMatchObject([
      { about: "problem", body: "Clean room 101 · Something is broken · “It leaks”" },
    ]);
  });

  test("a manager who had the flag's push gets no other when the room is finished", async () => {
    const task = await assignRoom();
    await flag(task);
    const inbox = `GET /pushes?installationId=${crew.maria.userId}`;
    const { lastPushId } = await api.ok(crew.maria, inbox);
    await api.complete(crew.ana, task);
    expect((await api.ok(crew.maria, `${inbox}&after=${lastPushId}`)).pushes).toEqual([]);
  });

  test.each([
    ["handed over", handOver],
    ["deleted", drop],
    ["completed on her other phone", (task) => api.complete(crew.ana, task)],
    ["excused by her removal", () => remove(crew.ana)],
  ])("reaches the managers though the task was %s meanwhile", async (_, change) => {
    const task = await assignRoom();
    const flaggedAt = tapNow();
    await change(task);

    const { error } = (await flag(task, { flaggedAt })).body;

    expect(await onBoard()).toMatchObject([
      { ...LEAK, id: error.problemId, reportedAt: flaggedAt },
    ]);
    expect(error.flagged).toBeUndefined();
  });

  test("said again is the same problem while that is open; other words or reasons are not", async () => {
    const task = await assignRoom();
    await flag(task, { reason: "no_supplies" });
    expect(await problems()).toEqual([]);

    await flag(task, { note: null });
    await Promise.all(["a", "b", "c"].map((actionId) => flag(task, { actionId })));
    const opened = await problems();
    expect(opened).toMatchObject([LEAK]);

    await close(opened[0]);
    await flag(task, { actionId: "d", flaggedAt: tapNow() });
    await flag(task, { note: "The lamp too", flaggedAt: tapNow() });
    expect(await onBoard()).toMatchObject([{ text: "The lamp too" }, LEAK]);
  });
});
