import assert from "node:assert/strict";

import { flagsOn } from "./days";

const EVERY_DAY = { weekdays: [1, 2, 3, 4, 5, 6, 7] };

/** What the manager does to many tasks at once: routines, the rota, batches, Team and the board. */
export function createPlannerSteps({ world, record, witness, asked, dice, people }) {
  const { ana, ben } = world;
  const { asManager, dateIn } = witness;
  const absences = [];
  const pausedRoutines = [];
  let titles = 0;

  const newItem = () => ({
    title: `Room ${++titles}`,
    typeId: dice.pick(world.maria.taskTypes).id,
    start: dice.pick(["09:00", "16:00", "23:20"]),
    durationMin: 30,
    points: dice.pick([0, 5, 20]),
    ...asked.forNewWork(),
  });

  /** For a write that nothing can stand in the way of, so that a step never does nothing unnoticed. */
  async function save(deed, route: string, body?) {
    const answer = await asManager(deed, route, body);
    assert(answer.status < 300, `"${deed.kind}" was refused: ${answer.body?.error?.message}`);
    return answer.body;
  }

  const membersAmong = (list) =>
    list.map(({ userId }) => userId).filter((userId) => !record.removedIds.has(userId));

  async function addRoutine() {
    const assigneeIds = membersAmong(dice.pick([[ana], [ana, ben], [ana, ben], [ben, ana]]));
    if (assigneeIds.length === 0) return;
    const routine = { id: world.newId(), mode: dice.pick(["first", "first", "each"]) };
    record.routines.push(routine);
    await save({ kind: "addRoutine" }, "POST /routines", {
      ...routine,
      name: `Routine ${record.routines.length}`,
      assigneeIds,
      repeat: EVERY_DAY,
      from: dateIn(0),
      until: dateIn(2),
      overnight: dice.chance(0.25),
      items: Array.from({ length: 2 + dice.below(2) }, newItem),
    });
  }

  async function editRoutine() {
    const { id } = dice.pick(record.routines);
    const { items, assigneeIds } = await world.ok(world.maria, `GET /routines/${id}`);
    const change = dice.pick([
      { items: [...items, newItem()] },
      { items: items.map((item) => ({ ...item, points: dice.below(100) })) },
      { assigneeIds: assigneeIds.toReversed() },
      { assigneeIds: [dice.pick(people).userId] },
    ]);
    await asManager({ kind: "editRoutine" }, `PATCH /routines/${id}`, change);
  }

  async function changeRoutineSteps() {
    const { id } = dice.pick(record.routines);
    const { items } = await world.ok(world.maria, `GET /routines/${id}`);
    await asManager({ kind: "editRoutine" }, `PATCH /routines/${id}`, {
      items: items.map((item) => ({ ...item, steps: asked.changeSteps(item.steps) })),
    });
  }

  async function pause() {
    const { id } = dice.pick(record.routines);
    pausedRoutines.push(id);
    await asManager({ kind: "pause" }, `PATCH /routines/${id}`, { paused: true });
  }

  async function resume() {
    const id = pausedRoutines.pop();
    if (id) await asManager({ kind: "resume" }, `PATCH /routines/${id}`, { paused: false });
  }

  async function markAway({ userId } = dice.pick(people)) {
    const day = { userId, date: dateIn(dice.pick([0, 0, 0, 1])) };
    absences.push(day);
    await asManager({ kind: "markAway" }, "PUT /rota", { days: [{ ...day, away: true }] });
  }

  async function markBack() {
    const day = absences.pop();
    if (!day) return;
    await asManager({ kind: "markBack" }, "PUT /rota", { days: [{ ...day, away: false }] });
  }

  const cover = () =>
    asManager({ kind: "cover" }, `POST /routines/${dice.pick(record.routines).id}/cover`, {
      date: dateIn(0),
      assigneeId: dice.pick([ana, ben]).userId,
    });

  function assignBatch() {
    const tasks = [ana, ana, ben].map(({ userId }) => ({
      ...newItem(),
      id: world.newId(),
      assigneeId: userId,
      date: dateIn(0),
    }));
    return asManager({ kind: "assign" }, "POST /tasks/batch", { tasks });
  }

  /** "Select tasks" on one member's Day: most often the day that was last worked on. */
  function selectTasks() {
    const days = record.server.days.filter(({ tasks }) => tasks.length > 0);
    const lastTapped = ({ tasks }) => tasks.some(({ id }) => id === record.taps.at(-1)?.seen.id);
    const day = (dice.chance(0.6) && days.find(lastTapped)) || dice.pick(days);
    return (day?.tasks ?? []).filter(() => dice.chance(0.7)).map(({ id }) => id);
  }

  function changeBatch() {
    const ids = selectTasks();
    const change = dice.pick([
      { assigneeId: ana.userId },
      { assigneeId: ben.userId },
      { date: dateIn(dice.below(2)) },
    ]);
    return asManager({ kind: "edit", ids }, "PATCH /tasks/batch", { ids, ...change });
  }

  function deleteBatch() {
    const ids = selectTasks();
    return save({ kind: "delete", ids }, "POST /tasks/batch/delete", { ids });
  }

  /** One tap for all that one person says she did. */
  async function credit() {
    const { flagged } = await world.ok(world.maria, "GET /board");
    const claims = flagged
      .flatMap((task) => flagsOn(task).map((flag) => ({ id: task.id, flag })))
      .filter(({ flag }) => flag.reason === "did_it");
    const userId = dice.pick(claims)?.flag.userId;
    if (!userId) return;
    const hers = claims.filter(({ flag }) => flag.userId === userId);
    const ids = hers.map(({ id }) => id);
    const { settled } = await save({ kind: "credit", ids, userId }, "POST /tasks/settle", {
      action: "credit",
      tasks: hers,
    });
    record.credited.push(...hers.filter(({ id }) => settled.includes(id)));
  }

  async function setActive({ userId }, active: boolean) {
    if (active !== record.removedIds.has(userId)) return;
    if (active) record.removedIds.delete(userId);
    else record.removedIds.add(userId);
    const kind = active ? "restoreMember" : "removeMember";
    await save({ kind, userId }, `PATCH /team/${userId}`, { active });
  }

  return {
    absences,
    pausedRoutines,
    addRoutine,
    editRoutine,
    changeRoutineSteps,
    pause,
    resume,
    markAway,
    markBack,
    cover,
    assignBatch,
    changeBatch,
    deleteBatch,
    credit,
    removeMember: (person) => setActive(person, false),
    restoreMember: (person) => setActive(person, true),
  };
}
