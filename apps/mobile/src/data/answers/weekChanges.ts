import type { Task } from "@shiftpoints/contract";

const SET_BY_MANAGER = [
  "title",
  "description",
  "typeId",
  "date",
  "start",
  "overnight",
  "durationMin",
  "points",
  "reopenedAt",
] as const;

export type TaskChanges = { added: Task[]; changed: Task[]; removed: Task[] };

/** What a manager did between two answers. Her own completions are no news to her. */
export function changesBetween(before: readonly Task[], after: readonly Task[]): TaskChanges {
  const earlier = new Map(before.map((task) => [task.id, task]));
  const remaining = new Set(after.map((task) => task.id));
  return {
    added: after.filter((task) => !earlier.has(task.id)),
    changed: after.filter((task) => {
      const was = earlier.get(task.id);
      return was && SET_BY_MANAGER.some((field) => was[field] !== task[field]);
    }),
    removed: before.filter((task) => !remaining.has(task.id)),
  };
}
