import { DAY_MS, HOUR_MS, MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createHotel, TODAY } from "../../routine/test/hotel";

const api = await suiteBackend();

const TOMORROW = "2027-01-07";
const NOTE = "I feel ill";

/** Ticks a task now, on a phone without signal. Gives the function that sends it. */
function tick(person, task, note = NOTE) {
  api.clock.advance(MINUTE_MS);
  const completedAt = toInstant(api.clock.now());
  const body = { completedAt, note, actionId: `tap ${completedAt}`, seen: { date: task.date } };
  api.clock.advance(MINUTE_MS);
  const send = () => api.call(person, `POST /tasks/${task.id}/complete`, body);
  return Object.assign(send, { completedAt });
}

const flag = (person, { id }, body) => api.call(person, `POST /tasks/${id}/flag`, body);
const flagged = async (manager) => (await api.ok(manager, "GET /board")).flagged;
const settle = (manager, action, ...tasks) =>
  api.ok(manager, "POST /tasks/settle", { action, tasks: tasks.map(({ id }) => ({ id })) });
const dayOf = (manager, { userId }, date = TODAY) =>
  api.ok(manager, `GET /days/${date}?userId=${userId}`);
const pointsOf = async (person) => (await api.ok(person, "GET /me/profile")).totalPoints;
const give = (manager, { id }, { userId }) =>
  api.ok(manager, `PATCH /tasks/${id}`, { assigneeId: userId });
const setActive = (manager, { userId }, active) =>
  api.ok(manager, `PATCH /team/${userId}`, { active });

async function inboxOf(person) {
  const installationId = person.userId;
  await api.ok(person, "PUT /devices", { installationId, platform: "web", pushHandle: "h" });
  return async (about) => {
    const { pushes } = await api.ok(person, `GET /pushes?installationId=${installationId}`);
    return pushes
      .filter((push) => push.about === about)
      .map(({ title, body }) => `${title}: ${body}`.replace(/\p{Cf}/gu, ""));
  };
}

/** Ana ticked a task offline, it went to Ben, and her phone has since been refused. */
async function handedOver() {
  const hotel = await createHotel(api);
  const task = await api.assign(hotel.maria, hotel.ana);
  const send = tick(hotel.ana, task);
  await give(hotel.maria, task, hotel.ben);
  await send();
  return { ...hotel, task, send };
}

test("she does three rooms offline and goes home sick: both see it, and one request credits them", async () => {
  const { maria, ana, ben, save, rooms, tasksOn, setDay } = await createHotel(api);
  await save([ana, ben], { items: rooms(10) });
  const [anas, marias] = [await inboxOf(ana), await inboxOf(maria)];
  const done = (await tasksOn(TODAY)).slice(0, 3);
  const taps = done.map((task) => tick(ana, task));
  await setDay(ana, TODAY, { away: true });

  for (const send of [...taps, ...taps]) {
    expect((await send()).body.error).toMatchObject({ reason: "taken_away", flagged: true });
  }
  const hers = { reason: "did_it", userId: ana.userId, handOver: { userName: "Ana", date: TODAY } };
  expect(await flagged(maria)).toMatchObject(Array(3).fill({ flag: { ...hers, note: NOTE } }));
  const bens = (await api.ok(ben, `GET /days/${TODAY}`)).tasks.filter((task) => task.flag);
  expect(bens).toMatchObject(Array(3).fill({ flag: { ...hers, note: null } }));
  expect(await marias("flagged")).toEqual(
    done.map(
      ({ title }) => `Ana flagged a task: ${title} · Did it before the hand-over · “${NOTE}”`,
    ),
  );

  expect((await settle(maria, "credit", ...done)).settled).toHaveLength(3);
  await settle(maria, "credit", ...done);

  expect((await dayOf(maria, ana)).tasks).toMatchObject(
    taps.map(({ completedAt }) => ({ completedAt, note: NOTE, flag: null })),
  );
  expect(await dayOf(maria, ben)).toMatchObject({ counted: 7, completed: 0 });
  expect(await flagged(maria)).toEqual([]);
  expect(await anas("credited")).toEqual([
    "3 tasks credited to you: Room 101, Room 102, Room 103 · +30 points and a 10-point bonus",
  ]);
  expect(outcome(await taps[0]())).toBe("200");
  expect(await pointsOf(ana)).toBe(40);
});

