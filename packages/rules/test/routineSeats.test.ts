import fc from "fast-check";
import { expect, test } from "vitest";

import { routineSeats } from "..";

const assigneeIds = ["ana", "ben", "cleo"];

const takers = (mode, covers, available, inHours = assigneeIds) =>
  routineSeats({ mode, assigneeIds }, covers, {
    isAvailable: (id) => available.includes(id),
    isInHerHours: (id) => inHours.includes(id),
  }).map(({ candidates }) => candidates[0]);

test("an item goes to the first at work then, or else the first available, or to each", () => {
  expect(takers("first", [], ["ben", "cleo"], ["ana", "cleo"])).toEqual(["cleo"]);
  expect(takers("first", [], ["ben", "cleo"], [])).toEqual(["ben"]);
  expect(takers("first", [], [])).toEqual([undefined]);
  expect(takers("each", [], ["ben", "cleo"])).toEqual([undefined, "ben", "cleo"]);
});

test("a cover has just what she would have had, and nothing once she is back", () => {
  const some = fc.subarray(assigneeIds);
  const modes = fc.constantFrom("first", "each");
  fc.assert(
    fc.property(modes, fc.constantFrom(...assigneeIds), some, some, (mode, her, there, inHours) => {
      const covers = [{ userId: "dora", forUserId: her, yieldsTo: [her] }];
      const others = there.filter((id) => id !== her);
      const usual = takers(mode, [], [her, ...others], inHours);
      expect(takers(mode, covers, [her, ...others], inHours)).toEqual(usual);
      expect(takers(mode, covers, others, inHours)).toEqual(
        usual.map((id) => (id === her ? "dora" : id)),
      );
    }),
    { seed: 22, numRuns: 200 },
  );
});
