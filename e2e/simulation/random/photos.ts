import assert from "node:assert/strict";

import { HOUR_MS } from "@shiftpoints/rules";

import { isWaiting } from "../../../packages/pending-actions";
import { isUpload } from "../rig/network";
import { PICTURE } from "../rig/phone";
import { idle } from "../rig/time";

/** Each picture has bytes of its own, so that none can pass for another. */
export function createCamera({ phone, record, signedIn }) {
  phone.disk.onFileBegun = (id, jpeg) => {
    record.photos.find((photo) => photo.jpeg === jpeg).id = id;
  };

  return {
    isOpen: () => record.photos.some(({ openIn }) => openIn === phone.session),

    /** For a step, or else for a problem. */
    take(task, step?) {
      const jpeg = Uint8Array.from([...PICTURE, ...Buffer.from(String(record.photos.length))]);
      const photo = { person: signedIn(), jpeg, openIn: phone.session };
      record.photos.push(photo);
      const taking = phone
        .takePhoto(task, step, async () => ({ outcome: "taken", jpeg }))
        .then((outcome) => Object.assign(photo, { openIn: null, wasRefused: outcome !== "taken" }));
      return { photo, taking };
    },
  };
}

export const isKept = ({ disk }, { id, jpeg, hasArrived }) =>
  hasArrived || disk.files.get(id) === jpeg;

/** An upload has reached the server. */
export function noteUpload({ world, record }, { route, body, headers, answer }) {
  const photo = record.photos.find(({ id }) => route.endsWith(id));
  if (photo.person.userId !== world.ownerOf(headers.authorization)) {
    record.faults.push("Leak: a photo went out under another's token");
  }
  if (!Buffer.from(body).equals(photo.jpeg)) record.faults.push("Photo: other bytes were sent");
  if (answer.status === 204) photo.hasArrived = true;
  if (answer.status === 507) record.counts.photosOverQuota++;
}

/** Those of work that had its toast, but for any that she gave up by dismissing its own card. */
function promisedPhotos(record) {
  const ids = [
    ...record
      .tapsWithAnswers()
      .flatMap(({ actionId, results }) => (actionId ? results.map(({ photoId }) => photoId) : [])),
    ...record.reports.flatMap(({ hadToast, photoIds }) => (hadToast ? photoIds : [])),
  ];
  return record.photos.filter(({ id }) => id && ids.includes(id) && !record.wasDismissed(id));
}

export function checkPhotosOnPhone({ phone, record }) {
  const isAnyLost = promisedPhotos(record).some((photo) => !isKept(phone, photo));
  assert(!isAnyLost, "Photo: one with a toast is neither on the server nor on the phone");

  const { user, account } = phone.state;
  const shown = JSON.stringify([phone.shows.days(), phone.actions, account.proofDrafts.list()]);
  const isAnothers = ({ id, person }) => id && person.userId !== user.id && shown.includes(id);
  assert(!record.photos.some(isAnothers), "Leak: a photo shows to another");
}

/** While no upload gets anywhere, all other work must arrive, and also what `work` then adds. */
export async function checkWorkPassesPhotos({ phone, record }, work: () => Promise<unknown>) {
  const { network, disk } = phone;
  async function settleOthers() {
    await idle();
    const next = network.open.find((exchange) => !isUpload(exchange));
    if (next) await next.deliver().then(settleOthers);
  }
  disk.mend();
  await phone.setOnline(true);
  await settleOthers();
  if (!phone.workspace || !network.open.some(isUpload)) return;

  await work();
  await phone.wake();
  await settleOthers();
  if (!phone.workspace) return;
  record.counts.photosPassed++;
  const held = phone.actions.find((action) => isWaiting(action) && action.kind !== "photo");
  assert(!held, `Held up: a ${held?.kind} waits for a photo`);
}

/** With nothing left to send. */
export async function checkPhotosOnServer({ world, record }) {
  for (const { id, person } of promisedPhotos(record)) {
    const headers = { authorization: `Bearer ${person.token}` };
    const { status } = await world.serve(`/task-photos/${id}`, { method: "GET", headers });
    assert(status === 200, `Photo: the server answers ${status} for one with a toast`);
  }
}

/** The signed-in user dismisses all that Unsent work lists. */
export async function clearUnsentWork({ phone, record }) {
  const { queue, proofDrafts } = phone.state.account;
  // A draft whose removal failed is listed again at the next start.
  await proofDrafts.load();
  for (const action of phone.actions) {
    record.noteDismissal(action);
    await queue.remove(action.id);
  }
  await proofDrafts.remove(...proofDrafts.list());
}

/** Once everyone has cleared her Unsent work. What a kill left half written goes at a later start. */
export async function checkNoFileIsLeft({ world, phone }) {
  const countLeft = () => phone.disk.files.size + phone.disk.keys("photoFile").length;
  await idle();
  if (countLeft() === 0) return;
  await world.time.sleep(6 * HOUR_MS);
  await phone.restart();
  assert(countLeft() === 0, "Litter: a photo that nothing names stays on the phone");
}
