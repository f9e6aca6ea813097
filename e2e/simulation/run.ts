import cluster from "node:cluster";
import { once } from "node:events";
import { availableParallelism } from "node:os";
import { parseArgs } from "node:util";

import { startPostgres } from "../../apps/backend/test/postgres";
import { createTestBackend } from "../../apps/backend/test/testBackend";
import { simulateLists } from "./random/lists/simulateLists";
import { asksForProof, simulate } from "./random/simulate";

const { values } = parseArgs({
  options: {
    seeds: { type: "string", default: "1000" },
    from: { type: "string", default: "1" },
    jobs: { type: "string", default: String(availableParallelism()) },
    proof: { type: "boolean", default: false },
    lists: { type: "boolean", default: false },
    trace: { type: "boolean", default: false },
  },
});
const [seeds, from, jobs] = [values.seeds, values.from, values.jobs].map(Number);
if (![seeds, from, jobs].every((number) => Number.isInteger(number) && number > 0)) {
  console.error(
    "Usage: run.ts [--seeds 1000] [--from 1] [--jobs <cores>] [--proof | --lists] [--trace]",
  );
  process.exit(2);
}

function chosenSeeds() {
  const chosen: number[] = [];
  for (let seed = from; chosen.length < seeds; seed++) {
    if (!values.proof || asksForProof(seed)) chosen.push(seed);
  }
  return chosen;
}

/** Each job is a process, since a run takes over its process's clock and timers. */
async function runShareOfSeeds({ JOB, JOB_DATABASE_URL }) {
  // Thousands of requests fail on purpose, and nobody reads their stacks.
  Error.stackTraceLimit = 0;
  const backend = await createTestBackend({ databaseUrl: JOB_DATABASE_URL });
  for (const seed of chosenSeeds().filter((_, index) => index % jobs === Number(JOB))) {
    process.send(await (values.lists ? simulateLists : simulate)(backend, seed));
  }
  await backend.close();
  process.disconnect();
}

async function runAllSeeds() {
  const totals = { seeds: 0, failed: 0 };
  function report({ seed, trace, counts, fault }) {
    if (values.trace) console.log(trace.join("\n"));
    if (fault) console.log(`Seed ${seed}: ${fault}`);
    const added = { seeds: 1, failed: fault ? 1 : 0, ...counts };
    for (const name of Object.keys(added)) totals[name] = (totals[name] ?? 0) + added[name];
    if (totals.seeds % 1000 === 0 && totals.seeds < seeds) console.log(JSON.stringify(totals));
  }

  const postgres = await startPostgres({ settings: ["synchronous_commit = off", "jit = off"] });
  const workers = [];
  for (const signal of ["SIGINT", "SIGTERM"]) {
    process.once(signal, () => {
      for (const worker of workers) worker.kill();
    });
  }
  try {
    const endings = [];
    for (let job = 0; job < Math.min(jobs, seeds); job++) {
      const worker = cluster.fork({ JOB: job, JOB_DATABASE_URL: await postgres.createDatabase() });
      workers.push(worker.on("message", report));
      endings.push(once(worker, "disconnect"));
    }
    await Promise.all(endings);
  } finally {
    await postgres.remove();
  }
  console.log(JSON.stringify(totals));
  process.exitCode = totals.failed === 0 && totals.seeds === seeds ? 0 : 1;
}

await (cluster.isPrimary ? runAllSeeds() : runShareOfSeeds(process.env));
