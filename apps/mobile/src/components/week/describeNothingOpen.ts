import type { ShownDay } from "@shiftpoints/pending-actions";

import { t } from "../../strings/i18n";

/** What Week says in place of an empty list. In a night shift, midnight may have left tasks missed. */
export function describeNothingOpen(workDay: ShownDay | undefined, span: "today" | "night") {
  if (!workDay) return { title: t(`week.${span}.nothing`), isAllDone: false };
  const missed = workDay.tasks.filter((task) => task.status === "missed").length;
  if (missed > 0) return { title: t("week.onlyMissed", { count: missed }), isAllDone: false };
  const count = workDay.tasks.length - workDay.counted;
  if (count > 0) return { title: t("week.onlyTonight", { count }), isAllDone: false };
  return { title: t(`week.${span}.allDone`), isAllDone: true };
}
