import assert from "node:assert/strict";

import { isWaiting } from "../../../../packages/pending-actions";

/** A day's rate and bonus are those of its own tasks. Here, only shared ones come from a routine. */
export function checkFigures(record, days, where: string) {
  for (const { date, tasks, completed, counted, bonusPoints } of days) {
    const own = tasks.filter((task) => !task.routineId);
    const done = own.filter((task) => task.completedAt).length;
    if (completed !== done || ![0, own.length].includes(counted)) {
      record.faults.push(`Rate: shared work counts on ${date}, on ${where}`);
    }
    if (bonusPoints > 0 !== (done > 0 && done === own.length)) {
      record.faults.push(`Bonus: shared work decides it on ${date}, on ${where}`);
    }
  }
}

/** Runs at every change of the queue, the weeks or the lists, so a flicker of any length is seen. */
export function checkListScreen(record, worker) {
  const { phone, name } = worker;
  if (!phone.workspace) return;
  const days = phone.shows.days();
  const open = phone.shows.lists().flatMap((list) => list.open);
  checkFigures(record, days, `${name}'s phone`);

  for (const { seen, actionId, toast } of record.taps.filter((tap) => tap.worker === worker)) {
    if (toast?.includes("bonus")) record.faults.push(`Bonus: the toast of ${seen.title} has one`);
    const waits = phone.actions.some((action) => action.id === actionId && isWaiting(action));
    const isHers = waits || record.holders.get(seen.id)?.actionId === actionId;
    if (!toast?.includes("You earned") || !isHers) continue;

    const day = days.find(({ date }) => date === seen.date);
    const isOffHerDay = day && !day.tasks.some((task) => task.id === seen.id && task.completedAt);
    if (isOffHerDay || open.some(({ id }) => id === seen.id)) {
      record.faults.push(`Flicker: ${seen.title} shows as undone again to ${name}`);
    }
  }
}

/** Each shared task has one credit, of its holder's, or none while nobody holds it. */
export async function checkPayments({ world, record }) {
  const tasks = await world.sql(`
    select t.id, t.title, t.points, (
      select coalesce(json_agg(json_build_array(m.user_id, amount)), '[]')
      from point_entries e join memberships m on m.id = e.member_id where e.task_id = t.id) as paid
    from tasks t where t.company_id = '${world.maria.company.id}' and t.routine_id is not null`);
  for (const { id, title, points, paid } of tasks) {
    const holder = record.holders.get(id)?.worker;
    const due = holder ? [[holder.person.userId, points]] : [];
    assert.deepEqual(paid, due, `${paid.length < due.length ? "Unpaid" : "Twice"}: ${title}`);
  }
}

/** She knows what she earned, or that she did not, and who was first. */
function checkTold(record, { worker, seen, toast, actionId }, answers) {
  const { phone, name } = worker;
  const cards = [...phone.actions.map(phone.shows.card), ...record.dismissed];
  const told = [
    ...phone.toastTexts.filter((text) => text.includes(`“${seen.title}”`)),
    ...cards
      .filter(({ action }) => action.id === actionId)
      .flatMap((card) => [card.headline, ...card.reasons]),
  ];
  const knows = (words: string) => [toast, ...told].some((text) => text.includes(words));

  const winners = answers.flatMap(({ lostTo }) => lostTo ?? []);
  if (winners.length === answers.length) {
    assert(knows(winners[0]), `Untold: ${name} does not know who was first at ${seen.title}`);
  } else if (answers.every(({ task }) => task)) {
    const earned = `You earned ${answers[0].task.points} point`;
    assert(knows(earned), `Untold: ${seen.title} earned ${name} other points than her toast said`);
  } else if (answers.every(({ error }) => error)) {
    assert(told.length > 0 || winners.some(knows), `Untold: ${name}'s ${seen.title} was refused`);
  }
}

/** Her note and reading are in the history or, unless she came second, on a card. A bad one was reported. */
async function checkKept({ world, record }, tap, answers, isRedone: boolean) {
  const { worker, seen, note, reading, actionId } = tap;
  // The API gives no history of a task while its list is paused.
  const events = await world.sql(`
    select note, details -> 'results' as results from task_events
    where task_id = '${seen.id}' and actor_id = '${worker.person.userId}'`);
  const isInHistory = events.some(
    (event) =>
      (event.note ?? "") === note &&
      (!reading || event.results?.some(({ value }) => value === reading)),
  );
  const cards = [...worker.phone.actions, ...record.dismissed.map(({ action }) => action)];
  const isOnCard = cards.some((card) => card.id === actionId && (card.note ?? "") === note);
  const cameSecond = answers.every(({ error }) => error?.reason === "done_by_other");
  const isKept = isInHistory || (!cameSecond && (isOnCard || isRedone || !note));
  assert(isKept, `Lost: what ${worker.name} entered at ${seen.title}`);

  if (!reading || reading <= 5 || answers.every(({ error }) => error?.code === "proof_missing"))
    return;
  const { problems } = await world.ok(world.maria, "GET /problems");
  const isReported = problems.some(
    ({ reporterId, readings }) =>
      reporterId === worker.person.userId && readings.some(({ value }) => value === reading),
  );
  assert(isReported, `Unheard: ${worker.name}'s bad reading at ${seen.title}`);
}

/** With nothing left to send: each of her toasts kept its promise. */
export async function checkTapsOf(parts, worker) {
  const { record } = parts;
  const taps = record.taps.filter((tap) => tap.worker === worker);
  for (const [index, tap] of taps.entries()) {
    if (!tap.actionId) continue;
    const answers = record.answers.filter(({ actionId }) => actionId === tap.actionId);
    assert(answers.length > 0, `Lost: ${worker.name}'s ${tap.seen.title} never arrived`);
    const isRedone = taps.slice(index + 1).some(({ seen }) => seen.id === tap.seen.id);
    if (!isRedone) checkTold(record, tap, answers);
    await checkKept(parts, tap, answers, isRedone);
  }
}

export async function checkListsAgree({ world }, { phone, person, name }) {
  const gistOf = (open, done) => [
    open.map(({ id, updatedAt }) => `${id} ${updatedAt}`),
    done.map(({ id, userId }) => `${id} ${userId}`).sort(),
  ];
  const [{ open = [], done = [] } = {}] = phone.shows.lists();
  const said = await world.ok(person, "GET /shared-tasks");
  assert.deepEqual(gistOf(open, done), gistOf(said.tasks, said.done), `Behind: ${name}'s list`);
}
