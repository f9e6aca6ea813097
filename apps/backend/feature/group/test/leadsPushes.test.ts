import { MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { createSites } from "./sites";

const api = await suiteBackend();
const TODAY = "2027-01-06";

/** The sites, with phones for the manager and both leads. */
async function createSitesWithPhones() {
  const sites = await createSites(api);
  const { maria, nora, sam } = sites;
  const phones = [maria, nora, sam].map((person) => ({ person, after: "0" }));
  for (const { person } of phones) {
    await api.ok(person, "PUT /devices", {
      installationId: person.userId,
      platform: "web",
      pushHandle: "h",
    });
  }

  /** What is new on each phone that has anything, about others' work. */
  async function heard() {
    const news = {};
    for (const phone of phones) {
      const { person, after } = phone;
      const inbox = await api.ok(
        person,
        `GET /pushes?installationId=${person.userId}&after=${after}`,
      );
      phone.after = inbox.lastPushId;
      const kinds = inbox.pushes
        .map(({ about }) => about)
        .filter((about) => ALL_THREE.includes(about));
      if (kinds.length > 0) news[person.displayName] = kinds;
    }
    return news;
  }

  async function finish(person, fields = {}) {
    api.clock.advance(MINUTE_MS);
    const task = await api.assign(maria, person, { needsCheck: true, ...fields });
    await api.complete(person, task);
    return task;
  }

  async function raiseAllThree(person, fields = {}) {
    const task = await api.assign(maria, person, fields);
    await api.ok(person, `POST /tasks/${task.id}/flag`, { reason: "no_access" });
    await api.ok(person, "POST /problems", { text: "The tap leaks", ...fields });
    await finish(person, fields);
  }
  return { ...sites, heard, finish, raiseAllThree };
}

const ALL_THREE = ["flagged", "problem", "toCheck"];

test("a group's news goes to its lead alone, and that of no group to the managers", async () => {
  const { ana, dora, eve, heard, raiseAllThree } = await createSitesWithPhones();
  await raiseAllThree(ana);
  expect(await heard()).toEqual({ Nora: ALL_THREE });
  await raiseAllThree(eve);
  expect(await heard()).toEqual({ Maria: ALL_THREE });
  await raiseAllThree(dora, { groupId: null });
  expect(await heard()).toEqual({ Nora: ALL_THREE, Sam: ALL_THREE });
});

test("the only lead's own news goes to the managers", async () => {
  const { nora, heard, raiseAllThree } = await createSitesWithPhones();
  await raiseAllThree(nora);
  expect(await heard()).toEqual({ Maria: ALL_THREE });
});

test.each([
  ["at 02:00 in her night shift", "02:00", { Nora: ALL_THREE }],
  ["after it", "06:00", { Maria: ALL_THREE, Nora: ALL_THREE }],
])("who hears %s", async (_, time, expected) => {
  const { maria, nora, ana, heard, raiseAllThree } = await createSitesWithPhones();
  const shifts = [{ weekday: 3, start: "22:00", end: "06:00" }];
  await api.ok(maria, "PUT /shifts", { userId: nora.userId, shifts });
  api.clock.set(`2027-01-07T${time}:00Z`);
  await raiseAllThree(ana);
  expect(await heard()).toEqual(expected);
});

test("a manager hears while the lead is away, and always if she is named a lead", async () => {
  const { maria, nora, sam, ana, carl, south, setLeads, heard, raiseAllThree } =
    await createSitesWithPhones();
  await api.ok(maria, "PUT /rota", { days: [{ userId: nora.userId, date: TODAY, away: true }] });
  await raiseAllThree(ana);
  expect(await heard()).toEqual({ Maria: ALL_THREE, Nora: ALL_THREE });

  await setLeads(south, [sam, maria]);
  await raiseAllThree(carl);
  expect(await heard()).toEqual({ Maria: ALL_THREE, Sam: ALL_THREE });
});

test("pushes that wait for someone who no longer leads that group tell her nothing", async () => {
  const { nora, ana, north, south, setLeads, heard, raiseAllThree } = await createSitesWithPhones();
  await raiseAllThree(ana);
  await setLeads(north, []);
  await setLeads(south, [nora]);
  expect(await heard()).toEqual({});
});

test("one push stands for a group's work to check, and another group's holds no push back", async () => {
  const { maria, ana, carl, eve, heard, finish } = await createSitesWithPhones();
  const first = [await finish(eve), await finish(ana)];
  await finish(carl);
  await heard();
  await finish(carl);
  expect(await heard()).toEqual({});

  await api.ok(maria, "POST /tasks/settle", {
    action: "pass",
    tasks: first.map(({ id }) => ({ id })),
  });
  await finish(eve);
  await finish(ana);
  expect(await heard()).toEqual({ Maria: ["toCheck"], Nora: ["toCheck"] });
});
