import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";

import { idle } from "../rig/time";
import { draftsToKeep, noteDraft } from "./drafts";

/** After these the phone lets her finish the same task, which then brings its readings. */
const NOT_YET = ["proofMissing", "tooEarly", "notDue"];

const readProblems = async (world) => (await world.ok(world.maria, "GET /problems")).problems;

/** The employee writes and sends problems, at a task or at none. */
export function createProblemSteps(parts, camera) {
  const { phone, record, dice, signedIn } = parts;
  const isBusy = () =>
    !phone.workspace ||
    camera.isOpen() ||
    record.reports.some(({ storedBy }) => storedBy === phone.session);

  /** Most often where she has begun one. */
  function anyPlace() {
    const begun = phone.state.account.proofDrafts.list().find(({ kind }) => kind === "problem");
    if (begun && dice.chance(0.8)) return begun.task ?? undefined;
    return dice.chance(0.6) ? dice.pick(phone.shows.days().flatMap((day) => day.tasks)) : undefined;
  }

  async function write(task) {
    const content = dice.pick([["text"], ["photo"], ["text", "photo"]]);
    if (content.includes("text")) {
      const text = `Problem ${record.problemTexts.length}`;
      const store = () => phone.typeProblem(text, task);
      record.problemTexts.push(noteDraft(parts, { task, text }, store));
    }
    if (content.includes("photo")) camera.take(task);
    await idle();
  }

  return {
    writeProblem: () => isBusy() || write(anyPlace()),

    async reportProblem() {
      if (isBusy()) return;
      const task = anyPlace();
      if (!phone.shows.problemDraft(task).id) await write(task);
      const { id, text, photoIds } = phone.shows.problemDraft(task);
      if (!id) return;

      const report = { id, text, photoIds, person: signedIn(), storedBy: phone.session };
      record.reports.push(report);
      const presses = Array.from({ length: dice.pick([1, 1, 2]) }, () =>
        phone.reportProblem(task).then(() => Object.assign(report, { hadToast: true })),
      );
      Promise.allSettled(presses).then(() => Object.assign(report, { storedBy: null }));
    },
  };
}

export function checkProblemDrafts({ phone, record }) {
  for (const { task, text } of draftsToKeep(phone, record.problemTexts, (one) => one.task?.id)) {
    const mayBeSent = record.reports.some(
      (report) => report.text === text && (report.hadToast || report.storedBy),
    );
    assert(mayBeSent || phone.shows.problemDraft(task).text === text, `Draft: ${text} is gone`);
  }
}

/** After each write: a problem is closed just if a manager closed it, or a repair of it is completed. */
export async function checkClosings({ world, record }, deed) {
  record.problems = await readProblems(world);
  for (const { id, closedAt } of record.problems) {
    const isRepaired = record.server.tasks.some(
      (task) => record.repairs.get(task.id) === id && task.status === "completed",
    );
    if (isRepaired) record.repairedIds.add(id);
    if (Boolean(closedAt) === (isRepaired || record.closedIds.has(id))) continue;
    record.faults.push(
      `Closed: after "${deed.kind}", a problem is ${closedAt ? "closed" : "open"}`,
    );
  }
}

/** What she did after her removal reaches nobody, unless it is sent again on her return. */
const mayBeUnheard = (record, tap) =>
  tap.arrivedWhileRemoved && (!tap.wasMember || record.mayMistakeTime);

function checkReports(record, problems) {
  const says = (problem, { person, text, photoIds }) =>
    problem.reporterId === person.userId &&
    isDeepStrictEqual([problem.text, problem.photoIds], [text, photoIds]);

  for (const report of record.reports) {
    const count = problems.filter((problem) => says(problem, report)).length;
    assert(count <= 1, "Twice: one report opened two problems");
    const isOwed = report.hadToast && !record.wasDismissed(report.id);
    assert(count === 1 || !isOwed, "Unheard: a report opened no problem");
  }
  for (const problem of problems) {
    const wasSent = record.reports.some((report) => says(problem, report));
    assert(wasSent, "Leak: a problem is not as its reporter sent it");
  }
}

function checkBreakages(record, problems) {
  const flags = record.flagTaps.filter(({ reason }) => reason === "broken");
  for (const tap of flags) {
    const { seen, note } = tap;
    const count = problems.filter(({ taskId, text }) => taskId === seen.id && text === note).length;
    const alike = flags.filter((other) => other.note === note);
    assert(count <= alike.length, `Twice: one flag on ${seen.title} opened two problems`);
    const isOwed = tap.actionId && !mayBeUnheard(record, tap);
    assert(count > 0 || !isOwed, `Unheard: what is broken at ${seen.title} opened no problem`);
  }
}

function checkBadReadings(record, problems) {
  for (const tap of record.tapsWithAnswers()) {
    const refusal = tap.error?.refusal;
    const isFinal = tap.actionId || (refusal && !NOT_YET.includes(refusal.kind));

    for (const { step, value } of tap.answers.filter(({ isBad }) => isBad)) {
      const hasIt = ({ readings = [] }) =>
        readings.some((reading) => isDeepStrictEqual(reading, { step, value }));
      const count = problems.filter(
        (problem) => problem.reporterId === tap.person.userId && hasIt(problem),
      ).length;
      // From an old screen, the server cannot tell it from a new reading that came out the same.
      const maySeemNew = record.restartedIds.has(tap.seen.id);
      assert(count <= 1 || maySeemNew, `Twice: the reading ${value} opened two problems`);
      const wasGivenUp = !tap.actionId && record.dismissed.some(hasIt);
      const isOwed = isFinal && !wasGivenUp && !mayBeUnheard(record, tap);
      assert(count > 0 || !isOwed, `Unheard: the reading ${value} opened no problem`);
    }
  }
}

/** With nothing left to send: all that she found wrong is one problem each. */
export async function checkProblemsOnServer({ world, record }) {
  const problems = await readProblems(world);
  const ofKind = (kind: string) => problems.filter((problem) => problem.kind === kind);
  checkReports(record, ofKind("reported"));
  checkBreakages(record, ofKind("broken"));
  checkBadReadings(record, ofKind("reading"));
  record.counts.breakages = ofKind("broken").length;
  record.counts.badReadings = ofKind("reading").length;
}
