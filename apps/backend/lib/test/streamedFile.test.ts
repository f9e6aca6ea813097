import { setImmediate } from "node:timers/promises";

import { ROUTES } from "@shiftpoints/contract";
import { expect, test } from "vitest";

import { answerResponse } from "../response";

test("a file is made no faster than it is read", async () => {
  const piece = "x".repeat(20_000);
  let made = 0;
  async function* pieces() {
    for (; made < 500; made++) yield piece;
  }
  const file = { name: "log.html", pieces: pieces() };
  const response = answerResponse(undefined, ROUTES["GET /reports/log.html"], file, {});

  for (let turn = 0; turn < 50; turn++) await setImmediate();
  expect(made).toBeLessThan(10);
  expect((await response.arrayBuffer()).byteLength).toBe(500 * piece.length);
});
