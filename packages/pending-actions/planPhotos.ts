import { newActionWithoutTask } from "./action";
import type { PhotoAction } from "./kinds/photo";
import { type PendingAction, photoIdsIn, timeOf } from "./kinds/table";

/** The photos that new work brings. One that a held action names is waiting too, or has arrived. */
export function planPhotos(work: PendingAction, held: readonly PendingAction[]): PhotoAction[] {
  const known = held.flatMap(photoIdsIn);
  return photoIdsIn(work)
    .filter((id) => !known.includes(id))
    .map((id) => ({
      ...newActionWithoutTask(id, work),
      kind: "photo",
      madeAt: timeOf(work),
      isOfProblem: work.kind === "problem",
    }));
}
