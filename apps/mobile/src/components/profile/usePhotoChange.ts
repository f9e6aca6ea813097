import { useState } from "react";

import { savePhoto } from "../../data/writes/photo";
import { type PhotoSource, pickPhoto } from "../../device/photo";
import { useWorkspace } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { t } from "../../strings/i18n";
import { showToast } from "../common/sheet/Toast";

type Attempt = { source: PhotoSource } & (
  | { outcome: "denied" | "cancelled" | "failed" }
  | { outcome: "picked"; jpegBase64: string }
);

export function usePhotoChange() {
  const workspace = useWorkspace();
  const [attempt, setAttempt] = useState<Attempt>();
  const { run, isBusy, error } = useWrite();

  const upload = (jpegBase64: string) =>
    run(async () => {
      await savePhoto(workspace, jpegBase64);
      if (workspace.isOpen()) showToast(t("profile.photoSaved"));
    });

  async function change(source: PhotoSource) {
    setAttempt(undefined);
    const picked = await pickPhoto(source).catch(() => ({ outcome: "failed" }) as const);
    setAttempt({ source, ...picked });
    if (picked.outcome === "picked") await upload(picked.jpegBase64);
  }

  return {
    change,
    isBusy,
    savingFrom: isBusy ? attempt?.source : undefined,
    denial: attempt?.outcome === "denied" ? t("profile.cameraDenied") : undefined,
    pickError: attempt?.outcome === "failed" ? t(`profile.notPicked.${attempt.source}`) : undefined,
    /** The picture is kept, so that it need not be taken again. */
    unsent:
      attempt?.outcome === "picked" && error
        ? { error, retry: () => upload(attempt.jpegBase64) }
        : undefined,
  };
}
