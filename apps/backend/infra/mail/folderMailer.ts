import { randomUUID } from "node:crypto";
import { readdir, rm } from "node:fs/promises";
import { join } from "node:path";

import { makePrivateFolder, stampOf, writePrivateFile } from "../files";
import type { Mailer } from "./mailer";

const MAILS_KEPT = 200;

export const mailFolder = (dataDir: string) => join(dataDir, "mail");

/** Plain text rather than MIME, whose line wrapping would break a link that someone copies out. */
export function createFolderMailer(dataDir: string, clock: () => number): Mailer {
  const folder = mailFolder(dataDir);
  return {
    async send({ to, subject, text }) {
      await makePrivateFolder(folder);
      const file = join(folder, `${stampOf(clock())}-${randomUUID().slice(0, 8)}.txt`);
      await writePrivateFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}\n`);

      const oldestFirst = (await readdir(folder)).filter((name) => name.endsWith(".txt")).sort();
      for (const name of oldestFirst.slice(0, -MAILS_KEPT))
        await rm(join(folder, name), { force: true });
    },
  };
}
