import { expect, test } from "vitest";

import { describeRule } from "../../apps/mobile/src/components/common/plan/describeRule";
import { mergeEdits } from "../../apps/mobile/src/components/routines/mergeEdits";

const item = (id, fields = {}) => ({ id, title: id, points: 10, ...fields });

test("two managers' edits of one routine are both kept", () => {
  const opened = {
    name: "Rooms",
    mode: "first",
    items: ["a", "b", "c", "d"].map((id) => item(id)),
  };
  const mine = {
    ...opened,
    name: "Mine",
    items: [item("a", { title: "A" }), item("c"), item("d", { points: 1 }), item("myNew")],
  };
  const theirs = {
    name: "Theirs",
    mode: "each",
    items: [item("a", { points: 5 }), item("b"), item("theirNew")],
  };
  expect(mergeEdits({ opened, mine, theirs })).toEqual({
    name: "Mine",
    mode: "each",
    items: [
      item("a", { title: "A", points: 5 }),
      item("d", { points: 1 }),
      item("myNew"),
      item("theirNew"),
    ],
  });
});

test("an edit whose answer was lost adds nothing twice", () => {
  const mine = { items: [item("a"), item("new")] };
  expect(mergeEdits({ opened: { items: [item("a")] }, mine, theirs: mine })).toEqual(mine);
});

test.each([
  [{ weekdays: [1, 2, 3, 4, 5, 6, 7] }, "Every day"],
  [{ weekdays: [1, 2, 3, 4, 5] }, "Every Monday to Friday"],
  [{ weekdays: [1, 3, 7] }, "Every Monday, Wednesday and Sunday"],
  [{ weekdays: [4], everyWeeks: 2 }, "Every 2 weeks on Thursday"],
  [{ monthDay: 28 }, "Monthly on day 28"],
  [{ monthDay: 30 }, "Monthly on day 30, or the last day of a shorter month"],
])("%j reads %j", (repeat, words) => {
  expect(describeRule({ repeat, from: "2027-01-01" }, "2027-01-06")).toBe(words);
});
