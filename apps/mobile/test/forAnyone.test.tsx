import { DAY_MS } from "@shiftpoints/rules";
import { screen, waitFor } from "@testing-library/react-native";

import { backend, completeTask, press, restartApp, startAsEmployee } from "./setup";
import { setAirplaneMode } from "./setup/system";
import { tray } from "./setup/systemTray";

/** Ana and Ben share a closing list, today and on Friday. */
async function startOnList() {
  const { manager, ana } = await startAsEmployee();
  const ben = await backend.hire(manager, "Ben");
  const size = { typeId: manager.taskTypes[0].id, start: "22:00", durationMin: 10, points: 10 };
  await backend.ok(manager, "POST /routines", {
    name: "Closing",
    mode: "anyone",
    assigneeIds: [ana.userId, ben.userId],
    repeat: { weekdays: [3, 5] },
    from: "2027-01-06",
    items: ["Bins", "Floor"].map((title) => ({ title, ...size })),
  });
  await restartApp();
  await screen.findByText("For anyone");
  return { manager, ana, ben };
}

test("she ticks two shared tasks offline, keeps one, and is told who was first at the other", async () => {
  const { ana, ben } = await startOnList();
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

  await press(/^Bins, Done by Ben, /);
  await screen.findByRole("heading", { name: "Bins" });
  expect(screen.queryByRole("button", { name: "Mark complete" })).toBeNull();
});

test("her morning reminder does not say that there is nothing to do", async () => {
  const { manager, ana } = await startOnList();
  const shifts = [{ weekday: 5, start: "15:00", end: "23:00" }];
  await backend.ok(manager, "PUT /shifts", { userId: ana.userId, shifts });
  await restartApp();

  await waitFor(() =>
    expect([...tray.scheduled.values()][0]?.content.body).toMatch(/No assigned tasks to do$/),
  );
});

test("offline for longer than her lists reach, Week says that they may be missing", async () => {
  await startOnList();
  await setAirplaneMode(true);
  const realNow = Date.now;
  const clock = jest.spyOn(Date, "now").mockImplementation(() => realNow() + 2 * DAY_MS);
  try {
    await restartApp();
    await screen.findByText(/^These lists couldn't be refreshed/);
    expect(screen.queryByText("No tasks this week.")).toBeNull();
  } finally {
    clock.mockRestore();
  }
});
