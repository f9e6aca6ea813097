import { DAY_MS, MINUTE_MS, toInstant } from "@shiftpoints/rules";
import { describe, expect, test } from "vitest";

import { changeTasks } from "../../../ledger/changeTasks";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createSites, userIdsOf } from "./sites";

const api = await suiteBackend();
const [TODAY, TOMORROW] = ["2027-01-06", "2027-01-07"];
const OWN_WORK = "403 own_work";

const tries = async (...call) => outcome(await api.call(...call));
const settling = (action, ...tasks) => ({ action, tasks: tasks.map(({ id }) => ({ id })) });
const handOver = (by, task, to) => api.ok(by, `PATCH /tasks/${task.id}`, { assigneeId: to.userId });
const tasksOn = async (person, date = TODAY) => (await api.ok(person, `GET /days/${date}`)).tasks;
const historyOf = async (reader, { id }) =>
  (await api.ok(reader, `GET /tasks/${id}/history`)).events;

const routineFor = (maria, people, mode) => ({
  name: "Rooms",
  assigneeIds: userIdsOf(people),
  mode,
  repeat: { weekdays: [3] },
  from: TODAY,
  items: [api.taskFor(maria, maria, { start: "15:00" })],
});

/** She ticks it without signal, and it goes to a colleague before her phone can send that. */
async function claimed(maria, claimant, successor, fields = {}) {
  const task = await api.assign(maria, claimant, fields);
  api.clock.advance(MINUTE_MS);
  const completedAt = toInstant(api.clock.now());
  api.clock.advance(MINUTE_MS);
  await handOver(maria, task, successor);
  await api.call(claimant, `POST /tasks/${task.id}/complete`, { completedAt, note: "All done" });
  return task;
}

/** The task of a new shared list, which the first of these people has completed. */
async function tickedBy(maria, people) {
  await api.ok(maria, "POST /routines", routineFor(maria, people, "anyone"));
  const [task] = (await api.ok(people[0], "GET /shared-tasks")).tasks;
  await api.complete(people[0], task);
  return task;
}

describe("a task's group", () => {
  test("is the one named, or its person's only one of those that the author oversees", async () => {
    const { maria, nora, ana, dora, eve, north, south } = await createSites(api);
    const groupOf = async (author, person, fields?) =>
      (await api.ok(author, "POST /tasks", api.taskFor(maria, person, fields))).groupId;

    expect(await groupOf(maria, ana)).toBe(north.id);
    expect(await groupOf(maria, dora)).toBe(null);
    expect(await groupOf(maria, eve)).toBe(null);
    expect(await groupOf(nora, dora)).toBe(north.id);
    expect(await groupOf(nora, ana, { groupId: null })).toBe(null);
    expect(await groupOf(maria, ana, { groupId: south.id })).toBe(south.id);
  });

  test("is a live one of this company, but a deleted group's task can still be edited", async () => {
    const { maria, ana, north } = await createSites(api);
    const foreign = await api.ok(await api.createCompany(), "POST /groups", { name: "Theirs" });
    const task = await api.assign(maria, ana);
    await api.ok(maria, `DELETE /groups/${north.id}`);
    const plain = await api.assign(maria, ana);

    for (const groupId of [north.id, foreign.id]) {
      expect(await tries(maria, "POST /tasks", api.taskFor(maria, ana, { groupId }))).toBe(
        "404 not_found",
      );
      expect(await tries(maria, `PATCH /tasks/${plain.id}`, { groupId })).toBe("404 not_found");
    }
    const edit = { groupId: north.id, points: 5 };
    expect(await api.ok(maria, `PATCH /tasks/${task.id}`, edit)).toMatchObject(edit);
  });

  test("stays through a hand-over, on the miss that is left behind, and through an Undo", async () => {
    const { maria, ana, carl, north } = await createSites(api);
    const task = await api.assign(maria, ana);
    const ofNorth = [{ groupId: north.id }];
    api.clock.advance(DAY_MS);

    await api.ok(maria, "PATCH /tasks/batch", { ids: [task.id], assigneeId: carl.userId });
    expect(await tasksOn(ana)).toMatchObject([{ groupId: north.id, handedOnAs: task.id }]);
    expect(await tasksOn(carl, TOMORROW)).toMatchObject(ofNorth);
    expect((await api.ok(maria, "POST /tasks/batch/undo", { ids: [task.id] })).tasks).toMatchObject(
      ofNorth,
    );
  });

  test("changes without rewriting the task, and the history names what each reader may know", async () => {
    const { maria, nora, ana, south } = await createSites(api);
    const task = await api.assign(maria, ana);
    await api.ok(maria, `PATCH /tasks/${task.id}`, { groupId: south.id });
    await api.ok(maria, `PATCH /tasks/${task.id}`, { groupId: null });
    await api.complete(ana, task, {
      completedAt: task.givenAt,
      seen: { title: task.title, date: TODAY },
    });

    const changes = async (reader) =>
      (await historyOf(reader, task)).flatMap((event) => event.changes?.group ?? []);
    expect(await changes(maria)).toEqual([
      { from: "North", to: "South" },
      { from: "South", to: null },
    ]);
    expect(await changes(nora)).toEqual([
      { from: "North", to: "" },
      { from: "", to: null },
    ]);
  });
});

