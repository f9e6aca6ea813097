// The eleven acceptance checks, on a narrow Mexican phone: in Spanish, on a 12-hour clock.
import { DAY_MS, HOUR_MS } from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { untilReadyForBasement } from "./offline/basement";
import { expectAccessible, pullDown, startTestServer } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { recordNotices } from "./setup/notices";
import { openApp } from "./setup/steps";

const MEXICAN_PHONE = { locale: "es-MX", width: 320 };
const WAIT = { timeout: 30_000 };

/** Ana reads Spanish and works from 9:00 to 17:00. Her manager Maria reads English. */
async function startShift(prepare = async (_company) => {}, phoneOptions = {}) {
  const server = await startTestServer();
  const maria = await server.createCompany();
  const ana = await server.hire(maria);
  const assign = (fields = {}) => server.assign(maria, ana, { title: "Cuarto 101", ...fields });
  const shifts = [3, 4].map((weekday) => ({ weekday, start: "09:00", end: "17:00" }));
  await server.ok(ana, "PATCH /me", { language: "es" });
  await server.ok(ana, "PUT /prefs", { newTask: false, completion: false });
  await server.ok(maria, "PUT /shifts", { userId: ana.userId, shifts });
  await prepare({ server, ana, assign });
  await server.ok(ana, "PUT /prefs", { newTask: true, completion: true });

  const app = await openApp(server, { ...MEXICAN_PHONE, ...phoneOptions });
  const notices = await recordNotices(app.context);
  await app.fill({ Correo: ana.email, Contraseña: ana.password });
  await app.tap("Iniciar sesión");
  await app.untilStarted();
  return {
    server,
    ana,
    assign,
    app,
    expectNotices: (...texts) => expect.poll(() => notices, WAIT).toEqual(texts),
    savedDay: () => expect.poll(() => server.ok(ana, "GET /days/2027-01-06"), WAIT),
  };
}

async function expectUsable({ page }) {
  expect(await misfitsOf(page)).toEqual([]);
  await expectAccessible(page);
}

test("acceptance checks 1 and 2 in Spanish: a bad code, and joining", async () => {
  const server = await startTestServer();
  const maria = await server.createCompany();
  const expired = await server.ok(maria, "POST /invites");
  await server.clock.advance(8 * DAY_MS);
  const valid = await server.ok(maria, "POST /invites");

  const app = await openApp(server, MEXICAN_PHONE);
  await app.tap("Crear cuenta");
  await app.fill({ Nombre: "Ana", Correo: "ana@example.com", Contraseña: "correct horse" });
  await app.tap("Crear cuenta");
  await app.fill({ "Código de invitación": expired.code });
  await app.tap("Unirme");
  await app.see("El código no es válido");
  await expectUsable(app);

  await app.fill({ "Código de invitación": valid.code });
  await app.tap("Unirme");
  await app.see("No hay tareas esta semana.");
  const { members } = await server.ok(maria, "GET /team");
  expect(members).toContainEqual(
    expect.objectContaining({ displayName: "Ana", role: "employee", language: "es" }),
  );
});

