import { basename, join, resolve } from "node:path";

import * as z from "zod";

import { OperatorError } from "./operatorError";

const LOG_LEVELS = ["debug", "info", "warn", "error", "silent"] as const;

export const DEFAULT_DAILY_LIMITS = { signUps: 1000, newCompanies: 100 };

export const DEFAULT_PHOTO_QUOTA_BYTES = 5e9;

/** The folder beside a backup that holds its photos. Those that no backup names are deleted from it. */
export const BACKUP_PHOTOS = "backup-photos";

const PORT_ERROR = "must be a whole number from 0 to 65535";
const PUBLIC_URL_ERROR = "must be an address without a path, such as https://tasks.example.com";

const urlWith = (protocol: RegExp, error: string) =>
  z.string().refine((url) => protocol.test(url) && URL.canParse(url), { error, abort: true });

const wholeNumber = (least: number, most = 100_000) => {
  const error = `must be a whole number from ${least} to ${most}`;
  const inRange = z.number(error).min(least, error).max(most, error);
  return z.string().regex(/^\d+$/, error).transform(Number).pipe(inRange);
};

const environment = z.object({
  PORT: z
    .string()
    .regex(/^\d+$/, PORT_ERROR)
    .transform(Number)
    .pipe(z.number(PORT_ERROR).max(65_535, PORT_ERROR))
    .default(3000),
  HOST: z
    .union([z.ipv6(), z.hostname()], "must be a host name or an IP address, such as 127.0.0.1")
    .default("127.0.0.1"),
  DATA_DIR: z.string().optional(),
  PHOTO_DIR: z
    .string()
    .refine(
      (path) => basename(path) !== BACKUP_PHOTOS,
      "must not be the backups' own folder of photos",
    )
    .optional(),
  PHOTO_QUOTA_MB: wholeNumber(1, 100_000_000).default(DEFAULT_PHOTO_QUOTA_BYTES / 1e6),
  DATABASE_URL: urlWith(
    /^postgres(ql)?:\/\//,
    "must look like postgres://user:password@host:5432/database",
  ).optional(),
  PUBLIC_URL: urlWith(/^https?:\/\/[^/?#@]+\/?$/i, PUBLIC_URL_ERROR)
    .transform((url) => new URL(url).origin)
    .optional(),
  SMTP_URL: urlWith(/^smtps?:\/\/[^/]/, "must look like smtps://user:password@host:465").optional(),
  MAIL_FROM: z
    .string()
    .regex(
      /^([^<>\s]+@[^<>\s]+|[^<>\r\n]*<[^<>\s]+@[^<>\s]+>)$/,
      "must be an address, such as Shiftpoints <tasks@example.com>",
    )
    .optional(),
  DAILY_SIGN_UPS: wholeNumber(1).default(DEFAULT_DAILY_LIMITS.signUps),
  DAILY_NEW_COMPANIES: wholeNumber(0).default(DEFAULT_DAILY_LIMITS.newCompanies),
  DAILY_BACKUP: z.stringbool("must be on or off").default(true),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(", ")}`))
    .default("info"),
});

export const usualPhotoFolder = (dataDir: string) => join(dataDir, "photos");

export type Settings = ReturnType<typeof readSettings>;

/** An empty variable counts as unset. Errors never repeat a value: some hold passwords. */
export function readSettings(variables: Record<string, string | undefined>) {
  const given = Object.entries(variables).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    const faults = error.issues.map((issue) => `${issue.path.join("")} ${issue.message}`);
    throw new OperatorError(`${faults.join("; ")}.`);
  }
  const publicHost = data.PUBLIC_URL ? new URL(data.PUBLIC_URL).hostname : "localhost";
  const dataDir = resolve(data.DATA_DIR ?? "data");
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir,
    photos: {
      folder: resolve(data.PHOTO_DIR ?? usualPhotoFolder(dataDir)),
      quotaBytes: data.PHOTO_QUOTA_MB * 1e6,
    },
    databaseUrl: data.DATABASE_URL,
    /** False where the database is ./data only because nothing was set. */
    namesDatabase: Boolean(data.DATA_DIR ?? data.DATABASE_URL),
    publicUrl: data.PUBLIC_URL,
    smtpUrl: data.SMTP_URL,
    mailFrom: data.MAIL_FROM ?? `Shiftpoints <no-reply@${publicHost}>`,
    dailyLimits: { signUps: data.DAILY_SIGN_UPS, newCompanies: data.DAILY_NEW_COMPANIES },
    backsUpDaily: data.DAILY_BACKUP,
    logLevel: data.LOG_LEVEL,
  };
}

/** Where the data is, in words that are safe to print. */
export function placeOfData({ databaseUrl, dataDir }: Settings) {
  if (!databaseUrl) return dataDir;
  const { host, pathname } = new URL(databaseUrl);
  return `PostgreSQL at ${host}${pathname}`;
}
