import Plus from "@lucide/icons/icons/plus";
import X from "@lucide/icons/icons/x";
import type { RoutineItem, TaskType } from "@shiftpoints/contract";
import { useState } from "react";

import { offeredTypes } from "../../data/writes/taskTypes";
import { clockTime, dotted } from "../../strings/format";
import { useT } from "../../strings/useT";
import { Pressable } from "../common/base/Pressable";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button, IconButton } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { useChosen } from "../common/form/useChosen";
import { Card } from "../common/layout/Card";
import { Heading, Text } from "../common/text/Text";
import { describeItem } from "./describeRoutine";
import { ItemFields } from "./ItemFields";
import { ItemSheet } from "./ItemSheet";
import type { RoutineEditorState } from "./useRoutineEditor";

type RowProps = { item: RoutineItem; detail: string; onEdit: () => void; onRemove: () => void };

function ItemRow({ item, detail, onEdit, onRemove }: RowProps) {
  const t = useT();
  return (
    <Card isBare className="flex-row items-center">
      <Pressable
        role="button"
        onPress={onEdit}
        className="min-h-12 flex-1 py-2 pl-3 active:opacity-70"
      >
        <Text variant="strong">{dotted(clockTime(item.start), item.title)}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Pressable>
      <IconButton
        glyph={X}
        name={t("routines.form.removeTask", { title: item.title })}
        onPress={onRemove}
      />
    </Card>
  );
}

type Props = { editor: RoutineEditorState; types: readonly TaskType[] };

/** A routine's tasks, and the form that adds many of them at once. */
export function RoutineItems({ editor: { control, adder }, types }: Props) {
  const t = useT();
  const { value: items, onChange, error } = useChosen(control, "items");
  const [edited, setEdited] = useState<RoutineItem>();

  function replace(changed: RoutineItem) {
    onChange(items.map((item) => (item.id === changed.id ? changed : item)));
    setEdited(undefined);
  }

  return (
    <>
      {items.length > 0 && (
        <View className="gap-1.5">
          <Heading>{t("common.tasks", { count: items.length })}</Heading>
          {items.map((item) => (
            <ItemRow
              key={item.id}
              item={item}
              detail={describeItem(item, types)}
              onEdit={() => setEdited(item)}
              onRemove={() => onChange(items.filter(({ id }) => id !== item.id))}
            />
          ))}
        </View>
      )}
      <Banner message={error} />
      <Heading>{t("routines.form.addTasks")}</Heading>
      <FormField
        control={adder.control}
        name="title"
        label={t("plan.titles")}
        hint={t("plan.titlesHint")}
        multiline
      />
      <ItemFields control={adder.control} types={offeredTypes(types)} />
      <Button
        kind="secondary"
        glyph={Plus}
        label={
          adder.count > 0
            ? t("routines.form.add", { count: adder.count })
            : t("routines.form.addTasks")
        }
        onPress={adder.add}
      />
      {edited && (
        <ItemSheet
          item={edited}
          types={types}
          onDone={replace}
          onCancel={() => setEdited(undefined)}
        />
      )}
    </>
  );
}
