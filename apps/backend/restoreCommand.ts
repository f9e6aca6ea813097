import { resolve } from "node:path";

import { toInstant } from "@shiftpoints/rules";

import { keepEndings } from "./feature/restore/keepEndings";
import { restore } from "./infra/backup/restore";
import { placeOfData, type Settings } from "./infra/settings";

export async function restoreCommand(settings: Settings, file: string, force: boolean) {
  const request = { file: resolve(file), force, now: Date.now(), finish: keepEndings };
  const { setAside, replaced, backTo } = await restore(settings, request);
  const kept = setAside ? `. The earlier data is kept as ${setAside}` : "";
  console.log(`Restored ${file} into ${placeOfData(settings)}${kept}`);
  console.log(`The data is as of ${toInstant(backTo)}.`);
  if (replaced === "unreadable") {
    console.log(
      "The earlier data could not be read, so all sign-ins, reset links and invite codes have been " +
        "ended. Password changes, removals and deletions since the backup must be made again.",
    );
  }
}
