import { AppState } from "react-native";

import { prefsResource } from "../data/answers/prefs";
import type { Workspace } from "../data/session/workspace";
import { onForeground } from "../device/foreground";
import { pushService } from "../device/pushService";
import { collectingPushes } from "./collectPushes";
import { askForPermissionOnce } from "./permission";
import { scheduleReminders } from "./scheduleReminders";

const POLL_EVERY_MS = 20_000;
/** Long enough for a queue that is being sent to be confirmed in one notice. */
const AFTER_SENDING_MS = 500;

/** Collects pushes and keeps the reminders planned while the app is open. */
export function keepNotified(workspace: Workspace) {
  const { account, answers } = workspace;
  const plan = () => scheduleReminders(workspace);
  const asked = askForPermissionOnce();
  const collectPushes = collectingPushes(workspace);

  async function collect() {
    if (AppState.currentState !== "background") await collectPushes();
  }

  const poll = setInterval(collect, POLL_EVERY_MS);
  let afterSending: ReturnType<typeof setTimeout> | undefined;

  const stops = [
    onForeground(collect),
    // The user may be back from allowing exact alarms.
    onForeground(plan),
    pushService.onReceive(({ kind }) => kind === "newTask" && workspace.refetchAll()),
    workspace.weeks.subscribe(plan),
    // It moves with the date, and when the phone's clock turns out to be wrong.
    workspace.shownTime.subscribe(plan),
    answers.client.getQueryCache().subscribe((event) => {
      const isAnswer = event.type === "updated" && event.action.type === "success";
      if (isAnswer && event.query.queryKey[0] === prefsResource.key) plan();
    }),
    account.actions.subscribe((actions, before) => {
      plan();
      if (actions.length >= before.length) return;
      clearTimeout(afterSending);
      afterSending = setTimeout(collect, AFTER_SENDING_MS);
    }),
  ];

  asked.then(plan);
  collect();

  return () => {
    clearInterval(poll);
    clearTimeout(afterSending);
    for (const stop of stops) stop();
  };
}
