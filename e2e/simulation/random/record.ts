import assert from "node:assert/strict";

import { isCompletion } from "../rig/network";
import type { Phone } from "../rig/phone";
import type { World } from "../rig/world";

/** An answer may take this long, and the phone's idea of the time may lag by as much. */
const CLOCK_ERROR_MS = 15_000;

/** What people did and were told, noted outside the app, and the promises checked against it. */
export function createRecord(world: World, phone: Phone) {
  /** Each task as its manager last left it. */
  const tasks = new Map();
  const taps = [];
  /** Each completion that the server answered with 200, whether or not the phone heard. */
  const receipts = [];
  const faults: string[] = [];

  const record = {
    tasks,
    taps,
    faults,
    /** The phone's clock was set, or its offset not stored, so it cannot be held to the time. */
    mayMistakeTime: false,
    checkScreen,
    checkServer,
    checkWorkOf,
  };

  const changedSince = ({ seen }, ...fields: string[]) =>
    fields.some((field) => tasks.get(seen.id)?.[field] !== seen[field]);
  /** Nothing gives the server a reason to refuse it. */
  const mustCount = (tap) =>
    !record.mayMistakeTime && !changedSince(tap, "assigneeId", "givenAt", "reopenedAt");

  phone.network.onServed = (exchange) => {
    if (!isCompletion(exchange)) return;
    const { body, headers, answer } = exchange;
    const tap = taps.find(({ actionId }) => actionId === body.actionId);
    if (tap && tap.person.userId !== world.ownerOf(headers.authorization)) {
      faults.push(`Leak: the completion of ${tap.seen.title} went out under another's token`);
    }
    if (answer.status === 200) receipts.push({ ...body, task: JSON.parse(answer.data).task });
  };

  /** Runs at every change of the queue or the weeks, so a flicker of any length is seen. */
  function checkScreen() {
    if (!phone.workspace) return;
    const { user } = phone.state;
    const shown = phone.shows.days().flatMap((day) => day.tasks);
    if (shown.some((task) => task.assigneeId !== user.id))
      faults.push("Leak: another's task shows");

    for (const tap of taps.filter(({ actionId }) => actionId)) {
      const { seen } = tap;
      const isHeld = phone.actions.some(({ id }) => id === tap.actionId);
      if (tap.person.userId !== user.id) {
        if (isHeld) faults.push(`Leak: the completion of ${seen.title} shows to another`);
        continue;
      }
      const wasAccepted = !isHeld && !tap.isDismissed && !changedSince(tap, "reopenedAt");
      const task = shown.find(({ id, date }) => id === seen.id && date === seen.date);
      if (task && task.status !== "completed" && (mustCount(tap) || wasAccepted)) {
        faults.push(`Flicker: ${seen.title} shows as ${task.status} again`);
      }
    }
    const isTimeOff = Math.abs(phone.workspace.now() - world.time.now()) > CLOCK_ERROR_MS;
    if (isTimeOff && !record.mayMistakeTime) faults.push("Clock: not the server's time");
  }

  /** With `person` signed in and nothing left to send: each toast kept its promise. */
  async function checkWorkOf(person) {
    for (const tap of taps.filter((each) => each.person === person && each.actionId)) {
      const { seen, note, actionId } = tap;
      const applied = receipts.filter(
        (receipt) => receipt.actionId === actionId && (!note || receipt.task.note === note),
      );
      const times = new Set(applied.map(({ task }) => task.receivedAt));
      assert(!note || times.size <= 1, `Twice: one tap completed ${seen.title} two times`);

      if (mustCount(tap)) {
        const task = await world.ok(world.maria, `GET /tasks/${seen.id}`);
        assert(task.completedAt && task.note === note, `Lost: ${seen.title} or its note`);
        const error = Math.abs(Date.parse(task.completedAt) - tap.at);
        assert(error <= CLOCK_ERROR_MS, `Clock: ${seen.title} is ${error} ms off`);
      } else if (applied.length === 0 && !tap.isDismissed) {
        const kept = phone.actions.find(({ id }) => id === actionId);
        assert(kept?.refusal && kept.note === note, `Lost: ${seen.title}, unexplained`);
      }
    }
  }

  /** Points were credited once for each completed task, to someone who tapped it. */
  async function checkServer() {
    const credits = await world.sql(`
      select t.id, t.title, t.points, m.user_id, t.completed_at is not null as is_done,
        (select count(*)::int from point_entries where task_id = t.id) as entries,
        (select sum(amount)::int from point_entries where task_id = t.id and member_id = m.id) as paid
      from memberships m join tasks t on t.member_id = m.id
      where m.company_id = '${world.maria.company.id}'`);
    for (const { id, title, points, user_id, is_done, entries, paid } of credits) {
      assert.deepEqual([entries, paid], is_done ? [1, points] : [0, null], `Twice: ${title}`);
      const wasTapped = taps.some((tap) => tap.seen.id === id && tap.person.userId === user_id);
      assert(wasTapped || !is_done, `Leak: ${title} was completed by no tap of its assignee`);
    }
  }

  return record;
}
