import Forward from "@lucide/icons/icons/forward";
import type { ExcusedTask, Task } from "@shiftpoints/contract";
import { useState } from "react";

import type { TaskToSettle } from "../../../data/writes/settleTasks";
import { readTask } from "../../../data/writes/taskWrites";
import { useWorkspace } from "../../../hooks/SessionContext";
import { useWrite } from "../../../hooks/useWrite";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { ReassignSheet } from "../plan/SelectionSheets";
import { useSettling } from "./useSettling";

function ReopenButton({ task }: { task: TaskToSettle }) {
  const t = useT();
  const { settle, isBusy, error } = useSettling();
  return (
    <>
      <Banner message={error} />
      <Button
        kind="quiet"
        label={t("flags.reopen")}
        name={t("flags.reopenNamed", { title: task.title })}
        isBusy={isBusy}
        onPress={() => settle("reopen", [task])}
        className="-mx-2 -mb-2 self-start"
      />
    </>
  );
}

/** Gives an excused task to a colleague. Its day holds only a summary of it, so it is fetched first. */
function HandOnButton({ id, title }: Pick<ExcusedTask, "id" | "title">) {
  const t = useT();
  const workspace = useWorkspace();
  const { run, isBusy, error } = useWrite();
  const [task, setTask] = useState<Task>();
  const close = () => setTask(undefined);
  return (
    <>
      <Banner message={error} />
      <Button
        kind="quiet"
        label={t("flags.handOn")}
        name={t("flags.handOnNamed", { title })}
        isBusy={isBusy}
        onPress={() => run(async () => setTask(await readTask(workspace, id)))}
        className="-mx-2 -mb-2 self-start"
      />
      {task && <ReassignSheet tasks={[task]} onDone={close} onClose={close} />}
    </>
  );
}

/** Makes a task that nobody has, excused or not, someone's own. */
export function GiveButton({ task }: { task: Task }) {
  const t = useT();
  const [asked, setAsked] = useState<Task>();
  const close = () => setAsked(undefined);
  return (
    <>
      <Button
        kind="secondary"
        glyph={Forward}
        label={t("sharedLists.give")}
        onPress={() => setAsked(task)}
      />
      {asked && <ReassignSheet tasks={[asked]} onDone={close} onClose={close} />}
    </>
  );
}

/** What someone in charge can do with an excused task. */
export function ExcusedActions({ task }: { task: TaskToSettle }) {
  return (
    <View className="flex-row flex-wrap gap-x-4 gap-y-2">
      <ReopenButton task={task} />
      <HandOnButton id={task.id} title={task.title} />
    </View>
  );
}
