import { dailyBackup } from "@shiftpoints/infra/schema";
import { toInstant } from "@shiftpoints/rules";

import type { Queryable } from "../database/database";
import {
  type BackupStatus,
  backUpIfDue,
  backupDayAt,
  newestBackupAt,
  type SaveBackup,
} from "./dailyBackup";
import { dump } from "./dump";
import { holdByCursors } from "./holdByCursors";
import { withPostgres } from "./session";

const BACKUP_LOCK = 7_415_002;

/** PostgreSQL's daily backup. One of its processes makes it, and all know whether that worked. */
export function createSharedDailyBackup(
  dataDir: string,
  url: string,
  db: Queryable,
  save: SaveBackup,
) {
  const readState = async () => (await db.select().from(dailyBackup)).at(0);
  const saveState = (state: typeof dailyBackup.$inferInsert) =>
    db.insert(dailyBackup).values(state).onConflictDoUpdate({ target: dailyBackup.id, set: state });

  return {
    async runIfDue(now: number) {
      const day = backupDayAt(now);
      const isMade = async () => (await readState())?.day === day;
      if (await isMade()) return;
      try {
        await withPostgres(url, async (session) => {
          const hasTurn = await session.run(`SELECT WHERE pg_try_advisory_lock(${BACKUP_LOCK})`);
          if (hasTurn.length === 0 || (await isMade())) return;
          await backUpIfDue(dataDir, now, (file) => save(file, dump(session, holdByCursors, now)));
          // After a restore, the day's file can be there from earlier.
          const madeAt = toInstant(Math.min(now, (await newestBackupAt(dataDir)) ?? now));
          await saveState({ day, madeAt, hasStopped: false });
        });
      } catch (error) {
        if (!(await isMade())) await saveState({ hasStopped: true });
        throw error;
      }
    },

    async status(): Promise<BackupStatus> {
      const [state, newestHere] = await Promise.all([readState(), newestBackupAt(dataDir)]);
      return {
        lastAt: state?.madeAt ? Math.max(Date.parse(state.madeAt), newestHere ?? 0) : newestHere,
        hasStopped: state?.hasStopped ?? false,
      };
    },
  };
}
