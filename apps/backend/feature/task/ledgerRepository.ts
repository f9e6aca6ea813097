import type { MembershipId, TaskId } from "@shiftpoints/contract";
import { memberships } from "@shiftpoints/infra/schema";
import type { Instant, LocalDate } from "@shiftpoints/rules";
import { eq, type SQL, sql } from "drizzle-orm";

import { prepared, type Queryable, type Slot } from "../../infra/database/database";
import { isoText, jsonRows } from "../../lib/sqlJson";
import { insertPushesSql } from "../push/pushQueue";
import type { CountedTask, SettledDay } from "./ledger";
import { taskRecords } from "./taskView";

const ledgerFields = {
  memberId: memberships.id,
  revision: memberships.revision,
  typeTotals: memberships.typeTotals,
};

export const selectOpenDay = prepared(
  "selectOpenDay",
  (db, slot: Slot<{ memberId: MembershipId; date: LocalDate }>) =>
    db
      .select({
        ...ledgerFields,
        tasks: jsonRows<CountedTask>(sql`
          select id, type_id as "typeId", points, ${isoText("given_at")} as "givenAt",
            ${isoText("completed_at")} as "completedAt"
          from tasks where member_id = memberships.id and date = ${slot("date")}`),
      })
      .from(memberships)
      .where(eq(memberships.id, slot("memberId"))),
);

/** The whole day of one of a member's tasks. No row if the task is not theirs. */
export const selectDayOfTask = prepared(
  "selectDayOfTask",
  (db, slot: Slot<{ memberId: MembershipId; taskId: TaskId; actionId: string | null }>) =>
    db
      .select({
        ...ledgerFields,
        shifts: memberships.shifts,
        wasApplied: sql<boolean>`coalesce(${slot("actionId")} = any(own.applied_action_ids), false)`,
        records: taskRecords(sql`t.date = own.date`),
      })
      .from(memberships)
      .innerJoin(sql`tasks own`, sql`own.member_id = memberships.id`)
      .where(sql`own.id = ${slot("taskId")} and memberships.id = ${slot("memberId")}`),
);

/**
 * One statement that saves a settled day and more. Its first step raises the member's revision,
 * which locks their row. Every other step reads from that one, `claimed`, so if the revision has
 * moved since the day was read, nothing at all is written and no row comes back.
 */
function settlement(db: Queryable, slot: Slot<SettledDay>, more: Record<string, SQL>) {
  const date = sql`${slot("date")}::date`;
  const bonusAt = sql`${slot("bonusEarnedAt")}::timestamptz`;
  const asJson = (name: "types" | "typeTotals") => sql.param(slot(name), memberships.typeTotals);

  const steps = {
    claimed: sql`
      update memberships set revision = revision + 1, type_totals = ${asJson("typeTotals")}
      where id = ${slot("memberId")} and revision = ${slot("revision")}
      returning id, user_id, revision`,
    tally: sql`
      insert into day_tallies
        (member_id, date, tasks, completed, task_points, bonus_points, last_completed_at, types)
      select id, ${date}, ${slot("tasks")}, ${slot("completed")}, ${slot("taskPoints")},
        ${slot("bonusPoints")}, ${slot("lastCompletedAt")}, ${asJson("types")}
      from claimed where ${slot("tasks")}::int > 0
      on conflict (member_id, date) do update set
        tasks = excluded.tasks, completed = excluded.completed, task_points = excluded.task_points,
        bonus_points = excluded.bonus_points, last_completed_at = excluded.last_completed_at,
        types = excluded.types`,
    bonus: sql`
      insert into point_entries (member_id, date, amount, kind, earned_at)
      select id, ${date}, ${slot("bonusPoints")}, 'bonus', ${bonusAt}
      from claimed where ${bonusAt} is not null
      on conflict (member_id, date) where kind = 'bonus' do update set earned_at = excluded.earned_at`,
    ...more,
  };

  return db
    .with(...Object.entries(steps).map(([name, step]) => db.$with(name, {}).as(step)))
    .select({ revision: sql`revision`.mapWith(Number) })
    .from(sql`claimed`);
}

/** After a manager's change, which may also take a day's bonus or its last task away. */
export const saveDay = prepared("saveDay", (db, slot: Slot<SettledDay>) =>
  settlement(db, slot, {
    emptied: sql`
      delete from day_tallies using claimed
      where member_id = claimed.id and date = ${slot("date")} and ${slot("tasks")}::int = 0`,
    forfeited: sql`
      delete from point_entries using claimed
      where member_id = claimed.id and date = ${slot("date")} and kind = 'bonus'
        and ${slot("bonusPoints")}::int = 0`,
  }),
);

type Completion = {
  taskId: TaskId;
  points: number;
  note: string | null;
  actionId: string | null;
  completedAt: Instant;
  receivedAt: Instant;
};

/** The task, its credit, its day and its confirmation push: all or nothing. */
export const saveCompletion = prepared(
  "saveCompletion",
  (db, slot: Slot<SettledDay & Completion>) =>
    settlement(db, slot, {
      task: sql`
        update tasks set
          note = ${slot("note")}, completed_at = ${slot("completedAt")},
          received_at = ${slot("receivedAt")}, updated_at = ${slot("receivedAt")},
          applied_action_ids = array_remove(applied_action_ids || ${slot("actionId")}::text, null)
        from claimed where tasks.id = ${slot("taskId")}`,
      credit: sql`
        insert into point_entries (member_id, task_id, date, amount, kind, earned_at)
        select id, ${slot("taskId")}, ${slot("date")}, ${slot("points")}, 'task',
          ${slot("completedAt")}
        from claimed`,
      push: insertPushesSql(
        sql`
          select id as member_id, 'completion' as kind, ${slot("taskId")}::uuid as task_id,
            null as reason
          from claimed`,
        slot("receivedAt"),
      ),
    }),
);
