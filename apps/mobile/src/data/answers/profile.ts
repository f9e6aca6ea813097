import { type Profile, profileSchema } from "@shiftpoints/contract";

import type { Resource } from "./resource";

export const profileResource: Resource<Profile> = {
  key: "profile",
  path: "/me/profile",
  schema: profileSchema,
  revisionOf: (profile) => profile.revision,
};
