import { randomUUID } from "node:crypto";
import { join } from "node:path";

import { makePrivateFolder, stampOf, writePrivateFile } from "../files";
import type { Mailer } from "./mailer";

export const mailFolder = (dataDir: string) => join(dataDir, "mail");

/** Plain text rather than MIME, whose line wrapping would break a link that someone copies out. */
export function createFolderMailer(dataDir: string, clock: () => number): Mailer {
  const folder = mailFolder(dataDir);
  return {
    async send({ to, subject, text }) {
      await makePrivateFolder(folder);
      const file = join(folder, `${stampOf(clock())}-${randomUUID().slice(0, 8)}.txt`);
      await writePrivateFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}\n`);
    },
  };
}
