import {
  type Me,
  type Membership,
  PHOTOS_PATH,
  plainEmail,
  type UserId,
} from "@shiftpoints/contract";
import { companies, memberships, storedPlainEmail, users } from "@shiftpoints/infra/schema";
import { and, desc, eq, isNotNull, isNull, sql } from "drizzle-orm";

import { onlyRow, prepared, type Queryable, type Slot } from "../../infra/database/database";
import { notSignedIn } from "../../lib/apiError";

/** For a statement that joins `users` to another table. */
export const userFields = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  language: users.language,
  photoUrl: sql<
    string | null
  >`(select ${PHOTOS_PATH}::text || p.id from photos p where p.user_id = users.id)`,
  createdAt: users.createdAt,
};

const namedGroups = sql<Membership["groups"]>`case
  when memberships.role = 'manager' or (memberships.group_ids || memberships.lead_group_ids) <> '{}'
  then to_json(array(
    select json_build_object('id', named.id, 'name', named.name) from groups named
    where named.company_id = memberships.company_id and named.deleted_at is null
      and (memberships.role = 'manager'
        or named.id = any(memberships.group_ids || memberships.lead_group_ids))
    order by named.id))
  else '[]'::json end`;

const ledUserIds = sql<UserId[]>`case
  when memberships.role <> 'manager' and memberships.lead_group_ids <> '{}'
  then to_json(array(
    select led.user_id from memberships led where led.group_ids && memberships.lead_group_ids
    order by led.user_id::text))
  else '[]'::json end`;

export const membershipFields = {
  id: memberships.id,
  companyId: memberships.companyId,
  userId: memberships.userId,
  role: memberships.role,
  joinedAt: memberships.joinedAt,
  active: memberships.active,
  groupIds: memberships.groupIds,
  leadGroupIds: memberships.leadGroupIds,
  groups: namedGroups,
  ledUserIds,
};

const selectMe = prepared("selectMe", (db, slot: Slot<{ userId: UserId }>) =>
  db
    .select({
      user: userFields,
      membership: membershipFields,
      company: companies,
      wasRemoved: sql<boolean>`memberships.id is null
        and exists (select from memberships ended where ended.user_id = users.id
          and not ended.has_left)`,
    })
    .from(users)
    .leftJoin(memberships, and(eq(memberships.userId, users.id), sql`${memberships.active}`))
    .leftJoin(companies, eq(companies.id, memberships.companyId))
    .where(eq(users.id, slot("userId"))),
);

export const readMe = (db: Queryable, userId: UserId): Promise<Me> =>
  selectMe(db, { userId }).then(onlyRow);

/** The new user's id, unless the address is taken. */
export async function insertUser(db: Queryable, user: typeof users.$inferInsert) {
  const [inserted] = await db
    .insert(users)
    .values(user)
    .onConflictDoNothing()
    .returning({ id: users.id });
  return inserted?.id;
}

const credentials = {
  id: users.id,
  email: users.email,
  language: users.language,
  passwordHash: users.passwordHash,
  knownInstallations: users.knownInstallations,
  deletedAt: users.deletedAt,
};

export type Credentials = Awaited<ReturnType<typeof lockUser>>;

/** A manager needs both, since nobody can make her a sign-in link. */
export const hasCredentials = ({ email, passwordHash }: Credentials) =>
  Boolean(email && passwordHash);

/**
 * The accounts whose address looks like this one, the exact match first. There is at most one,
 * but for those that release 1.0.0 opened under addresses that differ only in invisible marks.
 */
export const findAccounts = (db: Queryable, email: string) =>
  db
    .select(credentials)
    .from(users)
    .where(and(eq(storedPlainEmail, plainEmail(email)), isNull(users.deletedAt)))
    .orderBy(desc(eq(users.email, email)), users.createdAt);

export const readCredentials = (db: Queryable, userId: UserId) =>
  db.select(credentials).from(users).where(eq(users.id, userId)).then(onlyRow);

export const isDeleted = async (db: Queryable, userId: UserId) =>
  (await db.$count(users, and(eq(users.id, userId), isNotNull(users.deletedAt)))) > 0;

/** Puts changes to one user's password, tokens and memberships in a row. */
export const lockUser = (tx: Queryable, userId: UserId) =>
  tx.select(credentials).from(users).where(eq(users.id, userId)).for("no key update").then(onlyRow);

/** For a request that was let in just before its account was deleted. */
export async function lockCaller(tx: Queryable, userId: UserId) {
  const user = await lockUser(tx, userId);
  if (user.deletedAt) throw notSignedIn();
  return user;
}

export async function updateUser(
  tx: Queryable,
  userId: UserId,
  change: Partial<typeof users.$inferInsert>,
) {
  await tx.update(users).set(change).where(eq(users.id, userId));
}

/**
 * Comes first in a change that reaches the members of every company that the user was ever in. Two
 * such changes could otherwise take those companies' members in opposite orders.
 */
export async function lockCompaniesOf(tx: Queryable, userId: UserId) {
  await tx
    .select({ id: companies.id })
    .from(companies)
    .where(sql`id in (select company_id from memberships where user_id = ${userId})`)
    .orderBy(companies.id)
    .for("no key update");
}

/** Every membership that the user has or had. */
export const membershipsOf = (db: Queryable, userId: UserId) =>
  db
    .select({ ...membershipFields, zone: companies.timeZone })
    .from(memberships)
    .innerJoin(companies, eq(companies.id, memberships.companyId))
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.companyId);
