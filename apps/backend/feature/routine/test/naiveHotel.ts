// What routines should do, written the slow and obvious way, with none of the product's code.
// Days are numbers, from 0 for Wednesday 6 January 2027. People and items are small numbers too.

const weekdayOf = (day: number) => ((day + 2) % 7) + 1;
const weekOf = (day: number) => Math.floor((day + 2) / 7);

/** Every item starts at this hour, by its number, and lasts 30 minutes. */
export const hourOfItem = (item: number) => 6 + 4 * item;

const SHIFTS_END = 16;

export function createNaiveHotel(firstTerms, startHour: number) {
  const clock = { day: 0, hour: startHour };
  /** The routine's terms for each day, and since when it owes each item. */
  const calendar = Array.from({ length: 400 }, () => ({
    terms: firstTerms,
    begun: [0, 1, 2].map(() => ({ ...clock })),
    pausedOn: -1,
  }));
  const absences = new Map<string, "away" | "off">();
  /** By the covered person and day. */
  const covers = new Map<string, { person: number; yields: boolean; calledInOn?: number }>();
  /**
   * `slot` is where the routine last put a task, and `waits` why it is with nobody. A deleted one
   * stays here, as a record.
   */
  const tasks = [];
  let madeThrough = -1;

  const absenceOf = (person: number, day: number) => absences.get(`${person} ${day}`);
  const isAfterHours = (day: number) => day === clock.day && clock.hour >= SHIFTS_END;
  const hasGoneHome = (person: number, day: number) => isAfterHours(day) && !absenceOf(person, day);

  function coverFor(person: number, day: number) {
    const cover = covers.get(`${person} ${day}`);
    if (!cover || absenceOf(cover.person, day) === "away") return undefined;
    return cover.yields && !absenceOf(person, day) ? undefined : cover.person;
  }

  function takerAmong(people: number[], day: number, copies) {
    for (const listed of people) {
      const person = coverFor(listed, day) ?? (absenceOf(listed, day) ? undefined : listed);
      if (person === undefined) continue;
      const isCalledIn = [...covers.values()].some(
        (cover) => cover.person === person && cover.calledInOn === day,
      );
      const isHers = (task) =>
        (task.person === person && task.wasHeld) || task.heldAfterHours.includes(person);
      if (!hasGoneHome(person, day) || isCalledIn || copies.some(isHers)) return person;
    }
  }

  function put(task, person: number, waits: string | null) {
    if (task.wasHeld && !task.waits && isAfterHours(task.day))
      task.heldAfterHours.push(task.person);
    Object.assign(task, { person, waits, wasHeld: task.wasHeld || !waits });
  }

  const hasDay = ({ weekdays, everyWeeks }, day: number) =>
    weekdays.includes(weekdayOf(day)) && weekOf(day) % everyWeeks === 0;
  const runsOn = (day: number) => !calendar[day].terms.paused && hasDay(calendar[day].terms, day);

  function alignItem(day: number, item: number) {
    const { terms, begun } = calendar[day];
    const here = tasks.filter(({ slot }) => slot.day === day && slot.item === item);
    const fixed = here.filter((task) => task.isDone || task.isOverruled || task.isFlagged);
    const loose = here.filter((task) => !fixed.includes(task));
    const isWanted = runsOn(day) && terms.items.includes(item);
    const hadEnded = begun[item].day === day && begun[item].hour > hourOfItem(item);
    const isForEach = terms.mode === "each";
    const groups = isForEach ? terms.people.map((person) => [person]) : [terms.people];
    const lists = (isWanted ? groups : []).map((people) => {
      const isOnIt = ({ slot }) => !isForEach || slot.owner === people[0];
      const copies = loose.filter(isOnIt);
      return {
        people,
        copies,
        isClosed: fixed.some(isOnIt),
        taker: takerAmong(people, day, copies),
      };
    });
    const nobodyDoesIt = fixed.length === 0 && lists.every(({ taker }) => taker === undefined);

    for (const { people, copies, isClosed, taker } of lists) {
      // Where several people's tasks become one, this says which stays.
      const rank = (t) => [t.waits === "withdrawn", t.person !== taker, !!t.waits, t.id].join();
      let task = copies.sort((a, b) => (rank(a) < rank(b) ? -1 : 1))[0];
      if (isClosed && !(task && task.person === taker && !task.waits)) continue;
      if (hadEnded && (!task || task.waits === "withdrawn")) continue;
      if (!task && taker === undefined && !nobodyDoesIt) continue;

      if (task) loose.splice(loose.indexOf(task), 1);
      else {
        task = { day, item, person: people[0], heldAfterHours: [] };
        tasks.push(task);
      }
      const isOwed = nobodyDoesIt || people.some((person) => !absenceOf(person, day));
      if (taker === undefined) put(task, task.person, isOwed ? "uncovered" : "spare");
      else put(task, taker, null);
      const owner = isForEach ? people[0] : task.person;
      Object.assign(task, { points: terms.points, slot: { day, item, owner } });
    }
    for (const task of loose) {
      if (day > clock.day && !terms.items.includes(item)) tasks.splice(tasks.indexOf(task), 1);
      else put(task, task.person, "withdrawn");
    }
  }

  function align(from: number) {
    const first = Math.max(clock.day, Math.min(from, madeThrough + 1));
    for (let day = first; day <= clock.day + 14; day++) {
      for (const item of [0, 1, 2]) alignItem(day, item);
    }
    madeThrough = clock.day + 14;
  }

  align(0);
  return {
    clock,
    runsOn,
    absences,
    visibleTasks: () => tasks.filter((task) => !task.isDeleted),
    extend: () => align(Infinity),
    edit(change, from: number) {
      for (const entry of calendar.slice(from)) {
        const terms = { ...entry.terms, ...change };
        const wasPausedBefore = entry.terms.paused && entry.pausedOn < clock.day;
        const ranToday = !wasPausedBefore && hasDay(entry.terms, clock.day);
        for (const item of terms.items) {
          if (!ranToday || !entry.terms.items.includes(item)) entry.begun[item] = { ...clock };
        }
        if (terms.paused && !entry.terms.paused) entry.pausedOn = clock.day;
        entry.terms = terms;
      }
      align(from);
    },
    setAbsence(person: number, day: number, absence: "away" | "off" | null) {
      if (absence) absences.set(`${person} ${day}`, absence);
      else absences.delete(`${person} ${day}`);
      if (day <= madeThrough) for (const item of [0, 1, 2]) alignItem(day, item);
    },
    peopleOn: (day: number) => calendar[day].terms.people,
    setCover: (day: number, covered: number, person: number) =>
      covers.set(`${covered} ${day}`, {
        person,
        yields: !!absenceOf(covered, day),
        calledInOn: hasGoneHome(person, day) ? day : undefined,
      }),
    align,
  };
}
