import type { MembershipId } from "@shiftpoints/contract";
import {
  dayTallies,
  lateChanges,
  memberships,
  pointEntries,
  problems,
  routineExceptions,
  takenWork,
  taskEvents,
  tasks,
} from "@shiftpoints/infra/schema";
import { toInstant } from "@shiftpoints/rules";
import { type Placeholder, type SQL, sql } from "drizzle-orm";

import { isUnreachable, prepared, type Queryable, type Slot } from "../infra/database/database";
import { raisedRevision } from "../lib/revision";
import { deleteRows, insertRows, upsertRows } from "../lib/sqlRows";
import { together } from "../lib/together";
import type { LedgerMember } from "./ledger";
import type { LedgerRows } from "./ledgerRows";
import type { SavePlan } from "./planSave";
import { insertPushesSql, pushFactRows } from "./pushQueue";

type StepName = keyof LedgerRows;
type Values = Partial<Record<StepName, string>> & {
  membershipIds: MembershipId[];
  /** Both are JSON, by member id. They are apart because a slot is sent again for each use. */
  asRead: string;
  typeTotals: string;
  now: string;
};

/** Holds every step back unless the first one, `claimed`, found its member unchanged. */
const isClaimed = sql`exists (select from claimed)`;
const isBonus = sql`point_entries.kind = 'bonus'`;

const STEPS: Record<StepName, (rows: Placeholder, now: Placeholder) => SQL> = {
  newTasks: (rows) => insertRows(tasks, rows, isClaimed),
  changedTasks: (rows) => upsertRows(tasks, rows, isClaimed, sql`(id)`),
  deletedTasks: (rows) => deleteRows(tasks, ["id"], rows, isClaimed),
  credits: (rows) => insertRows(pointEntries, rows, isClaimed),
  forfeitedCredits: (rows) => deleteRows(pointEntries, ["taskId"], rows, isClaimed),
  bonuses: (rows) =>
    upsertRows(pointEntries, rows, isClaimed, sql`(member_id, date) where ${isBonus}`),
  forfeitedBonuses: (rows) =>
    deleteRows(pointEntries, ["membershipId", "date"], rows, sql`${isClaimed} and ${isBonus}`),
  tallies: (rows) => upsertRows(dayTallies, rows, isClaimed, sql`(member_id, date)`),
  emptiedDays: (rows) => deleteRows(dayTallies, ["membershipId", "date"], rows, isClaimed),
  takenWork: (rows) => insertRows(takenWork, rows, isClaimed),
  lateChanges: (rows) =>
    upsertRows(lateChanges, rows, isClaimed, sql`(member_id, date, group_key)`),
  events: (rows) => insertRows(taskEvents, rows, isClaimed),
  routineExceptions: (rows) => insertRows(routineExceptions, rows, isClaimed),
  problems: (rows) => upsertRows(problems, rows, isClaimed, sql`(id)`),
  pushes: (rows, now) => insertPushesSql(sql`${pushFactRows(rows)} where ${isClaimed}`, now),
};
const STEP_NAMES = Object.keys(STEPS) as StepName[];

/** Which of the listed members a statement claims, of those that are as they were read. */
const CLAIMS = {
  // The planner takes a list for ten ids, and for those it may read the whole table.
  one: (ids: SQL, isAsRead: SQL) => sql`id = ${ids}[1] and ${isAsRead}`,
  each: (ids: SQL, isAsRead: SQL) => sql`id = any(${ids}) and ${isAsRead}`,
  // It waits for no lock, so one company's member never holds up another's.
  allOrNone: (ids: SQL, isAsRead: SQL) => sql`
    id = any(${ids}) and cardinality(${ids}) = (
      select count(*) from (select distinct unnest(${ids})) listed(member_id), lateral (
        select from memberships where id = listed.member_id and ${isAsRead}
        for no key update skip locked) free)`,
};
type Claim = keyof typeof CLAIMS;

const statementWith = (name: string, claim: Claim, steps: StepName[]) =>
  prepared(name, (db, slot: Slot<Values>) => {
    const isAsRead = sql`${slot("asRead")}::jsonb -> id::text = jsonb_build_array(revision, active)`;
    const typeTotals = sql`${slot("typeTotals")}::jsonb -> id::text`;
    const claimed = db.$with("claimed").as(
      db
        .update(memberships)
        .set({ ...raisedRevision(slot("now")), typeTotals })
        .where(CLAIMS[claim](sql`(${slot("membershipIds")}::uuid[])`, isAsRead))
        .returning({ id: memberships.id }),
    );
    const writes = steps.map((step) => db.$with(step, {}).as(STEPS[step](slot(step), slot("now"))));
    return db
      .with(claimed, ...writes)
      .select({ id: sql`id` })
      .from(sql`claimed`);
  });

// A step costs its set-up even with no rows, so each mix of steps has a statement of its own.
const statements = new Map<string, ReturnType<typeof statementWith>>();

function statementFor(claim: Claim, steps: StepName[]) {
  const name = `writeLedger ${claim} ${steps.map((step) => STEP_NAMES.indexOf(step))}`;
  const statement = statements.get(name) ?? statementWith(name, claim, steps);
  statements.set(name, statement);
  return statement;
}

/** One statement. False unless it claimed every member. */
async function writePlans(db: Queryable, claim: Claim, plans: readonly SavePlan[]) {
  const members = plans.flatMap((plan) => plan.members);
  const steps = STEP_NAMES.filter((step) => plans.some(({ rows }) => rows[step].length > 0));
  const byMember = (pick: (member: LedgerMember) => unknown) =>
    JSON.stringify(Object.fromEntries(members.map((member) => [member.id, pick(member)])));
  const values: Values = {
    membershipIds: members.map(({ id }) => id),
    asRead: byMember(({ revision, active }) => [revision, active]),
    typeTotals: byMember(({ typeTotals }) => typeTotals),
    now: toInstant(Math.max(...plans.map(({ after }) => after.present.now))),
  };
  for (const step of steps) {
    values[step] = JSON.stringify(plans.flatMap<unknown>(({ rows }) => rows[step]));
  }

  const claimed = await statementFor(claim, steps)(db, values);
  return claimed.length === members.length;
}

/**
 * Most of a small write's cost is its set-up and its commit, so completions that are ready at the
 * same moment share them. False if nothing was written, and each must go alone.
 */
const writeTogether = together(async (db, plans: readonly SavePlan[]) => {
  if (plans.length === 1) return [false];
  const isWritten = await writePlans(db, "allOrNone", plans).catch((error) => {
    if (isUnreachable(error)) throw error;
    return false;
  });
  return plans.map(() => isWritten);
});

const isOneCompletion = ({ rows: { events } }: SavePlan) =>
  events.length === 1 && events[0]?.kind === "completed";

/**
 * Writes a plan in one statement. False if a member was changed since the ledger was read.
 * For one member nothing is then written; several members must therefore be locked beforehand.
 */
export async function writeLedger(db: Queryable, plan: SavePlan) {
  if (plan.members.length > 1) return writePlans(db, "each", [plan]);
  if (isOneCompletion(plan) && (await writeTogether(db, plan))) return true;
  return writePlans(db, "one", [plan]);
}
