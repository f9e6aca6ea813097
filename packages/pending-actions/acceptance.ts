import type { Completed } from "@shiftpoints/contract";

import { type Correction, isWaiting } from "./action";
import { includesResults } from "./answers";
import type { SendResult } from "./drain";
import type { Completion } from "./kinds/completion";
import { layOverDays } from "./overlay";
import type { Queue } from "./queue";

/**
 * Why the bonus that a toast showed is not in the server's answer. If it only awaits other work in
 * the queue, that work takes the promise over, and is held to it in its turn.
 */
async function checkBonus(
  queue: Queue,
  { id, shownBonus, timeZone }: Completion,
  { day }: Completed,
  now: number,
): Promise<Correction["bonus"]> {
  if (shownBonus === 0 || day.bonusPoints > 0) return undefined;
  const others = queue.list().filter((other) => other.id !== id && isWaiting(other));
  const [foreseen] = layOverDays([day], others, now, timeZone);
  const tasks = foreseen?.tasks ?? [];

  if (!foreseen?.bonusPoints) {
    const open = tasks.find((task) => !task.completedAt);
    return { shown: shownBonus, openTitle: open?.title, isMissed: open?.status === "missed" };
  }
  for (const { unsent } of tasks) if (unsent) await queue.update(unsent.id, { shownBonus });
  return undefined;
}

/** Holds the server's answer to a completion against what the employee typed and was shown. */
export async function reviewAcceptance(
  queue: Queue,
  action: Completion,
  answer: Completed,
  now: number,
): Promise<SendResult> {
  const { note, shownPoints: shown } = action;
  const earned = answer.task.points;
  const points = shown === null || shown === earned ? undefined : { shown, earned };
  const bonus = await checkBonus(queue, action, answer, now);
  const correction = points || bonus ? { points, bonus } : undefined;
  // Another phone was first, and its note and answers stand. These must not vanish unseen.
  const isOutdone =
    (note && note !== answer.task.note) || !includesResults(answer.task.results, action.results);
  const refusal = isOutdone ? { kind: "outdone" as const } : undefined;
  return refusal || correction ? { outcome: "news", refusal, correction } : { outcome: "done" };
}
