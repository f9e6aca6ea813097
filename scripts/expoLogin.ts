import { spawnSync } from "node:child_process";

import { expoCommand } from "./expoPlan";

/** A network that swallows requests must not hold up the start. */
const LOGIN_CHECK_LIMIT_MS = 20_000;

/**
 * Expo Go on an iPhone opens a project only if Expo is logged in, and in offline mode Expo ignores
 * a login. But with a login and no internet, it refuses every phone. So it stays online only if the
 * login works right now. Without a login, `expo whoami` calls no one.
 */
export function expoLoginSettings(): Record<string, string> {
  const { args, cwd } = expoCommand("whoami");
  const { status } = spawnSync(process.execPath, args, { cwd, timeout: LOGIN_CHECK_LIMIT_MS });
  // The lock file decides the versions, so Expo need not look for newer ones.
  if (status === 0) return { EXPO_NO_DEPENDENCY_VALIDATION: "1" };

  console.log(
    "Expo starts offline, as it has no login or no internet. Android works so. For an iPhone, run `npx expo login` in apps/mobile, then start again.",
  );
  return { EXPO_OFFLINE: "1" };
}
