import { fileURLToPath } from "node:url";

// The bundle in dist/backend sits as deep as this file, so this holds in the source and the package.
export const MIGRATIONS_DIR = fileURLToPath(
  new URL("../../infra/drizzle/migrations", import.meta.url),
);
