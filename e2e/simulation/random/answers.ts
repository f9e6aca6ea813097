import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";

import { answersIn, isBlank, resultOf } from "../../../apps/mobile/src/data/proof/answers";
import { idle } from "../rig/time";
import { draftsToKeep, noteDiscarding, noteDraft } from "./drafts";
import { isKept } from "./photos";

/** What the server is to get for an answer. It goes by the number that she meant, not by her text. */
function resultMeant({ step, done, value, photo }) {
  if (done) return { stepId: step.id, done };
  if (photo) return { stepId: step.id, photoId: photo.id };
  return value === undefined ? undefined : { stepId: step.id, value };
}

const holds = (field, answer) =>
  isDeepStrictEqual(field.step, answer.step) &&
  isDeepStrictEqual(resultOf(field), resultMeant(answer)) &&
  (resultOf(field) !== undefined || field.typed === answer.typed);

/** The employee answers the steps of her tasks. */
export function createAnswering(parts, camera) {
  const { phone, record, dice, signedIn } = parts;

  /** No bad reading comes twice, so each can be followed to its problem. */
  function anyReading() {
    const [good, bad] = [dice.below(5), 20 + record.answers.length];
    return dice.pick([
      { typed: `${good}`, value: good },
      { typed: `${good},5`, value: good + 0.5 },
      { typed: ` ${good}.25`, value: good + 0.25 },
      { typed: `${bad}`, value: bad, isBad: true },
      { typed: `−${bad}`, value: -bad, isBad: true },
    ]);
  }

  const givenFor = (task) =>
    record.answers.filter(({ person, seen }) => person === signedIn() && seen.id === task.id);

  function note(fields, store) {
    // A tick that is given again is the very tick that earlier work carries.
    const same = fields.done && givenFor(fields.seen).findLast((other) => holds(fields, other));
    const laterTaps = same ? [...same.laterTaps] : [];
    record.answers.push(noteDraft(parts, { ...fields, laterTaps }, store));
  }

  function type(seen, step, given) {
    const { done, typed } = given;
    note({ seen, step, ...given }, () => phone.answer(seen, step, { done, typed }));
  }

  async function answer(seen, step) {
    if (step.kind === "check") type(seen, step, { done: true });
    if (step.kind === "number") type(seen, step, anyReading());
    if (step.kind === "photo" && !camera.isOpen()) {
      const { photo, taking } = camera.take(seen, step);
      note({ seen, step, photo }, () => taking);
    }
    await idle();
  }

  return {
    /** Answers one step, perhaps anew, or leaves it empty or half typed. */
    async answerOne(seen) {
      const step = dice.pick(seen.steps);
      if (dice.chance(0.8) || camera.isOpen()) await answer(seen, step);
      else type(seen, step, step.kind === "number" ? { typed: dice.pick(["", "-"]) } : {});
    },

    async fillIn(seen) {
      for (const field of phone.shows.answers(seen)) {
        if (!resultOf(field)) await answer(seen, field.step);
      }
    },

    /** From Unsent work. */
    discard() {
      const drafts = phone.workspace ? phone.state.account.proofDrafts.list() : [];
      const answers = drafts.filter(({ kind }) => kind === "step");
      const id = dice.pick(answers)?.task.id;
      if (!id) return;
      noteDiscarding(record, signedIn(), ({ seen }) => seen?.id === id);
      phone.state.account.proofDrafts.remove(...answers.filter(({ task }) => task.id === id));
    },

    /** Notes what a completion or an "I did it" is to carry: what its task or its card shows. */
    attachTo(tap, card?) {
      const { seen } = tap;
      const given = givenFor(seen);
      const isOfThisTime = (answer) =>
        answer.seen.date === seen.date &&
        (answer.seen.reopenedAt === seen.reopenedAt || !record.wasUndone(answer));
      const fields = card ? answersIn(card) : phone.shows.answers(seen);

      tap.answers = (seen.steps ?? []).flatMap((step) => {
        const field = fields.find((each) => each.step.id === step.id && resultOf(each));
        if (!field) return [];
        const answer = given.findLast(
          (each) => isOfThisTime(each) && holds({ ...field, step }, each),
        );
        assert(answer, `Answers: ${seen.title} offers one that she did not give to ${step.label}`);
        return answer;
      });
      tap.results = tap.answers.map(resultMeant);
      for (const answer of given) answer.laterTaps.push(tap);
    },
  };
}

