import { isDeepStrictEqual } from "node:util";

import { LIMITS, type MembershipId, type UserId } from "@shiftpoints/contract";
import type { TypeCounts } from "@shiftpoints/infra/schema";
import {
  bonusEarnedAt,
  followWork,
  getsNewDeadline,
  hasTasksOrPoints,
  isPastDeadline,
  type LocalDate,
  mayTakeBadgeEvidence,
  type Present,
  pointsEarnedBy,
  tallyDay,
  toInstant,
  withoutShared,
} from "@shiftpoints/rules";

import type { Author } from "../lib/caller";
import { nextUpdatedAt } from "../lib/nextUpdatedAt";
import {
  dayIsFull,
  dayKey,
  type Ledger,
  type LedgerMember,
  type LedgerTask,
  type MemberDay,
  type TaskChange,
} from "./ledger";
import { type LedgerRows, lateChangesOf, noRows, routineExceptionOf } from "./ledgerRows";
import { withMissesLeftBehind } from "./missesLeftBehind";
import { addTypeCounts, countTypes } from "./typeCounts";

/** All that follows from some changes. */
export type SavePlan = {
  /** The members whose days change, each with the revision that was read. */
  members: LedgerMember[];
  rows: LedgerRows;
  /** The members whose badges must be stored first. */
  keepBadgesOf: MembershipId[];
  /** The ledger once this is saved. */
  after: Ledger;
};

type Day = MemberDay & { before: LedgerTask[]; after: LedgerTask[] };

function addTaskRows(rows: LedgerRows, before: LedgerTask | undefined, after: LedgerTask | null) {
  if (after) rows[before ? "changedTasks" : "newTasks"].push(after);
  else if (before) rows.deletedTasks.push({ id: before.id });

  if (after?.completedAt && !before?.completedAt) {
    const { membershipId, id: taskId, date, completedAt: earnedAt, shared } = after;
    const amount = pointsEarnedBy(after.assigneeId, after);
    rows.credits.push({ membershipId, taskId, date, amount, kind: "task", earnedAt, shared });
  } else if (before?.completedAt && !after?.completedAt) {
    rows.forfeitedCredits.push({ taskId: before.id });
  }
}

const onSomeDay = (tasks: Ledger["tasks"]) =>
  [...tasks.values()].filter((task) => !task.unassigned);

/** The days that hold a changed task, before or after, each with all of its tasks. */
function changedDays(changes: TaskChange[], before: Ledger["tasks"], after: Ledger["tasks"]) {
  const days = new Map<string, Day>();
  const changed = changes.flatMap(({ taskId, event }) => {
    // A tick on a list is no news to the member under whom the task happened to be filed.
    const isTick = event.kind === "completed" && event.details?.shared;
    return isTick ? [after.get(taskId)] : [before.get(taskId), after.get(taskId)];
  });
  for (const task of changed) {
    if (!task) continue;
    days.set(dayKey(task), { assigneeId: task.assigneeId, date: task.date, before: [], after: [] });
  }
  for (const task of onSomeDay(before)) days.get(dayKey(task))?.before.push(task);
  for (const task of onSomeDay(after)) days.get(dayKey(task))?.after.push(task);
  return days.values();
}

const counted = (tasks: LedgerTask[]) => tasks.filter((task) => !task.excuse);

/** A day's tasks with the bonus terms that its change gives them, and the work that left it. */
function followDay({ date, before, after }: Day, member: LedgerMember, present: Present) {
  const isStillDue = (task: LedgerTask) => !task.completedAt && !isPastDeadline(task, present);
  const { terms, taken } = followWork({
    before,
    after,
    takenEarlier: member.takenWork.filter((work) => work.date === date),
    at: toInstant(present.now),
    hasBegun: date <= present.today,
    isDeparture: !member.active && counted(before).some(isStillDue),
  });
  return {
    tasks: after.map((task) => {
      const bonusTerms = terms.get(task.id) ?? null;
      return isDeepStrictEqual(bonusTerms, task.bonusTerms) ? task : { ...task, bonusTerms };
    }),
    taken: taken.map((work) => ({ ...work, membershipId: member.id, date })),
  };
}

/** Work that was done is never refused for want of room, as an excused task's might be. */
function isOverfilled(before: LedgerTask[], after: LedgerTask[]) {
  if (withoutShared(after).length <= LIMITS.tasksPerMemberAndDay) return false;
  const held = new Set(before.map((task) => task.id));
  return after.some((task) => !held.has(task.id) && !task.completedAt);
}

const withPointsEarned = (task: LedgerTask) =>
  task.shared ? { ...task, points: pointsEarnedBy(task.assigneeId, task) } : task;

