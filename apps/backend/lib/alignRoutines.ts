import type { UserId } from "@shiftpoints/contract";

import type { Queryable } from "../infra/database/database";
import type { Author } from "./caller";

/**
 * Brings routines' tasks in line after a change to who is available: the rota, or a member who goes
 * or comes back. It aligns every date from today, since a member's first shift alters their
 * availability on all of them. It runs in that change's transaction, which must have
 * locked the company.
 */
export type AlignRoutines = (tx: Queryable, author: Author, userIds: UserId[]) => Promise<void>;
