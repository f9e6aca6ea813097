// Tasks leave the database as lists of values, with each assigner's and type's name given once.
// Writing and parsing every field's name for every task took most of a week's time. This way a
// column that is null costs next to nothing.
import type { TaskTypeId, UserId } from "@shiftpoints/contract";
import type { Instant } from "@shiftpoints/rules";
import { type SQL, sql } from "drizzle-orm";

import { nameInCompany } from "../lib/identitySql";

type Ids = { assignerId: UserId; typeId: TaskTypeId };
type Names = { assignerName: string; typeName: string; typeColor: string };

/** Where a field of the task `t` comes from. A timestamp is marked, to be read as an `Instant`. */
type TaskColumn = SQL | { instant: SQL };
export type TaskColumns<Task> = Record<Exclude<keyof Task, keyof Names>, TaskColumn>;

export type PackedTasks = {
  /** Null if there are no tasks. */
  rows: unknown[][] | null;
  assigners: Record<UserId, string>;
  types: Record<TaskTypeId, [name: string, color: string]>;
};

/** JSON has a timestamp without its trailing zeros. */
const withMilliseconds = (utc: string): Instant => utc + ".000Z".slice(utc.length - 19);

// Unlike the name UTC, an interval is not looked up for each value.
const toSql = (column: TaskColumn) =>
  "instant" in column ? sql`${column.instant} at time zone interval '0'` : column;

export function taskPacking<Task extends Ids & Names>(columns: TaskColumns<Task>) {
  const fields = Object.keys(columns);
  const sources = Object.values<TaskColumn>(columns);
  const isInstant = sources.map((column) => "instant" in column);
  const nulls = [...fields, "assignerName", "typeName", "typeColor"].map((field) => [field, null]);
  // Parsed, because V8 copies such an object at once, and one built up key by key slowly.
  const blank = JSON.parse(JSON.stringify(Object.fromEntries(nulls)));

  /** `source` is what follows FROM. It gives tasks `t`, all of one company. */
  const pack = (source: SQL) => sql<PackedTasks>`(
    select json_build_object(
      'rows', found.rows,
      'assigners', (
        select json_object_agg(assigner.id, ${nameInCompany("assigner.id", "found.company_id")})
        from unnest(found.assigner_ids) as assigner(id)),
      'types', (
        select json_object_agg(used.id, (select array[name, color] from task_types where id = used.id))
        from unnest(found.type_ids) as used(id)))
    from (
      select json_agg(json_build_array(${sql.join(sources.map(toSql), sql`, `)})) as rows,
        (array_agg(t.company_id))[1] as company_id,
        array_agg(distinct t.assigner_id) as assigner_ids,
        array_agg(distinct t.type_id) as type_ids
      from ${source}) found)`;

  function unpack(packed: PackedTasks): Task[] {
    return (packed.rows ?? []).map((row) => {
      const task = { ...blank };
      fields.forEach((field, place) => {
        const value = row[place];
        if (value === null) return;
        task[field] = isInstant[place] ? withMilliseconds(value as string) : value;
      });
      task.assignerName = packed.assigners[task.assignerId];
      [task.typeName, task.typeColor] = packed.types[task.typeId] ?? [];
      return task;
    });
  }

  /** The tasks as a field of a select. Within other SQL, use `pack` and then `unpack`. */
  const field = (source: SQL) => pack(source).mapWith(unpack);

  return { field, pack, unpack };
}
