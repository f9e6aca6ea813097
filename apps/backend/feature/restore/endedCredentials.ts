import { inviteCodes, passwordResets, signInLinks, tokens } from "@shiftpoints/infra/schema";
import { sql } from "drizzle-orm";

import type { Access } from "../../infra/backup/replacedAccess";
import type { Queryable } from "../../infra/database/database";

/** Rows of the replaced database, as a table named `later`. */
const later = (rows: object[], columns: string) =>
  sql`jsonb_to_recordset(${JSON.stringify(rows)}::jsonb) as later(${sql.raw(columns)})`;

/** An old password must not open an account again, nor an old mailbox get its reset links. */
export async function keepCredentials(tx: Queryable, replaced: Access) {
  const accounts = later(
    replaced.users,
    "id uuid, email text, password_hash text, known_installations text[]",
  );
  const isSame = sql`later.id = users.id and users.deleted_at is null`;
  const takesAddress = sql`${isSame} and later.email is distinct from users.email and not exists (
    select from users holder
    where holder.email = later.email and holder.id not in (select id from ${accounts}))`;
  // In two steps, since an address may have passed from one account to another.
  await tx.execute(sql`update users set email = users.id from ${accounts} where ${takesAddress}`);
  await tx.execute(
    sql`update users set email = later.email from ${accounts} where ${takesAddress}`,
  );
  await tx.execute(sql`
    update users
    set password_hash = later.password_hash, known_installations = later.known_installations
    from ${accounts} where ${isSame}`);
}

/** Sign-ins, links and invite codes. The replaced database speaks only for those it knew. */
export async function endSecrets(tx: Queryable, replaced: Access) {
  const hasEnded = (live: object[]) => sql`
    user_id in (select id from ${later(replaced.users, "id uuid")})
    and hash not in (select hash from ${later(live, "hash text")})`;
  await tx.delete(tokens).where(hasEnded(replaced.tokens));
  await tx.delete(passwordResets).where(hasEnded(replaced.resetLinks));
  await tx.delete(signInLinks).where(hasEnded(replaced.signInLinks));

  const invites = later(replaced.invites, "code text, uses int");
  await tx.delete(inviteCodes).where(sql`
    company_id in (select company_id from ${later(replaced.memberships, "company_id uuid")})
    and code not in (select code from ${invites})`);
  await tx.execute(sql`
    update invite_codes set uses = later.uses from ${invites}
    where later.code = invite_codes.code and later.uses > invite_codes.uses`);
}

/** For when nobody can tell which had ended. */
export async function endAllSecrets(tx: Queryable) {
  for (const table of [tokens, passwordResets, signInLinks, inviteCodes]) await tx.delete(table);
}
