import { DAY_MS, HOUR_MS, MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { picture } from "../../test/routeTable";
import { suiteBackend } from "../../test/suiteBackend";

const api = await suiteBackend();

const titles = (tasks) => tasks.map(({ title }) => title);
const rowOf = (board, { userId }) => board.members.find((member) => member.userId === userId);
const flag = (person, task, note?) =>
  api.ok(person, `POST /tasks/${task.id}/flag`, { reason: "no_access", note });
const setDay = (manager, { userId }, date, duty) =>
  api.ok(manager, "PUT /rota", { days: [{ userId, date, ...duty }] });

test("a member's row has the date's own figures, and when the phone was last heard from", async () => {
  const { maria, ana } = await api.team();
  const shift = { start: "08:00", end: "16:00" };
  await setDay(maria, ana, "2027-01-06", { shift });
  const done = await api.assign(maria, ana);
  const excused = await api.assign(maria, ana);
  for (const start of ["09:00", "09:30", "09:31"]) await api.assign(maria, ana, { start });
  await api.assign(maria, ana, { date: "2027-01-07" });
  await api.ok(maria, `POST /tasks/${excused.id}/excuse`, {});
  api.clock.set("2027-01-06T09:10:00Z");
  await api.complete(ana, done);
  api.clock.set("2027-01-06T10:00:00Z");

  expect(rowOf(await api.ok(maria, "GET /board"), ana)).toMatchObject({
    shift,
    away: false,
    completed: 1,
    counted: 4,
    late: 2,
    lastSeenAt: "2027-01-06T09:10:00.000Z",
  });
  await api.ok(ana, "POST /auth/sign-out");
  expect(rowOf(await api.ok(maria, "GET /board?date=2027-01-07"), ana)).toMatchObject({
    shift: null,
    tasks: 1,
    counted: 0,
    late: 0,
    lastSeenAt: null,
  });
});

test("Sunday's night is on Monday's board until it ends, and its notes stay", async () => {
  const { maria, ana } = await api.team({ timeZone: "America/New_York" });
  const shift = { start: "22:00", end: "06:00" };
  const night = { date: "2027-01-10", overnight: true };
  await setDay(maria, ana, night.date, { shift });
  const round = await api.assign(maria, ana, { ...night, title: "Round", start: "23:00" });
  await api.assign(maria, ana, { ...night, title: "Doors", start: "02:00" });
  await api.assign(maria, ana, { date: "2027-01-11", start: "20:00" });
  api.clock.set("2027-01-11T05:59:00-05:00");
  await api.complete(ana, round, { note: "Leak under sink!" });

  const sunday = { date: night.date, shift, completed: 1, counted: 2, late: 1 };
  expect(rowOf(await api.ok(maria, "GET /board?date=2027-01-11"), ana)).toMatchObject(sunday);

  api.clock.advance(MINUTE_MS);
  const morning = await api.ok(maria, "GET /board");
  expect(rowOf(morning, ana)).toMatchObject({ shift: null, counted: 1, openFromBefore: 1 });
  expect([titles(morning.notes), titles(morning.missed)]).toEqual([["Round"], []]);

  api.clock.advance(6 * HOUR_MS);
  expect(titles((await api.ok(maria, "GET /board")).missed)).toEqual(["Doors"]);
});

test("each task that needs the manager is listed once, until it is settled", async () => {
  const { maria, ana } = await api.team();
  const ben = await api.hire(maria, "Ben");
  const old = await api.assign(maria, ana, { title: "Old flag" });
  await api.assign(maria, ana, { title: "Old miss" });
  await flag(ana, old);
  api.clock.advance(2 * DAY_MS);
  const miss = await api.assign(maria, ben, { title: "Miss" });
  const flaggedMiss = await api.assign(maria, ana, { title: "Flagged miss" });
  await flag(ana, flaggedMiss);
  api.clock.advance(DAY_MS);
  await api.assign(maria, ben, { title: "Left" });
  await api.assign(maria, ben, { title: "Left later", date: "2027-01-12" });
  await api.assign(maria, ben, { title: "When back", date: "2027-01-13" });
  for (const date of ["2027-01-09", "2027-01-12"]) await setDay(maria, ben, date, { away: true });

  async function needs(query = "") {
    const { flagged, leftWithAway, missed } = await api.ok(maria, `GET /board${query}`);
    return [flagged, leftWithAway, missed].map(titles);
  }
  expect(await needs()).toEqual([["Flagged miss", "Old flag"], ["Left", "Left later"], ["Miss"]]);
  expect(await needs("?date=2027-01-06")).toEqual([["Old flag"], [], ["Old miss"]]);
  expect(await needs("?date=2027-01-12")).toEqual([[], ["Left later"], []]);

  await api.ok(maria, `POST /tasks/${old.id}/excuse`, {});
  await api.ok(maria, `POST /tasks/${miss.id}/reopen`, {});
  await api.ok(maria, `DELETE /tasks/${flaggedMiss.id}/flag`);
  expect(await needs()).toEqual([[], ["Miss", "Left", "Left later"], ["Flagged miss"]]);
});

test("a flagged task of someone who is away is listed only as flagged", async () => {
  const { maria, ana } = await api.team();
  await flag(ana, await api.assign(maria, ana, { title: "Flagged" }));
  await api.assign(maria, ana, { title: "Left" });
  await setDay(maria, ana, "2027-01-06", { away: true });

  const { flagged, leftWithAway } = await api.ok(maria, "GET /board");
  expect([flagged, leftWithAway].map(titles)).toEqual([["Flagged"], ["Left"]]);
});

test("notes are newest first, and another company's are not among them", async () => {
  const { maria, ana } = await api.team();
  const other = await api.team();
  await api.complete(other.ana, await api.assign(other.maria, other.ana), { note: "Elsewhere" });
  await flag(other.ana, await api.assign(other.maria, other.ana));
  for (const note of ["First", null, "Second"]) {
    api.clock.advance(MINUTE_MS);
    await api.complete(ana, await api.assign(maria, ana), { note });
  }
  const board = await api.ok(maria, "GET /board");
  expect(board.notes.map(({ note }) => note)).toEqual(["Second", "First"]);
  expect([board.flagged.length, board.members.length]).toEqual([0, 2]);
});

test("namesakes are marked and photos named, on the board as in the team", async () => {
  const { maria, ana } = await api.team();
  await api.hire(maria, "ANA", "second@example.com");
  const { photoUrl } = await api.ok(ana, "PUT /me/photo", await picture().jpeg().toBuffer());
  for (const route of ["GET /board", "GET /team"]) {
    const answer = await api.ok(maria, route);
    expect(rowOf(answer, ana)).toMatchObject({ email: ana.email, photoUrl, sharesName: true });
    expect(rowOf(answer, maria)).toMatchObject({ photoUrl: null, sharesName: false });
  }
});

test("an uncovered routine is listed until someone covers it", async () => {
  const { maria, ana } = await api.team();
  const date = "2027-01-07";
  await setDay(maria, ana, date, { away: true });
  const { id } = await api.ok(maria, "POST /routines", {
    name: "Lobby",
    assigneeIds: [ana.userId],
    mode: "first",
    repeat: { weekdays: [4] },
    from: date,
    items: [
      { title: "Mop", typeId: maria.taskTypes[0].id, start: "10:00", durationMin: 30, points: 5 },
    ],
  });
  const { uncovered } = await api.ok(maria, "GET /board");
  expect(uncovered).toMatchObject([{ routineId: id, name: "Lobby", date }]);
  await api.ok(maria, `POST /routines/${id}/cover`, { date, assigneeId: maria.userId });
  expect((await api.ok(maria, "GET /board")).uncovered).toEqual([]);
});

/** Holds a copy as the app does, and gives each request's status. */
function watch(manager) {
  let held = null;
  return async () => {
    const headers = held ? { "if-none-match": held.headers.get("etag") } : {};
    const answer = await api.call(manager, "GET /board", undefined, headers);
    if (answer.status === 200) held = answer;
    return { status: answer.status, board: held.body };
  };
}

test("whatever a board shows ends its 304", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana, { start: "15:00" });
  const ask = watch(maria);
  for (const change of [
    async () => undefined,
    () => flag(ana, task),
    () => api.complete(ana, task, { note: "Done" }),
    () => api.ok(maria, `PATCH /task-types/${task.typeId}`, { name: "Renamed" }),
    () => setDay(maria, ana, "2027-01-06", { away: true }),
    async () => api.ok(ana, "PUT /me/photo", await picture().jpeg().toBuffer()),
    () => api.hire(maria, "Ben"),
    () => api.ok(ana, "POST /auth/sign-out"),
    () => api.ok(maria, `PATCH /team/${ana.userId}`, { active: false }),
  ]) {
    await change();
    expect([(await ask()).status, (await ask()).status], String(change)).toEqual([200, 304]);
  }
});

