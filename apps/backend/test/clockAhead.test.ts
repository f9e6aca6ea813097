import { DAY_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { createHotel, datesFrom, TODAY } from "../feature/routine/test/hotel";
import { outcome, suiteBackend } from "./suiteBackend";
import { PASSWORD } from "./testBackend";

const delivered = [];
const api = await suiteBackend({ pushDelivery: { deliver: async (push) => delivered.push(push) } });

async function whileAhead(days: number, action) {
  const now = api.clock.now();
  api.clock.advance(days * DAY_MS);
  await action();
  api.clock.set(now);
}

test.each([5, 25, 365])(
  "after a clock %i days ahead, today and 14 more days exist once, and a deleted task stays so",
  async (days) => {
    const { maria, ana, save, change, tasks, tasksOn } = await createHotel(api);
    const routine = await save([ana]);
    const deletedOn = "2027-01-08";
    await api.ok(maria, `DELETE /tasks/${(await tasksOn(deletedOn))[0].id}`);
    await whileAhead(days, async () => {
      await api.jobs.extendRoutines();
      await api.nightlyJobs.deletePastRoutineDates();
    });

    for (const _ of [1, 2]) {
      api.clock.advance(DAY_MS);
      await api.jobs.extendRoutines();
    }
    const expected = datesFrom(TODAY, 17).filter((date) => date !== deletedOn);
    const nearDates = async () =>
      (await tasks()).map(({ date }) => date).filter((date) => date <= "2027-01-22");
    expect(await nearDates()).toEqual(expected);

    await change(routine, { name: "Floor 1" });
    expect(await nearDates()).toEqual(expected);
    // What was made early follows its routine too.
    await api.ok(maria, `DELETE /routines/${routine.id}`);
    expect((await tasks()).map(({ date }) => date)).toEqual(datesFrom(TODAY, 2));
  },
);

test("a clock that is briefly behind changes no task", async () => {
  const { ana, save, tasks } = await createHotel(api);
  await save([ana], { from: "2026-01-01" });
  const before = await tasks();
  await whileAhead(-10, api.jobs.extendRoutines);
  await api.jobs.extendRoutines();
  expect(await tasks()).toEqual(before);
});

test("a summary sent a year ahead does not stop this week's", async () => {
  await api.team();
  api.clock.set("2027-01-10T19:00:00Z");
  await whileAhead(364, api.jobs.queueWeeklySummaries);
  await api.jobs.queueWeeklySummaries();
  expect(await api.rows("select from pushes where week = '2027-01-04'")).toHaveLength(2);
});

test("a push made ahead is delivered now, and wrong passwords typed ahead lock nobody out", async () => {
  const { maria, ana } = await api.team();
  await api.ok(ana, "PUT /devices", { installationId: "phone", platform: "ios", pushHandle: "h" });
  const signIn = (password) => api.call(null, "POST /auth/sign-in", { email: ana.email, password });
  await whileAhead(25, async () => {
    await api.assign(maria, ana, { date: "2027-02-01" });
    for (let tries = 0; tries < 10; tries++) await signIn("wrong");
  });

  await api.jobs.deliverPushes();
  expect(delivered).toMatchObject([{ kind: "newTask" }]);
  expect(outcome(await signIn(PASSWORD))).toBe("200");
});

test("a clock that was a year ahead has ended no sign-in and no printed link", async () => {
  const { maria, ana } = await api.team();
  const { members } = await api.ok(maria, "POST /team/batch", {
    people: [{ displayName: "Rosa" }],
  });
  const link = await api.ok(maria, `POST /team/${members[0].userId}/sign-in-link`);
  await whileAhead(365, api.jobs.clearExpired);

  expect(outcome(await api.call(ana, "GET /week"))).toBe("200");
  expect(outcome(await api.call(null, "POST /auth/link", link))).toBe("200");
});
