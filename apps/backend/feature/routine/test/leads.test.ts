import { randomUUID } from "node:crypto";

import { beforeEach, expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { userIdsOf } from "../../group/test/sites";
import { TODAY } from "./hotel";
import { away, createSitePlans } from "./sitePlans";

const api = await suiteBackend();
const sites = await createSitePlans(api);
beforeEach(await api.snapshot());

const { maria, nora, ana, ben, carl, dora, eve, north, south } = sites;
const { save, change, routineFor, holdersOn } = sites;
const TOMORROW = "2027-01-07";
const IN_JUNE = "2027-06-01";
const asNora = async (route, body?) => outcome(await api.call(nora, route, body));

const writesTo = ({ id }) => [
  [`PATCH /routines/${id}`, { paused: true }],
  [`PATCH /routines/${id}`, { assigneeIds: [ana.userId] }],
  [`DELETE /routines/${id}`],
  [`POST /routines/${id}/cover`, { date: IN_JUNE, assigneeId: ben.userId }],
  [`DELETE /routines/${id}/cover?date=${IN_JUNE}`],
];

async function expectRefused(calls, refusal) {
  const before = await api.dump();
  for (const [route, body] of calls) expect(await asNora(route, body), route).toBe(refusal);
  expect(await api.dump()).toEqual(before);
}

test("a lead makes, covers, changes and ends a routine of her group", async () => {
  const routine = await api.ok(nora, "POST /routines", routineFor([dora]));
  const path = `/routines/${routine.id}`;
  expect(routine.groupId).toBe(north.id);
  await api.ok(nora, "PUT /rota", away(dora, TOMORROW));
  expect((await api.ok(nora, `GET ${path}/leaves?date=${TOMORROW}`)).leaves).toHaveLength(1);
  await api.ok(nora, `POST ${path}/cover`, { date: TOMORROW, assigneeId: ben.userId });
  expect(await holdersOn(TOMORROW)).toEqual(["Ben"]);

  await api.ok(nora, `DELETE ${path}/cover?date=${TOMORROW}`);
  await api.ok(nora, `PATCH ${path}`, { assigneeIds: [ana.userId] });
  expect(await holdersOn(TOMORROW)).toEqual(["Ana"]);
  await api.ok(nora, `DELETE ${path}`);
  expect(await holdersOn(TOMORROW)).toEqual([]);
});

test("the list holds her groups' routines, and narrows for a manager", async () => {
  await save([ana], { name: "North" });
  await save([carl], { name: "South" });
  await save([ana, eve], { name: "Neither" });
  const names = async (caller, query = "") =>
    (await api.ok(caller, `GET /routines${query}`)).routines.map(({ name }) => name);

  expect(await names(nora)).toEqual(["North"]);
  expect(await names(maria)).toEqual(["Neither", "North", "South"]);
  expect(await names(maria, `?groupId=${south.id}`)).toEqual(["South"]);
  expect(await names(maria, "?groupId=none")).toEqual(["Neither"]);
  expect(await asNora(`GET /routines?groupId=${south.id}`)).toBe("404 not_found");
});

test("to her, another group's routine does not exist, even with her person on it", async () => {
  for (const groupId of [south.id, null]) {
    const { id } = await save([dora], { groupId });
    const reads = [[`GET /routines/${id}`], [`GET /routines/${id}/leaves?date=${TODAY}`]];
    await expectRefused([...reads, ...writesTo({ id })], "404 not_found");
    await expectRefused([["POST /routines", routineFor([ana], { id })]], "409 id_taken");

    await api.ok(maria, `POST /routines/${id}/cover`, { date: TODAY, assigneeId: carl.userId });
    const preview = await api.ok(nora, "POST /routines/preview", routineFor([dora], { id }));
    expect(preview.nextDates[0].assigneeIds).toEqual([dora.userId]);
  }
});

test("another group, or its person in a routine or a cover, is answered as an unknown id", async () => {
  const { id } = await save([ana]);
  const answersWith = (userId, groupId) =>
    Promise.all(
      [
        ["POST /routines", routineFor([ana, { userId }])],
        ["POST /routines", routineFor([dora], { groupId })],
        ["POST /routines/preview", routineFor([{ userId }])],
        ["POST /routines/preview", routineFor({ id: groupId })],
        [`PATCH /routines/${id}`, { assigneeIds: [userId], applyFrom: IN_JUNE }],
        [`PATCH /routines/${id}`, { groupId }],
        [`POST /routines/${id}/cover`, { date: TODAY, assigneeId: userId }],
        [`POST /routines/${id}/cover`, { date: TODAY, assigneeId: ben.userId, forUserId: userId }],
      ].map(async ([route, body]) => (await api.call(nora, route, body)).body),
    );

  const answers = await answersWith(carl.userId, south.id);
  expect(answers).toEqual(await answersWith(randomUUID(), randomUUID()));
  expect(new Set(answers.map(({ error }) => error.code))).toEqual(new Set(["not_found"]));
});

test("her routine must be in one of her groups", async () => {
  const { id } = await save([ana]);
  await sites.setLeads(south, [nora]);
  await expectRefused(
    [
      ["POST /routines", routineFor([dora])],
      ["POST /routines", routineFor([ana], { groupId: null })],
      [`PATCH /routines/${id}`, { groupId: null }],
    ],
    "400 invalid_request",
  );
});

test("someone from elsewhere whom a manager listed stays, and his leave is not told", async () => {
  const { id } = await save([carl], { groupId: north.id, mode: "each" });
  await api.ok(maria, "PUT /rota", away(carl, TOMORROW));
  const assigneeIds = userIdsOf([carl, ana]);
  expect(await api.ok(nora, `PATCH /routines/${id}`, { assigneeIds })).toMatchObject({
    absences: [],
  });
  expect(await api.ok(nora, `GET /routines/${id}/leaves?date=${TOMORROW}`)).toEqual({ leaves: [] });
  expect((await api.ok(maria, `GET /routines/${id}`)).absences).toHaveLength(1);
});

test("she cannot put herself in the way of tasks, however far ahead", async () => {
  const { id } = await save([ana]);
  await expectRefused(
    [
      ["POST /routines", routineFor([ana, nora], { from: IN_JUNE })],
      ["POST /routines", routineFor(north, { mode: "each", paused: true })],
      [`PATCH /routines/${id}`, { assigneeIds: [nora.userId], applyFrom: IN_JUNE }],
      [`PATCH /routines/${id}`, { assigneeIds: [] }],
      [`POST /routines/${id}/cover`, { date: IN_JUNE, assigneeId: nora.userId }],
    ],
    "403 own_work",
  );
});

test("she cannot touch a routine that gives her tasks or could", async () => {
  const later = await change(await save([ana]), { assigneeIds: [nora.userId], applyFrom: IN_JUNE });
  const covered = await save([ana]);
  const cover = { date: "2027-01-25", assigneeId: nora.userId };
  await api.ok(maria, `POST /routines/${covered.id}/cover`, cover);
  const routines = [await save([ana, nora]), await save(north, { mode: "each" }), later, covered];
  await expectRefused(routines.flatMap(writesTo), "403 own_work");

  api.clock.set("2027-01-26T09:00:00Z");
  await api.ok(nora, `PATCH /routines/${covered.id}`, { paused: true });
});

test("she can keep a shared list that she is on, but not turn it into her own tasks", async () => {
  const { id } = await api.ok(nora, "POST /routines", routineFor(north, { mode: "anyone" }));
  await api.ok(nora, `PATCH /routines/${id}`, { name: "Closing" });
  await api.ok(nora, "PUT /rota", away(ana, TODAY));
  const toEach = [`PATCH /routines/${id}`, { mode: "each", applyFrom: IN_JUNE }];
  await expectRefused([toEach], "403 own_work");
  await api.ok(nora, `DELETE /routines/${id}`);
});

test("a routine goes on when the lead who saved it has gone", async () => {
  await sites.setPeople(north, [ana]);
  await api.ok(nora, "POST /routines", routineFor(north, { mode: "each" }));
  await api.ok(nora, "DELETE /me", { password: nora.password });
  await sites.setPeople(north, []);

  api.clock.set("2027-01-25T08:00:00Z");
  await api.jobs.extendRoutines();
  expect(await sites.waitingOn("2027-01-25")).toHaveLength(1);
  await sites.setPeople(north, [ana, carl]);
  expect(await holdersOn("2027-01-25")).toEqual(["Ana", "Carl"]);
  expect(api.logs).toEqual([]);
});
