import { sql } from "drizzle-orm";

import type { ActiveMember } from "./caller";

/** The one place that decides whose problems a member reads, and so whose photos of them. */
export const isProblemVisibleTo = ({ companyId, userId, role }: ActiveMember) =>
  role === "manager"
    ? sql`company_id = ${companyId}`
    : sql`company_id = ${companyId} and reporter_id = ${userId}`;
