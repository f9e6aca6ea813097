import type { SettleAction, UserId } from "@shiftpoints/contract";
import { uniq } from "es-toolkit/array";

import { settleTasks, type TaskToSettle } from "../../../data/writes/settleTasks";
import { useWorkspace } from "../../../hooks/SessionContext";
import { useWrite } from "../../../hooks/useWrite";
import { describeMeanwhile } from "../../../strings/describeMeanwhile";
import { listed } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { describeDoubts } from "../proof/describeDoubts";
import { confirm } from "../sheet/ConfirmSheet";
import { hideToast, showToast } from "../sheet/Toast";
import { useReasonQuestion } from "./useReasonQuestion";

type Tasks = readonly TaskToSettle[];

const hasFlag = (task: TaskToSettle) => "flag" in task && task.flag !== null;
const isCompleted = (task: TaskToSettle) => "status" in task && task.status === "completed";
const isNobodys = (task: TaskToSettle) =>
  !task.assigneeId || ("unassigned" in task && task.unassigned);
const isCheck = (action: SettleAction) => action === "pass" || action === "sendBack";

const subjectOf = (action: SettleAction, tasks: Tasks) =>
  [action, ...tasks.map(({ id, assigneeId }) => `${id} ${assigneeId}`)].join();

/**
 * Excuses, reopens, credits, checks or dismisses tasks: asks for any reason, and then says what was
 * done. With `nameOf`, a check also says whose work it is.
 */
export function useSettling(nameOf?: (userId: UserId) => string) {
  const t = useT();
  const workspace = useWorkspace();
  const question = useReasonQuestion();
  const { run, isBusy, error } = useWrite();

  /** "Done by Ana (8) and Ben (4)." */
  function whose(tasks: Tasks): string[] {
    if (!nameOf) return [];
    const shares = uniq(tasks.flatMap((task) => task.assigneeId ?? [])).map((userId) => {
      const count = tasks.filter((task) => task.assigneeId === userId).length;
      return tasks.length > 1 ? t("checks.share", { name: nameOf(userId), count }) : nameOf(userId);
    });
    return [t("checks.doneBy", { names: listed(shares) })];
  }

  /** "Select all" also takes the tasks that she has not scrolled to. */
  function confirmPassing(tasks: Tasks) {
    const doubts = describeDoubts(tasks.filter((task) => "note" in task));
    return confirm({
      title: t("flags.ask.pass", { count: tasks.length }),
      message: [...whose(tasks), ...doubts].join("\n"),
    });
  }

  /** Null if she cancels. */
  async function askReason(action: SettleAction, tasks: Tasks): Promise<string | null> {
    if (action === "dismiss" || action === "credit") return "";
    if (action === "pass") return tasks.length === 1 || (await confirmPassing(tasks)) ? "" : null;

    const about = { count: tasks.length, title: tasks[0]?.title ?? "" };
    const asked = { subject: subjectOf(action, tasks), title: t(`flags.ask.${action}`, about) };
    if (action === "sendBack") {
      return question.ask({
        ...asked,
        message: [...whose(tasks), t("flags.effect.undo", about)].join("\n"),
        reopens: tasks,
        words: {
          label: t("task.note"),
          hint: t("checks.noteHint"),
          ifBlank: t("checks.noteNeeded"),
        },
      });
    }
    const effect = action === "reopen" && tasks.some(isCompleted) ? "undo" : action;
    return question.ask({
      ...asked,
      message: t(`flags.effect.${effect}`, about),
      reopens: action === "reopen" ? tasks : [],
      words: tasks.every(isNobodys)
        ? { label: t("flags.reasonLabel"), hint: t("sharedLists.reasonHint") }
        : undefined,
    });
  }

  /** Gives whether the server has answered. */
  async function settle(action: SettleAction, tasks: Tasks): Promise<boolean> {
    const reason = await askReason(action, tasks);
    if (reason === null) return false;

    const subject = subjectOf(action, tasks);
    let isAnswered = false;
    await run(async () => {
      const { settled, skipped, meanwhile } = await settleTasks(workspace, action, tasks, reason);
      isAnswered = true;
      const left = t("flags.skipped", { count: skipped.length });
      const why = describeMeanwhile(meanwhile);
      if (settled.length === 0) return showToast(left, why);
      question.forget(subject);
      const done = action === "dismiss" && !tasks.every(hasFlag) ? "dismissMiss" : action;
      showToast(t(`flags.done.${done}`, { count: settled.length }), [
        ...(isCheck(action) ? whose(tasks.filter(({ id }) => settled.includes(id))) : []),
        ...(skipped.length > 0 ? [left, ...why] : []),
      ]);
    }, subject);
    // The toast for the task before would read as if this one had been settled.
    if (!isAnswered) hideToast();
    return isAnswered;
  }

  return { settle, isBusy, error };
}
