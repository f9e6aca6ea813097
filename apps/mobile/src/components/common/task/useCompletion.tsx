import { flagsOf, type Task } from "@shiftpoints/contract";
import { type Completion, RefusedOnTheSpot } from "@shiftpoints/pending-actions";
import {
  hoursBeforeShift,
  type Present,
  presentAt,
  type ShiftHours,
  shiftOfTask,
  shiftsOf,
} from "@shiftpoints/rules";

import { answersToOffer, isBlank } from "../../../data/proof/answers";
import { noteToOffer, RefusedWithReading } from "../../../data/queue/taps";
import { ownDaysOf } from "../../../data/weeks/knownWeeks";
import { buzzSuccess } from "../../../device/haptics";
import { useWorkspace } from "../../../hooks/SessionContext";
import { describeEarnings, describeRefusal } from "../../../strings/describeNews";
import { clockTime } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { shownName } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";
import { NoteField, noteErrorOf } from "../form/NoteField";
import { shieldScreen } from "../gesture/TapShield";
import { confirm } from "../sheet/ConfirmSheet";
import { showToast } from "../sheet/Toast";

/** What to ask before completing a task. At 02:00 it is easy to tap tonight's for last night's. */
function completionQuestion(task: Task, shift: ShiftHours | null, present: Present) {
  const hours = hoursBeforeShift(task, shift, present);
  const warning =
    shift && hours !== null && t("task.beforeShift", { start: clockTime(shift.start), hours });
  const claims = flagsOf(task).map(
    ({ handOver, userId }) =>
      handOver &&
      userId !== task.assigneeId &&
      t("flags.beforeCompleting", { name: shownName(handOver.userName) }),
  );
  return {
    title: t("task.confirm", { title: task.title }),
    message: [warning, ...claims, t("task.confirmHint")].filter(Boolean).join("\n\n"),
  };
}

function showRefusal(error: RefusedOnTheSpot, note: string, hasAnswers: boolean) {
  const { refusal } = error;
  const message =
    refusal.kind === "outdone"
      ? t("outbox.alreadyCompleted")
      : t("outbox.notCompleted", { reason: describeRefusal(refusal) });
  const details = [
    hasAnswers ? t("unsent.answersKept") : note.trim() && t("outbox.noteKept"),
    error instanceof RefusedWithReading && t("unsent.readingWillBeReported"),
  ];
  showToast(message, details.filter(Boolean).join("\n") || undefined);
}

/**
 * Completes a task from any screen, with the note that its field holds: stores the work, and only
 * then says so. A screen with a place for errors passes `onNotStored`.
 */
export function useCompletion(onNotStored: (message: string) => void = showToast) {
  const t = useT();
  const workspace = useWorkspace();

  async function store(task: Task, note: string, repeats?: Completion) {
    try {
      showToast(describeEarnings(await workspace.complete(task, note, repeats)));
    } catch (error) {
      if (error instanceof RefusedWithReading) workspace.sendQueue();
      const hasAnswers = !answersToOffer(workspace.account, task).every(isBlank);
      if (error instanceof RefusedOnTheSpot) return showRefusal(error, note, hasAnswers);
      return onNotStored(noteErrorOf(note) ?? t("task.notSaved"));
    }
    buzzSuccess();
    workspace.sendQueue();
  }

  const noteOf = (task: Task) => noteToOffer(workspace.account, task.id);

  function questionAbout(task: Task) {
    const day = ownDaysOf(workspace.weeks.getState()).find(({ date }) => date === task.date);
    const shift = day ? shiftOfTask(task, shiftsOf(day)) : null;
    return completionQuestion(task, shift, presentAt(workspace.now(), workspace.zone));
  }

  return {
    /** From a screen that has the note's field. */
    async complete(task: Task) {
      const noteError = noteErrorOf(noteOf(task));
      if (noteError) return showToast(noteError);
      if (await confirm(questionAbout(task))) await store(task, noteOf(task));
    },

    /** From a row of a list: the question holds the note's field. */
    async completeWithNote(task: Task) {
      const field = {
        input: <NoteField account={workspace.account} task={task} />,
        isValid: () => !noteErrorOf(noteOf(task)),
      };
      if (await confirm({ ...questionAbout(task), field })) await store(task, noteOf(task));
    },

    /** Sends refused work again in one tap. The screen must show how `task` has changed. */
    completeAgain(task: Task, refused: Completion) {
      // Its card goes, and a double tap must not land on the next one.
      shieldScreen();
      return store(task, noteOf(task) || (refused.note ?? ""), refused);
    },
  };
}
