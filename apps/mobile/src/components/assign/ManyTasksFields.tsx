import type { UserId } from "@shiftpoints/contract";

import { useToday } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { dateOrElse } from "../common/base/routes";
import { Button } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { SwitchRow } from "../common/form/SwitchRow";
import { useChosen } from "../common/form/useChosen";
import { PeopleField } from "../common/member/PeopleField";
import { RepeatField } from "../common/plan/RepeatField";
import { firstFew } from "../common/plan/tellOutcome";
import { typedRepeat } from "../common/plan/typedRepeat";
import type { ManyTasks } from "./useManyTasks";
import type { TaskFormState } from "./useTaskForm";

type Props = {
  control: TaskFormState["control"];
  many: ManyTasks;
  chooseAssignee: (chosenId: string) => void;
};

/** What stands in place of Assignee and Title. */
export function ManyTasksFields({ control, many, chooseAssignee }: Props) {
  const t = useT();
  const { error } = useChosen(control, "assigneeId");
  const { lastCrew } = many;

  function choose([firstId, ...otherIds]: UserId[]) {
    chooseAssignee(firstId ?? "");
    many.setOtherIds(otherIds);
  }

  return (
    <>
      <PeopleField
        label={t("plan.people")}
        options={many.options}
        chosen={many.sharers}
        error={error && t("plan.noPeople")}
        onChange={choose}
      />
      {many.sharers.length === 0 && lastCrew.length > 0 && (
        <Button
          kind="secondary"
          label={t("plan.lastCrew", { names: firstFew(lastCrew.map(({ name }) => name)) })}
          onPress={() => choose(lastCrew.map(({ userId }) => userId))}
        />
      )}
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
  const t = useT();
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
