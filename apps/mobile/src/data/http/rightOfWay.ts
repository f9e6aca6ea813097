/** An upload can fill a weak link. What is held up this long has 10 of its 15 seconds left. */
const CLEAR_THE_WAY_AFTER_MS = 5000;

/** Lets everything else go before the upload of a photo. */
export function createRightOfWay() {
  const underWay = new Set<Promise<unknown>>();
  let upload: AbortController | undefined;

  async function whenClear() {
    while (underWay.size > 0) await Promise.allSettled([...underWay]);
  }

  return {
    /** No upload begins until `work` has ended. */
    goFirst<Result>(work: Promise<Result>) {
      const timer = upload && setTimeout(() => upload?.abort(), CLEAR_THE_WAY_AFTER_MS);
      function end() {
        clearTimeout(timer);
        underWay.delete(work);
      }
      underWay.add(work);
      work.then(end, end);
      return work;
    },

    /** It is broken off for slow work only once, or on a slow link it might never arrive. */
    async goLast<Result>(send: (signal?: AbortSignal) => Promise<Result>) {
      await whenClear();
      const firstTry = new AbortController();
      upload = firstTry;
      try {
        return await send(firstTry.signal);
      } catch (error) {
        if (!firstTry.signal.aborted) throw error;
      } finally {
        if (upload === firstTry) upload = undefined;
      }
      await whenClear();
      return send();
    },
  };
}

export type RightOfWay = ReturnType<typeof createRightOfWay>;
