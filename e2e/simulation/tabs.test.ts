import { expect, test } from "vitest";

import { storageKeys } from "../../apps/mobile/src/data/cache/storageKeys";
import { createNamedLocks } from "../../apps/mobile/src/device/namedLocks";
import { isCompletion } from "./rig/network";
import { createPhone } from "./rig/phone";
import { startScene } from "./rig/scene";

async function startTwoTabs() {
  const locks = createNamedLocks();
  const scene = await startScene({ locks });
  const other = createPhone(scene.world, { disk: scene.disk, locks });
  await other.restart();
  await other.network.settle();
  return { ...scene, other };
}

test("a tab waits for the drain of another, and then has nothing to send", async () => {
  const { network, other, task, tap } = await startTwoTabs();
  await tap(task);
  await other.wake();
  await network.settle();
  await other.network.settle();

  expect(other.network.sent.filter(isCompletion)).toEqual([]);
  expect(other.shows.task(task).status).toBe("completed");
});

test("a tab that slept through a change of user does not sign the new one out", async () => {
  const { world, phone, disk, other } = await startTwoTabs();
  await phone.signOut();
  await phone.signIn(world.ben);
  await other.wake();
  await other.network.settle();

  expect(other.state.user.displayName).toBe("Ben");
  expect(disk.items.get(storageKeys.session)).toContain(world.ben.userId);
});
