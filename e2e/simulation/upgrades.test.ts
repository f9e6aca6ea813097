import { describe, expect, test } from "vitest";

import {
  allProblemsResource,
  boardResource,
  groupsResource,
  reportResource,
  rotaResource,
} from "../../apps/mobile/src/data/browse/resources";
import { requestTo } from "../../apps/mobile/src/data/http/request";
import {
  prefsResource,
  profileResource,
  statsResource,
} from "../../apps/mobile/src/data/own/resources";
import { weekResource } from "../../apps/mobile/src/data/weeks/week";
import { taskTypesResource } from "../../apps/mobile/src/data/writes/taskTypes";
import { teamResource } from "../../apps/mobile/src/data/writes/team";
import { version } from "../../package.json";
import { startProofScene } from "./rig/proofScene";
import { phoneOfRelease, RELEASES } from "./rig/releasedPhones";
import { startScene } from "./rig/scene";

/** Delivers the server's answer with each of its fields passed through `revive`. */
const rewritten = (revive) => async (exchange) => {
  await exchange.reachServer();
  const { data } = exchange.answer;
  await exchange.deliver({
    ...exchange.answer,
    data: data && JSON.stringify(JSON.parse(data, revive)),
  });
};

const LISTED_VALUES = ["status", "role", "kind", "about", "reason"];

/** A later server: every object has a new field, and every value from a fixed list is a new one. */
const fromLaterRelease = rewritten((key, value) => {
  if (value?.constructor === Object) return { ...value, addedLater: "new" };
  return LISTED_VALUES.includes(key) ? "added_later" : value;
});

async function openOffline(release, who) {
  const { world } = await startScene();
  const phone = phoneOfRelease(release, world, who);
  phone.network.isOnline = false;
  await phone.restart();
  return phone;
}

async function stored(home, resource) {
  await home.restore(resource);
  return home.peek(resource)?.data;
}

test("this release has its phones, made by makeFixture.ts", () => {
  expect(RELEASES).toContain(version);
});

describe.each(RELEASES)("after the app's upgrade from %s", (release) => {
  test("the employee's week, figures and waiting work open offline", async () => {
    const phone = await openOffline(release, "employee");
    const { own } = phone.workspace;

    const tasks = phone.shows.days().flatMap((day) => day.tasks);
    expect(tasks.map(({ title, status, note }) => [title, status, note])).toEqual([
      ["Lobby", "completed", "Polished"],
      ["Stairs", "assigned", null],
      ["Windows", "missed", null],
      ["Room 101", "completed", "Towels changed"],
      ["Room 102", "assigned", null],
      ["Laundry", "assigned", null],
    ]);
    expect(await stored(own, prefsResource)).toMatchObject({ morningTime: "07:00" });
    await Promise.all([stored(own, statsResource), stored(own, profileResource)]);
    expect(phone.shows.stats("all")).toMatchObject({ completed: 2, counted: 5 });
    expect(phone.shows.profile().recentTasks.map(({ title }) => title)).toEqual([
      "Room 101",
      "Lobby",
    ]);
  });

  test("the manager's team, types and a member's week open offline", async () => {
    const { browsed } = (await openOffline(release, "manager")).workspace;

    const { members } = await stored(browsed, teamResource);
    expect(members.map((member) => member.displayName)).toEqual(["Ana", "Ben", "Maria"]);
    expect((await stored(browsed, taskTypesResource)).taskTypes).toHaveLength(4);
    const week = await stored(browsed, weekResource("2027-01-06", members[0].userId));
    expect(week.days.flatMap((day) => day.tasks)).toHaveLength(6);
  });
});

test.each(["1.0.0", "1.1.0"])("%s's completion arrives, with no new sign-in", async (release) => {
  const { world, ana, task } = await startScene();
  const phone = phoneOfRelease(release, world, "employee", { person: ana, task });
  phone.builtInServer = "https://tasks.example.com";

  await phone.restart();
  await phone.network.settle();

  expect(await world.ok(ana, `GET /tasks/${task.id}`)).toMatchObject({ note: "Towels changed" });
});

test("1.2.0's completion and problem arrive with their photos, with no new sign-in", async () => {
  const { world, ana, log, onServer, problems, arrivedPhotoIds } = await startProofScene({
    title: "Room 101",
  });
  const phone = phoneOfRelease("1.2.0", world, "employee", { person: ana, task: log });

  await phone.restart();
  await phone.network.settle();

  const { note, results } = await onServer();
  expect([note, ...results]).toMatchObject([
    "Towels changed",
    { done: true },
    { value: 3.5 },
    { stepId: "shelf" },
  ]);
  const { photoIds } = (await problems()).find(({ text }) => text === "The lift is stuck");
  expect((await arrivedPhotoIds()).sort()).toEqual([results[2].photoId, photoIds[0]]);
});

