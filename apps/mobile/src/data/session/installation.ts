import type { Ports } from "../../device/ports";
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
