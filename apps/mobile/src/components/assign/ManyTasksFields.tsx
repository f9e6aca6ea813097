import { useToday } from "../../hooks/SessionContext";
import { t } from "../../strings/i18n";
import { FormField } from "../common/FormField";
import { dateOrElse } from "../common/routes";
import { SwitchRow } from "../common/SwitchRow";
import { useChosen } from "../common/useChosen";
import { PeopleField } from "../plan/PeopleField";
import { RepeatField } from "../plan/RepeatField";
import { typedRepeat } from "../plan/typedRepeat";
import type { ManyTasks } from "./useManyTasks";
import type { TaskFormState } from "./useTaskForm";

type Props = {
  control: TaskFormState["control"];
  many: ManyTasks;
  chooseAssignee: (chosenId: string) => void;
};

/** What stands in place of Assignee and Title. */
export function ManyTasksFields({ control, many, chooseAssignee }: Props) {
  const { error } = useChosen(control, "assigneeId");
  return (
    <>
      <PeopleField
        label={t("plan.people")}
        options={many.options}
        chosen={many.sharers}
        error={error && t("plan.noPeople")}
        onChange={([firstId, ...otherIds]) => {
          chooseAssignee(firstId ?? "");
          many.setOtherIds(otherIds);
        }}
      />
      <FormField
        control={control}
        name="title"
        label={t("plan.titles")}
        hint={t("plan.titlesHint")}
        multiline
      />
    </>
  );
}

export function RepeatChoice({ many: { repeat, setRepeat, chosenDate } }: { many: ManyTasks }) {
  const today = useToday();
  return (
    <>
      <SwitchRow
        label={t("routines.repeat.switch")}
        hint={t("routines.repeat.switchHint")}
        value={repeat !== undefined}
        onChange={(repeats) =>
          setRepeat(repeats ? typedRepeat(dateOrElse(chosenDate, today)) : undefined)
        }
      />
      {repeat && <RepeatField value={repeat} onChange={setRepeat} />}
    </>
  );
}
