import { Cron } from "croner";
import type { Logger } from "pino";

import { describeError } from "../database/describeError";

export type Chore = {
  name: string;
  /** A cron pattern, in the server's own zone. */
  when: string;
  run(): Promise<unknown>;
};

/**
 * Runs each chore now, for whatever fell due while the server was off, and then on its pattern.
 * A chore never overlaps itself, and one that fails is tried again at its next time.
 */
export function startSchedule(chores: Chore[], logger: Logger) {
  const running = new Map<Chore, Promise<unknown>>();

  function start(chore: Chore) {
    if (running.has(chore)) return;
    const run = chore
      .run()
      .catch((error) =>
        logger.error({ chore: chore.name, error: describeError(error) }, "A chore failed"),
      )
      .finally(() => running.delete(chore));
    running.set(chore, run);
  }

  const crons = chores.map((chore) => new Cron(chore.when, () => start(chore)));
  chores.forEach(start);

  return {
    async stop() {
      for (const cron of crons) cron.stop();
      await Promise.all(running.values());
    },
  };
}
