import { writeFile } from "node:fs/promises";

import { DAY_MS } from "@shiftpoints/rules";

import { createTestBackend } from "../../apps/backend/test/testBackend";
import {
  allProblemsResource,
  boardResource,
  groupsResource,
  reportResource,
  rotaResource,
} from "../../apps/mobile/src/data/browse/resources";
import {
  prefsResource,
  profileResource,
  statsResource,
} from "../../apps/mobile/src/data/own/resources";
import { weekResource } from "../../apps/mobile/src/data/weeks/week";
import { taskTypesResource } from "../../apps/mobile/src/data/writes/taskTypes";
import { teamResource } from "../../apps/mobile/src/data/writes/team";
import { version } from "../../package.json";
import { createPhone } from "./rig/phone";
import { idle } from "./rig/time";
import { createWorld } from "./rig/world";

// Run once for each release, with `npx tsx e2e/simulation/makeFixture.ts`. It saves what the app
// leaves on an employee's phone and a manager's, for every later release to open.
const [MONDAY, TUESDAY, TODAY, THURSDAY] = [4, 5, 6, 7].map((day) => `2027-01-0${day}`);
const STEPS = [
  { id: "lights", kind: "check", label: "Lights off" },
  { id: "fridge", kind: "number", label: "Fridge", unit: "°C", min: 0, max: 5 },
  { id: "shelf", kind: "photo", label: "Shelf" },
];

const backend = await createTestBackend();
const world = await createWorld(backend, { now: `${MONDAY}T09:00:00Z` });
const { maria, ana, ben, ok } = world;

async function workUntilToday() {
  const group = await ok(maria, "POST /groups", {
    name: "North",
    memberIds: [ana.userId, ben.userId],
    leadIds: [ben.userId],
  });
  const shifts = [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: "08:00", end: "16:00" }));
  await ok(maria, "PUT /shifts", { userId: ana.userId, shifts });
  const assign = (title, date, start, steps?) => world.assign(ana, { title, date, start, steps });
  const tasks = {
    lobby: await assign("Lobby", MONDAY, "09:00"),
    stairs: await assign("Stairs", MONDAY, "10:00"),
    windows: await assign("Windows", TUESDAY, "09:00"),
    room101: await assign("Room 101", TODAY, "09:00", STEPS),
    room102: await assign("Room 102", TODAY, "10:00", STEPS),
    laundry: await assign("Laundry", THURSDAY, "09:00"),
  };
  await ok(ana, `POST /tasks/${tasks.lobby.id}/complete`, { note: "Polished" });

  await world.time.sleep(2 * DAY_MS);
  await ok(maria, `POST /tasks/${tasks.stairs.id}/reopen`);
  await ok(ana, `POST /tasks/${tasks.windows.id}/flag`, { reason: "broken" });
  const size = { typeId: maria.taskTypes[0].id, start: "15:00", durationMin: 10, points: 10 };
  await ok(maria, "POST /routines", {
    name: "Closing",
    groupId: group.id,
    mode: "anyone",
    repeat: { weekdays: [3] },
    from: TODAY,
    until: TODAY,
    items: ["Bins", "Till"].map((title) => ({ title, ...size })),
  });
  const bins = (await ok(ben, "GET /shared-tasks")).tasks.find(({ title }) => title === "Bins");
  await ok(ben, `POST /tasks/${bins.id}/complete`);
  return { group, ...tasks };
}

async function signedIn(person) {
  const phone = createPhone(world);
  await phone.restart();
  await phone.signIn(person);
  const own = [prefsResource, profileResource, statsResource];
  await Promise.all([...own.map(phone.workspace.own.ensure), phone.network.settle()]);
  return phone;
}

async function employeesPhone({ stairs, room101, room102, laundry }) {
  const phone = await signedIn(ana);
  await ok(maria, `PATCH /tasks/${laundry.id}`, { start: "14:00" });
  await Promise.all([phone.workspace.pullWeek({ start: MONDAY }), phone.network.settle()]);

  await phone.setOnline(false);
  const [lights, fridge, shelf] = STEPS;
  for (const room of [room101, room102]) {
    await phone.answer(room, fridge, { typed: "3,5" });
    await phone.takePhoto(room, shelf);
  }
  await phone.answer(room101, lights, { done: true });
  await phone.complete(room101, "Towels changed");
  await phone.workspace.flag(phone.shows.task(stairs), "broken", "No light");
  await phone.typeProblem("The lift is stuck");
  await phone.takePhoto();
  await phone.reportProblem();
  await phone.workspace.account.drafts.write(room102.id, "Guest asked", room102.title);
  await phone.typeProblem("The tap", room102);
  return phone;
}

async function managersPhone({ group }) {
  const phone = await signedIn(maria);
  const resources = [
    teamResource,
    taskTypesResource,
    groupsResource,
    allProblemsResource(),
    weekResource(TODAY, ana.userId),
    boardResource(TODAY),
    boardResource(TODAY, group.id),
    rotaResource(TODAY),
    reportResource({ from: MONDAY, to: TODAY }),
  ];
  await phone.workspace.chosenGroup.set(group.id);
  await Promise.all([...resources.map(phone.workspace.browsed.ensure), phone.network.settle()]);
  return phone;
}

const contentsOf = ({ disk }) => ({
  keychain: disk.secret,
  storage: Object.fromEntries(disk.items),
  files: Object.fromEntries(
    [...disk.files].map(([id, jpeg]) => [id, Buffer.from(jpeg).toString("base64")]),
  ),
});

const work = await workUntilToday();
const [employee, manager] = [await employeesPhone(work), await managersPhone(work)];
await idle();
world.close();
await backend.close();

const phones = { employee: contentsOf(employee), manager: contentsOf(manager) };
const file = new URL(`fixtures/phones-${version}.json`, import.meta.url);
await writeFile(file, `${JSON.stringify(phones, null, 2)}\n`);
