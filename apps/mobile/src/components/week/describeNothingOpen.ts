import type { ShownDay } from "@shiftpoints/pending-actions";
import { withoutShared } from "@shiftpoints/rules";

import { t } from "../../strings/i18n";

/** What Week says in place of an empty list. In a night shift, midnight may have left tasks missed. */
export function describeNothingOpen(
  workDay: ShownDay | undefined,
  span: "today" | "night",
  hasLists: boolean,
) {
  const words = hasLists || workDay?.tasks.some((task) => task.shared) ? "lists.beside" : "week";
  const tasks = withoutShared(workDay?.tasks ?? []);
  if (!workDay || tasks.length === 0)
    return { title: t(`${words}.${span}.nothing`), isAllDone: false };
  const missed = tasks.filter((task) => task.status === "missed").length;
  if (missed > 0) return { title: t(`${words}.onlyMissed`, { count: missed }), isAllDone: false };
  const count = tasks.length - workDay.counted;
  if (count > 0) return { title: t(`${words}.onlyTonight`, { count }), isAllDone: false };
  return { title: t(`${words}.${span}.allDone`), isAllDone: true };
}
