import { expect, test } from "vitest";

import { beginWait } from "../../test/beginWait";
import { outcome, suiteBackend } from "../../test/suiteBackend";
import { createBusySites, namesOf, titlesOf } from "./sitesKit";

const api = await suiteBackend();

const WEEK = "from=2027-01-04&to=2027-01-10";

test("a list of people is a lead's own, or of the group that was asked for", async () => {
  const { maria, nora, ana, north, south } = await createBusySites(api);
  for (const route of ["GET /team?", "GET /rota?", "GET /board?", `GET /reports/team?${WEEK}&`]) {
    const names = async (reader, groupId = "") =>
      namesOf((await api.ok(reader, `${route}groupId=${groupId}`)).members);
    expect(await names(nora)).toEqual(["Ana", "Ben", "Dora", "Nora"]);
    expect(await names(nora, north.id)).toEqual(["Ana", "Ben", "Dora", "Nora"]);
    expect(await names(maria, south.id)).toEqual(["Carl", "Dora", "Sam"]);
    expect(await names(maria, "none")).toEqual(["Eve", "Maria"]);
    expect(await names(maria)).toHaveLength(8);
    for (const groupId of [south.id, "none", "North"]) {
      expect(outcome(await api.call(nora, `${route}groupId=${groupId}`))).toBe("404 not_found");
    }
    expect(outcome(await api.call(ana, `${route}groupId=${north.id}`))).toBe("403 manager_only");
  }
});

test("a lead's Team tells of no other group, no namesake outside it, and none of the managers' notices", async () => {
  const { maria, nora, sam, dora, north, south, setLeads } = await createBusySites(api);
  await setLeads(south, [sam, dora]);
  await api.ok(maria, "POST /team", { displayName: "Ana", groupId: south.id });
  await api.rows(`insert into task_photo_totals values ('${maria.company.id}', 1)`);

  const whole = await api.ok(maria, "GET /team");
  expect(whole).toMatchObject({ photos: { usedBytes: 1 } });
  expect(whole.members[0]).toMatchObject({ displayName: "Ana", sharesName: true });

  const hers = await api.ok(nora, "GET /team");
  expect(Object.keys(hers)).toEqual(["start", "members"]);
  expect(hers.members[0]).toMatchObject({ displayName: "Ana", sharesName: false });
  expect(hers.members[2]).toMatchObject({ groupIds: [north.id], leadGroupIds: [] });
  expect(JSON.stringify(hers)).not.toContain(south.id);
});

test("a lead reads her people's whole days and figures, and nobody else's", async () => {
  const { maria, nora, ana, carl, dora, north, south, give } = await createBusySites(api);
  await give(dora, north, "Lobby");
  await give(dora, south, "Terrace");
  await give(carl, north, "Stairs");

  for (const route of [
    "GET /week?",
    "GET /days/2027-01-06?",
    "GET /stats?period=week&",
    "GET /open-tasks?",
  ]) {
    const ask = (reader, { userId }) => api.call(reader, `${route}userId=${userId}`);
    expect((await ask(nora, dora)).body).toEqual((await ask(maria, dora)).body);
    expect(outcome(await ask(nora, carl))).toBe("404 not_found");
    expect(outcome(await ask(ana, dora))).toBe("403 manager_only");
  }
  const { tasks } = await api.ok(nora, `GET /days/2027-01-06?userId=${dora.userId}`);
  expect(titlesOf(tasks)).toEqual(["Lobby", "Terrace"]);
});

test("a wait gives a lead nothing once the person has left her group, or she leads it no more", async () => {
  const { nora, ana, ben, north, setPeople, setLeads } = await createBusySites(api);
  const forAna = await beginWait(api, nora, `GET /week?userId=${ana.userId}`);
  await setPeople(north, [nora, ben]);
  expect(outcome(await forAna.answer())).toBe("404 not_found");

  const forBen = await beginWait(api, nora, `GET /week?userId=${ben.userId}`);
  const forBoard = await beginWait(api, nora, "GET /board");
  await setLeads(north, []);
  expect(outcome(await forBen.answer())).toBe("403 manager_only");
  expect(outcome(await forBoard.answer())).toBe("403 manager_only");
});
