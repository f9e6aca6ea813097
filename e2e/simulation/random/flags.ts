import assert from "node:assert/strict";

import { resultOf } from "../../../apps/mobile/src/data/proof/answers";
import { noteToOffer } from "../../../apps/mobile/src/data/queue/taps";
import { CANT_DO_REASONS, ownFlagOf } from "../../../packages/contract";

/** The employee flags tasks and withdraws flags. A tap without a reason is a withdrawal. */
export function createFlagSteps({ phone, record, dice, signedIn }, isBeingStored, answering) {
  const shownTasks = () =>
    (phone.workspace ? phone.shows.days() : [])
      .flatMap((day) => day.tasks)
      .filter((task) => !task.handedOnAs && !isBeingStored(task));

  function press(seen, reason, note) {
    const { workspace } = phone;
    if (reason === "mistake") return workspace.flagMistake(seen, note);
    return reason ? workspace.flag(seen, reason, note) : workspace.withdrawFlag(seen);
  }

  function confirm(seen, reason, note) {
    const { workspace, session } = phone;
    const person = signedIn();
    const wasMember = !record.removedIds.has(person.userId);
    const tap = { person, wasMember, seen, reason, note, storedBy: session };
    if (reason === "did_it") answering.attachTo(tap);
    record.flagTaps.push(tap);
    for (let presses = dice.pick([1, 1, 2]); presses > 0; presses--) {
      press(seen, reason, note)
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

  function flagOneOf(tasks, reason: string) {
    const task = dice.pick(tasks.filter((task) => !ownFlagOf(task)));
    if (!task) return;
    const offered = reason !== "mistake" && noteToOffer(phone.state.account, task.id);
    confirm(task, reason, offered || `Flag ${record.flagTaps.length}`);
  }

  const isCompleted = ({ status }) => status === "completed";

  return {
    flag: () =>
      flagOneOf(
        shownTasks().filter((task) => !isCompleted(task)),
        dice.pick(CANT_DO_REASONS),
      ),

    flagWithAnswers: () =>
      flagOneOf(
        shownTasks().filter(
          (task) => !isCompleted(task) && phone.shows.answers(task).some(resultOf),
        ),
        "did_it",
      ),

    flagBroken: () =>
      flagOneOf(
        shownTasks().filter((task) => !isCompleted(task)),
        "broken",
      ),

    flagMistake: () => flagOneOf(shownTasks().filter(isCompleted), "mistake"),

    withdraw() {
      const task = dice.pick(shownTasks().filter(ownFlagOf));
      if (task) confirm(task, null, null);
    },
  };
}

const onSameTask = (taps, { seen }) => taps.filter((other) => other.seen.id === seen.id);

/** Neither the employee nor a manager has done anything else that bears on this tap. */
const mustStand = (record, tap) =>
  onSameTask(record.flagTaps, tap).at(-1) === tap &&
  onSameTask(record.taps, tap).every(
    (tick) => tap.reason === "mistake" && record.mustCount(tick),
  ) &&
  !tap.arrivedWhileRemoved &&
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
    if (task && mustStand(record, tap) && (ownFlagOf(task)?.note ?? null) !== note) {
      record.faults.push(`Flicker: the flag on ${seen.title} is not as the employee left it`);
    }
  }
}

/** A flag reached the history once, on the job that was seen, or its note is kept with a reason. */
async function checkFlag({ world, phone, record }, tap) {
  const { seen, note, actionId } = tap;
  const [landing] = record.flagReceipts.filter((receipt) => receipt.actionId === actionId);
  const flagTaps = onSameTask(record.flagTaps, tap);
  // Where the tick itself did not stand, there was nothing to take back.
  if (tap.reason === "mistake" && !landing?.task.completedAt && !mustStand(record, tap)) return;
  if (!landing && record.wasCredited(tap)) return;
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
  // A refused completion with the same note may have left a flag of its own.
  const alike = [...flagTaps, ...onSameTask(record.taps, tap)].filter(
    (other) => other.note === note,
  );
  assert(events.length <= alike.length, `Twice: one tap flagged ${seen.title} two times`);
}

/** With `person` signed in and nothing left to send. */
export async function checkFlagsOf(parts, person) {
  const { world, record } = parts;
  for (const tap of record.flagTaps.filter((each) => each.person === person && each.actionId)) {
    if (tap.reason) await checkFlag(parts, tap);
    if (!mustStand(record, tap)) continue;
    const task = await world.ok(world.maria, `GET /tasks/${tap.seen.id}`);
    assert(
      (ownFlagOf(task)?.note ?? null) === tap.note,
      `Lost: the last change to the flag on ${task.title}`,
    );
  }
}
