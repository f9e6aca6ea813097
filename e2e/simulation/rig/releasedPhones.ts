import { fromBase64 } from "../../../apps/mobile/src/device/jpeg";
import first from "../fixtures/phones-1.0.0.json";
import second from "../fixtures/phones-1.1.0.json";
import third from "../fixtures/phones-1.2.0.json";
import { createPhone } from "./phone";

/** Each was written by its release's own code, and is never edited. */
const RELEASED = { "1.0.0": first, "1.1.0": second, "1.2.0": third };
export const RELEASES = Object.keys(RELEASED);

/**
 * A phone with the storage, files and keychain that a release left on Wednesday 2027-01-06. The
 * employee has one completion waiting, of Room 101, and a draft note on Room 102.
 * With `onServer`, she and that task become this person and task of the test's world.
 */
export function phoneOfRelease(
  release: keyof typeof RELEASED,
  world,
  who: "employee" | "manager",
  onServer?,
) {
  const phones = RELEASED[release];
  let json = JSON.stringify(phones[who]);
  if (onServer) {
    const { userId, token } = JSON.parse(phones[who].keychain);
    const [, action] = Object.entries(phones[who].storage).find(
      ([key, value]) => key.includes(".queue.") && JSON.parse(value).completedAt,
    );
    const { companyId } = JSON.parse(phones[who].storage["shiftpoints.session"]).membership;
    json = json
      .replaceAll(userId, onServer.person.userId)
      .replaceAll(token, onServer.person.token)
      .replaceAll(companyId, onServer.task.companyId)
      .replaceAll(JSON.parse(action).taskId, onServer.task.id);
  }
  const { keychain, storage, files = {} } = JSON.parse(json);
  const phone = createPhone(world);
  phone.disk.secret = keychain;
  for (const [key, value] of Object.entries(storage)) phone.disk.items.set(key, value);
  for (const [id, jpeg] of Object.entries(files)) phone.disk.files.set(id, fromBase64(jpeg));
  return phone;
}
