import { LIMITS, type photoRoutes } from "@shiftpoints/contract";

import { notFound } from "../../lib/apiError";
import type { Handlers } from "../../lib/handlers";
import { recordId } from "../../lib/ids";
import { inDecodingTurn, toJpeg } from "../../lib/pictures";
import type { Services } from "../../lib/services";
import { lockCaller } from "../account/userRepository";
import { findPhoto, savePhoto } from "./photoRepository";

const toPortrait = (upload: Uint8Array) =>
  toJpeg(upload, { width: LIMITS.photoSide, height: LIMITS.photoSide, fit: "cover" }, 85);

export function photoHandlers({
  database: { db, transaction },
}: Services): Handlers<typeof photoRoutes> {
  return {
    "PUT /me/photo": async ({ caller: { userId }, body }) => {
      const jpeg = await inDecodingTurn(userId, () => toPortrait(body));
      return transaction(async (tx) => {
        // The account may have been deleted while the photo waited for its turn.
        await lockCaller(tx, userId);
        return { photoUrl: await savePhoto(tx, userId, jpeg) };
      });
    },

    "GET /photos/{id}": async ({ caller, params }) => {
      const jpeg = await findPhoto(db, recordId(params.id, "Photo"), caller.userId);
      if (!jpeg) throw notFound("Photo");
      return jpeg;
    },
  };
}
