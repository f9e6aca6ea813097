import { addDays, dateAt, HOUR_MS, MINUTE_MS } from "@shiftpoints/rules";
import fc from "fast-check";
import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { START } from "../../../test/testBackend";
import { createBusySites } from "../../test/sitesKit";

const api = await suiteBackend();

/** Long enough to be read in several parts. */
const RANGE = "from=2026-06-01&to=2027-03-31";
const COUNTS = ["completed", "missed", "open", "excused"];
const FIGURES = [...COUNTS, "sentBack", "taskPoints", "bonusPoints"];
const WEIGHTS = {
  assign: 8,
  complete: 8,
  tick: 4,
  excuse: 1,
  excuseListed: 1,
  giveListed: 1,
  handOn: 2,
  regroup: 2,
  sendBack: 2,
  remove: 1,
};

const step = fc.record({
  action: fc.constantFrom(
    ...Object.entries(WEIGHTS).flatMap(([name, weight]) => Array(weight).fill(name)),
  ),
  wait: fc.constantFrom(0, 0, ...Array(10).fill(MINUTE_MS), 5 * HOUR_MS, 13 * HOUR_MS),
  who: fc.nat(999),
  which: fc.nat(999),
  overnight: fc.constantFrom(false, false, true),
});

/** Each figure of some rows, summed by a key. Zeros are left out. */
function summed(rows, figures, keyOf = () => "all") {
  const sums = {};
  for (const row of rows) {
    for (const figure of figures.filter((name) => row[name])) {
      const key = `${keyOf(row)} ${figure}`;
      sums[key] = (sums[key] ?? 0) + row[figure];
    }
  }
  return sums;
}

const ADDING_UP = {
  total: (reports) =>
    summed(
      reports.map(({ total }) => total),
      FIGURES,
    ),
  shared: (reports) =>
    summed(
      reports.flatMap(({ total }) => total.shared ?? []),
      COUNTS,
    ),
  members: (reports) =>
    summed(
      reports.flatMap(({ members }) => members),
      FIGURES,
      (row) => row.displayName,
    ),
  series: (reports) =>
    summed(
      reports.flatMap(({ series }) => series),
      ["points", "completed", "counted"],
      (row) => row.from,
    ),
  types: (reports) =>
    summed(
      reports.flatMap(({ byType }) => byType),
      [...COUNTS, "counted"],
      (row) => row.name,
    ),
  mostMissed: (reports) =>
    summed(
      reports.flatMap(({ mostMissed }) => mostMissed),
      ["count"],
      (row) => row.title,
    ),
};

async function expectAllToAddUp({ maria, north, south }) {
  const groupIds = [north.id, south.id, "none"];
  const reportOf = (groupId) => api.ok(maria, `GET /reports/team?${RANGE}&groupId=${groupId}`);
  const [company, ...parts] = await Promise.all(["", ...groupIds].map(reportOf));

  for (const [name, addUp] of Object.entries(ADDING_UP))
    expect(addUp(parts), name).toEqual(addUp([company]));
  expect(summed(company.groups, FIGURES)).toEqual(summed([company.total], FIGURES));
  for (const line of company.groups) {
    expect(line).toMatchObject(parts[groupIds.indexOf(line.groupId ?? "none")].total);
  }
  for (const { members, total } of [company, ...parts]) {
    expect(summed([...members, total.shared ?? {}], FIGURES)).toEqual(summed([total], FIGURES));
  }

  for (const {
    userId,
    completed,
    missed,
    open,
    completionRate,
    taskPoints,
    bonusPoints,
  } of company.members) {
    const figures = { completed, missed, open, completionRate, points: taskPoints + bonusPoints };
    expect(await api.ok(maria, `GET /stats?period=all&userId=${userId}`)).toMatchObject(figures);
  }

  for (const [place, groupId] of groupIds.entries()) {
    const file = String(await api.ok(maria, `GET /reports/tasks.csv?${RANGE}&groupId=${groupId}`));
    const rowsThatSay = (status) => file.split(`,${status},`).length - 1;
    const { completed, missed, open } = parts[place].total;
    expect(["completed", "missed", "open"].map(rowsThatSay)).toEqual([completed, missed, open]);
  }

  const board = await api.ok(maria, "GET /board");
  const progress = ["tasks", "completed", "counted"];
  expect(summed(board.groups, progress)).toEqual(summed(board.members, progress));
  return company;
}

