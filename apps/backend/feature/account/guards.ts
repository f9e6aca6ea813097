import { isInCharge, toInstant } from "@shiftpoints/rules";

import { ApiError, managerOnly, notSignedIn } from "../../lib/apiError";
import { activeMember, type Callers, type Guards } from "../../lib/caller";
import { digestOf } from "../../lib/secrets";
import type { Services } from "../../lib/services";
import { createTokenFinder, touchToken } from "./tokenRepository";

/** A token's use is written down at most this often. */
const TOUCH_EVERY_MS = 60_000;

/** Lets a caller that did send its token know that a proxy dropped or replaced the header. */
const noToken = () => notSignedIn({ authorization: "refusal.noToken" });

export function createGuards({ database: { db }, clock }: Services): Guards {
  const findOwner = createTokenFinder(db, clock);

  async function identify(authorization: string | undefined) {
    // A proxy's own token, with its dots, counts as none.
    const token = authorization?.match(/^Bearer +([^\s.]+)$/i)?.[1];
    if (!token) throw noToken();

    const now = clock();
    const hash = digestOf(token);
    const owner = await findOwner(hash);
    if (!owner) throw notSignedIn();
    if (now - Date.parse(owner.usedAt) >= TOUCH_EVERY_MS) {
      await touchToken(db, { hash, now: toInstant(now) });
    }
    return owner;
  }

  async function admitMemberOrFormer(
    authorization: string | undefined,
  ): Promise<Callers["memberOrFormer"]> {
    const { userId, tokenHash, membership, zone } = await identify(authorization);
    if (!membership || !zone) {
      throw new ApiError(403, "no_membership", "refusal.noMembership");
    }
    if (!membership.active) return { userId, tokenHash, isFormer: true };
    const { id: membershipId, companyId, role, leadGroupIds } = membership;
    const scope = { companyId, userId, role, leadGroupIds };
    return { userId, tokenHash, membershipId, companyId, role, zone, scope };
  }

  return {
    anyone: async () => null,
    user: identify,
    memberOrFormer: admitMemberOrFormer,
    member: (authorization) => admitMemberOrFormer(authorization).then(activeMember),
    async managerOrLead(authorization) {
      const caller = activeMember(await admitMemberOrFormer(authorization));
      if (!isInCharge(caller.scope)) throw managerOnly();
      return caller;
    },
    async manager(authorization) {
      const caller = activeMember(await admitMemberOrFormer(authorization));
      if (caller.role !== "manager") throw managerOnly();
      return caller;
    },
  };
}
