import { execFileSync, spawnSync } from "node:child_process";
import { rmSync, statfsSync } from "node:fs";
import { join } from "node:path";

import { tempFolder } from "@shiftpoints/backend/infra/test/tempFolder";
import { onTestFinished, type TestContext } from "vitest";

/** A disk of its own, in memory, for a test to fill. The test is skipped where none may be mounted. */
export function smallDisk(megabytes: number, { skip }: TestContext) {
  const folder = tempFolder();
  const mounted = spawnSync("mount", ["-t", "tmpfs", "-o", `size=${megabytes}m`, "tmpfs", folder]);
  if (mounted.status !== 0) skip("Mounting a small disk needs root on Linux");
  onTestFinished(() => void execFileSync("umount", ["--lazy", folder]));

  const filler = join(folder, "filler");
  return {
    folder,
    /** Takes all the room but this much. */
    fill(leftMegabytes = 0) {
      rmSync(filler, { force: true });
      const { bavail, bsize } = statfsSync(folder);
      // The server may take some of it meanwhile, and then this writes as much as fits.
      const input = Buffer.alloc(bavail * bsize - leftMegabytes * 2 ** 20);
      spawnSync("dd", [`of=${filler}`, "bs=1M"], { input });
    },
    makeRoom: () => rmSync(filler),
  };
}
