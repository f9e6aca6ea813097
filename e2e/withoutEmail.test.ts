import { expect, test } from "vitest";

import { expectAccessible, startTestServer } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { openApp } from "./setup/steps";

const SPANISH = ["Rosa", "Luz", "Inés", "José", "Marta", "Nora", "Óscar", "Pilar"];
const ENGLISH = ["Ben", "Cleo", "Dev", "Eva", "Finn", "Gus", "Hana <b>"];

const shownLink = (app) => app.page.getByRole("dialog").getByText(/^http/).innerText();

async function expectTidy({ page }) {
  await expectAccessible(page);
  expect(await misfitsOf(page)).toEqual([]);
}

async function memberNamed(server, manager, name) {
  const { members } = await server.ok(manager, "GET /team");
  return members.find(({ displayName }) => displayName === name);
}

test("an empty company gets 15 people with tasks, and one completes hers offline, with no address", async () => {
  const server = await startTestServer();
  const manager = await server.createCompany();
  const maria = await openApp(server, { width: 320 });
  await maria.signIn(manager);
  await maria.openTab("Team");
  await maria.tap("Add people");
  await maria.fill({
    "Names (English)": ENGLISH.join("\n"),
    "Names (Español)": ` ${SPANISH.join(" \n\n")}\n`,
  });
  await expectTidy(maria);
  await maria.loseNextAnswer("POST", /team\/batch$/);
  await maria.tap("Add 15 people");
  await maria.see(/^This needs a connection/);
  await maria.tap("Add 15 people");

  await maria.tap("Print 15 slips");
  const slips = maria.page.locator("#printed .slip");
  await expect.poll(() => slips.count()).toBe(15);
  expect(await slips.filter({ hasText: "Rosa" }).textContent()).toContain("Escanea este código");
  expect(await slips.filter({ hasText: "Hana <b>" }).textContent()).toContain("Scan this");
  await expectTidy(maria);
  await maria.tap("Code for Rosa");
  const link = await shownLink(maria);
  const squaresOf = (code) => code.locator("path").last().getAttribute("d");
  expect(await squaresOf(slips.filter({ hasText: "Rosa" })), "her slip still works").toBe(
    await squaresOf(maria.control("QR code of the link", "img")),
  );
  await maria.tap("Done", "Back");
  await maria.control("15 people have not signed in yet").waitFor();
  expect(await slips.count()).toBe(0);

  await maria.tap("Assign task");
  await maria.control("Many tasks", "switch").tap();
  await maria.tap(/^Shared among: /);
  for (const name of [...ENGLISH, ...SPANISH].sort(new Intl.Collator("en").compare)) {
    await maria.control(new RegExp(`^${name}`), "checkbox").tap();
  }
  await maria.tap("Done");
  await maria.fill({ "Titles, one a line": "Room 101-115" });
  await maria.tap("Preview", "Save 15 tasks");
  await maria.see("15 tasks assigned.");

  // A chat app fetches the link for its preview, and may run the page too.
  expect((await fetch(link)).status).toBe(200);
  const rosa = await openApp(server, { width: 320 });
  await rosa.page.goto(link);
  await rosa.see("Hola, Rosa");
  await rosa.page.reload();
  await rosa.see("Hola, Rosa");
  await expectTidy(rosa);
  await rosa.tap("Entrar como Rosa");
  await rosa.see(/^Maria creó un código de acceso para ti/);
  await rosa.untilStarted();
  await rosa.page.waitForURL("**/week");

  await rosa.loseSignal();
  await rosa.control(/^Completar Room 1/, "checkbox").tap();
  await rosa.tap("Confirmar");
  await rosa.control(/1 por enviar/).waitFor();
  await rosa.context.setOffline(false);
  await expect.poll(async () => (await memberNamed(server, manager, "Rosa")).completed).toBe(1);
  await maria.page.goto("team");
  await maria.control("14 people have not signed in yet").waitFor();
  await maria.control(/^Ben, .*0 of 1 done, Not signed in yet/).waitFor();
});

