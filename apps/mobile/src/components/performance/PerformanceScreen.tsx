import type { StatsSource, UserId } from "@shiftpoints/contract";
import { hasWork } from "@shiftpoints/rules";
import { memo, use } from "react";

import { otherStatsResource } from "../../data/browse/resources";
import { statsResource } from "../../data/own/resources";
import { useAfterPaint } from "../../hooks/useAfterPaint";
import { useOwn } from "../../hooks/useOwn";
import { type ShownStats, usePeriodStats } from "../../hooks/usePeriodStats";
import { type Live, useResource } from "../../hooks/useResource";
import { useT } from "../../strings/useT";
import type { RouteProps } from "../common/base/routes";
import { MemberName } from "../common/member/MemberName";
import { RefreshScreen } from "../common/refresh/RefreshScreen";
import { MissingDaysNote } from "../common/refresh/StorageNote";
import { BestDays } from "./BestDays";
import { ChartsCard } from "./chart/ChartsCard";
import { EarlierTaskTypes } from "./EarlierTaskTypes";
import { Headline } from "./Headline";
import { NoFigures } from "./NoFigures";
import { PeriodControl } from "./PeriodControl";
import { TaskTypeBars } from "./TaskTypeBars";
import { TrendNote } from "./TrendNote";
import { useShownPeriod } from "./useShownPeriod";
import { ViewedMember } from "./ViewedMember";
import { WeekdayPattern } from "./WeekdayPattern";

const Details = memo(function Details({ stats }: { stats: ShownStats }) {
  // Days that never reached the phone may well have had tasks.
  if (!hasWork(stats)) return stats.unknownDates.length > 0 ? null : <NoFigures stats={stats} />;
  // Types and weekdays are about rates, of which shared work makes none.
  if (stats.counted === 0) {
    return (
      <>
        <ChartsCard stats={stats} />
        <BestDays stats={stats} />
      </>
    );
  }
  return (
    <>
      <ChartsCard stats={stats} />
      {stats.hasTypes ? (
        <TaskTypeBars types={stats.byType} />
      ) : (
        <EarlierTaskTypes period={stats.period} date={stats.to} />
      )}
      <BestDays stats={stats} />
      <WeekdayPattern stats={stats} />
    </>
  );
});

function Figures({ source }: { source: StatsSource }) {
  const { period, endedOn } = useShownPeriod();
  const memberId = use(ViewedMember);
  const stats = usePeriodStats(source, { period, date: endedOn, memberId });
  // The headline is painted first, and never waits for the charts.
  const detailed = useAfterPaint(stats);
  return (
    <>
      <MissingDaysNote dates={stats.unknownDates} />
      <Headline stats={stats} />
      {stats.trend && <TrendNote trend={stats.trend} />}
      {detailed && <Details stats={detailed} />}
    </>
  );
}

function Performance({ live, memberId }: { live: Live<StatsSource>; memberId?: UserId }) {
  const t = useT();
  return (
    <ViewedMember value={memberId}>
      <RefreshScreen
        title={t("performance.title")}
        live={live}
        notDownloaded={t("performance.notDownloaded")}
        top={
          <>
            {memberId ? <MemberName memberId={memberId} /> : null}
            <PeriodControl />
          </>
        }
      >
        {live.data && <Figures source={live.data} />}
      </RefreshScreen>
    </ViewedMember>
  );
}

export function PerformanceScreen() {
  return <Performance live={useOwn(statsResource)} />;
}

/** A member's Performance, for a manager. */
export function MemberPerformanceScreen({ route }: RouteProps<"MemberPerformance">) {
  const { memberId } = route.params;
  const live = useResource(otherStatsResource({ period: "all", memberId }), "always");
  return <Performance live={live} memberId={memberId} />;
}
