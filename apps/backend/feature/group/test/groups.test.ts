import { randomUUID } from "node:crypto";

import { LIMITS } from "@shiftpoints/contract";
import { beforeEach, expect, test } from "vitest";

import { beginWait } from "../../../test/beginWait";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createSites, userIdsOf } from "./sites";

const api = await suiteBackend();
let sites: Awaited<ReturnType<typeof createSites>>;

beforeEach(async () => {
  sites = await createSites(api);
});

const sorted = (...people) => userIdsOf(people).sort();
const post = (body) => api.call(sites.maria, "POST /groups", body);
const patch = (group, body) => api.call(sites.maria, `PATCH /groups/${group.id}`, body);
const remove = (group) => api.call(sites.maria, `DELETE /groups/${group.id}`);
const groupsOf = async (person) => (await api.ok(person, "GET /groups")).groups;

test("a manager reads all groups by name, a lead hers, and nobody else any", async () => {
  const { maria, nora, ana, ben, dora, eve, north, south } = sites;
  const annex = await sites.makeGroup("ánnex", [ana], [eve, maria]);

  expect(north).toEqual({
    id: expect.any(String),
    name: "North",
    memberIds: sorted(nora, ana, ben, dora),
    leadIds: [nora.userId],
    updatedAt: expect.any(String),
  });
  expect(await api.ok(maria, "GET /groups")).toEqual({ groups: [annex, north, south] });
  expect(await groupsOf(nora)).toEqual([north]);
  expect(await groupsOf(eve)).toEqual([annex]);
  expect(outcome(await api.call(ana, "GET /groups"))).toBe("403 manager_only");

  const { members } = await api.ok(maria, "GET /team");
  expect(Object.fromEntries(members.map((member) => [member.displayName, member]))).toMatchObject({
    Dora: { groupIds: [north.id, south.id], leadGroupIds: [] },
    Eve: { groupIds: [], leadGroupIds: [annex.id] },
  });
});

test("a lead cannot change even her own group", async () => {
  const { nora, north } = sites;
  for (const route of ["POST /groups", `PATCH /groups/${north.id}`, `DELETE /groups/${north.id}`]) {
    expect(outcome(await api.call(nora, route, { name: "Mine" }))).toBe("403 manager_only");
  }
});

test("a change touches only what it sends, and a repeated id counts once", async () => {
  const { ana, eve, nora, north, south } = sites;
  const renamed = await patch(north, { name: " Harbour " });
  expect(renamed.body).toEqual({ ...north, name: "Harbour", updatedAt: expect.any(String) });

  const memberIds = [eve.userId, ana.userId, eve.userId.toUpperCase()];
  const { body } = await patch(north, { memberIds });
  expect(body).toMatchObject({ memberIds: sorted(ana, eve), leadIds: [nora.userId] });
  expect(await groupsOf(sites.maria)).toEqual([body, south]);
  expect((await api.ok(eve, "GET /me")).membership.groupIds).toEqual([north.id]);
});

test("names are compared as people read them, among the company's present groups", async () => {
  const { north, south } = sites;
  await sites.makeGroup("Café Sur");
  for (const name of ["north", " NORTH ", "No\u200brth", "Ｎorth", "cafe\u0301  sur"]) {
    expect(outcome(await post({ name })), name).toBe("409 name_taken");
    expect((await patch(south, { name })).body.error.fields).toHaveProperty("name");
  }
  expect((await patch(north, { name: "NORTH" })).body.name).toBe("NORTH");

  await api.ok(await api.createCompany(), "POST /groups", { name: "North" });
  await remove(north);
  expect(outcome(await post({ name: "North" }))).toBe("201");
});

test("making a group is safe to repeat, and undoes nothing that followed", async () => {
  const request = { id: randomUUID(), name: "East", memberIds: [sites.eve.userId] };
  const [first, second] = await Promise.all([post(request), post(request)]);
  expect([second.status, second.body]).toEqual([201, first.body]);

  const emptied = await sites.setPeople(request, []);
  expect((await post(request)).body).toEqual(emptied);

  const stranger = await api.createCompany();
  const theirs = await api.call(stranger, "POST /groups", { id: request.id, name: "East" });
  expect(outcome(theirs)).toBe("409 id_taken");
  await remove(request);
  expect(outcome(await post(request))).toBe("409 id_taken");
});

test("of two changes from one screen only the first is saved, which is safe to repeat", async () => {
  const { north, ana, ben } = sites;
  const changes = [ana, ben].map(({ userId }) => ({
    leadIds: [userId],
    seenUpdatedAt: north.updatedAt,
  }));
  const answers = await Promise.all(changes.map((change) => patch(north, change)));
  expect(answers.map(outcome).sort()).toEqual(["200", "409 group_changed"]);

  const won = answers.findIndex(({ status }) => status === 200);
  expect((await patch(north, changes[won])).body).toEqual(answers[won].body);
});

