import first from "../fixtures/phones-1.0.0.json";
import second from "../fixtures/phones-1.1.0.json";
import { createPhone } from "./phone";

/** Each was written by its release's own code, and is never edited. */
const RELEASED = { "1.0.0": first, "1.1.0": second };

/**
 * A phone with the storage and keychain that a release left on Wednesday 2027-01-06. The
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
    const [, action] = Object.entries(phones[who].storage).find(([key]) => key.includes(".queue."));
    const { companyId } = JSON.parse(phones[who].storage["shiftpoints.session"]).membership;
    json = json
      .replaceAll(userId, onServer.person.userId)
      .replaceAll(token, onServer.person.token)
      .replaceAll(companyId, onServer.task.companyId)
      .replaceAll(JSON.parse(action).taskId, onServer.task.id);
  }
  const { keychain, storage } = JSON.parse(json);
  const phone = createPhone(world);
  phone.disk.secret = keychain;
  for (const [key, value] of Object.entries(storage)) phone.disk.items.set(key, value);
  return phone;
}
