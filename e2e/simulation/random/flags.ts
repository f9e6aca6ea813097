import assert from "node:assert/strict";

import { noteToOffer } from "../../../apps/mobile/src/data/queue/taps";
import { CANT_DO_REASONS } from "../../../packages/contract";

/** The employee flags tasks and withdraws flags. A tap without a reason is a withdrawal. */
export function createFlagSteps({ phone, record, dice, signedIn }, isBeingStored) {
  const unfinishedTasks = () =>
    (phone.workspace ? phone.shows.days() : [])
      .flatMap((day) => day.tasks)
      .filter((task) => task.status !== "completed" && !isBeingStored(task));

  function confirm(seen, reason, note) {
    const { workspace, session } = phone;
    const tap = { person: signedIn(), seen, reason, note, storedBy: session };
    record.flagTaps.push(tap);
    for (let presses = dice.pick([1, 1, 2]); presses > 0; presses--) {
      (reason ? workspace.flag(seen, reason, note) : workspace.withdrawFlag(seen))
        .then(
          ({ id }) => {
            if (tap.actionId && tap.actionId !== id) record.faults.push("Twice: a double tap");
            tap.actionId = id;
            workspace.sendQueue();
          },
          () => {},
        )
        .finally(() => Object.assign(tap, { storedBy: null }));
    }
  }

  return {
    flag() {
      const task = dice.pick(unfinishedTasks().filter(({ flag }) => !flag));
      if (!task) return;
      const note = noteToOffer(phone.state.account, task.id) || `Flag ${record.flagTaps.length}`;
      confirm(task, dice.pick(CANT_DO_REASONS), note);
    },

    withdraw() {
      const task = dice.pick(unfinishedTasks().filter(({ flag }) => flag));
      if (task) confirm(task, null, null);
    },
  };
}

const onSameTask = (taps, { seen }) => taps.filter((other) => other.seen.id === seen.id);

/** Neither the employee nor a manager has done anything else that bears on this tap. */
const mustStand = (record, tap) =>
  onSameTask(record.flagTaps, tap).at(-1) === tap &&
  onSameTask(record.taps, tap).length === 0 &&
  record.tasks.get(tap.seen.id)?.updatedAt <= tap.seen.updatedAt;

/** From its toast on, a flag or a withdrawal shows, and only to the one who made it. */
export function checkFlagsOnScreen({ phone, record }, shown) {
  for (const tap of record.flagTaps.filter(({ actionId }) => actionId)) {
    const { seen, note, actionId } = tap;
    if (tap.person.userId !== phone.state.user.id) {
      const isHeld = phone.actions.some(({ id }) => id === actionId);
      if (isHeld) record.faults.push(`Leak: the flag on ${seen.title} shows to another`);
      continue;
    }
    const task = shown.find(({ id, date }) => id === seen.id && date === seen.date);
    if (task && mustStand(record, tap) && (task.flag?.note ?? null) !== note) {
      record.faults.push(`Flicker: the flag on ${seen.title} is not as the employee left it`);
    }
  }
}

/** A flag reached the history once, on the job that was seen, or its note is kept with a reason. */
async function checkFlag({ world, phone, record }, tap) {
  const { seen, note, actionId } = tap;
  const [landing] = record.flagReceipts.filter((receipt) => receipt.actionId === actionId);
  const flagTaps = onSameTask(record.flagTaps, tap);
  if (!landing) {
    const redone = [...flagTaps.slice(flagTaps.indexOf(tap) + 1), ...onSameTask(record.taps, tap)];
    const isKept = phone.actions.some(
      (kept) => kept.id === actionId && kept.refusal && kept.note === note,
    );
    const isExplained = tap.isDismissed || isKept || redone.some((later) => later.note === note);
    return assert(isExplained, `Lost: the flag on ${seen.title}, unexplained`);
  }

  for (const field of ["date", "title", "description"]) {
    assert(landing.task[field] === seen[field], `Wrong job: a flag landed on another ${field}`);
  }
  const events = await world.sql(
    `select from task_events where task_id = '${seen.id}' and kind = 'flagged' and note = '${note}'`,
  );
  assert(events.length > 0, `Lost: the note of the flag on ${seen.title}`);
  const alike = flagTaps.filter((other) => other.note === note);
  assert(events.length <= alike.length, `Twice: one tap flagged ${seen.title} two times`);
}

/** With `person` signed in and nothing left to send. */
export async function checkFlagsOf(parts, person) {
  const { world, record } = parts;
  for (const tap of record.flagTaps.filter((each) => each.person === person && each.actionId)) {
    if (tap.reason) await checkFlag(parts, tap);
    if (!mustStand(record, tap)) continue;
    const { title, flag } = await world.ok(world.maria, `GET /tasks/${tap.seen.id}`);
    assert((flag?.note ?? null) === tap.note, `Lost: the last change to the flag on ${title}`);
  }
}
