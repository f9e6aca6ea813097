// What routines should do, written the slow and obvious way, with none of the product's code.
// Days are numbers, from 0 for Wednesday 6 January 2027. People and items are small numbers too.

const weekdayOf = (day: number) => ((day + 2) % 7) + 1;
const weekOf = (day: number) => Math.floor((day + 2) / 7);

/** Every item starts at this hour, by its number, and lasts 30 minutes. */
export const hourOfItem = (item: number) => 6 + 4 * item;

export function createNaiveHotel(firstTerms, startHour: number) {
  const clock = { day: 0, hour: startHour };
  /** The routine's terms for each day, and since when it owes each item. */
  const calendar = Array.from({ length: 400 }, () => ({
    terms: firstTerms,
    begun: [0, 1, 2].map(() => ({ ...clock })),
    pausedOn: -1,
  }));
  const absences = new Map<string, "away" | "off">();
  const covers = new Map<number, number>();
  /** `slot` is where the routine last put a task. A deleted one stays here, as a record. */
  const tasks = [];
  let madeThrough = -1;
  let serial = 0;

  function peopleOn(day: number, terms) {
    const cover = covers.get(day);
    if (cover !== undefined && absences.get(`${cover} ${day}`) !== "away") return [[cover], false];
    const present = terms.people.filter((person) => !absences.has(`${person} ${day}`));
    return terms.mode === "each" ? [present, true] : [present.slice(0, 1), false];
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
    const [people, isForEach] = isWanted ? peopleOn(day, terms) : [[], false];
    const hadEnded = begun[item].day === day && begun[item].hour > hourOfItem(item);

    for (const person of people) {
      let task = loose.find((held) => held.person === person);
      if (!task) {
        if (fixed.some(({ slot }) => !isForEach || slot.person === person)) continue;
        if (!isForEach) task = loose[0];
        // Where several people's tasks become one, any of them may be the one that stays.
        if (task) task.standsFor = loose.map((held) => held.serial);
        if (!task && hadEnded) continue;
      }
      if (task) loose.splice(loose.indexOf(task), 1);
      else {
        task = { serial: serial++, day, item };
        tasks.push(task);
      }
      Object.assign(task, { person, points: terms.points, slot: { day, item, person } });
    }
    for (const task of loose) tasks.splice(tasks.indexOf(task), 1);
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
    },
    setCover: (day: number, person: number) => covers.set(day, person),
    align,
  };
}
