import { once } from "node:events";
import { Worker } from "node:worker_threads";

import { ApiError } from "../../../lib/apiError";

type Outcome<Result> =
  | { result: Result }
  | { refusal: Pick<ApiError, "status" | "code" | "phrases" | "details"> }
  | { fault: unknown };

/** A reader is spent when it still holds memory that would count against the next file. */
export type Answer<Result> = Outcome<Result> & { isSpent: boolean };

/** An error loses its class and its fields on the way to another process. */
function failure(error: unknown): Outcome<never> {
  if (!(error instanceof ApiError)) return { fault: error };
  const { status, code, phrases, details } = error;
  return { refusal: { status, code, phrases, details } };
}

/** The inside of a process that `openReader` started. */
export async function answerJobs<Job, Result>(read: (job: Job) => Promise<Result>) {
  const allowedBytes = Number(process.argv[2]) * 1024 * 1024;
  const restingBytes = process.memoryUsage.rss();
  const watch = new Worker(new URL("watchReader.js", import.meta.url), {
    workerData: { mostBytes: restingBytes + allowedBytes, serverPid: process.ppid },
  });
  await once(watch, "online");
  watch.unref();

  // These reach the server's whole group. It finishes its requests, and this process ends with it.
  for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, () => {});

  process.on("message", async (job) => {
    const outcome = await read(job as Job).then((result) => ({ result }), failure);
    const isSpent = process.memoryUsage.rss() > restingBytes + allowedBytes / 3;
    process.send?.({ ...outcome, isSpent } satisfies Answer<Result>);
  });
  process.send?.("ready");
}
