import type { DateOrder } from "@shiftpoints/contract";

import { type Named, readRows } from "./readRows";
import { readTable } from "./readTable";
import { rowsUnderHeader } from "./tableRows";

export type FileToRead = { file: Uint8Array; named: Named; dateOrder?: DateOrder };
export type TasksRead = ReturnType<typeof readRows>;

/** Runs in a reader's process. It gives only valid tasks and short errors, never a cell as it came. */
export async function readTasks({ file, named, dateOrder }: FileToRead): Promise<TasksRead> {
  return readRows(rowsUnderHeader(readTable(file).lines), named, dateOrder);
}
