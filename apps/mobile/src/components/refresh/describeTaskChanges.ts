import type { Task } from "@shiftpoints/contract";

import { changesBetween } from "../../data/answers/weekChanges";
import { t } from "../../strings/i18n";

const completedIds = (tasks: readonly Task[]) =>
  tasks.flatMap((task) => (task.completedAt ? task.id : [])).join();

/** "2 new, 1 removed", or "Up to date". */
export function describeTaskChanges(before: readonly Task[], after: readonly Task[]): string {
  const changes = changesBetween(before, after);
  const parts = (["added", "changed", "removed"] as const)
    .filter((kind) => changes[kind].length > 0)
    .map((kind) => t(`refresh.${kind}`, { count: changes[kind].length }));
  if (parts.length > 0) return parts.join(", ");
  return t(
    completedIds(before) === completedIds(after) ? "refresh.upToDate" : "refresh.changesLoaded",
  );
}
