import { LIMITS } from "@shiftpoints/contract";
import { DAY_MS, LATE_ARRIVAL_DAYS } from "@shiftpoints/rules";

import { newActionWithoutTask } from "./action";
import type { PhotoAction } from "./kinds/photo";
import { type PendingAction, photoIdsIn, timeOf } from "./kinds/table";

/** The server drops a photo that no kept work names, and new work may itself take days to arrive. */
const SURELY_KEPT_MS = (LIMITS.unusedPhotoDays - LATE_ARRIVAL_DAYS) * DAY_MS;

/** The photos that new work brings. One that a recent action names is waiting too, or has arrived. */
export function planPhotos(work: PendingAction, held: readonly PendingAction[]): PhotoAction[] {
  const ageOf = (action: PendingAction) => Date.parse(timeOf(work)) - Date.parse(timeOf(action));
  const known = held
    .filter((action) => action.kind === "photo" || ageOf(action) < SURELY_KEPT_MS)
    .flatMap(photoIdsIn);
  return photoIdsIn(work)
    .filter((id) => !known.includes(id))
    .map((id) => ({
      ...newActionWithoutTask(id, work),
      kind: "photo",
      madeAt: timeOf(work),
      isOfProblem: work.kind === "problem",
    }));
}
