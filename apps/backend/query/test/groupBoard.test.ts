import { expect, test } from "vitest";

import { beginWait, tagOf } from "../../test/beginWait";
import { suiteBackend } from "../../test/suiteBackend";
import { createBusySites, namesOf, titlesOf } from "./sitesKit";

const api = await suiteBackend();

const at = (moment) => api.clock.set(`2027-01-${moment}:00Z`);
const boardOf = (reader, query = "") => api.ok(reader, `GET /board?${query}`);

/** On the 7th, each site has one of everything that a board lists. All of it names its site. */
async function createTroubles() {
  const sites = await createBusySites(api);
  const { maria, ana, carl, north, south, give, flag, saveList } = sites;
  const staffed = [
    [ana, north],
    [carl, south],
  ];
  for (const [person, site] of staffed) await give(person, site, `${site.name} miss`);
  at("07T09:00");
  for (const [person, site] of staffed) {
    const { name } = site;
    await flag(person, await give(person, site, `${name} flag`, { start: "08:00" }));
    const checked = await give(person, site, `${name} check`, { needsCheck: true });
    await api.complete(person, checked, { note: `${name} note` });
    await api.ok(person, "POST /problems", { text: `${name} leak` });
    await give(person, site, `${name} stranded`, { date: "2027-01-08" });
    await api.ok(maria, "PUT /rota", {
      days: [{ userId: person.userId, date: "2027-01-08", away: true }],
    });
    await saveList(site, `${name} round`, [`${name} room`], { people: [person], mode: "first" });
    await saveList(site, `${name} closing`, [`${name} till`]);

    const leaver = await api.signUp(`${name} leaver`);
    await api.ok(leaver, "POST /join", await api.ok(maria, "POST /invites", { groupId: site.id }));
    await api.complete(leaver, await give(leaver, site, `${name} last`, { needsCheck: true }));
    await give(leaver, site, `${name} left`);
    await api.ok(leaver, "POST /me/leave");
  }
  return sites;
}

test("every list and count of a lead's board is her site's, as a manager's is for that site", async () => {
  const { maria, nora, carl, north, south } = await createTroubles();
  const board = await boardOf(nora);

  expect(board).toMatchObject({
    flagged: [{ title: "North flag" }],
    missed: [{ title: "North miss" }],
    notes: [{ note: "North note" }],
    problems: [{ text: "North leak" }],
    openProblems: 1,
    leftWithAway: [{ title: "North stranded" }],
    uncovered: [{ name: "North round", tasks: [{ title: "North room" }] }],
    lists: [{ name: "North closing" }],
    departures: [{ displayName: "North leaver", tasks: [{ title: "North left" }] }],
    recentlyLeft: [{ displayName: "North leaver" }],
    formerMembers: [{ displayName: "North leaver" }],
    formerMembersWork: { tasks: 1, completed: 1 },
    outsiders: [],
  });
  expect(titlesOf(board.toCheck)).toEqual(["North check", "North last"]);
  expect(JSON.stringify(board)).not.toMatch(new RegExp(`South|${south.id}|${carl.userId}`));
  expect(await boardOf(maria, `groupId=${north.id}`)).toEqual({ ...board, groups: [] });
  expect(JSON.stringify(await boardOf(maria, "groupId=none"))).not.toMatch(/North|South/);
  expect(await boardOf(maria, "groupId=none")).toMatchObject({ hasProblems: false });
});

test("a group's line has all that tells an owner whether it needs her", async () => {
  const { maria, nora, eve, north, south, give, makeGroup } = await createTroubles();
  const troubled = {
    deleted: false,
    tasks: 4,
    completed: 2,
    counted: 4,
    onTrack: false,
    late: 1,
    shared: { total: 1, completed: 0, late: 0, leftUndone: 0 },
    flagged: 1,
    problems: 1,
    toCheck: 2,
    uncovered: 1,
    toHandOn: 2,
    missed: 1,
  };
  const lines = [north, south].map(({ id, name }) => ({ groupId: id, name, ...troubled }));
  expect((await boardOf(maria)).groups).toEqual(lines);
  expect((await boardOf(nora)).groups).toEqual([lines[0]]);

  const [annex, empty] = [await makeGroup("Annex"), await makeGroup("Empty")];
  await makeGroup("Quiet");
  await api.complete(eve, await give(eve, annex, "Roof"));
  await give(eve, null, "Post", { start: "15:00" });
  for (const { id } of [annex, empty]) await api.ok(maria, `DELETE /groups/${id}`);
  expect((await boardOf(maria)).groups).toMatchObject([
    lines[0],
    { name: "Quiet", tasks: 0 },
    lines[1],
    { name: "Annex", deleted: true, tasks: 1, completed: 1 },
    { groupId: null, name: null, tasks: 1, onTrack: true },
  ]);
  expect((await boardOf(maria, "date=2027-01-06")).groups).toMatchObject([
    { name: "North", tasks: 1, missed: 1, flagged: 0, late: 0 },
    { name: "Quiet" },
    { name: "South" },
  ]);
});

