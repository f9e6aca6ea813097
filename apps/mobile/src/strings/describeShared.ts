import type { Task } from "@shiftpoints/contract";

import { t } from "./i18n";

/** What follows "3 of 4 done" where there are five rows, or stands alone. */
export function describeSharedWork(tasks: readonly Task[]): string | undefined {
  const count = tasks.filter((task) => task.shared).length;
  if (count === 0) return undefined;
  return count < tasks.length ? t("lists.plus", { count }) : t("lists.only", { count });
}
