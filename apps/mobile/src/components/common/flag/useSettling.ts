import type { SettleAction } from "@shiftpoints/contract";

import { settleTasks, type TaskToSettle } from "../../../data/writes/settleTasks";
import { useWorkspace } from "../../../hooks/SessionContext";
import { useWrite } from "../../../hooks/useWrite";
import { describeMeanwhile } from "../../../strings/describeMeanwhile";
import { useT } from "../../../strings/useT";
import { showToast } from "../sheet/Toast";
import { useReasonQuestion } from "./useReasonQuestion";

type Action = Exclude<SettleAction, "pass" | "sendBack">;

const hasFlag = (task: TaskToSettle) => "flag" in task && task.flag !== null;
const isCompleted = (task: TaskToSettle) => "status" in task && task.status === "completed";

/** Excuses, reopens, credits or dismisses tasks: asks for any reason, and then says what was done. */
export function useSettling() {
  const t = useT();
  const workspace = useWorkspace();
  const question = useReasonQuestion();
  const { run, isBusy, error } = useWrite();

  function askReason(action: Action, tasks: readonly TaskToSettle[]) {
    if (action === "dismiss" || action === "credit") return "";
    const about = { count: tasks.length, title: tasks[0]?.title ?? "" };
    const effect = action === "reopen" && tasks.some(isCompleted) ? "undo" : action;
    return question.ask({
      subject: [action, ...tasks.map(({ id, assigneeId }) => `${id} ${assigneeId}`)].join(),
      title: t(`flags.ask.${action}`, about),
      message: t(`flags.effect.${effect}`, about),
      reopens: action === "reopen" ? tasks : [],
    });
  }

  /** Gives whether the server has answered. */
  async function settle(action: Action, tasks: readonly TaskToSettle[]): Promise<boolean> {
    const reason = await askReason(action, tasks);
    if (reason === null) return false;

    let isAnswered = false;
    await run(async () => {
      const { settled, skipped, meanwhile } = await settleTasks(workspace, action, tasks, reason);
      isAnswered = true;
      const left = t("flags.skipped", { count: skipped.length });
      const why = describeMeanwhile(meanwhile);
      if (settled.length === 0) return showToast(left, why);
      question.forget();
      const done = action === "dismiss" && !tasks.every(hasFlag) ? "dismissMiss" : action;
      const detail = skipped.length > 0 ? [left, ...why] : [];
      showToast(t(`flags.done.${done}`, { count: settled.length }), detail);
    });
    return isAnswered;
  }

  return { settle, isBusy, error };
}
