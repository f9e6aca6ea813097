import fs, { writeSync } from "node:fs";
import { syncBuiltinESMExports } from "node:module";

import { createEmbedded, openEmbedded } from "../embedded";
import { lockDataFolder } from "../embeddedLock";

// A process that holds a data folder and then meets the trouble that its second argument names.
const [dataDir, trouble] = process.argv.slice(2);

/** Blocks the event loop, as a long query would, until the process is killed. */
function hang() {
  writeSync(1, "hanging\n");
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}

async function fillDisk() {
  const pglite = await openEmbedded(dataDir);
  await pglite.exec("CREATE TABLE note AS SELECT 7 AS n");
  const write = fs.writeSync;
  fs.writeSync = (descriptor, ...rest) => {
    if (descriptor === 2) return write(descriptor, ...rest);
    throw Object.assign(new Error("No space left on device"), { code: "ENOSPC" });
  };
  syncBuiltinESMExports();
  for (const n of [8, 9]) await pglite.exec(`UPDATE note SET n = ${n}`).catch(() => {});
}

async function copyRowsAndHang() {
  const pglite = await openEmbedded(dataDir);
  await pglite.exec("DECLARE copy CURSOR WITH HOLD FOR SELECT generate_series(1, 500000)");
  hang();
}

await lockDataFolder(dataDir);
await {
  busy: hang,
  creating: () => createEmbedded(dataDir, hang),
  full: fillDisk,
  copying: copyRowsAndHang,
}[trouble]();
