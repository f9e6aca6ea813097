import { randomUUID } from "node:crypto";

import { LIMITS } from "@shiftpoints/contract";
import { beforeEach, expect, test } from "vitest";

import { readReplaced } from "../../../infra/backup/replacedAccess";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { PASSWORD } from "../../../test/testBackend";
import { keepEndings } from "../../restore/keepEndings";
import { createSites, userIdsOf } from "./sites";

const api = await suiteBackend();
let sites: Awaited<ReturnType<typeof createSites>>;

beforeEach(async () => {
  sites = await createSites(api);
});

const current = async ({ id }) =>
  (await api.ok(sites.maria, "GET /groups")).groups.find((group) => group.id === id);
const membershipOf = async (person) => (await api.ok(person, "GET /me")).membership;
const inviteInto = (group?) => api.ok(sites.maria, "POST /invites", { groupId: group?.id });
const join = async ({ code }, person?) =>
  (await api.ok(person ?? (await api.signUp("New")), "POST /join", { code })).membership;
const setActive = ({ userId }, active) => api.ok(sites.maria, `PATCH /team/${userId}`, { active });

test("an invite puts people in its group, and still works once that is deleted", async () => {
  const { maria, north } = sites;
  const invite = await inviteInto(north);
  const newcomer = await join(invite);
  expect([invite.groupId, newcomer.groupIds]).toEqual([north.id, [north.id]]);

  const fromBefore = { memberIds: north.memberIds, seenUpdatedAt: north.updatedAt };
  const answer = await api.call(maria, `PATCH /groups/${north.id}`, fromBefore);
  expect(outcome(answer), "an old screen would put her out").toBe("409 group_changed");

  await api.ok(maria, `DELETE /groups/${north.id}`);
  expect((await join(invite)).groupIds).toEqual([]);
  const [listed] = (await api.ok(maria, "GET /invites")).invites;
  expect(listed).toMatchObject({ code: invite.code, groupId: null });
});

test("nobody stays in a group that is deleted while people join it and work", async () => {
  const { maria, ana, north } = sites;
  const invite = await inviteInto(north);
  const task = await api.assign(maria, ana);
  const people = [await api.signUp(), await api.signUp(), await api.signUp()];
  await Promise.all([
    join(invite, people[0]),
    api.ok(maria, `DELETE /groups/${north.id}`),
    api.complete(ana, task),
    ...people.slice(1).map((person) => join(invite, person)),
  ]);
  const { members } = await api.ok(maria, "GET /team");
  expect(members).toHaveLength(11);
  expect(members.flatMap(({ groupIds }) => groupIds)).not.toContain(north.id);
});

test("people are added into a group, once, and one without e-mail can lead it", async () => {
  const { maria, north, south } = sites;
  const people = [{}, { groupId: south.id }, { groupId: null }].map((fields) => ({
    id: randomUUID(),
    displayName: "Luz",
    ...fields,
  }));
  const addAll = async () => {
    const { members } = await api.ok(maria, "POST /team/batch", { people, groupId: north.id });
    return members.map(({ groupIds }) => groupIds);
  };
  expect(await addAll()).toEqual([[north.id], [south.id], []]);
  await api.ok(maria, `DELETE /groups/${north.id}`);
  expect(await addAll()).toEqual([[], [south.id], []]);

  const rosa = await api.ok(maria, "POST /team", { displayName: "Rosa", groupId: south.id });
  const led = await sites.setLeads(south, [rosa]);
  const { token } = await api.ok(maria, `POST /team/${rosa.userId}/sign-in-link`);
  const signedIn = await api.ok(null, "POST /auth/link", { token });
  expect(signedIn.membership).toMatchObject({ groupIds: [south.id], leadGroupIds: [south.id] });
  expect(await api.ok(signedIn, "GET /groups")).toEqual({ groups: [led] });
});

