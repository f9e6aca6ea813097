import { LIMITS, type RoutineItem, type TaskType } from "@shiftpoints/contract";

import { offeredTypes } from "../../data/writes/taskTypes";
import { useT } from "../../strings/useT";
import { Button } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { useApiForm } from "../common/form/useApiForm";
import { Sheet } from "../common/sheet/Sheet";
import { ItemFields } from "./ItemFields";
import { itemFormSchema } from "./useItemAdder";

type Props = {
  item: RoutineItem;
  types: readonly TaskType[];
  onDone: (item: RoutineItem) => void;
  onCancel: () => void;
};

/** Edits one item in the form. A tap beside the sheet keeps what was typed, as Done does. */
export function ItemSheet({ item, types, onDone, onCancel }: Props) {
  const t = useT();
  const typed = { ...item, durationMin: String(item.durationMin), points: String(item.points) };
  const { control, submitWith } = useApiForm(itemFormSchema, typed);
  const done = submitWith(async (values) => onDone({ ...item, ...values }));
  return (
    <Sheet title={t("routines.form.editTask")} onClose={done}>
      <FormField
        control={control}
        name="title"
        label={t("team.form.title")}
        limit={LIMITS.title.max}
      />
      <ItemFields control={control} types={offeredTypes(types, item.typeId)} />
      <Button label={t("common.done")} onPress={done} />
      <Button kind="secondary" label={t("common.cancel")} onPress={onCancel} />
    </Sheet>
  );
}
