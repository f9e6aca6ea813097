import type { DateOrder, Imported } from "@shiftpoints/contract";
import type { ReactNode } from "react";

import { useToday } from "../../hooks/SessionContext";
import { clockTime, dotted, shortDate } from "../../strings/format";
import { t } from "../../strings/i18n";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Card } from "../common/layout/Card";
import { Heading, Text } from "../common/text/Text";

const ROWS_SHOWN = 100;
const ROWS_NAMED = 30;
const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;

const listOf = (rows: number[]) =>
  rows.slice(0, ROWS_NAMED).join(", ") + (rows.length > ROWS_NAMED ? "…" : "");

function summaryOf({ tasks, skipped, errors, missingColumns }: Imported) {
  if (missingColumns.length > 0) {
    const names = missingColumns.map((column) => t(`taskImport.columns.${column}`)).join(", ");
    return t("taskImport.missing", { count: missingColumns.length, names });
  }
  if (errors.length > 0) return t("taskImport.errors", { count: errors.length });
  return dotted(
    t("taskImport.newTasks", { count: tasks.length }),
    skipped.length > 0 && t("taskImport.skipped", { count: skipped.length }),
  );
}

type Props = {
  name: string;
  found: Imported;
  onDateOrder: (order: DateOrder) => void;
  /** The choices of how the file is read. */
  children: ReactNode;
};

/** What an import would do: its errors if it has any, and otherwise its tasks. */
export function ImportPreview({ name, found, onDateOrder, children }: Props) {
  const t = useT();
  const today = useToday();
  const { tasks, needsDateOrder, hiddenRows, totalRows, ignoredRows } = found;
  // The summary names the missing columns, which are then the only errors.
  const errors = found.missingColumns.length > 0 ? [] : found.errors;
  const leftOut = dotted(
    hiddenRows > 0 && t("taskImport.hiddenRows", { count: hiddenRows }),
    totalRows.length > 0 && t("taskImport.totalRows", { count: totalRows.length }),
    ignoredRows.length > 0 &&
      t("taskImport.ignoredRows", { count: ignoredRows.length, rows: listOf(ignoredRows) }),
  );
  const hasErrors = errors.length > 0;
  const lines = hasErrors
    ? errors.map(({ row, column, message }) => ({
        key: `${row} ${column}`,
        title: t("taskImport.place", { row: String(row), column }),
        detail: message,
      }))
    : tasks.map((task) => ({
        key: String(task.row),
        title: task.title,
        detail: dotted(
          task.assigneeName,
          `${shortDate(task.date, today)}, ${clockTime(task.start)}`,
          task.overnight && t("task.night"),
          task.typeName,
          t("common.minutes", { count: task.durationMin }),
          t("common.points", { count: task.points }),
        ),
      }));

  return (
    <Card className="gap-2">
      <Heading>{name}</Heading>
      <Text role="status">{summaryOf(found)}</Text>
      {leftOut !== "" && (
        <Text variant="small" tone="muted">
          {leftOut}
        </Text>
      )}
      {children}
      {needsDateOrder && (
        <Banner tone="accent" message={t("taskImport.whichOrder")}>
          {DATE_ORDERS.map((order) => (
            <Button
              key={order}
              kind="secondary"
              label={t(`taskImport.${order}`)}
              onPress={() => onDateOrder(order)}
            />
          ))}
        </Banner>
      )}
      {lines.slice(0, ROWS_SHOWN).map(({ key, title, detail }) => (
        <View key={key} accessible className="border-t border-line pt-2">
          <Text variant="label" tone={hasErrors ? "danger" : "ink"}>
            {title}
          </Text>
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        </View>
      ))}
      {lines.length > ROWS_SHOWN && (
        <Text tone="muted">{t("taskImport.more", { count: lines.length - ROWS_SHOWN })}</Text>
      )}
    </Card>
  );
}
