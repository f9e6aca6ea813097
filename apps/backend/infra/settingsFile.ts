import { existsSync, readFileSync } from "node:fs";
import { dirname, resolve } from "node:path";
import { parseEnv } from "node:util";

import { OperatorError, reasonOf } from "./operatorError";

export const DEFAULT_SETTINGS_FILE = "/etc/shiftpoints.env";

type Variables = Record<string, string | undefined>;

function readVariables(file: string): Variables {
  try {
    // Windows' editors add a byte-order mark.
    return { ...parseEnv(readFileSync(file, "utf8").replace(/^\uFEFF/, "")) };
  } catch (error) {
    throw new OperatorError(`Cannot read the settings in ${file}: ${reasonOf(error)}.`);
  }
}

/**
 * The environment, with what it leaves unset taken from the settings file. The service and the
 * commands that an owner types share no environment, and this is how they find the same data.
 */
export function withSettingsFile(environment: Variables): Variables {
  const named = environment.SETTINGS_FILE?.trim();
  if (!named && !existsSync(DEFAULT_SETTINGS_FILE)) return environment;
  const file = named || DEFAULT_SETTINGS_FILE;

  const stored = readVariables(file);
  // Otherwise it would mean another folder for each place that a command is typed in.
  for (const name of ["DATA_DIR", "PHOTO_DIR"]) {
    const folder = stored[name];
    if (folder) stored[name] = resolve(dirname(file), folder);
  }
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  return { ...stored, ...Object.fromEntries(given) };
}
