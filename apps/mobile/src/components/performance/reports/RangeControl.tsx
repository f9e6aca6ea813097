import { useToday } from "../../../hooks/SessionContext";
import { dateRange } from "../../../strings/format";
import { useT } from "../../../strings/useT";
import { View } from "../../common/base/View";
import { DateStepper } from "../../common/control/DateStepper";
import { Segments } from "../../common/control/Segments";
import { DateField } from "../../common/form/DateTimeFields";
import { RANGE_KINDS, type ReportRange } from "./useReportRange";

export function RangeControl({
  range,
  kind,
  typed,
  typedError,
  holdsToday,
  ...change
}: ReportRange) {
  const t = useT();
  const today = useToday();
  return (
    <View className="w-full max-w-content gap-2 self-center">
      <Segments
        name={t("performance.period")}
        values={RANGE_KINDS}
        labelOf={(each) => t(`reports.kinds.${each}`)}
        chosen={kind}
        onChoose={change.choose}
      />
      {kind === "range" ? (
        <View className="flex-row flex-wrap gap-2">
          <View className="min-w-32 grow">
            <DateField
              label={t("reports.from")}
              value={typed.from}
              onChange={(from) => change.type({ ...typed, from })}
            />
          </View>
          <View className="min-w-32 grow">
            <DateField
              label={t("reports.to")}
              value={typed.to}
              error={typedError}
              onChange={(to) => change.type({ ...typed, to })}
            />
          </View>
        </View>
      ) : (
        <DateStepper
          title={dateRange(range, today)}
          isCurrent={holdsToday}
          names={{
            previous: t(`performance.step.previous.${kind}`),
            next: t(`performance.step.next.${kind}`),
            current: t(`reports.current.${kind}`),
          }}
          onStep={change.step}
          onReturn={() => change.choose(kind)}
        />
      )}
    </View>
  );
}
