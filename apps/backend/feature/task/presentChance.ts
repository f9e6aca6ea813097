import type { HeldChance } from "@shiftpoints/infra/schema";
import { dueAtOf, laterOf } from "@shiftpoints/rules";

import type { StoredTask } from "./taskView";

type Timed = Pick<
  StoredTask,
  "assigneeId" | "date" | "dueThrough" | "overnight" | "givenAt" | "reopenedAt"
>;

/** The time in which the assignee can complete a task, as it now stands. */
export function presentChance(task: Timed, zone: string): HeldChance {
  const { assigneeId, date, givenAt, reopenedAt } = task;
  const from = laterOf(givenAt, reopenedAt ?? givenAt);
  return { assigneeId, date, from, until: dueAtOf(task, zone) };
}
