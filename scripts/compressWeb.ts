import { cp, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";
import { brotliCompress, gzip } from "node:zlib";

// Copies a web build and puts a brotli and a gzip copy beside each file that gains from it.
const [source, target] = process.argv.slice(2);
if (!source || !target) throw new Error("Usage: compressWeb.ts SOURCE TARGET");

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|otf|ico)$/;
const draft = `${target}.draft`;

async function compress(file: string) {
  const bytes = await readFile(file);
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes));
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
}

await rm(draft, { recursive: true, force: true });
await cp(source, draft, { recursive: true });
const entries = await readdir(draft, { recursive: true, withFileTypes: true });
await Promise.all(
  entries
    .filter((entry) => entry.isFile() && COMPRESSIBLE.test(entry.name))
    .map((entry) => compress(join(entry.parentPath, entry.name))),
);
// An interrupted run must not look finished to make.
await rm(target, { recursive: true, force: true });
await rename(draft, target);
