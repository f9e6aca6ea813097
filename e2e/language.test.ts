import { expect, test } from "vitest";

import { completeTask, startShift } from "./offline/basement";
import { openPhone, startTestServer } from "./setup";
import { button, text } from "./setup/locators";

const choose = (page, name) => page.getByRole("radio", { name, exact: true }).tap();
const openTab = (page, name) => page.getByRole("tab", { name }).tap();
const pageLanguage = (page) => page.evaluate(() => document.documentElement.lang);

/** Every text and label in the page, also of the screens behind the one in front. */
const allWords = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("#root *")].flatMap((element) => [
      element.getAttribute("aria-label") ?? "",
      element.childElementCount === 0 ? element.textContent : "",
    ]),
  );

/** Chooses Spanish in Profile, and gives what reads as before, but for what is the same in both. */
async function leftInEnglish(page, sameInBoth: RegExp) {
  await openTab(page, "Profile");
  await button(page, "Sign out").waitFor();
  const before = await allWords(page);
  await choose(page, "Español");
  await text(page, "Idioma").waitFor();
  const kept = new Set((await allWords(page)).filter((words) => before.includes(words)));
  return [...kept].filter((words) => /\p{L}{3}/u.test(words.replace(sameInBoth, "")));
}

const TYPED = /English|Español|Ana|Maria|Hotel Demo|Room|General|min|\S+@\S+/g;

test("Sign-in fetches one language, and changes it with what was typed kept", async () => {
  const server = await startTestServer();
  const { page, context } = await openPhone(server, { serviceWorker: false });
  const fetched = [];
  page.on("request", (request) => fetched.push(...(request.url().match(/words-\w+/) ?? [])));
  await page.goto("");
  await page.getByLabel("E-mail", { exact: true }).fill("ana@");
  await button(page, "Sign in").tap();
  await page
    .getByRole("alert")
    .filter({ hasText: /password/i })
    .waitFor();
  expect(fetched).toEqual(["words-en"]);

  await context.route(/words-es/, (route) => route.abort());
  await choose(page, "Español");
  await text(page, /^That language couldn't be loaded/).waitFor();
  expect(await pageLanguage(page)).toBe("en");

  await context.unroute(/words-es/);
  await choose(page, "Español");
  expect(await page.getByLabel("Correo", { exact: true }).inputValue()).toBe("ana@");
  await page
    .getByRole("alert")
    .filter({ hasText: /contraseña/i })
    .waitFor();
  await expect.poll(() => pageLanguage(page)).toBe("es");

  fetched.length = 0;
  await page.reload();
  await button(page, "Iniciar sesión").waitFor();
  expect(fetched).toEqual(["words-es"]);
});

test("offline, all her open screens are reworded at once, and her account follows later", async () => {
  const { page, server, ana, task, goOffline, goOnline } = await startShift({ taskCount: 2 });
  await goOffline();
  await completeTask(page, task);
  await page.goto("week");
  await text(page, "Room 102").waitFor();
  await openTab(page, "Performance");
  await text(page, "Completion rate").first().waitFor();

  expect(await leftInEnglish(page, TYPED)).toEqual([]);

  await goOnline();
  await expect.poll(async () => (await server.ok(ana, "GET /me")).user.language).toBe("es");
});

test("a manager's open screens are reworded too", async () => {
  const server = await startTestServer();
  const maria = await server.createCompany();
  await server.assign(maria, await server.hire(maria), { title: "Room 101" });
  const { page, signIn } = await openPhone(server, { serviceWorker: false });
  await signIn(maria);
  for (const tab of ["Today", "Team"]) {
    await openTab(page, tab);
    await text(page, /^Ana/).first().waitFor();
  }

  expect(await leftInEnglish(page, TYPED)).toEqual([]);
});
