import type { ImportQuery } from "@shiftpoints/contract";

import { type Named, readRows } from "./readRows";
import { readTable } from "./readTable";
import { rowsUnderHeader } from "./tableRows";

export type FileToRead = { file: Uint8Array; named: Named; query: ImportQuery };
export type TasksRead = Awaited<ReturnType<typeof readTasks>>;

/** Runs in a reader's process. It gives only valid tasks and short errors, never a cell as it came. */
export async function readTasks({ file, named, query }: FileToRead) {
  const { lines, ...aboutFile } = readTable(file, query);
  const { rows, layout, errors: headerErrors } = rowsUnderHeader(lines, query);
  const { tasks, errors, needsDateOrder } = readRows(rows, named, query.dateOrder);
  const about = { ...aboutFile, ...layout, needsDateOrder };
  return { tasks, errors: [...headerErrors, ...errors], about };
}
