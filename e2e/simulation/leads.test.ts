import { expect, test } from "vitest";

import { oversightOf } from "../../apps/mobile/src/data/browse/oversight";
import {
  boardResource,
  membersOn,
  rotaResource,
} from "../../apps/mobile/src/data/browse/resources";
import { weekResource } from "../../apps/mobile/src/data/weeks/week";
import {
  changeRota,
  changesToCopyLastWeek,
  tasksLeftWith,
} from "../../apps/mobile/src/data/writes/rota";
import { teamResource } from "../../apps/mobile/src/data/writes/team";
import { createPhone } from "./rig/phone";
import { startScene } from "./rig/scene";

/** Ana leads North, which is Ben, and South, which is Maria. Her phone holds their work. */
async function startLeading(role = "employee") {
  const scene = await startScene();
  const { world, phone, network, disk, ana } = scene;
  const { maria, ben } = world;
  const change = (route, body?) => world.ok(maria, route, body);
  const groupOf = (name, { userId }) =>
    change("POST /groups", { name, memberIds: [userId], leadIds: [ana.userId] });
  const [north, south] = [await groupOf("North", ben), await groupOf("South", maria)];
  await change(`PATCH /team/${ana.userId}`, { role });
  await world.assign(ben, { title: "Ben's job" });
  await scene.reopen();

  const today = world.today();
  const resources = [
    weekResource(today, ben.userId),
    teamResource,
    ...[undefined, north.id].flatMap((id) => [boardResource(today, id), rotaResource(today, id)]),
  ];
  await phone.workspace.chosenGroup.set(north.id);
  await Promise.all([...resources.map(phone.workspace.browsed.ensure), network.settle()]);

  return {
    ...scene,
    north,
    south,
    change,
    stored: () => [...disk.items.values()].join(),
    hear: () => Promise.all([phone.workspace.check(), network.settle()]),

    async restartOffline() {
      network.isOnline = false;
      await phone.restart();
    },

    /** All that a screen could be given without the server. */
    async readable() {
      const { browsed, weeks } = phone.workspace;
      await Promise.all(resources.map(browsed.restore));
      return JSON.stringify([resources.map(browsed.peek), weeks.getState()]);
    },
  };
}

const unlead = ({ change }, group) => change(`PATCH /groups/${group.id}`, { leadIds: [] });
const takeBenOut = ({ change, north }) => change(`PATCH /groups/${north.id}`, { memberIds: [] });

test.each([
  { loss: "she stops leading his group", happen: (scene) => unlead(scene, scene.north) },
  {
    loss: "she stops being a lead",
    happen: (scene) => unlead(scene, scene.north).then(() => unlead(scene, scene.south)),
  },
  {
    loss: "his group is deleted",
    happen: ({ change, north }) => change(`DELETE /groups/${north.id}`),
  },
  { loss: "he leaves her group", happen: takeBenOut, keepsChoice: true },
  {
    loss: "a manager becomes the lead of another group",
    role: "manager",
    async happen(scene) {
      await unlead(scene, scene.north);
      await scene.change(`PATCH /team/${scene.ana.userId}`, { role: "employee" });
    },
  },
])(
  "if $loss while the phone is offline, his data goes when it hears",
  async ({ role, happen, keepsChoice }) => {
    const scene = await startLeading(role);
    const { phone, network, task, north } = scene;
    await scene.restartOffline();
    await happen(scene);
    expect(await scene.readable()).toContain("Ben's job");

    network.isOnline = true;
    await scene.hear();

    expect(await scene.readable()).not.toContain("Ben");
    expect(scene.stored()).not.toContain("Ben");
    await scene.restartOffline();
    expect(phone.workspace.chosenGroup.store.getState()).toBe(keepsChoice ? north.id : null);
    expect(phone.shows.task(task).title).toBe("Room 101");
  },
);

test("what storage would not let go is not shown, and goes at the next start", async () => {
  const scene = await startLeading();
  await scene.reopen();
  await takeBenOut(scene);
  scene.disk.failsToWrite = (key) => key.includes("cache");
  await scene.hear();
  expect(scene.stored()).toContain("Ben's job");
  expect(await scene.readable()).not.toContain("Ben");

  scene.disk.failsToWrite = () => false;
  await scene.restartOffline();
  expect(await scene.readable()).not.toContain("Ben");
  expect(scene.stored()).not.toContain("Ben");
});

