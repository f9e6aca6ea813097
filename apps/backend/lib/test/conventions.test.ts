import { once } from "node:events";
import { request } from "node:http";
import { gunzipSync } from "node:zlib";

import { LIMITS, SERVER_TIME_HEADER } from "@shiftpoints/contract";
import { describe, expect, onTestFinished, test } from "vitest";

import { outcome, suiteBackend } from "../../test/suiteBackend";
import { START } from "../../test/testBackend";

const api = await suiteBackend();
const url = await api.listen();

test("every answer carries the clock and can be read from any origin", async () => {
  for (const route of ["GET /health", "GET /me", "GET /nowhere", "DELETE /me", "OPTIONS /week"]) {
    const { headers } = await api.call(null, route);
    expect(headers.get(SERVER_TIME_HEADER)).toBe(START);
    expect(headers.get("access-control-allow-origin")).toBe("*");
    expect(headers.get("access-control-expose-headers")).toBe("etag, retry-after, x-server-time");
  }
  expect(outcome(await api.call(null, "GET /nowhere"))).toBe("404 not_found");
  const { status, headers } = await api.call(null, "OPTIONS /tasks/1");
  expect(status).toBe(204);
  expect(headers.get("access-control-allow-headers")).toContain("authorization");
  expect(headers.get("access-control-allow-methods")).toContain("PATCH");
});

test("a GET is 304 until its answer changes, also by midnight or a renamed type", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  let etag = (await api.call(ana, "GET /week")).headers.get("etag");
  async function ask() {
    const answer = await api.call(ana, "GET /week", undefined, { "if-none-match": `"x", ${etag}` });
    etag = answer.headers.get("etag");
    return answer.status;
  }

  expect(await ask()).toBe(304);
  await api.ok(maria, `PATCH /task-types/${task.typeId}`, { name: "Rooms" });
  expect([await ask(), await ask()]).toEqual([200, 304]);
  api.clock.set("2027-01-07T00:00:00Z");
  expect([await ask(), await ask()]).toEqual([200, 304]);
});

test("only a large answer is compressed, and only when asked", async () => {
  const ask = (route, encodings) =>
    api.call(null, route, undefined, { "accept-encoding": encodings });
  const plain = await api.call(null, "GET /openapi.json");
  const packed = await ask("GET /openapi.json", "br, gzip");

  expect(JSON.parse(gunzipSync(packed.body))).toEqual(plain.body);
  expect(packed.headers.get("etag")).toBe(plain.headers.get("etag"));
  expect((await ask("GET /openapi.json", "gzip;q=0")).body).toEqual(plain.body);
  expect((await ask("GET /health", "gzip")).body).toEqual({
    status: "ok",
    lastBackupAgeSeconds: null,
  });
});

test("a missing body is an empty object, and the content type does not matter", async () => {
  const maria = await api.createCompany();
  for (const type of ["application/json", "text/plain", "application/x-www-form-urlencoded"]) {
    const invite = (body) => api.call(maria, "POST /invites", body, { "content-type": type });
    expect((await invite(undefined)).body.maxUses).toBe(50);
    expect((await invite(" ")).body.maxUses).toBe(50);
    expect((await invite('{"maxUses":3}')).body.maxUses).toBe(3);
  }
});

test("a 400 gives each field its own message", async () => {
  const { body } = await api.call(null, "POST /auth/sign-up", { email: "ana", password: "short" });

  expect(body.error.fields).toEqual({
    email: "Enter an e-mail address, such as name@example.com",
    password: "Password needs at least 8 characters",
    displayName: "Name is required",
  });
});

test("a nested field is named by its whole path", async () => {
  const { maria, ana } = await api.team();
  const monday = { weekday: 1, start: "09:00", end: "17:00" };
  const shifts = [monday, { ...monday, weekday: 2, end: "25:00" }];

  const { body } = await api.call(maria, "PUT /shifts", { userId: ana.userId, shifts });

  expect(body.error.fields).toEqual({ "shifts.1.end": "Enter a time as HH:mm" });
});

describe("the body limit", () => {
  /** Sends the start of a body that never ends, and waits for the answer. */
  async function answerToUnfinished(headers, bytes: number) {
    const sending = request(`${url}/auth/sign-in`, { method: "POST", headers });
    onTestFinished(() => sending.destroy());
    sending.on("error", () => {}).write(Buffer.alloc(bytes, " "));
    const [response] = await once(sending, "response");
    return response.statusCode;
  }

  test("refuses by the declared length, before the body comes", async () => {
    expect(await answerToUnfinished({ "content-length": 10 ** 9 }, 1)).toBe(413);
  });

  test("refuses a body of no declared length as soon as it is too long", async () => {
    expect(await answerToUnfinished({}, LIMITS.jsonBodyBytes + 1)).toBe(413);
  });

  test("is exact, and the refusal names it", async () => {
    const maria = await api.createCompany();
    const invite = (bytes) => api.call(maria, "POST /invites", "{}".padEnd(bytes));

    expect((await invite(LIMITS.jsonBodyBytes)).status).toBe(201);
    expect((await invite(LIMITS.jsonBodyBytes + 1)).body.error.message).toContain("64 KB");
  });
});

test("a failed statement is a 500 whose log holds no token, password or note", async () => {
  const { maria, ana } = await api.team();
  const task = await api.assign(maria, ana);
  await api.rows("alter table tasks add constraint sabotage check (note is null)");
  await api.rows("alter table users add constraint sabotage check (false) not valid");
  onTestFinished(async () => {
    for (const table of ["tasks", "users"])
      await api.rows(`alter table ${table} drop constraint sabotage`);
  });
  const post = (path, body) =>
    fetch(url + path, {
      method: "POST",
      headers: { authorization: `Bearer ${ana.token}` },
      body: JSON.stringify(body),
    });

  const answers = [
    await post(`/tasks/${task.id}/complete`, { note: "private note" }),
    await post("/auth/sign-up", {
      email: "b@example.com",
      password: "private word",
      displayName: "B",
    }),
  ];

  expect(answers.map((answer) => answer.status)).toEqual([500, 500]);
  expect(api.logs.map((line) => JSON.parse(line).error.sqlState)).toEqual(["23514", "23514"]);
  const seen = [...api.logs, ...(await Promise.all(answers.map((answer) => answer.text())))].join();
  for (const secret of ["private", "argon2", ana.token]) expect(seen).not.toContain(secret);
  expect(await api.rows("select from point_entries")).toEqual([]);
});
