import { assignTaskRequest } from "@shiftpoints/contract";
import { NIGHT_ENDS, startsInTurn, type TimedWork, titlesOfLines } from "@shiftpoints/rules";
import * as z from "zod/mini";

import { clockTime } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { describeFault } from "../../../strings/serverWords";

const SHOWN_OF_A_BAD_TITLE = 20;

/** The titles that some typed lines stand for. With an error there are none. */
export function readTitles(lines: string, most: number): { titles: string[]; error?: string } {
  const titles = titlesOfLines(lines, most);
  if (!titles) return { titles: [], error: t("plan.tooManyTitles", { most }) };
  for (const whole of titles) {
    const problem = describeFault(
      assignTaskRequest.shape.title.safeParse(whole).error?.issues[0]?.message,
    );
    if (!problem) continue;
    const title = `${[...whole].slice(0, SHOWN_OF_A_BAD_TITLE).join("")}…`;
    return { titles: [], error: t("plan.badTitle", { title, problem }) };
  }
  return { titles };
}

/** The tasks with starts that follow one another, or null if the day ends before they do. */
export function inTurn<Task extends { durationMin: number }>(
  tasks: readonly Task[],
  first: { start: string; overnight: boolean },
  held: readonly TimedWork[] = [],
) {
  const starts = startsInTurn(
    first,
    tasks.map((task) => task.durationMin),
    held,
  );
  const timed = tasks.flatMap((task, place) => {
    const start = starts[place];
    return start ? { ...task, start } : [];
  });
  return timed.length === tasks.length ? timed : null;
}

export const doesNotFit = (overnight: boolean) =>
  overnight ? t("plan.doesNotFit.night", { end: clockTime(NIGHT_ENDS) }) : t("plan.doesNotFit.day");

/** The rule for a field of titles, one a line. It keeps the text as typed. */
export const titleLines = (most: number) =>
  z.string().check(
    z.superRefine((lines, context) => {
      const { titles, error } = readTitles(lines, most);
      if (titles.length === 0) context.addIssue(error ?? t("plan.noTitles"));
    }),
  );
