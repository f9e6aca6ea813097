import type { CompanyId, GroupId, Role, UserId } from "@shiftpoints/contract";

/**
 * What a caller oversees: a manager the whole company, a lead her groups, and anyone else nothing.
 * Only the guard makes one. What it lets her see and change, `rules/scope.ts` says.
 */
export type Scope = { companyId: CompanyId; userId: UserId; role: Role; leadGroupIds: GroupId[] };
