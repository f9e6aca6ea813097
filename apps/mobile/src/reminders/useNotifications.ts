import { useEffect } from "react";

import { session } from "../session/appSession";
import type { SessionState } from "../session/session";
import { keepNotified } from "./keepNotified";
import { clearNotices } from "./scheduleReminders";

const workspaceOf = (state: SessionState) => (state.status === "atWork" ? state.workspace : null);

export function useNotifications(state: SessionState) {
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
}
