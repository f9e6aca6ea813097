import { LIMITS, type TaskType } from "@shiftpoints/contract";
import { useState } from "react";

import type { AskedProof } from "../../data/writes/taskDetails";
import { offeredTypes } from "../../data/writes/taskTypes";
import { useT } from "../../strings/useT";
import { Button } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { useApiForm } from "../common/form/useApiForm";
import { typedDetails } from "../common/plan/taskFormSchema";
import { Confirmation } from "../common/sheet/ConfirmSheet";
import { Sheet } from "../common/sheet/Sheet";
import { ItemFields } from "./ItemFields";
import { questionBeforeReplacing } from "./proofForAll";
import type { DraftItem } from "./routineForm";
import { itemFormSchema } from "./useItemAdder";

type Props = {
  item: DraftItem;
  others: DraftItem[];
  types: readonly TaskType[];
  /** `forAll` is given if every item is to ask for it. */
  onDone: (item: DraftItem, forAll?: AskedProof) => void;
  onCancel: () => void;
};

type Question = { title: string; message: string; onConfirm: () => void };

/** Edits one item in the form. A tap beside the sheet keeps what was typed, as Done does. */
export function ItemSheet({ item, others, types, onDone, onCancel }: Props) {
  const t = useT();
  const { form, control, submitWith } = useApiForm(itemFormSchema, typedDetails(item));
  const { isDirty } = form.formState;
  const [question, setQuestion] = useState<Question>();
  const done = submitWith(async (values) => onDone({ ...item, ...values }));

  const give = (asked: AskedProof) =>
    form.handleSubmit((values) => {
      const onConfirm = () => onDone({ ...item, ...values }, asked);
      const replacing = questionBeforeReplacing(others, asked);
      return replacing ? setQuestion({ ...replacing, onConfirm }) : onConfirm();
    })();

  function cancel() {
    if (!isDirty) return onCancel();
    setQuestion({
      title: t("common.discardQuestion"),
      message: t("common.discardWarning"),
      onConfirm: onCancel,
    });
  }

  // The question takes the form's place, since iOS shows no second modal beside an open one.
  if (question) {
    const backToForm = () => setQuestion(undefined);
    return (
      <Sheet title={question.title} onClose={backToForm}>
        <Confirmation {...question} onCancel={backToForm} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t("routines.form.editTask")} onClose={done}>
      <FormField
        control={control}
        name="title"
        label={t("team.form.title")}
        limit={LIMITS.title.max}
      />
      <ItemFields
        control={control}
        types={offeredTypes(types, item.typeId)}
        forAll={{ count: others.length + 1, give }}
      />
      <Button label={t("common.done")} onPress={done} />
      <Button kind="secondary" label={t("common.cancel")} onPress={cancel} />
    </Sheet>
  );
}
