import type { PrefsChangeRequest } from "@shiftpoints/contract";
import { useEffect, useState } from "react";

import { causeOf } from "../../data/http/apiError";
import { onForeground } from "../../device/foreground";
import { pushService } from "../../device/pushService";
import { useWorkspace } from "../../hooks/SessionContext";
import { usePrefs } from "../../hooks/usePrefs";
import { useT } from "../../strings/useT";
import { openSettings } from "../common/permission/systemSettings";
import { showToast } from "../common/sheet/Toast";

export type Setting = keyof PrefsChangeRequest;

/** What the system allows, looked at again when the user comes back from its settings. */
function useSystemAnswer<Answer>(ask: () => Promise<Answer>) {
  const [answer, setAnswer] = useState<Answer>();
  useEffect(() => {
    const look = () => ask().then(setAnswer, () => undefined);
    look();
    return onForeground(look);
  }, [ask]);
  return answer;
}

const allowExactTiming = () => pushService.requestExactTiming().catch(openSettings);

export function useNotificationSettings() {
  const t = useT();
  const { isOpen } = useWorkspace();
  const { live, prefs, save } = usePrefs();
  const permission = useSystemAnswer(pushService.permissionState);
  const timing = useSystemAnswer(pushService.reminderTiming);

  async function change(name: Setting, value: PrefsChangeRequest[Setting]) {
    try {
      await save({ [name]: value });
    } catch (error) {
      const setting = t(`notifications.setting.${name}`);
      // A toast, because the user may have left the screen by now.
      if (isOpen()) showToast(t("notifications.notSaved", { setting, cause: causeOf(error) }));
    }
  }

  return {
    prefs,
    change,
    isBlocked: permission !== undefined && permission !== "granted",
    mayBeLate: permission === "granted" && timing === "exactIfAllowed",
    allowExactTiming,
    error: live.error,
    retry: () => live.pull().catch(() => undefined),
  };
}
