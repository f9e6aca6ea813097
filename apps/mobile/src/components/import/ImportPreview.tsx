import type { DateOrder, Imported } from "@shiftpoints/contract";

import { useToday } from "../../hooks/SessionContext";
import { dotted, shortDate } from "../../strings/format";
import { t } from "../../strings/i18n";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { Card } from "../common/layout/Card";
import { Heading, Text } from "../common/text/Text";

const ROWS_SHOWN = 100;
const DATE_ORDERS = ["dayFirst", "monthFirst"] as const;

type Props = { name: string; found: Imported; onDateOrder: (order: DateOrder) => void };

/** What an import would do: its errors if it has any, and otherwise its tasks. */
export function ImportPreview({ name, found, onDateOrder }: Props) {
  const today = useToday();
  const { tasks, skipped, errors, needsDateOrder } = found;
  const hasErrors = errors.length > 0;
  const lines = hasErrors
    ? errors.map(({ row, column, message }) => ({
        key: `${row} ${column}`,
        title: t("taskImport.place", { row, column }),
        detail: message,
      }))
    : tasks.map((task) => ({
        key: String(task.row),
        title: task.title,
        detail: dotted(
          task.assigneeName,
          `${shortDate(task.date, today)}, ${task.start}`,
          task.overnight && t("task.night"),
          task.typeName,
          t("common.minutes", { count: task.durationMin }),
          t("common.points", { count: task.points }),
        ),
      }));

  return (
    <Card className="gap-2">
      <Heading>{name}</Heading>
      <Text role="status">
        {hasErrors
          ? t("taskImport.errors", { count: errors.length })
          : dotted(
              t("taskImport.newTasks", { count: tasks.length }),
              skipped.length > 0 && t("taskImport.skipped", { count: skipped.length }),
            )}
      </Text>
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
