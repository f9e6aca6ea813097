type Follower = (jumpMs: number) => Promise<unknown>;

/** A clock that runs, from wherever it was last set. Open phones follow it. */
export function createClock(start: number) {
  let offsetMs = start - Date.now();
  const followers = new Set<Follower>();
  const now = () => Date.now() + offsetMs;

  async function advance(ms: number) {
    offsetMs += ms;
    await Promise.all([...followers].map((follow) => follow(ms)));
  }

  return {
    now,
    advance,
    /** Takes epoch milliseconds or an ISO instant. */
    set: (instant: number | string) => advance(new Date(instant).getTime() - now()),
    follow(follower: Follower) {
      followers.add(follower);
      return () => followers.delete(follower);
    },
  };
}
