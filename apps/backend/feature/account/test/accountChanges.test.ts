import { HOUR_MS, MINUTE_MS } from "@shiftpoints/rules";
import { describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createTestBackend, PASSWORD } from "../../../test/testBackend";

const api = await suiteBackend();

const signIn = (email: string, password = PASSWORD) =>
  api.call(null, "POST /auth/sign-in", { email, password });
const statusOfLink = async (token: string) =>
  (await api.call(null, "POST /auth/reset/check", { token })).status;

describe("changing an account", () => {
  test("a new name needs no password, and reaches the tasks that she assigned", async () => {
    const { maria, ana } = await api.team();
    await api.assign(maria, ana);
    const before = await api.ok(ana, "GET /days/2027-01-06");

    const me = await api.ok(maria, "PATCH /me", { displayName: " María " });

    expect(me).toEqual(await api.ok(maria, "GET /me"));
    const after = await api.ok(ana, "GET /days/2027-01-06");
    expect(after.tasks[0].assignerName).toBe("María");
    expect(after.revision).toBeGreaterThan(before.revision);
  });

  test("a new address needs the password, must be free, and ends links sent to the old", async () => {
    const [ana, ben] = [await api.signUp(), await api.signUp()];
    await api.ok(null, "POST /auth/reset", ana);
    const change = (email, password?) => api.call(ana, "PATCH /me", { email, password });

    expect((await change("new@example.com")).body.error.fields).toHaveProperty("password");
    expect(outcome(await change("new@example.com", "wrong"))).toBe("400 wrong_password");
    expect(outcome(await change(ben.email, PASSWORD))).toBe("409 email_taken");
    expect((await change(" New@example.com", PASSWORD)).body.user.email).toBe("new@example.com");

    expect([(await signIn(ana.email)).status, (await signIn("new@example.com")).status]).toEqual([
      401, 200,
    ]);
    expect(await statusOfLink(api.mail[0].text.match(/token=(\S+)/)[1])).toBe(400);
  });

  test("a new password ends her other tokens, and must not be a common one", async () => {
    const ana = await api.signUp();
    const otherPhone = (await signIn(ana.email)).body;
    const change = (newPassword) =>
      api.call(ana, "POST /me/password", { password: PASSWORD, newPassword });

    expect((await change("password1")).body.error.fields).toHaveProperty("newPassword");
    expect((await change("a new password")).status).toBe(204);

    expect((await api.call(ana, "GET /me")).status).toBe(200);
    expect((await api.call(otherPhone, "GET /me")).status).toBe(401);
    expect((await signIn(ana.email, "a new password")).status).toBe(200);
  });

  test("wrong passwords on any of these routes count together", async () => {
    const ana = await api.signUp();
    const routes = ["PATCH /me", "POST /me/password", "DELETE /me"];
    const send = (route, password) =>
      api.call(ana, route, { password, email: "new@example.com", newPassword: "a new password" });
    for (let guess = 0; guess < 10; guess++) {
      expect(outcome(await send(routes[guess % 3], "wrong"))).toBe("400 wrong_password");
    }

    for (const route of routes) expect((await send(route, PASSWORD)).status).toBe(429);
    api.clock.advance(15 * MINUTE_MS);
    expect((await send("DELETE /me", PASSWORD)).status).toBe(204);
  });
});

describe("an address with an invisible mark", () => {
  const PLAIN = "ana@example.com";
  const MARKED = `\u200F${PLAIN}`;
  const signUpAgain = (email) =>
    api.call(null, "POST /auth/sign-up", { email, password: PASSWORD, displayName: "Other" });

  async function storedWithMark() {
    const person = await api.signUp();
    await api.rows(`update users set email = '${MARKED}' where id = '${person.userId}'`);
    return person;
  }

  test.each([MARKED, `\u202A ${PLAIN}\u202C`, "a\u00ADna@\u200Bexample.com"])(
    "%j is the plain address",
    async (typed) => {
      await api.signUp("Ana", typed);

      expect((await signIn(PLAIN)).body.user.email).toBe(PLAIN);
      expect((await signIn(typed)).status).toBe(200);
      expect(outcome(await signUpAgain(PLAIN))).toBe("409 email_taken");
    },
  );

  test("that is already stored signs in and resets either way, and is taken", async () => {
    const { userId } = await storedWithMark();

    for (const typed of [PLAIN, MARKED]) expect((await signIn(typed)).body.user.id).toBe(userId);
    expect(outcome(await signUpAgain(PLAIN))).toBe("409 email_taken");
    await api.ok(null, "POST /auth/reset", { email: PLAIN });
    expect(api.mail.map(({ to }) => to)).toEqual([PLAIN]);
  });

  test("that is stored beside the plain one still opens its own account", async () => {
    const plain = await api.signUp("Ana", PLAIN);
    const marked = await storedWithMark();

    expect((await signIn(PLAIN)).body.user.id).toBe(plain.userId);
    expect((await signIn(MARKED)).body.user.id).toBe(marked.userId);
  });
});