test("a company without groups has no lines", async () => {
  const { maria, ana } = await api.team();
  await api.assign(maria, ana);
  expect(await boardOf(maria)).toMatchObject({ groups: [], lists: [], outsiders: [] });
  const { id } = await api.ok(maria, "POST /groups", { name: "Tried once" });
  await api.ok(maria, `DELETE /groups/${id}`);
  expect((await boardOf(maria)).groups).toEqual([]);
});

test("a person's line counts the site's tasks and those of none, and of a helper it has only the name", async () => {
  const { maria, nora, carl, dora, north, south, give, flag, saveList, tick } =
    await createBusySites(api);
  await saveList(north, "Opening", ["Shutters"]);
  await tick(dora, "Shutters");
  await api.complete(dora, await give(dora, north, "Lobby"));
  await give(dora, null, "Training", { start: "15:00" });
  await flag(dora, await give(dora, south, "Terrace", { start: "07:00" }));
  await flag(carl, await give(carl, north, "Stairs", { start: "07:00" }));
  await give(carl, null, "Post");

  const board = await boardOf(nora);
  expect(board.members[2]).toMatchObject({
    displayName: "Dora",
    tasks: 2,
    completed: 1,
    late: 0,
    onTrack: true,
    mostTicksInAMinute: 2,
  });
  expect(board.outsiders).toEqual([
    { userId: carl.userId, displayName: "Carl", tasks: 1, completed: 0, late: 1 },
  ]);
  expect(titlesOf(board.flagged)).toEqual(["Stairs"]);
  expect(board.groups).toMatchObject([
    { name: "North", tasks: 2, late: 1 },
    { groupId: null, tasks: 1 },
  ]);
  expect((await boardOf(maria)).members[3]).toMatchObject({
    displayName: "Dora",
    tasks: 3,
    late: 1,
  });
  expect(namesOf((await boardOf(maria, "groupId=none")).outsiders)).toEqual(["Carl", "Dora"]);
});

test("at 02:00 a group's line is about the night that its people are working", async () => {
  const { maria, ana, ben, north, give } = await createBusySites(api);
  const shift = { start: "22:00", end: "06:00" };
  await api.ok(maria, "PUT /rota", {
    days: [{ userId: ana.userId, date: "2027-01-06", shifts: [shift] }],
  });
  await api.complete(ana, await give(ana, north, "Audit", { start: "23:00", overnight: true }));
  await give(ana, north, "Breakfast", { start: "05:00", overnight: true });
  await api.complete(ben, await give(ben, north, "Yesterday's"));

  at("07T02:00");
  expect((await boardOf(maria)).groups[0]).toMatchObject({
    tasks: 2,
    completed: 1,
    counted: 2,
    onTrack: true,
  });
});

test("a tag of one scope never confirms another, even where the two boards are alike", async () => {
  const { maria, nora, eve, north, makeGroup } = await createBusySites(api);
  const [annex, shed] = [await makeGroup("Annex", [], [eve]), await makeGroup("Shed")];
  const views = [
    [maria, ""],
    [maria, "none"],
    [maria, north.id],
    [maria, annex.id],
    [maria, shed.id],
    [nora, ""],
    [nora, north.id],
    [eve, annex.id],
  ];
  for (const view of views) {
    const held = await tagOf(api, view[0], `GET /board?groupId=${view[1]}`);
    for (const other of views) {
      const { status } = await api.call(
        other[0],
        `GET /board?groupId=${other[1]}`,
        undefined,
        held,
      );
      expect(status).toBe(other === view ? 304 : 200);
    }
  }
});

