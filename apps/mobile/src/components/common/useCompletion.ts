import { noteField, type Task } from "@shiftpoints/contract";
import { type PendingAction, type Refusal, RefusedOnTheSpot } from "@shiftpoints/pending-actions";
import { presentAt } from "@shiftpoints/rules";

import { ownDaysOf } from "../../data/answers/knownWeeks";
import { noteToOffer } from "../../data/queue/completeTask";
import { buzzSuccess } from "../../device/haptics";
import { useWorkspace } from "../../hooks/SessionContext";
import { describeEarnings, describeRefusal } from "../../strings/describeNews";
import { t } from "../../strings/i18n";
import { confirm } from "./ConfirmSheet";
import { completionQuestion } from "./completionQuestion";
import { shieldScreen } from "./TapShield";
import { showToast } from "./Toast";

export const noteErrorOf = (note: string) => noteField.safeParse(note).error?.issues[0]?.message;

function showRefusal(refusal: Refusal, note: string) {
  const message =
    refusal.kind === "outdone"
      ? t("outbox.alreadyCompleted")
      : t("outbox.notCompleted", { reason: describeRefusal(refusal) });
  showToast(message, note.trim() ? t("outbox.noteKept") : undefined);
}

/**
 * Completes a task from any screen, with the note that its field holds: stores the work, and only
 * then says so. A screen with a place for errors passes `onNotStored`.
 */
export function useCompletion(onNotStored: (message: string) => void = showToast) {
  const workspace = useWorkspace();

  async function store(task: Task, note: string, repeats?: PendingAction) {
    try {
      showToast(describeEarnings(await workspace.complete(task, note, repeats)));
    } catch (error) {
      if (error instanceof RefusedOnTheSpot) return showRefusal(error.refusal, note);
      return onNotStored(noteErrorOf(note) ?? t("task.notSaved"));
    }
    buzzSuccess();
    workspace.sendQueue();
  }

  return {
    /** Asks first. The question shows the note, since a list has no field for it. */
    async complete(task: Task) {
      const note = noteToOffer(workspace.account, task.id);
      const noteError = noteErrorOf(note);
      if (noteError) return showToast(noteError);
      const day = ownDaysOf(workspace.weeks.getState()).find(({ date }) => date === task.date);
      const present = presentAt(workspace.now(), workspace.zone);
      const { title, message } = completionQuestion(task, day?.shift ?? null, present);
      const noteLine = note.trim() && `${t("outbox.withNote", { note })}\n\n`;
      if (await confirm({ title, message: noteLine + message })) await store(task, note);
    },

    /** Sends refused work again in one tap. The screen must show how `task` has changed. */
    completeAgain(task: Task, refused: PendingAction) {
      // Its card goes, and a double tap must not land on the next one.
      shieldScreen();
      return store(task, noteToOffer(workspace.account, task.id) || (refused.note ?? ""), refused);
    },
  };
}
