import List from "@lucide/icons/icons/list";
import { hasWork, type PeriodStats } from "@shiftpoints/rules";
import { useState } from "react";

import { useT, useWorded } from "../../../strings/useT";
import { Banner } from "../../common/control/Banner";
import { Card } from "../../common/layout/Card";
import { CardAction } from "../CardAction";
import { BucketList } from "./BucketList";
import { LineChart } from "./LineChart";
import { pointsPlot, ratePlot } from "./plot";
import { Readout } from "./Readout";
import { useDrawings } from "./useDrawings";

/** Starts on the latest bucket with tasks, and again whenever the buckets become other ones. */
function useSelection({ period, from, bucketUnit, series }: PeriodStats) {
  const timeline = `${period} ${from} ${bucketUnit}`;
  const [choice, setChoice] = useState({ timeline: "", index: 0 });
  const latest = series.map(hasWork).lastIndexOf(true);
  const selected = choice.timeline === timeline && series[choice.index] ? choice.index : latest;
  const onSelect = (index: number) =>
    setChoice((held) =>
      held.timeline === timeline && held.index === index ? held : { timeline, index },
    );
  return { selected, onSelect };
}

/** The rate and the points over one time axis, with one selection. */
export function ChartsCard({ stats }: { stats: PeriodStats }) {
  const t = useT();
  const { drawings, hasFailed } = useDrawings();
  const selection = useSelection(stats);
  const rate = useWorded(() => ratePlot(stats), [stats]);
  const points = useWorded(() => pointsPlot(stats), [stats]);

  return (
    <Card className="gap-4">
      <Readout stats={stats} {...selection} />
      {hasFailed ? (
        <Banner tone="accent" message={t("performance.chart.notLoaded")} />
      ) : (
        <>
          {stats.counted > 0 && (
            <LineChart stats={stats} plot={rate} height={150} drawings={drawings} {...selection} />
          )}
          <LineChart stats={stats} plot={points} height={110} drawings={drawings} {...selection} />
        </>
      )}
      <CardAction
        glyph={List}
        label={t("performance.chart.showList")}
        title={t("performance.chart.listTitle")}
      >
        <BucketList stats={stats} rate={rate} points={points} />
      </CardAction>
    </Card>
  );
}
