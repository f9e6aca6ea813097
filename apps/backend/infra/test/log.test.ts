import { spawn } from "node:child_process";
import { once } from "node:events";
import { closeSync, existsSync, openSync } from "node:fs";

import { expect, onTestFinished, test } from "vitest";

const LOG = new URL("../log.ts", import.meta.url);

/** Logs 10 MB, and then says on standard error how much of it is still held in memory. */
async function unwrittenBytes(stdout) {
  const program = `
    import { setTimeout } from "node:timers/promises";
    import { createLogger } from "${LOG}";
    const logger = createLogger("info");
    for (let count = 0; count < 20; count++) {
      logger.info("x".repeat(500_000));
      await setTimeout(110);
    }
    console.error(String(process.stdout.writableLength));`;
  const args = ["--import", "tsx", "--input-type=module", "--eval", program];
  const child = spawn(process.execPath, args, { stdio: ["ignore", stdout, "pipe"] });
  onTestFinished(() => child.kill());
  const [said] = await once(child.stderr, "data");
  return Number(String(said));
}

test("a log that nobody reads neither stops the process nor fills its memory", async () => {
  expect(await unwrittenBytes("pipe")).toBeLessThan(2 * 2 ** 20);
});

test.runIf(existsSync("/dev/full"))("a log on a full disk does not end the process", async () => {
  const full = openSync("/dev/full", "w");
  onTestFinished(() => closeSync(full));
  expect(await unwrittenBytes(full)).toBeLessThan(2 * 2 ** 20);
});
