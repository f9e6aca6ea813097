import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

const TASK_NAME = "shiftpoints.sync";

/** Call it as the bundle loads: the system may start the app for this work alone. */
export function runInBackground(work: () => Promise<void>) {
  defineTask(TASK_NAME, async () => {
    await work();
    return BackgroundTaskResult.Success;
  });

  // Where the phone does not allow it, the queue goes out when the app is next opened.
  registerTaskAsync(TASK_NAME, { minimumInterval: 15 }).catch(() => undefined);
}
