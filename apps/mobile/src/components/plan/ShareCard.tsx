import { sumBy } from "@shiftpoints/rules";
import { useState } from "react";
import { View } from "react-native";

import { dotted } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { Text } from "../common/Text";
import { MemberFace } from "./MemberFace";
import type { Share } from "./shares";

export type ShownShare = Share<{ title: string; start: string; durationMin: number }>;

const SHOWN_AT_FIRST = 10;

/** What one person would get. */
export function ShareCard({ person, tasks }: ShownShare) {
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
      {person.absence ? (
        <Text variant="small" tone="danger">
          {person.absence}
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
          {shown.map((task) => dotted(task.start, task.title)).join("\n")}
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
