import type { MembershipId } from "@shiftpoints/contract";
import {
  dayTallies,
  lateChanges,
  memberships,
  pointEntries,
  routineExceptions,
  takenWork,
  taskEvents,
  tasks,
} from "@shiftpoints/infra/schema";
import { toInstant } from "@shiftpoints/rules";
import { type Placeholder, type SQL, sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../infra/database/database";
import { raisedRevision } from "../lib/revision";
import { deleteRows, insertRows, upsertRows } from "../lib/sqlRows";
import type { LedgerRows } from "./ledgerRows";
import type { SavePlan } from "./planSave";
import { insertPushesSql, pushFactRows } from "./pushQueue";

type StepName = keyof LedgerRows;
type Values = Partial<Record<StepName, string>> & {
  membershipIds: MembershipId[];
  /** JSON, by member id. */
  members: string;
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
  lateChanges: (rows) => upsertRows(lateChanges, rows, isClaimed, sql`(member_id, date)`),
  events: (rows) => insertRows(taskEvents, rows, isClaimed),
  routineExceptions: (rows) => insertRows(routineExceptions, rows, isClaimed),
  pushes: (rows, now) => insertPushesSql(sql`${pushFactRows(rows)} where ${isClaimed}`, now),
};
const STEP_NAMES = Object.keys(STEPS) as StepName[];

const statementWith = (name: string, steps: StepName[]) =>
  prepared(name, (db, slot: Slot<Values>) => {
    const member = sql`${slot("members")}::jsonb -> id::text`;
    const claimed = db.$with("claimed").as(
      db
        .update(memberships)
        .set({ ...raisedRevision(slot("now")), typeTotals: sql`${member} -> 'typeTotals'` })
        .where(sql`
          id = any(${slot("membershipIds")}::uuid[])
            and revision = (${member} -> 'revision')::bigint
            and active = (${member} -> 'active')::boolean`)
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

function statementFor(steps: StepName[]) {
  const name = `writeLedger ${steps.map((step) => STEP_NAMES.indexOf(step))}`;
  const statement = statements.get(name) ?? statementWith(name, steps);
  statements.set(name, statement);
  return statement;
}

/**
 * Writes a plan in one statement. False if a member was changed since the ledger was read.
 * For one member nothing is then written; several members must therefore be locked beforehand.
 */
export async function writeLedger(db: Queryable, { members, rows, after }: SavePlan) {
  const steps = STEP_NAMES.filter((step) => rows[step].length > 0);
  const claims = members.map(({ id, revision, active, typeTotals }) => [
    id,
    { revision, active, typeTotals },
  ]);
  const values: Values = {
    membershipIds: members.map(({ id }) => id),
    members: JSON.stringify(Object.fromEntries(claims)),
    now: toInstant(after.present.now),
  };
  for (const step of steps) values[step] = JSON.stringify(rows[step]);

  const claimed = await statementFor(steps)(db, values);
  return claimed.length === members.length;
}
