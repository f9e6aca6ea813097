import type { CompleteRequest } from "@shiftpoints/contract";
import {
  answersOtherSteps,
  areSameSteps,
  type Instant,
  type Proof,
  proofOf,
  type Step,
} from "@shiftpoints/rules";

import type { TaskPast } from "../../ledger/taskPast";
import { editsAfter } from "./tenures";

/** What a completion or a flag says of a task's steps. */
export type SentProof = Pick<CompleteRequest, "seen" | "results">;

/** What a flag or an event keeps of some answers. Nothing if they answer no step. */
export function keptProof(steps: Step[] | null, sent: SentProof["results"]): Proof | undefined {
  const proof = proofOf(steps ?? [], sent ?? []);
  return proof.results.length > 0 ? proof : undefined;
}

/**
 * A tap's answers with the steps that she saw, which the task may no longer have. They are looked
 * up in its history, so that no caller can make up a label or a range.
 */
export function proofOfTap({ task, events }: TaskPast, { seen, results }: SentProof, at: Instant) {
  const nextEdit = editsAfter(events, at).find((edits) => edits.steps)?.steps;
  const stepsThen = nextEdit ? nextEdit.from : task.steps;
  const earlier = events
    .flatMap(({ details }) => details.edits?.steps ?? [])
    .map(({ from }) => from);

  // A phone without signal may have shown an older list than the task had then.
  const shown = [stepsThen, ...earlier.reverse(), task.steps].find((steps) =>
    seen?.steps ? areSameSteps(steps, seen.steps) : !answersOtherSteps(steps ?? [], results ?? []),
  );
  return keptProof(shown ?? stepsThen, results);
}
