import { writeSync } from "node:fs";

import { createEmbedded } from "../embedded";
import { lockDataFolder } from "../embeddedLock";

// Holds a data folder with its event loop blocked, as a long query would, until it is killed.
const [dataDir, when] = process.argv.slice(2);

function hang() {
  writeSync(1, "hanging\n");
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}

await lockDataFolder(dataDir);
if (when === "creating") await createEmbedded(dataDir, hang);
hang();
