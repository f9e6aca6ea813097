import type { Task } from "@shiftpoints/contract";
import type { Instant, LocalDate, Present } from "@shiftpoints/rules";
import * as z from "zod/mini";

import type { ShownTask } from "../overlay";
import { type Completion, completion } from "./completion";
import { type FlagAction, flag } from "./flag";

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
  /** It is sent after the other kinds, and later actions on its task may overtake it. */
  goesLast?: true;
};

export type ActionOfKind = { completion: Completion; flag: FlagAction };
export type KindName = keyof ActionOfKind;
export type PendingAction = ActionOfKind[KindName];

export const KINDS: { [Name in KindName]: Kind<ActionOfKind[Name]> } = { completion, flag };

export const kindOf = <Name extends KindName>(action: { kind: Name }): Kind<ActionOfKind[Name]> =>
  KINDS[action.kind];

/** The stored form. A later release must keep reading every version that was ever written. */
export const pendingActionSchema = z.lazy(() =>
  z.union(Object.values(KINDS).map(({ schema }) => schema)),
);

export const timeOf = (action: PendingAction): Instant => kindOf(action).timeOf(action);

/** Whether this copy of a task is from after the one on which the action was made. */
export const isNewerThanSeen = (task: Pick<Task, "updatedAt">, action: PendingAction): boolean =>
  task.updatedAt > (action.seenUpdatedAt ?? timeOf(action));
