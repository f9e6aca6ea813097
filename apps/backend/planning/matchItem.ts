import type { DetailField, GroupId, RoutineItem, UserId } from "@shiftpoints/contract";
import type {
  ItemWriters,
  RoutineCover,
  RoutineTerms,
  Unassigned,
} from "@shiftpoints/infra/schema";
import { type LocalDate, type Present, type Seat, soleGroupOf } from "@shiftpoints/rules";
import { sortBy, union, uniq } from "es-toolkit/array";

import { askedProof } from "../ledger/askedProof";
import { listOwnerOf } from "../ledger/ledgerRows";
import type { StoredTask } from "../ledger/taskView";
import { writersOf } from "./itemWriters";
import { hasGoneHome, joinedAfter, type Staff, seatsOf } from "./staff";

/** One copy of an item as it should be, with the stored task that stands for it, if there is one. */
export type Wanted = {
  routineItemId: string;
  fields: Pick<StoredTask, DetailField | "groupId">;
  listOwnerId: UserId | null;
  /** Who has it, or if it waits, whom it is filed under. */
  assigneeId: UserId;
  waits?: Unassigned;
  /** Only if it waits for anyone. */
  unpaidIds?: UserId[] | null;
  task?: StoredTask;
};

type Day = {
  date: LocalDate;
  terms: RoutineTerms;
  /** The people in `terms` are a group's, and may be none. */
  isForGroup: boolean;
  covers: RoutineCover[];
  savedBy: UserId;
  itemWriters: ItemWriters;
  groupId: GroupId | null;
  staff: Staff;
};

/** What is stored of one item on one date. */
type Copies = {
  /** The tasks that the routine may still change. */
  open: StoredTask[];
  /** Whose copies are done, flagged, or changed singly by a manager. */
  closedFor: UserId[];
  /** The item is new, and should have ended by the time that it was added. */
  isSkipped: boolean;
};

const isWithdrawn = (task: StoredTask) => task.unassigned === "withdrawn";

/**
 * Nobody is handed a miss after she has gone home, unless a manager has called her in, or she has
 * the task, had it last, or still had it when her shift ended.
 */
function mayTake(
  { date, staff, covers, isForGroup }: Day,
  userId: UserId,
  tasks: StoredTask[],
  present: Present,
) {
  const wasGoneAt = (now: number) => hasGoneHome(staff, userId, date, { ...present, now });
  // This morning's newcomer has no shifts yet, so nothing else says that she missed last night.
  const cameLater = isForGroup && date < present.today && joinedAfter(staff, userId, date, present);
  if (!wasGoneAt(present.now) && !cameLater) return true;
  if (covers.some((one) => one.isCalledIn && one.userId === userId && one.date === date))
    return true;
  return tasks.some((task) => {
    const heldUntil = task.heldUntil?.[userId];
    if (task.assigneeId === userId) return !task.unassigned || heldUntil;
    return heldUntil && wasGoneAt(Date.parse(heldUntil));
  });
}

/** Where there is one list, every copy is that list's, whoever had it. */
const isOfList = (ownerId: UserId | null, copyOwnerId: UserId) =>
  ownerId === null || ownerId === copyOwnerId;

/** There are several only after a change from or to "each". */
const nearestTo = (userId: UserId | null, tasks: StoredTask[]) =>
  sortBy(tasks, [
    (task) => Number(isWithdrawn(task)),
    (task) => Number(task.assigneeId !== userId),
    (task) => Number(task.unassigned !== null),
    "id",
  ])[0];

/** It was made for anyone, or while its group had no people, and nobody has had it since. */
const isNobodys = (task: StoredTask) => task.unassigned && !task.heldUntil && !task.listOwnerId;

/** Seats that keep the copies of those who have left a group, or one if the list has no other. */
function vacantSeats(listed: Seat<UserId>[], open: StoredTask[]): Seat<UserId>[] {
  const owned = open.filter((task) => !isWithdrawn(task) && !isNobodys(task));
  const leaverIds = uniq(owned.map(listOwnerOf)).filter(
    (userId) => !listed.some(({ ownerId }) => isOfList(ownerId, userId)),
  );
  const ownerIds = listed.length + leaverIds.length > 0 ? leaverIds : [null];
  return ownerIds.map((ownerId) => ({ ownerId, candidates: [] }));
}

