import type { MembershipId, TaskId } from "@shiftpoints/contract";
import type {
  dayTallies,
  lateChanges,
  pointEntries,
  routineExceptions,
  takenWork,
  taskEvents,
  tasks,
} from "@shiftpoints/infra/schema";
import type { LocalDate } from "@shiftpoints/rules";

import type { PushFact } from "../push/pushQueue";

type DayKey = { membershipId: MembershipId; date: LocalDate };
type PointEntry = Omit<typeof pointEntries.$inferSelect, "id">;

/** What one save writes. Each list is one step of its statement. */
export type LedgerRows = {
  newTasks: (typeof tasks.$inferSelect)[];
  changedTasks: (typeof tasks.$inferSelect)[];
  deletedTasks: { id: TaskId }[];
  credits: PointEntry[];
  forfeitedCredits: { taskId: TaskId }[];
  bonuses: PointEntry[];
  forfeitedBonuses: DayKey[];
  tallies: (typeof dayTallies.$inferSelect)[];
  emptiedDays: DayKey[];
  takenWork: (typeof takenWork.$inferSelect)[];
  lateChanges: (typeof lateChanges.$inferSelect)[];
  events: Omit<typeof taskEvents.$inferSelect, "id">[];
  pushes: PushFact[];
  routineExceptions: (typeof routineExceptions.$inferSelect)[];
};

export const noRows = (): LedgerRows => ({
  newTasks: [],
  changedTasks: [],
  deletedTasks: [],
  credits: [],
  forfeitedCredits: [],
  bonuses: [],
  forfeitedBonuses: [],
  tallies: [],
  emptiedDays: [],
  takenWork: [],
  lateChanges: [],
  events: [],
  pushes: [],
  routineExceptions: [],
});
