import { pino } from "pino";

/** Lines leave together, so that a busy server does not pay for a write with each request. */
const WRITE_EVERY_MS = 100;
/** Lines are dropped while this much is waiting for whatever reads standard output. */
const MOST_UNREAD_BYTES = 1024 * 1024;

const ignore = () => undefined;

let unwritten = "";

function flush() {
  if (unwritten && process.stdout.writableLength < MOST_UNREAD_BYTES)
    process.stdout.write(unwritten);
  unwritten = "";
}

function write(line: string) {
  if (!unwritten) setTimeout(flush, WRITE_EVERY_MS);
  unwritten += line;
}

/**
 * JSON lines on standard output. Pino's own destination would stop the server while a pipe is
 * full, and end it when the disk is.
 */
export function createLogger(level: string) {
  // A process that starts several servers still gets one listener of each.
  process.stdout.off("error", ignore).on("error", ignore);
  process.off("exit", flush).on("exit", flush);
  return pino({ level }, { write });
}
