import { type Me, PHOTOS_PATH, type UserId } from "@shiftpoints/contract";
import { companies, memberships, users } from "@shiftpoints/infra/schema";
import { and, eq, sql } from "drizzle-orm";

import { onlyRow, prepared, type Queryable, type Slot } from "../../infra/database/database";

/** For a statement that joins `users` to another table. */
export const userFields = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  photoUrl: sql<
    string | null
  >`(select ${PHOTOS_PATH}::text || p.id from photos p where p.user_id = users.id)`,
  createdAt: users.createdAt,
};

export const membershipFields = {
  id: memberships.id,
  companyId: memberships.companyId,
  userId: memberships.userId,
  role: memberships.role,
  joinedAt: memberships.joinedAt,
  active: memberships.active,
};

const selectMe = prepared("selectMe", (db, slot: Slot<{ userId: UserId }>) =>
  db
    .select({
      user: userFields,
      membership: membershipFields,
      company: companies,
      wasRemoved: sql<boolean>`memberships.id is null
        and exists (select from memberships ended where ended.user_id = users.id)`,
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
  passwordHash: users.passwordHash,
  knownInstallations: users.knownInstallations,
};

export async function findCredentials(db: Queryable, email: string) {
  const [found] = await db.select(credentials).from(users).where(eq(users.email, email));
  return found;
}

/** Puts changes to one user's password, tokens and memberships in a row. */
export const lockUser = (tx: Queryable, userId: UserId) =>
  tx.select(credentials).from(users).where(eq(users.id, userId)).for("no key update").then(onlyRow);

export async function savePasswordHash(tx: Queryable, userId: UserId, passwordHash: string) {
  await tx.update(users).set({ passwordHash }).where(eq(users.id, userId));
}
