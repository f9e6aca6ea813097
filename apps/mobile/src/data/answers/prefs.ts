import { type NotificationPrefs, prefsSchema } from "@shiftpoints/contract";

import type { Resource } from "./resource";

export const prefsResource: Resource<NotificationPrefs> = {
  key: "prefs",
  path: "/prefs",
  schema: prefsSchema,
};
