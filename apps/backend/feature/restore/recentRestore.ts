import type { CompanyId, Team } from "@shiftpoints/contract";
import { companies, lastRestore } from "@shiftpoints/infra/schema";
import { DAY_MS, toInstant } from "@shiftpoints/rules";
import { and, eq, gt, lte } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";

const TOLD_FOR_MS = 7 * DAY_MS;

/** The restore that a company's managers are to be told of, if there is one. */
export async function readRecentRestore(
  db: Queryable,
  companyId: CompanyId,
  now: number,
): Promise<Team["restored"]> {
  const [restored] = await db
    .select({ at: lastRestore.restoredAt, backTo: lastRestore.backTo })
    .from(lastRestore)
    .innerJoin(companies, lte(companies.createdAt, lastRestore.restoredAt))
    .where(
      and(eq(companies.id, companyId), gt(lastRestore.restoredAt, toInstant(now - TOLD_FOR_MS))),
    );
  return restored;
}
