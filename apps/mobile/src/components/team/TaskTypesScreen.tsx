import Pencil from "@lucide/icons/icons/pencil";
import Plus from "@lucide/icons/icons/plus";
import type { TaskType } from "@shiftpoints/contract";
import { useState } from "react";

import { taskTypesResource } from "../../data/writes/taskTypes";
import { useWorkspace } from "../../hooks/SessionContext";
import { useResource } from "../../hooks/useResource";
import { useT } from "../../strings/useT";
import { Icon } from "../common/base/Icon";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { Chip } from "../common/control/Chip";
import { PressableCard } from "../common/layout/Card";
import { Screen } from "../common/layout/Screen";
import { NotLoaded } from "../common/refresh/NotLoaded";
import { Text } from "../common/text/Text";
import { TaskTypeForm } from "./TaskTypeForm";

/** A type, or without one the button that adds another. Each opens into its form. */
function TypeRow({ type, types }: { type?: TaskType; types: readonly TaskType[] }) {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  const open = () => setIsOpen(true);
  if (isOpen) return <TaskTypeForm type={type} types={types} onClose={() => setIsOpen(false)} />;
  if (!type) return <Button glyph={Plus} label={t("team.types.add")} onPress={open} />;
  return (
    <PressableCard
      aria-label={t(type.retired ? "team.types.editRetired" : "team.types.edit", {
        name: type.name,
      })}
      onPress={open}
      className="flex-row items-center gap-3"
    >
      <View className="h-4 w-4 rounded-full" style={{ backgroundColor: type.color }} />
      <Text variant="strong" className="min-w-0 flex-1">
        {type.name}
      </Text>
      {type.retired && <Chip label={t("team.types.retired")} />}
      <Icon glyph={Pencil} />
    </PressableCard>
  );
}

export function TaskTypesScreen() {
  const t = useT();
  const { refetchAll } = useWorkspace();
  const { data, error } = useResource(taskTypesResource);
  return (
    <Screen title={t("team.types.title")}>
      {data ? (
        <>
          <TypeRow types={data.taskTypes} />
          <View className="gap-2">
            {data.taskTypes.map((type) => (
              <TypeRow key={type.id} type={type} types={data.taskTypes} />
            ))}
          </View>
          <Text variant="small" tone="muted">
            {t("team.types.hint")}
          </Text>
        </>
      ) : (
        <NotLoaded
          error={error}
          notDownloaded={t("team.types.notDownloaded")}
          onRetry={refetchAll}
        />
      )}
    </Screen>
  );
}
