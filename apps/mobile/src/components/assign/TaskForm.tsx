import { LIMITS, type Task } from "@shiftpoints/contract";
import { addMonths } from "@shiftpoints/rules";
import type { ReactNode } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";

import { offeredTypes } from "../../data/writes/taskTypes";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { ChoiceChips } from "../common/ChoiceChips";
import { DateField, TimeField } from "../common/DateTimeFields";
import { FormField } from "../common/FormField";
import { Screen } from "../common/Screen";
import { useLargeText } from "../common/useLargeText";
import { AssigneeField } from "./AssigneeField";
import { OvernightField } from "./OvernightField";
import { ScheduleWarning } from "./ScheduleWarning";
import type { Choices } from "./TaskChoices";
import { useSchedule } from "./useSchedule";
import type { TaskFormState } from "./useTaskForm";

type FormControl = TaskFormState["control"];

function useChosen(control: FormControl, name: "assigneeId" | "typeId" | "date" | "start") {
  const { field, fieldState } = useController({ control, name });
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message };
}

const NUMBERS = [
  { name: "durationMin", label: t("team.form.duration") },
  { name: "points", label: t("team.form.points") },
] as const;

type Props = Choices & {
  title: string;
  state: TaskFormState;
  /** The task that is being edited. */
  task?: Task;
  /** Stands above the fields. */
  top?: ReactNode;
  buttons: ReactNode;
};

/** The form of Assign Task and Edit Task. */
export function TaskForm({ title, state, members, types, task, top, buttons }: Props) {
  const { control, error } = state;
  const schedule = useSchedule(state, members, task);
  const isStacked = useLargeText();
  const assignee = useChosen(control, "assigneeId");
  const type = useChosen(control, "typeId");
  const date = useChosen(control, "date");
  const start = useChosen(control, "start");

  const actions = (
    <>
      <Banner message={error} />
      <View className={`gap-2 ${isStacked ? "flex-col-reverse" : "flex-row"}`}>{buttons}</View>
    </>
  );

  // With large text the buttons scroll with the form, or they and the keyboard would hide it.
  return (
    <Screen title={title} footer={!isStacked && actions}>
      {top}
      <AssigneeField
        members={members}
        date={date.value}
        {...assignee}
        onChange={schedule.chooseAssignee}
      />
      <FormField
        control={control}
        name="title"
        label={t("team.form.title")}
        limit={LIMITS.title.max}
        enterKeyHint="done"
      />
      <FormField
        control={control}
        name="description"
        label={t("team.form.description")}
        hint={t("team.form.optional")}
        limit={LIMITS.description.max}
        multiline
      />
      <ChoiceChips
        label={t("team.form.type")}
        choices={offeredTypes(types, task?.typeId).map(({ id, name, color }) => ({
          value: id,
          label: name,
          color,
        }))}
        {...type}
      />
      <DateField
        label={t("team.form.date")}
        hint={schedule.dateHint}
        min={schedule.earliestDate}
        max={addMonths(schedule.today, LIMITS.monthsAhead)}
        {...date}
        onChange={schedule.chooseDate}
      />
      <TimeField label={t("team.form.start")} {...start} />
      <ScheduleWarning control={control} />
      <OvernightField control={control} task={task} />
      <View className={`gap-4 ${isStacked ? "flex-col" : "flex-row"}`}>
        {NUMBERS.map(({ name, label }) => (
          <View key={name} className={isStacked ? "flex-none" : "flex-1"}>
            <FormField
              control={control}
              name={name}
              label={label}
              hint={t("team.form.range", LIMITS[name])}
              inputMode="numeric"
              selectTextOnFocus
            />
          </View>
        ))}
      </View>
      {isStacked && actions}
    </Screen>
  );
}
