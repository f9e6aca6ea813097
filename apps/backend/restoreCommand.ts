import { resolve } from "node:path";

import { toInstant } from "@shiftpoints/rules";

import { keepEndings } from "./feature/restore/keepEndings";
import { adoptLaterPhotos } from "./feature/restore/laterPhotos";
import { photosBeside } from "./infra/backup/backupPhotos";
import { restore } from "./infra/backup/restore";
import { placeOfData, type Settings } from "./infra/settings";

export const restoreBackup = (
  settings: Settings,
  request: { file: string; force: boolean; now: number },
) =>
  restore(settings, {
    ...request,
    async finish(loaded) {
      // First, so that an account that is deleted again loses these too.
      await adoptLaterPhotos(loaded.tx, settings.photos.folder, loaded.now);
      await keepEndings(loaded);
    },
  });

export async function restoreCommand(settings: Settings, file: string, force: boolean) {
  const request = { file: resolve(file), force, now: Date.now() };
  const { setAside, replaced, backTo, photos } = await restoreBackup(settings, request);
  const kept = setAside ? `. The earlier data is kept as ${setAside}` : "";
  console.log(`Restored ${file} into ${placeOfData(settings)}${kept}`);
  console.log(`The data is as of ${toInstant(backTo)}.`);
  if (photos.missing > 0) {
    console.error(
      `${photos.missing} of the backup's ${photos.named} photos are missing, and will not open: they are not in ${photosBeside(request.file)}. ` +
        `Fetch that folder from where the backup was made, and copy what it holds into ${settings.photos.folder}.`,
    );
  } else if (photos.named > 0) {
    console.log(`Its photos are all in ${settings.photos.folder}.`);
  }
  if (replaced === "unreadable") {
    console.log(
      "The earlier data could not be read, so all sign-ins, reset links and invite codes have been " +
        "ended. Password changes, removals and deletions since the backup must be made again.",
    );
  }
}
