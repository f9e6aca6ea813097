import type { UserId } from "@shiftpoints/contract";
import { taskPhotos } from "@shiftpoints/infra/schema";
import { presentAt, toInstant } from "@shiftpoints/rules";
import { eq } from "drizzle-orm";

import { onlyRow, type Queryable } from "../../infra/database/database";
import { countActiveManagers, lockAllMembers, lockMembers } from "../../ledger/memberRepository";
import type { MemberKey, SignedInUser } from "../../lib/caller";
import type { Services } from "../../lib/services";
import { handOnWork, releaseWork } from "../../planning/releaseWork";
import { lockCompaniesOf, lockUser, membershipsOf } from "../account/userRepository";
import { provePassword } from "../account/wrongPasswords";
import { activeMembershipIds, lockCompany } from "../company/companyRepository";
import { revokeAllInvites } from "../invite/inviteRepository";
import { beginDeletingPhotos, markPhotosRemoved } from "../taskPhoto/removePhotos";
import { lastManager, saveMemberChange } from "../team/saveMemberChange";
import { eraseUser } from "./eraseUser";

export function createDepartureUsecase(services: Services) {
  const { database, clock, mailer } = services;

  async function leaveCompany(tx: Queryable, { companyId, userId }: MemberKey, handOnTo?: UserId) {
    // The company, the user and then the member, as a manager's change does.
    const { timeZone: zone } = await lockCompany(tx, companyId);
    await lockUser(tx, userId);
    await lockAllMembers(tx, companyId);
    const member = onlyRow(await lockMembers(tx, companyId, [userId]));
    if (!member.active) return;

    const isLastManager =
      member.role === "manager" && (await countActiveManagers(tx, companyId)) === 1;
    if (isLastManager) {
      // Before counting, so that nobody joins a company that is closing. A refusal undoes it.
      await revokeAllInvites(tx, companyId);
      if ((await activeMembershipIds(tx, companyId)).length > 1) throw lastManager();
      await markPhotosRemoved(tx, eq(taskPhotos.companyId, companyId), toInstant(clock()));
    }
    const gone = { ...member, active: false, hasLeft: true };
    await saveMemberChange(tx, member, gone, presentAt(clock(), zone));
    const planning = { tx, clock, author: { companyId, userId, zone } };
    await (handOnTo ? handOnWork(planning, userId, handOnTo) : releaseWork(planning, gone));
  }

  return {
    async leave(caller: MemberKey, handOnTo?: UserId) {
      await database.transaction((tx) => leaveCompany(tx, caller, handOnTo));
      await beginDeletingPhotos(services);
    },

    async deleteAccount(caller: SignedInUser, password?: string) {
      const { userId } = caller;
      const lockProvenUser = await provePassword(database.db, caller, password, clock());
      const { email } = await database.transaction(async (tx) => {
        await lockCompaniesOf(tx, userId);
        const user = await lockProvenUser(tx);
        const membership = (await membershipsOf(tx, userId)).find(({ active }) => active);
        if (membership) await leaveCompany(tx, membership);
        await eraseUser(tx, user, toInstant(clock()));
        return user;
      });
      await beginDeletingPhotos(services);
      if (email) await mailer.folder?.discardMailTo(email);
    },
  };
}