test("reset mails that the mail server refused do not count, and leave no link", async () => {
  const ana = await api.signUp();
  const send = () => Promise.reject(new Error("550 refused"));
  const failing = await createTestBackend({ database: api.database, mailer: { send } });
  await api.ok(null, "POST /auth/reset", ana);
  for (let tries = 0; tries < 3; tries++) {
    await failing.ok(null, "POST /auth/reset", ana);
    await expect
      .poll(() => api.rows("select from password_resets"), { timeout: 30_000 })
      .toHaveLength(1);
  }

  for (let tries = 0; tries < 3; tries++) await api.ok(null, "POST /auth/reset", ana);

  expect(failing.logs).toHaveLength(3);
  expect(api.mail).toHaveLength(3);
});

describe("a manager's reset link", () => {
  const askFor = (manager, { userId }) => api.call(manager, `POST /team/${userId}/reset-link`);

  test("works once, within an hour, and checking does not use it", async () => {
    const { maria, ana } = await api.team();
    const stale = (await askFor(maria, ana)).body;
    api.clock.advance(HOUR_MS);
    const { url, token, expiresAt } = (await askFor(maria, ana)).body;

    expect([url, expiresAt]).toEqual([
      `https://shiftpoints.example.com/app/reset?token=${token}`,
      "2027-01-06T11:00:00.000Z",
    ]);
    expect([await statusOfLink(stale.token), await statusOfLink(token)]).toEqual([400, 204]);
    await api.ok(null, "POST /auth/reset/confirm", { token, password: "a new password" });
    expect(await statusOfLink(token)).toBe(400);
    expect((await signIn(ana.email, "a new password")).status).toBe(200);
  });

  test.each([{ role: "manager" }, { active: false }])(
    "ends with %j, and no new one is made",
    async (change) => {
      const { maria, ana } = await api.team();
      const { token } = (await askFor(maria, ana)).body;

      await api.ok(maria, `PATCH /team/${ana.userId}`, change);

      expect(await statusOfLink(token)).toBe(400);
      expect(outcome(await askFor(maria, ana))).toBe("403 reset_not_allowed");
    },
  );

  test("is not made for a demoted founder, also after she has left and come back", async () => {
    const { maria, ana } = await api.team();
    await api.ok(maria, `PATCH /team/${ana.userId}`, { role: "manager" });
    await api.ok(ana, `PATCH /team/${maria.userId}`, { role: "employee" });
    expect(outcome(await askFor(ana, maria))).toBe("403 reset_not_allowed");

    await api.ok(maria, "POST /me/leave");
    await api.ok(maria, "POST /join", await api.ok(ana, "POST /invites"));
    expect(outcome(await askFor(ana, maria))).toBe("403 reset_not_allowed");
  });

  test("is not made for a removed manager whom an invite brought back as an employee", async () => {
    const { maria, ana } = await api.team();
    await api.ok(maria, `PATCH /team/${ana.userId}`, { role: "manager" });
    await api.ok(ana, `PATCH /team/${maria.userId}`, { active: false });
    await api.ok(maria, "POST /join", await api.ok(ana, "POST /invites"));

    expect(outcome(await askFor(ana, maria))).toBe("403 reset_not_allowed");
  });

  test("is made for someone who once made a company by mistake", async () => {
    const [maria, ana] = [await api.createCompany(), await api.createCompany({ manager: "Ana" })];
    await api.ok(ana, "POST /me/leave");
    await api.ok(ana, "POST /join", await api.ok(maria, "POST /invites"));

    expect(await statusOfLink((await askFor(maria, ana)).body.token)).toBe(204);
  });

  test("is told of in one mail, which does not hold it", async () => {
    const { maria, ana } = await api.team();
    const { token } = (await askFor(maria, ana)).body;
    await askFor(maria, ana);

    expect(api.mail).toMatchObject([{ to: ana.email, text: expect.stringContaining("Maria") }]);
    expect(api.mail[0].text).not.toContain(token);
  });

  test("is told of at every sign-in until one after 30 days, so its user cannot hide it", async () => {
    const { maria, ana } = await api.team();
    const { token } = (await askFor(maria, ana)).body;
    await api.ok(null, "POST /auth/reset/confirm", { token, password: "a new password" });
    const told = async () => (await signIn(ana.email, "a new password")).body.resetLinksMade;
    const notices = [{ madeBy: "Maria", date: "2027-01-06" }];

    expect([await told(), await told()]).toEqual([notices, notices]);
    api.clock.set("2027-03-01T09:00:00Z");
    expect([await told(), await told()]).toEqual([notices, undefined]);
  });

  test("does not follow her to another company, whose manager gets none", async () => {
    const { maria, ana } = await api.team();
    const other = await api.createCompany();
    const { token } = (await askFor(maria, ana)).body;

    await api.ok(ana, "POST /me/leave");
    await api.ok(ana, "POST /join", await api.ok(other, "POST /invites"));

    expect(await statusOfLink(token)).toBe(400);
    expect(outcome(await askFor(other, ana))).toBe("403 reset_not_allowed");
  });
});
