import { storageKeys } from "../../../apps/mobile/src/data/cache/storageKeys";
import { simulate } from "./simulate";

/** Plays seeds on a broken build until one fails. */
export async function firstFault(backend, seeds: number[], tamper, play = simulate) {
  for (const seed of seeds) {
    const { fault } = await play(backend, seed, tamper);
    if (fault) return fault;
  }
  return "No seed failed";
}

export const breakQueue = (change) => ({
  workspace: ({ account: { queue } }) => Object.assign(queue, change({ ...queue })),
});

export const breakStorage = (change) => ({
  phone({ disk }) {
    const { mount } = disk;
    disk.mount = (isAlive) => {
      const ports = mount(isAlive);
      return { ...ports, storage: { ...ports.storage, ...change(ports.storage) } };
    };
  },
});

/** Whoever signs in gets a copy of the stored actions that `isMeant` picks. */
export const handQueueOver = (isMeant = (_action) => true) => ({
  phone({ disk }) {
    const set = disk.items.set.bind(disk.items);
    disk.items.set = (key, value) => {
      for (const queued of key === storageKeys.session ? disk.keys("queue") : []) {
        const prefix = storageKeys.queue(JSON.parse(value).user.id);
        const action = disk.items.get(queued);
        if (isMeant(JSON.parse(action))) set(prefix + queued.split(".").at(-1), action);
      }
      return set(key, value);
    };
  },
});

export const leaveOutOfSeen = (field: string) => ({
  world(world) {
    const { serve } = world;
    world.serve = (path, init) => {
      if (!path.endsWith("/complete")) return serve(path, init);
      const body = JSON.parse(init.body);
      delete body.seen[field];
      return serve(path, { ...init, body: JSON.stringify(body) });
    };
  },
});
