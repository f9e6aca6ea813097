import SearchX from "@lucide/icons/icons/search-x";
import type { Member, Task, TaskId } from "@shiftpoints/contract";
import { useEffect, useState } from "react";

import { isRefusal } from "../../data/http/apiError";
import { useOversight } from "../../hooks/SessionContext";
import { useTaskHome } from "../../hooks/useTaskHome";
import { useT } from "../../strings/useT";
import type { RouteProps } from "../common/base/routes";
import { View } from "../common/base/View";
import { Button } from "../common/control/Button";
import { EmptyState } from "../common/control/EmptyState";
import { Screen } from "../common/layout/Screen";
import { OutOfReach } from "../common/member/OutOfReach";
import { describeProof } from "../common/plan/describeProof";
import { type Choices, TaskChoices } from "../common/plan/TaskChoices";
import { NotLoaded } from "../common/refresh/NotLoaded";
import { Sheet } from "../common/sheet/Sheet";
import { TaskSummary } from "../common/task/TaskSummary";
import { Heading, Text } from "../common/text/Text";
import { TaskForm } from "./TaskForm";
import { useRoutineScope } from "./useRoutineScope";
import { useTaskEdit } from "./useTaskEdit";

/** The task as the server has it, above a form that was refused because the task had changed. */
function ChangedTask({ task, members }: { task: Task; members: readonly Member[] }) {
  const t = useT();
  const name = members.find(({ userId }) => userId === task.assigneeId)?.displayName;
  const proof = describeProof(task);
  const stepNames = task.steps?.map(({ label }) => label) ?? [];
  return (
    <View className="gap-2">
      <View>
        <Heading>{t("team.form.taskNow")}</Heading>
        {name ? <Text tone="muted">{t("team.task.assignedTo", { name })}</Text> : null}
      </View>
      <TaskSummary task={task} />
      {proof ? <Text variant="small">{[proof, ...stepNames].join("\n")}</Text> : null}
      <Heading className="mt-2">{t("team.form.yourVersion")}</Heading>
    </View>
  );
}

type ScopeSheetProps = { onThisDay: () => void; onFromThisDay: () => void; onCancel: () => void };

/** Asks how far an edit of a routine's task reaches. */
function ScopeSheet({ onThisDay, onFromThisDay, onCancel }: ScopeSheetProps) {
  const t = useT();
  return (
    <Sheet title={t("routines.scope.question")} onClose={onCancel}>
      <Text tone="muted">{t("routines.scope.hint")}</Text>
      <Button label={t("routines.scope.thisDay")} onPress={onThisDay} />
      <Button kind="secondary" label={t("routines.scope.fromThisDay")} onPress={onFromThisDay} />
      <Button kind="secondary" label={t("common.cancel")} onPress={onCancel} />
    </Sheet>
  );
}

function TaskEdit({ opened, ...choices }: Choices & { opened: Task }) {
  const t = useT();
  const { state, task, changedTask, save: saveThisDay } = useTaskEdit(opened);
  const { save, question } = useRoutineScope(state, task, saveThisDay);
  return (
    <TaskForm
      title={t("team.form.editTitle")}
      state={state}
      task={task}
      top={changedTask && <ChangedTask task={changedTask} members={choices.members} />}
      bottom={question && <ScopeSheet {...question} />}
      buttons={
        <Button label={t("common.save")} isBusy={state.isBusy} onPress={save} className="grow" />
      }
      {...choices}
    />
  );
}

/** The task as it was first found. The form must outlast its being moved or deleted meanwhile. */
function useTaskAsOpened(id: TaskId) {
  const { home, loose, ...search } = useTaskHome(id);
  const found =
    home?.days.flatMap((day) => day.tasks).find((task) => task.id === id) ?? loose?.data;
  const [task, setTask] = useState(found);
  useEffect(() => setTask((first) => first ?? found), [found]);
  return { task, ...search };
}

function EditTask({ id }: { id: TaskId }) {
  const t = useT();
  const { task, error, searchAgain } = useTaskAsOpened(id);
  const { mayChange } = useOversight();
  if (task && !mayChange(task)) return <OutOfReach title={t("team.form.editTitle")} why="work" />;
  if (task) {
    return (
      <TaskChoices title={t("team.form.editTitle")}>
        {(choices) => <TaskEdit opened={task} {...choices} />}
      </TaskChoices>
    );
  }
  return (
    <Screen title={t("team.form.editTitle")}>
      {isRefusal(error, 404) ? (
        <EmptyState glyph={SearchX} title={t("task.gone")} />
      ) : (
        <NotLoaded error={error} notDownloaded={t("task.notDownloaded")} onRetry={searchAgain} />
      )}
    </Screen>
  );
}

export function EditTaskScreen({ route }: RouteProps<"EditTask">) {
  return <EditTask key={route.params.id} id={route.params.id} />;
}
