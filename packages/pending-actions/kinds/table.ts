import type { Task } from "@shiftpoints/contract";
import type { Instant, LocalDate, Present } from "@shiftpoints/rules";
import * as z from "zod/mini";

import type { ShownTask } from "../overlay";
import { type Completion, completion } from "./completion";
import { type FlagAction, flag } from "./flag";
import { type PhotoAction, photo } from "./photo";
import { type ProblemAction, problem } from "./problem";

/** What the queue, the drain and the overlay ask of a kind. The app adds its request and words. */
export type Kind<Action> = {
  schema: z.ZodMiniType<Action>;
  /** When the employee did it. */
  timeOf: (action: Action) => Instant;
  /** Its task as the server will have it. Without this, the action changes no task. */
  layOver?: (task: ShownTask, action: Action, present: Present) => ShownTask;
  /** Whether a later action leaves its refusal or correction with nothing to say. */
  isMadeUpFor?: (action: Action, later: PendingAction) => boolean;
  /** Whether its task's note field opens with this action's note, which may not have counted. */
  offersItsNote?: (action: Action) => boolean;
  /** The date from which its days to arrive are counted. Without this, it is never too late. */
  lateFrom?: (action: Action) => LocalDate;
  /** The photos that it names. Each gets an action of its own, and keeps its file meanwhile. */
  photoIdsOf?: (action: Action) => string[];
  /** It is sent by a drain of its own, and has no task, so that no other kind waits for it. */
  goesLast?: true;
};

export type ActionOfKind = {
  completion: Completion;
  flag: FlagAction;
  problem: ProblemAction;
  photo: PhotoAction;
};
export type KindName = keyof ActionOfKind;
export type PendingAction = ActionOfKind[KindName];

export const KINDS: { [Name in KindName]: Kind<ActionOfKind[Name]> } = {
  completion,
  flag,
  problem,
  photo,
};

export const kindOf = <Name extends KindName>(action: { kind: Name }): Kind<ActionOfKind[Name]> =>
  KINDS[action.kind];

/** The stored form. A later release must keep reading every version that was ever written. */
export const pendingActionSchema = z.lazy(() =>
  z.union(Object.values(KINDS).map(({ schema }) => schema)),
);

export const timeOf = (action: PendingAction): Instant => kindOf(action).timeOf(action);

export const photoIdsIn = (action: PendingAction): string[] =>
  kindOf(action).photoIdsOf?.(action) ?? [];

/** Whether this copy of a task is from after the one on which the action was made. */
export const isNewerThanSeen = (task: Pick<Task, "updatedAt">, action: PendingAction): boolean =>
  task.updatedAt > (action.seenUpdatedAt ?? timeOf(action));
