import { BackgroundTaskResult, registerTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

import { workInBackground } from "../session/workInBackground";

const TASK_NAME = "shiftpoints.sync";

// The system may start the app for this task alone, so it is defined as the bundle loads.
defineTask(TASK_NAME, async () => {
  await workInBackground();
  return BackgroundTaskResult.Success;
});

// Where the phone does not allow it, the queue goes out when the app is next opened.
registerTaskAsync(TASK_NAME, { minimumInterval: 15 }).catch(() => undefined);