describe("a lead", () => {
  test("does a manager's day for her group", async () => {
    const { maria, nora, ana, ben } = await createSites(api);
    const rooms = ["1", "2", "3"].map((title) =>
      api.taskFor(maria, ana, { title, needsCheck: true }),
    );
    const [done, flagged, spare] = (await api.ok(nora, "POST /tasks/batch", { tasks: rooms }))
      .tasks;

    await api.complete(ana, done);
    await api.ok(nora, `POST /tasks/${done.id}/check`, { passed: true });
    await api.ok(ana, `POST /tasks/${flagged.id}/flag`, { reason: "no_access", note: "Locked" });
    await api.ok(nora, `DELETE /tasks/${flagged.id}/flag`);
    await api.ok(nora, `POST /tasks/${flagged.id}/excuse`, {});
    await api.ok(nora, `POST /tasks/${flagged.id}/reopen`, {});
    await handOver(nora, flagged, ben);
    await api.ok(nora, `DELETE /tasks/${spare.id}`);

    expect(await tasksOn(ana)).toMatchObject([
      { assignerName: "Nora", check: { userName: "Nora" } },
    ]);
    expect(await tasksOn(ben)).toMatchObject([{ id: flagged.id, status: "assigned" }]);
    expect((await historyOf(nora, flagged))[1]).toMatchObject({ kind: "flagged", note: "Locked" });
  });

  test("reads another group's task on her person's day, and cannot change it", async () => {
    const { maria, nora, dora, south } = await createSites(api);
    const task = await api.assign(maria, dora, { groupId: south.id });

    expect(await tries(nora, `GET /tasks/${task.id}`)).toBe("200");
    expect(await tries(nora, `DELETE /tasks/${task.id}`)).toBe("404 not_found");
    const again = await api.ok(nora, "POST /tasks/batch", {
      tasks: [api.taskFor(maria, dora)],
      skipExisting: true,
    });
    expect(again.existing).toEqual([]);
    expect(await tries(nora, "POST /tasks", api.taskFor(maria, dora, { id: task.id }))).toBe(
      "409 id_taken",
    );
  });

  test("changes part of a day, and the whole day is counted", async () => {
    const { maria, nora, dora, north, south } = await createSites(api);
    const inGroup = ({ id }) => api.assign(maria, dora, { groupId: id });
    const [done, excused] = [await inGroup(north), await inGroup(north), await inGroup(south)];
    await api.complete(dora, done);
    await api.ok(nora, `POST /tasks/${excused.id}/excuse`, {});

    expect(await api.rows("select tasks, completed, bonus_points from day_tallies")).toEqual([
      { tasks: 2, completed: 1, bonus_points: 0 },
    ]);
  });

  test("settles her group's task in an outsider's hands, but gives him no work", async () => {
    const { maria, nora, ana, carl, north } = await createSites(api);
    const task = await claimed(maria, carl, ana, { groupId: north.id });
    const ids = [task.id];

    expect((await api.ok(nora, `GET /tasks/${task.id}`)).flag.note).toBe("All done");
    expect(await tries(nora, `PATCH /tasks/${task.id}`, { assigneeId: carl.userId })).toBe(
      "404 not_found",
    );
    expect((await api.ok(nora, "POST /tasks/settle", settling("credit", task))).settled).toEqual(
      ids,
    );
    await api.ok(nora, `POST /tasks/${task.id}/reopen`, {});
    expect(await tries(nora, `PATCH /tasks/${task.id}`, { groupId: null })).toBe(
      "400 invalid_request",
    );

    await api.ok(nora, "PATCH /tasks/batch", { ids, assigneeId: ana.userId });
    await api.ok(nora, "POST /tasks/batch/undo", { ids });
    expect(await tasksOn(carl)).toMatchObject([{ id: task.id, status: "assigned" }]);
  });

  test("reopens her person's shared task, though its list belongs to no group", async () => {
    const { maria, nora, ana, carl } = await createSites(api);
    const task = await tickedBy(maria, [ana, carl]);
    expect(await api.ok(nora, `POST /tasks/${task.id}/reopen`, {})).toMatchObject({
      groupId: null,
      status: "assigned",
    });
    expect(await tries(nora, `DELETE /tasks/${task.id}`)).toBe("404 not_found");
  });

  test("is told who deleted her group's task meanwhile", async () => {
    const { maria, nora, ana } = await createSites(api);
    const task = await api.assign(maria, ana);
    await api.ok(maria, `DELETE /tasks/${task.id}`);
    const { meanwhile } = await api.ok(nora, "POST /tasks/settle", settling("excuse", task));
    expect(meanwhile).toMatchObject([{ event: { kind: "deleted", actorName: "Maria" } }]);
  });

  test("cannot undo what has left her scope since", async () => {
    const { maria, nora, ana, ben, north, south, setPeople, setLeads } = await createSites(api);
    const moved = await api.assign(maria, ana, { groupId: null });
    const deleted = await api.assign(maria, ana);
    await api.ok(nora, "PATCH /tasks/batch", { ids: [moved.id], assigneeId: ben.userId });
    await api.ok(nora, "POST /tasks/batch/delete", { ids: [deleted.id] });
    const undo = ({ id }) => api.ok(nora, "POST /tasks/batch/undo", { ids: [id] });

    await setPeople(north, [ana]);
    expect(await undo(moved)).toEqual({ tasks: [], skipped: [moved.id] });
    await setLeads(south, [nora]);
    await setLeads(north, []);
    expect(await undo(deleted)).toEqual({ tasks: [], skipped: [deleted.id] });
    expect(await tasksOn(ana)).toEqual([]);
  });

  test("imports for her people only, and learns nothing of anyone else's name or tasks", async () => {
    const { maria, nora, carl, dora, north, south } = await createSites(api);
    await api.hire(maria, "Ana");
    const typeName = maria.taskTypes[0].name;
    const fileFor = (...names) =>
      [
        "assignee,title,date,start,minutes,points,type",
        ...names.map((name) => `${name},Mop,${TODAY},10:00,30,5,${typeName}`),
      ].join("\n");
    const [souths] = (
      await api.ok(maria, `POST /tasks/import?save=true&groupId=${south.id}`, fileFor("Dora"))
    ).tasks;
    await api.ok(maria, `PATCH /tasks/${souths.id}`, { points: 6 });

    const preview = await api.ok(
      nora,
      "POST /tasks/import",
      fileFor("Ana", "Dora", "Carl", carl.email, "Nora"),
    );
    expect(preview.tasks.map((task) => task.assigneeName)).toEqual(["Ana", "Dora"]);
    expect(preview.errors.map(({ phrase }) => phrase.code)).toEqual([
      "importFault.noMember",
      "importFault.noMember",
      "refusal.leadsOwnWork",
    ]);

    for (const _ of [1, 2]) await api.ok(nora, "POST /tasks/import?save=true", fileFor("Dora"));
    expect((await tasksOn(dora)).map((task) => task.groupId).sort()).toEqual(
      [north.id, south.id].sort(),
    );
    await api.ok(maria, "POST /tasks/import?save=true&groupId=none", fileFor("Carl"));
    expect(await tasksOn(carl)).toMatchObject([{ groupId: null }]);
  });

  test("checks the only manager's work in her group, so that manager may not", async () => {
    const { maria, nora, north } = await createSites(api);
    const [atNorth, elsewhere] = [
      await api.assign(maria, maria, { needsCheck: true, groupId: north.id }),
      await api.assign(maria, maria, { needsCheck: true }),
    ];
    for (const task of [atNorth, elsewhere]) await api.complete(maria, task);
    const pass = (checker, { id }) => tries(checker, `POST /tasks/${id}/check`, { passed: true });

    expect((await api.ok(maria, "GET /board")).leftToOthers).toEqual([atNorth.id]);
    expect(await pass(maria, atNorth)).toBe(OWN_WORK);
    expect(await pass(maria, elsewhere)).toBe("200");
    expect(await pass(nora, atNorth)).toBe("200");
  });
});

