import { screen } from "@testing-library/react-native";

import { backend, completeTask, press, restartApp, startAsEmployee } from "./setup";
import { setAirplaneMode } from "./setup/system";

test("she ticks two shared tasks offline, keeps one, and is told who was first at the other", async () => {
  const { manager, ana } = await startAsEmployee();
  const ben = await backend.hire(manager, "Ben");
  const size = { typeId: manager.taskTypes[0].id, start: "22:00", durationMin: 10, points: 10 };
  await backend.ok(manager, "POST /routines", {
    name: "Closing",
    mode: "anyone",
    assigneeIds: [ana.userId, ben.userId],
    repeat: { weekdays: [3] },
    from: "2027-01-06",
    items: ["Bins", "Floor"].map((title) => ({ title, ...size })),
  });
  await restartApp();
  await screen.findByText("For anyone");
  expect(screen.queryByText("No tasks this week.")).toBeNull();

  await setAirplaneMode(true);
  await completeTask("Bins", "Both were full");
  await press("Next task: Floor");
  await press("Mark complete");
  await press("Confirm");
  await screen.findByText("Completed");
  await restartApp();
  expect(await screen.findAllByText(/^Done by you, /)).toHaveLength(2);
  expect(screen.getByText("20 points")).toBeOnTheScreen();

  const { tasks } = await backend.ok(ben, "GET /shared-tasks");
  await backend.complete(ben, tasks[0]);
  await setAirplaneMode(false);
  await screen.findByText("Ben got there first.");
  await screen.findByRole("button", { name: /^Bins, Done by Ben, / });
  expect(screen.getByText("10 points")).toBeOnTheScreen();
  expect((await backend.ok(ana, "GET /me/profile")).totalPoints).toBe(10);
});
