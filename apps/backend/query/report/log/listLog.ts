import { LIMITS, type ProblemId, type TaskId, type TaskTypeId } from "@shiftpoints/contract";
import { phrase } from "@shiftpoints/i18n";
import { checkedDate, companies, isCheck, isMove } from "@shiftpoints/infra/schema";
import {
  compareTasks,
  compareText,
  type DateRange,
  type Instant,
  type LocalDate,
  type ZoneHistory,
} from "@shiftpoints/rules";
import { eq, type SQL, sql } from "drizzle-orm";

import { onlyRow, type Queryable } from "../../../infra/database/database";
import type { StoredTask } from "../../../ledger/taskView";
import { ApiError } from "../../../lib/apiError";
import { areaSql, type ScopedArea } from "../../../lib/area";
import { dateSlices, inSlice } from "../../../lib/slices";
import { isoText, jsonRows } from "../../../lib/sqlJson";
import { allTasks, countedAndExcusedTasks } from "../../../lib/taskSql";
import type { GroupNames } from "../groupNames";
import { groupAtEvent } from "../reportOutline";
import { isWithin, momentOf } from "./logEntries";

const MEMBER_DAYS_A_SLICE = 1000;
const { tasksPerLog, photosPerLog } = LIMITS;

export type LogExtent = DateRange & {
  area: ScopedArea;
  groups: GroupNames;
  typeId: TaskTypeId | undefined;
  onlyWithSteps: boolean;
  holdsPhotos: boolean;
};

/** A task, which may be deleted, or a problem that names none. */
export type SubjectId = TaskId | ProblemId;

/** The one condition that narrows a log. A reading whose task is unknown is in every type's log. */
function isAskedFor(
  { typeId, onlyWithSteps }: LogExtent,
  task: { isInArea: SQL; typeIds: SQL; hasSteps: SQL },
) {
  const isOfType = typeId ? sql`coalesce(${typeId}::uuid = any(${task.typeIds}), true)` : sql`true`;
  return sql`${task.isInArea} and ${isOfType} and ${onlyWithSteps ? task.hasSteps : sql`true`}`;
}

const historyOfFound = sql`
  task_events past where past.task_id = found.task_id and past.company_id = found.company_id`;

/** Every type that the task of the row `found` has had, so that changing it hides no reading. */
const typesOfFound = sql`nullif(array_remove(array(
  select type_id from ${allTasks} where tasks.id = found.task_id
  union select coalesce(details #>> '{edits,typeId,from}', details #>> '{deleted,typeId}')::uuid
  from ${historyOfFound}), null), '{}')`;

type ListedTask = Pick<StoredTask, "id" | "date" | "start" | "overnight" | "givenAt" | "title">;

/** Work that nobody has is among them: it is against no person, but it was not done. */
function tasksWhere(extent: LogExtent, condition: SQL) {
  const { companyId, countsTask, filter } = areaSql(extent.area);
  const task = {
    isInArea: filter(countsTask),
    typeIds: sql`array[type_id]`,
    hasSteps: sql`steps is not null`,
  };
  return jsonRows<ListedTask & { photos: number | null }>(sql`
    select id, date, start, overnight, ${isoText("given_at")} as "givenAt", title,
      jsonb_array_length(jsonb_path_query_array(results, '$[*].photoId')) as photos
    from ${allTasks}
    where ${condition} and company_id = ${companyId} and ${isAskedFor(extent, task)}
      and (unassigned is null or unassigned in ('anyone', 'uncovered', 'noRoom'))
    limit ${tasksPerLog + 1}`);
}