test("a group that is unknown, foreign or deleted takes no newcomers", async () => {
  const { maria, north } = sites;
  const foreign = await api.ok(await api.createCompany(), "POST /groups", { name: "Theirs" });
  await api.ok(maria, `DELETE /groups/${north.id}`);
  const before = await api.dump();

  for (const groupId of [randomUUID(), foreign.id, north.id]) {
    const body = { groupId, displayName: "Luz", people: [{ displayName: "Luz" }] };
    for (const route of ["POST /invites", "POST /team", "POST /team/batch"]) {
      const { status, body: answer } = await api.call(maria, route, body);
      expect([status, answer.error.fields]).toEqual([404, { groupId: "Group not found" }]);
    }
  }
  expect(await api.dump()).toEqual(before);
});

test("a full group refuses people by name, and lets an invited one into the company", async () => {
  const { maria, south } = sites;
  await api.rows(`
    with added as (
      insert into users (id, display_name, prefs, created_at)
      select gen_random_uuid(), 'Filler', '{}', now()
      from generate_series(${south.memberIds.length + 2}, ${LIMITS.peoplePerGroup}) returning id)
    insert into memberships (company_id, user_id, role, joined_at, group_ids)
    select '${maria.company.id}', id, 'employee', now(), '{${south.id}}' from added`);
  const add = () => api.call(maria, "POST /team", { displayName: "Luz", groupId: south.id });

  expect(outcome(await add())).toBe("201");
  expect((await add()).body.error.fields.groupId).toMatch(/at most 1,?000 people/);
  expect(await join(await inviteInto(south))).toMatchObject({ active: true, groupIds: [] });
});

test.each([
  ["a removal", (nora) => setActive(nora, false), (nora) => setActive(nora, true)],
  [
    "leaving",
    (nora) => api.ok(nora, "POST /me/leave"),
    async (nora) => join(await inviteInto(), nora),
  ],
])("%s ends her leading, and keeps her groups for her return", async (_, go, comeBack) => {
  const { maria, nora, ana, north } = sites;
  await go(nora);
  const without = await current(north);
  expect([without.memberIds.length, without.leadIds]).toEqual([3, []]);
  expect(without.updatedAt).not.toBe(north.updatedAt);

  const { memberIds, updatedAt: seenUpdatedAt } = await sites.setPeople(north, [ana]);
  await comeBack(nora);
  expect(await membershipOf(nora)).toMatchObject({ groupIds: [north.id], leadGroupIds: [] });
  const answer = await api.call(maria, `PATCH /groups/${north.id}`, { memberIds, seenUpdatedAt });
  expect(outcome(answer)).toBe("409 group_changed");
});

test("she returns to her invite's group and her old ones, but to none that was deleted", async () => {
  const { maria, dora, north, south } = sites;
  const east = await sites.makeGroup("East");
  await api.ok(dora, "POST /me/leave");
  await api.ok(maria, `DELETE /groups/${north.id}`);
  expect((await join(await inviteInto(east), dora)).groupIds).toEqual([south.id, east.id]);

  await api.ok(dora, "POST /me/leave");
  expect((await join(await inviteInto(south), dora)).groupIds).toEqual([south.id, east.id]);
});

test("a deleted account is on no list", async () => {
  const { sam, carl, dora, south } = sites;
  await api.ok(sam, "DELETE /me", { password: PASSWORD });
  expect(await current(south)).toMatchObject({
    memberIds: userIdsOf([carl, dora]).sort(),
    leadIds: [],
  });
});

test("after a restore, a leading that had ended stays ended, and the others go on", async () => {
  const { maria, nora, ana, eve, north, south } = sites;
  const east = await sites.makeGroup("East", [], [nora, eve]);
  const loadBackup = await api.snapshot();
  const backTo = api.clock.now();

  await sites.setLeads(north, [ana]);
  await api.ok(maria, `DELETE /groups/${south.id}`);
  await setActive(eve, false);
  await setActive(eve, true);
  const asText = (value) => (typeof value === "string" ? value : JSON.stringify(value));
  const replaced = await readReplaced(async (statement) =>
    (await api.rows(statement)).map((row) => Object.values(row).map(asText)),
  );
  await loadBackup();
  await api.database.transaction((tx) => keepEndings({ tx, replaced, backTo, now: backTo + 1 }));

  expect((await api.ok(maria, "GET /groups")).groups).toEqual([
    { ...east, leadIds: [nora.userId] },
    { ...north, leadIds: [] },
    { ...south, leadIds: [] },
  ]);
});
