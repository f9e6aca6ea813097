import { photoSchema } from "@shiftpoints/contract";
import * as z from "zod";

import { notFound } from "../../lib/apiError";
import { idParams, recordId } from "../../lib/ids";
import { type Feature, JPEG } from "../../lib/route";
import { findPhoto, PHOTOS_PATH, savePhoto } from "./photoRepository";
import { toPortrait } from "./portrait";

const bytes = z.custom<Uint8Array>();

export const photoRoutes: Feature = (route, guards, { database: { db } }) => {
  route(
    {
      method: "put",
      path: "/me/photo",
      summary: "Replace the caller's photo",
      guard: guards.user,
      body: bytes,
      bodyType: JPEG,
      answer: photoSchema,
    },
    async ({ caller, body }) => ({
      photoUrl: await savePhoto(db, caller.userId, await toPortrait(body)),
    }),
  );

  route(
    {
      method: "get",
      path: `${PHOTOS_PATH}{id}`,
      summary: "The caller's or a colleague's photo",
      guard: guards.user,
      params: idParams,
      answer: bytes,
      answerType: JPEG,
      refusals: { 404: "No such photo" },
    },
    async ({ caller, params }) => {
      const jpeg = await findPhoto(db, recordId(params.id, "Photo"), caller.userId);
      if (!jpeg) throw notFound("Photo");
      return jpeg;
    },
  );
};
