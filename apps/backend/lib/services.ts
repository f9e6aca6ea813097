import type { Logger } from "pino";

import type { BackupStatus } from "../infra/backup/dailyBackup";
import type { Database } from "../infra/database/database";
import type { Mailer } from "../infra/mail/mailer";
import type { PushDelivery } from "../infra/push/pushDelivery";

/** Everything that the backend takes from outside. */
export type Services = {
  database: Database;
  /** Epoch milliseconds. The only source of time. */
  clock: () => number;
  backupStatus: () => Promise<BackupStatus>;
  mailer: Mailer;
  logger: Logger;
  publicUrl: () => string;
  /** How many accounts and companies anyone may make in 24 hours, all together. */
  dailyLimits: { signUps: number; newCompanies: number };
  /** Where the photos of tasks and problems are, and what one company's may take. */
  photos: { folder: string; quotaBytes: number };
  pushDelivery?: PushDelivery;
};
