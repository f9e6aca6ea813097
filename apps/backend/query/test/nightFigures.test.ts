import { expect, test } from "vitest";

import { suiteBackend } from "../../test/suiteBackend";

const api = await suiteBackend();
const [TUESDAY, WEDNESDAY] = ["2027-01-05", "2027-01-06"];
const WEEK = "from=2027-01-04&to=2027-01-10";

/** Ana has two tasks of an hour on each of these nights, at 22:00 and 05:00. */
async function porterOn(...dates: string[]) {
  api.clock.set(`${dates[0]}T09:00:00Z`);
  const { maria, ana } = await api.team();
  const shifts = [2, 3].map((weekday) => ({ weekday, start: "22:00", end: "06:00" }));
  await api.ok(maria, "PUT /shifts", { userId: ana.userId, shifts });
  const tasks = [];
  for (const date of dates) {
    for (const start of ["22:00", "05:00"]) {
      tasks.push(await api.assign(maria, ana, { date, start, durationMin: 60, overnight: true }));
    }
  }
  const herLineIn = async (route) =>
    (await api.ok(maria, route)).members.find(({ userId }) => userId === ana.userId);

  return {
    maria,
    ana,
    herLineIn,
    completeNextAt(instant) {
      api.clock.set(instant);
      return api.complete(ana, tasks.shift());
    },
    async expectWeekAt(instant, completed, counted, onTrack) {
      api.clock.set(instant);
      const figures = { completed, completionRate: completed / counted, onTrack };
      const outcomes = { ...figures, missed: 0, open: counted - completed };
      expect(await api.ok(ana, "GET /stats")).toMatchObject({ ...outcomes, byType: [{ counted }] });
      expect(await herLineIn("GET /team")).toMatchObject(figures);
      expect(await herLineIn(`GET /reports/team?${WEEK}`)).toMatchObject(outcomes);
    },
  };
}

test("a porter who never misses is at 100% or on track, for her and for her manager", async () => {
  const { maria, ana, herLineIn, completeNextAt, expectWeekAt } = await porterOn(
    TUESDAY,
    WEDNESDAY,
  );

  await completeNextAt(`${TUESDAY}T22:30:00Z`);
  await expectWeekAt(`${TUESDAY}T23:00:00Z`, 1, 2, true);
  await expectWeekAt(`${WEDNESDAY}T03:00:00Z`, 1, 2, true);
  expect(await herLineIn("GET /board")).toMatchObject({ date: TUESDAY, onTrack: true });

  await completeNextAt(`${WEDNESDAY}T05:30:00Z`);
  await expectWeekAt(`${WEDNESDAY}T05:55:00Z`, 2, 2, false);

  await expectWeekAt(`${WEDNESDAY}T11:59:00Z`, 2, 2, false);
  expect(await api.ok(ana, `GET /days/${WEDNESDAY}`)).toMatchObject({ completionRate: null });
  expect(await herLineIn("GET /board")).toMatchObject({ tasks: 2, counted: 0 });
  expect(await api.ok(maria, `GET /reports/team?${WEEK}`)).toMatchObject({
    series: [{ counted: 0 }, { counted: 2 }, { counted: 0 }],
    byType: [{ counted: 2, missed: 0, open: 0 }],
    openDates: [],
  });

  await expectWeekAt(`${WEDNESDAY}T14:00:00Z`, 2, 4, true);
  expect(await herLineIn("GET /board")).toMatchObject({ counted: 2, onTrack: true });
  await expectWeekAt(`${WEDNESDAY}T23:00:00Z`, 2, 4, false);
  expect(await herLineIn("GET /board")).toMatchObject({ late: 1, onTrack: false });
});

test("before noon a period is compared with the last as that stood then", async () => {
  const { ana, completeNextAt } = await porterOn("2026-12-29", "2026-12-30", TUESDAY, WEDNESDAY);
  for (const at of [
    "2026-12-29T22",
    "2026-12-30T05",
    "2026-12-30T22",
    "2026-12-31T05",
    `${TUESDAY}T22`,
    `${WEDNESDAY}T05`,
  ]) {
    await completeNextAt(`${at}:30:00Z`);
  }
  const change = { points: 0, completionRate: 0 };
  expect(await api.ok(ana, "GET /stats")).toMatchObject({ completionRate: 1, change });

  await completeNextAt(`${WEDNESDAY}T22:30:00Z`);
  api.clock.set("2027-01-07T03:00:00Z");
  expect(await api.ok(ana, "GET /stats?period=today")).toMatchObject({
    night: WEDNESDAY,
    onTrack: true,
    previous: { from: TUESDAY, completed: 1, counted: 2 },
    change,
  });
});
