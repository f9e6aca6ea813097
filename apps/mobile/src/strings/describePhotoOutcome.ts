import { LIMITS } from "@shiftpoints/contract";

import type { PhotoOutcome } from "../data/proof/camera";
import { t } from "./i18n";

/** What to tell her where no photo was kept. Cancelling needs no word. */
export function describePhotoOutcome(outcome: PhotoOutcome): string | undefined {
  if (outcome === "taken" || outcome === "cancelled") return undefined;
  return outcome === "tooMany"
    ? t("validation.tooManyPhotos", { most: LIMITS.photosPerProblem })
    : t(`camera.${outcome}`);
}
