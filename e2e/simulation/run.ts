import { parseArgs } from "node:util";

import { startPostgres } from "../../apps/backend/test/postgres";
import { createTestBackend } from "../../apps/backend/test/testBackend";
import { simulate } from "./random/simulate";

const { values } = parseArgs({
  options: {
    seeds: { type: "string", default: "1000" },
    from: { type: "string", default: "1" },
    trace: { type: "boolean", default: false },
  },
});
const [seeds, from] = [values.seeds, values.from].map(Number);
if (![seeds, from].every((number) => Number.isInteger(number) && number > 0)) {
  console.error("Usage: run.ts [--seeds 1000] [--from 1] [--trace]");
  process.exit(2);
}

const postgres = await startPostgres();
const backend = await createTestBackend({ databaseUrl: postgres.url });
const totals = {};
let isInterrupted = false;
for (const signal of ["SIGINT", "SIGTERM"]) {
  process.once(signal, () => {
    isInterrupted = true;
  });
}

try {
  for (let seed = from; seed < from + seeds && !isInterrupted; seed++) {
    const { trace, counts, fault } = await simulate(backend, seed);
    if (values.trace) console.log(trace.join("\n"));
    if (fault) console.log(`Seed ${seed}: ${fault}`);
    const added = { seeds: 1, failed: fault ? 1 : 0, steps: trace.length, ...counts };
    for (const name of Object.keys(added)) totals[name] = (totals[name] ?? 0) + added[name];
    if (totals.seeds % 250 === 0 && totals.seeds < seeds) console.log(JSON.stringify(totals));
  }
} finally {
  await backend.close();
  await postgres.remove();
}
console.log(JSON.stringify(totals));
process.exitCode = totals.failed > 0 || isInterrupted ? 1 : 0;
