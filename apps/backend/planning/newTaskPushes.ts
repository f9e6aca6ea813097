import type { CompanyId, TaskId, UserId } from "@shiftpoints/contract";
import { toInstant } from "@shiftpoints/rules";

import type { Queryable } from "../infra/database/database";
import type { TaskChange } from "../ledger/ledger";
import { lockMembers } from "../ledger/memberRepository";
import { queuePushes } from "../ledger/pushQueue";

/** The tasks that each person has been given and not yet told of. */
export type Given = Map<UserId, TaskId[]>;

export function noteGiven(given: Given, changes: TaskChange[]) {
  for (const { task, push } of changes) {
    if (!task || !push) continue;
    if (!given.has(task.assigneeId)) given.set(task.assigneeId, []);
    given.get(task.assigneeId)?.push(task.id);
  }
}

/** One push for each person. */
export async function tellOfNewTasks(
  tx: Queryable,
  companyId: CompanyId,
  given: Given,
  now: number,
) {
  if (given.size === 0) return;
  const members = await lockMembers(tx, companyId, [...given.keys()]);
  const facts = members
    .filter(({ active }) => active)
    .flatMap(({ id: membershipId, userId }) =>
      (given.get(userId) ?? []).map((taskId) => ({
        membershipId,
        taskId,
        kind: "newTask" as const,
      })),
    );
  await queuePushes(tx, facts, toInstant(now));
}
