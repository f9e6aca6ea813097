import { DAY_MS, HOUR_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";

const api = await suiteBackend();

/** Tomorrow for an open task, and for a miss today, where reassigning puts it too. */
const NEXT_DAY = "2027-01-07";

/** Maria and Omar both have one of Ana's tasks on their screens. */
async function bothLookAt({ isFlagged, isMissed }) {
  const { maria, ana } = await api.team();
  const [omar, ben] = [await api.hire(maria, "Omar"), await api.hire(maria, "Ben")];
  await api.ok(maria, `PATCH /team/${omar.userId}`, { role: "manager" });
  const { id } = await api.assign(maria, ana);
  if (isFlagged) await api.ok(ana, `POST /tasks/${id}/flag`, { reason: "did_it" });
  api.clock.advance(isMissed ? DAY_MS : HOUR_MS);

  const { status, updatedAt } = await api.ok(maria, `GET /tasks/${id}`);
  const seen = { seenStatus: status, seenUpdatedAt: updatedAt };
  const flag = isFlagged ? { userId: ana.userId, reason: "did_it" } : undefined;
  const settle = (action, reason?) => (manager) =>
    api.ok(manager, "POST /tasks/settle", { action, reason, tasks: [{ id, flag, ...seen }] });
  const change = (fields) => (manager) =>
    api.ok(manager, "PATCH /tasks/batch", { ...fields, tasks: [{ id, ...seen }] });
  const ways = [
    { send: settle("excuse", "Ill"), event: { kind: "excused", note: "Ill" } },
    { send: settle("excuse"), event: { kind: "excused", note: null } },
    { send: settle("reopen", "Again"), event: { kind: "reopened", note: "Again" } },
    { send: settle("reopen"), event: { kind: "reopened", note: null } },
    { send: settle("dismiss"), event: { kind: isFlagged ? "flag_dismissed" : "miss_dismissed" } },
    { send: change({ assigneeId: ben.userId }), event: { changes: { assignee: { to: "Ben" } } } },
    { send: change({ date: NEXT_DAY }), event: { changes: { date: { to: NEXT_DAY } } } },
    ...(isFlagged ? [{ send: settle("credit"), event: { kind: "credited" } }] : []),
  ];
  return { maria, omar, ana, ben, id, seen, ways, settle };
}

test.each([
  ["a flag", { isFlagged: true, isMissed: false }],
  ["a miss", { isFlagged: false, isMissed: true }],
  ["a flagged miss", { isFlagged: true, isMissed: true }],
])(
  "of any two ways to settle %s the first holds, and the second is told of it",
  async (_, state) => {
    const { maria, omar, id, ways } = await bothLookAt(state);
    const restore = await api.snapshot();
    const history = () => api.ok(maria, `GET /tasks/${id}/history`);

    for (const first of ways) {
      await restore();
      expect((await first.send(maria)).skipped).toEqual([]);
      const afterFirst = await history();

      for (const second of ways.filter((way) => way !== first)) {
        expect(await second.send(omar), JSON.stringify([first, second])).toMatchObject({
          skipped: [id],
          meanwhile: [{ taskId: id, event: { ...first.event, actorName: "Maria" } }],
        });
      }
      // Her answer was lost, and she tries again.
      expect((await first.send(maria)).skipped, JSON.stringify(first)).toEqual([]);
      expect(await history()).toEqual(afterFirst);
    }
  },
);

test("the routes for one task refuse the second manager too, and are safe to repeat", async () => {
  const { maria, omar, id, seen, ways } = await bothLookAt({ isFlagged: true, isMissed: false });
  const dismiss = (manager) =>
    api.call(manager, `DELETE /tasks/${id}/flag?${new URLSearchParams(seen)}`);
  const excuse = (manager) =>
    api.call(manager, `POST /tasks/${id}/excuse`, { ...seen, reason: "Closed" });
  const restore = await api.snapshot();

  for (const first of ways.filter(({ event }) => event.kind !== "flag_dismissed")) {
    await restore();
    await first.send(maria);
    for (const send of [dismiss, excuse]) {
      expect(outcome(await send(omar)), JSON.stringify(first)).toBe("409 task_changed");
    }
  }
  for (const send of [dismiss, excuse]) {
    await restore();
    expect([await send(maria), await send(maria)].map(outcome)).toEqual(["204", "204"]);
  }
});

test.each(["dismiss", "credit"])("to %s one flag is no retry for another", async (action) => {
  const { maria, omar, ana, ben, id, seen } = await bothLookAt({
    isFlagged: false,
    isMissed: false,
  });
  await api.ok(maria, `PATCH /tasks/${id}`, { assigneeId: ben.userId });
  await api.call(ana, `POST /tasks/${id}/complete`, { completedAt: seen.seenUpdatedAt });
  const { task } = await api.ok(ben, `POST /tasks/${id}/flag`, { reason: "did_it" });
  const settle = (manager, { userId }) =>
    api.ok(manager, "POST /tasks/settle", {
      action,
      tasks: [{ id, seenUpdatedAt: task.updatedAt, flag: { userId, reason: "did_it" } }],
    });

  expect((await settle(maria, ana)).settled).toEqual([id]);
  expect((await settle(omar, ben)).skipped).toEqual([id]);
});

test("a manager is told that the task was completed, or deleted, before her", async () => {
  const { maria, omar, ana, id, settle } = await bothLookAt({ isFlagged: true, isMissed: false });
  const told = async () => (await settle("credit")(omar)).meanwhile[0].event;
  await api.complete(ana, { id });
  expect(await told()).toMatchObject({ kind: "completed", actorName: "Ana" });

  await api.ok(maria, `POST /tasks/${id}/reopen`);
  await api.ok(maria, `DELETE /tasks/${id}`);
  expect(await told()).toMatchObject({ kind: "deleted", actorName: "Maria" });
  expect(await settle("credit")(await api.createCompany())).toEqual({ settled: [], skipped: [id] });
});
