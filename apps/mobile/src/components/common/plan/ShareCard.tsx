import { isWithinShifts, type LocalDate, shiftsOf, sumBy } from "@shiftpoints/rules";
import { useState } from "react";

import { useToday } from "../../../hooks/SessionContext";
import { clockTime, dotted, shortDate } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Button } from "../control/Button";
import { Card } from "../layout/Card";
import { MemberFace } from "../member/Face";
import { dutyText, hoursText } from "../shift/describeRotaDay";
import { Text } from "../text/Text";
import type { Share } from "./shares";

export type ShownShare = Share<{
  title: string;
  start: string;
  durationMin: number;
  overnight?: boolean;
}>;

const SHOWN_AT_FIRST = 10;

/** `overnight` holds for the tasks that do not say so themselves. */
type Props = ShownShare & { overnight?: boolean };

/** Says so if the person is off or away, or not on shift at the time of some of the tasks. */
function warningOf({ person: { day }, tasks, overnight = false }: Props, today: LocalDate) {
  if (!day || tasks.length === 0) return undefined;
  const { shift, available } = day;
  const date = shortDate(day.date, today);
  if (!available) return dotted(date, dutyText(day));
  if (!shift) return undefined;
  const count = tasks.filter(
    (task) => !isWithinShifts({ overnight, ...task }, shiftsOf(day)),
  ).length;
  return count > 0
    ? t("plan.outsideShift", { count, date, hours: hoursText(shiftsOf(day)) })
    : undefined;
}

/** What one person would get. */
export function ShareCard(share: Props) {
  const t = useT();
  const { person, tasks } = share;
  const warning = warningOf(share, useToday());
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? tasks : tasks.slice(0, SHOWN_AT_FIRST);
  return (
    <Card role="group" aria-label={person.name} className="gap-1">
      <View className="flex-row items-center gap-2">
        <MemberFace userId={person.userId} size={28} />
        <Text variant="strong" className="min-w-0 flex-1">
          {person.name}
        </Text>
      </View>
      {warning ? (
        <Text variant="small" tone="danger">
          {warning}
        </Text>
      ) : null}
      <Text variant="small" tone="muted">
        {dotted(
          t("common.tasks", { count: tasks.length }),
          t("common.minutes", { count: sumBy(tasks, (task) => task.durationMin) }),
          person.plannedMin > 0 && t("plan.planned", { count: person.plannedMin }),
        )}
      </Text>
      {shown.length > 0 && (
        <Text variant="small">
          {shown.map((task) => dotted(clockTime(task.start), task.title)).join("\n")}
        </Text>
      )}
      {shown.length < tasks.length && (
        <Button
          kind="quiet"
          label={t("plan.showAll", { count: tasks.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Card>
  );
}