test("acceptance checks 3, 4, 9 and 10 in Spanish: a new task, its completion, the badge and the photo", async () => {
  const { app, assign, expectNotices, savedDay } = await startShift();
  const newTask = "Tarea nueva\nCuarto 101 · mié 6 de ene, 2:00\u00a0p.m. · 20 puntos";
  await app.tap(/^Hoy, miércoles 6 de enero\. Turno de 9:00\sa\.m\. a 5:00\sp\.m\. Sin tareas/);
  await app.see("No hay tareas este día.");
  await assign({ start: "14:00" });
  await pullDown(app.page);
  await app.see("Cuarto 101");
  await app.runChecks();
  await expectNotices(newTask);
  await expectUsable(app);

  await app.tap(/^Cuarto 101, 2:00\sp\.m\., .*30 min, 20 puntos, Asignada/);
  await app.fill({ Nota: "Terminé temprano" });
  await app.tap("Completar tarea", "Confirmar");
  await app.see("Tarea completada. Ganaste 20 puntos y el bono de 10 puntos.");
  await savedDay().toMatchObject({ tasks: [{ status: "completed", note: "Terminé temprano" }] });
  await expectNotices(newTask, "Tarea completada\nCuarto 101 · Llevas 1 de 1 del 6 ene");
  await app.tap("Atrás");
  await app.control(/^Cuarto 101, .*Completada/).waitFor();
  await app.see("30 puntos");
  await app.tap("Atrás");
  await app.control(/^Hoy, .*Hechas: 1 de 1, 100%\. 10 puntos de bono/).waitFor();

  await app.openTab("Perfil");
  const badge = app.page.getByRole("listitem").filter({ hasText: "Primera tarea" });
  await badge.getByText("Ganada el 6 ene").waitFor();

  // Granting some permissions denies all the others.
  await app.context.grantPermissions([]);
  await app.tap("Tomar foto");
  await app.see(/^Shiftpoints no tiene permiso para usar la cámara\./);
  await app.control("Abrir ajustes").waitFor();
  await expectUsable(app);
});

test("acceptance checks 5 and 11 in Spanish: a cached start, and an offline completion", async () => {
  const { server, app, savedDay } = await startShift(({ assign }) => assign(), {
    serviceWorker: true,
  });
  await untilReadyForBasement(app.page);
  await app.context.setOffline(true);
  await server.stop();
  await server.clock.advance(2 * HOUR_MS);

  await app.page.goto("");
  await app.see(/^Actualizado 9:0\d\sa\.m\.$/);
  await app.control("Completar Cuarto 101", "checkbox").tap();
  await app.tap("Confirmar");
  await app.see("Todo lo de hoy está hecho.");
  await app.see("Sin conexión · 1 por enviar");
  await expectUsable(app);

  await server.start();
  await app.context.setOffline(false);
  await savedDay().toMatchObject({ points: 30, tasks: [{ status: "completed" }] });
});

test("acceptance checks 6, 7 and 8 in Spanish: a missed task, the week's figures and the reminders", async () => {
  const { server, ana, app, expectNotices } = await startShift(async ({ server, ana, assign }) => {
    for (const title of ["Cuarto 102", "Cuarto 103", "Cuarto 104"]) {
      await server.complete(ana, await assign({ title }));
    }
    await assign({ date: "2027-01-07" });
  });
  await app.openTab("Perfil");
  await app.tap("Ajustes de notificaciones");
  await app.see("Tus puntos, el domingo a las 6:00 p.m.");
  await app.control("Recordatorio de la mañana", "switch").tap();
  await expect.poll(() => server.ok(ana, "GET /prefs"), WAIT).toMatchObject({ morning: false });
  await app.page.waitForFunction(() =>
    Object.values(localStorage).join().includes('"morning":false'),
  );
  await app.tap("Atrás");

  // Moving the clock under a request would make the phone's look wrong.
  await app.context.setOffline(true);
  await server.clock.set("2027-01-07T07:00:05Z");
  await server.clock.set("2027-01-07T13:00:05Z");
  await expectNotices("Mitad del turno\n1 tarea por hacer");

  await server.clock.set("2027-01-08T00:00:05Z");
  await app.openTab("Semana");
  await app.tap(/^jueves 7 de enero\. .*Hechas: 0 de 1, 0%/);
  await app.control(/^Cuarto 101, .*Vencida/).waitFor();
  await app.tap("Atrás");

  await app.openTab("Desempeño");
  await app.control("Esta semana", "radio").tap();
  await app.see("Hechas: 3 · Vencidas: 1 · Pendientes: 0");
  expect(await app.page.getByTestId("headline").innerText()).toMatch(
    /75%\s+Cumplimiento.*70 puntos\s+60 por tareas · 10 de bono/s,
  );
  await expectUsable(app);
});
