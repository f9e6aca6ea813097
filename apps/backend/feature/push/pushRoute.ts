import {
  deviceRequest,
  prefsChangeRequest,
  prefsSchema,
  pushesQuery,
  pushesSchema,
} from "@shiftpoints/contract";

import type { Feature } from "../../lib/route";
import { saveDevice } from "./deviceRepository";
import { changePrefs, readPrefs } from "./prefsRepository";
import { collectPushes } from "./pushInbox";

export const pushRoutes: Feature = (route, guards, { database: { db }, clock }) => {
  route(
    {
      method: "get",
      path: "/prefs",
      summary: "The caller's notification preferences",
      guard: guards.user,
      answer: prefsSchema,
    },
    ({ caller }) => readPrefs(db, caller.userId),
  );

  route(
    {
      method: "put",
      path: "/prefs",
      summary: "Change some notification preferences",
      guard: guards.user,
      body: prefsChangeRequest,
      answer: prefsSchema,
    },
    ({ caller, body }) => changePrefs(db, caller.userId, body),
  );

  route(
    {
      method: "put",
      path: "/devices",
      summary: "Register an installation to the caller, for as long as this token lasts",
      guard: guards.user,
      body: deviceRequest,
      status: 204,
    },
    ({ caller, body }) => saveDevice(db, caller.tokenHash, body, clock()),
  );

  route(
    {
      method: "get",
      path: "/pushes",
      summary: "The caller's pushes after a given one, oldest first",
      guard: guards.user,
      query: pushesQuery,
      answer: pushesSchema,
    },
    ({ caller, query }) => collectPushes(db, { ...query, userId: caller.userId }, clock()),
  );
};