test("the groups and the ungrouped work add up to the company, whose people have their own figures", async () => {
  const succeeded = new Set();
  const companyReports = [];

  async function play(steps) {
    api.clock.set(START);
    const sites = await createBusySites(api);
    const { maria, ana, carl, dora, eve, north, south, saveList } = sites;
    const people = [ana, carl, dora, dora, eve];
    await saveList(north, "Closing", ["Till", "Bins"], {
      overnight: true,
      item: { start: "23:00" },
    });
    await saveList(south, "Lunch", ["Tables", "Bins"], { item: { needsCheck: true } });
    await saveList(null, "Office", ["Post"], { people: [dora, eve] });
    const given = [];

    for (const [at, { action, wait, who, which, overnight }] of steps.entries()) {
      api.clock.advance(wait);
      const pick = (choices) => choices[which % choices.length];
      const person = people[who % people.length];
      const groupId = pick([north.id, south.id, null]);
      const known = await Promise.all(given.map((id) => api.call(maria, `GET /tasks/${id}`)));
      const having = (status) =>
        known.map(({ body }) => body).filter((task) => task.status === status);
      const listed = async () =>
        pick((await api.ok(maria, "GET /board")).lists.flatMap(({ tasks }) => tasks));
      const edit = (task, fields) => task && api.call(maria, `PATCH /tasks/${task.id}`, fields);
      const settle = (task, name) =>
        task && api.call(maria, "POST /tasks/settle", { action: name, tasks: [{ id: task.id }] });
      const complete = (task) => {
        const doer = people.find(({ userId }) => userId === task?.assigneeId) ?? person;
        return task && api.call(doer, `POST /tasks/${task.id}/complete`, {});
      };

      const answer = await {
        assign() {
          const date = addDays(dateAt(api.clock.now(), "UTC"), pick([0, 0, 0, 0, 1]));
          const fields = {
            date,
            groupId,
            overnight,
            needsCheck: true,
            points: pick([0, 5, 20, 100]),
          };
          return api.call(
            maria,
            "POST /tasks",
            api.taskFor(maria, person, { ...fields, typeId: maria.taskTypes[who % 3].id }),
          );
        },
        complete: () => complete(pick(having("assigned"))),
        tick: async () => complete(pick((await api.ok(person, "GET /shared-tasks")).tasks)),
        excuse: () => settle(pick([...having("missed"), ...having("assigned")]), "excuse"),
        excuseListed: async () => settle(await listed(), "excuse"),
        giveListed: async () => edit(await listed(), { assigneeId: person.userId }),
        handOn: () => edit(pick(having("missed")), { assigneeId: person.userId }),
        regroup: () => edit(pick([...having("missed"), ...having("assigned")]), { groupId }),
        sendBack: () => settle(pick(having("completed")), "sendBack"),
        remove: () => given.length > 0 && api.call(maria, `DELETE /tasks/${pick(given)}`),
      }[action]();

      if (answer) expect([200, 201, 204, 404, 409, 422]).toContain(answer.status);
      if (answer?.status < 300) succeeded.add(action);
      const id = (answer?.body?.task ?? answer?.body)?.id;
      // Only the latest few are followed, to keep the test quick.
      if (id && !given.includes(id) && given.push(id) > 6) given.shift();
      if (at % 30 === 29) companyReports.push(await expectAllToAddUp(sites));
    }
    await api.ok(maria, `DELETE /groups/${south.id}`);
    await expectAllToAddUp(sites);
  }

  const history = fc.array(step, { minLength: 90, maxLength: 90 });
  await fc.assert(fc.asyncProperty(fc.noBias(history), play), {
    seed: 27,
    numRuns: 3,
    endOnFailure: true,
  });

  expect([...succeeded].sort()).toEqual(Object.keys(WEIGHTS).sort());
  expect(Object.keys(ADDING_UP.total(companyReports))).toHaveLength(FIGURES.length);
  expect(Object.keys(ADDING_UP.shared(companyReports))).toHaveLength(COUNTS.length);
  expect(await api.rows("select from tasks where handed_on_as is not null")).not.toEqual([]);
});
