import { describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";

const api = await suiteBackend();

const join = (person, code: string) => api.call(person, "POST /join", { code });

test("a new company has its founder as manager, and types to assign at once", async () => {
  const maria = await api.createCompany({ name: "  Hôtel 東京 ", timeZone: "Asia/Tokyo" });

  expect(await api.ok(maria, "GET /me")).toMatchObject({
    company: { name: "Hôtel 東京", timeZone: "Asia/Tokyo" },
    membership: { role: "manager", active: true },
  });
  expect(maria.taskTypes.length).toBeGreaterThan(1);
  expect((await api.assign(maria, maria)).typeName).toBe(maria.taskTypes[0].name);
});

test("a code lasts 7 days and 50 uses unless told otherwise, and has no look-alikes", async () => {
  const maria = await api.createCompany();

  const invites = await Promise.all(
    Array.from({ length: 40 }, () => api.ok(maria, "POST /invites")),
  );

  expect(invites[0]).toMatchObject({ maxUses: 50, uses: 0, expiresAt: "2027-01-13T09:00:00.000Z" });
  for (const { code } of invites) expect(code).toMatch(/^[^01258ILOUa-z]{8}$/);
  expect(await api.ok(maria, "POST /invites", { maxUses: 2, expiresInDays: 1 })).toMatchObject({
    maxUses: 2,
    expiresAt: "2027-01-07T09:00:00.000Z",
  });
});

test("a code ignores case, spaces and hyphens; an unknown one is a 404", async () => {
  const { code } = await api.ok(await api.createCompany(), "POST /invites");
  const ana = await api.signUp();

  expect((await join(ana, "AAAAAAAA")).body.error.message).toBe("Code not valid");
  expect((await join(ana, ` ${code.slice(0, 4).toLowerCase()} - ${code.slice(4)}`)).status).toBe(
    201,
  );
});

test("a code's last uses go to exactly that many, however many ask at once", async () => {
  const { code } = await api.ok(await api.createCompany(), "POST /invites", { maxUses: 2 });
  const people = await Promise.all(Array.from({ length: 6 }, () => api.signUp()));

  const answers = await Promise.all(people.map((person) => join(person, code)));

  expect(answers.map(({ status }) => status).sort()).toEqual([201, 201, 410, 410, 410, 410]);
});

test("a user has one active membership, even when joining and founding at once", async () => {
  const codes = [];
  for (const _ of [1, 2])
    codes.push((await api.ok(await api.createCompany(), "POST /invites")).code);
  const ana = await api.signUp();

  const answers = await Promise.all([
    ...codes.map((code) => join(ana, code)),
    api.call(ana, "POST /companies", { name: "Mine", timeZone: "UTC" }),
  ]);

  expect(answers.map(outcome).sort()).toEqual(["201", "409 already_member", "409 already_member"]);
  const [{ made }] = await api.rows(
    "select ((select sum(uses) from invite_codes) + count(*) - 2)::int as made from companies",
  );
  expect(made).toBe(1);
});

test("types are listed in the order made, and a change shows on their tasks", async () => {
  const maria = await api.createCompany();
  const type = await api.ok(maria, "POST /task-types", { name: " Bar ", color: "#112233" });
  const task = await api.assign(maria, maria, { typeId: type.id });

  expect(await api.ok(maria, `PATCH /task-types/${type.id}`, {})).toEqual(type);
  await api.ok(maria, `PATCH /task-types/${type.id}`, { color: "#445566" });

  expect((await api.ok(maria, "GET /task-types")).taskTypes).toEqual([
    ...maria.taskTypes,
    { ...type, color: "#445566" },
  ]);
  expect(await api.ok(maria, `GET /tasks/${task.id}`)).toMatchObject({
    typeName: "Bar",
    typeColor: "#445566",
  });
});

describe("a type's name", () => {
  const add = (manager, name) => api.call(manager, "POST /task-types", { name, color: "#112233" });

  test("is taken in any case or spelling of an accent, but only in its own company", async () => {
    const [maria, other] = [await api.createCompany(), await api.createCompany()];
    const { body: cafe } = await add(maria, "Café bar");

    for (const name of ["Café bar", " CAFÉ  BAR ", "Cafe\u0301 bar"]) {
      const { status, body } = await add(maria, name);
      expect([status, body.error.code, ...Object.keys(body.error.fields)]).toEqual([
        409,
        "name_taken",
        "name",
      ]);
    }
    const rename = (name) => api.call(maria, `PATCH /task-types/${cafe.id}`, { name });
    expect(outcome(await rename("cleaning"))).toBe("409 name_taken");
    expect((await rename("CAFÉ BAR")).body.name).toBe("CAFÉ BAR");
    expect(outcome(await add(other, "Café bar"))).toBe("201");
  });

  test("is given once when it is asked for several times at once", async () => {
    const maria = await api.createCompany();
    const answers = await Promise.all([1, 2, 3, 4].map(() => add(maria, "Bar")));

    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
  });

  test("that two types already share leaves both editable", async () => {
    const maria = await api.createCompany();
    await api.rows("update task_types set name = 'General' where name = 'Cleaning'");
    const change = (fields) => api.ok(maria, `PATCH /task-types/${maria.taskTypes[1].id}`, fields);

    expect((await change({ name: "General", color: "#445566" })).color).toBe("#445566");
    expect((await change({ name: "Rooms" })).name).toBe("Rooms");
  });
});
