import { isIPv6 } from "node:net";

import { PAGES, signInRequest } from "@shiftpoints/contract";
import * as z from "zod/mini";

import { issueResetTokenByEmail } from "./feature/account/resetLinks";
import { createClosers } from "./infra/closers";
import { askServer } from "./infra/commands/commandPort";
import { FolderInUseError } from "./infra/database/embeddedLock";
import { requireDatabase } from "./infra/database/requireDatabase";
import { OperatorError, reasonOf } from "./infra/operatorError";
import { placeOfData, type Settings } from "./infra/settings";
import { openStorage } from "./storage";

async function tokenFromRunningServer(dataDir: string, email: string) {
  try {
    const answer = await askServer(dataDir, "reset-link", email);
    return z.nullable(z.string()).parse(await answer.json());
  } catch (error) {
    throw new OperatorError(
      `The process using ${dataDir} gave no link (${reasonOf(error)}). If it is starting, try again.`,
    );
  }
}

async function issueToken(settings: Settings, email: string) {
  requireDatabase(settings);
  const closers = createClosers();
  try {
    const { database } = await openStorage(settings, {
      clock: Date.now,
      closers,
      announce: console.error,
    });
    return await issueResetTokenByEmail(database.db, email, Date.now());
  } catch (error) {
    if (!(error instanceof FolderInUseError)) throw error;
    return await tokenFromRunningServer(settings.dataDir, email);
  } finally {
    await closers.closeAll();
  }
}

/** Prints a link with which the owner of an address chooses a new password. Notes go to stderr. */
export async function resetLinkCommand(settings: Settings, typedEmail: string) {
  const email = signInRequest.shape.email.safeParse(typedEmail).data;
  const token = email && (await issueToken(settings, email));
  if (!token) {
    throw new OperatorError(
      `No account in ${placeOfData(settings)} has the address ${typedEmail}.`,
    );
  }
  const { publicUrl, host, port } = settings;
  const ownAddress = `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  console.log((publicUrl ?? ownAddress) + PAGES.reset(token));
  console.error("The link works once, within an hour.");
  if (!publicUrl) {
    console.error(
      `PUBLIC_URL is not set: put the address that people use in place of ${ownAddress}.`,
    );
  }
}
