#!/usr/bin/env node
import { join, resolve } from "node:path";
import { parseArgs } from "node:util";

import { version } from "../../package.json";
import { backUp } from "./infra/backup/backUp";
import { missingFromBackup, photosBeside } from "./infra/backup/backupPhotos";
import { backupFolder } from "./infra/backup/dailyBackup";
import { runCommand } from "./infra/command";
import { stampOf } from "./infra/files";
import { OperatorError } from "./infra/operatorError";
import { readSettings, type Settings } from "./infra/settings";
import { DEFAULT_SETTINGS_FILE, withSettingsFile } from "./infra/settingsFile";
import { resetLinkCommand } from "./resetLinkCommand";
import { restoreCommand } from "./restoreCommand";
import { serve } from "./serve";

const HELP = `Usage: shiftpoints [command]

Commands:
  serve                   Serve the API and the web app (the default)
  backup [FILE]           Write the database to a file of SQL, also while it is served
                          (by default under DATA_DIR/backups). A name ending in .gz compresses.
                          Photos are copied to the folder backup-photos beside it
  restore FILE [--force]  Load a backup and its photos. --force sets an existing database aside first
  reset-link EMAIL        Print a one-hour link for choosing a new password, also while serving
  --help, --version

Settings, from the environment or else from the file SETTINGS_FILE (${DEFAULT_SETTINGS_FILE}):
  PORT                 3000
  HOST                 127.0.0.1
  DATA_DIR             ./data     The embedded database, photos, backups and unsent mail
  PHOTO_DIR                       The photos of tasks and problems; by default DATA_DIR/photos
  PHOTO_QUOTA_MB       5000       What one company's photos may take
  DATABASE_URL                    A PostgreSQL server, in place of the embedded database
  PUBLIC_URL                      The address that people use, for links in mail
  SMTP_URL                        A mail server; without one, mail is written to DATA_DIR/mail
  MAIL_FROM                       The sender of mail; by default no-reply at PUBLIC_URL's host
  DAILY_SIGN_UPS       1000       The most new accounts in any 24 hours, and as many by each company's invites
  DAILY_NEW_COMPANIES  100        The same for companies; 0 closes new ones
  DAILY_BACKUP         on         Set it to off if you back the database up yourself
  LOG_LEVEL            info       debug, info, warn, error or silent`;

async function backUpCommand(settings: Settings, named?: string) {
  const file = resolve(
    named ?? join(backupFolder(settings.dataDir), `manual-${stampOf(Date.now())}.sql.gz`),
  );
  const photos = await backUp(file, settings);
  console.log(`Backed up to ${file}`);
  if (photos.named > photos.missing) {
    console.log(`Its photos are in ${photosBeside(file)}. Keep that folder beside it.`);
  }
  if (photos.missing > 0) console.error(missingFromBackup(photos, settings.photos.folder));
}

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      help: { type: "boolean", short: "h" },
      version: { type: "boolean", short: "v" },
      force: { type: "boolean", default: false },
    },
  });
  if (values.help) return console.log(HELP);
  if (values.version) return console.log(version);

  const [command = "serve", argument, ...extra] = positionals;
  const settings = readSettings(withSettingsFile(process.env));
  if (extra.length === 0) {
    if (command === "restore" && argument) return restoreCommand(settings, argument, values.force);
    if (command === "backup" && !values.force) return backUpCommand(settings, argument);
    if (command === "reset-link" && argument && !values.force)
      return resetLinkCommand(settings, argument);
    if (command === "serve" && !argument && !values.force) return serve(settings);
  }
  throw new OperatorError(
    "Expected serve, backup [FILE], restore FILE [--force] or reset-link EMAIL. See --help.",
  );
});
