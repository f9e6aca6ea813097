import { PERIODS } from "@shiftpoints/rules";
import { Pressable, View } from "react-native";

import { t } from "../../strings/i18n";
import { Text } from "../common/Text";
import { useLargeText } from "../common/useLargeText";
import { useShownPeriod } from "./useShownPeriod";

export function PeriodControl() {
  const { period: shown, endedOn, choose } = useShownPeriod();
  // An earlier week is not "This Week", which is then the way back.
  const chosen = endedOn ? null : shown;
  const isLarge = useLargeText();
  return (
    <View
      role="radiogroup"
      aria-label={t("performance.period")}
      className={`flex-row rounded-card bg-line px-0.5 ${isLarge ? "flex-wrap" : "flex-nowrap"}`}
    >
      {PERIODS.map((period) => (
        <Pressable
          key={period}
          role="radio"
          aria-label={t(`performance.periods.${period}`)}
          aria-checked={period === chosen}
          onPress={() => choose(period)}
          className={`min-h-12 shrink grow px-0.5 py-1 active:opacity-70 ${isLarge ? "basis-1/2" : "basis-auto"}`}
        >
          <View
            className={`grow justify-center rounded-xl p-1 ${period === chosen ? "bg-ink" : "bg-transparent"}`}
          >
            <Text
              variant="label"
              tone={period === chosen ? "inverse" : "muted"}
              className="text-center"
            >
              {t(`performance.periods.${period}`)}
            </Text>
          </View>
        </Pressable>
      ))}
    </View>
  );
}
