import { randomUUID } from "node:crypto";
import { readdir, readFile, rm } from "node:fs/promises";
import { join } from "node:path";

import { plainEmail } from "@shiftpoints/contract";

import { makePrivateFolder, stampOf, writePrivateFile } from "../files";
import type { Mailer } from "./mailer";

const MAILS_KEPT = 200;

export const mailFolder = (dataDir: string) => join(dataDir, "mail");

/** Plain text rather than MIME, whose line wrapping would break a link that someone copies out. */
export function createFolderMailer(dataDir: string, clock: () => number): Mailer {
  const folder = mailFolder(dataDir);

  async function filesOldestFirst() {
    const names = (await readdir(folder)).filter((name) => name.endsWith(".txt"));
    return names.sort().map((name) => join(folder, name));
  }

  return {
    async send({ to, subject, text }) {
      await makePrivateFolder(folder);
      const file = join(folder, `${stampOf(clock())}-${randomUUID().slice(0, 8)}.txt`);
      await writePrivateFile(file, `To: ${to}\nSubject: ${subject}\n\n${text}\n`);

      for (const old of (await filesOldestFirst()).slice(0, -MAILS_KEPT)) {
        await rm(old, { force: true });
      }
    },

    folder: {
      async discardMailTo(address) {
        await makePrivateFolder(folder);
        for (const file of await filesOldestFirst()) {
          // A newer mail may have pushed this one out since the folder was listed.
          const mail = await readFile(file, "utf8").catch(() => "");
          const isTheirs = plainEmail(mail).startsWith(`To: ${plainEmail(address)}\n`);
          if (isTheirs) await rm(file, { force: true });
        }
      },
    },
  };
}
