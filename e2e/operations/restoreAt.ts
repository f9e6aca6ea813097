import { readSettings } from "@shiftpoints/backend/infra/settings";
import { restoreBackup } from "@shiftpoints/backend/restoreCommand";

/** What `restore FILE --force` does, in this process and by a test's clock. */
export const restoreAt = (now: number, file: string, env: Record<string, string>) =>
  restoreBackup(readSettings(env), { file, force: true, now });
