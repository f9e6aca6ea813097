import { readdirSync } from "node:fs";

import { DAY_MS } from "@shiftpoints/rules";
import { describe, expect, test } from "vitest";

import { createFolderMailer, mailFolder } from "../../../infra/mail/folderMailer";
import { tempFolder } from "../../../infra/test/tempFolder";
import { picture } from "../../../test/routeTable";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createTestBackend, PASSWORD } from "../../../test/testBackend";

const api = await suiteBackend();

const statsOf = (manager, { userId }) => api.ok(manager, `GET /stats?period=all&userId=${userId}`);
const rowOf = async (manager, { userId }) =>
  (await api.ok(manager, "GET /team?start=2027-01-04")).members.find(
    (row) => row.userId === userId,
  );

describe("leaving", () => {
  test("a new hire who made a company by mistake closes it, and joins the real one", async () => {
    const { code } = await api.ok(await api.createCompany(), "POST /invites");
    const ana = await api.createCompany({ name: "Mistake", manager: "Ana" });
    const own = await api.ok(ana, "POST /invites");

    expect((await api.call(ana, "POST /me/leave")).status).toBe(204);

    expect(await api.ok(ana, "GET /me")).toMatchObject({ company: null, wasRemoved: false });
    expect(outcome(await api.call(await api.signUp(), "POST /join", own))).toBe(
      "404 code_not_valid",
    );
    expect((await api.ok(ana, "POST /join", { code })).company.name).toBe("Hotel Demo");
  });

  test("of two managers who leave at once, one stays for the employee", async () => {
    const { maria } = await api.team();
    const ben = await api.hire(maria, "Ben");
    await api.ok(maria, `PATCH /team/${ben.userId}`, { role: "manager" });

    const answers = await Promise.all([maria, ben].map((each) => api.call(each, "POST /me/leave")));

    expect(answers.map(outcome).sort()).toEqual(["204", "409 last_manager"]);
  });

  test("no manager can restore someone who left, but a code lets them back", async () => {
    const { maria, ana } = await api.team();
    const invite = await api.ok(maria, "POST /invites");
    await api.ok(ana, "POST /me/leave");

    expect(outcome(await api.call(maria, `PATCH /team/${ana.userId}`, { active: true }))).toBe(
      "409 has_left",
    );
    await api.ok(ana, "POST /join", invite);
    expect(await rowOf(maria, ana)).toMatchObject({ active: true, hasLeft: false });
  });
});

describe("the work of a member who goes", () => {
  test.each(["removed", "leaves"])(
    "is excused when she is %s: 1 of 1 a week later",
    async (how) => {
      const { maria, ana } = await api.team();
      await api.complete(ana, await api.assign(maria, ana));
      const open = [
        await api.assign(maria, ana),
        await api.assign(maria, ana, { date: "2027-01-08" }),
      ];
      const { tasks } = await api.ok(maria, `GET /open-tasks?userId=${ana.userId}`);
      expect(tasks.map(({ id }) => id)).toEqual(open.map(({ id }) => id));

      if (how === "leaves") await api.ok(ana, "POST /me/leave");
      else await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });
      api.clock.advance(7 * DAY_MS);
      if (how === "removed") await api.ok(maria, `PATCH /team/${ana.userId}`, { active: true });

      expect(await rowOf(maria, ana)).toMatchObject({ completed: 1, counted: 1 });
      const friday = await api.ok(maria, `GET /days/2027-01-08?userId=${ana.userId}`);
      expect(friday).toMatchObject({ tasks: [], excused: [{ id: open[1].id }] });
    },
  );

  test("stays missed if it was, while last night's task is still open and is excused", async () => {
    const { maria, ana } = await api.team();
    await api.assign(maria, ana);
    const night = await api.assign(maria, ana, { start: "23:00", overnight: true });
    api.clock.advance(DAY_MS);

    await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });

    const day = await api.ok(maria, `GET /days/2027-01-06?userId=${ana.userId}`);
    expect(day).toMatchObject({ tasks: [{ status: "missed" }], excused: [{ id: night.id }] });
  });
});

