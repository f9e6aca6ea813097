import { flagsAfterCompletion, type Task, taskIdSchema, taskSchema } from "@shiftpoints/contract";
import { judgeCompletion, photoIdsOf } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { everyAction, isOlderThanSeen, seenAgainst } from "../action";
import { answerFields } from "../answers";
import type { Kind } from "./table";

const schema = z.extend(everyAction, {
  kind: z.literal("completion"),
  taskId: taskIdSchema,
  completedAt: z.iso.datetime(),
  /** The day on which it was due, from which its time to arrive is counted. */
  dueThrough: z.iso.date(),
  /** What its toast said. Null where version 1 did not keep it. */
  shownPoints: z.nullable(z.int()),
  shownBonus: z.int(),
  /** The company's zone at the tap, for a task that had to wait for its start. */
  zoneThen: z.optional(z.string()),
  /**
   * A task from a shared list, as it joins her day. The list may drop it while the action waits.
   * It is only for showing, so one that cannot be read must not hold up the work.
   */
  sharedTask: z.optional(z.catch(z.optional(taskSchema), undefined)),
  /** Who had completed the shared task, where the phone knew that at the tap. */
  cameAfter: z.optional(z.string()),
  ...answerFields,
});
export type Completion = z.infer<typeof schema>;

/** An older copy must not ask for other proof than her screen did. */
const askingAsSeen = (task: Task, action: Completion): Task =>
  task.steps && isOlderThanSeen(task, action)
    ? { ...task, steps: action.steps, notBefore: false }
    : task;

/** What the server will answer, if the task is still as the phone has it. */
export function foreseeVerdict(task: Task, action: Completion, now: number, zone: string) {
  const seen = seenAgainst(task, action);
  const { completedAt, results, note, zoneThen } = action;
  const claimedAt = Date.parse(completedAt);
  const claim = { claimedAt, wasApplied: false, seen, results, note, zoneThen };
  return judgeCompletion(askingAsSeen(task, action), claim, now, zone);
}

export const completion: Kind<Completion> = {
  schema,
  timeOf: ({ completedAt }) => completedAt,
  lateFrom: ({ dueThrough }) => dueThrough,
  offersItsNote: ({ refusal, correction }) => Boolean(refusal) || !correction,
  photoIdsOf: ({ results = [] }) => photoIdsOf(results),

  layOver(task, action, { now, zone }) {
    const verdict = foreseeVerdict(task, action, now, zone);
    if (verdict.outcome !== "completed") return task;
    const done = { completedAt: verdict.completedAt, note: action.note, unsent: action };
    // A task that asks only for the tap has none of these fields.
    const proof = task.steps && {
      steps: action.steps ?? [],
      results: action.results ?? [],
      check: null,
    };
    return { ...task, ...flagsAfterCompletion(task), ...done, ...proof };
  },

  // A refusal is over once its task is done again, and a waiting bonus once it is shown again.
  isMadeUpFor({ taskId, date, refusal, correction, shownBonus, wasAnnounced }, later) {
    if (later.kind !== "completion") return false;
    // If the new toast had no bonus where the old one had, that must still be told.
    if (refusal) return later.taskId === taskId && (wasAnnounced || later.shownBonus >= shownBonus);
    return Boolean(correction && !correction.points) && later.date === date && later.shownBonus > 0;
  },
};
