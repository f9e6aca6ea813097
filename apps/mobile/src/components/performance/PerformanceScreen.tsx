import type { StatsSource } from "@shiftpoints/contract";
import { memo } from "react";
import { useStore } from "zustand";

import { statsResource } from "../../data/answers/stats";
import { useWorkspace } from "../../hooks/SessionContext";
import { type ShownStats, usePeriodStats } from "../../hooks/usePeriodStats";
import { useResource } from "../../hooks/useResource";
import { t } from "../../strings/i18n";
import { RefreshScreen } from "../refresh/RefreshScreen";
import { BestDays } from "./BestDays";
import { ChartsCard } from "./chart/ChartsCard";
import { Headline } from "./Headline";
import { NoFigures } from "./NoFigures";
import { PeriodControl } from "./PeriodControl";
import { TaskTypeBars } from "./TaskTypeBars";
import { TrendNote } from "./TrendNote";
import { useAfterPaint } from "./useAfterPaint";
import { WeekdayPattern } from "./WeekdayPattern";

const Details = memo(function Details(props: { stats: ShownStats; isNewUser: boolean }) {
  const { stats, isNewUser } = props;
  if (stats.counted === 0) return <NoFigures period={stats.period} isNewUser={isNewUser} />;
  return (
    <>
      <ChartsCard stats={stats} />
      <TaskTypeBars types={stats.byType} />
      <BestDays stats={stats} />
      <WeekdayPattern stats={stats} />
    </>
  );
});

function Figures({ source }: { source: StatsSource }) {
  const periods = usePeriodStats(source);
  const stats = periods[useStore(useWorkspace().chosenPeriod.store)];
  // The headline is painted first, and never waits for the charts.
  const detailed = useAfterPaint(stats);
  return (
    <>
      <Headline stats={stats} />
      {stats.trend && <TrendNote trend={stats.trend} />}
      <Details stats={detailed} isNewUser={periods.all.counted === 0} />
    </>
  );
}

export function PerformanceScreen() {
  const live = useResource(statsResource);
  return (
    <RefreshScreen
      title={t("performance.title")}
      live={live}
      notDownloaded={t("performance.notDownloaded")}
      top={<PeriodControl />}
    >
      {live.data && <Figures source={live.data} />}
    </RefreshScreen>
  );
}
