import sharp from "sharp";

import { PASSWORD } from "./testBackend";

export const picture = (width = 64, height = 64, background = "teal") =>
  sharp({ create: { width, height, channels: 3, background } });

const monthlyRoutine = (manager, employee) => ({
  name: "Stocktaking",
  assigneeIds: [employee.userId],
  mode: "first",
  repeat: { monthDay: 15 },
  from: "2027-01-06",
  until: "2027-12-31",
  items: [
    { title: "Count", typeId: manager.taskTypes[0].id, start: "10:00", durationMin: 30, points: 5 },
  ],
});

/** Every kind of caller, and records that belong to the employee. */
export async function createWorld(api) {
  const { maria: manager, ana: employee } = await api.team();
  const removed = await api.hire(manager, "Removed");
  await api.ok(manager, `PATCH /team/${removed.userId}`, { active: false });
  const callers = {
    nobody: null,
    noCompany: await api.signUp("Outsider"),
    removed,
    employee,
    colleague: await api.hire(manager, "Ben"),
    manager,
    otherManager: await api.createCompany({ name: "Other Demo" }),
  };
  const jpeg = await picture().jpeg().toBuffer();
  const { photoUrl } = await api.ok(employee, "PUT /me/photo", jpeg);
  const taskPhotoPath = `/task-photos/${crypto.randomUUID()}`;
  await api.ok(employee, `PUT ${taskPhotoPath}`, jpeg);
  const { code } = await api.ok(manager, "POST /invites");
  const task = await api.assign(manager, employee);
  const problem = await api.ok(employee, "POST /problems", { text: "The tap leaks" });
  const toCheck = await api.assign(manager, employee, { needsCheck: true });
  await api.complete(employee, toCheck);
  const routine = await api.ok(manager, "POST /routines", monthlyRoutine(manager, employee));
  await api.ok(null, "POST /auth/reset", { email: employee.email });
  const resetToken = api.mail.at(-1).text.match(/token=(\S+)/)[1];
  const added = await api.ok(manager, "POST /team", { displayName: "Rosa" });
  const link = await api.ok(manager, `POST /team/${added.userId}/sign-in-link`);
  const group = await api.ok(manager, "POST /groups", { name: "Annex" });
  return {
    api,
    group,
    callers,
    added,
    link,
    employee,
    manager,
    jpeg,
    photoUrl,
    taskPhotoPath,
    code,
    task,
    problem,
    toCheck,
    routine,
    resetToken,
  };
}

// Statuses for: nobody, noCompany, removed, employee, colleague, manager, otherManager.
const anyone = (ok) => Array(7).fill(ok);
const users = (ok) => [401, ...Array(6).fill(ok)];
const members = (...statuses) => [401, 403, 403, ...statuses];
const managers = (ok, other = ok) => members(403, 403, ok, other);
const ownOrManagers = members(200, 403, 200, 404);
const withoutCompany = [401, 201, 201, 409, 409, 409, 409];

export const CRASH = {
  release: "1.0.0",
  platform: "android",
  errorName: "TypeError",
  screen: "Day",
  frames: [{ function: "DayScreen", file: "index.android.bundle", line: 1, column: 4711 }],
};

const type = { name: "Laundry", color: "#123456" };
const peopleOfGroup = (w) => ({ memberIds: [w.employee.userId], leadIds: [w.added.userId] });
const shifts = [{ weekday: 1, start: "09:00", end: "17:00" }];

