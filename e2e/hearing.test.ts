import { expect, test } from "vitest";

import { button, openAsEmployee, openPhone, startTestServer, text } from "./setup";

const PATIENTLY = { timeout: 30_000 };
const phone = { hearsAtOnce: true };

test("a new task appears by itself, and the next pull still tells of it", async () => {
  const { page, assign } = await openAsEmployee({
    phone,
    server: { embedded: true },
    prefs: { newTask: false },
  });

  await assign({ title: "Mop the lobby" });
  await button(page, /^Mop the lobby, /).waitFor();

  await button(page, "Refresh").tap();
  await text(page, "1 new").waitFor();
});

test("a manager's board, and her view of a member's Day, follow the member's work", async () => {
  const server = await startTestServer();
  const maria = await server.createCompany();
  const ana = await server.hire(maria);
  const first = await server.assign(maria, ana, { title: "Room 101" });
  const second = await server.assign(maria, ana, { title: "Room 102" });
  const { page, signIn } = await openPhone(server, phone);
  await signIn(maria);

  await page.goto("today");
  await button(page, /^Ana/).waitFor();
  await server.complete(ana, first, { note: "Bulb is out" });
  await page.getByText("Bulb is out").waitFor();

  await button(page, /^Ana/).last().tap();
  await button(page, /^Room 102, /).waitFor();
  await server.complete(ana, second);
  await button(page, /^Room 102, .*Completed/).waitFor();
});

test("of seven tabs two wait, a hidden one gives up its turn, and a tap gets through", async () => {
  const {
    server,
    ana,
    tasks,
    page,
    phone: browser,
  } = await openAsEmployee({ phone, tasks: [{ title: "Room 101" }] });
  const others = [];
  while (others.length < 6) {
    const tab = await browser.context.newPage();
    await tab.goto("");
    await button(tab, /^Room 101, /).waitFor();
    others.push(tab);
  }
  await expect.poll(server.countWaiting, PATIENTLY).toBe(2);

  await page.getByRole("checkbox", { name: "Complete Room 101" }).tap();
  await button(page, "Confirm").tap();
  const status = async () => (await server.ok(ana, `GET /tasks/${tasks[0].id}`)).status;
  await expect.poll(status, PATIENTLY).toBe("completed");

  for (const tab of others) {
    await tab.evaluate(() => {
      Object.defineProperty(document, "visibilityState", { value: "hidden" });
      document.dispatchEvent(new Event("visibilitychange"));
    });
  }
  await expect.poll(server.countWaiting, PATIENTLY).toBe(1);
});

test("a server that stops under 500 waiting requests answers each, and cuts none off", async () => {
  const server = await startTestServer();
  const maria = await server.createCompany();
  const held = { "if-none-match": (await server.call(maria, "GET /sync")).headers.get("etag") };
  const waits = Array.from({ length: 500 }, () =>
    server.call(maria, "GET /sync?wait=50", undefined, held),
  );
  await expect.poll(server.countWaiting, PATIENTLY).toBe(500);

  await server.stop();

  expect((await Promise.all(waits)).map(({ status }) => status)).toEqual(Array(500).fill(304));
});