describe("a lead cannot change her own work", () => {
  async function expectRefused(lead, ...calls) {
    const before = await api.dump("tokens");
    for (const [route, body] of calls) {
      expect([route, await tries(lead, route, body)]).toEqual([route, OWN_WORK]);
    }
    expect(await api.dump("tokens")).toEqual(before);
  }

  test("directly, or among others' tasks", async () => {
    const { maria, nora, ana } = await createSites(api);
    const [own, anas] = [await api.assign(maria, nora), await api.assign(maria, ana)];
    const done = await api.assign(maria, nora, { needsCheck: true });
    await api.complete(nora, done);
    const ids = [anas.id, own.id];

    await expectRefused(
      nora,
      ["POST /tasks", api.taskFor(maria, nora, { points: 100 })],
      ["POST /tasks/batch", { tasks: [api.taskFor(maria, ana), api.taskFor(maria, nora)] }],
      [`PATCH /tasks/${own.id}`, { points: 100 }],
      [`PATCH /tasks/${own.id}`, { assigneeId: ana.userId }],
      [`PATCH /tasks/${anas.id}`, { assigneeId: nora.userId }],
      [`DELETE /tasks/${own.id}`],
      [`POST /tasks/${own.id}/excuse`, {}],
      [`POST /tasks/${done.id}/reopen`, {}],
      [`POST /tasks/${done.id}/check`, { passed: true }],
      ["PATCH /tasks/batch", { ids, date: TOMORROW }],
      ["POST /tasks/batch/delete", { ids }],
      ["POST /tasks/settle", settling("excuse", anas, own)],
    );
  });

  test("outside her groups, though she flags and completes it as anyone does", async () => {
    const { maria, eve, north, setLeads } = await createSites(api);
    await setLeads(north, [eve]);
    const own = await api.assign(maria, eve);
    await expectRefused(eve, ["POST /tasks", api.taskFor(maria, eve)], [`DELETE /tasks/${own.id}`]);

    await api.ok(eve, `POST /tasks/${own.id}/flag`, { reason: "no_access" });
    await api.ok(eve, `DELETE /tasks/${own.id}/flag`);
    await api.complete(eve, own);
    const kinds = (await historyOf(eve, own)).map(({ kind }) => kind);
    expect(kinds).toEqual(["assigned", "flagged", "flag_withdrawn", "completed"]);
  });

  test("by way of her claim on a colleague's task", async () => {
    const { maria, nora, ana } = await createSites(api);
    const task = await claimed(maria, nora, ana);
    await expectRefused(
      nora,
      ["POST /tasks/settle", settling("credit", task)],
      [`PATCH /tasks/${task.id}`, { points: 100 }],
    );
  });

  test("by a credit that would take her miss away", async () => {
    const { maria, nora, ana, ben } = await createSites(api);
    const task = await claimed(maria, ana, nora);
    api.clock.advance(DAY_MS);
    await handOver(maria, task, ben);
    const [miss] = await tasksOn(nora);

    await expectRefused(
      nora,
      ["POST /tasks/settle", settling("credit", task)],
      [`POST /tasks/${miss.id}/excuse`, {}],
    );
    await api.ok(maria, "POST /tasks/settle", settling("credit", task));
    expect(await tasksOn(nora)).toEqual([]);
  });

  test("by reopening a shared task that she completed", async () => {
    const { maria, nora, ana } = await createSites(api);
    const task = await tickedBy(maria, [nora, ana]);
    await expectRefused(nora, [`POST /tasks/${task.id}/reopen`, {}]);
  });

  test("by undoing what she did as a manager", async () => {
    const { maria, nora, ana } = await createSites(api);
    const ids = [(await api.assign(maria, nora)).id];
    await api.ok(maria, `PATCH /team/${nora.userId}`, { role: "manager" });
    await api.ok(nora, "PATCH /tasks/batch", { ids, assigneeId: ana.userId });
    await api.ok(maria, `PATCH /team/${nora.userId}`, { role: "employee" });
    await expectRefused(nora, ["POST /tasks/batch/undo", { ids }]);
  });

  test("by an Undo after which a routine would pass the task to her", async () => {
    const { maria, nora, ana } = await createSites(api);
    await api.ok(maria, "POST /routines", routineFor(maria, [ana, nora], "first"));
    const ids = (await tasksOn(ana)).map(({ id }) => id);
    await api.ok(nora, "POST /tasks/batch/delete", { ids });
    await api.ok(maria, "PUT /rota", { days: [{ userId: ana.userId, date: TODAY, away: true }] });
    await expectRefused(nora, ["POST /tasks/batch/undo", { ids }]);
  });
});