/** For each route: who gets what, and a valid request as its path and body. */
export const ROUTE_TABLE = {
  "POST /auth/sign-up": [
    anyone(201),
    () => ["/auth/sign-up", { email: "new@example.com", password: PASSWORD, displayName: "New" }],
  ],
  "POST /auth/sign-in": [
    anyone(200),
    (w) => ["/auth/sign-in", { email: w.employee.email, password: PASSWORD }],
  ],
  "POST /auth/link": [
    anyone(200),
    (w) => ["/auth/link", { token: w.link.token, installationId: "phone" }],
  ],
  "POST /auth/link/check": [anyone(200), (w) => ["/auth/link/check", { token: w.link.token }]],
  "POST /auth/sign-out": [users(204), () => ["/auth/sign-out"]],
  "POST /auth/reset": [anyone(202), (w) => ["/auth/reset", { email: w.employee.email }]],
  "POST /auth/reset/confirm": [
    anyone(204),
    (w) => ["/auth/reset/confirm", { token: w.resetToken, password: "a new password" }],
  ],
  "POST /auth/reset/check": [anyone(204), (w) => ["/auth/reset/check", { token: w.resetToken }]],
  "PATCH /me": [
    users(200),
    () => ["/me", { displayName: "New", email: "new@example.com", password: PASSWORD }],
  ],
  "POST /me/password": [
    users(204),
    () => ["/me/password", { password: PASSWORD, newPassword: "a new password" }],
  ],
  "GET /open-tasks": [ownOrManagers, (w) => [`/open-tasks?userId=${w.employee.userId}`]],
  "POST /me/leave": [members(204, 204, 409, 204), () => ["/me/leave"]],
  "DELETE /me": [[401, 204, 204, 204, 204, 409, 204], () => ["/me", { password: PASSWORD }]],
  "PATCH /company": [
    managers(200),
    () => ["/company", { name: "Inn", timeZone: "Asia/Tokyo", keepPhotosDays: 90 }],
  ],
  "GET /invites": [managers(200), () => ["/invites"]],
  "DELETE /invites/{code}": [managers(204, 404), (w) => [`/invites/${w.code}`]],
  "POST /team/{userId}/reset-link": [
    managers(201, 404),
    (w) => [`/team/${w.employee.userId}/reset-link`],
  ],
  "POST /team/{userId}/sign-in-link": [
    managers(201, 404),
    (w) => [`/team/${w.added.userId}/sign-in-link`],
  ],
  "POST /team": [
    managers(201),
    () => ["/team", { id: crypto.randomUUID(), displayName: "Luz", language: "es" }],
  ],
  "POST /team/batch": [managers(201), () => ["/team/batch", { people: [{ displayName: "Luz" }] }]],
  "GET /groups": [managers(200), () => ["/groups"]],
  "POST /groups": [
    managers(201, 404),
    (w) => ["/groups", { id: crypto.randomUUID(), name: "Spa", ...peopleOfGroup(w) }],
  ],
  "PATCH /groups/{id}": [
    managers(200, 404),
    (w) => [
      `/groups/${w.group.id}`,
      { name: "Spa", ...peopleOfGroup(w), seenUpdatedAt: w.group.updatedAt },
    ],
  ],
  "DELETE /groups/{id}": [managers(204, 404), (w) => [`/groups/${w.group.id}`]],
  "GET /me": [users(200), () => ["/me"]],
  "POST /companies": [withoutCompany, () => ["/companies", { name: "Demo", timeZone: "UTC" }]],
  "POST /invites": [
    managers(201),
    () => ["/invites", { maxUses: 5, expiresInDays: 2, groupId: null }],
  ],
  "POST /join": [withoutCompany, (w) => ["/join", { code: w.code }]],
  "POST /join/check": [anyone(200), (w) => ["/join/check", { code: w.code }]],
  "POST /auth/deletion/check": [
    anyone(200),
    (w) => ["/auth/deletion/check", { userId: w.employee.userId }],
  ],
  "GET /board": [managers(200), () => ["/board?date=2027-01-06"]],
  "GET /task-types": [members(200, 200, 200, 200), () => ["/task-types"]],
  "POST /task-types": [managers(201), () => ["/task-types", type]],
  "PATCH /task-types/{id}": [managers(200, 404), (w) => [`/task-types/${w.task.typeId}`, type]],
  "GET /team": [managers(200), () => ["/team?start=2027-01-04"]],
  "PATCH /team/{userId}": [
    managers(200, 404),
    (w) => [`/team/${w.employee.userId}`, { role: "manager", active: true }],
  ],
  "PUT /shifts": [managers(200, 404), (w) => ["/shifts", { userId: w.employee.userId, shifts }]],
  "GET /rota": [managers(200), () => ["/rota?start=2027-01-04"]],
  "PUT /rota": [
    managers(200, 404),
    (w) => ["/rota", { days: [{ userId: w.employee.userId, date: "2027-01-08", away: true }] }],
  ],
  "POST /tasks": [
    managers(201, 404),
    (w) => ["/tasks", w.api.taskFor(w.manager, w.employee, { description: "Both beds" })],
  ],
  "POST /tasks/batch": [
    managers(201, 404),
    (w) => ["/tasks/batch", { tasks: [w.api.taskFor(w.manager, w.employee)] }],
  ],
  "PATCH /tasks/batch": [
    managers(200, 404),
    (w) => ["/tasks/batch", { ids: [w.task.id], assigneeId: w.manager.userId, date: w.task.date }],
  ],
  "POST /tasks/batch/delete": [managers(200), (w) => ["/tasks/batch/delete", { ids: [w.task.id] }]],
  "POST /tasks/batch/undo": [managers(200), (w) => ["/tasks/batch/undo", { ids: [w.task.id] }]],
  "GET /tasks/{id}": [members(200, 404, 200, 404), (w) => [`/tasks/${w.task.id}`]],
  "GET /tasks/{id}/history": [members(200, 404, 200, 404), (w) => [`/tasks/${w.task.id}/history`]],
  "PATCH /tasks/{id}": [
    managers(200, 404),
    (w) => [`/tasks/${w.task.id}`, w.api.taskFor(w.manager, w.employee, { points: 5 })],
  ],
  "DELETE /tasks/{id}": [managers(204, 404), (w) => [`/tasks/${w.task.id}`]],
  "POST /tasks/{id}/reopen": [managers(200, 404), (w) => [`/tasks/${w.task.id}/reopen`]],
  "POST /tasks/{id}/check": [
    managers(200, 404),
    (w) => [`/tasks/${w.toCheck.id}/check`, { passed: false, note: "The mirror" }],
  ],
  "POST /tasks/{id}/complete": [
    members(200, 409, 409, 409),
    (w) => [
      `/tasks/${w.task.id}/complete`,
      { note: "Done", actionId: "tap", completedAt: w.task.givenAt },
    ],
  ],
  "POST /tasks/{id}/flag": [
    members(200, 409, 409, 409),
    (w) => [`/tasks/${w.task.id}/flag`, { reason: "broken", note: "The tap", actionId: "tap" }],
  ],
  "DELETE /tasks/{id}/flag": [members(204, 404, 204, 404), (w) => [`/tasks/${w.task.id}/flag`]],
  "POST /tasks/{id}/excuse": [
    managers(204, 404),
    (w) => [`/tasks/${w.task.id}/excuse`, { reason: "Room closed" }],
  ],
  "POST /tasks/settle": [
    managers(200),
    (w) => ["/tasks/settle", { action: "excuse", reason: "Sick", tasks: [{ id: w.task.id }] }],
  ],
  "POST /problems": [
    members(201, 201, 201, 201),
    (w) => [
      "/problems",
      {
        id: crypto.randomUUID(),
        text: "The lamp is out",
        photoIds: [],
        taskId: w.task.id,
        taskTitle: null,
        companyId: null,
        reportedAt: null,
      },
    ],
  ],
  "GET /problems": [members(200, 200, 200, 200), () => ["/problems?after="]],
  "GET /problems/{id}": [members(200, 404, 200, 404), (w) => [`/problems/${w.problem.id}`]],
  "POST /problems/{id}/close": [
    managers(204, 404),
    (w) => [`/problems/${w.problem.id}/close`, { note: "Tightened" }],
  ],
  "POST /routines": [
    managers(201, 404),
    (w) => ["/routines", monthlyRoutine(w.manager, w.employee)],
  ],
  "GET /routines": [managers(200), () => ["/routines"]],
  "POST /routines/preview": [
    managers(200),
    (w) => ["/routines/preview", { ...monthlyRoutine(w.manager, w.employee), id: w.routine.id }],
  ],
  "GET /routines/{id}": [managers(200, 404), (w) => [`/routines/${w.routine.id}`]],
  "PATCH /routines/{id}": [
    managers(200, 404),
    (w) => [
      `/routines/${w.routine.id}`,
      { paused: true, applyFrom: "2027-01-08", seenUpdatedAt: w.routine.updatedAt },
    ],
  ],
  "DELETE /routines/{id}": [managers(204, 404), (w) => [`/routines/${w.routine.id}`]],
  "POST /routines/{id}/cover": [
    managers(200, 404),
    (w) => [
      `/routines/${w.routine.id}/cover`,
      { date: "2027-01-15", assigneeId: w.manager.userId },
    ],
  ],
  "DELETE /routines/{id}/cover": [
    managers(204, 404),
    (w) => [`/routines/${w.routine.id}/cover?date=2027-01-15`],
  ],
  "GET /routines/{id}/leaves": [
    managers(200, 404),
    (w) => [`/routines/${w.routine.id}/leaves?date=2027-01-15`],
  ],
  "GET /sync": [members(200, 200, 200, 200), () => ["/sync?installationId=phone&after=0"]],
  "GET /week": [ownOrManagers, (w) => [`/week?start=2027-01-04&userId=${w.employee.userId}`]],
  "GET /days/{date}": [ownOrManagers, (w) => [`/days/2027-01-06?userId=${w.employee.userId}`]],
  "GET /stats": [ownOrManagers, (w) => [`/stats?period=all&userId=${w.employee.userId}`]],
  "GET /shared-tasks": [members(200, 200, 200, 200), () => ["/shared-tasks"]],
  "GET /me/profile": [members(200, 200, 200, 200), () => ["/me/profile"]],
  "PUT /me/photo": [users(200), (w) => ["/me/photo", w.jpeg]],
  "GET /photos/{id}": [[401, 404, 404, 200, 200, 200, 404], (w) => [w.photoUrl]],
  "PUT /task-photos/{id}": [
    members(204, 204, 204, 204),
    (w) => [`/task-photos/${crypto.randomUUID()}`, w.jpeg],
  ],
  "GET /task-photos/{id}": [members(200, 404, 404, 404), (w) => [`${w.taskPhotoPath}?size=small`]],
  "GET /company/old-photos": [managers(200), () => ["/company/old-photos?days=30"]],
  "GET /prefs": [users(200), () => ["/prefs"]],
  "PUT /prefs": [users(200), () => ["/prefs", { morning: false, morningTime: "06:30" }]],
  "PUT /devices": [
    users(204),
    () => ["/devices", { installationId: "phone", platform: "web", pushHandle: "h" }],
  ],
  "GET /pushes": [users(200), () => ["/pushes?installationId=phone&after=0"]],
  "GET /server": [anyone(200), () => ["/server"]],
  "POST /tasks/import": [
    managers(200),
    () => ["/tasks/import", "assignee,title,date,start,minutes,points,type"],
  ],
  "GET /reports/team": [managers(200), () => ["/reports/team?from=2027-01-04&to=2027-01-10"]],
  "GET /reports/team.csv": [
    managers(200),
    () => ["/reports/team.csv?from=2027-01-04&to=2027-01-10"],
  ],
  "GET /reports/tasks.csv": [
    managers(200),
    () => ["/reports/tasks.csv?from=2027-01-04&to=2027-01-10"],
  ],
  "GET /reports/team.xlsx": [
    managers(200),
    () => ["/reports/team.xlsx?from=2027-01-04&to=2027-01-10"],
  ],
  "GET /reports/tasks.xlsx": [
    managers(200),
    () => ["/reports/tasks.xlsx?from=2027-01-04&to=2027-01-10"],
  ],
  "GET /reports/log.xlsx": [
    managers(200),
    () => ["/reports/log.xlsx?from=2027-01-04&to=2027-01-10"],
  ],
  "GET /reports/log.html": [
    managers(200),
    () => ["/reports/log.html?from=2027-01-04&to=2027-01-10"],
  ],
  "GET /health": [anyone(200), () => ["/health"]],
  "POST /crashes": [users(204), () => ["/crashes", CRASH]],
  "GET /openapi.json": [anyone(200), () => ["/openapi.json"]],
};
