import { randomUUID } from "node:crypto";

import { beforeEach, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createTestBackend, type Manager, PASSWORD } from "../../../test/testBackend";

const api = await suiteBackend();
const TODAY = "from=2027-01-06&to=2027-01-06";
let maria: Manager;

beforeEach(async () => {
  maria = await api.createCompany();
});

const named = (...names) => ({
  people: names.map((displayName) => ({ id: randomUUID(), displayName })),
});
const teamNames = async () =>
  (await api.ok(maria, "GET /team")).members.map(({ displayName }) => displayName);

test("someone added by name can be planned for at once, and is listed without an address", async () => {
  const rosa = await api.ok(maria, "POST /team", { displayName: " Rosa ", language: "es" });
  const { userId } = rosa;
  expect(rosa).toMatchObject({
    displayName: "Rosa",
    email: null,
    language: "es",
    role: "employee",
    awaitsSignIn: true,
    canGetLink: true,
    lacksCredentials: true,
  });

  await api.ok(maria, "PUT /shifts", {
    userId,
    shifts: [{ weekday: 3, start: "08:00", end: "16:00" }],
  });
  await api.ok(maria, "POST /routines", {
    name: "Floor 1",
    assigneeIds: [userId],
    mode: "first",
    repeat: { weekdays: [3] },
    from: "2027-01-06",
    items: [api.taskFor(maria, rosa)],
  });

  expect((await api.ok(maria, `GET /days/2027-01-06?userId=${userId}`)).tasks).toHaveLength(1);
  for (const path of ["/team", "/board", `/reports/team?${TODAY}`]) {
    const { members } = await api.ok(maria, `GET ${path}`);
    expect(members.find((member) => member.userId === userId).email, path).toBeNull();
  }
  expect(String(await api.ok(maria, `GET /reports/team.csv?${TODAY}`))).toContain("\nRosa,,0,");
});

test("many are added in order, and only once however often the request arrives", async () => {
  const body = named("Zoe", "Ana", "Ana");

  const answers = await Promise.all([1, 2, 3].map(() => api.ok(maria, "POST /team/batch", body)));

  for (const { members } of answers) {
    expect(members.map(({ userId }) => userId)).toEqual(body.people.map(({ id }) => id));
  }
  expect(await teamNames()).toEqual(["Ana", "Ana", "Maria", "Zoe"]);
});

test("a list with a bad name, a taken id or too many people adds nobody", async () => {
  const other = await api.createCompany();
  const theirs = await api.ok(other, "POST /team", { displayName: "Their secret" });
  const [ana] = named("Ana").people;
  const before = await api.dump();

  for (const [people, expected] of [
    [[], "400 invalid_request"],
    [named(...Array(101).fill("Ana")).people, "400 invalid_request"],
    [[ana, { displayName: " " }], "400 invalid_request"],
    [[ana, ana], "409 id_taken"],
    [[ana, { ...ana, id: theirs.userId }], "409 id_taken"],
    [[ana, { ...ana, id: maria.userId }], "409 id_taken"],
  ]) {
    expect(outcome(await api.call(maria, "POST /team/batch", { people }))).toBe(expected);
  }

  expect(await api.dump()).toEqual(before);
  await api.ok(maria, "POST /team/batch", named(...Array(100).fill("Ana")));
  expect(await teamNames()).toHaveLength(101);
});

test("each company adds only so many a day, and a repeat does not count", async () => {
  const strict = await createTestBackend({
    database: api.database,
    dailyLimits: { signUps: 3, newCompanies: 1 },
  });
  const add = async (body, manager = maria) =>
    outcome(await strict.call(manager, "POST /team/batch", body));
  const two = named("Ana", "Ben");

  expect([await add(two), await add(two)]).toEqual(["201", "201"]);
  expect(await add(named("Cleo", "Dara"))).toBe("429 too_many_tries");
  expect(await add(named("Cleo"))).toBe("201");
  expect(await add(named("Emil"), await api.createCompany())).toBe("201");
  expect(await teamNames()).toEqual(["Ana", "Ben", "Cleo", "Maria"]);
});

test("nobody is added to a company that has just closed", async () => {
  async function transaction(work) {
    await api.ok(maria, "POST /me/leave");
    return api.database.transaction(work);
  }
  const slow = await createTestBackend({ database: { ...api.database, transaction } });

  expect(outcome(await slow.call(maria, "POST /team", { displayName: "Rosa" }))).toBe(
    "403 manager_only",
  );
  expect(await api.rows("select from memberships where active")).toEqual([]);
});

test.each(["csv", "xlsx"])("the %s export imports back to the right namesakes", async (format) => {
  const withId = (end) => ({ id: `00000000-0000-4000-8000-00000000${end}`, displayName: "Ana" });
  const { members } = await api.ok(maria, "POST /team/batch", {
    people: [withId("3f9a"), withId("77b0"), { displayName: "=Rosa" }],
  });
  const people = [...members, await api.hire(maria, "Ana")];
  const ids = [];
  for (const person of people)
    ids.push((await api.assign(maria, person, { title: person.userId })).id);
  const file = await api.ok(maria, `GET /reports/tasks.${format}?${TODAY}`);
  expect(JSON.stringify(await api.ok(maria, `GET /tasks/${ids[0]}/history`))).toContain(
    "Ana (#3f9a)",
  );
  expect(await api.ok(maria, "POST /tasks/import", file)).toMatchObject({ tasks: [], errors: [] });

  await api.ok(maria, "POST /tasks/batch/delete", { ids });
  const link = await api.ok(maria, `POST /team/${people[0].userId}/sign-in-link`);
  const ana = await api.ok(null, "POST /auth/link", link);
  await api.ok(ana, "PATCH /me", { email: "ana@example.com", password: PASSWORD });
  const { tasks, errors } = await api.ok(maria, "POST /tasks/import", file);

  expect(errors).toEqual([]);
  expect(tasks).toHaveLength(4);
  for (const { title, assigneeId } of tasks) expect(assigneeId).toBe(title);

  const byNameAlone =
    "assignee,title,date,start,minutes,points,type\nAna,Hall,2027-01-06,9:00,30,5,General";
  expect((await api.ok(maria, "POST /tasks/import", byNameAlone)).errors).toMatchObject([
    { column: "assignee" },
  ]);
});
