import { fillGroup, smallPicture, whatGroupSees } from "./sampleGroup";

/** Text that a careless dump would cut, run or mangle. */
export const AWKWARD_NOTE = [
  'It\'s "done" 完了 🧹 \\ \\n $$',
  "\\restrict this line",
  "--> statement-breakpoint",
  "'); DROP TABLE tasks; --",
  "COMMIT;",
].join("\n");

/** A manager, an employee and a group, with something of every kind that is stored. */
export async function fillCompany(api) {
  const manager = await api.createCompany({ timeZone: "Europe/Lisbon" });
  const employee = await api.hire(manager, "Zoë O'Neill");
  const shifts = [{ weekday: 3, start: "22:00", end: "06:00" }];
  await api.ok(manager, "PUT /shifts", { userId: employee.userId, shifts });
  await api.ok(employee, "PUT /prefs", { midShift: false, morningTime: "06:30" });
  await api.ok(employee, "PUT /devices", {
    installationId: "phone",
    platform: "ios",
    pushHandle: "local",
  });
  await api.call(employee, "PUT /me/photo", await smallPicture(), {
    "content-type": "image/jpeg",
  });

  const done = await api.assign(manager, employee, { description: AWKWARD_NOTE });
  await api.complete(employee, done, { note: AWKWARD_NOTE, actionId: 'a "tap", {1}' });
  await api.assign(manager, employee, { date: "2027-01-08", title: "Planned" });

  const flagged = await api.assign(manager, employee, { date: "2027-01-09", overnight: true });
  await api.ok(employee, `POST /tasks/${flagged.id}/flag`, { reason: "other", note: AWKWARD_NOTE });
  const excused = await api.assign(manager, employee, { date: "2027-01-09", start: "10:00" });
  await api.ok(manager, `POST /tasks/${excused.id}/excuse`, { reason: AWKWARD_NOTE });
  const { userId } = employee;
  await api.ok(manager, "PUT /rota", { days: [{ userId, date: "2027-01-10", away: true }] });
  const { title, typeId, start, durationMin, points } = done;
  await api.ok(manager, "POST /routines", {
    name: "Fridays",
    assigneeIds: [userId, manager.userId],
    mode: "first",
    repeat: { weekdays: [5] },
    from: "2027-01-06",
    items: [{ title, typeId, start, durationMin, points }],
  });
  return { manager, employee, group: await fillGroup(api, manager, AWKWARD_NOTE) };
}

const EMPLOYEE_VIEWS = [
  "/me",
  "/week",
  "/stats?period=all",
  "/me/profile",
  "/prefs",
  "/task-types",
];

// The shared lists' `mark` is a digest, which differs on a database server in another time zone.
const CHANGED_BY_A_RESTORE = ["revision", "restored", "mark"];

/** What their screens would show, apart from what a restore changes. */
export async function whatTheySee(api, { manager, employee, group }) {
  const views = await Promise.all([
    ...EMPLOYEE_VIEWS.map((path) => api.ok(employee, `GET ${path}`)),
    api.ok(employee, "GET /pushes?installationId=phone"),
    api.ok(manager, "GET /team"),
  ]);
  // The fixtures before 1.2.0 have none.
  if (group) views.push(...(await whatGroupSees(api, group)));
  const photo = await api.ok(manager, `GET ${views[0].user.photoUrl}`);
  const json = JSON.stringify(views, (key, value) =>
    CHANGED_BY_A_RESTORE.includes(key) ? undefined : value,
  );
  return { views: JSON.parse(json), photo: photo.toString("base64") };
}
