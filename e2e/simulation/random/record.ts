import { toInstant } from "@shiftpoints/rules";

import { describeNews } from "../../../apps/mobile/src/data/queue/kinds";
import { isCompletion, isFlagging } from "../rig/network";
import type { Phone } from "../rig/phone";
import type { World } from "../rig/world";

/** What people did and were told, noted outside the app. The promises are checked against it. */
export function createRecord(world: World, phone: Phone) {
  /** When each task's completion was last reopened. That stays true if the task is then deleted. */
  const undoneAt = new Map<string, string>();
  const record = {
    /** Each task as its manager last left it. */
    tasks: new Map(),
    /** Each "Confirm". One that had its toast has an `actionId`. */
    taps: [],
    /** Each completion that the server answered with 200, whether or not the phone heard. */
    receipts: [],
    /** The same for flags and withdrawals. */
    flagTaps: [],
    flagReceipts: [],
    faults: [] as string[],
    counts: { staleWrites: 0, excusedYetDone: 0 },
    /** The phone's clock was set, or its offset not stored, so it cannot be held to the time. */
    mayMistakeTime: false,

    noteChange(before, after) {
      if (before.completedAt) undoneAt.set(after.id, after.reopenedAt);
      record.tasks.set(after.id, { ...after });
    },

    /** Excusing and dismissing a flag answer with no task. */
    noteSettling(before, isExcused: boolean) {
      const updatedAt = toInstant(Math.max(world.time.now(), Date.parse(before.updatedAt) + 1));
      record.tasks.set(before.id, { ...record.tasks.get(before.id), updatedAt, isExcused });
    },

    noteDismissal(action) {
      dismissedCards.push(cardOf(action));
      for (const tap of [...record.taps, ...record.flagTaps])
        tap.isDismissed ||= tap.actionId === action.id;
    },

    /** Every toast, and every card that was read and dismissed or is still there to read. */
    allNews: () => [...phone.toastTexts, ...dismissedCards, ...phone.actions.map(cardOf)],

    /** A manager has reopened a completion of its task since the employee's screen was drawn. */
    wasUndone: ({ seen }) => undoneAt.get(seen.id) > (seen.reopenedAt ?? ""),

    /** Nothing gives the server a reason to refuse it. Reopening what only looked missed is none. */
    mustCount: (tap) =>
      !record.mayMistakeTime &&
      !record.wasUndone(tap) &&
      ["assigneeId", "givenAt", "title", "description"].every(
        (field) => record.tasks.get(tap.seen.id)?.[field] === tap.seen[field],
      ),

    /** The later taps of the same person on the same task. */
    tapsAfter: (tap) =>
      record.taps
        .slice(record.taps.indexOf(tap) + 1)
        .filter(({ person, seen }) => person === tap.person && seen.id === tap.seen.id),
  };

  const dismissedCards: string[] = [];
  function cardOf(action) {
    const { headline, reasons } = phone.workspace
      ? phone.shows.card(action)
      : describeNews(action, world.today());
    return headline && [headline, `“${action.title}”`, ...reasons].join("\n");
  }

  phone.network.onServed = (exchange) => {
    const { body, headers, answer } = exchange;
    if (isFlagging(exchange) && answer.status === 200) {
      record.flagReceipts.push({ ...body, task: JSON.parse(answer.data).task });
    }
    if (!isCompletion(exchange)) return;
    const tap = record.taps.find(({ actionId }) => actionId === body.actionId);
    if (tap && tap.person.userId !== world.ownerOf(headers.authorization)) {
      record.faults.push(
        `Leak: the completion of ${tap.seen.title} went out under another's token`,
      );
    }
    if (answer.status !== 200) return;
    const { task, day } = JSON.parse(answer.data);
    const isRepeat = record.receipts.some(
      (earlier) => earlier.task.id === task.id && earlier.task.receivedAt === task.receivedAt,
    );
    const known = record.tasks.get(task.id);
    if (known.isExcused) record.counts.excusedYetDone++;
    known.isExcused = false;
    record.receipts.push({ ...body, task, day, completedTheTask: !isRepeat, at: world.time.now() });
  };

  return record;
}