test("an answer that was on its way when the phone heard is not kept", async () => {
  const scene = await startLeading();
  const { world, phone, network } = scene;
  const renewed = phone.workspace.browsed.renew(teamResource);
  await world.time.pass(0);
  await network.open.at(-1).reachServer();

  await takeBenOut(scene);
  const sync = await world.ok(scene.ana, "GET /sync");
  await phone.workspace.sync.take({ data: sync, serverTime: world.time.now() });
  await Promise.all([renewed, network.settle()]);

  expect(await scene.readable()).toContain("Maria");
  expect(await scene.readable()).not.toContain("Ben");
  expect(scene.stored()).not.toContain("Ben");
});

test("what a second tab stores after the first has cleared goes when that tab hears", async () => {
  const scene = await startLeading();
  const { world, disk } = scene;
  const other = createPhone(world, { disk });
  await other.restart();
  await other.network.settle();
  const renewed = other.workspace.browsed.renew(teamResource);
  await world.time.pass(0);
  await other.network.open.at(-1).reachServer();

  await takeBenOut(scene);
  await scene.hear();
  await Promise.all([renewed, other.network.settle()]);
  expect(scene.stored()).toContain("Ben");

  await Promise.all([other.workspace.check(), other.network.settle()]);
  expect(scene.stored()).not.toContain("Ben");
});

test("a routine for her own group is not hers to change, even while it has no room for her", async () => {
  const { world, ana, north, south, change } = await startLeading();
  await change(`PATCH /groups/${north.id}`, { memberIds: [world.ben.userId, ana.userId] });
  const { mayChangeRoutine } = oversightOf((await world.ok(ana, "GET /me")).membership);
  const outgrown = { mode: "each", assigneeIds: [], peopleIds: [world.ben.userId], covers: [] };

  expect(mayChangeRoutine({ ...outgrown, groupId: north.id })).toBe(false);
  expect(mayChangeRoutine({ ...outgrown, groupId: north.id, mode: "anyone" })).toBe(true);
  expect(mayChangeRoutine({ ...outgrown, groupId: south.id })).toBe(true);
});

test("a newcomer to her group clears nothing", async () => {
  const scene = await startLeading();
  const memberIds = [scene.world.ben.userId, scene.ana.userId];
  await scene.change(`PATCH /groups/${scene.north.id}`, { memberIds });
  await scene.hear();
  await scene.restartOffline();
  expect(await scene.readable()).toContain("Ben's job");
});

test("a sick call entered for one group shows offline with all groups chosen", async () => {
  const scene = await startLeading();
  const { world, phone, network, north } = scene;
  const [{ userId }, date] = [world.ben, world.today()];
  await scene.reopen();
  const saved = changeRota(phone.workspace, [{ userId, date, away: true }], {
    date,
    choice: north.id,
  });
  await Promise.all([saved, network.settle()]);

  await scene.restartOffline();
  const { browsed } = phone.workspace;
  await browsed.restore(rotaResource(date));
  expect(membersOn(date, browsed.peek(rotaResource(date)).data)).toMatchObject([
    { displayName: "Ben", away: true },
    { displayName: "Maria", away: false },
  ]);
});

test("a lead's rota tools leave her own days alone, and pass a task on within its group", async () => {
  const { world, phone, network, ana, north, south, change } = await startLeading();
  const { maria, ben } = world;
  const date = world.today();
  await change(`PATCH /groups/${north.id}`, { memberIds: [ben.userId, ana.userId] });
  await change(`PATCH /groups/${south.id}`, { memberIds: [ben.userId, maria.userId] });
  const east = await change("POST /groups", { name: "East" });
  await world.assign(ben, { title: "Terrace", groupId: south.id });
  await world.assign(ben, { title: "Not hers", groupId: east.id });
  const shift = { start: "09:00", end: "17:00" };
  await change("PUT /rota", { days: [ana, ben].map(({ userId }) => ({ userId, date, shift })) });
  const { membership } = await world.ok(ana, "GET /me");
  const lead = { workspace: phone.workspace, oversight: oversightOf(membership) };
  const nextWeek = await world.ok(ana, `GET /rota?start=2027-01-11&groupId=${north.id}`);

  const [left, copied] = await Promise.all([
    tasksLeftWith(lead, ben.userId, { from: date, to: date }, north.id),
    changesToCopyLastWeek(lead, nextWeek, date, north.id),
    network.settle(),
  ]);

  expect(left.map(({ task, taker }) => [task.title, taker?.displayName])).toEqual([
    ["Ben's job", undefined],
    ["Terrace", "Maria"],
  ]);
  expect(new Set(copied.map(({ userId }) => userId))).toEqual(new Set([ben.userId]));
});
