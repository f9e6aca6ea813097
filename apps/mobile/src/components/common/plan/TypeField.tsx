import type { TaskType } from "@shiftpoints/contract";

import { useT } from "../../../strings/useT";
import { ChoiceChips } from "../form/ChoiceChips";

type Props = {
  types: readonly TaskType[];
  value: string;
  error?: string;
  onChange: (typeId: string) => void;
};

export function TypeField({ types, ...field }: Props) {
  const t = useT();
  const choices = types.map(({ id, name, color }) => ({ value: id, label: name, color }));
  return <ChoiceChips label={t("team.form.type")} choices={choices} {...field} />;
}
