import { noteField } from "@shiftpoints/contract";
import {
  layOverDays,
  type PendingAction,
  type ShownDay,
  type ShownTask,
} from "@shiftpoints/pending-actions";
import { presentAt } from "@shiftpoints/rules";
import { useState } from "react";

import { buzzSuccess } from "../../device/haptics";
import { useWorkspace } from "../../hooks/SessionContext";
import { t } from "../../strings/i18n";
import { confirm } from "../common/ConfirmSheet";
import { completionQuestion } from "../common/completionQuestion";
import { showToast } from "../common/Toast";
import type { NoteDraft } from "./useNoteDraft";

/** "Mark complete": asks, stores the work, and only then says so. */
export function useCompletion(task: ShownTask, day: ShownDay, draft: NoteDraft) {
  const workspace = useWorkspace();
  const [error, setError] = useState<string>();
  const noteError = noteField.safeParse(draft.text).error?.issues[0]?.message;

  function describeEarnings(action: PendingAction) {
    const [after = day] = layOverDays([day], [action], workspace.now(), workspace.zone);
    // Midnight may have passed while she was asked. The server will then say why not.
    if (after.completed === day.completed) return t("outbox.waitingToSend");
    const points = t("common.points", { count: task.points });
    const bonus = after.bonusPoints - day.bonusPoints;
    return bonus > 0 ? t("task.earnedWithBonus", { points, bonus }) : t("task.earned", { points });
  }

  async function complete() {
    setError(undefined);
    if (noteError) return showToast(noteError);
    const question = completionQuestion(
      task,
      day.shift,
      presentAt(workspace.now(), workspace.zone),
    );
    if (!(await confirm(question))) return;

    const action = await workspace.complete(task, draft.text).catch(() => null);
    if (!action) return setError(t("task.notSaved"));
    draft.change("");
    showToast(describeEarnings(action));
    buzzSuccess();
    workspace.sendQueue();
  }

  return { complete, error, noteError };
}