test("as time passes over a change of the clocks, a 304 never confirms an outdated board", async () => {
  api.clock.set("2027-03-27T20:00:00Z");
  const { maria, ana } = await api.team({ timeZone: "Europe/London" });
  await setDay(maria, ana, "2027-03-27", { shift: { start: "22:00", end: "02:37" } });
  for (const start of ["23:22", "23:41", "00:49", "01:53"]) {
    await api.assign(maria, ana, { start, overnight: true });
  }
  await api.assign(maria, ana, { start: "23:50" });
  api.clock.set("2027-03-27T23:45:10Z");
  const ask = watch(maria);
  const withoutHeard = (board) => ({
    ...board,
    members: board.members.map((member) => ({ ...member, lastSeenAt: null })),
  });

  let confirmed = 0;
  for (let minute = 0; minute < 120; minute++) {
    const { status, board } = await ask();
    if (status === 304) confirmed++;
    expect(withoutHeard(board)).toEqual(withoutHeard(await api.ok(maria, "GET /board")));
    api.clock.advance(MINUTE_MS);
  }
  expect(confirmed).toBeGreaterThan(80);
});

test("a dismissed miss leaves the board and still counts, until it is reopened and missed again", async () => {
  const { maria, ana } = await api.team();
  const lobby = await api.assign(maria, ana, { title: "Lobby" });
  const stairs = await api.assign(maria, ana, { title: "Stairs" });
  await flag(ana, stairs);
  api.clock.set("2027-01-07T09:00:00Z");
  const dismiss = (...tasks) => api.ok(maria, "POST /tasks/settle", { action: "dismiss", tasks });
  const missed = async () => titles((await api.ok(maria, "GET /board")).missed);
  const report = () => api.ok(maria, "GET /reports/team?from=2027-01-06&to=2027-01-06");
  const before = await report();

  // A flag goes first, and leaves its miss to be settled.
  await dismiss({ id: lobby.id }, { id: stairs.id });
  expect(await missed()).toEqual(["Stairs"]);
  const fromOldScreen = await dismiss({ id: stairs.id, seenUpdatedAt: stairs.updatedAt });
  expect(fromOldScreen.skipped).toEqual([stairs.id]);
  await dismiss({ id: stairs.id });
  expect(await missed()).toEqual([]);

  expect(await report()).toEqual(before);
  const { events } = await api.ok(ana, `GET /tasks/${lobby.id}/history`);
  expect(events.at(-1)).toMatchObject({ kind: "miss_dismissed", actorName: "Maria" });

  await api.ok(maria, `POST /tasks/${lobby.id}/reopen`, {});
  api.clock.set("2027-01-08T09:00:00Z");
  expect(await missed()).toEqual(["Lobby"]);
});

test("work that was done in time still counts after its miss was dismissed", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  api.clock.set("2027-01-07T09:00:00Z");
  await api.ok(maria, "POST /tasks/settle", { action: "dismiss", tasks: [{ id: task.id }] });

  const { day } = await api.complete(ana, task, { completedAt: "2027-01-06T15:00:00Z" });
  expect(day).toMatchObject({ completed: 1, counted: 1 });
});

test("the work of someone who has deleted her account is still on its day's board", async () => {
  const { maria, ana } = await api.team();
  await api.complete(ana, await api.assign(maria, ana));
  expect((await api.ok(maria, "GET /board")).formerMembersWork).toEqual({ tasks: 0, completed: 0 });
  await api.ok(ana, "DELETE /me", { password: ana.password });
  expect((await api.ok(maria, "GET /board")).formerMembersWork).toEqual({ tasks: 1, completed: 1 });
});
