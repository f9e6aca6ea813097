import { randomUUID } from "node:crypto";
import { existsSync, readdirSync } from "node:fs";

import { picture } from "../../../test/routeTable";

export const JPEG = await picture(640, 480).jpeg().toBuffer();
export const PHOTO_STEP = { steps: [{ id: "bed", kind: "photo", label: "The bed" }] };

export const answering = (photoId: string) => ({ results: [{ stepId: "bed", photoId }] });

/** The names of all files under a folder. */
export const filesIn = (folder: string) =>
  existsSync(folder)
    ? readdirSync(folder, { recursive: true, withFileTypes: true })
        .flatMap((entry) => (entry.isFile() ? entry.name : []))
        .sort()
    : [];

export const filesOf = (...ids: string[]) =>
  ids.flatMap((id) => [`${id}.jpg`, `${id}.small.jpg`]).sort();

/** A task that is completed with a photo, which then arrives. */
export async function workWithPhoto(api, manager, employee, fields = {}) {
  const task = await api.assign(manager, employee, { ...PHOTO_STEP, ...fields });
  const id = randomUUID();
  await api.complete(employee, task, answering(id));
  await api.ok(employee, `PUT /task-photos/${id}`, JPEG);
  return { id, task };
}
