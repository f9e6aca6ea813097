import type { LocalTime } from "./calendar";
import { areSameShifts, isWithinShifts } from "./rota";
import { shareOut } from "./sharing";
import { type DayHours, type ShiftHours, shiftsOf } from "./shift";
import { sumBy } from "./sum";

type Timed = { start: LocalTime; overnight: boolean; durationMin: number };

type Colleague = DayHours & { available: boolean; plannedMin: number };

/** Those at work at the task's time, or else those on any shift, or else whoever is available. */
function bestPlaced<Person extends Colleague>(task: Timed, people: readonly Person[]): Person[] {
  const available = people.filter((person) => person.available);
  const onShift = available.filter((person) => person.shift);
  const atThatTime = onShift.filter((person) => isWithinShifts(task, shiftsOf(person)));
  return [atThatTime, onShift].find((group) => group.length > 0) ?? available;
}

/** Shares one day's tasks among colleagues by planned minutes. With nobody there, none has a taker. */
export function handOn<Task extends Timed, Person extends Colleague>(
  tasks: readonly Task[],
  colleagues: readonly Person[],
): { task: Task; taker: Person | undefined }[] {
  const people = colleagues.map((person, place) => ({ ...person, place }));
  const tasksByGroup = new Map<string, { group: typeof people; tasks: Task[] }>();
  for (const task of tasks) {
    const group = bestPlaced(task, people);
    const key = group.map((person) => person.place).join();
    tasksByGroup.set(key, { group, tasks: [...(tasksByGroup.get(key)?.tasks ?? []), task] });
  }

  // What only a few can take goes first, so that the rest can even out the load.
  const takers = new Map<Task, Person | undefined>();
  const fewestFirst = [...tasksByGroup.values()].sort((a, b) => a.group.length - b.group.length);
  for (const { group, tasks: shared } of fewestFirst) {
    for (const { person, tasks: taken } of shareOut(shared, group)) {
      person.plannedMin += sumBy(taken, (task) => task.durationMin);
      for (const task of taken) takers.set(task, colleagues[person.place]);
    }
  }
  return tasks.map((task) => ({ task, taker: takers.get(task) }));
}

type PlannedDay = DayHours & {
  away: boolean;
  usualShift: ShiftHours | null;
  usualShifts?: ShiftHours[];
  plannedShifts?: ShiftHours[];
};

export const usualShiftsOf = (day: PlannedDay): ShiftHours[] =>
  shiftsOf({ shift: day.usualShift, shifts: day.usualShifts });

/** A day's shifts, also under an absence. In what 1.1.0 cached, those are the usual ones. */
export const plannedShiftsOf = (day: PlannedDay): ShiftHours[] =>
  day.plannedShifts ?? (day.away ? usualShiftsOf(day) : shiftsOf(day));

/**
 * What makes `day` like the same day of an earlier week, if it is not so already. An absence is
 * neither copied nor overwritten.
 */
export function copyOfDay(
  earlier: PlannedDay,
  day: PlannedDay,
): { usual: true } | { shifts: ShiftHours[] } | undefined {
  const shifts = plannedShiftsOf(earlier);
  if (day.away || areSameShifts(shifts, shiftsOf(day))) return undefined;
  return areSameShifts(shifts, usualShiftsOf(day)) ? { usual: true } : { shifts };
}
