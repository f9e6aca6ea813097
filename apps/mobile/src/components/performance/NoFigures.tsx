import type { Period } from "@shiftpoints/rules";
import ChartLine from "lucide-react-native/icons/chart-line";
import Coffee from "lucide-react-native/icons/coffee";

import { useWorkspace } from "../../hooks/SessionContext";
import { t } from "../../strings/i18n";
import { Button } from "../common/Button";
import { EmptyState } from "../common/EmptyState";

/** Stands for the charts and lists of a period in which no task counts. */
export function NoFigures({ period, isNewUser }: { period: Period; isNewUser: boolean }) {
  const { chosenPeriod } = useWorkspace();
  if (isNewUser || period === "all") {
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
      title={t(`performance.empty.${period}`)}
      hint={t("performance.empty.hint")}
    >
      <Button
        kind="secondary"
        label={t("performance.empty.showAll")}
        onPress={() => chosenPeriod.set("all")}
      />
    </EmptyState>
  );
}
