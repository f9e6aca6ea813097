import { MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { suiteBackend } from "../../test/suiteBackend";
import { createTestBackend, PASSWORD } from "../../test/testBackend";

const api = await suiteBackend();

const signIn = (email: string, password = "wrong password", backend = api) =>
  backend.call(null, "POST /auth/sign-in", { email, password });

const atOnce = async (count: number, call) =>
  (await Promise.all(Array.from({ length: count }, (_, n) => call(n))))
    .map(({ status }) => status)
    .sort();

const times = (count: number, status: number) => Array(count).fill(status);

test("after 10 wrong passwords even the right one waits, until the oldest is 15 minutes old", async () => {
  const ana = await api.signUp();
  await signIn(ana.email);
  api.clock.advance(5 * MINUTE_MS);
  expect(await atOnce(9, () => signIn(ana.email.toUpperCase()))).toEqual(times(9, 401));

  const refused = await signIn(ana.email, PASSWORD);
  expect([refused.status, refused.headers.get("retry-after")]).toEqual([429, "600"]);
  expect(refused.body.error.message).toContain("10 in 15 minutes");

  api.clock.advance(10 * MINUTE_MS);
  expect((await signIn(ana.email, PASSWORD)).status).toBe(200);
  // The window slides: nine of the ten still count.
  expect([(await signIn(ana.email)).status, (await signIn(ana.email)).status]).toEqual([401, 429]);
});

test("30 guesses at once through two backends get 10 verdicts, with or without an account", async () => {
  const other = await createTestBackend({ database: api.database });
  for (const email of [(await api.signUp()).email, "nobody@example.com"]) {
    const statuses = await atOnce(30, (n) => signIn(email, `guess ${n}`, n % 2 ? api : other));
    expect(statuses).toEqual([...times(10, 401), ...times(20, 429)]);
  }
});

test("right passwords never count, and one account's limit is not another's", async () => {
  const [ana, ben] = [await api.signUp(), await api.signUp()];
  await atOnce(10, () => signIn(ben.email));

  expect(await atOnce(15, () => signIn(ana.email, PASSWORD))).toEqual(times(15, 200));
});

test("a user gets 10 wrong codes in 15 minutes", async () => {
  const { code } = await api.ok(await api.createCompany(), "POST /invites");
  const ana = await api.signUp();

  const statuses = await atOnce(14, (n) => api.call(ana, "POST /join", { code: `WRONG${n}` }));

  expect(statuses).toEqual([...times(10, 404), ...times(4, 429)]);
  expect((await api.call(ana, "POST /join", { code })).status).toBe(429);
  api.clock.advance(15 * MINUTE_MS);
  expect((await api.call(ana, "POST /join", { code })).status).toBe(201);
});

test("a whole team signs up and joins at once", async () => {
  const maria = await api.createCompany();
  const { code } = await api.ok(maria, "POST /invites");

  const statuses = await atOnce(30, async () =>
    api.call(await api.signUp(), "POST /join", { code }),
  );

  expect(statuses).toEqual(times(30, 201));
});
