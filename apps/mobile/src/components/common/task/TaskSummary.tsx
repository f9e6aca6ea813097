import Repeat from "@lucide/icons/icons/repeat";
import type { ShownTask } from "@shiftpoints/pending-actions";
import type { ReactNode } from "react";

import { useAtWork, usePresent } from "../../../hooks/SessionContext";
import { shortDate, shownDeadline, shownStart } from "../../../strings/format";
import { shownName } from "../../../strings/serverWords";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Chip } from "../control/Chip";
import { Card } from "../layout/Card";
import { Heading, Text } from "../text/Text";
import { useLargeText } from "../text/useLargeText";
import { HandedOnChip, StatusChip, useIsHeldUp, WaitingChip } from "./StatusChips";
import { TypeLabel } from "./TypeLabel";

function Fact({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4 border-t border-line pt-2.5">
      <Text tone="muted">{label}</Text>
      <Text variant="strong" className="shrink">
        {children}
      </Text>
    </View>
  );
}

/** Everything that the manager wrote down for a task. */
export function TaskSummary({ task }: { task: ShownTask }) {
  const t = useT();
  const present = usePresent();
  const { today } = present;
  const isHeldUp = useIsHeldUp(task);
  const { user } = useAtWork();
  const isUnpaid = task.assigneeId === user.id && task.unpaidIds?.includes(user.id);
  const hasStatus = !task.excuse && !(task.shared && task.status === "assigned");
  return (
    <Card isTinted={isHeldUp} className="gap-2.5">
      <View className="flex-row flex-wrap items-center gap-2">
        {hasStatus && <StatusChip status={task.status} />}
        {task.shared && <Chip label={t("lists.title")} />}
        {task.handedOnAs && <HandedOnChip />}
        {isHeldUp && <WaitingChip />}
        {task.routineId && <Chip glyph={Repeat} label={t("routines.mark")} />}
        <TypeLabel name={task.typeName} color={task.typeColor} />
      </View>
      <Heading variant={useLargeText() ? "heading" : "title"}>{task.title}</Heading>
      {task.description ? (
        <Text selectable className="mb-1">
          {task.description}
        </Text>
      ) : null}
      <Fact label={t("task.start")}>{shownStart(task, today)}</Fact>
      {task.overnight && (
        <>
          <Fact label={t("task.night")}>
            {t("task.nightOf", { date: shortDate(task.date, today) })}
          </Fact>
          <Fact label={t("task.due")}>{t("task.dueAt", shownDeadline(task, present))}</Fact>
        </>
      )}
      <Fact label={t("task.duration")}>{t("common.minutes", { count: task.durationMin })}</Fact>
      <Fact label={t("task.points")}>{t("common.points", { count: task.points })}</Fact>
      <Fact label={t(task.shared ? "lists.listedBy" : "task.assigner")}>
        {shownName(task.assignerName)}
      </Fact>
      {task.shared && (
        <Text variant="small" tone="muted">
          {t(isUnpaid ? "lists.unpaid" : "lists.howItCounts")}
        </Text>
      )}
    </Card>
  );
}
