import { LIMITS } from "@shiftpoints/contract";

import { t } from "../../strings/i18n";
import type { PhotoOutcome } from "./camera";

/** What to tell her where no photo was kept. Cancelling needs no word. */
export function describePhotoOutcome(outcome: PhotoOutcome): string | undefined {
  if (outcome === "taken" || outcome === "cancelled") return undefined;
  return outcome === "tooMany"
    ? t("validation.tooManyPhotos", { most: LIMITS.photosPerProblem })
    : t(`camera.${outcome}`);
}
