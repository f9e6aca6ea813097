import { LIMITS } from "@shiftpoints/contract";

import { shortWeekday, weekdayName } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { describeFault } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";
import { CheckChips } from "../form/CheckChips";
import { ChoiceChips } from "../form/ChoiceChips";
import { TextField } from "../form/TextField";
import { ALL_WEEKDAYS } from "../form/typedTimes";
import { readRepeat, type TypedRepeat } from "./typedRepeat";

const KINDS = (["weekly", "monthly"] as const).map((value) => ({
  value,
  label: t(`routines.repeat.${value}`),
}));

const WEEKDAYS = ALL_WEEKDAYS.map((value) => ({
  value,
  label: shortWeekday(value),
  name: weekdayName(value),
}));

type Props = { value: TypedRepeat; onChange: (value: TypedRepeat) => void };

/** A routine's rule for its dates. */
export function RepeatField({ value, onChange }: Props) {
  const t = useT();
  const issues = readRepeat(value).error?.issues;
  const errorOf = (part: string) =>
    describeFault(issues?.find(({ path }) => path[0] === part)?.message);
  const number = value.kind === "weekly" ? "everyWeeks" : "monthDay";
  return (
    <>
      <ChoiceChips
        label={t("routines.repeat.kind")}
        choices={KINDS}
        value={value.kind}
        onChange={(kind) => onChange({ ...value, kind: kind === "monthly" ? kind : "weekly" })}
      />
      {value.kind === "weekly" && (
        <CheckChips
          label={t("routines.repeat.weekdays")}
          choices={WEEKDAYS}
          value={value.weekdays}
          error={errorOf("weekdays")}
          onChange={(weekdays) => onChange({ ...value, weekdays })}
        />
      )}
      <TextField
        label={t(`routines.repeat.${number}`)}
        hint={number === "everyWeeks" ? t("team.form.range", LIMITS.routineEveryWeeks) : undefined}
        error={errorOf(number)}
        inputMode="numeric"
        selectTextOnFocus
        value={value[number]}
        onChangeText={(typed) => onChange({ ...value, [number]: typed })}
      />
    </>
  );
}
