import { type Team, teamSchema } from "@shiftpoints/contract";

import type { Resource } from "./resource";

/** The members, with this week's rates. For managers only. */
export const teamResource: Resource<Team> = { key: "team", path: "/team", schema: teamSchema };
