import { LIMITS, type TaskType } from "@shiftpoints/contract";

import { useT } from "../../strings/useT";
import { TimeField } from "../common/form/DateTimeFields";
import { FormField } from "../common/form/FormField";
import { useChosen } from "../common/form/useChosen";
import { type ForAll, ProofField } from "../common/plan/ProofField";
import { TaskSizeFields } from "../common/plan/TaskSizeFields";
import { TypeField } from "../common/plan/TypeField";
import type { ItemAdder } from "./useItemAdder";

type Props = { control: ItemAdder["control"]; types: readonly TaskType[]; forAll: ForAll };

/** All that a routine's item has beside its title. */
export function ItemFields({ control, types, forAll }: Props) {
  const t = useT();
  return (
    <>
      <FormField
        control={control}
        name="description"
        label={t("team.form.description")}
        hint={t("team.form.optional")}
        limit={LIMITS.description.max}
        multiline
      />
      <TypeField types={types} {...useChosen(control, "typeId")} />
      <TimeField label={t("team.form.start")} {...useChosen(control, "start")} />
      <TaskSizeFields control={control} />
      <ProofField control={control} forAll={forAll} />
    </>
  );
}
