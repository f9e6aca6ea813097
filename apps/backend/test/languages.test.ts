import { readFileSync } from "node:fs";

import { say } from "@shiftpoints/i18n";
import { translatorFor } from "@shiftpoints/i18n/server";
import { MIGRATIONS_DIR } from "@shiftpoints/infra/migrations";
import { sql } from "drizzle-orm";
import { afterAll, beforeAll, describe, expect, test } from "vitest";

import { createWebApp } from "../infra/web/webApp";
import { createTestBackend, type Manager, PASSWORD, type TestBackend } from "./testBackend";

const SPANISH = { "accept-language": "es-MX" };

let api: TestBackend;
let maria: Manager;
beforeAll(async () => {
  api = await createTestBackend();
  maria = await api.createCompany();
});
afterAll(() => api.close());

async function hireSpanishReader(name) {
  const person = await api.hire(maria, name);
  await api.ok(person, "PATCH /me", { language: "es" });
  return person;
}

describe("an error", () => {
  test.each([
    ["", "Sign in to continue"],
    ["*", "Sign in to continue"],
    ["fr-CA", "Sign in to continue"],
    ["es;q=0", "Sign in to continue"],
    ["es;q=0.4, en-US", "Sign in to continue"],
    ["ES-mx", "Inicia sesión para continuar"],
    ["fr, es-419;q=0.8, en;q=0.5", "Inicia sesión para continuar"],
  ])("for Accept-Language '%s' reads: %s", async (header, message) => {
    const { body } = await api.call(null, "GET /me", undefined, { "accept-language": header });

    expect(body.error).toMatchObject({ code: "unauthorized", message });
  });

  test("words each field, and can be worded again from its codes", async () => {
    const request = { email: "a@example.com", password: "short", displayName: "" };

    const { error } = (await api.call(null, "POST /auth/sign-up", request, SPANISH)).body;

    expect(error.fields).toEqual({
      password: "El campo “Contraseña” necesita al menos 8 caracteres",
      displayName: "Completa el campo “Nombre”",
    });
    expect(error.phrases.map((phrase) => say(translatorFor("en"), phrase))).toEqual([
      "Password needs at least 8 characters",
      "Name is required",
    ]);
  });

  test("spells its date for the reader, and takes a name as plain text", async () => {
    const { userId } = await api.hire(maria, "$t(field.name) {{x}} $&");
    const days = [
      { userId, date: "2027-01-07", shift: { start: "22:00", end: "08:00" } },
      { userId, date: "2027-01-08", shift: { start: "07:00", end: "12:00" } },
    ];

    const { body } = await api.call(maria, "PUT /rota", { days }, SPANISH);

    expect(body.error.message).toContain("de $t(field.name) {{x}} $& del jueves 7 de enero");
  });

  test("of an import comes from the reader's process in the caller's language", async () => {
    const file = "nombre,tarea,fecha,hora,minutos,puntos,tipo\nNadie,A,2027-01-07,9:00,5,5,General";
    const send = async (query, text = file) =>
      (await api.call(maria, `POST /tasks/import${query}`, text, SPANISH)).body;
    const message = "Nadie tiene el nombre o correo “Nadie”";

    expect((await send("")).errors).toMatchObject([{ row: 2, column: "assignee", message }]);
    expect((await send("?save=true")).error.message).toBe(
      `No se importó nada. Fila 2, asignado a: ${message}`,
    );
    expect((await send("", "nada")).error.message).toMatch(/^Envía un archivo CSV/);
  });
});

test("a push and a mail follow their reader, not whoever caused them", async () => {
  const rosa = await hireSpanishReader("Rosa");
  await api.ok(rosa, "PUT /devices", { installationId: "r", platform: "web", pushHandle: "r" });

  await api.assign(maria, rosa, { date: "2027-01-07" });
  await api.ok(null, "POST /auth/reset", { email: rosa.email });
  await api.ok(maria, `POST /team/${rosa.userId}/reset-link`);

  const { pushes } = await api.ok(rosa, "GET /pushes?installationId=r");
  expect(pushes).toMatchObject([{ title: "Tarea nueva" }]);
  expect(pushes[0].body).toMatch(/^Clean room 101 · jue 7 (de )?ene, 09:00 · 20 puntos$/);
  expect(api.mail.map(({ subject }) => subject)).toEqual([
    "Restablece tu contraseña de Shiftpoints",
    "Tu gerente creó un enlace para restablecer tu contraseña de Shiftpoints",
  ]);
});

