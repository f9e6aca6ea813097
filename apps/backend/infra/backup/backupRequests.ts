import { Readable } from "node:stream";
import { pipeline } from "node:stream/promises";

import { RESPONSE_ALREADY_SENT } from "@hono/node-server/utils/response";

import { askServer, type CommandAnswer } from "../commands/commandPort";
import type { SqlSession } from "../database/sqlSession";
import { OperatorError, reasonOf } from "../operatorError";
import { requireRoomForBackup } from "./backupRoom";
import { dump } from "./dump";
import { holdByTriggers } from "./holdByTriggers";

/** The running server's side of the backup command. */
export const answerBackup =
  (dataDir: string, session: SqlSession): CommandAnswer =>
  async (context) => {
    try {
      await requireRoomForBackup(dataDir, session);
    } catch (error) {
      return context.text(reasonOf(error), 500);
    }
    // A failure from here on breaks the connection, and the command then keeps no file.
    const sql = Readable.from(dump(session, holdByTriggers), { objectMode: false });
    await pipeline(sql, context.env.outgoing).catch(() => {});
    return RESPONSE_ALREADY_SENT;
  };

/** The command's side. */
export async function* dumpOfServer(dataDir: string) {
  try {
    const { body } = await askServer(dataDir, "backup");
    if (!body) throw new Error("an empty answer");
    yield* body;
  } catch (error) {
    throw new OperatorError(
      `The process using ${dataDir} gave no backup (${reasonOf(error)}). If it is starting, try again.`,
    );
  }
}
