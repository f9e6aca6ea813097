import {
  LIMITS,
  type TaskType,
  type TaskTypeRequest,
  taskTypeRequest,
} from "@shiftpoints/contract";
import { pickBy } from "es-toolkit/object";
import { useState } from "react";
import { useController } from "react-hook-form";

import { changeTaskType, createTypeAdder } from "../../data/writes/taskTypes";
import { useWorkspace } from "../../hooks/SessionContext";
import { t } from "../../strings/i18n";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { ChoiceChips } from "../common/form/ChoiceChips";
import { FormField } from "../common/form/FormField";
import { useApiForm } from "../common/form/useApiForm";
import { useLeaveGuard } from "../common/form/useLeaveGuard";
import { Card } from "../common/layout/Card";
import { showToast } from "../common/sheet/Toast";

// A type's colour is company data, the same in both themes. The first four are a new company's.
const GREY = "#57534e";
const COLORS = (
  [
    ["grey", GREY],
    ["blue", "#0369a1"],
    ["amber", "#b45309"],
    ["green", "#047857"],
    ["purple", "#9333ea"],
    ["red", "#dc2626"],
    ["teal", "#0891b2"],
    ["pink", "#db2777"],
  ] as const
).map(([name, color]) => ({ value: color, color, label: t(`team.types.colors.${name}`) }));

/** The API takes any colour, and a type that has another can keep it. */
const colorsFor = (type?: TaskType) =>
  !type || COLORS.some(({ color }) => color === type.color)
    ? COLORS
    : [{ value: type.color, color: type.color, label: t("team.types.colors.own") }, ...COLORS];

const unusedColor = (types: readonly TaskType[]) =>
  COLORS.find(({ color }) => !types.some((type) => type.color === color))?.color ?? GREY;

type Props = {
  /** Without it, a new type is added. */
  type?: TaskType;
  types: readonly TaskType[];
  onClose: () => void;
};

export function TaskTypeForm({ type, types, onClose }: Props) {
  const t = useT();
  const workspace = useWorkspace();
  const [opened] = useState({ name: type?.name ?? "", color: type?.color ?? unusedColor(types) });
  const { form, control, submitWith, isBusy, error } = useApiForm(taskTypeRequest, opened);
  const { field: color } = useController({ control, name: "color" });
  useLeaveGuard(form.formState.isDirty);
  const [add] = useState(() => createTypeAdder(workspace));

  /** Only what was edited here, so that another manager's change to the rest stays. */
  const editsIn = (values: TaskTypeRequest) =>
    pickBy(values, (value, field) => value !== opened[field]);

  const save = submitWith(async (values) => {
    const { name } = type
      ? await changeTaskType(workspace, type.id, editsIn(values))
      : await add(values).then(() => values);
    showToast(t("team.types.saved", { name }));
    onClose();
  });

  const toggleRetired = ({ id, retired }: TaskType) =>
    submitWith(async (values) => {
      const change = { ...editsIn(values), retired: !retired };
      const { name } = await changeTaskType(workspace, id, change);
      showToast(t(retired ? "team.types.wasBroughtBack" : "team.types.wasRetired", { name }));
      onClose();
    });

  return (
    <Card className="gap-3">
      <FormField
        control={control}
        name="name"
        label={t("team.types.name")}
        limit={LIMITS.typeName.max}
        autoFocus={!type}
        enterKeyHint="done"
      />
      <ChoiceChips
        label={t("team.types.color")}
        choices={colorsFor(type)}
        value={color.value}
        onChange={color.onChange}
      />
      <Banner message={error} />
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button kind="secondary" label={t("common.cancel")} onPress={onClose} className="grow" />
        <Button label={t("common.save")} isBusy={isBusy} onPress={save} className="grow" />
      </View>
      {type && (
        <Button
          kind="quiet"
          label={t(type.retired ? "team.types.bringBack" : "team.types.retire")}
          isDisabled={isBusy}
          onPress={toggleRetired(type)}
        />
      )}
    </Card>
  );
}