describe("the region and the clock in Accept-Language", () => {
  const AMERICAN = { "accept-language": "en-US-u-hc-h12" };

  test("shape a collected push, and any other header leaves it as it was", async () => {
    const joe = await api.hire(maria, "Joe");
    await api.ok(joe, "PUT /devices", { installationId: "j", platform: "web", pushHandle: "j" });
    await api.assign(maria, joe, { date: "2027-01-07", start: "14:00" });
    const bodyFor = async (headers) =>
      (await api.call(joe, "GET /sync?installationId=j", undefined, headers)).body.collected
        .pushes[0].body;

    expect(await bodyFor(AMERICAN)).toBe("Clean room 101 · Thu, Jan 7, 2:00\u00a0PM · 20 points");
    for (const header of ["", "*", "en", "en-U$-u-hc-h99", "en-12"]) {
      expect(await bodyFor({ "accept-language": header })).toContain("Thu 7 Jan, 14:00");
    }
  });

  test("shape an error's date and times", async () => {
    const { userId } = await api.hire(maria, "Kim");
    const days = [
      { userId, date: "2027-01-07", shift: { start: "22:00", end: "08:00" } },
      { userId, date: "2027-01-08", shift: { start: "00:00", end: "12:00" } },
    ];

    const { body } = await api.call(maria, "PUT /rota", { days }, AMERICAN);

    expect(body.error.message).toMatch(/Thursday, January 7 ends at 8:00\sAM .* 12:00\sAM$/);
  });
});

test("someone who signs up in Spanish gets Spanish task types and badges", async () => {
  const account = { email: "luz@example.com", password: PASSWORD, displayName: "Luz" };
  const luz = await api.ok(null, "POST /auth/sign-up", { ...account, language: "es" });
  await api.ok(luz, "POST /companies", { name: "Hotel Sol", timeZone: "UTC" });

  expect((await api.ok(luz, "GET /task-types")).taskTypes[1].name).toBe("Limpieza");
  expect((await api.ok(luz, "GET /me/profile")).badges[0].name).toBe("Primera tarea");
  expect((await api.call(luz, "PATCH /me", { language: "xx" })).status).toBe(400);
});

test.each(["csv", "xlsx"])("a Spanish %s export imports back as nothing new", async (format) => {
  const manager = await api.createCompany();
  await api.assign(manager, manager, { start: "23:00", overnight: true });

  const file = await api.ok(
    manager,
    `GET /reports/tasks.${format}?from=2027-01-06&to=2027-01-06&language=es`,
  );
  const imported = await api.ok(manager, "POST /tasks/import", file);

  expect(imported.headings).toContain("título");
  expect(imported).toMatchObject({ tasks: [], errors: [], skipped: [2] });
});

test("Accept-Language leaves a program's headings English", async () => {
  const route = "GET /reports/tasks.csv?from=2027-01-06&to=2027-01-06";

  expect(String((await api.call(maria, route, undefined, SPANISH)).body)).toContain(
    "assignee,title,date",
  );
});

test("the privacy page follows the browser, unless the app names a language", async () => {
  const page = async (path) => (await createWebApp(".").request(path, { headers: SPANISH })).text();

  expect(await page("/privacy")).toContain("<h2>Qué se guarda</h2>");
  expect(await page("/privacy?language=en")).toContain("<h2>What is stored</h2>");
});

test("the English that release 1.1.0 stored becomes facts", async () => {
  const { db } = api.database;
  const manager = await api.createCompany();
  const ben = await api.hire(manager, "Ben");
  const [left, ill] = [await api.assign(manager, ben), await api.assign(manager, ben)];
  await api.ok(manager, `POST /tasks/${ill.id}/excuse`, { reason: "Ill" });
  await api.ok(ben, "DELETE /me", { password: PASSWORD });
  const asStoredThen = [
    `update users set display_name = 'Former member' where id = '${ben.userId}'`,
    `update tasks set excuse = excuse - 'departure' || '{"reason": "No longer in the company"}'
      where id = '${left.id}'`,
    `update task_events set note = 'No longer in the company', details = '{}'
      where task_id = '${left.id}' and kind = 'excused'`,
  ];
  const migration = readFileSync(`${MIGRATIONS_DIR}/0020_languages.sql`, "utf8");
  const [_newColumn, ...updates] = migration.split("--> statement-breakpoint");

  for (const statement of [...asStoredThen, ...updates]) await db.execute(sql.raw(statement));

  const excuseOf = async ({ id }) => (await api.ok(manager, `GET /tasks/${id}`)).excuse;
  expect(await excuseOf(left)).toEqual({ reason: null, byDeparture: true });
  expect(await excuseOf(ill)).toEqual({ reason: "Ill" });
  const { events } = await api.ok(manager, `GET /tasks/${left.id}/history`);
  expect(events.at(-1)).toMatchObject({ kind: "excused", note: null, departure: "excused" });
  const { rows } = await db.execute(sql`select display_name from users where id = ${ben.userId}`);
  expect(rows).toEqual([{ display_name: "" }]);
  const report = "GET /reports/tasks.csv?from=2027-01-06&to=2027-01-06";
  expect(String(await api.ok(manager, report))).toMatch(/Former member.*No longer in the company/);
  expect(String(await api.ok(manager, `${report}&language=es`))).toMatch(
    /Exintegrante.*Ya no está en la empresa/,
  );
});
