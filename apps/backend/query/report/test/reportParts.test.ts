import { Mutex } from "async-mutex";
import { expect, test, vi } from "vitest";

import { inSlice } from "../../../lib/slices";
import { suiteBackend } from "../../../test/suiteBackend";

const api = await suiteBackend();

/** Five years are read two members at a time, and a week at once. */
const YEARS = "GET /reports/team?from=2022-02-01&to=2027-01-10";
const WEEK = "GET /reports/team?from=2027-01-04&to=2027-01-10";

/** Four members, in the order in which a report reads them. */
async function createTeam() {
  const { maria, ana } = await api.team();
  const all = [maria, ana, await api.hire(maria, "Ben"), await api.hire(maria, "Cleo")];
  const order = await api.rows("select user_id from memberships order by id");
  return { maria, people: order.map((row) => all.find(({ userId }) => userId === row.user_id)) };
}

test("a report that is read in parts has the figures of one that is read at once", async () => {
  const { maria, people } = await createTeam();
  for (const [at, person] of people.entries()) {
    await api.complete(person, await api.assign(maria, person));
    for (const title of ["Lobby", `Room ${at}`]) await api.assign(maria, person, { title });
  }
  api.clock.set("2027-01-08T09:00:00Z");

  const { total, members, byType, mostMissed } = await api.ok(maria, WEEK);
  expect(mostMissed[0]).toEqual({ title: "Lobby", count: 4 });
  expect(await api.ok(maria, YEARS)).toMatchObject({ total, members, byType, mostMissed });
});

test("other work goes on between a report's parts, and a task handed on then counts once", async () => {
  const { maria, people } = await createTeam();
  const { id } = await api.assign(maria, people[0]);
  const handOn = () => api.ok(maria, `PATCH /tasks/${id}`, { assigneeId: people[3].userId });

  // Holds the report's first part back until the handing on is next in line behind it.
  const [report] = await inSlice(async () => {
    const asked = vi.spyOn(Mutex.prototype, "acquire");
    const answer = api.ok(maria, YEARS);
    await vi.waitFor(() => expect(asked).toHaveBeenCalled(), 30_000);
    asked.mockRestore();
    return [answer, inSlice(handOn)];
  }).then((both) => Promise.all(both));

  expect(report.total.open).toBe(1);
  expect(report.members.find(({ open }) => open).userId).toBe(people[3].userId);
});
