import {
  type CompanyId,
  type Day,
  type FlagReason,
  noteField,
  type Task,
  type TaskId,
} from "@shiftpoints/contract";
import {
  type Completion,
  type HerLists,
  kindOf,
  type PendingAction,
  planCompletion,
  planFlag,
  planProblem,
  type Queue,
  type Refusal,
  RefusedOnTheSpot,
  type Report,
  type Tap,
} from "@shiftpoints/pending-actions";
import { badReadings } from "@shiftpoints/rules";
import type { StoreApi } from "zustand/vanilla";

import type { Drafts } from "../cache/drafts";
import { answersToOffer, removeSpentDrafts, resultsOf } from "../proof/answers";
import type { ProblemSubject, ProofDrafts } from "../proof/proofDrafts";

/** The note that a task's field opens with: the draft, or else that of work which did not count. */
export function noteToOffer({ queue, drafts }: { queue: Queue; drafts: Drafts }, taskId: TaskId) {
  const unaccepted = queue
    .list()
    .filter((action) => action.taskId === taskId && kindOf(action).offersItsNote?.(action));
  return drafts.read(taskId) ?? unaccepted.at(-1)?.note ?? "";
}

/** The task was not completed, but its bad reading waits in the queue as a problem. */
export class RefusedWithReading extends RefusedOnTheSpot {}

/** After these she can complete the very same task, which then brings its reading along. */
const NOT_YET: Refusal["kind"][] = ["proofMissing", "tooEarly", "notDue"];

type TapParts = {
  queue: Queue;
  drafts: Drafts;
  proofDrafts: ProofDrafts;
  companyId: CompanyId;
  ownDays: () => Day[];
  lists: StoreApi<HerLists>;
  now: () => number;
  newId: () => string;
  zone: string;
};

type Plan<Action> = (tap: Tap, held: readonly PendingAction[]) => Action;

/** The one way to complete, flag or report, online or not. Each resolves once it is in storage. */
export function createTaps(parts: TapParts) {
  const { queue, drafts, proofDrafts, companyId, ownDays, lists, now, newId, zone } = parts;
  const resultsFor = (seen: Task) => resultsOf(answersToOffer(parts, seen));

  function store<Action extends PendingAction>(
    seen: Task,
    note: string | null,
    plan: Plan<Action>,
  ) {
    // Read before waiting for storage, which may take until after the deadline.
    const tap = { id: newId(), seen, note, results: resultsFor(seen), tappedAt: now(), zone };
    return queue.add((held) =>
      plan(
        { ...tap, day: ownDays().find(({ date }) => date === seen.date), lists: lists.getState() },
        held,
      ),
    );
  }

  /** A note that no action carries stays as a draft. */
  async function storeWithNote<Action extends PendingAction>(
    seen: Task,
    typedNote: string,
    plan: Plan<Action>,
  ) {
    const note = noteField.parse(typedNote);
    const keepAsDraft = () => drafts.write(seen.id, typedNote, seen.title);
    try {
      const action = await store(seen, note, plan);
      // A tap in another tab may have been first, with a note of its own.
      if (note && note !== action.note) await keepAsDraft();
      else drafts.remove(seen.id);
      if (action.kind === "completion" || "results" in action)
        removeSpentDrafts(parts, seen, action);
      return action;
    } catch (error) {
      if (noteToOffer({ queue, drafts }, seen.id) !== typedNote) await keepAsDraft();
      throw error;
    }
  }

  function storeProblem(report: Report) {
    const setting = { companyId, tappedAt: now(), zone };
    return queue.add((held) => planProblem(report, setting, held));
  }

  return {
    /** Takes the answers that the task shows, or those of `repeats`, a refused completion. */
    async complete(seen: Task, typedNote: string, repeats?: Completion) {
      // The server has had the readings of a completion that it refused.
      const results = repeats ? [] : resultsFor(seen);
      const readings = badReadings({ steps: seen.steps ?? [], results });
      try {
        return await storeWithNote(seen, typedNote, (tap, held) =>
          planCompletion({ ...tap, repeats }, held),
        );
      } catch (error) {
        const isFinal = error instanceof RefusedOnTheSpot && !NOT_YET.includes(error.refusal.kind);
        if (!isFinal || readings.length === 0) throw error;
        const text = noteField.parse(typedNote);
        await storeProblem({ id: newId(), task: seen, text, photoIds: [], readings });
        throw new RefusedWithReading(error.refusal);
      }
    },

    /** Sends the draft of a problem. A second tap may find none, and then does nothing. */
    async reportProblem(subject: ProblemSubject) {
      const draft = proofDrafts.read(subject);
      if (!draft) return;
      await storeProblem({ ...draft, text: noteField.parse(draft.text), readings: [] });
      if (proofDrafts.read(subject)?.id === draft.id) proofDrafts.remove(subject);
    },

    flag: (seen: Task, reason: FlagReason, typedNote: string) =>
      storeWithNote(seen, typedNote, (tap, held) => planFlag({ ...tap, reason }, held)),

    /** Its note is its own, since the task's field went with the completion. */
    flagMistake: (seen: Task, typedNote: string) =>
      store(seen, noteField.parse(typedNote), (tap, held) =>
        planFlag({ ...tap, reason: "mistake" }, held),
      ),

    withdrawFlag: (seen: Task) =>
      store(seen, null, (tap, held) => planFlag({ ...tap, reason: null }, held)),
  };
}
