import { DAY_MS, HOUR_MS, MINUTE_MS } from "@shiftpoints/rules";
import { describe, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createTestBackend, PASSWORD } from "../../../test/testBackend";

const api = await suiteBackend();

const signIn = (email: string, password = PASSWORD) =>
  api.call(null, "POST /auth/sign-in", { email, password });
const statusOfMe = async (person) => (await api.call(person, "GET /me")).status;

describe("signing up and in", () => {
  test("an address ignores case and outer spaces, and is taken once", async () => {
    const ana = await api.signUp("Ana", "  Ana@Example.com ");
    const again = { email: "ANA@example.com", password: PASSWORD, displayName: "Other" };

    expect(outcome(await api.call(null, "POST /auth/sign-up", again))).toBe("409 email_taken");
    expect((await signIn(" ana@EXAMPLE.com")).body).toMatchObject({
      user: { id: ana.userId, email: "ana@example.com", photoUrl: null },
      membership: null,
      company: null,
    });
  });

  test("a password works however its accents were composed", async () => {
    const email = "zoë@example.com";
    await api.ok(null, "POST /auth/sign-up", {
      email,
      password: "caf\u00e9 noir",
      displayName: "Zoë",
    });

    expect((await signIn(email, "cafe\u0301 noir")).status).toBe(200);
    expect((await signIn(email, "cafe noir")).status).toBe(401);
  });

  test("a wrong password and an unknown address get the same answer", async () => {
    const wrong = await signIn((await api.signUp()).email, "not the password");
    const unknown = await signIn("nobody@example.com");

    expect([wrong.status, wrong.body.error.message]).toEqual([401, "Wrong e-mail or password"]);
    expect([unknown.status, unknown.body]).toEqual([wrong.status, wrong.body]);
  });

  test("the database holds no password or token", async () => {
    const ana = await api.signUp();
    await api.ok(null, "POST /auth/reset", { email: ana.email });
    const stored = (await api.dump()).join();

    expect(stored).toContain("$argon2id$");
    for (const secret of [PASSWORD, ana.token, api.mail[0].text.match(/token=(\S+)/)[1]]) {
      expect(stored).not.toContain(secret);
    }
  });
});

describe("a token", () => {
  test("ends at sign-out, and the user's others go on", async () => {
    const ana = await api.signUp();
    const second = (await signIn(ana.email)).body;

    await api.ok(ana, "POST /auth/sign-out");

    expect([await statusOfMe(ana), await statusOfMe(second)]).toEqual([401, 200]);
  });

  test("lasts 30 days from its last use", async () => {
    const [ana, ben] = [await api.signUp(), await api.signUp()];
    api.clock.advance(30 * DAY_MS - 1);
    expect(await statusOfMe(ana)).toBe(200);
    api.clock.advance(1);
    expect(await statusOfMe(ben)).toBe(401);

    api.clock.advance(29 * DAY_MS);
    expect([await statusOfMe(ana), await statusOfMe(ben)]).toEqual([200, 401]);
  });

  test("is not written on every request", async () => {
    const ana = await api.signUp();
    const before = await api.dump();
    api.clock.advance(MINUTE_MS - 1);

    await statusOfMe(ana);

    expect(await api.dump()).toEqual(before);
  });
});

describe("a password reset", () => {
  async function askForLink(email: string) {
    expect((await api.call(null, "POST /auth/reset", { email })).status).toBe(202);
    return api.mail
      .at(-1)
      ?.text.match(/^https:\/\/shiftpoints.example.com\/app\/reset\?token=(\S+)$/m)[1];
  }
  const confirm = (token: string, password = "a new password") =>
    api.call(null, "POST /auth/reset/confirm", { token, password });

  test("sets the password, ends every token and link, and lifts a lock-out", async () => {
    const ana = await api.signUp();
    for (let guess = 0; guess < 10; guess++) await signIn(ana.email, "forgotten");
    const [older, newer] = [await askForLink(ana.email), await askForLink(ana.email)];

    expect((await confirm(newer)).status).toBe(204);

    expect(api.mail.map((mail) => mail.to)).toEqual([ana.email, ana.email]);
    expect(await statusOfMe(ana)).toBe(401);
    expect((await confirm(older)).status).toBe(400);
    expect((await signIn(ana.email)).status).toBe(401);
    expect((await signIn(ana.email, "a new password")).status).toBe(200);
  });

  test("works once, even when sent three times at once", async () => {
    const token = await askForLink((await api.signUp()).email);

    const answers = await Promise.all([1, 2, 3].map((n) => confirm(token, `password ${n}`)));

    expect(answers.map(({ status }) => status).sort()).toEqual([204, 400, 400]);
  });

  test("survives a refused password, expires after an hour, and is then cleared", async () => {
    const token = await askForLink((await api.signUp()).email);
    expect((await confirm(token, "short")).body.error.fields).toHaveProperty("password");
    expect(await api.rows("select from password_resets")).toHaveLength(1);
    api.clock.advance(HOUR_MS);

    expect((await confirm(token)).body.error.fields).toHaveProperty("token");
    await api.jobs.clearExpired();
    expect(await api.rows("select from password_resets")).toEqual([]);
    // Only the day's count of sign-ups is left.
    expect(await api.rows("select from attempts")).toHaveLength(1);
  });

  test("mails nobody for an unknown address, and nobody more than three times an hour", async () => {
    const ana = await api.signUp();
    await askForLink("nobody@example.com");
    await Promise.all(Array.from({ length: 8 }, () => askForLink(ana.email)));
    expect(api.mail.map((mail) => mail.to)).toEqual(Array(3).fill(ana.email));

    api.clock.advance(HOUR_MS);
    await askForLink(ana.email);
    expect(api.mail).toHaveLength(4);
  });

  test.each([
    ["hangs", () => new Promise(() => {})],
    ["fails", () => Promise.reject(new Error("No route to the mail server"))],
  ])("answers the same when the mail server %s", async (_, send) => {
    const { email } = await api.signUp();
    const other = await createTestBackend({ database: api.database, mailer: { send } });

    expect((await other.call(null, "POST /auth/reset", { email })).status).toBe(202);
    expect(other.logs.join()).not.toContain("token=");
  });
});
