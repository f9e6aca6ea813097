import type { taskPhotoRoutes } from "@shiftpoints/contract";

import { openPhoto } from "../../infra/photos/photoFiles";
import { ApiError, notFound } from "../../lib/apiError";
import type { Handlers } from "../../lib/handlers";
import { recordId } from "../../lib/ids";
import type { Services } from "../../lib/services";
import { StoredFile } from "../../lib/storedFile";
import { maySeePhoto } from "./maySeePhoto";
import { createPhotoReceiver } from "./receivePhoto";
import { countOldPhotos } from "./removePhotos";
import { findTaskPhoto } from "./taskPhotoRepository";

export function taskPhotoHandlers(services: Services): Handlers<typeof taskPhotoRoutes> {
  const {
    database: { db },
    photos,
    logger,
  } = services;
  const receivePhoto = createPhotoReceiver(services);

  return {
    "PUT /task-photos/{id}": ({ caller, params, body }) => receivePhoto(caller, params.id, body),

    "GET /task-photos/{id}": async ({ caller, params, query }) => {
      const photo = await findTaskPhoto(db, recordId(params.id, "Photo"));
      if (!photo || !(await maySeePhoto(db, caller, photo))) throw notFound("Photo");
      if (photo.removedAt) throw new ApiError(404, "photo_removed", "refusal.photoRemoved");
      if (!photo.storedAt) throw new ApiError(404, "photo_to_come", "refusal.photoToCome");

      const file = await openPhoto(photos.folder, photo, query.size ?? "full");
      if (file) return new StoredFile(file.bytes, file.pieces);
      logger.error({ photoId: photo.id }, "A photo's file is missing");
      throw notFound("Photo");
    },

    "GET /company/old-photos": ({ caller, query }) =>
      countOldPhotos(db, caller.companyId, query.days, services.clock()),
  };
}
