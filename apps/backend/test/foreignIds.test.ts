import { expect, test } from "vitest";

import { createHotel, TODAY } from "../feature/routine/test/hotel";
import { outcome, suiteBackend } from "./suiteBackend";

const api = await suiteBackend();

test("another company's ids in a body change nothing and show nothing", async () => {
  const [ours, theirs] = [await createHotel(api), await createHotel(api)];
  const { maria, ana } = ours;
  const ownTask = await api.assign(maria, ana);
  const ownRoutine = await ours.save([ana]);
  const { id } = await api.assign(theirs.maria, theirs.ana, { title: "Their secret" });
  const routine = await theirs.save([theirs.ana], { name: "Their secret" });
  await api.ok(theirs.maria, `POST /routines/${routine.id}/cover`, {
    date: TODAY,
    assigneeId: theirs.ben.userId,
  });
  const assigneeId = theirs.ana.userId;
  const typeId = theirs.maria.taskTypes[0].id;
  const before = await api.dump();

  const calls = [
    ["POST /tasks/batch", { tasks: [api.taskFor(maria, theirs.ana)] }, "404 not_found"],
    ["POST /tasks/batch", { tasks: [api.taskFor(maria, ana, { typeId })] }, "404 not_found"],
    ["POST /tasks/batch", { tasks: [api.taskFor(maria, ana, { id })] }, "409 id_taken"],
    ["PATCH /tasks/batch", { ids: [id], assigneeId: ana.userId }, "200"],
    ["PATCH /tasks/batch", { tasks: [{ id: ownTask.id, assigneeId }] }, "404 not_found"],
    ["POST /tasks/batch/delete", { ids: [id] }, "200"],
    ["POST /tasks/batch/undo", { ids: [id] }, "200"],
    ["POST /tasks/settle", { action: "excuse", tasks: [{ id }] }, "200"],
    ["PUT /rota", { days: [{ userId: assigneeId, date: TODAY, away: true }] }, "404 not_found"],
    ["POST /routines", ours.routineFor([theirs.ana]), "404 not_found"],
    ["POST /routines", ours.routineFor([ana], { id: routine.id }), "409 id_taken"],
    ["POST /routines/preview", ours.routineFor([theirs.ana], { id: routine.id }), "200"],
    [`PATCH /routines/${ownRoutine.id}`, { assigneeIds: [assigneeId] }, "404 not_found"],
    [`PATCH /routines/${ownRoutine.id}`, { items: ours.rooms(1, { typeId }) }, "404 not_found"],
    [`POST /routines/${ownRoutine.id}/cover`, { date: TODAY, assigneeId }, "404 not_found"],
  ];
  for (const [route, body, expected] of calls) {
    const answer = await api.call(maria, route, body);
    expect([route, outcome(answer)]).toEqual([route, expected]);
    for (const secret of ["Their secret", assigneeId, theirs.ben.userId]) {
      expect(JSON.stringify(answer.body)).not.toContain(secret);
    }
  }

  expect(await api.dump()).toEqual(before);
});