test.each(["1.1.0", "1.2.0"])("%s's flags, draft and marks open offline", async (release) => {
  const phone = await openOffline(release, "employee");
  const { account, marks } = phone.workspace;
  const tasks = phone.shows.days().flatMap((day) => day.tasks);
  const task = (title) => tasks.find((each) => each.title === title);

  expect(task("Windows").flag).toMatchObject({ reason: "broken" });
  expect(task("Stairs")).toMatchObject({
    flag: { note: "No light" },
    unsentFlag: { kind: "flag" },
  });
  expect(account.drafts.read(task("Room 102").id)).toBe("Guest asked");
  expect(marks.store.getState()).toEqual({ [task("Laundry").id]: "changed" });
});

test.each(["1.1.0", "1.2.0"])("%s's board, rota and report open offline", async (release) => {
  const { browsed } = (await openOffline(release, "manager")).workspace;
  const [from, to] = ["2027-01-04", "2027-01-06"];

  for (const resource of [boardResource(to), rotaResource(to), reportResource({ from, to })]) {
    const { members } = await stored(browsed, resource);
    expect(
      members.map((member) => member.displayName),
      resource.key,
    ).toContain("Ana");
  }
});

test("1.2.0's answers, problems and shared list open offline", async () => {
  const { shows, disk } = await openOffline("1.2.0", "employee");
  const room = shows.day().tasks.find(({ title }) => title === "Room 102");

  const [lights, fridge, shelf] = shows.answers(room);
  expect([lights.done, fridge.typed, disk.files.has(shelf.photoId)]).toEqual([
    undefined,
    "3,5",
    true,
  ]);
  expect(disk.files.size).toBe(3);
  expect(shows.problemDraft(room)).toMatchObject({ text: "The tap" });
  expect((await shows.problems()).map(({ text }) => text)).toContain("The lift is stuck");
  expect(shows.lists()).toMatchObject([{ open: [{ title: "Till" }], done: [{ title: "Bins" }] }]);
});

test("1.2.0's groups, the chosen one's board and the problems open offline", async () => {
  const { browsed, chosenGroup } = (await openOffline("1.2.0", "manager")).workspace;
  const id = chosenGroup.store.getState();

  expect((await stored(browsed, groupsResource)).groups).toMatchObject([{ id, name: "North" }]);
  const { lists } = await stored(browsed, boardResource("2027-01-06", id));
  expect(lists).toMatchObject([{ name: "Closing" }]);
  const { problems } = await stored(browsed, allProblemsResource());
  expect(problems).toMatchObject([{ taskTitle: "Windows" }]);
});

test("what another release stored is fetched again, though nothing has changed since", async () => {
  const { world, phone, disk, ana, reopen } = await startScene();
  const night = await world.assign(ana, { overnight: true });
  await reopen();
  const asOlderRelease = (key, value) =>
    key === "overnight" ? undefined : key === "release" ? "0.9.0" : value;
  for (const key of disk.keys(".week.")) {
    disk.items.set(key, JSON.stringify(JSON.parse(disk.items.get(key), asOlderRelease)));
  }

  await phone.restart();
  expect(phone.shows.task(night).overnight).toBe(false);
  await phone.network.settle();

  expect(phone.shows.task(night).overnight).toBe(true);
});

describe("after the server's upgrade", () => {
  test("unknown values and fields are passed over, and the phone stays online", async () => {
    const { world, phone, network, ana, task } = await startScene();
    await phone.complete(task, "Done");
    await network.settle(fromLaterRelease);
    const added = await world.assign(ana, { title: "Room 102" });

    const pulled = phone.pull();
    await network.settle(fromLaterRelease);

    expect(await pulled).not.toBeInstanceOf(Error);
    expect(phone.session.http.connection.getState().isOffline).toBe(false);
    expect(phone.actions).toEqual([]);
    expect([task, added].map((each) => phone.shows.task(each).status)).toEqual([
      "completed",
      "assigned",
    ]);
    expect(phone.shows.stats("week")).toMatchObject({ completed: 1, counted: 2 });
    expect(phone.state.membership.role).toBe("employee");
  });

  test("a history entry of an unknown kind is left out, and the others stay", async () => {
    const { world, phone, network, ana, task } = await startScene();
    await world.ok(ana, `POST /tasks/${task.id}/complete`);

    const request = requestTo("GET /tasks/{id}/history", { params: { id: task.id } });
    const reply = phone.workspace.send(request);
    await network.settle(rewritten((_, value) => (value === "assigned" ? "added_later" : value)));

    expect((await reply).data.events.map((event) => event.kind)).toEqual(["completed"]);
  });

  test("an answer that cannot be read asks for an update, and loses nothing", async () => {
    const { world, phone, network, ana, task } = await startScene();
    const withOtherPoints = rewritten((key, value) => (key === "points" ? { value } : value));
    await world.assign(ana, { title: "Room 102" });

    const pulled = phone.pull();
    await network.settle(withOtherPoints);
    await phone.complete(task, "Done");
    await network.settle(withOtherPoints);

    expect((await pulled).message).toMatch(/^The app needs updating/);
    expect(phone.session.http.connection.getState()).toMatchObject({
      isOffline: false,
      obstacle: null,
    });
    expect(phone.actions).toMatchObject([{ note: "Done", lastError: "needsUpdate" }]);
    expect(phone.shows.task(task).status).toBe("completed");
  });
});
