import { useState } from "react";

import { reportResource } from "../../../data/browse/resources";
import { useAtWork, useToday } from "../../../hooks/SessionContext";
import { useResource } from "../../../hooks/useResource";
import { dateRange, dotted, moment } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import type { RouteProps } from "../../common/base/routes";
import { View } from "../../common/base/View";
import { Banner } from "../../common/control/Banner";
import { BelowTheFold } from "../../common/layout/BelowTheFold";
import { RefreshScreen } from "../../common/refresh/RefreshScreen";
import { Text } from "../../common/text/Text";
import { LogCard, type LogChoice } from "./LogCard";
import { ColumnHeadings, PersonLine } from "./PersonLine";
import { PrintedReport } from "./PrintedReport";
import { RangeControl } from "./RangeControl";
import { ReportDetails } from "./ReportDetails";
import { ReportFiles } from "./ReportFiles";
import { TeamFigures } from "./TeamFigures";
import { useReportRange } from "./useReportRange";

/** With no date of their own, the printed dates always have their year. */
const NO_TODAY = "0000-01-01";

export function ReportsScreen(props: RouteProps<"Reports">) {
  const t = useT();
  const { company, workspace } = useAtWork();
  const today = useToday();
  const choice = useReportRange(props);
  const { range, kind } = choice;
  // Kept here, since the card goes while another range loads.
  const [logChoice, setLogChoice] = useState<LogChoice>();
  const live = useResource(reportResource(range), "always");
  // `range` is then the last valid one, which is not what the fields say.
  const isInvalid = Boolean(choice.typedError);
  const report = isInvalid ? undefined : live.data;

  const changedAsOf = (date: string) =>
    report?.changedAt
      ? t("reports.changed", { when: moment(Date.parse(report.changedAt), workspace.zone, date) })
      : undefined;
  const period = kind === "range" ? { period: "all" } : { period: kind, date: range.from };

  return (
    <RefreshScreen
      usesWidth
      title={t("reports.title")}
      live={live}
      notDownloaded={t("reports.notDownloaded")}
      top={<RangeControl {...choice} />}
      footer={<ReportFiles range={range} isDisabled={isInvalid} />}
      list={{
        rows: report?.members ?? [],
        firstRows: 5,
        keyOf: (member) => member.userId,
        draw: (member) => (
          <PersonLine
            member={member}
            onPress={() =>
              props.navigation.navigate("MemberPerformance", { memberId: member.userId, ...period })
            }
          />
        ),
      }}
      bottom={
        report && (
          <BelowTheFold>
            <View className="gap-3">
              <LogCard range={range} choice={logChoice} onChoose={setLogChoice} />
              <ReportDetails report={report} />
            </View>
          </BelowTheFold>
        )
      }
    >
      {report && (
        <>
          <Banner tone="accent" message={changedAsOf(today)} />
          <TeamFigures report={report} />
          {report.total.completionRate === null && <Text tone="muted">{t("reports.empty")}</Text>}
          <ColumnHeadings />
          <BelowTheFold>
            <PrintedReport
              report={report}
              title={dotted(company.name, dateRange(range, NO_TODAY))}
              lines={[
                live.fetchedAt &&
                  t("refresh.updated", { when: moment(live.fetchedAt, workspace.zone, NO_TODAY) }),
                changedAsOf(NO_TODAY),
              ].filter((line) => typeof line === "string")}
            />
          </BelowTheFold>
        </>
      )}
    </RefreshScreen>
  );
}
