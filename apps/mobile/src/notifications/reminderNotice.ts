import type { Reminder } from "@shiftpoints/rules";

import type { Notice } from "../device/trayNotice";
import { clockHours, dotted } from "../strings/format";
import { t } from "../strings/i18n";

/** One that may come late must not say "in 30 minutes". */
function titleOf({ kind, shifts: [shift] }: Reminder, isExact: boolean) {
  if (kind === "endShift" && shift && !isExact)
    return t("notifications.shiftEndsAt", clockHours(shift));
  return t(`notifications.reminder.${kind}`);
}

type Setting = { isExact: boolean; mayHaveLists: boolean };

export function noticeOfReminder(reminder: Reminder, { isExact, mayHaveLists }: Setting): Notice {
  const { kind, date, at, shifts, open, openDates, missed } = reminder;
  return {
    id: `${date}.${kind}.${at}`,
    kind,
    title: titleOf(reminder, isExact),
    body: dotted(
      ...(kind === "morning"
        ? shifts.map((shift) => t("notifications.shift", clockHours(shift)))
        : []),
      open > 0 && t("notifications.open", { count: open }),
      missed > 0 && t("notifications.missed", { count: missed }),
      open + missed === 0 && t(mayHaveLists ? "lists.beside.noneOpen" : "notifications.noneOpen"),
    ),
    // Only Week lists the open tasks of several dates together.
    target:
      openDates.length > 1 ? { screen: "Week" } : { screen: "Day", date: openDates[0] ?? date },
  };
}

export const dateOfReminderId = (id: string): string => id.slice(0, id.indexOf("."));
