import { type Push, pushSchema } from "@shiftpoints/contract";
import type { Reminder } from "@shiftpoints/rules";

import type { Notice, Target } from "../device/trayNotice";
import { dotted } from "../strings/format";
import { t } from "../strings/i18n";

const LINES_SHOWN = 3;

function noticeOfPush({ id, kind, title, body, taskId }: Push): Notice {
  const target: Target = taskId ? { screen: "Task", id: taskId } : { screen: "Performance" };
  return { id: `push.${id}`, kind, title, body, target };
}

/** "2 new tasks", for each kind that is among them. */
const countsOf = (pushes: readonly Push[]) =>
  pushSchema.shape.kind.options.flatMap((kind) => {
    const count = pushes.filter((push) => push.kind === kind).length;
    return count > 0 ? t(`notifications.count.${kind}`, { count }) : [];
  });

/** One notice for all the pushes that arrive together. They are given oldest first. */
export function noticeOfPushes(pushes: readonly Push[]): Notice | undefined {
  const newest = pushes.at(-1);
  if (!newest || pushes.length === 1) return newest && noticeOfPush(newest);

  const lines = pushes.slice(-LINES_SHOWN).map((push) => push.body);
  const more = pushes.length - lines.length;
  return {
    id: `push.${newest.id}`,
    kind: pushes.some(({ kind }) => kind === "newTask") ? "newTask" : newest.kind,
    title: countsOf(pushes).join(", "),
    body: [...lines.reverse(), ...(more > 0 ? [t("notifications.more", { more })] : [])].join("\n"),
    target: { screen: "Week" },
  };
}

export function noticeOfReminder(reminder: Reminder): Notice {
  const { kind, date, at, shift, open, openDates, missed } = reminder;
  return {
    id: `${date}.${kind}.${at}`,
    kind,
    title: t(`notifications.reminder.${kind}`),
    body: dotted(
      kind === "morning" && shift && t("notifications.shift", shift),
      open > 0 && t("notifications.open", { count: open }),
      missed > 0 && t("notifications.missed", { count: missed }),
      open + missed === 0 && t("notifications.noneOpen"),
    ),
    // Only Week lists the open tasks of several dates together.
    target:
      openDates.length > 1 ? { screen: "Week" } : { screen: "Day", date: openDates[0] ?? date },
  };
}

export const dateOfReminderId = (id: string): string => id.slice(0, id.indexOf("."));
