import type { Ports } from "../../device/ports";
import { removeUnder } from "../cache/answerCache";
import { storageKeys } from "../cache/storageKeys";

/** The id of this installation of the app, made when it is first asked for. */
export const readInstallationId = ({ storage, exclusive, newId }: Ports): Promise<string> =>
  exclusive(storageKeys.installation, async () => {
    const stored = await storage.getItem(storageKeys.installation);
    if (stored) return stored;
    const made = newId();
    await storage.setItem(storageKeys.installation, made);
    return made;
  });

/**
 * For a change of server. The id lifts the sign-in lockout, so no other server may learn it. And one
 * server's push ids would hide another's lower ones.
 */
export async function forgetInstallation({ storage }: Ports) {
  await storage.removeItem(storageKeys.installation);
  await removeUnder(storage, storageKeys.allLastPushes);
}
