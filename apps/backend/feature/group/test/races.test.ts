import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { TODAY } from "../../routine/test/hotel";
import { away, createSitePlans } from "../../routine/test/sitePlans";
import { userIdsOf } from "./sites";

const api = await suiteBackend();

test("groups change while their people work and leads plan, and the report still adds up", async () => {
  const sites = await createSitePlans(api);
  const { maria, nora, ana, ben, sam, carl, dora, eve, north, south, save, items } = sites;
  const workers = [ana, ben, carl, dora, eve];
  for (const group of [north, south]) {
    await save(group, { mode: "anyone", items: items(6, { needsCheck: true }) });
    await save(group, { mode: "each", items: items(2) });
  }
  const setPeople = (group, people) =>
    api.call(maria, `PATCH /groups/${group.id}`, { memberIds: userIdsOf(people) });
  const changes = [
    () => setPeople(north, [nora, eve, carl, dora]),
    () => api.call(maria, `PATCH /team/${dora.userId}`, { active: false }),
    () => api.call(maria, `PATCH /team/${dora.userId}`, { active: true }),
    () => setPeople(south, [sam, ana, ben, carl]),
    () => api.call(maria, `DELETE /groups/${north.id}`),
  ];

  for (const [round, change] of changes.entries()) {
    const ticks = [];
    for (const person of workers) {
      for (const route of ["GET /shared-tasks", `GET /days/${TODAY}`]) {
        const task = (await api.call(person, route)).body.tasks?.find((one) => !one.completedAt);
        if (task) ticks.push(() => api.call(person, `POST /tasks/${task.id}/complete`, {}));
      }
    }
    const answers = await Promise.all([
      change(),
      ...ticks.map((tick) => tick()),
      api.call(sam, "PUT /rota", away(carl, TODAY, round % 2 === 0)),
      api.call(nora, "POST /tasks", { ...items(1)[0], assigneeId: dora.userId, date: TODAY }),
      api.call(ben, "POST /problems", { text: `Leak ${round}` }),
    ]);
    expect(answers[0].status).toBeLessThan(300);
    expect(answers.filter(({ status }) => status >= 500)).toEqual([]);
  }

  const { total, groups, members } = await api.ok(
    maria,
    `GET /reports/team?from=${TODAY}&to=${TODAY}`,
  );
  const [paid] = await api.rows(`
    select count(*)::int as tasks, sum(amount)::int as points from point_entries where kind = 'task'`);
  const pointsIn = (lines) => lines.reduce((sum, line) => sum + line.taskPoints, 0);
  expect(total.shared.completed).toBeGreaterThan(0);
  expect(total).toMatchObject({ completed: paid.tasks, taskPoints: paid.points });
  expect([pointsIn(groups), pointsIn(members)]).toEqual([paid.points, paid.points]);
});
