import { keepEndings } from "@shiftpoints/backend/feature/restore/keepEndings";
import { restore } from "@shiftpoints/backend/infra/backup/restore";
import { readSettings } from "@shiftpoints/backend/infra/settings";

/** What `restore FILE --force` does, in this process and by a test's clock. */
export const restoreAt = (now: number, file: string, env: Record<string, string>) =>
  restore(readSettings(env), { file, force: true, now, finish: keepEndings });
