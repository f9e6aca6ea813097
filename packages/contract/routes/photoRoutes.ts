import * as z from "zod/mini";

import { LIMITS } from "../limits";
import { photoSchema } from "../profile";
import { bytes, JPEG, type RouteTable } from "./route";

/** A `photoUrl` is this and the photo's id. */
export const PHOTOS_PATH = "/photos/";

export const photoRoutes = {
  "PUT /me/photo": {
    summary: "Replace the caller's photo",
    who: "user",
    body: bytes,
    bodyType: JPEG,
    mostBodyBytes: LIMITS.photoBytes,
    answer: photoSchema,
    refusals: { 429: "Too many photos are in hand at once" },
  },
  "GET /photos/{id}": {
    summary: "The caller's or a colleague's photo",
    who: "user",
    params: z.object({ id: z.string() }),
    answer: bytes,
    answerType: JPEG,
    refusals: { 404: "No such photo" },
  },
} satisfies RouteTable;
