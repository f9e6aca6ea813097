import type { TaskTypeId } from "@shiftpoints/contract";
import type { TypeCounts } from "@shiftpoints/infra/schema";
import type { Instant } from "@shiftpoints/rules";

/** `counts` plus or minus `other`. A type with no task left is dropped. */
export function addTypeCounts(counts: TypeCounts, other: TypeCounts, sign: 1 | -1 = 1): TypeCounts {
  const sum = { ...counts };
  for (const [typeId, change] of Object.entries(other)) {
    const tasks = (sum[typeId]?.tasks ?? 0) + sign * change.tasks;
    const completed = (sum[typeId]?.completed ?? 0) + sign * change.completed;
    if (tasks === 0) delete sum[typeId];
    else sum[typeId] = { tasks, completed };
  }
  return sum;
}

export function countTypes(
  tasks: { typeId: TaskTypeId; completedAt: Instant | null }[],
): TypeCounts {
  const counts: TypeCounts = {};
  for (const { typeId, completedAt } of tasks) {
    const count = counts[typeId] ?? { tasks: 0, completed: 0 };
    counts[typeId] = { tasks: count.tasks + 1, completed: count.completed + (completedAt ? 1 : 0) };
  }
  return counts;
}
