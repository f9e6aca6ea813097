import { fork } from "node:child_process";
import { once } from "node:events";

import { ApiError, invalidField } from "../../../lib/apiError";
import type { Answer } from "./answerJobs";

export type ReaderSettings = {
  /** A program that calls `answerJobs`. */
  program: URL;
  mostSeconds: number;
  /** On top of what the program takes at rest. */
  mostMegabytes: number;
};

export type Reader<Job, Result> = {
  /** One job at a time. */
  read: (job: Job) => Promise<Result>;
  isOpen: () => boolean;
  close: () => void;
};

const takesTooMuch = (what: "Time" | "Memory") =>
  invalidField("body", `importFault.tooMuch${what}`);

/**
 * Starts a process that reads files. A thread would not do: its limits leave out buffers, and one
 * large allocation in it can end the whole server.
 */
export async function openReader<Job extends object, Result>({
  program,
  mostSeconds,
  mostMegabytes,
}: ReaderSettings): Promise<Reader<Job, Result>> {
  const child = fork(program, [String(mostMegabytes)], {
    // A small heap is swept early, so that little garbage counts against a file.
    execArgv: [`--max-old-space-size=${2 * mostMegabytes}`, "--max-semi-space-size=4"],
    // It gets none of the server's secrets, nor its zone.
    env: { TZ: "UTC" },
    serialization: "advanced",
    stdio: ["ignore", "ignore", "inherit", "ipc"],
  });
  const ended = new AbortController();

  function close(reason?: unknown) {
    ended.abort(reason);
    child.kill("SIGKILL");
  }
  child.on("error", close);
  child.on("exit", (status, signal) => {
    // Its own watch kills it, and V8 aborts when the heap is full.
    const isOutOfMemory = signal === "SIGKILL" || signal === "SIGABRT";
    close(
      isOutOfMemory ? takesTooMuch("Memory") : new Error(`A reader ended: ${signal ?? status}`),
    );
  });

  async function nextMessage() {
    const { signal } = ended;
    const [message] = await once(child, "message", { signal }).catch(() => {
      throw signal.reason;
    });
    return message;
  }

  async function read(job: Job) {
    child.send(job);
    const deadline = setTimeout(() => close(takesTooMuch("Time")), mostSeconds * 1000);
    const answer: Answer<Result> = await nextMessage().finally(() => clearTimeout(deadline));
    if (answer.isSpent) close();
    if ("result" in answer) return answer.result;
    if ("fault" in answer) throw answer.fault;
    const { status, code, phrases, details } = answer.refusal;
    throw new ApiError(status, code, phrases, details);
  }

  await nextMessage();
  // A reader at rest must not keep the server from ending.
  child.unref();
  child.channel?.unref();
  return { read, close, isOpen: () => !ended.signal.aborted };
}