/** An answer stays in its field, also after its work was refused. If its step has gone, Unsent work lists it. */
export function checkAnswersOnPhone({ phone, record }) {
  const shown = phone.shows.days().flatMap((day) => day.tasks);
  const given = record.answers.filter(({ photo }) => !photo?.wasRefused);

  for (const answer of draftsToKeep(phone, given, ({ seen, step }) => seen.id + step.id)) {
    const { seen, step, photo } = answer;
    if (!photo && isBlank(answer)) continue;
    const tap = answer.laterTaps.findLast(({ actionId, error }) => actionId || !error);
    const refusal = tap && phone.actions.find(({ id }) => id === tap.actionId)?.refusal;
    if (tap && !(refusal && !refusal.isDisowned && tap.answers.includes(answer))) continue;

    const task = shown.find(
      ({ id, date, reopenedAt }) =>
        id === seen.id && date === seen.date && reopenedAt === seen.reopenedAt,
    );
    const isAsked = task?.steps?.some((asked) => isDeepStrictEqual(asked, step));
    if (tap && !isAsked) continue;
    const fields = isAsked
      ? phone.shows.answers(task)
      : phone.state.account.proofDrafts.list().filter(({ kind }) => kind === "step");
    const isThere = fields.some((field) => holds(field, answer));
    assert(isThere, `Draft: ${tap ? "the refused" : "her"} answer to ${step.label} is gone`);
    assert(!photo || isKept(phone, photo), `Photo: the one that ${step.label} shows has no file`);
  }
}

const isProofOf = (tap, { steps = [], results = [] }) =>
  isDeepStrictEqual([steps, results], [tap.seen.steps ?? [], tap.results]);

/** Each card of refused work has all that she gave. */
export function checkRefusedAnswers({ phone, record }) {
  for (const tap of record.tapsWithAnswers()) {
    const card = phone.actions.find(({ id }) => id === tap.actionId);
    const isWhole = !card || isProofOf(tap, card);
    assert(isWhole, `Draft: the refused answers to ${tap.seen.title} are not on its card`);
  }
}

/** The server has the answers of all work that it took, and no others, with the steps as she saw them. */
export async function checkAnswersOnServer({ world, record }) {
  const events = await world.sql(`
    select kind, details, coalesce(details ->> 'assigneeId', actor_id::text) as user_id
    from task_events
    where company_id = '${world.maria.company.id}' and details -> 'results' is not null`);
  const isEventOf = (tap, { user_id, details }) =>
    tap.person.userId === user_id && isProofOf(tap, details);
  const taps = record.tapsWithAnswers();

  for (const event of events) {
    const isHers = taps.some((tap) => isEventOf(tap, event));
    assert(
      isHers,
      `Answers: a task was ${event.kind} with some that she did not give to its steps`,
    );
  }
  for (const tap of taps.filter(({ actionId }) => actionId)) {
    const isOfTap = ({ actionId }) => actionId === tap.actionId;
    const landing = record.receipts.find((each) => isOfTap(each) && each.completedTheTask);
    if (!landing && !record.flagReceipts.some(isOfTap)) continue;
    const isInHistory = events.some((event) => isEventOf(tap, event));
    assert(isInHistory, `Answers: those to ${tap.seen.title} are not in its history`);
    assert(!landing || isProofOf(tap, landing.task), `Answers: ${tap.seen.title} shows others`);
  }
}
