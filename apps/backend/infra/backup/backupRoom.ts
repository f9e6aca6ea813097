import type { SqlSession } from "../database/sqlSession";
import { inMegabytes, spareRoom } from "../diskRoom";
import { OperatorError } from "../operatorError";

/**
 * The compressed file, with the rows that change while it is written, takes under this many times
 * the tables' size, indexes aside. Photos come closest, since they do not compress.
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
