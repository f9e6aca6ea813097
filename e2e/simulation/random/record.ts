import { isDeepStrictEqual } from "node:util";

import { describeNews } from "../../../apps/mobile/src/data/queue/kinds";
import { isCompletion, isFlagging } from "../rig/network";
import type { Phone } from "../rig/phone";
import type { World } from "../rig/world";
import { isOnSameDay } from "./days";

/** What a task asks of her. One that asks only for the tap lacks the last two fields. */
const demandsOf = ({ title, description, steps = [], notBefore = false } = {}) => [
  title,
  description,
  steps,
  notBefore,
];

/** What people did and were told, noted outside the app. The promises are checked against it. */
export function createRecord(world: World, phone: Phone, asksForProof: boolean) {
  /** When each task's completion was last reopened. That stays true if the task is then deleted. */
  const undoneAt = new Map<string, string>();
  /** The `updatedAt` that each task had when it was last taken off a day. */
  const takenAwayAt = new Map<string, string>();
  const record = {
    asksForProof,
    /** Ana's and Ben's days and tasks, as they were after the last write. */
    server: { days: [], tasks: [] },
    /** The job that each task stands for. Several ids can stand for one. */
    workById: new Map<string, string>(),
    /** Each task as its manager last left it. */
    tasks: new Map(),
    /** Each "Confirm". One that had its toast has an `actionId`. */
    taps: [],
    /** Each completion that the server answered with 200, whether or not the phone heard. */
    receipts: [],
    /** The same for flags and withdrawals. */
    flagTaps: [],
    flagReceipts: [],
    /** Each answer to a step, each text of a problem, each picture and each "Send" of a problem. */
    answers: [],
    problemTexts: [],
    photos: [],
    reports: [],
    /** The account that she last began to sign out of. */
    leaving: null,
    /** The actions whose cards she dismissed. */
    dismissed: [],
    /** The problems as they were after the last write. */
    problems: [],
    /** The problem that each repair task was made from. */
    repairs: new Map<string, string>(),
    /** The problems that the manager closed, and those that a repair ever did. */
    closedIds: new Set<string>(),
    repairedIds: new Set<string>(),
    /** Tasks that were ever reopened, moved or given anew. */
    restartedIds: new Set<string>(),
    routines: [],
    /** The members who are removed now, and the tasks that were open when one was. */
    removedIds: new Set<string>(),
    takenByRemoval: [],
    /** Tasks that the manager deleted herself, unlike those that a routine took away. */
    deletedIds: new Set<string>(),
    /** Tasks with the flag that Credit settled. */
    credited: [],
    /** Each step, and what each write did to the tasks. */
    trace: [] as string[],
    faults: [] as string[],
    counts: {
      steps: 0,
      staleWrites: 0,
      excusedYetDone: 0,
      bonusesTakenBack: 0,
      missesLeftBehind: 0,
      handOvers: 0,
      passed: 0,
      sentBack: 0,
      breakages: 0,
      badReadings: 0,
      photosOverQuota: 0,
      photosPassed: 0,
    },
    /** The phone's clock was set, or its offset not stored, so it cannot be held to the time. */
    mayMistakeTime: false,

    noteExchange,

    noteManagersChange({ before, after, deed }) {
      for (const old of before.tasks) {
        const task = after.tasks.find(({ id }) => id === old.id);
        if (!task || !isOnSameDay(task, old)) takenAwayAt.set(old.id, old.updatedAt);
        if (task?.givenAt !== old.givenAt || task?.reopenedAt !== old.reopenedAt) {
          record.restartedIds.add(old.id);
        }
        if (!task) record.tasks.delete(old.id);
        if (!task && deed.kind === "delete") record.deletedIds.add(old.id);
        if (old.completedAt && task && !task.completedAt) undoneAt.set(task.id, task.reopenedAt);
      }
      for (const task of after.tasks) {
        const old = before.tasks.find(({ id }) => id === task.id);
        if (old?.updatedAt === task.updatedAt) continue;
        // Day gives only a few fields of an excused task.
        record.tasks.set(task.id, { ...record.tasks.get(task.id), ...task });
      }
    },

    noteDismissal(action) {
      record.dismissed.push(action);
      dismissedCards.push(cardOf(action));
      for (const tap of [...record.taps, ...record.flagTaps])
        tap.isDismissed ||= tap.actionId === action.id;
    },

    wasDismissed: (actionId: string) => record.dismissed.some(({ id }) => id === actionId),

    tapsWithAnswers: () =>
      [...record.taps, ...record.flagTaps].filter(({ results }) => results?.length > 0),

    /** Every toast, and every card that was read and dismissed or is still there to read. */
    allNews: () => [...phone.toastTexts, ...dismissedCards, ...phone.actions.map(cardOf)],

    /** A manager has reopened a completion of its task since the employee's screen was drawn. */
    wasUndone: ({ seen }) => undoneAt.get(seen.id) > (seen.reopenedAt ?? ""),

    /** Under cover, one person's copy of a routine's item can stand for another's. */
    isSameItem: (id: string, otherId: string) => itemOf(id) === itemOf(otherId),

    wasCredited: ({ seen, person, note }) =>
      record.credited.some(
        ({ id, flag }) =>
          record.isSameItem(id, seen.id) &&
          flag.userId === person.userId &&
          (!note || flag.note === note),
      ),

    /** Nothing gives the server a reason to refuse it. Reopening what only looked missed is none. */
    mustCount: (tap) =>
      !record.mayMistakeTime &&
      !record.wasUndone(tap) &&
      tap.seen.updatedAt > (takenAwayAt.get(tap.seen.id) ?? "") &&
      !tap.arrivedWhileRemoved &&
      !record.credited.some(({ id }) => id === tap.seen.id) &&
      isDeepStrictEqual(demandsOf(record.tasks.get(tap.seen.id)), demandsOf(tap.seen)),

    /** The later taps of the same person on the same task. */
    tapsAfter: (tap) =>
      record.taps
        .slice(record.taps.indexOf(tap) + 1)
        .filter(({ person, seen }) => person === tap.person && seen.id === tap.seen.id),
  };

  const itemOf = (id: string) => record.workById.get(id).split(" for ")[0];

  const dismissedCards: string[] = [];
  function cardOf(action) {
    const { headline, reasons } = phone.workspace
      ? phone.shows.card(action)
      : describeNews(action, world.today());
    return headline && [headline, `“${action.title}”`, ...reasons].join("\n");
  }

  /** A completion or a flag has reached the server. */
  function noteExchange(exchange) {
    const { route, body, headers, answer } = exchange;
    const actionId = body?.actionId ?? new URLSearchParams(route.split("?")[1]).get("actionId");
    const tap = [...record.taps, ...record.flagTaps].find((each) => each.actionId === actionId);
    if (tap && record.removedIds.has(tap.person.userId)) tap.arrivedWhileRemoved = true;
    if (isFlagging(exchange) && answer.status === 200) {
      record.flagReceipts.push({ ...body, task: JSON.parse(answer.data).task });
    }
    if (!isCompletion(exchange)) return;
    if (tap && tap.person.userId !== world.ownerOf(headers.authorization)) {
      record.faults.push(
        `Leak: the completion of ${tap.seen.title} went out under another's token`,
      );
    }
    if (answer.status !== 200) return;
    const { task, day } = JSON.parse(answer.data);
    const known = record.server.tasks.find(({ id }) => id === task.id);
    const isRepeat = known?.status === "completed";
    if (known?.status === "excused") record.counts.excusedYetDone++;
    record.receipts.push({ ...body, task, day, completedTheTask: !isRepeat, at: world.time.now() });
  }

  return record;
}
