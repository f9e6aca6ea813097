import { pino } from "pino";

/** Lines are dropped while this much is waiting for whatever reads standard output. */
const MOST_UNREAD_BYTES = 1024 * 1024;

const { stdout } = process;
const ignore = () => undefined;

// Pino's own destination stops the server while a pipe is full, and ends it when the disk is.
function write(line: string) {
  if (stdout.writableLength > MOST_UNREAD_BYTES) return;
  if (!stdout.writableCorked) {
    // The lines of one turn of the event loop leave in one write.
    stdout.cork();
    setImmediate(() => stdout.uncork());
  }
  stdout.write(line);
}

/** JSON lines on standard output. A log that cannot be written never holds up a request. */
export function createLogger(level: string) {
  stdout.off("error", ignore).on("error", ignore);
  return pino({ level }, { write });
}
