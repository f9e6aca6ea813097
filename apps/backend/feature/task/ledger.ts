import type { MembershipId, TaskTypeId } from "@shiftpoints/contract";
import type { TypeCounts } from "@shiftpoints/infra/schema";
import {
  bonusEarnedAt,
  type DayTally,
  type Instant,
  type LocalDate,
  type TaskFacts,
  tallyDay,
} from "@shiftpoints/rules";

export type CountedTask = Pick<TaskFacts, "points" | "givenAt" | "completedAt"> & {
  id: string;
  typeId: TaskTypeId;
};

/** One member's day as it is stored, at one revision. */
export type OpenDay = {
  memberId: MembershipId;
  revision: number;
  typeTotals: TypeCounts;
  date: LocalDate;
  tasks: CountedTask[];
};

/** Everything that is stored about a day apart from its tasks and their credits. */
export type SettledDay = DayTally & {
  memberId: MembershipId;
  /** The revision that this was computed from. It is saved only if that is still the latest. */
  revision: number;
  typeTotals: TypeCounts;
  types: TypeCounts;
  lastCompletedAt: Instant | null;
  bonusEarnedAt: Instant | null;
};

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

function countTypes(tasks: CountedTask[]): TypeCounts {
  const counts: TypeCounts = {};
  for (const { typeId, completedAt } of tasks) {
    const count = counts[typeId] ?? { tasks: 0, completed: 0 };
    counts[typeId] = { tasks: count.tasks + 1, completed: count.completed + (completedAt ? 1 : 0) };
  }
  return counts;
}

/** Counts a day again, from the tasks that it has after a change. */
export function settleDay(day: OpenDay, tasks: CountedTask[]): SettledDay {
  const types = countTypes(tasks);
  const completions = tasks.flatMap((task) => task.completedAt ?? []);
  return {
    ...tallyDay(day.date, tasks),
    memberId: day.memberId,
    revision: day.revision,
    typeTotals: addTypeCounts(addTypeCounts(day.typeTotals, countTypes(day.tasks), -1), types),
    types,
    lastCompletedAt: completions.sort().at(-1) ?? null,
    bonusEarnedAt: bonusEarnedAt(tasks),
  };
}
