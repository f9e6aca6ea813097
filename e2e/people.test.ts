import { expect, test } from "vitest";

import { expectAccessible, startTestServer } from "./setup";
import { openApp, openAsManager } from "./setup/steps";

const shownLink = (app) => app.page.getByRole("dialog").getByText(/^http/).innerText();

test("an invite link leads through sign-up into the company, until it is revoked", async () => {
  const server = await startTestServer({ env: { PUBLIC_URL: "https://elsewhere.example.com" } });
  const maria = await openApp(server);
  await maria.page.getByTestId("mark").waitFor();
  await maria.signIn(await server.createCompany());
  await maria.openTab("Team");
  await maria.see(/^Nobody else has joined yet/);
  await maria.see(/^Set shifts/);
  await maria.see(/^Make a routine/);
  await maria.tap("New invite code");
  await maria.control("QR code of the link", "img").waitFor();
  const link = await shownLink(maria);
  expect(link).toMatch(new RegExp(`^${server.url}/app/join/\\w{8}$`));

  const ana = await openApp(server);
  await ana.page.goto(link);
  await ana.page.waitForURL("**/sign-up");
  await ana.page.reload();
  await ana.tap("Sign in");
  await ana.control("Forgot password?").waitFor();
  await ana.tap("Sign up");
  await ana.see(/^You are invited to Hotel Demo/);
  await ana.fill({ Name: "Ana", "E-mail": "ana@example.com", Password: "correct horse" });
  const signUp = ana.page.waitForRequest("**/auth/sign-up");
  await ana.tap("Sign up");
  expect((await signUp).postDataJSON().inviteCode).toBe(link.slice(-8));
  await ana.see("No tasks this week.");
  await ana.page.goto(link);
  await ana.see(/^You already belong to Hotel Demo/);

  await maria.tap("Done");
  await maria.text(/^Nobody else has joined yet/).waitFor({ state: "hidden" });
  await maria.tap("Invites");
  await maria.see(/^Used 1 of 50 times/);
  await expectAccessible(maria.page);
  await maria.tap(/^Revoke /, "Confirm");
  await maria.see(/^No code is valid now/);
  const ben = await openApp(server);
  await ben.page.goto(link);
  await ben.see(/^This invite is not valid any more/);
  await maria.tap("New invite code", "Done");
  await maria.see(/^Used 0 of 50 times/);

  // A company that wants no shifts or routines is not asked for them for ever.
  await maria.tap("Back", "Hide next steps");
  await expect
    .poll(() => maria.page.evaluate(() => Object.keys(localStorage).join()))
    .toContain("hidesFirstSteps");
  await maria.page.reload();
  await maria.see("Hotel Demo");
  expect(await maria.text(/^Set shifts/).count()).toBe(0);
});

test("a new hire leaves the company that she made, mends her account, joins, and deletes it", async () => {
  const server = await startTestServer();
  const maria = await server.createCompany();
  const { code } = await server.ok(maria, "POST /invites");
  const ana = await server.createCompany({ name: "Mistake", manager: "Anna" });
  const app = await openApp(server);
  await app.signIn(ana);

  await app.openTab("Profile");
  await app.tap("Change name");
  await app.fill({ Name: "Ana" });
  await app.tap("Save");
  await app.control("Ana", "heading").waitFor();
  await app.tap("Change e-mail");
  await app.fill({ "E-mail": "ana@example.com", Password: "wrong" });
  await app.tap("Save");
  await app.see("Wrong password");
  await app.fill({ Password: ana.password });
  await app.tap("Save");
  await app.see("Signed in as ana@example.com");
  await app.tap("Change password");
  await app.fill({ "Current password": ana.password, "New password": "a new password" });
  await app.tap("Save");
  await app.see("Password changed.");
  const [privacy] = await Promise.all([app.context.waitForEvent("page"), app.tap("Privacy")]);
  await privacy.getByRole("heading", { name: "What is stored" }).waitFor();
  await privacy.close();

  await app.tap("Leave company");
  await app.see(/^You are the only member, so the company closes/);
  await app.tap("Confirm");
  await app.fill({ "Invite code": code });
  expect(await app.text(/^A manager removed you/).count()).toBe(0);
  await app.tap("Join");
  await app.openTab("Profile");
  await app.tap("Delete account");
  await app.fill({ Password: "a new password" });
  await expectAccessible(app.page);
  await app.tap("Delete account", "Confirm");
  await app.see("Your account was deleted.");

  const { members } = await server.ok(maria, "GET /team");
  expect(members.map(({ displayName }) => displayName)).toEqual(["Maria", "Former member"]);
  const storedKeys = await app.page.evaluate(() => Object.keys(localStorage).join());
  expect(storedKeys).not.toContain(ana.userId);
});

