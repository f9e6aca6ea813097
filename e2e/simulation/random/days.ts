import { addDays, laterOf, weekStartOf } from "@shiftpoints/rules";

export const isOnSameDay = (one, other) =>
  one.assigneeId === other.assigneeId && one.date === other.date;

export const isUndone = ({ status }) => status === "assigned" || status === "missed";

export const flagsOn = ({ flag, moreFlags = [] }) => (flag ? [flag, ...moreFlags] : []);

/** Reads Ana's and Ben's days as their manager sees them, so that no check depends on how they are stored. */
export function createDayReader(world) {
  const firstWeek = weekStartOf(addDays(world.today(), -1));
  let lastDate = world.today();
  const held = new Map();

  async function daysOf(userId: string) {
    const days = [];
    for (let start = firstWeek; start <= lastDate; start = addDays(start, 7)) {
      const week = await world.ok(world.maria, `GET /week?start=${start}&userId=${userId}`);
      days.push(...week.days.map((day) => ({ ...day, assigneeId: userId })));
    }
    return days;
  }

  const tasksOf = ({ tasks, excused, assigneeId, date }) => [
    ...tasks,
    ...excused.map((task) => ({ ...task, assigneeId, date, status: "excused" })),
  ];

  return {
    /** A date for the manager to plan on. It is read from now on. */
    dateIn(dayCount: number) {
      const date = addDays(world.today(), dayCount);
      lastDate = laterOf(lastDate, date);
      return date;
    },

    async read() {
      lastDate = laterOf(lastDate, world.today());
      // Only to save time: a member whose revision stands still is not asked for again.
      const members = await world.sql(
        `select user_id, revision from memberships where company_id = '${world.maria.company.id}'`,
      );
      for (const { userId } of [world.ana, world.ben]) {
        const { revision } = members.find((member) => member.user_id === userId);
        if (held.get(userId)?.revision === revision) continue;
        held.set(userId, { revision, days: await daysOf(userId) });
      }
      const days = [...held.values()].flatMap((member) => member.days);
      return { days, tasks: days.flatMap(tasksOf) };
    },
  };
}
