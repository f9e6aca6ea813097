import { listsResource, prefsResource } from "../data/own/resources";
import { copyIn } from "../data/own/store";
import { keepHearing } from "../data/session/keepHearing";
import type { Workspace } from "../data/session/workspace";
import { afterPaint } from "../device/afterPaint";
import { attention } from "../device/attention";
import { isInForeground, onForeground } from "../device/foreground";
import { pushService } from "../device/pushService";
import { wording } from "../strings/i18n";
import { askForPermissionOnce } from "./permission";
import { createPushCollector } from "./pushCollector";
import { scheduleReminders } from "./scheduleReminders";

/** Hears of changes and pushes, and keeps the reminders planned while the app is open. */
export function keepNotified(workspace: Workspace) {
  const { account, own } = workspace;
  const plan = () => scheduleReminders(workspace);
  const asked = askForPermissionOnce();
  const { cursor, receive } = createPushCollector(workspace, workspace.check);

  const stops = [
    // A hidden page could not show them, so they stay on the server.
    workspace.collectPushesWith({
      cursor: async () => (isInForeground() ? cursor() : undefined),
      receive,
    }),
    keepHearing(workspace.hear, attention),
    // The user may be back from allowing exact alarms.
    onForeground(plan),
    pushService.onReceive(({ kind }) => kind === "newTask" && workspace.check()),
    workspace.weeks.subscribe(plan),
    // It moves with the date, and when the phone's clock turns out to be wrong.
    workspace.shownTime.subscribe(plan),
    own.state.subscribe((state, before) => {
      const hasFirstLists = copyIn(state, listsResource) && !copyIn(before, listsResource);
      if (hasFirstLists || copyIn(state, prefsResource) !== copyIn(before, prefsResource)) plan();
    }),
    // A tap's result is painted first.
    account.actions.subscribe(() => afterPaint().then(plan)),
    wording.subscribe(plan),
  ];

  asked.then(plan);

  return () => {
    for (const stop of stops) stop();
  };
}
