import type { StatsSource } from "@shiftpoints/contract";
import type { LocalDate, Period } from "@shiftpoints/rules";
import { use } from "react";

import { otherStatsResource } from "../../data/browse/resources";
import { usePeriodStats } from "../../hooks/usePeriodStats";
import { useResource } from "../../hooks/useResource";
import { useT } from "../../strings/useT";
import { Card } from "../common/layout/Card";
import { NotLoaded } from "../common/refresh/NotLoaded";
import { Heading } from "../common/text/Text";
import { TaskTypeBars } from "./TaskTypeBars";
import { ViewedMember } from "./ViewedMember";

type Props = { period: Period; date: LocalDate };

function Bars({ source, period, date }: Props & { source: StatsSource }) {
  const memberId = use(ViewedMember);
  return <TaskTypeBars types={usePeriodStats(source, { period, date, memberId }).byType} />;
}

/** The task types of a week or month that is too old for the phone to hold them. */
export function EarlierTaskTypes({ period, date }: Props) {
  const t = useT();
  const memberId = use(ViewedMember);
  const live = useResource(otherStatsResource({ period, date, memberId }), "always");
  if (live.data) return <Bars source={live.data} period={period} date={date} />;
  return (
    <Card>
      <Heading>{t("performance.types.title")}</Heading>
      <NotLoaded
        error={live.error}
        notDownloaded={t("performance.types.notDownloaded")}
        onRetry={() => live.pull().catch(() => undefined)}
      />
    </Card>
  );
}
