import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { openAsManager } from "./setup/steps";

const SMALL_AMERICAN_PHONE = { locale: "en-US", width: 320 };

/** Maria works too. Today is Wednesday 6 January 2027. */
async function withLateWork({ server, maria }) {
  const shifts = [
    { weekday: 1, start: "10:00", end: "22:00" },
    { weekday: 2, start: "10:00", end: "22:00" },
    { weekday: 3, start: "12:30", end: "22:45" },
    { weekday: 4, start: "22:00", end: "00:00" },
  ];
  await server.ok(maria, "PUT /shifts", { userId: maria.userId, shifts });
  await server.assign(maria, maria, { start: "22:00" });
  await server.complete(
    maria,
    await server.assign(maria, maria, { title: "Lobby", start: "14:00" }),
  );
  return {};
}

/** Times that only a 24-hour clock has, in the texts and labels of the screen in front. */
const twentyFourHourTimes = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("[dir=auto], [aria-label], input")]
      .filter((element) => element.checkVisibility())
      .map((element) => `${element.textContent} ${element.ariaLabel} ${element.value}`)
      .filter((words) => /\b(0\d|1[3-9]|2\d):\d\d/.test(words)),
  );

/** Texts that reach out of their own cell or row. */
const spilledTexts = (page) =>
  page.evaluate(() =>
    [...document.querySelectorAll("[role=button] [dir=auto]")]
      .filter((text) => text.checkVisibility() && /\d\s[AP]M/.test(text.textContent))
      .filter((text) => {
        const inner = text.getBoundingClientRect();
        const outer = text.closest("[role=button]").getBoundingClientRect();
        return inner.width > outer.width || inner.bottom > outer.bottom;
      })
      .map((text) => text.textContent),
  );

test("an American phone shows its own times and dates, which fit, until she chooses 24 hours", async () => {
  const { app } = await openAsManager(withLateWork, SMALL_AMERICAN_PHONE);
  async function expectTwelveHours(landmark) {
    await landmark.first().waitFor();
    expect(await twentyFourHourTimes(app.page)).toEqual([]);
    expect(await spilledTexts(app.page)).toEqual([]);
    expect(await misfitsOf(app.page)).toEqual([]);
  }

  await app.tap("Rota");
  await expectTwelveHours(app.control(/^Maria, Wednesday, January 6: 12:30\sPM–10:45\sPM/));
  await app.tap("Back");
  await app.openTab("Week");
  await app.see(/Jan 4–10/);
  await expectTwelveHours(app.control(/^Thursday, January 7\. Shift 10:00\sPM to 12:00\sAM/));
  await expectAccessible(app.page);
  await app.tap(/^Clean room 101, .*10:00\sPM/);
  await expectTwelveHours(app.text("Wed, Jan 6, 10:00 PM"));
  await app.tap("Back");

  await app.openTab("Profile");
  await expectTwelveHours(app.control(/^Lobby, Jan 6, /));
  await app.control("24-hour", "radio").tap();
  await app.openTab("Week");
  await app.control(/^Clean room 101, .*22:00/).waitFor();
  await app.control(/^Thursday, January 7\. Shift 22:00 to 00:00/).waitFor();
  // A notice that has already arrived keeps its words.
  const outsideNotices = app.page.locator(":not([aria-label=Notifications] *)");
  const stale = app.text(/\d\s[AP]M/).and(outsideNotices);
  expect(await stale.allTextContents()).toEqual([]);

  await app.page.reload();
  await app.control(/^Clean room 101, .*22:00/).waitFor();
});

test("a time field takes both clocks, and does not guess the half of the day", async () => {
  const { app, server, maria } = await openAsManager(withLateWork, SMALL_AMERICAN_PHONE);
  await app.tap("Rota", /^Maria, Wednesday, January 6/, "Other hours");
  expect(await app.field("Start").inputValue()).toMatch(/^12:30\sPM$/);

  await app.fill({ Start: "12:00 AM", End: "5:00" });
  await app.see("Type a time such as 2:30 PM");
  expect(await app.control("Save hours").isDisabled()).toBe(true);

  await app.fill({ End: "17:00" });
  await app.field("End").blur();
  await expect.poll(() => app.field("End").inputValue()).toMatch(/^5:00\sPM$/);

  await app.field("End").clear();
  await app.field("End").pressSequentially("2 p. m.");
  await app.tap("Save hours");
  await app.control(/^Maria, Wednesday, January 6: 12:00\sAM–2:00\sPM/).waitFor();
  const { members } = await server.ok(maria, "GET /rota?start=2027-01-04");
  const { days } = members.find(({ userId }) => userId === maria.userId);
  expect(days[2].shift).toMatchObject({ start: "00:00", end: "14:00" });
});
