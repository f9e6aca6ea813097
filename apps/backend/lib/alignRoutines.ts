import type { UserId } from "@shiftpoints/contract";
import type { LocalDate } from "@shiftpoints/rules";

import type { Queryable } from "../infra/database/database";
import type { MemberKey } from "./caller";

/**
 * Brings routines' tasks in line after a change to who is available: the rota, or a member who goes
 * or comes back. It runs in that change's transaction, which must have locked the company.
 */
export type AlignRoutines = (
  tx: Queryable,
  author: MemberKey & { zone: string },
  changed: { userIds: UserId[]; from?: LocalDate },
) => Promise<void>;
