import { fileURLToPath } from "node:url";

// The bundle in dist/backend sits as deep as this file, so these hold in the source and the package.
const fromRoot = (path: string) => fileURLToPath(new URL(`../../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromRoot("infra/drizzle/migrations");
export const WEB_DIR = fromRoot("dist/web");
