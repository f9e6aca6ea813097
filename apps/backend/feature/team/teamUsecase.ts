import type { Member, MemberChangeRequest, UserId } from "@shiftpoints/contract";
import { presentAt } from "@shiftpoints/rules";

import { onlyRow } from "../../infra/database/database";
import { countActiveManagers, lockAllMembers, lockMembers } from "../../ledger/memberRepository";
import { ApiError, invalidField } from "../../lib/apiError";
import type { ActiveMember } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { handOnWork, releaseWork, returnWork } from "../../planning/releaseWork";
import { hasCredentials, lockUser } from "../account/userRepository";
import { hasActiveMembership, lockCompanyAsManager } from "../company/companyRepository";
import { revokeAllInvites } from "../invite/inviteRepository";
import { readMember } from "./memberView";
import { lastManager, saveMemberChange } from "./saveMemberChange";

export function createTeamUsecase({ database: { transaction }, clock }: Services) {
  return {
    changeMember: (
      { companyId, zone, userId: callerId }: ActiveMember,
      userId: UserId,
      { seen, handOnTo, revokeInvites, ...change }: MemberChangeRequest,
    ): Promise<Member> =>
      transaction(async (tx) => {
        const present = presentAt(clock(), zone);
        await lockCompanyAsManager(tx, { companyId, userId: callerId });
        await readMember(tx, { companyId, userId }, present);
        // The user before the member, as joining does.
        const user = await lockUser(tx, userId);
        await lockAllMembers(tx, companyId);
        const before = onlyRow(await lockMembers(tx, companyId, [userId]));
        const after = { ...before, ...change, hasLeft: before.hasLeft && !change.active };
        if (handOnTo && after.active) throw invalidField("handOnTo", "refusal.onlyWithRemoval");

        const differsFromStored = ({ role, active }: Pick<Member, "role" | "active">) =>
          role !== before.role || active !== before.active;
        if (seen && differsFromStored(seen) && differsFromStored(after)) {
          throw new ApiError(409, "member_changed", "refusal.memberChanged");
        }
        if (after.active && !before.active && (await hasActiveMembership(tx, userId))) {
          throw new ApiError(409, "already_member", "refusal.nowElsewhere");
        }
        if (after.active && before.hasLeft) {
          const { canGetLink } = await readMember(tx, { companyId, userId }, present);
          if (!canGetLink) {
            throw new ApiError(409, "has_left", "refusal.hasLeft");
          }
        }
        if (after.role === "manager" && before.role !== "manager" && !hasCredentials(user)) {
          throw new ApiError(409, "credentials_needed", "refusal.lacksCredentials");
        }
        await saveMemberChange(tx, before, after, presentAt(clock(), zone));
        if ((await countActiveManagers(tx, companyId)) === 0) throw lastManager();
        const planning = { tx, clock, author: { companyId, zone, userId: callerId } };
        if (handOnTo) await handOnWork(planning, userId, handOnTo);
        else if (before.active && !after.active) await releaseWork(planning, after);
        else if (!before.active && after.active) await returnWork(planning, userId);
        if (revokeInvites) await revokeAllInvites(tx, companyId);
        return readMember(tx, { companyId, userId }, present);
      }),
  };
}
