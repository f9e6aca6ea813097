import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import { brotliCompressSync, brotliDecompressSync, constants } from "node:zlib";

/** Brotli's long window sees that PostgreSQL's template databases repeat each other; gzip's does not. */
const LONG_WINDOW = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };

/** Saves the embedded database and the photos of a stopped server as one small file. */
export function packDataFolder(dataDir: string, file: string) {
  const tar = execFileSync("tar", ["-cf", "-", "database", "photos"], {
    cwd: dataDir,
    maxBuffer: Infinity,
  });
  writeFileSync(file, brotliCompressSync(tar, { params: LONG_WINDOW }));
}

export function unpackDataFolder(file: string, dataDir: string) {
  const input = brotliDecompressSync(readFileSync(file));
  execFileSync("tar", ["-xf", "-"], { cwd: dataDir, input });
}
