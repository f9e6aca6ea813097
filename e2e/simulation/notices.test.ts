import { expect, test } from "vitest";

import { noticesOfPushes } from "../../apps/mobile/src/notifications/pushNotices";

const newTask = { kind: "newTask", about: "newTask", tasks: [{ id: "a", date: "2027-01-06" }] };
const shifts = { kind: "newTask", about: "shiftChanged", tasks: [] };

test.each([
  [[newTask, shifts], "1 new task, your shifts changed"],
  [[shifts, shifts], "Your shifts changed"],
])("pushes that arrive together have one sentence for a title (%#)", (pushes, title) => {
  expect(noticesOfPushes(pushes)).toMatchObject([{ title, target: { screen: "Week" } }]);
});
