import type { BoardList, ListedTask } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";
import { groupBy } from "es-toolkit/array";

import { dotted, shortDate } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { firstFew } from "../../common/plan/tellOutcome";

/** A night is always named, since Today can have last night's list beside tonight's. */
export function describeDate({ date, tasks, excused }: BoardList, today: LocalDate): string {
  const day = shortDate(date, today);
  const isNight = [...tasks, ...excused].some(({ overnight }) => overnight);
  return isNight ? t("common.nightOf", { date: day }) : day;
}

/** Work that has not begun is a number of tasks, and never "0 of 8 done". */
export function describeProgress({ state, total, completed, excused }: BoardList): string {
  const progress =
    state === "planned" && completed === 0
      ? t("common.tasks", { count: total })
      : t("week.done", { completed, counted: total });
  return dotted(
    total > 0 && progress,
    excused.length > 0 && t("reports.excused", { count: excused.length }),
  );
}

/** "Completed by Ana (8), Ben (4)." */
export function describeDoers({ tasks }: BoardList, doerOf: (task: ListedTask) => string) {
  const shares = Object.values(groupBy(tasks, ({ userId }) => String(userId)))
    .sort((a, b) => b.length - a.length)
    .flatMap(([task, ...more]) =>
      task?.userId ? t("checks.share", { name: doerOf(task), count: more.length + 1 }) : [],
    );
  return shares.length > 0 && t("checks.doneBy", { names: firstFew(shares) });
}
