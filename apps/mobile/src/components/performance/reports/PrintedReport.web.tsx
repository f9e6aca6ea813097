import { useIsFocused } from "@react-navigation/native";
import { createPortal } from "react-dom";

import { dotted, figure } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { nameOfLine } from "../../common/member/useGroupLine";
import {
  COLUMNS,
  cellOf,
  describeRest,
  type LineFigures,
  nameOf,
  peopleHeading,
  sharedLine,
} from "./describeReport";
import type { PrintedReportProps } from "./PrintedReport";
import { TITLE_LISTS } from "./ReportDetails";

function Table({ headings, rows }: { headings: string[]; rows: string[][] }) {
  if (rows.length === 0) return null;
  return (
    <table>
      <thead>
        <tr>
          {headings.map((heading) => (
            <th key={heading}>{heading}</th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((cells, row) => (
          // biome-ignore lint/suspicious/noArrayIndexKey: two rows can read the same
          <tr key={row}>
            {headings.map((heading, column) => (
              <td key={heading}>{cells[column]}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

/** What the browser prints in place of the screen, whose list holds only the rows in view. */
export function PrintedReport({ report, title, lines }: PrintedReportProps) {
  const t = useT();
  if (!useIsFocused()) return null;
  const { members, total, byType } = report;
  const headingsOf = (...columns: (typeof COLUMNS)[number][]) =>
    columns.map((column) => t(`reports.columns.${column}`));
  const cellsOf = (figures: LineFigures) =>
    COLUMNS.map((column) => {
      const isOnTrack = column === "completionRate" && figures.onTrack;
      return dotted(cellOf(figures, column), isOnTrack && t("common.isOnTrack"));
    });
  const rowOf = (name: string, figures: LineFigures) => [
    dotted(name, describeRest(figures)),
    ...cellsOf(figures),
  ];
  const shared = sharedLine(report);

  return createPortal(
    <article id="printed">
      <h1>{title}</h1>
      {lines.map((line) => (
        <p key={line}>{line}</p>
      ))}
      <Table
        headings={[t("groups.byGroup"), ...headingsOf(...COLUMNS)]}
        rows={report.groups.map((line) => [nameOfLine(line), ...cellsOf(line)])}
      />
      <Table
        headings={[peopleHeading(report), ...headingsOf(...COLUMNS)]}
        rows={[
          ...members.map((member) => rowOf(nameOf(member), member)),
          ...(shared ? [rowOf(t("board.groups.lists"), shared)] : []),
          rowOf(t("reports.total"), total),
        ]}
      />
      <Table
        headings={[t("performance.types.title"), ...headingsOf("completed", "missed", "open")]}
        rows={byType.map(({ name, completed, missed, open }) => [
          name,
          ...[completed, missed, open].map(figure),
        ])}
      />
      {TITLE_LISTS.map((list) => (
        <Table
          key={list}
          headings={[t(`reports.${list}`), t("reports.times")]}
          rows={report[list].map((each) => [each.title, figure(each.count)])}
        />
      ))}
    </article>,
    document.body,
  );
}