test.each([
  ["reassigned", 409, ({ maria, ben }, task) => give(maria, task, ben)],
  ["moved", 409, ({ maria }, { id }) => api.ok(maria, `PATCH /tasks/${id}`, { date: TOMORROW })],
  [
    "covered",
    409,
    ({ maria, cleo }, _, { id }) =>
      api.ok(maria, `POST /routines/${id}/cover`, { date: TODAY, assigneeId: cleo.userId }),
  ],
  ["passed on at her removal", 403, ({ maria, ana }) => setActive(maria, ana, false)],
])(
  "work on a task that was then %s is refused, flagged and can be credited",
  async (_, status, takeAway) => {
    const hotel = await createHotel(api);
    const { maria, ana, ben } = hotel;
    const routine = await hotel.save([ana, ben]);
    const [task] = await hotel.tasksOn(TODAY);
    const send = tick(ana, task);
    await takeAway(hotel, task, routine);

    expect(await send()).toMatchObject({ status, body: { error: { flagged: true } } });
    await settle(maria, "credit", task);
    await hotel.change(routine, { name: "Renamed" });
    expect(await hotel.tasksOn(TODAY)).toMatchObject([{ id: task.id, who: "Ana", isDone: true }]);
  },
);

describe("work on a task that its routine then took away", () => {
  test.each([
    ["she was removed", ({ maria, ana }) => setActive(maria, ana, false)],
    ["it was paused", ({ change }, routine) => change(routine, { paused: true })],
  ])("since %s is flagged, and the task stays with nobody", async (_, drop) => {
    const hotel = await createHotel(api);
    const { maria, ana, tasksOn } = hotel;
    const routine = await hotel.save([ana], { items: hotel.rooms(2) });
    const [task, other] = await tasksOn(TODAY);
    const send = tick(ana, task);
    await drop(hotel, routine);

    expect((await send()).body.error.flagged).toBe(true);
    expect((await tick(ana, other)()).body.error.flagged).toBeUndefined();
    expect(await tasksOn(TODAY)).toEqual([]);
    await settle(maria, "credit", ...(await flagged(maria)));
    expect(await tasksOn(TODAY)).toMatchObject([{ id: task.id, who: "Ana", isDone: true }]);
  });

  test("is flagged once the task has gone on to a cover", async () => {
    const { maria, ana, cleo, save, tasksOn, setDay } = await createHotel(api);
    const routine = await save([ana]);
    const send = tick(ana, (await tasksOn(TODAY))[0]);
    await setDay(ana, TODAY, { away: true });
    await api.ok(maria, `POST /routines/${routine.id}/cover`, {
      date: TODAY,
      assigneeId: cleo.userId,
    });
    await send();

    const tasks = await flagged(maria);
    expect(tasks).toMatchObject([{ assigneeId: cleo.userId, flag: { userId: ana.userId } }]);
    await settle(maria, "credit", ...tasks);
    expect(await tasksOn(TODAY)).toMatchObject([{ who: "Ana", isDone: true }]);
  });
});

describe("a removed member", () => {
  test("is refused, and her work and her earlier flag are both on the board", async () => {
    const { maria, ana } = await api.team();
    const [broken, done] = [await api.assign(maria, ana), await api.assign(maria, ana)];
    const marias = await inboxOf(maria);
    await flag(ana, broken, { reason: "broken" });
    const send = tick(ana, done);
    await setActive(maria, ana, false);

    expect(outcome(await send())).toBe("403 membership_inactive");
    expect(await api.ok(maria, "GET /board")).toMatchObject({
      formerMembers: [{ displayName: "Ana" }],
      flagged: [
        { id: done.id, flag: { reason: "did_it", note: NOTE, completedAt: send.completedAt } },
        { id: broken.id, flag: { reason: "broken", userId: ana.userId } },
      ],
    });
    expect(await marias("flagged")).toHaveLength(2);

    await settle(maria, "credit", done);
    await settle(maria, "dismiss", broken);
    expect(await dayOf(maria, ana)).toMatchObject({ completed: 1, points: 20 });
    expect(await flagged(maria)).toEqual([]);
  });

  test("leaves nothing with a tap from after her removal", async () => {
    const { maria, ana } = await api.team();
    const task = await api.assign(maria, ana);
    await setActive(maria, ana, false);
    const before = await api.dump("tokens");
    expect((await tick(ana, task)()).body.error.flagged).toBeUndefined();
    expect(await api.dump("tokens")).toEqual(before);
  });
});

