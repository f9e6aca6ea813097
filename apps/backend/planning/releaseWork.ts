import type { TaskId, UserId } from "@shiftpoints/contract";
import { dateAt, isPastDeadline, presentAt } from "@shiftpoints/rules";

import { within } from "../infra/database/database";
import { changeTasks } from "../ledger/changeTasks";
import { decideRelease, decideReturn } from "../ledger/decideDeparture";
import { decideEdit } from "../ledger/decideEdit";
import { extentOfEdits } from "../ledger/ledger";
import { lockMembers, readLeftAt } from "../ledger/memberRepository";
import {
  readCatalog,
  readOpenTasks,
  readReleasedTasks,
  readUnassignedAround,
} from "../ledger/taskRepository";
import { invalidField } from "../lib/apiError";
import { notOverseeing } from "../lib/caller";
import { alignRoutinesOf, type Planning } from "./alignRoutines";
import { readUnalignedRoutines } from "./routineRepository";
import { handOnSoleRoutines } from "./soleRoutines";

const storeOf = ({ tx, clock }: Planning) => ({ clock, database: within(tx) });

const idsOf = (tasks: { id: TaskId }[]) => tasks.map(({ id }) => id);

/** Her open tasks, but for those that their routines have yet to pass on. A flagged one stays hers. */
async function readTasksLeft({ tx, clock, author }: Planning, userId: UserId) {
  const { companyId, zone } = author;
  const open = await readOpenTasks(tx, { companyId, userId }, presentAt(clock(), zone));
  const routines = await readUnalignedRoutines(tx, companyId);
  return open.filter(({ routineId, routineItemId, flag, date }) => {
    const routine = routines.find(({ id }) => id === routineId);
    return !routineItemId || flag || !routine?.unalignedDates.includes(date);
  });
}

/** Passes a departed member's routines down their lists, and excuses her other tasks. */
export async function releaseWork(
  planning: Planning,
  { userId, hasLeft }: { userId: UserId; hasLeft: boolean },
) {
  await alignRoutinesOf(planning, [userId]);
  const taskIds = idsOf(await readTasksLeft(planning, userId));
  await changeTasks(storeOf(planning), notOverseeing(planning.author), { taskIds }, (ledger) =>
    taskIds.flatMap((id) => decideRelease(ledger, id, hasLeft)),
  );
}

/**
 * In place of `releaseWork`: gives one colleague all that no routine's list takes. If she had gone
 * already, as by another manager's removal, that includes what is still due of her excused work.
 */
export async function handOnWork(planning: Planning, userId: UserId, assigneeId: UserId) {
  const { tx, clock, author } = planning;
  const { companyId, zone } = author;
  const [successor] = await lockMembers(tx, companyId, [assigneeId]);
  if (!successor?.active) throw invalidField("handOnTo", "refusal.successorGone");
  await handOnSoleRoutines(planning, userId, assigneeId);
  await alignRoutinesOf(planning, [userId, assigneeId]);

  const present = presentAt(clock(), zone);
  const open = await readTasksLeft(planning, userId);
  const released = await readReleasedTasks(tx, { companyId, userId });
  const taskIds = idsOf([...open, ...released.filter((task) => !isPastDeadline(task, present))]);
  const extent = extentOfEdits(
    taskIds.map((id) => ({ id, assigneeId })),
    present.today,
  );
  const catalog = await readCatalog(tx, notOverseeing(author));
  await changeTasks(storeOf(planning), notOverseeing(author), extent, (ledger) =>
    taskIds.flatMap((id) => decideEdit(ledger, catalog, id, { assigneeId })),
  );
}

/** Gives a member who is back what her going took, and her places in routines. */
export async function returnWork(planning: Planning, userId: UserId) {
  const { tx, author } = planning;
  const member = { companyId: author.companyId, userId };
  const leftAt = await readLeftAt(tx, member);
  const excused = await readReleasedTasks(tx, member);
  const unassigned = leftAt
    ? await readUnassignedAround(tx, member, dateAt(Date.parse(leftAt), author.zone))
    : [];
  const taskIds = idsOf([...excused, ...unassigned]);
  await changeTasks(storeOf(planning), notOverseeing(author), { taskIds }, (ledger) =>
    decideReturn(ledger, taskIds, leftAt),
  );
  await alignRoutinesOf(planning, [userId]);
}
