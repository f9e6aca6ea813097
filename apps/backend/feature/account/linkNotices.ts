import type { SignedIn, UserId } from "@shiftpoints/contract";
import { type LinkKind, memberships, users } from "@shiftpoints/infra/schema";
import { addDays, dateAt } from "@shiftpoints/rules";
import { eq } from "drizzle-orm";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { isMember } from "../../ledger/memberRepository";
import type { Author, MemberKey } from "../../lib/caller";
import { memberName } from "../../lib/identitySql";
import { updateUser } from "./userRepository";

/** The next sign-in may be that of whoever holds the link, so later ones are told too. */
const DAYS_TO_REPEAT = 30;

async function readNotices(tx: Queryable, userId: UserId) {
  const rows = await tx.select({ all: users.linkNotices }).from(users).where(eq(users.id, userId));
  return onlyRow(rows).all;
}

async function readName(tx: Queryable, { companyId, userId }: MemberKey) {
  const rows = await tx
    .select({ name: memberName })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(isMember(companyId, userId));
  return onlyRow(rows).name;
}

/** Notes who made a link for a user, who must be locked. Gives the maker's name. */
export async function addLinkNotice(
  tx: Queryable,
  userId: UserId,
  maker: Author,
  now: number,
  kind: LinkKind,
) {
  const others = (await readNotices(tx, userId)).filter(
    (notice) => notice.makerId !== maker.userId || notice.kind !== kind,
  );
  const notice = {
    companyId: maker.companyId,
    makerId: maker.userId,
    date: dateAt(now, maker.zone),
    kind,
  };
  await updateUser(tx, userId, { linkNotices: [...others, notice] });
  return readName(tx, maker);
}

type LinksMade = Pick<SignedIn, "resetLinksMade" | "signInLinksMade">;

/** What a sign-in tells a locked user. An old notice is told this last time. */
export async function tellLinkNotices(
  tx: Queryable,
  userId: UserId,
  now: number,
): Promise<LinksMade> {
  const notices = await readNotices(tx, userId);
  if (notices.length === 0) return {};

  const oldestKept = addDays(dateAt(now, "UTC"), -DAYS_TO_REPEAT);
  await updateUser(tx, userId, { linkNotices: notices.filter(({ date }) => date >= oldestKept) });
  const told: LinksMade = {};
  for (const { companyId, makerId, date, kind } of notices) {
    const field = kind === "signIn" ? "signInLinksMade" : "resetLinksMade";
    const madeBy = await readName(tx, { companyId, userId: makerId });
    told[field] = [...(told[field] ?? []), { madeBy, date }];
  }
  return told;
}
