import { useEffect } from "react";

import { session } from "../data/session/appSession";
import type { SessionState } from "../data/session/session";
import { pushService } from "../device/pushService";
import { keepNotified } from "../notifications/keepNotified";
import { clearNotices } from "../notifications/scheduleReminders";
import { useT } from "../strings/useT";
import { openTarget } from "./openTarget";

const workspaceOf = (state: SessionState) => (state.status === "atWork" ? state.workspace : null);

export function useNotifications(state: SessionState) {
  useT();
  const workspace = workspaceOf(state);

  // Not an effect's cleanup: that also runs when Android closes the screen, and reminders must stay.
  useEffect(
    () =>
      session.state.subscribe((next, before) => {
        const previous = workspaceOf(before);
        const current = workspaceOf(next);
        if (!current || (previous && previous !== current)) clearNotices();
      }),
    [],
  );

  useEffect(() => {
    if (workspace) return keepNotified(workspace);
  }, [workspace]);

  useEffect(() => {
    if (!workspace) return;
    return pushService.onTap((target) => {
      // The news may be of a group that is not the chosen one.
      if (target.screen === "Today") workspace.chosenGroup.set(null);
      openTarget(target);
    });
  }, [workspace]);
}
