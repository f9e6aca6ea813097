import type { RoutineMode } from "./routine";

/** A manager's choice of who does a routine's list on one date. */
export type Cover<Id> = {
  userId: Id;
  /**
   * Whose list it is, or null for nobody's in particular. Release 1.1.0 stored neither: such a
   * cover has the date's only list, whatever the mode.
   */
  forUserId?: Id | null;
  /** Those who were missing when it was given. Each has her tasks again once she is back. */
  yieldsTo?: Id[];
};

/** One copy of a routine's item on one date. */
export type Seat<Id> = {
  /** Whose list it is on, or null where the date has just one list. */
  ownerId: Id | null;
  /** Who can do it, the best first. */
  candidates: Id[];
  /** The first candidate, if a manager chose him as cover. */
  coverId?: Id;
};

export type Attendance<Id> = {
  isAvailable: (userId: Id) => boolean;
  /** Whether the item starts within her hours, or within those she would have if she were there. */
  isInHerHours: (userId: Id) => boolean;
};

type Taker<Id> = { userId: Id; isCover: boolean };

function toSeat<Id>(ownerId: Id | null, takers: Taker<Id>[]): Seat<Id> {
  const candidates = [...new Set(takers.map(({ userId }) => userId))];
  const [best] = takers;
  return best?.isCover ? { ownerId, candidates, coverId: best.userId } : { ownerId, candidates };
}

const asTaker = <Id>({ userId }: Cover<Id>): Taker<Id> => ({ userId, isCover: true });

/** Who should have one item on one date. `covers` are that date's, by people who can come. */
export function routineSeats<Id>(
  { mode, assigneeIds }: { mode: RoutineMode; assigneeIds: readonly Id[] },
  covers: readonly Cover<Id>[],
  { isAvailable, isInHerHours }: Attendance<Id>,
): Seat<Id>[] {
  // A shared list is nobody's, so there is nobody to cover for.
  if (mode === "anyone") return [{ ownerId: null, candidates: assigneeIds.filter(isAvailable) }];

  const hasYielded = (cover: Cover<Id>, userId: Id) =>
    cover.yieldsTo?.includes(userId) === true && isAvailable(userId);

  /** Her cover, herself, or nobody. */
  function inPlaceOf(userId: Id): Taker<Id>[] {
    const cover = covers.find(({ forUserId }) => forUserId === userId);
    if (cover && !hasYielded(cover, userId)) return [asTaker(cover)];
    return isAvailable(userId) ? [{ userId, isCover: false }] : [];
  }

  const forNobody = covers.find(({ forUserId }) => forUserId === null || forUserId === undefined);
  if (forNobody && forNobody.forUserId === undefined) return [toSeat(null, [asTaker(forNobody)])];

  if (mode === "each") {
    const seats = assigneeIds.map((userId) => toSeat(userId, inPlaceOf(userId)));
    const isExtra = forNobody && !assigneeIds.includes(forNobody.userId);
    return isExtra ? [...seats, toSeat(forNobody.userId, [asTaker(forNobody)])] : seats;
  }

  const takers = [...new Set([...assigneeIds.filter(isInHerHours), ...assigneeIds])].flatMap(
    inPlaceOf,
  );
  const [best] = takers;
  const isCovered = forNobody && !(best && hasYielded(forNobody, best.userId));
  return [toSeat(null, isCovered ? [asTaker(forNobody), ...takers] : takers)];
}