function countDay(date: LocalDate, tasks: LedgerTask[]) {
  const own = withoutShared(tasks);
  const completions = own.flatMap((task) => task.completedAt ?? []);
  return {
    tally: tallyDay(date, tasks.map(withPointsEarned)),
    types: countTypes(own),
    shared: tasks.length - own.length,
    lastCompletedAt: completions.sort().at(-1) ?? null,
    bonusAt: bonusEarnedAt(tasks),
  };
}

type DayCount = ReturnType<typeof countDay>;

function addDayRows(
  rows: LedgerRows,
  membershipId: MembershipId,
  before: DayCount,
  after: DayCount,
) {
  const { tally, types, lastCompletedAt, bonusAt } = after;
  const { date, bonusPoints: amount } = tally;

  if (hasTasksOrPoints(tally))
    rows.tallies.push({ membershipId, lastCompletedAt, types, ...tally });
  else rows.emptiedDays.push({ membershipId, date });

  if (bonusAt === before.bonusAt) return;
  if (!bonusAt) rows.forfeitedBonuses.push({ membershipId, date });
  else
    rows.bonuses.push({
      membershipId,
      taskId: null,
      date,
      amount,
      kind: "bonus",
      earnedAt: bonusAt,
      shared: false,
    });
}

const recountTypes = (totals: TypeCounts, before: DayCount, after: DayCount) =>
  addTypeCounts(addTypeCounts(totals, before.types, -1), after.types);

/** Works out every row that some changes write. `beyondDays` has those that no day gives. */
export function planSave(
  ledger: Ledger,
  decided: TaskChange[],
  author: Author,
  beyondDays: Pick<LedgerRows, "pushes" | "problems">,
): SavePlan {
  const changes = withMissesLeftBehind(ledger, decided);
  const { now, today } = ledger.present;
  const at = toInstant(now);
  const rows = noRows();
  rows.pushes = [...beyondDays.pushes];
  rows.problems = beyondDays.problems;
  rows.lateChanges = lateChangesOf(ledger, changes);

  const tasks = new Map(ledger.tasks);
  for (const { taskId, task, event, push } of changes) {
    const before = ledger.tasks.get(taskId);
    if (tasks.get(taskId) !== before) throw new Error("One save changes a task twice");
    const after = task && { ...task, updatedAt: nextUpdatedAt(before, now) };
    const isUndo = event.kind === "restored";
    if (before && after && !isUndo && getsNewDeadline(before, after, ledger.present))
      after.keptDeadline = null;
    const exception = before && routineExceptionOf(before, event);
    if (exception) rows.routineExceptions.push(exception);
    if (exception && after) after.routineItemId = null;
    if (after) tasks.set(taskId, after);
    else tasks.delete(taskId);

    const { kind, note = null, details = {} } = event;
    const { companyId, userId: actorId } = author;
    rows.events.push({ taskId, companyId, actorId, at, kind, note, details });
    if (after && push) rows.pushes.push({ membershipId: after.membershipId, taskId, ...push });
  }

  const changedMembers = new Map<UserId, LedgerMember>();
  const keepBadgesOf = new Set<MembershipId>();
  for (const day of changedDays(changes, ledger.tasks, tasks)) {
    const member = changedMembers.get(day.assigneeId) ?? ledger.members.get(day.assigneeId);
    if (!member || !ledger.days.has(dayKey(day))) throw new Error("A changed day was not read");
    if (isOverfilled(counted(day.before), counted(day.after))) throw dayIsFull();

    const followed = followDay(day, member, ledger.present);
    for (const task of followed.tasks) tasks.set(task.id, task);
    rows.takenWork.push(...followed.taken);

    const before = countDay(day.date, counted(day.before));
    const after = countDay(day.date, counted(followed.tasks));
    addDayRows(rows, member.id, before, after);
    const typeTotals = recountTypes(member.typeTotals, before, after);
    changedMembers.set(day.assigneeId, { ...member, typeTotals });
    if (after.shared < before.shared || mayTakeBadgeEvidence(before.tally, after.tally, today)) {
      keepBadgesOf.add(member.id);
    }
  }

  // Last, since a change can give other tasks of its day new bonus terms.
  for (const id of new Set([...ledger.tasks.keys(), ...tasks.keys()])) {
    const [before, after] = [ledger.tasks.get(id), tasks.get(id)];
    if (after !== before) addTaskRows(rows, before, after ?? null);
  }

  const members = new Map(ledger.members);
  for (const [userId, member] of changedMembers) {
    members.set(userId, { ...member, revision: member.revision + 1 });
  }
  return {
    members: [...changedMembers.values()],
    rows,
    keepBadgesOf: [...keepBadgesOf],
    after: { ...ledger, members, tasks },
  };
}
