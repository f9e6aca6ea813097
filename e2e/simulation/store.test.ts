import { MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { ownDaysOf } from "../../apps/mobile/src/data/weeks/knownWeeks";
import { watchDays } from "../../apps/mobile/src/data/weeks/shownDays";
import { weekResource } from "../../apps/mobile/src/data/weeks/week";
import { changeMember, teamResource } from "../../apps/mobile/src/data/writes/team";
import { createPhone } from "./rig/phone";
import { startScene } from "./rig/scene";

/** Each state of a day for which its screen is drawn again. */
function drawingsOf({ workspace }, date) {
  const days = watchDays(workspace, (weeks) => ownDaysOf(weeks).filter((day) => day.date === date));
  const drawings = [];
  let shown = days.getState();
  days.subscribe(() => {
    if (days.getState() === shown) return;
    shown = days.getState();
    drawings.push(shown[0]);
  });
  return drawings;
}

test("a manager's change draws its own day once, and no other day or task", async () => {
  const { world, phone, network, ana } = await startScene();
  const [today, ...others] = ["2027-01-06", "2027-01-07", "2027-01-12"].map((date) =>
    drawingsOf(phone, date),
  );

  for (const start of ["10:00", "11:00"]) {
    await world.assign(ana, { start });
    await Promise.all([phone.workspace.check(), network.settle()]);
  }

  expect(today.map((day) => day.tasks.length)).toEqual([2, 3]);
  expect(today[1].tasks[0]).toBe(today[0].tasks[0]);
  expect(others).toEqual([[], []]);
});

test("a completion draws its day at the tap and at the answer, and no other day", async () => {
  const { phone, network, task } = await startScene();
  const [today, tomorrow] = ["2027-01-06", "2027-01-07"].map((date) => drawingsOf(phone, date));

  await phone.complete(task);
  await network.settle();

  expect(today.map(({ tasks: [shown] }) => [shown.status, "unsent" in shown])).toEqual([
    ["completed", true],
    ["completed", false],
  ]);
  expect(tomorrow).toEqual([]);
});

test("a distant week follows changes only while a screen shows it", async () => {
  const { world, phone, network, ana } = await startScene();
  const date = "2027-03-01";
  async function countAfterAssigning() {
    await world.assign(ana, { date });
    await Promise.all([phone.workspace.check(), network.settle()]);
    return phone.shows.day(date).tasks.length;
  }
  const close = phone.workspace.keepShown(weekResource(date));
  await network.settle();

  expect(await countAfterAssigning()).toBe(1);
  close();
  expect(await countAfterAssigning()).toBe(1);
});

test("a failure stays on a copy until a try succeeds, and an older try cannot bring it back", async () => {
  const { world, phone, network } = await startScene();
  const failure = () =>
    phone.workspace.own.state.getState().errors[weekResource(world.today()).key];
  await phone.setOnline(false);
  expect(failure()).toMatchObject({ why: "noConnection" });

  await phone.setOnline(true);
  const hanging = [...network.open];
  await Promise.all([phone.pull(), network.settle(undefined, hanging)]);
  expect(failure()).toBeUndefined();

  await world.time.pass(15_000);
  expect(failure()).toBeUndefined();
});

test("waking twice before the first answer fetches nothing", async () => {
  const { world, phone, network } = await startScene();
  await world.time.pass(MINUTE_MS);
  network.sent.length = 0;

  await phone.wake();
  await phone.wake();
  await network.settle();

  expect(network.sent.map(({ route }) => route)).toEqual(["GET /sync", "GET /sync"]);
});

async function startManagerWithSlowPull() {
  const { world, ana } = await startScene();
  const phone = createPhone(world);
  await phone.restart();
  await phone.signIn(world.maria);
  const { workspace, network } = phone;
  async function slowPull() {
    workspace.browsed.pull(teamResource);
    await world.time.pass(0);
    await network.open.at(-1).reachServer();
    await world.time.pass(3000);
    return network.open.at(-1);
  }
  const roleShown = () =>
    workspace.browsed.peek(teamResource)?.data.members.find(({ userId }) => userId === ana.userId)
      .role;
  return { ana, workspace, network, slowPull, roleShown, read: await slowPull() };
}

test("a new try at the team does not throw the first answer away", async () => {
  const { read, slowPull, roleShown } = await startManagerWithSlowPull();
  await slowPull();
  await read.deliver();

  expect(roleShown()).toBe("employee");
});

test("a slow pull of the team does not undo a write that overtook it", async () => {
  const { ana, workspace, network, read, roleShown } = await startManagerWithSlowPull();
  await Promise.all([
    changeMember(workspace, ana.userId, { role: "manager" }),
    network.settle(undefined, [read]),
  ]);
  await read.deliver();

  expect(roleShown()).toBe("manager");
});

test("a slow pull of the team does not undo a write whose own read was lost", async () => {
  const { ana, workspace, network, read, slowPull, roleShown } = await startManagerWithSlowPull();
  await read.deliver();
  const late = await slowPull();
  const onlyWrites = (each) => (each.route.startsWith("GET") ? each.lose() : each.deliver());
  await Promise.all([
    changeMember(workspace, ana.userId, { role: "manager" }),
    network.settle(onlyWrites, [late]),
  ]);
  await late.deliver();

  expect(roleShown()).toBe("manager");
});
