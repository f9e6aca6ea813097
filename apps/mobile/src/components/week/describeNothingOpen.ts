import type { ShownDay } from "@shiftpoints/pending-actions";
import { withoutShared } from "@shiftpoints/rules";

import { t } from "../../strings/i18n";

/** What Week says in place of an empty list. In a night shift, midnight may have left tasks missed. */
export function describeNothingOpen(
  workDay: ShownDay | undefined,
  span: "today" | "night",
  hasLists: boolean,
) {
  const isBesideShared = hasLists || workDay?.tasks.some((task) => task.shared);
  const ofSpan = (what: "nothing" | "allDone") => ({
    title: isBesideShared ? t(`lists.beside.${span}.${what}`) : t(`week.${span}.${what}`),
    isAllDone: what === "allDone",
  });
  const counting = (what: "onlyMissed" | "onlyTonight", count: number) => ({
    title: isBesideShared ? t(`lists.beside.${what}`, { count }) : t(`week.${what}`, { count }),
    isAllDone: false,
  });

  const tasks = withoutShared(workDay?.tasks ?? []);
  if (!workDay || tasks.length === 0) return ofSpan("nothing");
  const missed = tasks.filter((task) => task.status === "missed").length;
  if (missed > 0) return counting("onlyMissed", missed);
  const planned = tasks.length - workDay.counted;
  return planned > 0 ? counting("onlyTonight", planned) : ofSpan("allDone");
}
