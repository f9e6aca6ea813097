import { type Me, meSchema, type UserId } from "@shiftpoints/contract";
import { parseStored } from "@shiftpoints/pending-actions";
import * as z from "zod/mini";

import type { Ports } from "../../device/ports";
import { storageKeys } from "../cache/storageKeys";

// The token is stored with its owner, so one user's queue can never go out under another's.
const credentialsSchema = z.object({ userId: z.string(), token: z.string() });

/** Who is signed in, as kept between starts: the user in storage, her token in the keychain. */
export function createStoredSignIn({ storage, tokenStore }: Ports) {
  const writeMe = (me: Me) => storage.setItem(storageKeys.session, JSON.stringify(me));

  return {
    readMe: async () => parseStored(meSchema, await storage.getItem(storageKeys.session)),
    writeMe,
    removeMe: () => storage.removeItem(storageKeys.session),

    async readToken(userId: UserId) {
      const credentials = parseStored(credentialsSchema, await tokenStore.read());
      return credentials?.userId === userId ? credentials.token : undefined;
    },

    async write(me: Me, token: string) {
      await tokenStore.write(JSON.stringify({ userId: me.user.id, token }));
      await writeMe(me);
    },
  };
}