test("without mail a manager shows a reset link, and a link opened signed out outlasts a reload", async () => {
  const { server, maria, ana, app } = await openAsManager();
  const task = await server.assign(maria, ana);
  const phone = await openApp(server);
  await phone.tap("Forgot password?");
  await phone.see("Ask a manager");

  await app.tap(/^Ana, /, "Reset password");
  const link = await shownLink(app);
  await phone.page.goto(link);
  await phone.fill({ "New password": "a new password" });
  await phone.tap("Save password");
  await phone.see("Password changed. Sign in with the new one.");
  await phone.page.goto(link);
  await phone.see("This link has expired or was already used. Ask for a new one.");
  expect(await phone.field("New password").count()).toBe(0);

  await phone.page.goto(`tasks/${task.id}`);
  await phone.page.waitForURL("**/sign-in");
  await phone.page.reload();
  await phone.fill({ "E-mail": ana.email, Password: "a new password" });
  await phone.tap("Sign in");
  await phone.control("Mark complete").waitFor();
  await phone.see(/^Maria made a link for resetting your password on 6 Jan\./);
  await phone.tap("Got it");
  await phone.control("Got it").waitFor({ state: "hidden" });
  await phone.tap("Back");
  await phone.control("Week", "tab").waitFor();
  await phone.page.goto("profile");
  await phone.see("Total points");
});

test("removing a member hands on her tasks and revokes the codes; the zone is then mended", async () => {
  const { server, maria, ana, app } = await openAsManager(({ server, maria, ana }) =>
    server.assign(maria, ana, { date: "2027-01-08" }).then(() => ({})),
  );
  await app.tap(/^Maria \(you\), /, "Leave company");
  await app.see(/^A company needs at least one active manager/);
  await app.page.emulateMedia({ colorScheme: "dark" });
  await app.page.setViewportSize({ width: 320, height: 640 });
  await app.tap("Back", /^Ana, /, "Remove from company");
  await app.see("Fri 8 Jan · 09:00 · Clean room 101");
  await app.tap("Hand on to: Nobody", /^Maria \(you\)/);
  await app.control("Revoke the invite code", "switch").tap();
  await app.tap("Confirm");
  await app.see("Ana was removed.");
  expect((await server.ok(maria, "GET /days/2027-01-08")).tasks).toHaveLength(1);
  expect((await server.ok(maria, "GET /invites")).invites).toEqual([]);
  await app.page.goto(`days/2027-01-08?memberId=${ana.userId}`);
  await app.see("Ana");
  expect(await app.control("Assign a task").count()).toBe(0);

  await app.page.goto("company");
  await app.tap(/^Time zone: /);
  await app.page.getByPlaceholder("City, country or region").fill("Pago Pago");
  await app.tap(/^Pacific\/Pago Pago/, "Save", "Confirm");
  await app.see("The company's time zone is now Pacific/Pago Pago.");
  // It is still Tuesday there.
  await app.page.goto("days/today");
  await app.see("Tue 5 Jan");
});

test("leaving and deleting warn of a completion and a flag that have not been sent", async () => {
  const server = await startTestServer();
  const maria = await server.createCompany();
  const ana = await server.hire(maria);
  const task = await server.assign(maria, ana);
  await server.assign(maria, ana, { title: "Locked room" });
  const app = await openApp(server);
  await app.context.route(/\/(complete|flag)(\?|$)/, (route) => route.abort());
  await app.signIn(ana);
  await app.tap(new RegExp(`^${task.title}, `), "Mark complete", "Confirm", "Back");
  await app.tap(/^Locked room, /, "Can't do it");
  await app.control("No access", "radio").tap();
  await app.tap("Confirm", "Back");
  await app.openTab("Profile");
  const warning = /^1 completed task has not been sent yet\. If you go now.* 1 change to a flag /;

  await app.tap("Leave company");
  await app.see(/^Your access ends at once/);
  await app.see(warning);
  await app.tap("Cancel", "Delete account");
  await app.see(warning);
});

test("a task type keeps a name given meanwhile or typed before Retire; a reset link tells namesakes apart", async () => {
  const { server, maria, app } = await openAsManager();
  await server.hire(maria, "Ana", "other.ana@example.com");
  const [{ id }] = maria.taskTypes;
  await app.page.goto("task-types");
  await app.tap("Edit General");
  await server.ok(maria, `PATCH /task-types/${id}`, { name: "Odd jobs" });
  await app.control("Pink", "radio").tap();
  await app.tap("Save", "Edit Odd jobs");
  await app.fill({ Name: "Old jobs" });
  await app.tap("Retire this type");
  await app.control("Edit Old jobs, retired").waitFor();
  expect((await server.ok(maria, "GET /task-types")).taskTypes[0].color).toBe("#db2777");

  await app.page.goto("team");
  await app.tap(/^Ana \(other/, "Reset password");
  await app.see("Reset link for Ana (other.ana@example.com)");
});

test("an invite's page offers the installed app its code and its server", async () => {
  const server = await startTestServer();
  const { code } = await server.ok(await server.createCompany(), "POST /invites");
  const ana = await openApp(server);
  await ana.page.goto(`join/${code}`);
  await ana.see(/^You are invited to Hotel Demo/);
  await ana.page.evaluate(() =>
    navigation.addEventListener("navigate", (event) => {
      event.preventDefault();
      window.leftFor = event.destination.url;
    }),
  );

  await ana.tap("Open in the app");

  await expect
    .poll(() => ana.page.evaluate(() => window.leftFor))
    .toBe(`shiftpoints://join/${code}?server=${encodeURIComponent(server.url)}`);
});
