import { LIMITS, type MembershipId } from "@shiftpoints/contract";
import { isFullyCompleted, type LocalDate, tallyDay } from "@shiftpoints/rules";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { invalidField } from "../../lib/apiError";
import { keepEarnedBadges } from "../profile/badgeRepository";
import { settleDay } from "./ledger";
import { saveDay, selectOpenDay } from "./ledgerRepository";
import { deleteCredit, deleteTask, saveTask, type TaskRow } from "./taskRepository";

type Place = { memberId: MembershipId; date: LocalDate };

const isSamePlace = (a: Place, b: Place) => a.memberId === b.memberId && a.date === b.date;

type Change = {
  /** Null for a new task. */
  before: TaskRow | null;
  /** Null to delete it. */
  after: TaskRow | null;
  today: LocalDate;
  zone: string;
};

async function recount(tx: Queryable, { memberId, date }: Place, change: Change) {
  const { before, after } = change;
  const day = { ...onlyRow(await selectOpenDay(tx, { memberId, date })), date };
  const tasks = day.tasks.filter((task) => task.id !== before?.id);
  if (after && isSamePlace(after, day)) tasks.push(after);

  if (tasks.length > LIMITS.tasksPerMemberAndDay) {
    const most = LIMITS.tasksPerMemberAndDay;
    throw invalidField("date", `A member can have at most ${most} tasks on one day`);
  }

  const was = tallyDay(date, day.tasks);
  const settled = settleDay(day, tasks);
  // Badges are worked out when someone looks, and here, before their evidence goes.
  if (settled.completed < was.completed || (isFullyCompleted(was) && !isFullyCompleted(settled))) {
    await keepEarnedBadges(tx, memberId, change);
  }
  onlyRow(await saveDay(tx, settled));
}

/** Stores a manager's change with all that follows from it. The members must be locked. */
export async function applyTaskChange(tx: Queryable, change: Change): Promise<void> {
  const { before, after } = change;
  // The day that gains goes first: a badge must not be judged between the two halves of a move.
  if (after) await recount(tx, after, change);
  if (before && !(after && isSamePlace(before, after))) await recount(tx, before, change);

  if (before?.completedAt) await deleteCredit(tx, before.id);
  if (after) await saveTask(tx, after);
  else if (before) await deleteTask(tx, before.id);
}
