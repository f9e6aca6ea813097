import { DAY_MS } from "@shiftpoints/rules";
import { beforeEach, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import type { Manager, Person } from "../../../test/testBackend";

const api = await suiteBackend();
let maria: Manager;
let ana: Person;

beforeEach(async () => {
  ({ maria, ana } = await api.team());
});

const change = (person, fields, by = maria) => api.call(by, `PATCH /team/${person.userId}`, fields);
const newCode = async () => (await api.ok(maria, "POST /invites")).code;

test("the team has each member's rate for a week, without its future days", async () => {
  await api.complete(ana, await api.assign(maria, ana));
  await api.assign(maria, ana);
  await api.assign(maria, ana, { date: "2027-01-08" });
  const rates = async (query = "") =>
    (await api.ok(maria, `GET /team${query}`)).members.map((m) => [
      m.displayName,
      m.completionRate,
    ]);

  expect(await rates()).toEqual([
    ["Ana", 0.5],
    ["Maria", null],
  ]);
  api.clock.advance(7 * DAY_MS);
  expect(await rates()).toEqual([
    ["Ana", null],
    ["Maria", null],
  ]);
  expect(await rates("?start=2027-01-10")).toEqual([
    ["Ana", 1 / 3],
    ["Maria", null],
  ]);
});

test("shifts replace a member's week, and show on Week and Team", async () => {
  const save = (shifts) => api.ok(maria, "PUT /shifts", { userId: ana.userId, shifts });
  const night = { start: "22:00", end: "06:00" };
  const day = { start: "09:00", end: "17:00" };
  await save([{ weekday: 2, ...day }]);

  const { shifts } = await save([
    { weekday: 7, ...night },
    { weekday: 1, ...day },
  ]);

  expect(shifts).toMatchObject([{ weekday: 1, userId: ana.userId }, { weekday: 7 }]);
  expect((await api.ok(maria, "GET /team")).members[0].shifts).toEqual(shifts);
  const week = await api.ok(ana, "GET /week?start=2027-01-11");
  expect(week.days.map(({ shift }) => shift)).toEqual([day, null, null, null, null, null, night]);
});

test("a removed member is still signed in, but has no company", async () => {
  expect((await change(ana, { active: false })).body.active).toBe(false);

  const none = { membership: null, company: null };
  expect(outcome(await api.call(ana, "GET /week"))).toBe("403 membership_inactive");
  expect(await api.ok(ana, "GET /me")).toMatchObject(none);
  expect(await api.ok(null, "POST /auth/sign-in", ana)).toMatchObject(none);
  const { members } = await api.ok(maria, "GET /team");
  expect(members.map((member) => member.displayName)).toEqual(["Maria", "Ana"]);
});

test("a restored member has the same row, points and revision", async () => {
  await api.complete(ana, await api.assign(maria, ana));
  const before = [await api.ok(ana, "GET /me"), await api.ok(ana, "GET /week")];

  await change(ana, { active: false });
  await change(ana, { active: true });

  expect([await api.ok(ana, "GET /me"), await api.ok(ana, "GET /week")]).toEqual(before);
});

test("a removed manager comes back only with a later code, and as an employee", async () => {
  await change(ana, { role: "manager" });
  const { membership } = await api.ok(ana, "GET /me");
  const earlier = await newCode();
  await change(ana, { active: false });

  expect((await api.call(ana, "POST /join", { code: earlier })).status).toBe(410);
  const back = await api.ok(ana, "POST /join", { code: await newCode() });

  expect(back.membership).toEqual({ ...membership, role: "employee" });
});

test("tasks and points stay with their company, and badges with the user", async () => {
  const task = await api.assign(maria, ana);
  await api.complete(ana, task);
  await change(ana, { active: false });

  await api.ok(ana, "POST /companies", { name: "Next Demo", timeZone: "UTC" });

  const profile = await api.ok(ana, "GET /me/profile");
  expect(profile).toMatchObject({ totalPoints: 0, recentTasks: [] });
  expect(profile.badges[0]).toMatchObject({ id: "first_task", earnedAt: task.givenAt });
  expect((await api.call(ana, `GET /tasks/${task.id}`)).status).toBe(404);
  expect((await api.ok(maria, `GET /stats?userId=${ana.userId}`)).points).toBe(30);
  expect(outcome(await change(ana, { active: true }))).toBe("409 already_member");
});

test("the last manager can be neither removed nor demoted", async () => {
  expect(outcome(await change(maria, { active: false }))).toBe("409 last_manager");
  expect(outcome(await change(maria, { role: "employee" }))).toBe("409 last_manager");
  expect((await api.ok(maria, "GET /me")).membership.role).toBe("manager");

  await change(ana, { role: "manager" });
  expect(outcome(await change(maria, { role: "employee" }))).toBe("200");
});

test("of two managers who step down at once, one stays", async () => {
  const stepDown = (person) => change(person, { role: "employee" }, person);
  for (let round = 0; round < 10; round++) {
    await api.rows("update memberships set role = 'manager'");

    const answers = await Promise.all([stepDown(maria), stepDown(ana)]);

    expect(answers.map(outcome).sort()).toEqual(["200", "409 last_manager"]);
  }
});

test("a manager removed while her request's body is on its way cannot restore herself", async () => {
  await change(ana, { role: "manager" });
  const { readable, writable } = new TransformStream();
  const headers = { authorization: `Bearer ${ana.token}` };
  const request = { method: "PATCH", headers, body: readable, duplex: "half" };
  const restoring = api.app.request(`/team/${ana.userId}`, request);
  const body = writable.getWriter();
  await body.write(Buffer.from('{"active":'));

  await change(ana, { active: false });
  await body.write(Buffer.from("true}"));
  await body.close();

  expect((await restoring).status).toBe(403);
  expect(await api.ok(ana, "GET /me")).toMatchObject({ membership: null, wasRemoved: true });
});

test("only someone whom a manager removed is told so", async () => {
  for (const person of [ana, await api.signUp()]) {
    expect(await api.ok(person, "GET /me")).toMatchObject({ wasRemoved: false });
  }
});
