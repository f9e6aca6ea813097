const never = () => new Promise(() => {});

/** A phone's storage, files and keychain. They outlive the app, and can fail or stall at any write. */
export function createDisk() {
  const disk = {
    items: new Map<string, string>(),
    /** The photos, by id. To `failsToWrite` and `failsToRead` their keys are `file:<id>`. */
    files: new Map<string, Uint8Array>(),
    /** Past this many, a file is left half written. */
    roomForFiles: Number.POSITIVE_INFINITY,
    secret: null as string | null,
    isKeychainLocked: false,
    failsToWrite: (_key: string) => false,
    failsToRead: (_key: string) => false,
    failedWrites: 0,
    onFileBegun: (_id: string, _jpeg: Uint8Array) => {},
    /** Once this many more writes are done, the next one hangs, and all that queue behind it. */
    writesBeforeStall: Number.POSITIVE_INFINITY,
    keys: (part: string) => [...disk.items.keys()].filter((key) => key.includes(part)),
    isStalled: () => stalled.length > 0,
    resume() {
      disk.writesBeforeStall = Number.POSITIVE_INFINITY;
      for (const goOn of stalled.splice(0)) goOn();
    },
    /** Ends all of its troubles. */
    mend() {
      disk.failsToWrite = () => false;
      disk.failsToRead = () => false;
      disk.roomForFiles = Number.POSITIVE_INFINITY;
      disk.resume();
    },
    mount,
  };
  const stalled: (() => void)[] = [];

  /** The ports of one run of the app. Once that is killed, none of its calls ends or takes effect. */
  function mount(isAlive: () => boolean) {
    async function inOrder(mustWait: boolean, work) {
      if (!isAlive()) return never();
      if (mustWait || disk.isStalled()) await new Promise<void>((goOn) => stalled.push(goOn));
      return isAlive() ? work() : never();
    }
    const read = (key: string, work) =>
      inOrder(false, () => {
        if (disk.failsToRead(key)) throw new Error("The read failed");
        return work();
      });
    const write = (key: string, work) =>
      inOrder(isAlive() && disk.writesBeforeStall-- <= 0, () => {
        if (disk.failsToWrite(key)) {
          disk.failedWrites++;
          throw new Error("The disk is full");
        }
        work();
      });

    return {
      storage: {
        getItem: (key) => read(key, () => disk.items.get(key) ?? null),
        getAllKeys: () => read("", () => [...disk.items.keys()]),
        setItem: (key, value) => write(key, () => disk.items.set(key, value)),
        removeItem: (key) => write(key, () => disk.items.delete(key)),
      },
      photoFiles: {
        read: (id) => read(`file:${id}`, () => disk.files.get(id)),
        addressOf: (id) =>
          read(`file:${id}`, () => (disk.files.has(id) ? `file:${id}` : undefined)),
        remove: (id) => write(`file:${id}`, () => disk.files.delete(id)),
        // Two writes, so that a kill can leave half a file.
        async write(id, jpeg) {
          disk.onFileBegun(id, jpeg);
          await write(`file:${id}`, () => disk.files.set(id, jpeg.slice(0, jpeg.length / 2)));
          if (disk.files.size > disk.roomForFiles) throw new Error("No space left on device");
          await write(`file:${id}`, () => disk.files.set(id, jpeg));
        },
      },
      tokenStore: {
        read: () =>
          read("keychain", () =>
            disk.isKeychainLocked ? Promise.reject(new Error("Locked")) : disk.secret,
          ),
        write: (secret) => write("keychain", () => Object.assign(disk, { secret })),
        clear: () => write("keychain", () => Object.assign(disk, { secret: null })),
      },
    };
  }

  return disk;
}
