import { LIMITS } from "@shiftpoints/contract";
import { useState } from "react";

import type { PhotoOutcome } from "../data/proof/camera";
import type { Subject } from "../data/proof/proofDrafts";
import { t } from "../strings/i18n";
import { useT } from "../strings/useT";
import { useSignedIn } from "./SessionContext";

/** What to tell her where no photo was kept. Cancelling needs no word. */
export function describePhotoOutcome(outcome: PhotoOutcome): string | undefined {
  if (outcome === "taken" || outcome === "cancelled") return undefined;
  return outcome === "tooMany"
    ? t("validation.tooManyPhotos", { most: LIMITS.photosPerProblem })
    : t(`camera.${outcome}`);
}

// Loaded apart, so that the script before Week does not hold it.
const openCamera = async () => (await import("../device/taskPhoto")).takeTaskPhoto();

type Attempt = { subject: Subject; outcome?: PhotoOutcome };

/** Takes photos into drafts, and knows how the latest try went. */
export function useCamera() {
  useT();
  const { camera } = useSignedIn().account;
  const [attempt, setAttempt] = useState<Attempt>();

  async function take(subject: Subject): Promise<PhotoOutcome> {
    setAttempt({ subject });
    const outcome = await camera.take(subject, openCamera);
    setAttempt({ subject, outcome });
    return outcome;
  }

  return {
    take,
    /** The step that the rest is about. */
    stepId: attempt?.subject.kind === "step" ? attempt.subject.step.id : undefined,
    /** Must not disable the button: an older browser never says that its picker was cancelled. */
    isBusy: attempt !== undefined && !attempt.outcome,
    /** She can allow it in the system's settings. */
    isDenied: attempt?.outcome === "denied",
    error: attempt?.outcome && describePhotoOutcome(attempt.outcome),
  };
}
