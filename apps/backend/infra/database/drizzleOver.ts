import { drizzle } from "drizzle-orm/node-postgres";
import type pg from "pg";

import type { SendQuery } from "./sqlSession";

/**
 * Drizzle over a client, whose statements go through `send`.
 *
 * The rows are moved out of `pg`'s result. `pg` holds that from a callback which V8 takes to be
 * long-lived, so every row ever read would be copied twice and kept until a full collection.
 */
export function drizzleOver(
  client: pg.Pool | pg.ClientBase,
  send: SendQuery = (config, values) => client.query(config, values),
) {
  const query: SendQuery = async (config, values) => {
    const result = await send(config, values);
    // Several statements in one text give a list of results.
    if (Array.isArray(result)) return result;
    const { rows, fields, rowCount, command, oid } = result;
    return { rows: rows.splice(0), fields, rowCount, command, oid };
  };
  // `query` is all that Drizzle asks of a client outside its own transactions.
  return drizzle({ client: Object.create(client, { query: { value: query } }) });
}
