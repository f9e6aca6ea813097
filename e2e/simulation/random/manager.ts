import assert from "node:assert/strict";

import { addDays } from "@shiftpoints/rules";

/** What the manager does. Her screen shows each task as she last saw it, which may be long ago. */
export function createManagerSteps({ world, record, dice, people }) {
  const onHerScreen = new Map();
  let wordings = 0;
  const call = (route: string, body?) => world.call(world.maria, route, body);

  async function assign() {
    const overnight = dice.chance(0.3);
    const { status, body } = await call("POST /tasks", {
      id: world.newId(),
      assigneeId: dice.pick(people).userId,
      title: `Task ${++wordings}`,
      typeId: dice.pick(world.maria.taskTypes).id,
      // Last night's can be given until noon.
      date: addDays(world.today(), dice.pick([overnight ? -1 : 0, 0, 0, 1])),
      start: dice.pick(["02:00", "09:00", "23:40"]),
      overnight,
      durationMin: 30,
      points: dice.pick([0, 5, 20, 100]),
    });
    if (status !== 201) return;
    record.tasks.set(body.id, body);
    onHerScreen.set(body.id, body);
  }

  /** Most often a task that the employee has tapped, since that is where the races are. */
  const anyTaskId = () =>
    (dice.chance(0.6) && dice.pick([record.taps, record.taps, record.flagTaps]).at(-1)?.seen.id) ||
    dice.pick([...record.tasks.keys()]);

  async function lookAt(id: string) {
    const { status, body } = await call(`GET /tasks/${id}`);
    if (status === 200) onHerScreen.set(id, body);
    return status === 200 ? body : undefined;
  }

  async function write(method: string, suffix: string, change = {}, id = anyTaskId()) {
    const seenEarlier = onHerScreen.get(id);
    const actual = id && (await lookAt(id));
    if (!actual || (suffix === "/flag" && !actual.flag)) return;

    const shown = dice.chance(0.35) ? seenEarlier : actual;
    const seen = { seenStatus: shown.status, seenUpdatedAt: shown.updatedAt };
    const { status, body } = await (method === "DELETE"
      ? call(`DELETE /tasks/${id}${suffix}?${new URLSearchParams(seen)}`)
      : call(`${method} /tasks/${id}${suffix}`, { ...change, ...seen }));

    const isStale = shown.status !== actual.status || shown.updatedAt !== actual.updatedAt;
    if (isStale) record.counts.staleWrites++;
    assert(status < 500, `The server failed on a ${method} of ${actual.title}`);
    // A write that asks for what is already so may pass, as the repeat of one whose answer was lost.
    const changedNothing =
      status === 409 || (status === 200 && body.updatedAt === actual.updatedAt);
    assert(
      isStale ? changedNothing : body?.error?.reason !== "stale",
      `Stale: a write to ${actual.title} got ${status}, from a screen that was ${isStale ? "old" : "current"}`,
    );
    if (status === 204 && suffix) record.noteSettling(actual, suffix === "/excuse");
    else if (status === 204) record.tasks.delete(id);
    if (status !== 200) return;
    record.noteChange(actual, body);
    onHerScreen.set(id, body);
  }

  /** From Day, where an excused task stays. */
  async function reopenExcused() {
    const excused = dice.pick([...record.tasks.values()].filter((task) => task.isExcused));
    if (!excused) return;
    const { status, body: task } = await call(`POST /tasks/${excused.id}/reopen`, {
      seenStatus: "excused",
    });
    if (task.error?.code === "member_removed") return;
    assert.equal(status, 200, `The excused ${excused.title} could not be reopened`);
    record.noteChange({ completedAt: null }, task);
    onHerScreen.set(task.id, task);
  }

  const edit = (change) => write("PATCH", "", change);
  return {
    assign,
    look: () => lookAt(anyTaskId()),
    reassign: () => edit({ assigneeId: dice.pick(people.slice(2)).userId }),
    move: () => edit({ date: addDays(world.today(), dice.pick([0, 0, 1, 7])) }),
    postpone: () => edit({ date: addDays(world.today(), 1) }),
    rewrite: () => edit({ [dice.pick(["title", "description"])]: `Wording ${++wordings}` }),
    changePoints: () => edit({ points: dice.below(100) }),
    remove: () => write("DELETE", ""),
    reopen: () => write("POST", "/reopen"),
    excuse: () => write("POST", "/excuse"),
    dismissFlag: () => write("DELETE", "/flag", {}, dice.pick(record.flagTaps)?.seen.id),
    reopenExcused,
  };
}
