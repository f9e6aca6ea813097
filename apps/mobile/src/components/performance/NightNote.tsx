import { useOwnDays } from "../../hooks/useDays";
import { useRunningNight } from "../../hooks/useRunningNight";
import { t } from "../../strings/i18n";
import { Card } from "../common/Card";
import { Text } from "../common/Text";

/** After midnight the figures count the next night too, so the one being worked is told apart. */
export function NightNote() {
  const { progress, comingNightCount } = useRunningNight(useOwnDays());
  if (!progress && comingNightCount === 0) return null;
  return (
    <Card className="gap-1">
      {progress ? <Text variant="strong">{progress}</Text> : null}
      {comingNightCount > 0 && (
        <Text variant="small" tone="muted">
          {t("week.night.comingCounts", { count: comingNightCount })}
        </Text>
      )}
    </Card>
  );
}
