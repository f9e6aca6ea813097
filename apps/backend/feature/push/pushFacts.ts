import type { Flag, Problem, TaskId } from "@shiftpoints/contract";
import type { Language } from "@shiftpoints/i18n";
import type { RotaNews } from "@shiftpoints/infra/schema";
import type {
  DayTally,
  DeadlineFacts,
  Instant,
  LocalDate,
  LocalTime,
  RotaHours,
} from "@shiftpoints/rules";
import { type SQL, sql } from "drizzle-orm";

import { idsToCheckOfPush } from "../../ledger/checkPushes";
import { isSwitchedOn, type PushKind } from "../../ledger/pushQueue";
import { groupsOfProblem, groupsOfTask, memberOversees } from "../../lib/area";
import { nameInCompany } from "../../lib/identitySql";
import { rotaAround } from "../../lib/rotaSql";
import { isoText, jsonRows } from "../../lib/sqlJson";
import { allTasks, countedTasks, earnedPoints, talliesBetween } from "../../lib/taskSql";

export type TaskOfPush = {
  id: TaskId;
  title: string;
  date: LocalDate;
  start: LocalTime;
  overnight: boolean;
  givenAt: Instant;
  points: number;
  shared: boolean;
  isCompleted: boolean;
  isSentBack: boolean;
  /** Only in a push about a flag. */
  flag: (Flag & { by: string; isHandedOver?: true }) | null;
  /** The day's bonus, unless that was earned before this task was given. */
  bonusPoints: number;
  dayCompleted: number;
  dayCounted: number;
};

export type ProblemOfPush = Pick<
  Problem,
  "id" | "kind" | "text" | "readings" | "reporterName" | "taskTitle" | "closingNote" | "wasRepaired"
> & {
  photos: number;
  isClosed: boolean;
  /** The flag that opened it still stands, and has a push of its own. */
  isFlagStanding: boolean;
};

/** A stored push beside the present state of what it is about. */
export type PushFacts = {
  id: string;
  kind: PushKind;
  /** Its reader's, as it is now. */
  language: Language;
  createdAt: Instant;
  reason: string | null;
  week: LocalDate | null;
  isSwitchedOn: boolean;
  /** Those of its tasks that still count and are the member's, or for a flag or a check are hers to oversee. */
  tasks: TaskOfPush[];
  /** Those of its problems that are still the member's to see. Null in any other push. */
  problems: ProblemOfPush[] | null;
  /** The days of `week`. */
  days: DayTally[];
  /** The uncompleted tasks of `week`. */
  undone: (DeadlineFacts & { zone: string })[];
  rotaNews: RotaNews | null;
  /** Covers the dates of `rotaNews`. */
  rota: RotaHours | null;
};

/** Of the task `t`: its assignee's flag, or a former assignee's claim. */
const newestFlag = sql`(
  select raised.flag || jsonb_build_object('by', ${nameInCompany("raised.user_id", "t.company_id")})
  from (
    select t.flag, held.user_id from memberships held
    where held.id = t.member_id and t.flag is not null
    union all
    select claim || '{"reason": "did_it", "isHandedOver": true}', (claim ->> 'userId')::uuid
    from jsonb_array_elements(t.claims) claim) raised
  order by raised.flag ->> 'at' desc limit 1)`;

/** A push about work to check names the oldest of it. One more shows that there is more. */
export const TITLES_TO_CHECK = 3;

const taskIdsOfPush = sql`case when p.kind = 'toCheck'
  then array(${idsToCheckOfPush} order by received_at, id limit ${sql.raw(String(TITLES_TO_CHECK + 1))})
  else p.task_ids end`;

const tasksOfPush = jsonRows(sql`
  select t.id, t.title, t.date, t.start, t.overnight, t.shared, ${earnedPoints("t")} as points,
    ${isoText("t.given_at")} as "givenAt", t.completed_at is not null as "isCompleted",
    t.last_check is not null and t.completed_at is null as "isSentBack",
    case when p.kind = 'flagged' then ${newestFlag} end as flag,
    coalesce(bonus.amount, 0) as "bonusPoints",
    tally.completed as "dayCompleted", tally.tasks as "dayCounted"
  from ${allTasks} t
  left join day_tallies tally on tally.member_id = t.member_id and tally.date = t.date
  left join point_entries bonus on bonus.member_id = t.member_id and bonus.date = t.date
    and bonus.kind = 'bonus' and bonus.earned_at >= t.given_at and not t.shared
  where t.id = any(${taskIdsOfPush}) and t.company_id = memberships.company_id
    and case when p.kind in ('flagged', 'toCheck') then ${memberOversees(groupsOfTask("t"))}
      else t.member_id = p.member_id and t.excuse is null
        and (t.unassigned is null or t.unassigned = 'anyone' and p.kind = 'reopened') end`);

const isFlagStanding = sql`problems.kind = 'broken' and exists (
  select from ${allTasks} t join memberships held on held.id = t.member_id
  where t.id = problems.task_id and held.user_id = problems.reporter_id
    and t.flag ->> 'reason' = 'broken' and coalesce(t.flag ->> 'note', '') = problems.text)`;

const problemsOfPush = jsonRows(sql`
  select problems.id, problems.kind, problems.text, readings, task_title as "taskTitle",
    ${nameInCompany("problems.reporter_id", "problems.company_id")} as "reporterName",
    jsonb_array_length(photo_ids) as photos, closing_note as "closingNote",
    closed_at is not null as "isClosed", closed_by_task is not null as "wasRepaired",
    ${isFlagStanding} as "isFlagStanding"
  from problems
  where problems.id = any(p.problem_ids)
    and (${memberOversees(groupsOfProblem)} or reporter_id = memberships.user_id)
  order by reported_at, problems.id`);

const daysOfWeek = talliesBetween(sql`p.week`, sql`p.week + 6`);

const undoneInWeek = jsonRows(sql`
  select due_through as "dueThrough", overnight, ${isoText("kept_deadline")} as "keptDeadline",
    (select time_zone from companies where companies.id = memberships.company_id) as zone
  from ${countedTasks}
  where member_id = memberships.id and date between p.week and p.week + 6
    and completed_at is null`);

const datesOfNews = sql`array(
  select jsonb_array_elements_text(p.rota_news -> 'dates')::date
  union all select (p.rota_news ->> 'from')::date)`;

const rotaOfNews = sql`case when p.rota_news is not null then ${rotaAround(datesOfNews)} end`;

/**
 * The pushes `p` of one member that meet `condition`, oldest first. The outer statement has that
 * member's rows of `memberships` and `users`.
 */
export const pushFactsSql = (condition: SQL) =>
  jsonRows<PushFacts>(sql`
    select p.id::text, p.kind, ${isoText("p.created_at")} as "createdAt", p.reason, p.week,
      ${isSwitchedOn(sql`p.kind`)} as "isSwitchedOn", users.language,
      ${tasksOfPush} as tasks, ${daysOfWeek} as days, ${undoneInWeek} as undone,
      case when p.problem_ids is not null then ${problemsOfPush} end as problems,
      p.rota_news as "rotaNews", ${rotaOfNews} as rota
    from pushes p where p.member_id = memberships.id and ${condition}
    order by p.id`);
