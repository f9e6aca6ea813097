import { expect, test } from "vitest";

import { createReaderPool } from "../reader/readerPool";

const program = new URL("greedyReader.js", import.meta.url);
const poolOf = (mostSeconds) => createReaderPool({ program, mostSeconds, mostMegabytes: 90 });
const refusalFor = (what) => ({ status: 400, message: expect.stringContaining(`much ${what}`) });

test("a reader that takes too much memory of any kind is ended, and the next file is read", async () => {
  const read = poolOf(150);
  for (const does of ["fill buffers", "fill the heap"]) {
    const pid = await read("hotel", { does: "nothing" });
    await expect(read("hotel", { does })).rejects.toMatchObject(refusalFor("memory"));
    expect(() => process.kill(pid, 0)).toThrow("ESRCH");
  }
});

test("a file that takes too long is refused", async () => {
  await expect(poolOf(0.05)("hotel", { does: "hang" })).rejects.toMatchObject(refusalFor("time"));
});

test("a company's files wait for each other, and another company's do not", async () => {
  const read = poolOf(150);
  const pid = await read("hotel", { does: "nothing" });
  let settled = 0;
  const own = Promise.allSettled(
    ["hang", "throw", "nothing", "nothing"].map((does) =>
      read("hotel", { does }).finally(() => settled++),
    ),
  );

  await expect(read("hotel", { does: "nothing" })).rejects.toMatchObject({ status: 429 });
  expect(await read("café", { does: "nothing" })).not.toBe(pid);
  expect(settled).toBe(0);

  process.kill(pid, "SIGKILL");
  expect(await own).toMatchObject([
    { status: "rejected" },
    { reason: { name: "TypeError", message: "A fault of ours" } },
    { status: "fulfilled" },
    { status: "fulfilled" },
  ]);
});
