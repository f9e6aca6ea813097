import type { Problem, ProblemId, Task } from "@shiftpoints/contract";
import { useState } from "react";

import { causeOf, isRefusal } from "../../../data/http/apiError";
import { assignRepair, closeProblem } from "../../../data/writes/problems";
import { deleteTask, type TaskValues } from "../../../data/writes/taskWrites";
import { useToday, useWorkspace } from "../../../hooks/SessionContext";
import { useWrite } from "../../../hooks/useWrite";
import { shownStart } from "../../../strings/format";
import { shownName } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";
import { useReasonQuestion } from "../../common/flag/useReasonQuestion";
import { shieldScreen } from "../../common/gesture/TapShield";
import { describeRepair, nameProblem } from "../../common/plan/repairs";
import { hideToast, showToast } from "../../common/sheet/Toast";

/** Makes tasks of a screen's problems, or closes them. */
export function useProblemActions() {
  const t = useT();
  const workspace = useWorkspace();
  const today = useToday();
  const question = useReasonQuestion();
  const { run, error } = useWrite();
  const [choosingFor, setChoosingFor] = useState<Problem>();
  const [busyIds, setBusyIds] = useState<ProblemId[]>([]);

  async function change({ id }: Problem, write: () => Promise<void>) {
    // An earlier toast's Undo would seem to be about this problem.
    hideToast();
    setBusyIds((ids) => [...ids, id]);
    await run(write, id);
    setBusyIds((ids) => ids.filter((each) => each !== id));
    shieldScreen();
  }

  const undoing = (task: Task) => ({
    label: t("plan.undo.action"),
    onPress: () => void undo(task),
  });

  async function undo(task: Task) {
    showToast(t("plan.undo.running"));
    try {
      const changed = await deleteTask(workspace, task, () => showToast(t("repairs.takenBack")));
      if (changed) showToast(t("flags.skipped", { count: 1 }));
    } catch (failure) {
      showToast(t("plan.undo.failed"), causeOf(failure), undoing(task));
    }
  }

  return {
    error,
    isBusyWith: ({ id }: Problem) => busyIds.includes(id),
    choosingFor,
    choosePerson: setChoosingFor,
    stopChoosing: () => setChoosingFor(undefined),

    assign: (problem: Problem, values: TaskValues, name: string) =>
      change(problem, async () => {
        const outcome = await assignRepair(workspace, problem.id, values);
        if ("meanwhile" in outcome) {
          return showToast(t("repairs.notMade"), describeRepair(outcome.meanwhile, today));
        }
        const { task } = outcome;
        const message = t("repairs.given", { name, when: shownStart(task, today) });
        showToast(message, task.title, undoing(task));
      }),

    async close(problem: Problem) {
      const { id, repair } = problem;
      const lines = [
        nameProblem(problem),
        t("repairs.closeEffect"),
        repair?.status === "assigned" &&
          t("repairs.taskStays", { name: shownName(repair.assigneeName) }),
      ];
      const note = await question.ask({
        subject: id,
        title: t("repairs.closeQuestion"),
        message: lines.filter(Boolean).join("\n"),
        words: { label: t("task.note"), hint: t("repairs.noteHint") },
      });
      if (note === null) return;
      await change(problem, async () => {
        try {
          await closeProblem(workspace, id, note);
          showToast(t("repairs.closed"));
        } catch (failure) {
          // Another manager was first. The card goes, so an error must not stay behind.
          if (!isRefusal(failure, 409)) throw failure;
          showToast(causeOf(failure), note.trim() ? t("repairs.noteNotSaved") : []);
        }
      });
    },
  };
}

export type ProblemActions = ReturnType<typeof useProblemActions>;
