import assert from "node:assert/strict";

import { checkFlagsOf, checkFlagsOnScreen } from "./flags";

/** An answer may take this long, and the phone's idea of the time may lag by as much. */
const CLOCK_ERROR_MS = 15_000;

/** Runs at every change of the queue or the weeks, so a flicker of any length is seen. */
export function checkScreen({ world, phone, record }) {
  if (!phone.workspace) return;
  const { faults } = record;
  const { user } = phone.state;
  const shown = phone.shows.days().flatMap((day) => day.tasks);
  if (shown.some((task) => task.assigneeId !== user.id)) faults.push("Leak: another's task shows");

  for (const tap of record.taps.filter(({ actionId }) => actionId)) {
    const { seen } = tap;
    const isHeld = phone.actions.some(({ id }) => id === tap.actionId);
    if (tap.person.userId !== user.id) {
      if (isHeld) faults.push(`Leak: the completion of ${seen.title} shows to another`);
      continue;
    }
    const isGoneUnread = !isHeld && !tap.isDismissed && record.tapsAfter(tap).length === 0;
    const wasAccepted = isGoneUnread && !record.wasUndone(tap);
    const task = shown.find(({ id, date }) => id === seen.id && date === seen.date);
    if (task && task.status !== "completed" && (record.mustCount(tap) || wasAccepted)) {
      faults.push(`Flicker: ${seen.title} shows as ${task.status} again`);
    }
  }
  checkFlagsOnScreen({ phone, record }, shown);
  const isTimeOff = Math.abs(phone.workspace.now() - world.time.now()) > CLOCK_ERROR_MS;
  if (isTimeOff && !record.mayMistakeTime) faults.push("Clock: not the server's time");
}

/** When the work was done. Sent again for the same date, that may be its earlier tap. */
const trueTimesOf = ({ at, repeated, seen }) => [
  at,
  ...(repeated?.seen.date === seen.date ? trueTimesOf(repeated) : []),
];

/** A tap completed its task at most once, as the job that was seen and at the time that it was. */
function checkLanding(record, tap, receipts) {
  const { seen } = tap;
  const landings = receipts.filter((receipt) => receipt.completedTheTask);
  assert(landings.length <= 1, `Twice: one tap completed ${seen.title} two times`);
  for (const { task } of landings) {
    for (const field of ["date", "title", "description"]) {
      assert(task[field] === seen[field], `Wrong job: ${seen.title} landed on another ${field}`);
    }
    const errors = trueTimesOf(tap).map((at) => Math.abs(Date.parse(task.completedAt) - at));
    const error = Math.min(...errors);
    assert(
      record.mayMistakeTime || error <= CLOCK_ERROR_MS,
      `Clock: ${seen.title} is ${error} ms off`,
    );
  }
}

/** The work is on the server, or its note is kept with a reason, or it was done again. */
async function checkKept({ world, phone, record }, tap, receipts) {
  const { seen, note, actionId } = tap;
  if (record.mustCount(tap)) {
    const task = await world.ok(world.maria, `GET /tasks/${seen.id}`);
    assert(task.completedAt && task.note === note, `Lost: ${seen.title} or its note`);
    return;
  }
  const hasHerNote = (other) => !note || other.note === note;
  assert(
    tap.isDismissed ||
      record.wasCredited(tap) ||
      receipts.some(({ task }) => hasHerNote(task)) ||
      phone.actions.some((kept) => kept.id === actionId && kept.refusal && kept.note === note) ||
      record.tapsAfter(tap).some(hasHerNote),
    `Lost: ${seen.title}, unexplained`,
  );
}

/** What a toast said was earned, or something has said otherwise since. */
async function checkTold({ world, record }, tap, receipts) {
  const { seen, person, toast } = tap;
  const newsOf = (...taps) =>
    record.allNews().filter((text) => taps.some((each) => text.includes(`\n“${each.seen.title}”`)));
  if (record.tapsAfter(tap).length > 0 || record.wasCredited(tap)) return;
  if (receipts.length === 0 || record.wasUndone(tap)) {
    assert(receipts.length > 0 || newsOf(tap).length > 0, `Untold: ${seen.title} was refused`);
    return;
  }

  const earned = `You earned ${receipts[0].task.points} point`;
  const isTold = [toast, ...newsOf(tap)].some((text) => text.includes(earned));
  assert(isTold, `Untold: ${seen.title} earned other points than its toast said`);
  if (!toast.includes("bonus")) return;

  const ofHerDay = record.taps.filter(
    (each) => each.person === person && each.seen.date === seen.date,
  );
  const wasBonusPaid = record.receipts.some(
    ({ task, day, at }) =>
      at >= tap.at &&
      task.assigneeId === person.userId &&
      day.date === seen.date &&
      day.bonusPoints > 0,
  );
  const isBonusExplained =
    newsOf(...ofHerDay).some((text) => text.includes("bonus")) ||
    ofHerDay.some((later) => later.at > tap.at && later.toast?.includes("bonus"));
  if (wasBonusPaid || isBonusExplained) return;
  const day = await world.ok(person, `GET /days/${seen.date}`);
  assert(day.bonusPoints > 0, `Untold: the bonus that was shown with ${seen.title} was not paid`);
}

/** Once Credit has put her work on her day, no card still calls it refused. */
function checkCardGone({ phone, record }, tap) {
  const card = phone.actions.find(({ id, refusal }) => id === tap.actionId && refusal);
  // Having called the tick a mistake, she keeps the card that says so.
  if (!card || card.refusal.isDisowned || !record.wasCredited(tap)) return;
  const isCounted = phone.shows
    .day(card.date)
    ?.tasks.some(
      ({ id, completedAt }) =>
        record.isSameItem(id, tap.seen.id) && completedAt === card.completedAt,
    );
  assert(!isCounted, `Credit: the card of ${tap.seen.title} still says that it was refused`);
}

/** With `person` signed in and nothing left to send: each toast kept its promise. */
export async function checkWorkOf(parts, person) {
  const { record } = parts;
  for (const tap of record.taps.filter((each) => each.person === person && each.actionId)) {
    const receipts = record.receipts.filter(({ actionId }) => actionId === tap.actionId);
    checkLanding(record, tap, receipts);
    await checkKept(parts, tap, receipts);
    await checkTold(parts, tap, receipts);
    checkCardGone(parts, tap);
  }
  await checkFlagsOf(parts, person);
}

/** Points were credited once for each completed task, to someone who tapped it. */
export async function checkServer({ world, record }) {
  const credits = await world.sql(`
    select t.id, t.title, t.points, m.user_id, t.completed_at is not null as is_done,
      (select count(*)::int from point_entries where task_id = t.id) as entries,
      (select sum(amount)::int from point_entries where task_id = t.id and member_id = m.id) as paid
    from memberships m join tasks t on t.member_id = m.id
    where m.company_id = '${world.maria.company.id}'`);
  for (const { id, title, points, user_id, is_done, entries, paid } of credits) {
    assert.deepEqual([entries, paid], is_done ? [1, points] : [0, null], `Twice: ${title}`);
    if (!is_done) continue;
    const wasTapped = record.taps.some(
      (tap) => tap.seen.id === id && tap.person.userId === user_id,
    );
    const wasClaimed = [...record.taps, ...record.flagTaps].some(
      (tap) =>
        record.isSameItem(tap.seen.id, id) &&
        tap.person.userId === user_id &&
        record.wasCredited(tap),
    );
    assert(wasTapped || wasClaimed, `Leak: ${title} was completed by no tap of its assignee`);
  }
}
