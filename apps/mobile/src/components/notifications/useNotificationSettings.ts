import type { PrefsChangeRequest } from "@shiftpoints/contract";
import { useEffect, useState } from "react";

import { causeOf } from "../../data/http/apiError";
import { onForeground } from "../../device/foreground";
import { pushService } from "../../device/pushService";
import { useWorkspace } from "../../hooks/SessionContext";
import { usePrefs } from "../../hooks/usePrefs";
import { t } from "../../strings/i18n";
import { showToast } from "../common/Toast";

export type Setting = keyof PrefsChangeRequest;

/** Looked at again when she comes back from the system's settings. */
function useIsBlocked() {
  const [isBlocked, setIsBlocked] = useState(false);
  useEffect(() => {
    const look = () =>
      pushService.permissionState().then(
        (state) => setIsBlocked(state !== "granted"),
        () => undefined,
      );
    look();
    return onForeground(look);
  }, []);
  return isBlocked;
}

export function useNotificationSettings() {
  const { isOpen } = useWorkspace();
  const { live, prefs, save } = usePrefs();

  async function change(name: Setting, value: PrefsChangeRequest[Setting]) {
    try {
      await save({ [name]: value });
    } catch (error) {
      const setting = t(`notifications.setting.${name}`);
      // A toast, because she may have left the screen by now.
      if (isOpen()) showToast(t("notifications.notSaved", { setting, cause: causeOf(error) }));
    }
  }

  return {
    prefs,
    change,
    isBlocked: useIsBlocked(),
    error: live.error,
    retry: () => live.pull().catch(() => undefined),
  };
}
