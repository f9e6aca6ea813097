import ChartLine from "@lucide/icons/icons/chart-line";
import Coffee from "@lucide/icons/icons/coffee";

import type { ShownStats } from "../../hooks/usePeriodStats";
import { useT } from "../../strings/useT";
import { Button } from "../common/control/Button";
import { EmptyState } from "../common/control/EmptyState";
import { useShownPeriod } from "./useShownPeriod";

/** Stands for the charts and lists of a period in which no task counts. */
export function NoFigures({ stats }: { stats: ShownStats }) {
  const t = useT();
  const { choose } = useShownPeriod();
  const { period, firstDate, to, today } = stats;
  if (!firstDate || period === "all") {
    return (
      <EmptyState
        glyph={ChartLine}
        title={t("performance.empty.first")}
        hint={t("performance.empty.firstHint")}
      />
    );
  }
  return (
    <EmptyState
      glyph={Coffee}
      title={t(`performance.empty.${to < today ? "ended" : period}`)}
      hint={t("performance.empty.hint")}
    >
      <Button
        kind="secondary"
        label={t("performance.empty.showAll")}
        onPress={() => choose("all")}
      />
    </EmptyState>
  );
}
