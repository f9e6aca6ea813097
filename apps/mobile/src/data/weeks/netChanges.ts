import { isSameDuty } from "@shiftpoints/rules";
import { groupBy } from "es-toolkit/array";

import { type Change, changeBetween, isGone, subjectOf, type TaskChange } from "./weekChanges";

/** An edit is the old task going from its day, and the new one coming. */
function comingsAndGoings(change: TaskChange) {
  const step = { task: change.task, isComing: !isGone(change) };
  return "was" in change ? [{ task: change.was, isComing: false }, step] : [step];
}

function netTaskChange(changes: TaskChange[]): Change | undefined {
  // Weeks arrive in any order, so the order of steps can be trusted only within one date.
  const dates = Object.values(groupBy(changes.flatMap(comingsAndGoings), ({ task }) => task.date));
  const was = dates.map((steps) => steps[0]).find((first) => !first?.isComing)?.task;
  const task = dates.map((steps) => steps.at(-1)).find((last) => last?.isComing)?.task;
  const isReopened = changes.some(({ kind }) => kind === "reopened");

  if (!task) return was || isReopened ? changes.filter(isGone).at(-1) : undefined;
  if (isReopened) return { kind: "reopened", task };
  return was ? changeBetween(was, task) : { kind: "added", task };
}

function netChange(changes: Change[]): Change | undefined {
  const [first, last] = [changes[0], changes.at(-1)];
  if (first?.kind === "shift" && last?.kind === "shift") {
    return isSameDuty(first.was, last) ? undefined : { ...last, was: first.was };
  }
  return netTaskChange(changes.filter((change) => change.kind !== "shift"));
}

/** What a run of changes comes to: one for each task or shift, and none for what was undone. */
export const netChanges = (changes: readonly Change[]): Change[] =>
  Object.values(groupBy(changes, subjectOf)).flatMap((ofSubject) => netChange(ofSubject) ?? []);