test("someone unknown, foreign or gone is refused, and nothing is stored", async () => {
  const { maria, eve, north } = sites;
  const stranger = await api.createCompany();
  await api.ok(maria, `PATCH /team/${eve.userId}`, { active: false });
  const before = await api.dump();

  for (const [userId, expected] of [
    [randomUUID(), "404 not_found"],
    [stranger.userId, "404 not_found"],
    [eve.userId, "409 member_removed"],
  ]) {
    for (const field of ["memberIds", "leadIds"]) {
      const body = { name: "East", [field]: [maria.userId, userId] };
      for (const answer of [await post(body), await patch(north, body)]) {
        expect(outcome(answer)).toBe(expected);
        expect(Object.keys(answer.body.error.fields)).toEqual([field]);
      }
    }
  }
  expect(await api.dump()).toEqual(before);
});

test("groups, their people and their leads have limits, and a deleted group makes room", async () => {
  const many = (count) => Array.from({ length: count }, () => randomUUID());
  for (const tooMany of [
    { memberIds: many(LIMITS.peoplePerGroup + 1) },
    { leadIds: many(LIMITS.leadsPerGroup + 1) },
    { name: "x".repeat(LIMITS.groupName.max + 1) },
  ]) {
    expect(outcome(await post({ name: "East", ...tooMany }))).toBe("400 invalid_request");
  }

  await api.rows(`
    insert into groups select gen_random_uuid(), '${sites.maria.company.id}', 'Site ' || n, now()
    from generate_series(3, ${LIMITS.groupsPerCompany}) n`);
  expect((await post({ name: "East" })).body.error.message).toMatch("at most 500 groups");
  await remove(sites.south);
  expect(outcome(await post({ name: "East" }))).toBe("201");
});

test("a deleted group has no people or leads, and keeps its name for its work", async () => {
  const { maria, nora, sam, ana, dora, north, south } = sites;
  const task = await api.assign(maria, ana);
  await api.rows(`update tasks set group_id = '${north.id}'`);
  await api.complete(ana, task);
  await remove(await sites.makeGroup("Never used"));

  expect([outcome(await remove(north)), outcome(await remove(north))]).toEqual(["204", "204"]);
  expect(await api.ok(maria, "GET /groups?deleted=true")).toEqual({
    groups: [south],
    deleted: [{ id: north.id, name: "North" }],
  });
  expect(await api.ok(sam, "GET /groups?deleted=true")).toEqual({ groups: [south] });
  expect((await api.ok(maria, `GET /tasks/${task.id}`)).groupId).toBe(north.id);
  expect((await api.ok(dora, "GET /me")).membership.groupIds).toEqual([south.id]);
  expect(outcome(await api.call(nora, "GET /groups"))).toBe("403 manager_only");
  expect(outcome(await patch(north, { name: "Back" }))).toBe("404 not_found");
});

test("what was planned for a deleted group comes under its people's next lead", async () => {
  const { maria, sam, ana, north, south } = sites;
  const todays = await api.assign(maria, ana);
  const planned = await api.assign(maria, ana, { date: "2027-01-07" });
  await remove(north);
  await sites.setPeople(south, [ana]);

  expect((await api.ok(maria, `GET /tasks/${todays.id}`)).groupId).toBe(north.id);
  expect(await api.ok(sam, `PATCH /tasks/${planned.id}`, { points: 5 })).toMatchObject({
    groupId: null,
    givenAt: planned.givenAt,
  });
  const { events } = await api.ok(maria, `GET /tasks/${planned.id}/history`);
  expect(events[1].changes.group).toEqual({ from: "North", to: null });
});

test("a waiting phone hears what she leads, and a waiting board hears too", async () => {
  const { maria, ana, north } = sites;
  let phone = await beginWait(api, ana, "GET /sync");
  const board = await beginWait(api, maria, "GET /board");
  await sites.setLeads(north, [ana]);
  expect((await phone.answer()).body.membership.leadGroupIds).toEqual([north.id]);
  expect((await board.answer()).status).toBe(200);

  phone = await beginWait(api, ana, "GET /sync");
  await remove(north);
  expect((await phone.answer()).body.membership).toMatchObject({ groupIds: [], leadGroupIds: [] });
});

test("a sync names her groups and a lead's people, and those in charge hear when they change", async () => {
  const { maria, nora, ana, ben, dora, eve, north } = sites;
  const namesIn = ({ membership }) => membership.groups.map(({ name }) => name).sort();
  const syncs = await Promise.all([maria, nora, dora, eve].map((one) => api.ok(one, "GET /sync")));
  expect(syncs.map(namesIn)).toEqual([["North", "South"], ["North"], ["North", "South"], []]);
  const northerners = [nora, ana, ben, dora].map(({ userId }) => userId).sort();
  expect(syncs.map(({ membership }) => membership.ledUserIds)).toEqual([[], northerners, [], []]);

  const lead = await beginWait(api, nora, "GET /sync");
  await sites.setPeople(north, [nora, ana, dora]);
  expect((await lead.answer()).body.membership.ledUserIds).not.toContain(ben.userId);

  const manager = await beginWait(api, maria, "GET /sync");
  await patch(north, { name: "Uptown" });
  expect(namesIn((await manager.answer()).body)).toEqual(["South", "Uptown"]);
});
