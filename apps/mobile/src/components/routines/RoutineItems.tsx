import Plus from "@lucide/icons/icons/plus";
import X from "@lucide/icons/icons/x";
import type { TaskType } from "@shiftpoints/contract";
import { useState } from "react";

import type { AskedProof } from "../../data/writes/taskDetails";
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
import { confirm } from "../common/sheet/ConfirmSheet";
import { showToast } from "../common/sheet/Toast";
import { Heading, Text } from "../common/text/Text";
import { describeItem } from "./describeRoutine";
import { ItemFields } from "./ItemFields";
import { ItemSheet } from "./ItemSheet";
import { questionBeforeReplacing, withProof } from "./proofForAll";
import type { DraftItem } from "./routineForm";
import type { RoutineEditorState } from "./useRoutineEditor";

type RowProps = { item: DraftItem; detail: string; onEdit: () => void; onRemove: () => void };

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
  const [edited, setEdited] = useState<DraftItem>();

  function giveToAll(list: DraftItem[], asked: AskedProof) {
    onChange(withProof(list, asked));
    showToast(t("stepEditor.all.done", { count: list.length }));
  }

  function replace(changed: DraftItem, forAll?: AskedProof) {
    const list = items.map((item) => (item.id === changed.id ? changed : item));
    if (forAll) giveToAll(list, forAll);
    else onChange(list);
    setEdited(undefined);
  }

  async function giveFromAdder(asked: AskedProof) {
    const question = questionBeforeReplacing(items, asked);
    if (question && !(await confirm(question))) return;
    giveToAll(items, asked);
    adder.markProofUsed();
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
      <ItemFields
        control={adder.control}
        types={offeredTypes(types)}
        forAll={{ count: items.length, give: giveFromAdder }}
      />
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
          others={items.filter(({ id }) => id !== edited.id)}
          types={types}
          onDone={replace}
          onCancel={() => setEdited(undefined)}
        />
      )}
    </>
  );
}
