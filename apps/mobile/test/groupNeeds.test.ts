import { groupNeeds } from "../src/components/today/groupNeeds";

const counts = { problems: 2, toCheck: 2, flagged: 2, toHandOn: 2, missed: 2 };

test("a group's line leaves out problems in repair, and work that the reader may not settle", () => {
  const own = { id: "own", groupId: "north" };
  const tasks = [own, { id: "other", groupId: "north" }];
  const board = {
    groups: ["north", "south", null].map((groupId) => ({ groupId, ...counts })),
    problems: [
      { groupId: "north", isInRepair: true },
      { groupId: "north", isInRepair: false },
      { isInRepair: true },
    ],
    toCheck: tasks,
    leftToOthers: [own.id],
    flagged: tasks,
    leftWithAway: tasks,
    missed: tasks,
  };

  expect(groupNeeds(board, (task) => task !== own)).toEqual([
    { groupId: "north", problems: 1, toCheck: 1, flagged: 1, toHandOn: 1, missed: 1 },
    { groupId: "south", ...counts },
    { groupId: null, ...counts, problems: 1 },
  ]);
});
