import { type Instant, MINUTE_MS } from "./calendar";
import { type GroupedWork, mayChangeWork, type Standing } from "./scope";

/** Those of some people who could check a task: the managers, and its leads unless it is theirs. */
export const checkerIdsOf = <Id extends string>(
  work: GroupedWork,
  people: readonly (Standing & { userId: Id })[],
): Id[] => people.filter((person) => mayChangeWork(person, work)).map(({ userId }) => userId);

/** Nobody checks their own work while somebody else could. `checkerIds` are by `checkerIdsOf`. */
export function mayCheck(
  userId: string,
  { assigneeId }: { assigneeId: string },
  checkerIds: readonly string[],
): boolean {
  if (!checkerIds.includes(userId)) return false;
  return userId !== assigneeId || checkerIds.every((id) => id === userId);
}

/** From this many ticks within a minute, the board mentions them. No figure changes for it. */
export const MANY_TICKS_IN_A_MINUTE = 5;

/** The most of these completion times that lie less than a minute apart. */
export function mostTicksInAMinute(completedAt: readonly Instant[]): number {
  const times = completedAt.map((at) => Date.parse(at));
  const ticksFrom = (first: number) => times.filter((at) => at >= first && at < first + MINUTE_MS);
  return Math.max(0, ...times.map((first) => ticksFrom(first).length));
}
