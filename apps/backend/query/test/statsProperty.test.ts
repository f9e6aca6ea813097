import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, PERIODS, sumBy, toInstant } from "@shiftpoints/rules";
import fc from "fast-check";
import { expect, test } from "vitest";

import { suiteBackend } from "../../test/suiteBackend";
import { historyLines, localDate, naiveFigures, naiveHistory, naiveStats } from "./naiveCount";
import { withRecord } from "./withRecord";

const api = await suiteBackend();

const weighted = (weights: Record<string, number>) =>
  fc.constantFrom(...Object.entries(weights).flatMap(([name, weight]) => Array(weight).fill(name)));

const step = fc.record({
  action: weighted({
    assign: 7,
    complete: 8,
    move: 1,
    retype: 1,
    reassign: 1,
    reopen: 3,
    remove: 1,
  }),
  wait: fc.constantFrom(
    ...Array(14).fill(MINUTE_MS),
    5 * HOUR_MS,
    13 * HOUR_MS,
    DAY_MS,
    6 * DAY_MS,
    19 * DAY_MS,
  ),
  pick: fc.nat(999),
  ahead: fc.constantFrom(0, 0, 0, 0, 1, 3),
  points: fc.constantFrom(0, 5, 20, 100),
  sentAfter: fc.constantFrom(0, 0, 30_000, 8 * HOUR_MS),
});

const history = fc.record({
  timeZone: fc.constantFrom(
    "UTC",
    "Pacific/Kiritimati",
    "Pacific/Pago_Pago",
    "Australia/Lord_Howe",
    "America/St_Johns",
  ),
  // Near 1 January, the ends of long and short months, a leap day and a clock change.
  start: fc.constantFrom("2026-12-29", "2027-01-30", "2027-03-10", "2027-03-30", "2028-02-27"),
  steps: fc.array(step, { minLength: 50, maxLength: 70 }),
});

async function expectTrueFigures(maria, person, followed) {
  const tasks = await withRecord(api, maria, followed);
  const today = localDate(api.clock.now(), maria.company.timeZone);
  const own = tasks.filter((task) => task.assigneeId === person.userId);

  for (const period of PERIODS) {
    const stats = await api.ok(person, `GET /stats?period=${period}`);
    const expected = naiveStats(period, own, api.clock.now(), maria.company.timeZone);
    expect(stats).toMatchObject(expected.stats);
    const byType = stats.byType.map(({ typeId, completed, counted }) => [
      typeId,
      { completed, counted },
    ]);
    expect(Object.fromEntries(byType)).toEqual(expected.byType);

    const buckets = period === "today" ? stats.series.slice(-1) : stats.series;
    for (const bucket of buckets)
      expect(naiveFigures(own, bucket.from, bucket.to)).toMatchObject({
        points: bucket.points,
        completionRate: bucket.completionRate,
      });
    for (const figure of ["points", "completed", "counted"]) {
      expect(sumBy(buckets, (bucket) => bucket[figure])).toBe(stats[figure]);
    }

    if (period === "week") {
      const { members } = await api.ok(maria, "GET /team");
      expect(members.find(({ userId }) => userId === person.userId).completionRate).toBe(
        stats.completionRate,
      );
      expect(sumBy((await api.ok(person, "GET /week")).days, (day) => day.points)).toBe(
        stats.points,
      );
    }
    if (period === "all") {
      expect(historyLines(stats.history)).toEqual(naiveHistory(today, own));
      const [{ credited }] = await api.rows(`
        select coalesce(sum(amount), 0)::int as credited from point_entries
        where member_id = (select id from memberships where user_id = '${person.userId}')`);
      const { totalPoints } = await api.ok(person, "GET /me/profile");
      expect([credited, totalPoints]).toEqual([stats.points, stats.points]);
    }
  }
}

test("stats equal a naive count over any history of changes", async () => {
  const succeeded = new Set();

  async function play({ timeZone, start, steps }) {
    api.clock.set(`${start}T10:00:00Z`);
    const { maria, ana } = await api.team({ timeZone });
    const people = [ana, ana, ana, maria];
    const tasks = new Map();

    for (const [at, { action, wait, pick, ahead, points, sentAfter }] of steps.entries()) {
      api.clock.advance(wait);
      // Keeps both tokens alive through the long waits.
      if (wait > DAY_MS) for (const person of [ana, maria]) await api.ok(person, "GET /me");

      const date = addDays(localDate(api.clock.now(), timeZone), ahead);
      const typeId = maria.taskTypes[pick % 3].id;
      const all = [...tasks.values()];
      const open = all.filter((task) => !task.completedAt).slice(-2);
      const choices = action === "complete" ? open : all;
      const task = choices[pick % choices.length];
      if (!task && action !== "assign") continue;
      const [owner, other] = task?.assigneeId === ana.userId ? [ana, maria] : [maria, ana];
      const path = `/tasks/${task?.id}`;

      const { status, body } = await api.call(
        ...{
          assign: [
            maria,
            "POST /tasks",
            api.taskFor(maria, people[pick % 4], { date, points, typeId }),
          ],
          complete: [
            owner,
            `POST ${path}/complete`,
            { completedAt: toInstant(api.clock.now() - sentAfter) },
          ],
          move: [maria, `PATCH ${path}`, { date }],
          retype: [maria, `PATCH ${path}`, { typeId, points }],
          reassign: [maria, `PATCH ${path}`, { assigneeId: other.userId }],
          reopen: [maria, `POST ${path}/reopen`],
          remove: [maria, `DELETE ${path}`],
        }[action],
      );
      expect([200, 201, 204, 409, 422]).toContain(status);
      if (status < 300) succeeded.add(action);
      if (status === 204) tasks.delete(task.id);
      else if (status < 300) tasks.set((body.task ?? body).id, body.task ?? body);
      if (at % 12 === 11) await expectTrueFigures(maria, ana, [...tasks.values()]);
    }
    for (const person of [ana, maria]) await expectTrueFigures(maria, person, [...tasks.values()]);
  }

  await fc.assert(fc.asyncProperty(history, play), {
    seed: 20270106,
    numRuns: 20,
    endOnFailure: true,
  });
  expect(succeeded.size).toBe(7);
});
