import assert from "node:assert/strict";

const WRITES = {
  edit: ["PATCH", ""],
  delete: ["DELETE", ""],
  reopen: ["POST", "/reopen"],
  excuse: ["POST", "/excuse"],
  dismiss: ["DELETE", "/flag"],
  pass: ["POST", "/check"],
  sendBack: ["POST", "/check"],
};

/** What the manager does to one task. Her screen shows each task as she last saw it, which may be long ago. */
export function createManagerSteps({ world, record, witness, asked, dice, people }) {
  const onHerScreen = new Map();
  let wordings = 0;
  const { asManager, dateIn } = witness;

  async function assign(fields = {}) {
    const overnight = dice.chance(0.3);
    const { status, body } = await asManager({ kind: "assign" }, "POST /tasks", {
      id: world.newId(),
      assigneeId: dice.pick(people).userId,
      title: `Task ${++wordings}`,
      typeId: dice.pick(world.maria.taskTypes).id,
      // Last night's can be given until noon.
      date: dateIn(dice.pick([overnight ? -1 : 0, 0, 0, 1])),
      start: dice.pick(["02:00", "09:00", "23:40"]),
      overnight,
      durationMin: 30,
      points: dice.pick([0, 5, 20, 100]),
      ...asked.forNewWork(),
      ...fields,
    });
    if (status === 201) onHerScreen.set(body.id, body);
  }

  /** Most often a task that the employee has tapped, since that is where the races are. */
  const anyTaskId = () =>
    (dice.chance(0.6) && dice.pick([record.taps, record.taps, record.flagTaps]).at(-1)?.seen.id) ||
    dice.pick([...record.tasks.keys()]);

  async function lookAt(id: string) {
    const { status, body } = await world.call(world.maria, `GET /tasks/${id}`);
    if (status !== 200) return undefined;
    onHerScreen.set(id, body.excuse ? { ...body, status: "excused" } : body);
    return onHerScreen.get(id);
  }

  async function write(kind: keyof typeof WRITES, change = {}, id = anyTaskId()) {
    const [method, suffix] = WRITES[kind];
    const seenEarlier = onHerScreen.get(id);
    const actual = id && (await lookAt(id));
    if (!actual || (kind === "dismiss" && !actual.flag)) return;

    const shown = (dice.chance(0.35) && seenEarlier) || actual;
    const seen = { seenStatus: shown.status, seenUpdatedAt: shown.updatedAt };
    const deed = { kind, ids: [id] };
    const { status, body } = await (method === "DELETE"
      ? asManager(deed, `DELETE /tasks/${id}${suffix}?${new URLSearchParams(seen)}`)
      : asManager(deed, `${method} /tasks/${id}${suffix}`, { ...change, ...seen }));

    const isStale = shown.status !== actual.status || shown.updatedAt !== actual.updatedAt;
    if (isStale) record.counts.staleWrites++;
    // A write that asks for what is already so may pass, as the repeat of one whose answer was lost.
    const changedNothing =
      status === 409 ||
      (kind === "excuse" && actual.status === "excused") ||
      (status === 200 && body.updatedAt === actual.updatedAt);
    assert(
      isStale ? changedNothing : body?.error?.reason !== "stale",
      `Stale: a write to ${actual.title} got ${status}, from a screen that was ${isStale ? "old" : "current"}`,
    );
    if (status === 200) onHerScreen.set(id, body);
    return status;
  }

  /** Most often of work that waits for it. */
  async function check(passed: boolean) {
    const done = record.server.tasks.filter((task) => task.needsCheck && task.completedAt);
    const id = dice.chance(0.8) ? dice.pick(done)?.id : undefined;
    const verdict = { passed, note: `Check ${++wordings}` };
    const status = await write(passed ? "pass" : "sendBack", verdict, id);
    if (status === 200) record.counts[passed ? "passed" : "sentBack"]++;
  }

  /** Her screen may still show one that is closed. */
  const anyProblem = () => dice.pick(record.problems);

  async function closeProblem() {
    const problem = anyProblem();
    if (!problem) return;
    record.closedIds.add(problem.id);
    await asManager({ kind: "closeProblem" }, `POST /problems/${problem.id}/close`, {});
  }

  async function assignRepair() {
    const problem = anyProblem();
    if (!problem) return;
    const id = world.newId();
    record.repairs.set(id, problem.id);
    await assign({ id, problemId: problem.id, date: dateIn(0) });
  }

  /** From Day, where an excused task stays. */
  async function reopenExcused() {
    const excused = dice.pick(
      record.server.tasks.filter(({ status, handedOnAs }) => status === "excused" && !handedOnAs),
    );
    if (!excused) return;
    const deed = { kind: "reopen", ids: [excused.id] };
    const { status, body: task } = await asManager(deed, `POST /tasks/${excused.id}/reopen`, {
      seenStatus: "excused",
    });
    if (task.error?.code === "member_removed") return;
    assert.equal(status, 200, `The excused ${excused.title} could not be reopened`);
    onHerScreen.set(task.id, task);
  }

  const edit = (change) => write("edit", change);
  return {
    assign,
    assignForToday: () => assign({ date: dateIn(0) }),
    look: () => lookAt(anyTaskId()),
    reassign: () => edit({ assigneeId: dice.pick(people.slice(2)).userId }),
    move: () => edit({ date: dateIn(dice.pick([0, 0, 1, 7])) }),
    postpone: () => edit({ date: dateIn(1) }),
    rewrite: (id?) =>
      write("edit", { [dice.pick(["title", "description"])]: `Wording ${++wordings}` }, id),
    changeSteps: (id = anyTaskId()) =>
      write("edit", { steps: asked.changeSteps(record.tasks.get(id)?.steps) }, id),
    askForMore: () => edit({ [dice.pick(["notBefore", "needsCheck"])]: true }),
    pass: () => check(true),
    sendBack: () => check(false),
    closeProblem,
    assignRepair,
    changePoints: () => edit({ points: dice.below(100) }),
    remove: (id?) => write("delete", {}, id),
    reopen: () => write("reopen"),
    excuse: () => write("excuse"),
    dismissFlag: () =>
      write("dismiss", {}, dice.pick(record.server.tasks.filter(({ flag }) => flag))?.id),
    reopenExcused,
  };
}
