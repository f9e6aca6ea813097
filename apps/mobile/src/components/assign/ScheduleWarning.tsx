import { typedNumber } from "@shiftpoints/contract";
import { isWithinShifts, shiftsOf } from "@shiftpoints/rules";
import { useWatch } from "react-hook-form";

import { useToday } from "../../hooks/SessionContext";
import { useRotaDay } from "../../hooks/useRota";
import { shortDate } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { isTime } from "../common/form/typedTimes";
import { hoursText } from "../common/shift/describeRotaDay";
import type { TaskFormState } from "./useTaskForm";

/** Says so if the assignee is away, off or not on shift at that time. The task can still be saved. */
export function ScheduleWarning({ control }: { control: TaskFormState["control"] }) {
  const t = useT();
  const today = useToday();
  const [assigneeId, date, start, duration, overnight] = useWatch({
    control,
    name: ["assigneeId", "date", "start", "durationMin", "overnight"],
  });
  const day = useRotaDay(date).find(({ userId }) => userId === assigneeId);

  function warning() {
    if (!day) return undefined;
    const facts = { name: day.displayName, date: shortDate(day.date, today) };
    if (!day.available) return t(day.away ? "rota.warning.away" : "rota.warning.off", facts);
    if (!day.shift || !isTime(start)) return undefined;
    const task = { start, overnight, durationMin: typedNumber(duration) || 0 };
    if (isWithinShifts(task, shiftsOf(day))) return undefined;
    return t("rota.warning.outside", { name: facts.name, hours: hoursText(shiftsOf(day)) });
  }

  return <Banner tone="accent" message={warning()} />;
}