test("no flag comes of a deleted task, or a tap while it was not hers or not due", async () => {
  const { maria, ana, ben, cleo } = await createHotel(api);
  const task = await api.assign(maria, ana);
  const missed = await api.assign(maria, ana);
  const planned = await api.assign(maria, ana, { date: TOMORROW });
  const deleted = await api.assign(maria, ana);
  const taps = [tick(cleo, task), tick(ana, planned), tick(ana, deleted)];
  await api.ok(maria, `DELETE /tasks/${deleted.id}`);
  await give(maria, task, ben);
  await give(maria, planned, ben);
  taps.push(tick(ana, task));
  api.clock.advance(DAY_MS);
  taps.push(tick(ana, missed));
  await give(maria, missed, ben);

  for (const send of taps) expect(outcome(await send())).toBe("409 task_changed");
  expect(await flagged(maria)).toEqual([]);
});

test("no flag comes of work that a manager has undone", async () => {
  const { maria, ana, ben } = await createHotel(api);
  const task = await api.assign(maria, ana);
  const [onOnePhone, onAnother] = [tick(ana, task), tick(ana, task)];
  await onOnePhone();
  await settle(maria, "reopen", task);
  await give(maria, task, ben);

  await onOnePhone();
  await onAnother();
  expect(await flagged(maria)).toEqual([]);
});

describe("her flag", () => {
  test("outlasts all that the colleague does, and no answer to him holds her note", async () => {
    const { maria, ana, ben, task } = await handedOver();
    for (const [route, body] of [
      [`POST /tasks/${task.id}/flag`, { reason: "no_access" }],
      [`DELETE /tasks/${task.id}/flag`],
      [`DELETE /tasks/${task.id}/flag`],
      [`POST /tasks/${task.id}/complete`, { seen: { title: "Another job" } }],
      [`POST /tasks/${task.id}/complete`, { sync: {} }],
      [`POST /tasks/${task.id}/flag`, { reason: "other" }],
      [`POST /tasks/${task.id}/flag`, { reason: "mistake" }],
      [`GET /tasks/${task.id}`],
      [`GET /tasks/${task.id}/history`],
      ["GET /week"],
      ["GET /me/profile"],
    ]) {
      expect(JSON.stringify((await api.call(ben, route, body)).body), route).not.toContain(NOTE);
    }
    const both = {
      flag: { userId: ana.userId, note: NOTE },
      moreFlags: [{ userId: ben.userId, reason: "mistake" }],
    };
    expect(await flagged(maria)).toMatchObject([both]);
    expect((await dayOf(maria, ben)).tasks).toMatchObject([both]);
    expect(await api.ok(maria, `GET /tasks/${task.id}`)).toMatchObject(both);
  });

  test("outlasts another hand-over, an excuse and a reopening, and ends with a dismissal", async () => {
    const { maria, cleo, task, send } = await handedOver();
    await give(maria, task, cleo);
    await settle(maria, "excuse", task);
    expect(await flagged(maria)).toMatchObject([{ excuse: { reason: null } }]);
    await settle(maria, "reopen", task);
    expect(await flagged(maria)).toHaveLength(1);

    await settle(maria, "dismiss", task);
    expect((await send()).body.error.flagged).toBeUndefined();
    expect(await flagged(maria)).toEqual([]);
  });

  test("outlasts the routine's own changes, and ends when she completes the task", async () => {
    const { maria, ana, ben, cleo, save, change, tasksOn, setDay } = await createHotel(api);
    const routine = await save([ana, ben, cleo]);
    const [task] = await tasksOn(TODAY);
    const send = tick(ana, task);
    await setDay(ana, TODAY, { away: true });
    await send();

    await setDay(ben, TODAY, { away: true });
    await change(routine, { paused: true });
    await change(routine, { paused: false });
    await setDay(ana, TODAY, { usual: true });
    expect(await tasksOn(TODAY)).toMatchObject([{ id: task.id, who: "Ana" }]);
    expect(await flagged(maria)).toHaveLength(1);

    await api.complete(ana, task);
    expect(await flagged(maria)).toEqual([]);
  });

  test("also comes of a did_it flag that was waiting on her phone", async () => {
    const { maria, ana, ben } = await createHotel(api);
    const task = await api.assign(maria, ana);
    api.clock.advance(HOUR_MS);
    await give(maria, task, ben);
    const { body } = await flag(ana, task, { reason: "did_it", flaggedAt: task.givenAt });
    expect(body.error).toMatchObject({ reason: "taken_away", flagged: true });
  });

  test("goes if she had ticked by mistake", async () => {
    const { maria, ana, task, send } = await handedOver();
    expect(outcome(await flag(ana, task, { reason: "mistake" }))).toBe("409 task_changed");
    await send();
    expect(await flagged(maria)).toEqual([]);
  });

  test("loses her note and name with her account", async () => {
    const { maria, ana } = await handedOver();
    await api.ok(ana, "DELETE /me", { password: ana.password });
    expect((await api.dump()).join()).not.toContain(NOTE);
    expect(await flagged(maria)).toMatchObject([
      { flag: { handOver: { userName: "Former member" } } },
    ]);
  });
});

