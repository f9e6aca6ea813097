import type { Profile } from "@shiftpoints/contract";

import { requestTo } from "../http/request";
import { isSame, type Resource } from "./resource";

export const profileResource: Resource<Profile> = {
  key: "profile",
  ...requestTo("GET /me/profile"),
  revisionOf: (profile) => profile.revision,
  agreesWithSync: (profile, sync) => isSame(profile.user, sync.user),
};
