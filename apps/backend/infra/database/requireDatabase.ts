import { OperatorError } from "../operatorError";
import type { Settings } from "../settings";
import { hasEmbedded } from "./embedded";

/** For a command that works on existing data, and must not make an empty database to do so. */
export function requireDatabase({ dataDir, databaseUrl }: Settings) {
  if (!databaseUrl && !hasEmbedded(dataDir)) {
    throw new OperatorError(`There is no database in ${dataDir}. Set DATA_DIR or DATABASE_URL.`);
  }
}
