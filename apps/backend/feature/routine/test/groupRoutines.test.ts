import { beforeEach, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { userIdsOf } from "../../group/test/sites";
import { TODAY } from "./hotel";
import { away, createSitePlans } from "./sitePlans";

const api = await suiteBackend();
const sites = await createSitePlans(api);
beforeEach(await api.snapshot());

const { maria, ana, ben, sam, carl, dora, eve, north, south } = sites;
const { save, change, routineFor, items, setPeople, tasksOn, holdersOn, waitingOn } = sites;
const TOMORROW = "2027-01-07";
const idsOf = (tasks) => tasks.map(({ id }) => id).sort();
const read = ({ id }) => api.ok(maria, `GET /routines/${id}`);
const refusedFields = async (route, body) =>
  Object.keys((await api.call(maria, route, body)).body.error.fields);

async function inviteInto(group, name) {
  const person = await api.signUp(name);
  const { code } = await api.ok(maria, "POST /invites", { groupId: group.id });
  await api.ok(person, "POST /join", { code });
  return person;
}

test("a routine takes its people's only group, and without one each task takes its person's", async () => {
  const paused = { paused: true };
  expect((await save([ana, ben], paused)).groupId).toBe(north.id);
  expect((await save([ana, dora], paused)).groupId).toBeNull();
  expect((await save([ana], { ...paused, groupId: null })).groupId).toBeNull();

  await save([ana, carl, dora, eve], { mode: "each" });
  const groupsOn = async (date) => (await tasksOn(date)).map(({ groupId }) => groupId);
  expect(await groupsOn(TOMORROW)).toEqual([north.id, south.id, null, null]);

  await setPeople(south, [sam, carl, eve]);
  expect(await groupsOn(TOMORROW)).toEqual([north.id, south.id, north.id, south.id]);
});

test("another group takes the open tasks, and leaves those that are done or missed", async () => {
  const routine = await save([dora], { groupId: north.id, items: items(2) });
  api.clock.set(`${TOMORROW}T10:00:00Z`);
  const [done, open] = await tasksOn(TOMORROW);
  await api.complete(dora, done);

  await change(routine, { groupId: south.id });
  expect(await tasksOn(TODAY)).toMatchObject([{ groupId: north.id }, { groupId: north.id }]);
  expect(await tasksOn(TOMORROW)).toEqual([done, { ...open, groupId: south.id }]);
});

test("a routine needs people or a group that exists", async () => {
  expect(await refusedFields("POST /routines", routineFor([]))).toEqual(["assigneeIds"]);
  expect(await refusedFields("POST /routines", routineFor({}))).toEqual(["assigneeIds"]);
  expect(await refusedFields("POST /routines/preview", routineFor([]))).toEqual(["assigneeIds"]);
  const { id } = await save(north);
  expect(await refusedFields(`PATCH /routines/${id}`, { groupId: null })).toEqual(["assigneeIds"]);

  await api.ok(maria, `DELETE /groups/${south.id}`);
  expect(outcome(await api.call(maria, "POST /routines", routineFor(south)))).toBe("404 not_found");
  const stranger = await api.createCompany();
  const answer = await api.call(stranger, "POST /routines/preview", routineFor(north));
  expect(outcome(answer)).toBe("404 not_found");
});

test("a group's people are the list, the longest in the company first", async () => {
  const body = routineFor(south, { mode: "each" });
  const everyone = userIdsOf([sam, carl, dora]);
  const { nextDates } = await api.ok(maria, "POST /routines/preview", body);
  expect(nextDates[0]).toEqual({ date: TODAY, assigneeIds: everyone });
  const routine = await api.ok(maria, "POST /routines", body);
  expect(routine).toMatchObject({ assigneeIds: [], peopleIds: everyone, leftOut: 0, nextDates });

  await api.ok(maria, "PUT /rota", away(sam, TOMORROW));
  expect((await read(routine)).absences).toEqual([{ userId: sam.userId, dates: [TOMORROW] }]);
  const { leaves } = await api.ok(maria, `GET /routines/${routine.id}/leaves?date=${TOMORROW}`);
  expect(leaves).toEqual([{ userId: sam.userId, until: TOMORROW }]);
  const cover = `/routines/${routine.id}/cover`;
  await api.ok(maria, `POST ${cover}`, { date: TOMORROW, assigneeId: eve.userId });
  expect(await holdersOn(TOMORROW)).toEqual(["Carl", "Dora", "Eve"]);

  await api.ok(maria, `DELETE ${cover}?date=${TOMORROW}`);
  await change(routine, { mode: "first" });
  expect([await holdersOn(TODAY), await holdersOn(TOMORROW)]).toEqual([["Sam"], ["Carl"]]);
});

test("until a later change of group holds, the old group's people go on", async () => {
  const routine = await save(north);
  await change(routine, { groupId: south.id, applyFrom: TOMORROW });
  expect([await holdersOn(TODAY), await holdersOn(TOMORROW)]).toEqual([["Nora"], ["Sam"]]);
});

test("a year on, when everyone has left, a routine for a group still has people", async () => {
  await save(south, { mode: "each" });
  await inviteInto(south, "Fay");
  await api.ok(maria, "POST /team", { displayName: "Gus", groupId: south.id });
  expect(await holdersOn(TODAY)).toEqual(["Carl", "Dora", "Fay", "Gus", "Sam"]);

  await api.ok(carl, "POST /me/leave", {});
  await api.ok(dora, "DELETE /me", { password: dora.password });
  await api.ok(maria, `PATCH /team/${sam.userId}`, { active: false });
  expect(await holdersOn(TOMORROW)).toEqual(["Fay", "Gus"]);

  api.clock.set("2028-01-06T08:00:00Z");
  await api.jobs.extendRoutines();
  expect(await holdersOn("2028-01-06")).toEqual(["Fay", "Gus"]);
  expect(api.logs).toEqual([]);
});

test.each(["first", "each"])(
  "an empty group's work waits on Today, and returns: %s",
  async (mode) => {
    const bar = await sites.makeGroup("Bar");
    await save(bar, { mode });
    const waiting = await waitingOn(TODAY);
    expect(waiting).toMatchObject([{ assigneeId: null, groupId: bar.id }]);

    await setPeople(bar, [ana, eve]);
    const given = await tasksOn(TODAY);
    expect(given[0]).toMatchObject({ id: waiting[0].id, who: "Ana" });

    await setPeople(bar, []);
    expect(await tasksOn(TODAY)).toEqual([]);
    expect(idsOf(await waitingOn(TODAY))).toEqual(idsOf(given));

    await setPeople(bar, [ana, eve]);
    expect(await tasksOn(TODAY)).toEqual(given);
    expect(await waitingOn(TODAY)).toEqual([]);
  },
);

test("what she did offline before she left the group lands", async () => {
  await save(south, { mode: "each" });
  const [task] = await tasksOn(TODAY);
  api.clock.set(`${TODAY}T15:00:00Z`);
  await setPeople(south, [sam, dora]);
  expect(await holdersOn(TODAY)).toEqual(["Dora", "Sam"]);
  expect(await waitingOn(TODAY)).toEqual([]);

  await api.complete(carl, task, { completedAt: `${TODAY}T14:20:00Z` });
  expect(await holdersOn(TODAY)).toEqual(["Carl", "Dora", "Sam"]);
});

test("this morning's newcomer is never given last night's list", async () => {
  await save(south, { mode: "each", overnight: true, items: items(1, { start: "23:00" }) });
  api.clock.set(`${TOMORROW}T09:00:00Z`);
  await inviteInto(south, "Fay");
  await api.ok(maria, "PUT /rota", away(sam, TODAY));
  expect(await holdersOn(TODAY)).toEqual(["Carl", "Dora"]);
  expect(await holdersOn(TOMORROW)).toEqual(["Carl", "Dora", "Fay", "Sam"]);
});

test("nor is someone who is moved into the group this morning, and she keeps her own night", async () => {
  const night = { mode: "each", overnight: true, items: items(1, { start: "23:00" }) };
  await save(south, night);
  await save(north, night);
  api.clock.set(`${TOMORROW}T09:00:00Z`);
  await setPeople(south, [sam, carl, dora, ana, eve]);
  await api.ok(maria, "PUT /rota", away(dora, TODAY));
  expect(await holdersOn(TODAY)).toEqual(["Ana", "Ben", "Carl", "Nora", "Sam"]);
  expect(await holdersOn(TOMORROW)).toContain("Eve");
});

test("whoever is handed the work of a group's last person has it until the group has people", async () => {
  await setPeople(south, [carl]);
  const routine = await save(south, { mode: "each" });
  const [task] = await tasksOn(TODAY);
  const { soleRoutines } = await api.ok(maria, `GET /open-tasks?userId=${carl.userId}`);
  expect(soleRoutines).toMatchObject([{ id: routine.id }]);

  await api.ok(maria, `PATCH /team/${carl.userId}`, { active: false, handOnTo: eve.userId });
  expect(await tasksOn(TODAY)).toEqual([{ ...task, who: "Eve" }]);
  await api.ok(maria, "PUT /rota", away(eve, TOMORROW));
  expect(await waitingOn(TOMORROW)).toHaveLength(1);

  await setPeople(south, [ben]);
  expect(await holdersOn(TODAY)).toEqual(["Ben"]);
  await setPeople(south, []);
  expect(await holdersOn(TODAY)).toEqual([]);
});

test("a group that outgrows a routine takes its newcomer, and Today says who is left out", async () => {
  const steps = Array.from({ length: 30 }, (_, n) => ({ kind: "check", label: `Step ${n}` }));
  const fields = { mode: "each", until: TODAY, items: items(90, { steps }) };
  expect(await refusedFields("POST /routines", routineFor(north, fields))).toEqual(["groupId"]);

  const routine = await save(south, fields);
  await inviteInto(south, "Fay");
  expect(new Set(await holdersOn(TODAY))).toEqual(new Set(["Carl", "Dora", "Sam"]));
  expect(await change(routine, { name: "Long" })).toMatchObject({ leftOut: 1 });
  const outgrown = async () => (await api.ok(maria, "GET /board")).outgrown;
  expect(await outgrown()).toMatchObject([{ routineId: routine.id, date: TODAY }]);

  await change(routine, { items: routine.items.slice(0, 80) });
  expect(await holdersOn(TODAY)).toContain("Fay");
  expect(await outgrown()).toEqual([]);
});

test("a deleted group's routines go on with its people, and an empty one's stays on Today", async () => {
  const routine = await save(south, { mode: "each" });
  const [done, ...open] = await tasksOn(TODAY);
  await api.complete(carl, done);
  const bar = await sites.makeGroup("Bar");
  const lonely = await save(bar);
  const [waiting] = await waitingOn(TODAY);

  for (const { id } of [south, bar]) await api.ok(maria, `DELETE /groups/${id}`);
  const assigneeIds = userIdsOf([sam, carl, dora]);
  expect(await read(routine)).toMatchObject({ groupId: null, assigneeIds });
  expect(await tasksOn(TODAY)).toEqual([
    done,
    { ...open[0], groupId: north.id },
    { ...open[1], groupId: null },
  ]);
  expect(idsOf(await waitingOn(TODAY))).toEqual([waiting.id]);

  await change(lonely, { name: "Bar tables" });
  await change(lonely, { assigneeIds: [eve.userId] });
  expect(await tasksOn(TODAY)).toContainEqual({ id: waiting.id, who: "Eve", groupId: null });
  expect(api.logs).toEqual([]);
});
