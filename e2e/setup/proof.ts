import { randomUUID } from "node:crypto";

import { JPEG } from "@shiftpoints/backend/feature/taskPhoto/test/photoKit";

import { startTestServer } from ".";
import { openApp } from "./steps";

const STEPS = [
  { id: "bins", kind: "check", label: "Bins emptied" },
  { id: "cold", kind: "number", label: "Minibar", unit: "°F", min: 33, max: 41 },
  { id: "bed", kind: "photo", label: "The bed" },
];

/** Two managers and two employees, whose side of a story is played through the API. */
export async function hotelWithProof(serverOptions = {}) {
  const server = await startTestServer(serverOptions);
  const maria = await server.createCompany();
  const [ana, ben, luis] = [
    await server.hire(maria, "Ana"),
    await server.hire(maria, "Ben"),
    await server.hire(maria, "Luis"),
  ];
  await server.ok(maria, `PATCH /team/${luis.userId}`, { role: "manager" });

  async function sendPhoto(person) {
    const id = randomUUID();
    await server.ok(person, `PUT /task-photos/${id}`, JPEG);
    return id;
  }
  const answers = ({ value = 37.5, photoId = randomUUID() } = {}) => [
    { stepId: "bins", done: true },
    { stepId: "cold", value },
    { stepId: "bed", photoId },
  ];
  const assignRoom = (person, title) =>
    server.assign(maria, person, { title, start: "14:00", steps: STEPS, needsCheck: true });

  return {
    server,
    maria,
    ana,
    ben,
    luis,
    sendPhoto,
    answers,
    assignRoom,

    async finishRoom(person, title, { note = null, ...given } = {}) {
      const task = await assignRoom(person, title);
      return (await server.complete(person, task, { results: answers(given), note })).task;
    },

    async signedIn(person, phone = {}) {
      const app = await openApp(server, phone);
      await app.signIn(person);
      await app.untilStarted();
      return app;
    },
  };
}
