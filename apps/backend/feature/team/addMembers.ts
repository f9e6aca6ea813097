import { randomUUID } from "node:crypto";

import { type Member, type NewMemberRequest, userIdSchema } from "@shiftpoints/contract";
import { memberships, users } from "@shiftpoints/infra/schema";
import { presentAt, toInstant } from "@shiftpoints/rules";
import { and, eq, inArray } from "drizzle-orm";

import type { Queryable } from "../../infra/database/database";
import { idTaken } from "../../lib/apiError";
import type { ActiveMember } from "../../lib/caller";
import { MINUTES_A_DAY, rateLimit } from "../../lib/rateLimit";
import type { Services } from "../../lib/services";
import { DEFAULT_PREFS } from "../account/defaultPrefs";
import { lockCompanyAsManager } from "../company/companyRepository";
import { placeAdded } from "../group/newcomers";
import { tryToFinishAligning } from "../routine/finishAligning";
import { readMembers } from "./memberView";

const withId = (person: NewMemberRequest) => ({
  ...person,
  id: person.id ?? userIdSchema.parse(randomUUID()),
});
type Person = ReturnType<typeof withId>;

/** Leaves out those whom an earlier try of the same request has added. */
async function notYetAdded(tx: Queryable, { companyId }: ActiveMember, people: Person[]) {
  const ids = people.map(({ id }) => id);
  const added = await tx
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.companyId, companyId),
        eq(memberships.addedByName, true),
        inArray(memberships.userId, ids),
      ),
    );
  return people.filter(({ id }) => !added.some(({ userId }) => userId === id));
}

async function insertEmployees(
  tx: Queryable,
  { companyId }: ActiveMember,
  people: Person[],
  now: number,
) {
  const createdAt = toInstant(now);
  const inserted = await tx
    .insert(users)
    .values(people.map((person) => ({ ...person, prefs: DEFAULT_PREFS, createdAt })))
    .onConflictDoNothing()
    .returning({ userId: users.id });
  if (inserted.length < people.length) throw idTaken();
  await tx.insert(memberships).values(
    inserted.map(({ userId }) => ({
      companyId,
      userId,
      role: "employee" as const,
      joinedAt: createdAt,
      addedByName: true,
      awaitsSignIn: true,
    })),
  );
}

/** Adds all of the people as employees, or none. Gives them in the order of the request. */
export async function addMembers(
  services: Services,
  caller: ActiveMember,
  requested: NewMemberRequest[],
): Promise<Member[]> {
  const { database, clock, dailyLimits } = services;
  const { companyId, userId, zone } = caller;
  const additions = rateLimit({
    what: "addedPeople",
    most: dailyLimits.signUps,
    minutes: MINUTES_A_DAY,
  });
  const people = requested.map(withId);

  const members = await database.transaction(async (tx) => {
    const present = presentAt(clock(), zone);
    await lockCompanyAsManager(tx, caller);

    const newPeople = await notYetAdded(tx, caller, people);
    for (const _person of newPeople) await additions.spend(tx, companyId, present.now);
    if (newPeople.length > 0) await insertEmployees(tx, caller, newPeople, present.now);
    await placeAdded({ tx, clock, author: { companyId, userId, zone } }, newPeople);
    const userIds = people.map(({ id }) => id);
    return readMembers(tx, companyId, userIds, present);
  });
  if (people.some(({ groupId }) => groupId)) await tryToFinishAligning(services, caller);
  return members;
}
