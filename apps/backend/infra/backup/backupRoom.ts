import type { SqlSession } from "../database/sqlSession";
import { inMegabytes, spareRoom } from "../diskRoom";
import { OperatorError } from "../operatorError";

/**
 * While a backup is written, the embedded database keeps a copy of its rows in its own folder. With
 * the compressed file that is under this many times its tables' size, indexes aside.
 */
const ROOM_PER_TABLE_BYTE = 1.5;

/** A backup that filled the disk would stop the company's work, so one that may is not begun. */
export async function requireRoomForBackup(dataDir: string, { run }: SqlSession) {
  const [[tableBytes] = []] = await run(`
    SELECT sum(pg_table_size(oid)) FROM pg_class
    WHERE relkind = 'r' AND relnamespace = 'public'::regnamespace`);
  const missing = Number(tableBytes) * ROOM_PER_TABLE_BYTE - spareRoom(dataDir);
  if (missing <= 0) return;
  throw new OperatorError(
    `The disk that holds ${dataDir} has no room for a backup. Free at least ${inMegabytes(missing)}.`,
  );
}