test("a lead's tag changes with all that her board shows, and with no other site's work", async () => {
  const { maria, nora, carl, eve, north, south, give, flag, settle, saveList, tick, setLeads } =
    await createBusySites(api);
  const old = await give(carl, north, "Old");
  await flag(carl, old);
  const checked = await give(carl, north, "Checked", { needsCheck: true });
  await api.complete(carl, checked);
  at("20T09:00");
  const helping = await give(carl, north, "Stairs", { start: "15:00" });
  const list = await saveList(north, "Closing", ["Till", "Bins"], { people: [eve] });
  const [bins] = (await boardOf(nora)).lists[0].tasks;

  const held = await tagOf(api, nora, "GET /board");
  await api.complete(carl, await give(carl, south, "Terrace"));
  await api.ok(carl, "POST /problems", { text: "Leak" });
  await saveList(south, "Opening", ["Shutters"], { people: [carl] });
  await api.ok(maria, `PATCH /groups/${south.id}`, { name: "Harbour" });
  expect((await api.call(nora, "GET /board", undefined, held)).status).toBe(304);

  for (const change of [
    () => api.complete(carl, helping),
    () => give(eve, north, "First time here"),
    () => settle("dismiss", old),
    () => settle("pass", checked),
    () => tick(eve, "Till"),
    () => settle("excuse", bins),
    () => api.ok(maria, `PATCH /routines/${list.id}`, { name: "Last things" }),
    () => api.ok(maria, "POST /problems", { text: "Leak", groupId: north.id }),
    () => api.ok(maria, `PATCH /groups/${north.id}`, { name: "Hill" }),
    () => api.ok(maria, `PATCH /team/${carl.userId}`, { active: false }),
    () => setLeads(south, [nora]),
  ]) {
    const before = await boardOf(nora);
    const wait = await beginWait(api, nora, "GET /board");
    await change();
    const { status, body } = await wait.answer();
    expect(status, String(change)).toBe(200);
    expect(body, String(change)).not.toEqual(before);
  }
});

test("a closing list shows who did what until its deadline, and then what it left undone", async () => {
  const { maria, nora, ana, ben, north, saveList, tick, settle } = await createBusySites(api);
  const titles = ["Bins", "Doors", "Floor", "Till"];
  await saveList(north, "Closing", titles, {
    overnight: true,
    item: { start: "01:00", durationMin: 35 },
  });
  const lists = async (query?) => (await boardOf(nora, query)).lists;
  expect(await lists()).toMatchObject([
    { name: "Closing", groupId: north.id, state: "planned", total: 4 },
  ]);

  at("07T01:34");
  await tick(ana, "Till");
  await settle("excuse", (await lists())[0].tasks[2]);
  const held = await tagOf(api, maria, `GET /board?groupId=${north.id}`);
  at("07T01:35");
  const { body } = await api.call(maria, `GET /board?groupId=${north.id}`, undefined, held);
  const undone = { status: "assigned", late: true, userId: null, userName: null };
  const till = {
    title: "Till",
    status: "completed",
    userId: ana.userId,
    userName: "Ana",
    completedAt: "2027-01-07T01:34:00.000Z",
  };
  expect(body.lists).toMatchObject([
    {
      date: "2027-01-06",
      state: "running",
      total: 3,
      completed: 1,
      late: 2,
      leftUndone: 0,
      tasks: [undone, undone, till],
      excused: [{ title: "Floor" }],
    },
    { date: "2027-01-07", state: "planned", total: 4 },
  ]);
  expect(body.members[0]).toMatchObject({
    displayName: "Ana",
    tasks: 0,
    completed: 0,
  });
  expect((await boardOf(maria)).groups[0].shared).toEqual({
    total: 3,
    completed: 1,
    late: 2,
    leftUndone: 0,
  });

  at("07T12:00");
  const [over] = await lists();
  expect(over).toMatchObject({ state: "over", completed: 1, late: 0, leftUndone: 2 });
  expect(await boardOf(nora)).toMatchObject({
    missed: [],
    groups: [{ shared: { total: 4, completed: 0, leftUndone: 2 } }],
  });

  await api.ok(maria, `PATCH /tasks/${over.tasks[0].id}`, { assigneeId: ben.userId });
  expect((await lists())[0]).toMatchObject({ total: 3, leftUndone: 1 });
  expect((await lists())[0].tasks.map(({ handedOn }) => handedOn)).toEqual([true, false, false]);
  await settle("dismiss", over.tasks[1]);
  expect(await lists()).toMatchObject([{ date: "2027-01-07", state: "running" }]);
  expect(await lists("date=2027-01-06")).toMatchObject([{ state: "over", total: 3, completed: 1 }]);
});
