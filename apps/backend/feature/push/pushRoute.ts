import type { pushRoutes } from "@shiftpoints/contract";

import type { Handlers } from "../../lib/handlers";
import type { Services } from "../../lib/services";
import { saveDevice } from "./deviceRepository";
import { changePrefs, readPrefs } from "./prefsRepository";
import { collectPushes } from "./pushInbox";

export function pushHandlers({ database: { db }, clock }: Services): Handlers<typeof pushRoutes> {
  return {
    "GET /prefs": ({ caller }) => readPrefs(db, caller.userId),

    "PUT /prefs": ({ caller, body }) => changePrefs(db, caller.userId, body),

    "PUT /devices": ({ caller, body }) => saveDevice(db, caller.tokenHash, body, clock()),

    "GET /pushes": ({ caller, query, habits }) =>
      collectPushes(
        db,
        { ...query, userId: caller.userId, tokenHash: caller.tokenHash },
        clock(),
        habits(),
      ),
  };
}
