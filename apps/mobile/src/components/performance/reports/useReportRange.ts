import { reportQuery } from "@shiftpoints/contract";
import {
  addDays,
  type DateRange,
  type LocalDate,
  monthEndOf,
  monthStartOf,
  weekStartOf,
} from "@shiftpoints/rules";
import { useState } from "react";

import { useToday } from "../../../hooks/SessionContext";
import { describeFault } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";
import type { RouteProps } from "../../common/base/routes";

export const RANGE_KINDS = ["week", "month", "range"] as const;
type RangeKind = (typeof RANGE_KINDS)[number];

const AROUND = {
  week: (date: LocalDate) => ({ from: weekStartOf(date), to: addDays(weekStartOf(date), 6) }),
  month: (date: LocalDate) => ({ from: monthStartOf(date), to: monthEndOf(date) }),
};

const isWhole = (kind: keyof typeof AROUND, { from, to }: DateRange) =>
  AROUND[kind](from).from === from && AROUND[kind](from).to === to;

/** The range in the address: a week, a month, or any dates that the manager types. */
export function useReportRange({ route, navigation }: RouteProps<"Reports">) {
  useT();
  const today = useToday();
  const range = reportQuery.safeParse(route.params).data ?? AROUND.week(today);
  /** What the two date fields hold, which may not be a range yet. */
  const [typed, setTyped] = useState<DateRange>();
  const wholeKind = (["week", "month"] as const).find((kind) => isWhole(kind, range));
  const kind: RangeKind = typed ? "range" : (wholeKind ?? "range");

  return {
    range,
    kind,
    typed: typed ?? range,
    typedError: typed && describeFault(reportQuery.safeParse(typed).error?.issues[0]?.message),
    holdsToday: range.from <= today && today <= range.to,

    choose(chosen: RangeKind) {
      setTyped(chosen === "range" ? range : undefined);
      if (chosen !== "range") navigation.setParams(AROUND[chosen](today));
    },

    step(direction: -1 | 1) {
      const date = addDays(direction < 0 ? range.from : range.to, direction);
      if (kind !== "range") navigation.setParams(AROUND[kind](date));
    },

    type(dates: DateRange) {
      setTyped(dates);
      if (reportQuery.safeParse(dates).success) navigation.setParams(dates);
    },
  };
}

export type ReportRange = ReturnType<typeof useReportRange>;
