import { randomUUID } from "node:crypto";

import { PHOTO_STEP, workWithPhoto } from "../feature/taskPhoto/test/photoKit";
import { createWorld } from "./routeTable";

/** Every text of the other group's holds this word. */
export const MARK = "Secret";

/** Another group of the same company, and someone in no group, with records of every kind. */
async function createOthers({ api, manager }) {
  const hire = (name) => api.hire(manager, `${MARK} ${name}`, `${MARK}.${name}@example.com`);
  const [sam, carl, gone, eve] = [
    await hire("Sam"),
    await hire("Carl"),
    await hire("Gus"),
    await hire("Eve"),
  ];
  const group = await api.ok(manager, "POST /groups", {
    name: MARK,
    memberIds: [carl.userId, gone.userId],
    leadIds: [sam.userId],
  });
  const assign = (person, fields = {}) => api.assign(manager, person, { title: MARK, ...fields });

  const flagged = await assign(carl);
  await api.ok(carl, `POST /tasks/${flagged.id}/flag`, { reason: "broken", note: MARK });
  const photo = await workWithPhoto(api, manager, carl, { title: MARK, needsCheck: true });
  const deleted = await assign(carl);
  await api.ok(sam, "POST /tasks/batch/delete", { ids: [deleted.id] });
  const ungrouped = await assign(eve);
  await assign(gone);
  await api.ok(manager, `PATCH /team/${gone.userId}`, { active: false });
  const problem = await api.ok(carl, "POST /problems", { text: MARK, photoIds: [photo.id] });

  const saveRoutine = (mode) =>
    api.ok(manager, "POST /routines", {
      name: MARK,
      groupId: group.id,
      mode,
      repeat: { weekdays: [3] },
      from: flagged.date,
      items: [api.taskFor(manager, carl, { id: randomUUID(), title: MARK, start: "15:00" })],
    });
  const routine = await saveRoutine("first");
  await saveRoutine("anyone");
  const [shared] = (await api.ok(carl, "GET /shared-tasks")).tasks;

  return {
    member: [carl, gone, eve].map(({ userId }) => userId),
    group: [group.id],
    task: [flagged, photo.task, deleted, ungrouped, shared].map(({ id }) => id),
    problem: [problem.id],
    routine: [routine.id],
    item: [routine.items[0].id],
    photo: [photo.id],
  };
}

/** The route table's world, all of which a lead oversees, beside the ids of what she does not. */
export async function createLeadsWorld(api) {
  const world = await createWorld(api);
  const { manager, employee, added } = world;
  const lead = await api.hire(manager, "Nora");
  const group = await api.ok(manager, `PATCH /groups/${world.group.id}`, {
    memberIds: [manager, employee, added].map(({ userId }) => userId),
    leadIds: [lead.userId],
  });
  return {
    ...world,
    lead,
    group,
    routine: await api.ok(manager, `PATCH /routines/${world.routine.id}`, { groupId: group.id }),
    ownTask: await api.assign(manager, lead, PHOTO_STEP),
    othersIds: await createOthers(world),
  };
}
