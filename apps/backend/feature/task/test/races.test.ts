import { addDays } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";

// PGlite runs one statement at a time, so it is on PostgreSQL that these can really fail.

const api = await suiteBackend();
const ROUNDS = 15;

const several = (count: number, make) =>
  Promise.all(Array.from({ length: count }, (_, n) => make(n)));

async function expectBooksToAgree(manager, people) {
  for (const { userId } of people) {
    const day = await api.ok(manager, `GET /days/2027-01-06?userId=${userId}`);
    const stats = await api.ok(manager, `GET /stats?period=all&userId=${userId}`);
    const [{ credited }] = await api.rows(`
      select coalesce(sum(amount), 0)::int as credited from point_entries
      where member_id = (select id from memberships where user_id = '${userId}')`);
    expect([stats.points, stats.counted, credited]).toEqual([day.points, day.counted, day.points]);
    expect(stats.byType.map((type) => type.counted)).toEqual(day.counted ? [day.counted] : []);
  }
}

test("six tasks completed at once, each sent three times, give six credits and one bonus", async () => {
  const { maria, ana } = await api.team();
  for (let round = 0; round < ROUNDS; round++) {
    const date = addDays("2027-01-06", round);
    api.clock.set(`${date}T09:00:00Z`);
    const tasks = await several(6, () => api.assign(maria, ana));

    await several(18, (n) => api.complete(ana, tasks[n % 6], { actionId: `tap ${n % 6}` }));

    expect(
      await api.rows(`
        select kind, count(*)::int from point_entries where date = '${date}' group by 1 order by 1`),
    ).toEqual([
      { kind: "task", count: 6 },
      { kind: "bonus", count: 1 },
    ]);
    expect((await api.ok(ana, "GET /stats?period=today")).points).toBe(130);
  }
  expect(await api.rows("select from pushes where kind = 'completion'")).toHaveLength(6 * ROUNDS);
});

test("of a completion and a reassignment or deletion at once, exactly one happens", async () => {
  const { maria, ana } = await api.team();
  for (let round = 0; round < 2 * ROUNDS; round++) {
    const { id } = await api.assign(maria, ana);

    const answers = await Promise.all([
      round % 2
        ? api.call(maria, `PATCH /tasks/${id}`, { assigneeId: maria.userId })
        : api.call(maria, `DELETE /tasks/${id}`),
      api.call(ana, `POST /tasks/${id}/complete`),
    ]);

    expect(answers.filter(({ status }) => status < 300)).toHaveLength(1);
    expect(answers.filter(({ status }) => status === 409)).toHaveLength(1);
  }
  await expectBooksToAgree(maria, [maria, ana]);
});

test("tasks swapped between members in every direction at once do not deadlock", async () => {
  const { maria, ana } = await api.team();
  const people = [maria, ana, await api.hire(maria, "Ben")];
  const tasks = await several(6, (n) => api.assign(maria, people[n % 3]));

  const answers = await several(60, (n) =>
    api.call(maria, `PATCH /tasks/${tasks[n % 6].id}`, {
      assigneeId: people[(n * n + (n >> 2)) % 3].userId,
    }),
  );

  expect(answers.map(outcome)).toEqual(Array(60).fill("200"));
  await expectBooksToAgree(maria, people);
});

test("answers with the same revision have the same tasks, while those are being changed", async () => {
  const { maria, ana } = await api.team();
  const tasks = await several(12, () => api.assign(maria, ana));
  const { revision: start } = await api.ok(ana, "GET /days/2027-01-06");

  const answers = await several(48, async (n) => {
    if (n % 4 === 0) return (await api.complete(ana, tasks[n / 4])).day;
    return api.ok(ana, n % 2 ? "GET /days/2027-01-06" : "GET /stats?period=all");
  });

  for (const { revision, completed } of answers) expect(completed).toBe(revision - start);
});

test("a reader that follows `after` misses no push while many are queued at once", async () => {
  const { maria, ana } = await api.team();
  await api.ok(ana, "PUT /devices", { installationId: "phone", platform: "ios", pushHandle: "h" });
  const seen = [];
  async function collect() {
    const { pushes } = await api.ok(
      ana,
      `GET /pushes?installationId=phone&after=${seen.at(-1) ?? ""}`,
    );
    seen.push(...pushes.map((push) => push.id));
  }

  let isWriting = true;
  const writing = several(6, async () => {
    for (let count = 0; count < 8; count++) await api.complete(ana, await api.assign(maria, ana));
  }).finally(() => {
    isWriting = false;
  });
  while (isWriting) await collect();
  await writing;
  await collect();

  expect(new Set(seen).size).toBe(96);
  expect(seen).toHaveLength(96);
});