test("the single save holds a decision that thinks of no scope to the lead's", async () => {
  const { maria, nora, ana, carl, dora, north, south } = await createSites(api);
  const hers = await api.assign(maria, ana);
  const others = [
    await api.assign(maria, carl),
    await api.assign(maria, dora, { groupId: south.id }),
  ];
  const member = { companyId: maria.company.id, userId: nora.userId };
  const author = {
    ...member,
    zone: "UTC",
    scope: { ...member, role: "employee", leadGroupIds: [north.id] },
  };
  const extent = { taskIds: [hers, ...others].map(({ id }) => id) };
  const save = (fields) =>
    changeTasks({ database: api.database, clock: api.clock.now }, author, extent, (ledger) => {
      expect([...ledger.tasks.keys()]).toEqual([hers.id]);
      expect([...ledger.members.keys()].sort()).toEqual([ana.userId, dora.userId].sort());
      const task = { ...ledger.tasks.get(hers.id), ...fields };
      return [{ taskId: task.id, task, event: { kind: "edited" } }];
    });

  await expect(save({ assigneeId: carl.userId })).rejects.toMatchObject({ code: "not_found" });
  await expect(save({ assigneeId: nora.userId })).rejects.toMatchObject({ code: "own_work" });
  await expect(save({ groupId: south.id })).rejects.toMatchObject({ code: "invalid_request" });
  await expect(save({ id: others[1].id })).rejects.toMatchObject({ code: "id_taken" });
  expect([...(await save({ points: 5 })).after.tasks.keys()]).toEqual([hers.id]);
});
