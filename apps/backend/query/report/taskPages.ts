import { type CompanyId, IMPORT_COLUMNS } from "@shiftpoints/contract";
import { memberships, users } from "@shiftpoints/infra/schema";
import {
  addDays,
  compareTasks,
  compareText,
  type DateRange,
  earlierOf,
  type LocalDate,
  type Present,
  taskState,
} from "@shiftpoints/rules";
import { asc, eq, sql } from "drizzle-orm";

import { type StoredTask, storedTasks } from "../../feature/task/taskView";
import { prepared, type Queryable, type Slot } from "../../infra/database/database";
import { memberEmail } from "../../lib/identitySql";
import { type Cell, wallTime } from "./csv";

export const TASK_COLUMNS = [
  ...IMPORT_COLUMNS,
  "name",
  "status",
  "completed at",
  "note",
  "flag",
  "flag note",
  "excused because",
];

/** A page is one member's month: short enough for completions to go on between pages. */
const DAYS_A_PAGE = 31;

const selectPage = prepared("selectTaskPage", (db, slot: Slot<DateRange & { id: string }>) =>
  db
    .select({ tasks: storedTasks(sql`t.date between ${slot("from")} and ${slot("to")}`) })
    .from(memberships)
    .where(eq(memberships.id, slot("id"))),
);

function rowOf(
  task: StoredTask,
  member: { email: string; name: string },
  present: Present,
): Cell[] {
  return [
    member.email,
    task.title,
    task.date,
    task.start,
    task.durationMin,
    task.points,
    task.typeName,
    task.description,
    task.overnight ? "yes" : "no",
    member.name,
    task.excuse ? "excused" : taskState(task, present),
    task.completedAt && wallTime(Date.parse(task.completedAt), present.zone),
    task.note,
    task.flag?.reason ?? null,
    task.flag?.note ?? null,
    task.excuse?.reason ?? null,
  ];
}

/** Every task of the company in a range, member by member and then by date, a few at a time. */
export async function* taskPages(
  db: Queryable,
  companyId: CompanyId,
  range: DateRange,
  present: Present,
) {
  const edge = (pick: "min" | "max") => sql<LocalDate | null>`(
    select ${sql.raw(pick)}(date)::text from tasks
    where member_id = memberships.id and date between ${range.from} and ${range.to})`;
  const members = await db
    .select({
      id: memberships.id,
      email: memberEmail,
      name: users.displayName,
      first: edge("min"),
      last: edge("max"),
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.companyId, companyId))
    .orderBy(asc(users.displayName), asc(users.id));

  for (const { id, first, last, ...member } of members) {
    if (!first || !last) continue;
    for (let from = first; from <= last; from = addDays(from, DAYS_A_PAGE)) {
      const to = earlierOf(addDays(from, DAYS_A_PAGE - 1), last);
      const [page] = await selectPage(db, { id, from, to });
      const tasks = page?.tasks.sort((a, b) => compareText(a.date, b.date) || compareTasks(a, b));
      yield (tasks ?? []).map((task) => rowOf(task, member, present));
    }
  }
}
