import { EMPLOYEES, MANAGER } from "@shiftpoints/backend/demo/cast";
import { expect, test, vi } from "vitest";

import { DEMO_PASSWORD, startTestServer } from "../setup";

vi.setConfig({ testTimeout: 600_000 });

async function signInAll(server) {
  const signIn = ({ email }) =>
    server.ok(null, "POST /auth/sign-in", { email, password: DEMO_PASSWORD });
  return Promise.all([MANAGER, ...EMPLOYEES].map(signIn));
}

test("the demo company has six months of varied history, work today and work planned", async () => {
  const server = await startTestServer({ demo: true, timeZone: "Europe/Lisbon" });
  const [maria, ana] = await signInAll(server);

  const stats = await server.ok(ana, "GET /stats?period=all");
  expect(stats.from).toBe("2026-07-07");
  expect(stats.byType.length).toBeGreaterThanOrEqual(4);
  expect(new Set(stats.series.map((bucket) => bucket.completionRate)).size).toBeGreaterThan(3);
  const { badges, recentTasks } = await server.ok(ana, "GET /me/profile");
  expect(badges.filter((badge) => badge.earnedAt).length).toBeGreaterThan(2);
  expect(recentTasks.some((task) => task.note)).toBe(true);

  const lastWeek = await server.ok(ana, "GET /week?start=2026-12-28");
  const thisWeek = await server.ok(ana, "GET /week");
  const statuses = (...days) =>
    new Set(days.flatMap((day) => day.tasks.map((task) => task.status)));
  expect(statuses(...lastWeek.days, ...thisWeek.days).size).toBe(3);
  expect(statuses(thisWeek.days[2])).toContain("assigned");
  expect(statuses(thisWeek.days[3])).toEqual(new Set(["assigned"]));

  const { members } = await server.ok(maria, "GET /team");
  expect(members.flatMap((member) => member.shifts)).toContainEqual(
    expect.objectContaining({ start: "22:00", end: "06:00" }),
  );

  expect(members).toHaveLength(12);
  expect(thisWeek.days[3].tasks.every((task) => task.routineId)).toBe(true);
  const { routines } = await server.ok(maria, "GET /routines");
  const tomorrowOf = (name) => routines.find((routine) => routine.name === name).nextDates[1];
  const emil = members.find(({ displayName }) => displayName === "Emil Demo");
  expect(tomorrowOf("Second floor").assigneeIds).toEqual([emil.userId]);
  expect(tomorrowOf("Laundry").assigneeIds).toEqual([]);
  const { tasks } = await server.ok(maria, `GET /days/2027-01-06?userId=${emil.userId}`);
  expect(tasks.filter((task) => task.flag)).toHaveLength(1);
});

test.for([
  ["just after midnight on a Monday", "Pacific/Kiritimati", "2027-01-03T10:00:30Z"],
  ["late on the Sunday that clocks change", "America/New_York", "2027-03-15T03:50:00Z"],
])("made %s, it still gives everyone an open task today", async ([, timeZone, now]) => {
  const server = await startTestServer({ demo: { days: 3 }, timeZone, now, embedded: true });
  for (const person of await signInAll(server)) {
    const { counted, completed } = await server.ok(person, "GET /stats?period=today");
    expect(counted).toBeGreaterThan(completed);
  }
});
