import { useEffect, useState } from "react";

import { savePhoto } from "../../data/writes/photo";
import { type Picked, photoFrom, pickPhoto } from "../../device/photo";
import type { PhotoSource } from "../../device/picker";
import { useWorkspace } from "../../hooks/SessionContext";
import { useWrite } from "../../hooks/useWrite";
import { useT } from "../../strings/useT";
import { showToast } from "../common/sheet/Toast";
import { useRecoveredPicture } from "./recoveredPicture";

type Attempt = { source: PhotoSource } & (
  | { outcome: "denied" | "cancelled" | "failed" }
  | { outcome: "picked"; jpegBase64: string }
);

export function usePhotoChange() {
  const t = useT();
  const workspace = useWorkspace();
  const [attempt, setAttempt] = useState<Attempt>();
  const { run, isBusy, error } = useWrite();

  const upload = (jpegBase64: string) =>
    run(async () => {
      await savePhoto(workspace, jpegBase64);
      if (workspace.isOpen()) showToast(t("profile.photoSaved"));
    });

  async function save(source: PhotoSource, picking: Promise<Picked>) {
    setAttempt(undefined);
    const picked = await picking.catch(() => ({ outcome: "failed" }) as const);
    setAttempt({ source, ...picked });
    if (picked.outcome === "picked") await upload(picked.jpegBase64);
  }

  const recovered = useRecoveredPicture();
  useEffect(() => {
    if (!recovered) return;
    useRecoveredPicture.setState(null, true);
    if (recovered.pickedBy === workspace.account.userId) save("gallery", photoFrom(recovered.uri));
  });

  return {
    async change(source: PhotoSource) {
      await workspace.account.camera.noteUseForProfile();
      await save(source, pickPhoto(source));
    },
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
