import { type Me, meSchema } from "@shiftpoints/contract";

import type { Request } from "../http/http";

/** Kept with the session rather than in a company's cache, since it says which company. */
export const meRequest: Request<Me> = { method: "GET", path: "/me", schema: meSchema };
