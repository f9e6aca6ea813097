import { expect, test } from "vitest";

import { inSlice } from "../slices";
import { createTurns } from "../turns";

test("work waits only for its own key, and past the limit is refused until there is room", async () => {
  const inTurn = createTurns({ mostInHandForOneKey: 2 });
  const done = [];
  let fail: (error: Error) => void;
  const held = new Promise((_, reject) => {
    fail = reject;
  });
  const first = inTurn("hotel", () => held);
  const second = inTurn("hotel", async () => done.push("hotel"));

  await expect(inTurn("hotel", async () => {})).rejects.toMatchObject({ status: 429 });
  await inTurn("café", async () => done.push("café"));
  expect(done).toEqual(["café"]);

  fail(new Error("lost"));
  await expect(first).rejects.toThrow("lost");
  await Promise.all([second, inTurn("hotel", async () => done.push("again"))]);
  expect(done).toEqual(["café", "hotel", "again"]);
});

test("where one runs at a time, keys alternate, and only so much is in hand", async () => {
  const inTurn = createTurns({ mostRunning: 1, mostInHand: 4 });
  const log = [];
  const work = (key) =>
    inTurn(key, async () => {
      log.push(key);
      await new Promise(setImmediate);
      log.push(key);
    });
  const taken = ["a", "a", "a", "b"].map(work);

  await expect(work("c")).rejects.toMatchObject({ status: 429 });
  await Promise.all(taken);
  await work("c");
  expect(log.join("")).toBe("aabbaaaacc");
});

test("two long pieces of work alternate, one slice at a time", async () => {
  const log = [];
  async function work(name) {
    for (const _ of [1, 2]) {
      await inSlice(async () => {
        log.push(name);
        await new Promise(setImmediate);
        log.push(name);
      });
    }
  }
  await Promise.all([work("a"), work("b")]);
  expect(log.join("")).toBe("aabbaabb");
});
