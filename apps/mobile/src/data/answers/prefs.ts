import type { NotificationPrefs } from "@shiftpoints/contract";

import { requestTo } from "../http/request";
import { isSame, type Resource } from "./resource";

export const prefsResource: Resource<NotificationPrefs> = {
  key: "prefs",
  ...requestTo("GET /prefs"),
  agreesWithSync: (prefs, sync) => isSame(prefs, sync.prefs),
};