describe("deleting an account", () => {
  /** Zenobia, whose every word and id holds her name, leaves a trace in each table that takes one. */
  async function traces() {
    const { maria, ana } = await api.team();
    const zenobia = await api.hire(maria, "Zenobia", "zenobia@example.com");
    const installationId = "zenobia-phone";
    await api.ok(null, "POST /auth/sign-in", { ...zenobia, installationId });
    await api.ok(zenobia, "PUT /devices", {
      installationId,
      platform: "web",
      pushHandle: "zenobia",
    });
    await api.ok(zenobia, "PUT /me/photo", await picture().jpeg().toBuffer());

    await api.complete(zenobia, await api.assign(maria, zenobia), { note: "Zenobia did it" });
    const passedOn = await api.assign(maria, zenobia);
    await api.complete(zenobia, passedOn, { note: "Zenobia's first try" });
    await api.ok(maria, `POST /tasks/${passedOn.id}/reopen`, { reason: "Maria's own words" });
    await api.ok(maria, `PATCH /tasks/${passedOn.id}`, { assigneeId: ana.userId });
    const flagged = await api.assign(maria, zenobia);
    await api.ok(zenobia, `POST /tasks/${flagged.id}/flag`, {
      reason: "other",
      note: "Zenobia can't",
    });

    await api.ok(maria, `PATCH /team/${zenobia.userId}`, { role: "manager" });
    const asManager = { ...maria, ...zenobia };
    const [reopened, excused] = [
      await api.assign(asManager, ana),
      await api.assign(asManager, ana),
    ];
    await api.complete(ana, reopened);
    await api.ok(zenobia, `POST /tasks/${reopened.id}/reopen`, { reason: "Zenobia says again" });
    await api.ok(zenobia, `POST /tasks/${excused.id}/excuse`, { reason: "Zenobia says skip" });

    api.clock.advance(DAY_MS);
    await api.call(null, "POST /auth/sign-in", { ...zenobia, installationId, password: "wrong" });
    await api.call(null, "POST /auth/sign-in", { ...zenobia, password: "wrong" });
    await api.ok(null, "POST /auth/reset", zenobia);
    return { maria, ana, zenobia, reopened };
  }

  test("leaves nothing of hers in any table, and every total as it was", async () => {
    const { maria, ana, zenobia, reopened } = await traces();
    const tablesWith = async (words: RegExp) => [
      ...new Set(
        (await api.dump()).filter((row) => words.test(row)).map((row) => row.split("(")[0]),
      ),
    ];
    const figures = () =>
      Promise.all(
        [zenobia, ana].map(async (each) => ({ ...(await statsOf(maria, each)), revision: 0 })),
      );
    const [figuresBefore, { revision }] = [await figures(), await api.ok(ana, "GET /sync")];
    const attemptsBefore = (await api.rows("select from attempts")).length;
    expect(await tablesWith(/zenobia/i)).toEqual([
      "devices",
      "pushes",
      "task_events",
      "tasks",
      "users",
    ]);

    expect((await api.call(zenobia, "DELETE /me", { password: PASSWORD })).status).toBe(204);

    expect(await tablesWith(/zenobia/i)).toEqual([]);
    expect(await tablesWith(/Maria's own words/)).toEqual(["task_events"]);
    for (const table of ["photos", "tokens", "password_resets", "user_badges"]) {
      expect(await api.rows(`select from ${table} where user_id = '${zenobia.userId}'`)).toEqual(
        [],
      );
    }
    // Two counts of wrong passwords, and one of reset mails.
    expect(await api.rows("select from attempts")).toHaveLength(attemptsBefore - 3);
    expect(await figures()).toEqual(figuresBefore);
    expect(await rowOf(maria, zenobia)).toMatchObject({
      displayName: "Former member",
      email: "",
      photoUrl: null,
      completed: 1,
      counted: 2,
    });
    expect((await api.ok(ana, `GET /tasks/${reopened.id}`)).assignerName).toBe("Former member");
    expect((await api.ok(ana, "GET /sync")).revision).toBeGreaterThan(revision);
  });

  test("leaves her in the reports, with no address", async () => {
    const { maria, ana } = await api.team();
    await api.complete(ana, await api.assign(maria, ana));
    await api.ok(ana, "DELETE /me", { password: PASSWORD });

    const range = "from=2027-01-01&to=2027-01-31";
    const { members } = await api.ok(maria, `GET /reports/team?${range}`);
    expect(members[0]).toMatchObject({ displayName: "Former member", email: "", completed: 1 });
    for (const file of ["team.csv", "tasks.csv"]) {
      const text = String(await api.ok(maria, `GET /reports/${file}?${range}`));
      expect(text).toContain("Former member");
      expect(text).not.toContain(ana.userId);
    }
  });

  test("ends it for good, and frees the address", async () => {
    const { maria, ana } = await api.team();
    await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });
    await api.ok(ana, "DELETE /me", { password: PASSWORD });

    expect((await api.call(ana, "GET /me")).status).toBe(401);
    for (const email of [ana.email, ana.userId]) {
      expect((await api.call(null, "POST /auth/sign-in", { ...ana, email })).status).toBe(401);
    }
    expect(outcome(await api.call(maria, `PATCH /team/${ana.userId}`, { active: true }))).toBe(
      "409 has_left",
    );
    expect((await api.signUp("Ana", ana.email)).userId).not.toBe(ana.userId);
  });

  test("removes her mail from the server's folder, and nobody else's", async () => {
    const dataDir = tempFolder();
    const mailer = createFolderMailer(dataDir, api.clock.now);
    const server = await createTestBackend({ database: api.database, mailer });
    const ana = await server.signUp("Ana", "ana@example.com");
    for (const to of [ana.email, "ana@example.com.au"])
      await mailer.send({ to, subject: "", text: "" });

    await server.ok(ana, "DELETE /me", { password: PASSWORD });

    expect(readdirSync(mailFolder(dataDir))).toHaveLength(1);
    expect(await server.ok(null, "GET /server")).toMatchObject({ sendsMail: false });
    expect(await api.ok(null, "GET /server")).toMatchObject({ sendsMail: true });
  });
});

