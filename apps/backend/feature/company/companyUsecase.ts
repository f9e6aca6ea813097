import { randomInt } from "node:crypto";

import {
  type Company,
  type CompanyChangeRequest,
  type CompanyId,
  type CreateCompanyRequest,
  type InviteCode,
  type InviteRequest,
  type Joined,
  LIMITS,
  type UserId,
} from "@shiftpoints/contract";
import { phrase, type Translate } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";
import { DAY_MS, presentAt, toInstant } from "@shiftpoints/rules";

import type { Queryable } from "../../infra/database/database";
import { keepEarnedBadges } from "../../ledger/badgeRepository";
import { lockAllMembers } from "../../ledger/memberRepository";
import { keepDeadlinesOfOldZone } from "../../ledger/oldZoneDeadlines";
import { ApiError, invalidField, notFound } from "../../lib/apiError";
import type { ActiveMember } from "../../lib/caller";
import { EVERYONE, MINUTES_A_DAY, rateLimit } from "../../lib/rateLimit";
import { raiseAllRevisions } from "../../lib/revision";
import type { Services } from "../../lib/services";
import { returnWork } from "../../planning/releaseWork";
import { hasCredentials, lockCaller, membershipsOf } from "../account/userRepository";
import { findGroup, outdateGroupsOf } from "../group/groupRepository";
import { placeInvited } from "../group/newcomers";
import {
  countValidInvites,
  findInvite,
  findInvitingCompany,
  insertInvite,
  spendInvite,
} from "../invite/inviteRepository";
import {
  activeMembershipIds,
  hasActiveMembership,
  insertCompany,
  lockCompany,
  lockCompanyAsManager,
  readMembership,
  saveMembership,
  updateCompany,
} from "./companyRepository";
import { insertTaskTypes } from "./taskTypeRepository";

const starterTypes = (t: Translate) => [
  { name: t("starterType.general"), color: "#57534e" },
  { name: t("starterType.cleaning"), color: "#0369a1" },
  { name: t("starterType.maintenance"), color: "#b45309" },
  { name: t("starterType.service"), color: "#047857" },
];

// Of each set of look-alikes (0 O, 1 I L, 2 Z, 5 S, 6 G, 8 B, U V) at most one is here.
const CODE_ALPHABET = "ABCDEFGHJKMNPQRSTVWXYZ3479";
const CODE_LENGTH = 8;

