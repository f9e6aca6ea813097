import { LIMITS, type Problem, type Task } from "@shiftpoints/contract";
import { addMonths } from "@shiftpoints/rules";
import type { ReactNode } from "react";

import { offeredTypes } from "../../data/writes/taskTypes";
import { useT } from "../../strings/useT";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { DateField, TimeField } from "../common/form/DateTimeFields";
import { FormField } from "../common/form/FormField";
import { useChosen } from "../common/form/useChosen";
import { BelowTheFold } from "../common/layout/BelowTheFold";
import { Screen } from "../common/layout/Screen";
import { AssigneeField } from "../common/member/AssigneeField";
import { ProofField } from "../common/plan/ProofField";
import type { Choices } from "../common/plan/TaskChoices";
import { TaskGroupField } from "../common/plan/TaskGroupField";
import { TaskSizeFields } from "../common/plan/TaskSizeFields";
import { TypeField } from "../common/plan/TypeField";
import { pickedGroupOf } from "../common/plan/taskFormSchema";
import { useLargeText } from "../common/text/useLargeText";
import { ManyTasksFields } from "./ManyTasksFields";
import { OvernightField } from "./OvernightField";
import { RewriteNotice } from "./RewriteNotice";
import { ScheduleWarning } from "./ScheduleWarning";
import type { ManyTasks } from "./useManyTasks";
import { useSchedule } from "./useSchedule";
import type { TaskFormState } from "./useTaskForm";

type Props = Choices & {
  title: string;
  state: TaskFormState;
  /** The task that is being edited. */
  task?: Task;
  /** The problem that the new task repairs. */
  problem?: Problem;
  /** Stands above the fields. */
  top?: ReactNode;
  bottom?: ReactNode;
  /** Given while the form is for many tasks and people. */
  many?: ManyTasks;
  buttons: ReactNode;
};

/** The form of Assign Task and Edit Task. */
export function TaskForm(props: Props) {
  const t = useT();
  const { title, state, members, types, task, top, bottom, many, buttons } = props;
  const { control, error } = state;
  const schedule = useSchedule(state, members, task);
  const isStacked = useLargeText();
  const assignee = useChosen(control, "assigneeId");
  const group = useChosen(control, "groupId");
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
      {many ? (
        <ManyTasksFields control={control} many={many} chooseAssignee={schedule.chooseAssignee} />
      ) : (
        <>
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
        </>
      )}
      <TaskGroupField
        picked={pickedGroupOf(group.value)}
        error={group.error}
        onPick={(groupId) => group.onChange(groupId === undefined ? "" : groupId)}
        people={many?.sharers ?? members.filter(({ userId }) => userId === assignee.value)}
        from={props.problem?.groupId}
        stored={task && (task.groupId ?? null)}
      />
      <FormField
        control={control}
        name="description"
        label={t("team.form.description")}
        hint={t("team.form.optional")}
        limit={LIMITS.description.max}
        multiline
      />
      <TypeField types={offeredTypes(types, task?.typeId)} {...type} />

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
      <TaskSizeFields control={control} />
      <BelowTheFold>
        <ProofField control={control} />
        {task && <RewriteNotice control={control} task={task} />}
        {bottom}
        {isStacked && actions}
      </BelowTheFold>
    </Screen>
  );
}
