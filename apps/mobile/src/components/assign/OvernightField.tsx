import { type Task, typedNumber } from "@shiftpoints/contract";
import { NIGHT_ENDS, runsPastDeadline, startDateOf } from "@shiftpoints/rules";
import { useController, useWatch } from "react-hook-form";

import { usePresent } from "../../hooks/SessionContext";
import { clockTime, shortDate, shownDeadline } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { SwitchRow } from "../common/form/SwitchRow";
import { isDate, isTime } from "../common/form/typedTimes";
import type { TaskFormState } from "./useTaskForm";

type Props = { control: TaskFormState["control"]; task?: Task };

/** The "Overnight" switch, with what it makes of the date and time that were entered. */
export function OvernightField({ control, task }: Props) {
  const t = useT();
  const present = usePresent();
  const { today } = present;
  const { field } = useController({ control, name: "overnight" });
  const overnight = field.value;
  const [date, start, duration] = useWatch({ control, name: ["date", "start", "durationMin"] });
  const hasStart = isTime(start);

  function explain() {
    if (!overnight || !hasStart || !isDate(date)) {
      return t("team.form.overnightHint", { time: clockTime(NIGHT_ENDS) });
    }
    const dueThrough = task?.date === date ? task.dueThrough : date;
    return t("team.form.overnightChosen", {
      startDate: shortDate(startDateOf({ date, start, overnight }), today),
      start: clockTime(start),
      countsOn: shortDate(date, today),
      ...shownDeadline({ dueThrough, overnight }, present),
    });
  }

  const isLate =
    hasStart && runsPastDeadline({ start, overnight, durationMin: typedNumber(duration) });
  const warning = overnight
    ? t("team.form.pastNight", { time: clockTime(NIGHT_ENDS) })
    : t("team.form.pastMidnight");
  return (
    <>
      <SwitchRow
        label={t("task.night")}
        hint={explain()}
        value={overnight}
        onChange={field.onChange}
      />
      <Banner tone="accent" message={isLate ? warning : undefined} />
    </>
  );
}
