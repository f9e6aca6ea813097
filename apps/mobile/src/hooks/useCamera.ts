import { useState } from "react";

import type { PhotoOutcome } from "../data/proof/camera";
import { describePhotoOutcome } from "../data/proof/describePhotoOutcome";
import type { Subject } from "../data/proof/proofDrafts";
import { takeTaskPhoto } from "../device/taskPhoto";
import { useT } from "../strings/useT";
import { useSignedIn } from "./SessionContext";

type Attempt = { subject: Subject; outcome?: PhotoOutcome };

/** Takes photos into drafts, and knows how the latest try went. */
export function useCamera() {
  useT();
  const { camera } = useSignedIn().account;
  const [attempt, setAttempt] = useState<Attempt>();

  async function take(subject: Subject): Promise<PhotoOutcome> {
    setAttempt({ subject });
    // Safari opens its camera only within the tap, so no code may be loaded on the way there.
    const outcome = await camera.take(subject, takeTaskPhoto);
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
