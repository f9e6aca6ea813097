import { PERIODS } from "@shiftpoints/rules";

import { useT } from "../../strings/useT";
import { Segments } from "../common/control/Segments";
import { useShownPeriod } from "./useShownPeriod";

export function PeriodControl() {
  const t = useT();
  const { period: shown, endedOn, choose } = useShownPeriod();
  // An earlier week is not "This Week", which is then the way back.
  const chosen = endedOn ? null : shown;
  return (
    <Segments
      name={t("performance.period")}
      values={PERIODS}
      labelOf={(period) => t(`performance.periods.${period}`)}
      chosen={chosen}
      onChoose={choose}
    />
  );
}