/** An item's seats on a date, each with the open tasks that may stand for its copy. */
function seatsWithTasks(day: Day, item: RoutineItem, open: StoredTask[]) {
  const listed = seatsOf(day, item, day.staff);
  const seats = day.isForGroup ? [...listed, ...vacantSeats(listed, open)] : listed;
  // A shared task goes back to whoever had it, or else to the first who can do it.
  const heir = seats.find(({ candidates }) => candidates.length > 0) ?? seats[0];
  const isOwnedBy = (seat: Seat<UserId>, task: StoredTask) =>
    isOfList(seat.ownerId, listOwnerOf(task));
  function isFor(seat: Seat<UserId>, task: StoredTask) {
    if (task.shared && (isNobodys(task) || !seats.some((one) => isOwnedBy(one, task))))
      return seat === heir;
    return day.isForGroup && isNobodys(task) ? seat === seats[0] : isOwnedBy(seat, task);
  }
  return seats.map((seat, place) => ({
    ...seat,
    /** Its owner has left the group, and the list is now owed by others. */
    isSurplus: listed.length > 0 && place >= listed.length,
    tasks: open.filter((task) => isFor(seat, task)),
  }));
}

/** A shared list has one copy of each item, whoever is there. */
function matchSharedItem(
  day: Day,
  item: Pick<Wanted, "routineItemId" | "fields">,
  { open, closedFor, isSkipped }: Copies,
): Wanted[] {
  const [firstThere = null] = seatsOf(day, undefined, day.staff).flatMap((seat) => seat.candidates);
  const listed = open.find((task) => task.unassigned === "anyone");
  const task = listed ?? nearestTo(firstThere, open);
  if (closedFor.length > 0 && !listed) return [];
  if (isSkipped && (!task || isWithdrawn(task))) return [];
  const unpaidIds = union(
    task?.unpaidIds ?? [],
    writersOf(day.itemWriters, item.routineItemId, day.date),
  );
  return [
    {
      ...item,
      task,
      listOwnerId: task?.listOwnerId ?? null,
      assigneeId: task?.assigneeId ?? day.savedBy,
      waits: "anyone",
      unpaidIds: unpaidIds.length > 0 ? unpaidIds : null,
    },
  ];
}

/** The routine's group, or without one that of the person whose copy it is. */
const groupOfCopy = ({ groupId, staff }: Day, userId: UserId | undefined) =>
  groupId ?? soleGroupOf((userId && staff.get(userId)?.groupIds) ?? []);

/** The copies of one item that a routine wants on one date, and who should have each. */
export function matchItem(day: Day, item: RoutineItem, copies: Copies, present: Present): Wanted[] {
  const { open, closedFor, isSkipped } = copies;
  const { id: routineItemId, ...itemFields } = item;
  const fields = { ...itemFields, ...askedProof(item), overnight: day.terms.overnight };
  if (day.terms.mode === "anyone") {
    const shared = { routineItemId, fields: { ...fields, groupId: day.groupId } };
    return matchSharedItem(day, shared, copies);
  }

  const seats = seatsWithTasks(day, item, open).map((seat) => {
    const taker = seat.candidates.find((id) => mayTake(day, id, seat.tasks, present));
    return { ...seat, assigneeId: taker ?? null };
  });
  const isUncovered = closedFor.length === 0 && seats.every((seat) => !seat.assigneeId);

  return seats.flatMap(({ ownerId, candidates, tasks, assigneeId, isSurplus }): Wanted | [] => {
    const task = nearestTo(assigneeId, tasks);
    const staysPut = task?.assigneeId === assigneeId && !task.unassigned;
    if (closedFor.some((id) => isOfList(ownerId, id)) && !staysPut) return [];
    if (isSkipped && (!task || isWithdrawn(task))) return [];

    const groupId = groupOfCopy(day, assigneeId ?? ownerId ?? day.terms.assigneeIds[0]);
    const copy = { routineItemId, fields: { ...fields, groupId }, listOwnerId: ownerId, task };
    if (assigneeId) return { ...copy, assigneeId };
    if (!task && !isUncovered) return [];
    const filedUnder = task?.assigneeId ?? ownerId ?? day.terms.assigneeIds[0] ?? day.savedBy;
    // Someone who is back from an absence, but too late to take her copy, still leaves it to do.
    const isOwed = (isUncovered && !isSurplus) || candidates.length > 0;
    return { ...copy, assigneeId: filedUnder, waits: isOwed ? "uncovered" : "spare" };
  });
}
