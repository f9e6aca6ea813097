import { randomUUID } from "node:crypto";

import sharp from "sharp";

const TODAY = "2027-01-06";
const STEPS = [
  { id: "door", kind: "check", label: "Door shut" },
  { id: "fridge", kind: "number", label: "Fridge", unit: "°C", min: 0, max: 5 },
  { id: "shelf", kind: "photo", label: "Shelf" },
];

export const smallPicture = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: "#d97706" } })
    .jpeg()
    .toBuffer();

/** What is stored since 1.2.0: a kitchen with a lead, a cook without e-mail, proof and a shared list. */
export async function fillGroup(api, manager, note: string) {
  const lead = await api.hire(manager, "Nora");
  const { userId } = await api.ok(manager, "POST /team", { displayName: "Iñaki", language: "es" });
  const link = await api.ok(manager, `POST /team/${userId}/sign-in-link`);
  const { token } = await api.ok(null, "POST /auth/link", { token: link.token });
  const cook = { userId, token };
  const { id: groupId } = await api.ok(manager, "POST /groups", {
    name: "Kitchen",
    memberIds: [userId],
    leadIds: [lead.userId],
  });
  const device = { installationId: "lead", platform: "android", pushHandle: "local" };
  await api.ok(lead, "PUT /devices", device);

  const asked = { title: "Fridge log", start: "08:00", steps: STEPS, notBefore: true };
  const checked = await api.assign(manager, cook, { ...asked, needsCheck: true });
  const photoId = randomUUID();
  const results = [
    { stepId: "door", done: true },
    { stepId: "fridge", value: 7.5 },
    { stepId: "shelf", photoId },
  ];
  await api.complete(cook, checked, { results, note });
  await api.ok(cook, `PUT /task-photos/${photoId}`, await smallPicture());
  await api.ok(lead, `POST /tasks/${checked.id}/check`, { passed: true, note });
  await api.ok(cook, "POST /problems", { text: note, photoIds: [photoId] });

  const { typeId, durationMin, points } = checked;
  await api.ok(lead, "POST /routines", {
    name: "Closing",
    groupId,
    mode: "anyone",
    repeat: { weekdays: [3] },
    from: TODAY,
    until: TODAY,
    items: ["Bins", "Till"].map((title) => ({
      title,
      typeId,
      start: "22:00",
      durationMin,
      points,
    })),
  });
  const [ticked, listed] = (await api.ok(cook, "GET /shared-tasks")).tasks;
  await api.complete(cook, ticked);

  const deleted = await api.assign(manager, cook, { ...asked, date: "2027-01-07" });
  await api.ok(lead, "POST /tasks/batch/delete", { ids: [deleted.id] });
  return { lead, cook, photoId, checkedId: checked.id, listedId: listed.id, deletedId: deleted.id };
}

export async function whatGroupSees(api, { lead, cook, photoId, checkedId }) {
  const cooks = ["/me", "/week", "/shared-tasks", `/tasks/${checkedId}/history`];
  const leads = [
    "/me",
    "/groups",
    "/problems",
    "/routines",
    "/pushes?installationId=lead&after=0",
    `/reports/team?from=${TODAY}&to=${TODAY}`,
  ];
  const openPhoto = async (query) =>
    (await api.ok(lead, `GET /task-photos/${photoId}${query}`)).toString("base64");
  return Promise.all([
    ...cooks.map((path) => api.ok(cook, `GET ${path}`)),
    ...leads.map((path) => api.ok(lead, `GET ${path}`)),
    ...["", "?size=small"].map(openPhoto),
  ]);
}