describe("a credit", () => {
  test("pays once: a colleague's completion must be reopened first", async () => {
    const { maria, ana, ben, task } = await handedOver();
    await api.complete(ben, task);
    expect((await settle(maria, "credit", task)).skipped).toEqual([task.id]);

    await settle(maria, "reopen", task);
    await settle(maria, "credit", task);
    expect([await pointsOf(ana), await pointsOf(ben)]).toEqual([30, 0]);
    const { events } = await api.ok(ana, `GET /tasks/${task.id}/history`);
    expect(events.at(-1)).toMatchObject({ kind: "credited", assigneeName: "Ana", points: 20 });
  });

  test("goes to the one who is named, where two say that they did it", async () => {
    const { maria, ana, ben, cleo, task } = await handedOver();
    const send = tick(ben, task);
    await give(maria, task, cleo);
    await send();

    const tasks = [{ id: task.id, flag: { userId: ben.userId, reason: "did_it" } }];
    const credit = () => api.ok(maria, "POST /tasks/settle", { action: "credit", tasks });
    for (const { settled } of await Promise.all([credit(), credit()])) {
      expect(settled).toEqual([task.id]);
    }
    expect(await pointsOf(ben)).toBe(30);
    expect(await flagged(maria)).toMatchObject([{ flag: { userId: ana.userId } }]);
  });

  test("takes away the misses from her day on, and leaves an earlier one", async () => {
    const { maria, ana, ben, cleo, tasks } = await createHotel(api);
    const task = await api.assign(maria, cleo);
    api.clock.advance(DAY_MS);
    const send = tick(ana, await give(maria, task, ana));
    for (const next of [ben, cleo]) {
      api.clock.advance(DAY_MS);
      await give(maria, task, next);
    }
    api.clock.advance(DAY_MS);
    await send();

    await settle(maria, "credit", task);
    expect(await tasks()).toMatchObject([
      { who: "Cleo", date: TODAY, isDone: false },
      { who: "Ana", date: TOMORROW, isDone: true, id: task.id },
    ]);
  });

  test("settles work that arrived too late, at the time of her tap", async () => {
    const { maria, ana } = await api.team();
    const task = await api.assign(maria, ana);
    const send = tick(ana, task);
    api.clock.advance(15 * DAY_MS);
    expect((await send()).body.error).toMatchObject({ reason: "too_late", flagged: true });

    await settle(maria, "credit", task);
    expect((await dayOf(maria, ana)).tasks).toMatchObject([{ completedAt: send.completedAt }]);
  });

  test("needs a did_it flag on a task whose date has come", async () => {
    const { maria, ana } = await api.team();
    const [didIt, locked, plain] = await Promise.all([1, 2, 3].map(() => api.assign(maria, ana)));
    const planned = await api.assign(maria, ana, { date: TOMORROW });
    await flag(ana, didIt, { reason: "did_it" });
    await flag(ana, planned, { reason: "did_it" });
    await flag(ana, locked, { reason: "no_access" });

    const { settled } = await settle(maria, "credit", didIt, locked, plain, planned);
    expect(settled).toEqual([didIt.id]);
  });
});

describe("ticked by mistake", () => {
  test.each([
    ["reopen", "assigned", 0],
    ["dismiss", "completed", 30],
  ])("changes no figure, until a manager chooses to %s", async (action, status, points) => {
    const { maria, ana } = await api.team();
    const task = await api.assign(maria, ana);
    await api.complete(ana, task);
    await flag(ana, task, { reason: "mistake", note: "It was 104" });
    expect(await pointsOf(ana)).toBe(30);
    expect(await flagged(maria)).toMatchObject([
      { status: "completed", flag: { reason: "mistake", note: "It was 104" } },
    ]);

    await settle(maria, action, task);
    expect(await api.ok(ana, `GET /tasks/${task.id}`)).toMatchObject({ status, flag: null });
    expect(await pointsOf(ana)).toBe(points);
  });

  test("is refused unless the tick that it is about still stands", async () => {
    const { maria, ana } = await api.team();
    const task = await api.assign(maria, ana);
    const mistake = { reason: "mistake", flaggedAt: task.givenAt };
    await api.complete(ana, task);
    api.clock.advance(HOUR_MS);
    await settle(maria, "reopen", task);
    expect(outcome(await flag(ana, task, mistake))).toBe("409 task_not_completed");

    await api.complete(ana, task);
    expect((await flag(ana, task, mistake)).body.error.reason).toBe("reopened");
  });
});