function readDates(db: Queryable, extent: LogExtent, { from, to }: DateRange) {
  const { companyId, hasWorker, countsTask, countsRecord } = areaSql(extent.area);
  const taskOfFound = sql`${countedAndExcusedTasks} where tasks.id = found.task_id and ${countsTask}`;
  const wasAnswered = sql`exists (select from ${historyOfFound} and details ? 'results')`;
  const checkIsInArea = countsRecord(groupAtEvent, sql`(found.details ->> 'assigneeId')::uuid`);
  const readingIsInArea = sql`(
    ${countsRecord(sql`found.group_id`, sql`found.reporter_id`)} or exists (select from ${taskOfFound}))`;
  return db
    .select({
      tasks: tasksWhere(
        extent,
        sql`member_id = any(array(select id from memberships where ${hasWorker}))
          and date between ${from} and ${to}`,
      ),
      checkedAndGone: jsonRows<{ id: TaskId; date: LocalDate }>(sql`
        select task_id as id, ${checkedDate} as date from task_events found
        where company_id = ${companyId} and ${isCheck} and kind in ('passed', 'reopened')
          and ${checkedDate} between ${from}::text and ${to}::text
          and ${checkedDate} is distinct from (select date::text from ${taskOfFound})
          and ${isAskedFor(extent, { isInArea: checkIsInArea, typeIds: typesOfFound, hasSteps: wasAnswered })}
        order by found.id`),
      // With days to spare, since only the zone that the company had then tells a reading's date.
      badReadings: jsonRows<{ id: SubjectId; problemId: ProblemId; at: Instant }>(sql`
        select coalesce(task_id, id) as id, id as "problemId", ${isoText("reported_at")} as at
        from problems found
        where company_id = ${companyId} and kind = 'reading'
          and reported_at between ${from}::date - 2 and ${to}::date + 3
          and ${isAskedFor(extent, { isInArea: readingIsInArea, typeIds: typesOfFound, hasSteps: sql`true` })}
        order by reported_at`),
    })
    .from(companies)
    .where(eq(companies.id, companyId))
    .then(onlyRow);
}

async function readMoved(db: Queryable, extent: LogExtent, lastMoveId: number) {
  const { area, from, to } = extent;
  const { companyId } = area;
  const hasMoved = sql`date between ${from} and ${to} and id = any(array(
    select task_id from task_events
    where company_id = ${companyId} and id > ${lastMoveId} and ${isMove}))`;
  const found = await db
    .select({ tasks: tasksWhere(extent, hasMoved) })
    .from(companies)
    .where(eq(companies.id, companyId));
  return onlyRow(found).tasks;
}

const tooLarge = (code: "refusal.logOfTooManyTasks" | "refusal.logOfTooManyPhotos", most: number) =>
  new ApiError(422, "log_too_large", phrase(code, { most }));

type Listed = { id: SubjectId; date: LocalDate; photos?: number | null; problemId?: ProblemId };

/**
 * What a log is about, in its order, with the problems that bad readings opened. Only ids are held.
 * Past a limit it refuses, before any of the file is sent.
 */
export async function listLog(
  db: Queryable,
  extent: LogExtent,
  company: { zones: ZoneHistory; memberCount: number; lastMoveId: number },
) {
  const ids = new Set<SubjectId>();
  const problemIds = new Map<SubjectId, ProblemId[]>();
  let photoCount = 0;

  function add({ id, photos, problemId }: Listed) {
    if (extent.holdsPhotos && !ids.has(id)) photoCount += photos ?? 0;
    if (problemId) problemIds.set(id, [...(problemIds.get(id) ?? []), problemId]);
    ids.add(id);
    if (ids.size > tasksPerLog) throw tooLarge("refusal.logOfTooManyTasks", tasksPerLog);
    if (photoCount > photosPerLog) throw tooLarge("refusal.logOfTooManyPhotos", photosPerLog);
  }

  const days = Math.ceil(MEMBER_DAYS_A_SLICE / Math.max(company.memberCount, 1));
  for (const dates of dateSlices(extent, days)) {
    const { tasks, checkedAndGone, badReadings } = await inSlice(() =>
      readDates(db, extent, dates),
    );
    const readings = badReadings
      .map((reading) => ({ ...reading, date: momentOf(reading.at, company.zones).date }))
      .filter(({ date }) => isWithin(date, dates));
    const listed = [...tasks.sort(compareTasks), ...checkedAndGone, ...readings];
    listed.sort((a, b) => compareText(a.date, b.date)).forEach(add);
  }
  // Meanwhile a task may have moved to a date that was listed already.
  (await inSlice(() => readMoved(db, extent, company.lastMoveId))).forEach(add);

  return { ids: [...ids], problemIds };
}
