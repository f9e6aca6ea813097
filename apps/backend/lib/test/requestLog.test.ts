import { expect, test } from "vitest";

import { CRASH } from "../../test/routeTable";
import { outcome, suiteBackend } from "../../test/suiteBackend";

const api = await suiteBackend();

test("each request is one line, which holds nothing that the caller wrote", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  api.requestLog.length = 0;

  await api.ok(ana, `POST /tasks/${task.id}/complete`, { note: "private note" });
  await api.call(ana, "GET /week?start=private");
  await api.call(null, "GET /tasks/private");
  await api.call(ana, "GET /private?token=private");

  const ms = expect.any(Number);
  expect(api.requestLog.map((line) => JSON.parse(line))).toMatchObject([
    { route: "POST /tasks/{id}/complete", userId: ana.userId, status: 200, ms },
    { route: "GET /week", userId: ana.userId, status: 400, code: "invalid_request", ms },
    { route: "GET /tasks/{id}", status: 401, code: "unauthorized", ms },
    { route: "other", status: 404 },
  ]);
  for (const secret of ["private", ana.token]) expect(api.requestLog.join()).not.toContain(secret);
});

test("a crash is logged with its user, ten times an hour at most", async () => {
  const ana = await api.signUp("Ana");
  const report = async () => (await api.call(ana, "POST /crashes", CRASH)).status;

  for (let count = 0; count < 10; count++) expect(await report()).toBe(204);
  expect(await report()).toBe(429);

  expect(api.logs).toHaveLength(10);
  expect(JSON.parse(api.logs[0])).toMatchObject({ userId: ana.userId, crash: CRASH });
});

test("a crash report has no room for a message, a query or endless frames", async () => {
  const ana = await api.signUp("Ana");
  const [frame] = CRASH.frames;
  const send = (change) => api.call(ana, "POST /crashes", { ...CRASH, ...change });

  for (const change of [
    { errorName: "Error: private note" },
    { frames: [{ ...frame, file: "reset?token=private" }] },
    { frames: Array(16).fill(frame) },
  ]) {
    expect(outcome(await send(change))).toBe("400 invalid_request");
  }
  expect((await send({ message: "private note" })).status).toBe(204);

  expect(api.logs).toHaveLength(1);
  expect(api.logs[0]).not.toContain("private");
});

test("a 401 says whether a token arrived at all", async () => {
  const fieldsFor = async (authorization) =>
    (await api.call(null, "GET /me", undefined, authorization && { authorization })).body.error
      .fields;

  for (const header of [undefined, "Basic cHJveHk6cHJveHk=", "Bearer aGVhZA.Ym9keQ.c2ln"]) {
    expect(await fieldsFor(header)).toEqual({ authorization: expect.any(String) });
  }
  expect(await fieldsFor("Bearer expired")).toBeUndefined();
});