const newCode = () =>
  Array.from({ length: CODE_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join(
    "",
  );

const wrongCodes = rateLimit({ what: "wrongCodes", most: 10, minutes: 15 });
// A check needs no account, so all share one count. Filling it keeps nobody from joining.
const wrongChecks = rateLimit({ what: "wrongChecks", most: 100, minutes: 15 });

function codeNotValid(status: 404 | 410) {
  const message = "refusal.codeNotValid";
  return new ApiError(status, "code_not_valid", message, { fields: { code: message } });
}

const credentialsNeeded = () => new ApiError(409, "credentials_needed", "refusal.addCredentials");

async function lockUserWithoutCompany(tx: Queryable, userId: UserId) {
  const user = await lockCaller(tx, userId);
  if (await hasActiveMembership(tx, userId)) {
    throw new ApiError(409, "already_member", "refusal.alreadyMember");
  }
  return user;
}

function changedCompany(before: Company, change: CompanyChangeRequest, now: number): Company {
  const after = { ...before, ...change };
  if (after.timeZone === before.timeZone) return after;

  const most = LIMITS.zoneChangesPerCompany;
  if (before.earlierZones.length >= most) {
    throw invalidField("timeZone", phrase("refusal.tooManyZoneChanges", { most }));
  }
  const ended = { timeZone: before.timeZone, until: toInstant(now) };
  return { ...after, earlierZones: [...before.earlierZones, ended] };
}

export function createCompanyUsecase({
  database: { db, transaction },
  clock,
  dailyLimits,
}: Services) {
  const newCompanies = rateLimit({
    what: "newCompanies",
    most: dailyLimits.newCompanies,
    minutes: MINUTES_A_DAY,
  });

  async function insertNewCode(
    tx: Queryable,
    caller: ActiveMember,
    terms: InviteRequest,
  ): Promise<InviteCode> {
    const inserted = await insertInvite(tx, {
      code: newCode(),
      companyId: caller.companyId,
      createdBy: caller.userId,
      expiresAt: toInstant(clock() + terms.expiresInDays * DAY_MS),
      maxUses: terms.maxUses,
      groupId: terms.groupId,
    });
    return inserted ?? insertNewCode(tx, caller, terms);
  }

  return {
    invite: (caller: ActiveMember, terms: InviteRequest) =>
      transaction(async (tx) => {
        await lockCompanyAsManager(tx, caller);
        const most = LIMITS.validInvitesPerCompany;
        if ((await countValidInvites(tx, caller.companyId, clock())) >= most) {
          throw invalidField("body", phrase("refusal.tooManyInvites", { most }));
        }
        if (terms.groupId && !(await findGroup(tx, caller.companyId, terms.groupId))) {
          throw notFound("Group", "groupId");
        }
        return insertNewCode(tx, caller, terms);
      }),

    create: (userId: UserId, request: CreateCompanyRequest): Promise<Joined> =>
      transaction(async (tx) => {
        if (dailyLimits.newCompanies === 0) {
          const message = "refusal.companiesClosed";
          throw new ApiError(403, "companies_closed", message);
        }
        const user = await lockUserWithoutCompany(tx, userId);
        if (!hasCredentials(user)) throw credentialsNeeded();
        await newCompanies.spend(tx, EVERYONE, clock());
        const joinedAt = toInstant(clock());
        const company = await insertCompany(tx, { ...request, createdAt: joinedAt });
        const companyId = company.id;
        await insertTaskTypes(tx, companyId, starterTypes(translatorFor(user.language)));
        const membership = await saveMembership(tx, {
          companyId,
          userId,
          role: "manager",
          joinedAt,
        });
        return { company, membership };
      }),

    change: (companyId: CompanyId, change: CompanyChangeRequest): Promise<Company> =>
      transaction(async (tx) => {
        const before = await lockCompany(tx, companyId);
        const after = changedCompany(before, change, clock());
        await updateCompany(tx, after);
        if (after.timeZone !== before.timeZone) {
          const present = presentAt(clock(), before.timeZone);
          await raiseAllRevisions(tx, companyId, toInstant(clock()));
          // Some badges go by the time of day, which the new zone reads differently.
          const members = await activeMembershipIds(tx, companyId);
          await keepEarnedBadges(tx, members, present);
          await keepDeadlinesOfOldZone(tx, after, present);
        }
        return after;
      }),

    async checkInvite(code: string) {
      const now = clock();
      const found = await wrongChecks.guess(db, EVERYONE, now, () =>
        findInvitingCompany(db, code, now),
      );
      if (!found) throw codeNotValid(404);
      return found;
    },

    async join(userId: UserId, code: string): Promise<Joined> {
      const presented = { code, userId, now: clock() };
      const found = await findInvite(db, presented);
      const company = await wrongCodes.guess(db, userId, presented.now, async () =>
        found?.isUsable ? found.company : null,
      );
      if (!company) throw codeNotValid(found ? 410 : 404);

      return transaction(async (tx) => {
        const { timeZone: zone } = await lockCompany(tx, company.id);
        const user = await lockUserWithoutCompany(tx, userId);
        const invite = await spendInvite(tx, presented);
        if (!invite) throw codeNotValid(410);
        const isReturning = (await membershipsOf(tx, userId)).some(
          ({ companyId }) => companyId === company.id,
        );
        // No manager of a second company could make her a sign-in link.
        if (!isReturning && !hasCredentials(user)) throw credentialsNeeded();
        // Her routines may take their work back from any colleague.
        if (isReturning) await lockAllMembers(tx, company.id);
        const { id } = await saveMembership(tx, {
          companyId: company.id,
          userId,
          role: "employee",
          joinedAt: toInstant(presented.now),
        });
        const planning = { tx, clock, author: { companyId: company.id, zone, userId } };
        if (isReturning) {
          await outdateGroupsOf(tx, id, toInstant(clock()));
          await returnWork(planning, userId);
        }
        if (invite.groupId) await placeInvited(planning, invite.groupId);
        return { company, membership: await readMembership(tx, id) };
      });
    },
  };
}
