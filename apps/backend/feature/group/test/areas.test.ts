import { randomUUID } from "node:crypto";

import { memberships, problems, tasks } from "@shiftpoints/infra/schema";
import { overseesPerson, overseesWork } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";
import { beforeEach, expect, test } from "vitest";

import { areaOf, areaSql, preparedForArea, readArea } from "../../../lib/area";
import { suiteBackend } from "../../../test/suiteBackend";
import { createSites } from "./sites";

const api = await suiteBackend();
const { db } = api.database;
let sites: Awaited<ReturnType<typeof createSites>>;

beforeEach(async () => {
  sites = await createSites(api);
});

const scopeOf = (role, ...led) => ({
  companyId: sites.maria.company.id,
  userId: randomUUID(),
  role,
  leadGroupIds: led.map(({ id }) => id),
});
const idsOf = (rows) => rows.map(({ id }) => id).sort();

const selectMembers = preparedForArea("membersOfArea", (db, _slot, area) =>
  db.select({ id: memberships.id }).from(memberships).where(sql`${area.hasMember} and active`),
);

test("a group that is unknown, foreign or not hers does not exist", async () => {
  const { maria, north, south } = sites;
  const foreign = await api.ok(await api.createCompany(), "POST /groups", { name: "Theirs" });
  const [manager, lead] = [scopeOf("manager"), scopeOf("employee", north)];
  await api.ok(maria, `DELETE /groups/${south.id}`);
  const kindFor = (scope, asked) =>
    readArea(db, scope, asked).then(
      ({ kind }) => kind,
      ({ status }) => status,
    );

  for (const [asked, ...expected] of [
    [undefined, "company", "led"],
    ["", "company", "led"],
    [north.id.toUpperCase(), "group", "group"],
    [south.id, "group", 404],
    ["none", "ungrouped", 404],
    [foreign.id, 404, 404],
    ["north", 404, 404],
  ]) {
    expect([await kindFor(manager, asked), await kindFor(lead, asked)], asked).toEqual(expected);
  }
});

test("the conditions agree with the rules, and the groups add up to the company", async () => {
  const { maria, ana, carl, dora, eve, north, south } = sites;
  const { maria: otherManager, ana: stranger } = await api.team();
  await api.assign(otherManager, stranger);
  await api.ok(stranger, "POST /problems", { text: "Leak" });
  for (const person of [ana, carl, dora, eve]) {
    for (const groupId of [north.id, south.id, null]) {
      const problem = await api.ok(person, "POST /problems", { text: "Leak" });
      await db.update(problems).set({ groupId }).where(sql`id = ${problem.id}`);
      for (const unassigned of [null, "uncovered"]) {
        const task = await api.assign(maria, person);
        await db.update(tasks).set({ groupId, unassigned }).where(sql`id = ${task.id}`);
      }
    }
  }
  const rowsOf = (table, condition) => db.select().from(table).where(condition);
  const isOurs = sql`company_id = ${maria.company.id}`;
  const [people, allTasks, allProblems] = await Promise.all(
    [memberships, tasks, problems].map((table) => rowsOf(table, isOurs)),
  );

  const leadings = [[], [north], [south], [north, south]];
  for (const scope of [scopeOf("manager"), ...leadings.map((led) => scopeOf("employee", ...led))]) {
    const area = areaOf(scope);
    const { hasTask, hasProblem } = areaSql(area);
    const oversees = ({ groupId }, isHers) =>
      overseesWork(scope, { groupId, person: people.find(isHers) });

    expect(idsOf(await selectMembers(db, { area }))).toEqual(
      idsOf(people.filter((person) => overseesPerson(scope, person))),
    );
    expect(idsOf(await rowsOf(tasks, hasTask))).toEqual(
      idsOf(
        allTasks.filter((t) => oversees(t, ({ id }) => !t.unassigned && id === t.membershipId)),
      ),
    );
    expect(idsOf(await rowsOf(problems, hasProblem))).toEqual(
      idsOf(allProblems.filter((p) => oversees(p, ({ userId }) => userId === p.reporterId))),
    );
  }

  const counted = [];
  for (const asked of [north.id, south.id, "none"]) {
    const { countsTask } = areaSql(await readArea(db, scopeOf("manager"), asked));
    counted.push(...(await rowsOf(tasks, countsTask)));
  }
  expect(idsOf(counted)).toEqual(idsOf(allTasks));
});

test("in a large company, a group's people are found by its index alone", async () => {
  const { maria, north } = sites;
  await api.rows(`
    with added as (
      insert into users (id, display_name, prefs, created_at)
      select gen_random_uuid(), (n / 20)::text, '{}', now() from generate_series(1, 2000) n
      returning id, display_name)
    insert into memberships (company_id, user_id, role, joined_at, group_ids)
    select '${maria.company.id}', id, 'employee', now(), array[md5(display_name)::uuid] from added`);
  await api.rows("analyze memberships");

  const plan = await api.database.transaction(async (tx) => {
    await selectMembers(tx, { area: areaOf(scopeOf("employee", north)) });
    return tx.execute(sql.raw(`explain execute "membersOfArea_led"('{${north.id}}')`));
  });
  expect(JSON.stringify(plan.rows).match(/(Seq|Index) Scan \w+ \w+/g)).toEqual([
    "Index Scan on memberships_by_group",
  ]);
});
