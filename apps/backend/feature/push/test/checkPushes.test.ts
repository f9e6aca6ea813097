import { DAY_MS, MINUTE_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { suiteBackend } from "../../../test/suiteBackend";
import { createKitchen } from "../../task/test/kitchen";

const api = await suiteBackend();

const READY = "Work is ready for your check";

/** Gives the function that collects what is new on her phone about one thing. */
async function phoneOf(person, about = "toCheck") {
  const installationId = person.userId;
  await api.ok(person, "PUT /devices", { installationId, platform: "web", pushHandle: "h" });
  let after = "0";
  return async () => {
    const inbox = await api.ok(
      person,
      `GET /pushes?installationId=${installationId}&after=${after}`,
    );
    after = inbox.lastPushId;
    return inbox.pushes
      .filter((push) => push.about === about)
      .map(({ title, body }) => `${title}: ${body}`.replace(/\p{Cf}/gu, ""));
  };
}

async function createFloor() {
  const kitchen = await createKitchen(api);
  const room = (person, title) => api.assign(kitchen.maria, person, { title, needsCheck: true });
  async function finish(person, title) {
    api.clock.advance(MINUTE_MS);
    return (await api.complete(person, await room(person, title))).task;
  }
  return { ...kitchen, room, finish, marias: await phoneOf(kitchen.maria) };
}

test("a manager is pushed once, and again only when she has checked all of it or days have passed", async () => {
  const { ana, finish, marias, settle } = await createFloor();
  const first = await finish(ana, "101");
  expect(await marias()).toEqual([`${READY}: 101`]);

  const second = await finish(ana, "102");
  await settle("pass", [first]);
  const third = await finish(ana, "103");
  expect(await marias()).toEqual([]);

  await settle("pass", [second, third]);
  await finish(ana, "104");
  expect(await marias()).toEqual([`${READY}: 104`]);
  api.clock.advance(3 * DAY_MS);
  await finish(ana, "105");
  expect(await marias()).toEqual([`${READY}: 105`]);
});

test("a push that is collected late names what still waits, and is dropped if nothing does", async () => {
  const { ana, finish, marias, settle } = await createFloor();
  await settle("pass", [await finish(ana, "100")]);
  expect(await marias()).toEqual([]);

  await settle("sendBack", [await finish(ana, "101")]);
  const first = await finish(ana, "102");
  for (const title of ["103", "104", "105", "106", "107"]) await finish(ana, title);
  await settle("pass", [first]);
  expect(await marias()).toEqual([`${READY}: 103, 104, 105 · and more`]);
});

test("rooms that are finished at the same moment store one push", async () => {
  const { ana, ben, cleo, room } = await createFloor();
  const people = [ana, ben, cleo];
  const rooms = await Promise.all(people.map((person) => room(person, "101")));
  await Promise.all(people.map((person, at) => api.complete(person, rooms[at])));
  expect(await api.rows("select id from pushes where kind = 'toCheck'")).toHaveLength(1);
});

test("only those who could check are told, of credited work too", async () => {
  const { maria, ana, ben, room, finish, marias, settle } = await createFloor();
  await api.ok(maria, `PATCH /team/${ben.userId}`, { role: "manager" });
  const [anas, bens] = [await phoneOf(ana), await phoneOf(ben)];
  async function credit(person, title) {
    const task = await room(person, title);
    await api.ok(person, `POST /tasks/${task.id}/flag`, { reason: "did_it" });
    await settle("credit", [task]);
  }

  await finish(ben, "Office");
  expect(await marias()).toEqual([`${READY}: Office`]);
  await credit(ben, "Lobby");
  expect([await anas(), await bens()]).toEqual([[], []]);
  await credit(ana, "101");
  expect(await bens()).toEqual([`${READY}: 101`]);
});

test("she is pushed the note of a Send back, in her language", async () => {
  const { ana, finish, settle } = await createFloor();
  await api.ok(ana, "PATCH /me", { language: "es" });
  const anas = await phoneOf(ana, "reopened");
  await settle("sendBack", [await finish(ana, "101")], "El espejo");
  expect(await anas()).toEqual([
    expect.stringMatching(/^Te devolvieron una tarea: 101 .*“El espejo”$/),
  ]);
});
