import {
  groupIdSchema,
  stepSchema,
  type Task,
  taskIdSchema,
  type UserId,
} from "@shiftpoints/contract";
import { type KeyValueStorage, keysUnder, parseStored } from "@shiftpoints/pending-actions";
import type { Step } from "@shiftpoints/rules";
import * as z from "zod/mini";
import { createStore } from "zustand/vanilla";

import { storageKeys } from "../cache/storageKeys";
import type { KeptPhotos } from "./keptPhotos";

/** The title names a draft once its task has left the phone. */
const namedTask = z.object({ id: taskIdSchema, title: z.string() });

const stepSubject = z.object({
  kind: z.literal("step"),
  task: namedTask,
  date: z.iso.date(),
  seenReopenedAt: z.nullable(z.string()),
  step: stepSchema,
});
const problemSubject = z.object({ kind: z.literal("problem"), task: z.nullable(namedTask) });

/** What a draft or a photo is for: one step of a task, or a problem with or without a task. */
export const subjectSchema = z.union([stepSubject, problemSubject]);
export type Subject = z.infer<typeof subjectSchema>;
export type ProblemSubject = z.infer<typeof problemSubject>;

export const subjectOfStep = (task: Task, step: Step): z.infer<typeof stepSubject> => ({
  kind: "step",
  task: { id: task.id, title: task.title },
  date: task.date,
  seenReopenedAt: task.reopenedAt,
  step,
});

export const subjectOfProblem = (task?: Pick<Task, "id" | "title">): ProblemSubject => ({
  kind: "problem",
  task: task ? { id: task.id, title: task.title } : null,
});

const stepDraftSchema = z.extend(stepSubject, {
  done: z.optional(z.boolean()),
  /** A number as she typed it, which may not be one yet. */
  typed: z.optional(z.string()),
  photoId: z.optional(z.string()),
});
export type StepDraft = z.infer<typeof stepDraftSchema>;

const problemDraftSchema = z.extend(problemSubject, {
  /** The id that the problem will have. */
  id: z.string(),
  groupId: z.optional(groupIdSchema),
  text: z.string(),
  photoIds: z.array(z.string()),
});
export type ProblemDraft = z.infer<typeof problemDraftSchema>;

const draftSchema = z.union([stepDraftSchema, problemDraftSchema]);
export type ProofDraft = z.infer<typeof draftSchema>;

export const photoIdsOfDraft = (draft: ProofDraft): string[] =>
  draft.kind === "problem" ? draft.photoIds : [draft.photoId ?? []].flat();

const keyOf = (subject: Subject) =>
  subject.kind === "step"
    ? `step.${subject.task.id}.${subject.step.id}`
    : `problem.${subject.task?.id ?? ""}`;

/** Half-done answers and half-written problems. One that cannot be stored lasts until the app closes. */
export function createProofDrafts(storage: KeyValueStorage, userId: UserId, photos: KeptPhotos) {
  const prefix = storageKeys.proofDrafts(userId);
  const byKey = createStore<Record<string, ProofDraft>>(() => ({}));

  /** Shows the change at once, and gives whether it was also stored. */
  async function put(subject: Subject, draft: ProofDraft | undefined) {
    const key = keyOf(subject);
    const { [key]: before, ...others } = byKey.getState();
    if (draft) byKey.setState({ [key]: draft });
    else byKey.setState(others, true);
    try {
      if (draft) await storage.setItem(prefix + key, JSON.stringify(draft));
      else await storage.removeItem(prefix + key);
    } catch {
      return false;
    }
    const kept = draft ? photoIdsOfDraft(draft) : [];
    if (before && photoIdsOfDraft(before).some((id) => !kept.includes(id))) photos.removeUnnamed();
    return true;
  }

  return {
    byKey,
    list: () => Object.values(byKey.getState()),

    async load() {
      const keys = await keysUnder(storage, prefix);
      const stored = await Promise.all(keys.map((key) => storage.getItem(key)));
      const drafts = stored.flatMap((json) => parseStored(draftSchema, json) ?? []);
      byKey.setState(Object.fromEntries(drafts.map((draft) => [keyOf(draft), draft])), true);
    },

    read: <Of extends Subject>(subject: Of) =>
      byKey.getState()[keyOf(subject)] as Extract<ProofDraft, Pick<Of, "kind">> | undefined,

    write: (draft: ProofDraft) => put(draft, draft),

    async remove(...subjects: Subject[]) {
      await Promise.all(subjects.map((subject) => put(subject, undefined)));
    },
  };
}

export type ProofDrafts = ReturnType<typeof createProofDrafts>;
