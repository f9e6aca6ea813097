import { LIMITS, type UserId, userIdSchema } from "@shiftpoints/contract";
import { type KeyValueStorage, parseStored } from "@shiftpoints/pending-actions";
import * as z from "zod/mini";

import type { Taken } from "../../device/taskPhoto";
import { storageKeys } from "../cache/storageKeys";
import type { KeptPhotos } from "./keptPhotos";
import { changeProblemDraft, readProblemDraft, removeProblemPhoto } from "./problemDraft";
import { type ProofDrafts, type Subject, subjectSchema } from "./proofDrafts";

/** `taken`: the file and the draft that names it are both stored. */
export type PhotoOutcome = Taken["outcome"] | "noRoom" | "tooMany" | "failed";

const lastUseSchema = z.object({ userId: userIdSchema, subject: subjectSchema });

type CameraParts = {
  storage: KeyValueStorage;
  userId: UserId;
  photos: KeptPhotos;
  proofDrafts: ProofDrafts;
  newId: () => string;
};

/** Brings a picture from the camera into the draft of a step or a problem. */
export function createCamera(parts: CameraParts) {
  const { storage, userId, photos, proofDrafts, newId } = parts;

  /** A photo that would not outlast the app must not show as taken, so the draft is put back. */
  async function nameInDraft(subject: Subject, photoId: string) {
    if (subject.kind === "problem") {
      const photoIds = [...readProblemDraft(parts, subject).photoIds, photoId];
      if (await changeProblemDraft(parts, subject, { photoIds })) return;
      await removeProblemPhoto(parts, subject, photoId);
    } else {
      const before = proofDrafts.read(subject);
      if (await proofDrafts.write({ ...subject, photoId })) return;
      await (before ? proofDrafts.write(before) : proofDrafts.remove(subject));
    }
    throw new Error("The draft could not be stored");
  }

  const isFull = (subject: Subject) =>
    subject.kind === "problem" &&
    readProblemDraft(parts, subject).photoIds.length >= LIMITS.photosPerProblem;

  /** Never rejects. */
  async function receive(subject: Subject, taking: Promise<Taken>): Promise<PhotoOutcome> {
    const taken = await taking.catch(() => undefined);
    if (taken?.outcome !== "taken") return taken?.outcome ?? "failed";
    if (isFull(subject)) return "tooMany";
    const photoId = newId();
    try {
      await photos.keep(photoId, taken.jpeg, () => nameInDraft(subject, photoId));
      return "taken";
    } catch {
      return "noRoom";
    }
  }

  return {
    receive,

    /** Notes what the picture is for, since Android may end the app meanwhile. Never rejects. */
    async take(subject: Subject, open: () => Promise<Taken>): Promise<PhotoOutcome> {
      if (isFull(subject)) return "tooMany";
      try {
        await storage.setItem(storageKeys.camera, JSON.stringify({ userId, subject }));
      } catch {
        return "noRoom";
      }
      return receive(subject, open());
    },

    /** Who last opened the camera, and for what. Nothing if that was for a profile's photo. */
    lastUse: async () => parseStored(lastUseSchema, await storage.getItem(storageKeys.camera)),

    noteUseForProfile: () => storage.removeItem(storageKeys.camera).catch(() => undefined),
  };
}
