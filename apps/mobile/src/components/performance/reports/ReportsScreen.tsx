import type { TeamReport } from "@shiftpoints/contract";
import { useState } from "react";

import { reportResource } from "../../../data/browse/resources";
import { useAtWork, useToday } from "../../../hooks/SessionContext";
import { useChosenGroup } from "../../../hooks/useChosenGroup";
import { useResource } from "../../../hooks/useResource";
import { dateRange, dotted, listed, moment } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import type { RouteProps } from "../../common/base/routes";
import { View } from "../../common/base/View";
import { Banner } from "../../common/control/Banner";
import { BelowTheFold } from "../../common/layout/BelowTheFold";
import { GroupChooser } from "../../common/member/GroupChooser";
import { RefreshScreen } from "../../common/refresh/RefreshScreen";
import { Heading, Text } from "../../common/text/Text";
import { type LineFigures, peopleHeading, sharedLine } from "./describeReport";
import { LogCard, type LogChoice } from "./LogCard";
import { PrintedReport } from "./PrintedReport";
import { RangeControl } from "./RangeControl";
import { ReportDetails } from "./ReportDetails";
import { ReportFiles } from "./ReportFiles";
import { ColumnHeadings, GroupLine, PersonLine, SharedLine } from "./ReportLines";
import { TeamFigures } from "./TeamFigures";
import { useReportRange } from "./useReportRange";

/** With no date of their own, the printed dates always have their year. */
const NO_TODAY = "0000-01-01";

type Row = TeamReport["groups" | "members"][number] | LineFigures | "people";

function rowsOf(report: TeamReport, listsGroups: boolean): Row[] {
  const { groups, members } = report;
  const shared = sharedLine(report);
  const lines = shared ? [shared, ...members] : members;
  return listsGroups && groups.length > 0 ? [...groups, "people", ...lines] : lines;
}

function keyOf(row: Row) {
  if (row === "people") return row;
  if ("groupId" in row) return `group ${row.groupId}`;
  return "userId" in row ? row.userId : "shared";
}

export function ReportsScreen(props: RouteProps<"Reports">) {
  const t = useT();
  const { company, workspace, oversight } = useAtWork();
  const group = useChosenGroup();
  const today = useToday();
  const choice = useReportRange(props);
  const { range, kind } = choice;
  // Kept here, since the card goes while another range loads.
  const [logChoice, setLogChoice] = useState<LogChoice>();
  const live = useResource(reportResource({ ...range, groupId: group.choice }), "always");
  // `range` is then the last valid one, which is not what the fields say.
  const isInvalid = Boolean(choice.typedError);
  const report = isInvalid ? undefined : live.data;

  const changedAsOf = (date: string) =>
    report?.changedAt
      ? t("reports.changed", { when: moment(Date.parse(report.changedAt), workspace.zone, date) })
      : undefined;
  const period = kind === "range" ? { period: "all" } : { period: kind, date: range.from };
  const allLed = !oversight.isManager && listed(oversight.groups.map(({ name }) => name));

  function draw(row: Row) {
    if (row === "people")
      return (
        <Heading variant="strong" className="pt-2">
          {report && peopleHeading(report)}
        </Heading>
      );
    if ("groupId" in row) return <GroupLine line={row} />;
    if (!("userId" in row)) return <SharedLine figures={row} />;
    const open = () =>
      props.navigation.navigate("MemberPerformance", { memberId: row.userId, ...period });
    return <PersonLine member={row} onPress={open} />;
  }

  return (
    <RefreshScreen
      usesWidth
      title={t("reports.title")}
      live={live}
      notDownloaded={t("reports.notDownloaded")}
      top={
        <>
          <GroupChooser />
          <RangeControl {...choice} />
        </>
      }
      footer={<ReportFiles range={range} isDisabled={isInvalid} />}
      list={{
        rows: report ? rowsOf(report, oversight.isManager || oversight.hasChoice) : [],
        firstRows: 5,
        keyOf,
        draw,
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
              title={dotted(company.name, group.name ?? allLed, dateRange(range, NO_TODAY))}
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
