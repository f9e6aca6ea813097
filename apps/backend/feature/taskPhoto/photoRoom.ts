import type { CompanyId, Team } from "@shiftpoints/contract";

import type { Queryable } from "../../infra/database/database";
import { hasRoomForPhotos } from "../../infra/photos/photoFiles";
import type { Services } from "../../lib/services";
import { readPhotoTotal } from "./taskPhotoRepository";

const WARN_FROM_SHARE = 0.8;

/** What a company's managers are told of the room for its photos. */
export async function readPhotoRoom(
  db: Queryable,
  companyId: CompanyId,
  { folder, quotaBytes }: Services["photos"],
): Promise<Team["photos"]> {
  const usedBytes = await readPhotoTotal(db, companyId);
  if (usedBytes === null) return undefined;

  const room = { usedBytes, quotaBytes };
  if (usedBytes >= quotaBytes) return { ...room, warning: "full" };
  // A volume that is gone takes no photos either, and must not take Team with it.
  if (!(await hasRoomForPhotos(folder).catch(() => false)))
    return { ...room, warning: "disk_full" };
  return { ...room, warning: usedBytes >= quotaBytes * WARN_FROM_SHARE ? "nearly_full" : null };
}
