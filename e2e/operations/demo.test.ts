import { EMPLOYEES, MANAGER } from "@shiftpoints/backend/demo/cast";
import {
  addDays,
  badReadings,
  dateAt,
  instantAt,
  photoIdsOf,
  STEP_KINDS,
  startDateOf,
} from "@shiftpoints/rules";
import { expect, test, vi } from "vitest";

import { DEMO_PASSWORD, startTestServer } from "../setup";

vi.setConfig({ testTimeout: 600_000 });

const signIn = (server, email) =>
  server.ok(null, "POST /auth/sign-in", { email, password: DEMO_PASSWORD });

const signInAll = (server) =>
  Promise.all([MANAGER, ...EMPLOYEES].map(({ email }) => signIn(server, email)));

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
  const idOf = (name) => members.find(({ displayName }) => displayName === `${name} Demo`).userId;
  expect(tomorrowOf("Cuarto piso").assigneeIds).toEqual([idOf("Dora")]);
  expect(tomorrowOf("Laundry").assigneeIds).toEqual([]);
  const { tasks } = await server.ok(maria, `GET /days/2027-01-06?userId=${idOf("Kofi")}`);
  expect(tasks.filter((task) => task.flag)).toHaveLength(1);
});

/** Whom the README tells each reader to sign in as, and some of the words that she must meet. */
const READERS = [
  {
    language: "en",
    employee: "ana@example.com",
    lead: "emil@example.com",
    photoStep: "The made bed",
    fridge: "Pantry fridge",
    tooWarm: "I moved the milk",
    sentBack: "A pillow is missing.",
    list: "Common areas",
  },
  {
    language: "es",
    employee: "dora@example.com",
    lead: "flor@example.com",
    photoStep: "La cama tendida",
    fridge: "Refrigerador de la despensa",
    tooWarm: "Llevé la leche",
    sentBack: "Falta una almohada.",
    list: "Áreas comunes",
  },
];

function stateOf({ wasRepaired, isInRepair }) {
  if (wasRepaired) return "fixed";
  return isInRepair ? "in repair" : "open";
}

/** Gives every text that people typed and that she reads. */
async function expectEveryPartForEmployee(server, reader, { now, yesterday, today }) {
  const her = await signIn(server, reader.employee);
  expect(her.user.language).toBe(reader.language);
  const days = await Promise.all(
    [yesterday, today].map((date) => server.ok(her, `GET /days/${date}`)),
  );
  const tasks = days.flatMap((day) => day.tasks);
  const open = days[1].tasks.filter((task) => task.status === "assigned");

  const stepsToTry = open.flatMap((task) => task.steps ?? []);
  expect(new Set(stepsToTry.map((step) => step.kind))).toEqual(new Set(STEP_KINDS));
  expect(stepsToTry.map((step) => step.label)).toEqual(
    expect.arrayContaining([reader.photoStep, reader.fridge]),
  );
  const startsLater = (task) => instantAt(startDateOf(task), task.start, server.timeZone) > now;
  expect(open.some((task) => task.notBefore && startsLater(task))).toBe(true);

  const tooWarm = tasks.filter((task) => task.steps && badReadings(task).length > 0);
  expect(tooWarm).toMatchObject([
    { date: yesterday, note: expect.stringContaining(reader.tooWarm) },
  ]);

  const rooms = tasks.filter((task) => task.needsCheck && task.completedAt);
  expect(rooms.map((room) => room.check?.passed ?? "waits")).toEqual([
    true,
    true,
    "waits",
    "waits",
  ]);
  expect(tasks.filter((task) => task.check?.passed === false)).toMatchObject([
    { status: "assigned", check: { note: reader.sentBack } },
  ]);

  const { problems } = await server.ok(her, "GET /problems");
  expect(problems.map(stateOf).sort()).toEqual(["fixed", "in repair", "open"]);

  const photoIds = [
    ...rooms.flatMap((room) => photoIdsOf(room.results)),
    ...problems.flatMap((problem) => problem.photoIds),
  ];
  expect(photoIds).toHaveLength(5);
  for (const id of photoIds) await server.ok(her, `GET /task-photos/${id}`);

  const shared = await server.ok(her, "GET /shared-tasks");
  expect(shared.lists).toMatchObject([{ name: reader.list }]);
  expect(shared.tasks).not.toEqual([]);
  expect(shared.done.some(({ userId }) => userId !== her.user.id)).toBe(true);

  return [
    ...[...tasks, ...shared.tasks].flatMap((task) => [
      task.title,
      task.description,
      task.typeName,
      task.note,
    ]),
    ...tasks.flatMap((task) => task.steps ?? []).map((step) => step.label),
    ...problems.map((problem) => problem.text),
  ].filter(Boolean);
}

async function expectEveryPartForLead(server, reader, { yesterday, today }) {
  const lead = await signIn(server, reader.lead);
  expect(lead.user.language).toBe(reader.language);

  const board = await server.ok(lead, "GET /board");
  expect(board.groups).toHaveLength(2);
  expect(board.problems.map(stateOf).sort()).toEqual(["in repair", "open"]);
  expect(board.toCheck).toHaveLength(2);
  expect(board.leftToOthers).toEqual([]);
  expect(board.flagged).toHaveLength(1);
  expect(board.lists).toMatchObject([
    { name: reader.list, state: "running", completed: 2, total: 4 },
  ]);

  const { members } = await server.ok(lead, "GET /team");
  expect(members.filter((member) => member.groupIds.length === 2)).toHaveLength(1);

  const range = `from=${yesterday}&to=${today}`;
  const report = await server.ok(lead, `GET /reports/team?${range}`);
  expect(report.total).toMatchObject({ sentBack: 1, shared: { completed: 6, missed: 0 } });
  const log = String(await server.ok(lead, `GET /reports/log.html?${range}`));
  for (const part of [reader.fridge, reader.tooWarm, "data:image/jpeg"])
    expect(log).toContain(part);
}

test.for([
  ["just after midnight on a Monday", "Pacific/Kiritimati", "2027-01-03T10:00:30Z", true],
  ["at noon on a Thursday", "Asia/Kathmandu", "2027-01-07T06:15:00Z", false],
  ["late on the Sunday that clocks change", "America/New_York", "2027-03-15T03:50:00Z", true],
])(
  "made %s, it shows every part in both languages, on a normal day",
  async ([, timeZone, instant, embedded]) => {
    const now = Date.parse(instant);
    const server = await startTestServer({ demo: { days: 3 }, timeZone, now, embedded });
    const everyone = await signInAll(server);
    for (const person of everyone) {
      const { counted, completed } = await server.ok(person, "GET /stats?period=today");
      expect(counted).toBeGreaterThan(completed);
    }

    const today = dateAt(now, timeZone);
    const present = { now, today, yesterday: addDays(today, -1) };
    const texts = {};
    for (const reader of READERS) {
      texts[reader.language] = await expectEveryPartForEmployee(server, reader, present);
      await expectEveryPartForLead(server, reader, present);
    }
    // That type has the same name in both languages.
    expect(texts.es.filter((text) => text !== "General" && texts.en.includes(text))).toEqual([]);

    const board = await server.ok(everyone[0], "GET /board");
    expect(board.problems.filter((problem) => !problem.isInRepair)).toHaveLength(READERS.length);
    expect(board.flagged).toHaveLength(READERS.length);
    expect(board.leftWithAway).toEqual([]);
  },
);
