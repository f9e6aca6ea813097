import type { ExcusedTask, Task } from "@shiftpoints/contract";
import { useState } from "react";

import { readTask } from "../../../data/writes/taskWrites";
import { useWorkspace } from "../../../hooks/SessionContext";
import { useWrite } from "../../../hooks/useWrite";
import { useT } from "../../../strings/useT";
import { Banner } from "../control/Banner";
import { Button } from "../control/Button";
import { ReassignSheet } from "../plan/SelectionSheets";

/** Gives an excused task to a colleague. Its day holds only a summary of it, so it is fetched first. */
export function HandOnButton({ id, title }: Pick<ExcusedTask, "id" | "title">) {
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
