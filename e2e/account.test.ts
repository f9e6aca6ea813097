import { startSmtpServer } from "@shiftpoints/backend/infra/mail/test/smtpServer";
import { DAY_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { expectAccessible, startTestServer } from "./setup";
import { openApp } from "./setup/steps";

const NEEDS_CONNECTION = /^This needs a connection\./;

async function openJoin(terms = {}, phoneOptions = {}) {
  const server = await startTestServer();
  const maria = await server.createCompany();
  const { code } = await server.ok(maria, "POST /invites", terms);
  const ana = await server.signUp();
  const app = await openApp(server, phoneOptions);
  await app.signIn(ana);
  await app.see("Join your company");
  return { server, ana, code, app };
}

test("acceptance check 1: Join", async () => {
  const { server, ana, code, app } = await openJoin();
  await expectAccessible(app.page);
  await app.fill({ "Invite code": ` ${code.slice(0, 4)}-${code.slice(4)}`.toLowerCase() });
  await app.tap("Join");

  await app.see("No tasks this week.");
  const { membership } = await server.ok(ana, "GET /me");
  expect(membership).toMatchObject({ role: "employee", active: true });
});

test("acceptance check 2: Bad code", async () => {
  const { server, ana, code, app } = await openJoin();
  await server.clock.advance(8 * DAY_MS);
  await app.fill({ "Invite code": code });
  await app.tap("Join");

  await app.see("Code not valid");
  expect(await app.field("Invite code").getAttribute("aria-invalid")).toBe("true");
  expect(await app.field("Invite code").inputValue()).toBe(code);
  expect((await server.ok(ana, "GET /me")).membership).toBeNull();
  await expectAccessible(app.page);
});

test("a join whose answer was lost leads to Week, though it used up the code", async () => {
  const { code, app } = await openJoin({ maxUses: 1 });
  await app.loseNextAnswer("POST", /\/join$/);
  await app.context.route(/\/me$/, (route) => route.abort());
  await app.fill({ "Invite code": code });
  await app.tap("Join");
  await app.see(NEEDS_CONNECTION);

  await app.context.unroute(/\/me$/);
  await app.tap("Join");
  await app.see("No tasks this week.");
});

test("Create Company offers the phone's zone, finds others by city, and leads to Team", async () => {
  const { server, ana, app } = await openJoin({}, { timeZone: "Asia/Tokyo" });
  await app.tap("Create a company");
  await app.see(/^It is 18:\d\d there/);
  await app.fill({ "Company name": "H" });
  await app.tap("Create company");
  await app.see("Company name needs at least 2 characters");
  await expectAccessible(app.page);

  await app.tap("Time zone: Asia/Tokyo");
  await app.see("This phone's time zone");
  await expectAccessible(app.page);
  await app.fill({ Search: "atlantis" });
  await app.see("Nothing matches");
  await app.fill({ Search: " RIO de janéiro" });
  await app.tap(/^America\/Sao Paulo/);
  await app.fill({ "Company name": "Hotel Sol" });
  await app.loseNextAnswer("POST", /\/companies$/);
  await app.tap("Create company");

  await app.control("Ana (you), Manager, No tasks due").waitFor();
  const { company } = await server.ok(ana, "GET /me");
  expect(company).toMatchObject({ name: "Hotel Sol", timeZone: "America/Sao_Paulo" });
});

test("Sign-in and Sign-up say what is wrong and keep what was typed", async () => {
  const server = await startTestServer();
  const { email } = await server.signUp();
  const app = await openApp(server);
  await app.fill({ "E-mail": email, Password: "not her password" });
  await app.tap("Sign in");
  await app.see("Wrong e-mail or password");
  expect(await app.field("E-mail").inputValue()).toBe(email);
  await expectAccessible(app.page);

  await app.signUp("Ana", email);
  await app.see("This e-mail already has an account");
  await expectAccessible(app.page);
});

test("a sign-up whose answer was lost goes on at the next try", async () => {
  const app = await openApp(await startTestServer());
  await app.loseNextAnswer("POST", /\/auth\/sign-up$/);
  await app.signUp("Ana", "ana@example.com");
  await app.see(NEEDS_CONNECTION);

  await app.tap("Sign up");
  await app.see("Signed in as ana@example.com");
});

async function mailedLink(server, count = 1) {
  await expect.poll(() => server.mail().length).toBe(count);
  return server
    .mail()
    .at(-1)
    .match(/http\S+/)[0];
}

async function chooseNewPassword(app, person) {
  await app.fill({ "New password": "a new password" });
  await app.tap("Save password");
  await app.see("Password changed. Sign in with the new one.");
  expect(app.page.url()).toMatch(/\/sign-in$/);
  await app.signIn({ ...person, password: "a new password" });
  await app.see("No tasks this week.");
}

test("a password is reset by the mail's link, which works once", async () => {
  const { url, inbox } = await startSmtpServer();
  const server = await startTestServer({ env: { SMTP_URL: url } });
  const mailbox = { mail: () => inbox.map(({ text }) => text) };
  const ana = await server.hire(await server.createCompany());
  const app = await openApp(server);
  await app.tap("Forgot password?");
  await app.fill({ "E-mail": ana.email.toUpperCase() });
  await expectAccessible(app.page);
  await app.tap("Send reset link");
  await app.see("Check your mail");
  await app.see(/at most 3 links an hour/);
  await expectAccessible(app.page);

  const link = await mailedLink(mailbox);
  await app.page.goto(link);
  await app.fill({ "New password": "short" });
  await app.tap("Save password");
  await app.see("Password needs at least 8 characters");
  await expectAccessible(app.page);
  await chooseNewPassword(app, ana);

  await app.page.goto(link);
  await app.see("This link has expired or was already used. Ask for a new one.");
  await app.fill({ "E-mail": ana.email });
  await app.tap("Send reset link");
  expect(await mailedLink(mailbox, 2)).not.toBe(link);
});

test.for([
  { as: "herself", isHer: true, daysLater: 0 },
  { as: "someone else", isHer: false, daysLater: 0 },
  { as: "herself, with a session that has expired", isHer: true, daysLater: 31 },
])("the link leads on to Sign-in on a phone signed in as $as", async ({ isHer, daysLater }) => {
  const server = await startTestServer();
  const maria = await server.createCompany();
  const ana = await server.hire(maria);
  const app = await openApp(server);
  await app.signIn(isHer ? ana : maria);
  await app.see("No tasks this week.");
  await app.page.goto(`${server.url}/health`);
  await server.clock.advance(daysLater * DAY_MS);
  await server.ok(null, "POST /auth/reset", { email: ana.email });

  await app.page.goto(await mailedLink(server));
  await app.see(daysLater ? "Back to sign-in" : /^This phone is signed in as /);
  await chooseNewPassword(app, ana);
});

test("where new companies are closed, Join does not offer to create one", async () => {
  const server = await startTestServer({ env: { DAILY_NEW_COMPANIES: "0" } });
  const app = await openApp(server);

  await app.signUp("Ana", "ana@example.com");

  await app.field("Invite code").waitFor();
  await app.control("Create a company").waitFor({ state: "hidden" });
});

test("a colleague's wrong passwords do not lock out a phone that has signed in before", async () => {
  const server = await startTestServer();
  const ana = await server.signUp();
  const app = await openApp(server);
  await app.signIn(ana);
  await app.tap("Sign out", "Confirm");
  const guess = () => server.call(null, "POST /auth/sign-in", { ...ana, password: "wrong" });
  for (let tries = 0; tries < 10; tries++) await guess();
  expect((await guess()).status).toBe(429);

  await app.signIn(ana);

  await app.field("Invite code").waitFor();
});