test("a removed member gets no missed or excused work back, but a completion can be undone", async () => {
  const { maria, ana } = await api.team();
  const [missed, done] = [await api.assign(maria, ana), await api.assign(maria, ana)];
  const excused = await api.assign(maria, ana, { date: "2027-01-08" });
  await api.complete(ana, done);
  api.clock.set("2027-01-07T09:00:00Z");
  await api.ok(maria, `PATCH /team/${ana.userId}`, { active: false });
  const tasks = [missed, excused].map(({ id }) => ({ id }));
  const stored = await api.dump("tokens");

  for (const { id } of tasks) {
    expect(outcome(await api.call(maria, `POST /tasks/${id}/reopen`))).toBe("409 member_removed");
  }
  const settling = await api.ok(maria, "POST /tasks/settle", { action: "reopen", tasks });
  expect(settling).toMatchObject({ settled: [], skipped: tasks.map(({ id }) => id) });
  for (const [route, body] of [
    [`PATCH /tasks/${missed.id}`, { date: "2027-01-08" }],
    // Last night's work would be open until noon.
    [`PATCH /tasks/${missed.id}`, { overnight: true }],
    ["PATCH /tasks/batch", { ids: [missed.id], date: "2027-01-08" }],
  ]) {
    const refusal = await api.call(maria, route, body);
    expect([refusal.status, Object.keys(refusal.body.error.fields)]).toEqual([400, ["assigneeId"]]);
  }
  expect(await api.dump("tokens")).toEqual(stored);

  const change = (fields) => api.ok(maria, `PATCH /tasks/${missed.id}`, fields);
  expect(await change({ title: "Room 102" })).toMatchObject({ status: "missed" });
  expect(await change({ assigneeId: maria.userId, date: "2027-01-08" })).toMatchObject({
    status: "assigned",
  });
  expect(await api.ok(maria, `POST /tasks/${done.id}/reopen`)).toMatchObject({ completedAt: null });
});
