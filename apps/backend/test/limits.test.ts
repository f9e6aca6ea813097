import { LIMITS } from "@shiftpoints/contract";
import { DAY_MS, MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { picture } from "./routeTable";
import { outcome, suiteBackend } from "./suiteBackend";
import { createTestBackend, PASSWORD } from "./testBackend";

const api = await suiteBackend({ dailyLimits: { signUps: 6, newCompanies: 2 } });

const times = (count: number, call) => Promise.all(Array.from({ length: count }, call));
const countOf = (answers, wanted: string) =>
  answers.filter((answer) => outcome(answer) === wanted).length;
const signUp = (email: string, password = PASSWORD) =>
  api.call(null, "POST /auth/sign-up", { email, password, displayName: "Ana" });
const company = { name: "Hotel Demo", timeZone: "UTC" };

test("the server takes so many accounts a day, and a refused sign-up is not one of them", async () => {
  await signUp("taken@example.com");
  for (let tries = 0; tries < 6; tries++) await signUp("taken@example.com");

  const answers = await times(9, (_, at) => signUp(`${at}@example.com`));

  expect([countOf(answers, "201"), countOf(answers, "429 too_many_tries")]).toEqual([5, 4]);
  expect((await signUp("late@example.com")).body.error.message).toBe(
    "Too many new accounts on this server: the limit is 6 a day. Try again in 24 hours.",
  );
  api.clock.advance(DAY_MS);
  expect(outcome(await signUp("late@example.com"))).toBe("201");
});

test("strangers who use up the day's accounts do not keep out someone with a valid invite", async () => {
  const maria = await api.createCompany();
  const [{ code }, revoked] = await times(2, () => api.ok(maria, "POST /invites"));
  await api.ok(maria, `DELETE /invites/${revoked.code}`);
  await times(5, () => api.signUp());
  const invitedBy = (inviteCode, at = 0) =>
    api.call(null, "POST /auth/sign-up", {
      email: `${at}@example.com`,
      password: PASSWORD,
      displayName: "Ana",
      inviteCode,
    });

  for (const wrong of [undefined, "AAAAAAAA", revoked.code]) {
    expect(outcome(await invitedBy(wrong))).toBe("429 too_many_tries");
  }
  const answers = await times(8, (_, at) => invitedBy(code.toLowerCase(), at));
  expect([countOf(answers, "201"), countOf(answers, "429 too_many_tries")]).toEqual([6, 2]);
});

const signUpInvited = ({ code }, name) =>
  api.call(null, "POST /auth/sign-up", {
    email: `${name}@example.com`,
    password: PASSWORD,
    displayName: "Ana",
    inviteCode: code,
  });

test("a stranger's own invites do not use up another company's accounts", async () => {
  const managers = await times(2, () => api.createCompany());
  const [ours, his] = await Promise.all(managers.map((each) => api.ok(each, "POST /invites")));

  const answers = await times(7, (_, at) => signUpInvited(his, at));

  expect(countOf(answers, "429 too_many_tries")).toBe(1);
  expect(outcome(await signUpInvited(ours, "ana"))).toBe("201");
});

test("a stranger who got hold of one code does not use up the company's other codes", async () => {
  const maria = await api.createCompany();
  const leaked = await api.ok(maria, "POST /invites", { maxUses: 2 });

  const answers = await times(8, (_, at) => signUpInvited(leaked, at));

  expect(countOf(answers, "429 too_many_tries")).toBe(1);
  expect(outcome(await signUpInvited(await api.ok(maria, "POST /invites"), "ana"))).toBe("201");
});

test("the server takes so many companies a day, and people still join those that it has", async () => {
  const [maria] = await times(2, () => api.createCompany());
  const refused = await api.call(await api.signUp(), "POST /companies", company);

  expect(outcome(refused)).toBe("429 too_many_tries");
  expect((await api.ok(await api.hire(maria), "GET /me")).company.id).toBe(maria.company.id);
});

test("one setting closes new companies, and the app can tell", async () => {
  const dailyLimits = { signUps: 6, newCompanies: 0 };
  const closed = await createTestBackend({ database: api.database, dailyLimits });

  const refused = await closed.call(await closed.signUp(), "POST /companies", company);

  expect(outcome(refused)).toBe("403 companies_closed");
  expect(await closed.ok(null, "GET /server")).toMatchObject({ takesNewCompanies: false });
  expect(await api.ok(null, "GET /server")).toMatchObject({ takesNewCompanies: true });
});

test.each(["password", " PassWord1 ", "12345678", "ｑｗｅｒｔｙｕｉｏｐ"])(
  "%j is refused as a password, and the reset link still works",
  async (password) => {
    const fields = { password: expect.stringContaining("too common") };
    expect((await signUp("ana@example.com", password)).body.error.fields).toEqual(fields);

    const { email } = await api.signUp();
    await api.ok(null, "POST /auth/reset", { email });
    const token = api.mail.at(-1).text.match(/token=(\S+)/)[1];
    const confirm = (password) => api.call(null, "POST /auth/reset/confirm", { token, password });
    expect((await confirm(password)).body.error.fields).toEqual(fields);
    expect(outcome(await confirm("lamp river window"))).toBe("204");
  },
);

test("wrong passwords typed elsewhere do not lock out a phone that has signed in", async () => {
  const [{ email }, ben] = await times(2, () => api.signUp());
  const signIn = async (installationId, password = PASSWORD, address = email) =>
    outcome(
      await api.call(null, "POST /auth/sign-in", { email: address, password, installationId }),
    );
  await signIn("her-phone");
  await signIn("his-phone", PASSWORD, ben.email);

  await times(10, (_, at) => signIn(`made-up-${at}`, "wrong"));

  for (const elsewhere of [undefined, "his-phone", "made-up-0"]) {
    expect(await signIn(elsewhere)).toBe("429 too_many_tries");
  }
  expect(await signIn("her-phone")).toBe("200");

  await times(10, () => signIn("her-phone", "wrong"));
  expect(await signIn("her-phone")).toBe("429 too_many_tries");
});

test("past a user's tokens, the one longest unused ends", async () => {
  const ana = await api.signUp();
  const signIn = () => api.ok(null, "POST /auth/sign-in", ana);
  api.clock.advance(MINUTE_MS);
  const idle = await signIn();
  api.clock.advance(MINUTE_MS);
  await api.ok(ana, "GET /me");

  for (let count = 2; count <= LIMITS.tokensPerUser; count++) await signIn();

  expect(await api.rows("select from tokens")).toHaveLength(LIMITS.tokensPerUser);
  expect(outcome(await api.call(idle, "GET /me"))).toBe("401 unauthorized");
  expect(outcome(await api.call(ana, "GET /me"))).toBe("200");
});

test("past a user's devices, the oldest registration ends", async () => {
  const ana = await api.signUp();
  for (let count = 0; count <= LIMITS.devicesPerUser; count++) {
    api.clock.advance(1);
    await api.ok(ana, "PUT /devices", {
      installationId: `phone-${count}`,
      platform: "ios",
      pushHandle: "handle",
    });
  }

  const kept = (await api.rows("select installation_id from devices")).flatMap(Object.values);
  expect(kept).toHaveLength(LIMITS.devicesPerUser);
  expect(kept).not.toContain("phone-0");
});

test("a company has so many valid invite codes, and expired ones make room", async () => {
  const maria = await api.createCompany();
  const invite = () => api.call(maria, "POST /invites", { expiresInDays: 1 });
  for (let count = 3; count < LIMITS.validInvitesPerCompany; count++) await invite();

  const answers = await times(8, invite);

  expect([countOf(answers, "201"), countOf(answers, "400 invalid_request")]).toEqual([3, 5]);
  api.clock.advance(DAY_MS);
  expect(outcome(await invite())).toBe("201");
});

test("a company has so many task types", async () => {
  const maria = await api.createCompany();
  const add = (at) => api.call(maria, "POST /task-types", { name: `T${at}`, color: "#123456" });
  for (let at = maria.taskTypes.length + 3; at < LIMITS.taskTypesPerCompany; at++) await add(at);

  const answers = await times(8, (_, at) => add(`x${at}`));

  expect([countOf(answers, "201"), countOf(answers, "400 invalid_request")]).toEqual([3, 5]);
});

test("of one user's photos sent at once a few are taken, and a colleague's is too", async () => {
  const { maria, ana } = await api.team();
  const jpeg = await picture(4000, 4000).jpeg({ progressive: true }).toBuffer();
  const upload = (person) => api.call(person, "PUT /me/photo", jpeg);

  const [answers, colleagues] = await Promise.all([times(12, () => upload(ana)), upload(maria)]);

  expect(countOf(answers, "200") + countOf(answers, "429 too_many_tries")).toBe(12);
  expect(countOf(answers, "429 too_many_tries")).toBeGreaterThanOrEqual(8);
  expect(outcome(colleagues)).toBe("200");
  expect(outcome(await upload(ana))).toBe("200");
});
