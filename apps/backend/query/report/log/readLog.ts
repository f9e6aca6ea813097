import { type CompanyId, FORMER_MEMBER, type ProblemId, type UserId } from "@shiftpoints/contract";
import type { Translate } from "@shiftpoints/i18n";
import { companies, memberships, taskPhotos, taskTypes, users } from "@shiftpoints/infra/schema";
import { earlierOf, type Present, photoIdsOf } from "@shiftpoints/rules";
import { and, eq, sql } from "drizzle-orm";
import { chunk, groupBy, keyBy } from "es-toolkit/array";

import { readCompany } from "../../../feature/company/companyRepository";
import { type Database, onlyRow, type Queryable } from "../../../infra/database/database";
import { storedTasksWithIds } from "../../../ledger/taskView";
import { notFound } from "../../../lib/apiError";
import { areaSql, countsWork, type ScopedArea } from "../../../lib/area";
import { memberName } from "../../../lib/identitySql";
import { markedName, markNamesakes } from "../../../lib/nameKey";
import { inSlice } from "../../../lib/slices";
import { isoText, jsonRows } from "../../../lib/sqlJson";
import { allTasks } from "../../../lib/taskSql";
import { nameCell } from "../reportTable";
import { readLastMoveId } from "../taskPages";
import { type LogExtent, listLog, type SubjectId } from "./listLog";
import { type LogEntry, logEntries, type TaskRecord } from "./logEntries";
import { type LogLine, logLine } from "./logLine";

const TASKS_A_PAGE = 100;

export type Log = {
  extent: LogExtent;
  present: Present;
  companyName: string;
  /** Of the type that it is narrowed to. */
  typeName: string | undefined;
  /** Each is read when it is asked for. */
  pages: AsyncIterable<LogLine[]>;
};

type Row<Part extends "events" | "problems"> = TaskRecord[Part][number] & { id: SubjectId };

/** From one statement, so that each task agrees with its history. */
async function readRecords(
  db: Queryable,
  companyId: CompanyId,
  ids: SubjectId[],
  problemIds: ProblemId[],
): Promise<TaskRecord[]> {
  const onPage = sql`any(${sql.param(ids)}::uuid[]) and company_id = ${companyId}`;
  const found = await db
    .select({
      tasks: storedTasksWithIds(sql`select id from ${allTasks} where id = ${onPage}`),
      events: jsonRows<Row<"events">>(sql`
        select task_id as id, actor_id as "actorId", ${isoText("at")} as at, kind, note,
          details - 'before' as details
        from task_events where task_id = ${onPage} order by task_id, task_events.id`),
      problems: jsonRows<Row<"problems">>(sql`
        select coalesce(task_id, id) as id, reporter_id as "reporterId", readings, text,
          ${isoText("reported_at")} as "reportedAt", task_title as "taskTitle", group_id as "groupId"
        from problems where id = any(${sql.param(problemIds)}::uuid[])`),
    })
    .from(companies)
    .where(eq(companies.id, companyId))
    .then(onlyRow);

  const idOf = ({ id }: { id: SubjectId }): string => id;
  const tasks = keyBy(found.tasks, idOf);
  const events = groupBy(found.events, idOf);
  const problems = groupBy(found.problems, idOf);
  return ids.map((id) => ({
    task: tasks[id],
    events: events[id] ?? [],
    problems: problems[id] ?? [],
  }));
}

async function readPhotos(db: Queryable, companyId: CompanyId, ids: string[]) {
  const photos = await db
    .select()
    .from(taskPhotos)
    .where(and(sql`id = any(${sql.param(ids)}::uuid[])`, eq(taskPhotos.companyId, companyId)));
  return new Map(photos.map((photo) => [photo.id, photo]));
}

/** All of the company's, since anyone may have checked the area's work, or once have had it. */
const readPeople = (db: Queryable, area: ScopedArea) =>
  db
    .select({
      userId: users.id,
      displayName: memberName,
      groupIds: memberships.groupIds,
      isWorker: sql<boolean>`${areaSql(area).hasWorker}`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.companyId, area.companyId));

type Named = { userId: UserId; displayName: string };

/** Namesakes among the workers are told apart as if they had no e-mail address. */
function namesOf(people: Named[], workers: Named[], t: Translate) {
  const namesakes = markNamesakes(workers).filter(({ sharesName }) => sharesName);
  const namesakeIds = new Set(namesakes.map(({ userId }) => userId));
  const names = people.map(({ userId, displayName }) => {
    const isMarked = namesakeIds.has(userId) && displayName !== FORMER_MEMBER;
    const name = isMarked ? markedName({ userId, displayName, email: null }) : displayName;
    return [userId, nameCell(name, t)] as const;
  });
  return new Map(names);
}

/** The one reading behind both forms of the log. Whatever it refuses, it refuses before any page. */
export async function readLog(
  { db, transaction }: Database,
  extent: LogExtent,
  present: Present,
  t: Translate,
): Promise<Log> {
  const { area, typeId } = extent;
  const { companyId } = area;
  const company = await readCompany(db, companyId);
  const types = await db.select().from(taskTypes).where(eq(taskTypes.companyId, companyId));
  const typeNames = new Map(types.map(({ id, name }) => [id, name]));
  const typeName = typeId && typeNames.get(typeId);
  if (typeId && !typeName) throw notFound("Type", "typeId");

  const soFar = { ...extent, to: earlierOf(extent.to, present.today) };
  const lastMoveId = await inSlice(() => transaction((tx) => readLastMoveId(tx, companyId)));
  const people = await inSlice(async () => readPeople(db, area));
  const workers = people.filter(({ isWorker }) => isWorker);
  const names = namesOf(people, workers, t);
  const lookups = { zones: company, names, typeNames, groupNames: extent.groups.byId };
  const outline = { zones: company, memberCount: workers.length, lastMoveId };
  const listed = await listLog(db, soFar, outline);

  const byUserId = new Map(people.map((person) => [person.userId, person]));
  // A task can change groups, and each try stays with the group that had it then.
  const isInArea = ({ task, userId }: LogEntry) =>
    countsWork(area, { groupId: task.groupId, person: userId ? byUserId.get(userId) : undefined });

  async function readPage(ids: SubjectId[]) {
    const problemIds = ids.flatMap((id) => listed.problemIds.get(id) ?? []);
    const records = await readRecords(db, companyId, ids, problemIds);
    const entries = records
      .flatMap((record) => logEntries(record, extent, present, company))
      .filter(isInArea);
    const photoIds = entries.flatMap(({ results }) => photoIdsOf(results));
    const photos = await readPhotos(db, companyId, photoIds);
    return entries.map((entry) => logLine(entry, { ...lookups, photos }));
  }

  async function* pages() {
    for (const ids of chunk(listed.ids, TASKS_A_PAGE)) yield await inSlice(() => readPage(ids));
  }

  return { extent, present, companyName: company.name, typeName, pages: pages() };
}