test("on a shared phone a code asks first, and unsent work outlasts it and an ended sign-in", async () => {
  const server = await startTestServer();
  const maria = await server.createCompany();
  const add = (displayName) => server.ok(maria, "POST /team", { displayName });
  const [ana, ben] = [await add("Ana"), await add("Ben")];
  const tokenFor = async ({ userId }) =>
    (await server.ok(maria, `POST /team/${userId}/sign-in-link`)).token;
  const linkFor = async (member) => `${server.url}/app/link?token=${await tokenFor(member)}`;
  await server.assign(maria, ana, { title: "Room 101" });
  const app = await openApp(server);
  const firstLink = await linkFor(ana);
  await app.page.goto(firstLink);
  await app.tap("Sign in as Ana");
  await app.untilStarted();
  await app.context.route(/\/complete$/, (route) => route.abort());
  await app.control("Complete Room 101", "checkbox").tap();
  await app.tap("Confirm");
  await app.control(/1 waiting/).waitFor();

  // She scans her used slip again, to open the app.
  await app.page.goto(firstLink);
  await app.see("This code no longer works");
  await app.tap("Continue as Ana");
  await app.page.waitForURL("**/week");

  await app.page.goto(await linkFor(ben));
  await app.tap("Sign in as Ben");
  await app.see(/^Ana has 1 unsent change\. It is kept.*Ana will need a new code/s);
  await app.tap("Cancel", "Sign in as Ben");
  await Promise.all([app.page.waitForResponse("**/auth/sign-out"), app.tap("Confirm")]);
  await app.see("No tasks this week.");
  await app.context.unroute(/\/complete$/);

  await server.ok(null, "POST /auth/link", { token: await tokenFor(ben) });
  await app.page.reload();
  await app.see(/^Your session has ended\. Ask your manager for a new code/);
  expect((await memberNamed(server, maria, "Ana")).completed).toBe(0);
  await app.tap("No e-mail? Use a code");
  await app.fill({ "Or paste its link": "https://elsewhere.example.com/app/link?token=abc" });
  await app.tap("Continue");
  await app.see("That is not a sign-in link of this server");
  await app.fill({ "Or paste its link": `Sign in to Shiftpoints as Ana: ${await linkFor(ana)}` });
  await app.tap("Continue", "Sign in as Ana");
  await expect.poll(async () => (await memberNamed(server, maria, "Ana")).completed).toBe(1);
});

test("namesakes without an address: one adds hers and is promoted, one leaves, returns and deletes", async () => {
  const server = await startTestServer();
  const manager = await server.createCompany();
  const first = await server.ok(manager, "POST /team", { displayName: "Ana" });
  const maria = await openApp(server);
  await maria.signIn(manager);
  await maria.openTab("Team");
  await maria.see("1 person has not signed in yet");
  await maria.tap("Add people");
  await maria.fill({ "Names (English)": "ANA" });
  await maria.tap("Add 1 person");
  await maria.see("Add a name twice?");
  await maria.tap("Confirm", /^Code for ANA \(#\w{4}\)$/);

  const app = await openApp(server);
  await app.page.goto(await shownLink(maria));
  await app.tap("Sign in as ANA");
  await app.openTab("Profile");
  await app.tap("Sign out");
  await app.see(/you will need a new code from your manager/);
  await app.tap("Cancel", "Leave company");
  await app.see(/To come back, ask a manager\.$/);
  await app.tap("Confirm");
  await app.see(/^A manager can bring you back/);
  await maria.page.goto(`team/${(await memberNamed(server, manager, "ANA")).userId}`);
  await maria.tap(/^Restore/, "Confirm", "New sign-in code");
  await maria.see(/Using it signs them out of other phones\.$/);
  await app.page.goto("");
  await app.openTab("Profile");
  await app.tap("Delete account");
  await app.see(/^You leave the company/);
  await app.tap("Delete account", "Confirm");
  await app.see("Your account was deleted.");

  await maria.page.goto(`team/${first.userId}`);
  await maria.tap("Make manager");
  await maria.see(/^A manager needs an e-mail and a password/);
  expect(await maria.control("Reset password").count()).toBe(0);
  await maria.tap("New sign-in code");
  await app.page.goto(await shownLink(maria));
  await app.tap("Sign in as Ana");
  await app.openTab("Profile");
  await app.tap("Add e-mail and password");
  await app.fill({ "E-mail": "ana@example.com", Password: "correct horse" });
  await app.tap("Save");
  await app.see("Signed in as ana@example.com");
  await maria.tap("Done", "Make manager", "Confirm");
  await expect.poll(async () => (await memberNamed(server, manager, "Ana")).role).toBe("manager");
});
