import * as z from "zod/mini";

import { oldPhotosQuery, oldPhotosSchema } from "../company";
import { fault } from "../fault";
import { LIMITS } from "../limits";
import { sentPhotoId } from "../proof";
import { bytes, JPEG, type RouteTable, streamedBytes } from "./route";

export const TASK_PHOTOS_PATH = "/task-photos/";

export const taskPhotoRoutes = {
  "PUT /task-photos/{id}": {
    summary: "Store the photo of a task or a problem. The first to arrive under an id stays",
    who: "memberOrFormer",
    params: z.object({ id: sentPhotoId }),
    body: streamedBytes,
    bodyType: JPEG,
    mostBodyBytes: LIMITS.sentTaskPhotoBytes,
    status: 204,
    refusals: {
      409: "id_taken: the id is somebody else's",
      429: "Too many photos are in hand at once, or are named by no work",
      507: "photo_quota_full or disk_full. Keep the photo, and send it again later",
    },
  },
  "GET /task-photos/{id}": {
    summary: "A photo, for its taker and those who may see its task or problem",
    who: "member",
    params: z.object({ id: z.string() }),
    query: z.object({ size: z.optional(z.enum(["full", "small"], fault("validation.photoSize"))) }),
    answer: bytes,
    answerType: JPEG,
    refusals: { 404: "No such photo, photo_to_come or photo_removed" },
  },
  "GET /company/old-photos": {
    summary: "What would be deleted if the company kept its photos for this many days",
    who: "manager",
    query: oldPhotosQuery,
    answer: oldPhotosSchema,
  },
} satisfies RouteTable;
