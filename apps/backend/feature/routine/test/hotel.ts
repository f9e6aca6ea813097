import { addDays, dateAt } from "@shiftpoints/rules";
import { sql } from "drizzle-orm";

import { areaSql, wholeCompany } from "../../../lib/area";
import { routineProblemsSql } from "../../../planning/routineProblems";

export const TODAY = "2027-01-06";
export const DAILY = { weekdays: [1, 2, 3, 4, 5, 6, 7] };

/** A manager and three employees who have no shifts, and so are available unless away. */
export async function createHotel(api, company = {}) {
  const { maria, ana } = await api.team(company);
  const ben = await api.hire(maria, "Ben");
  const cleo = await api.hire(maria, "Cleo");
  const today = () => dateAt(api.clock.now(), maria.company.timeZone);

  const rooms = (count: number, fields = {}) =>
    Array.from({ length: count }, (_, n) => ({
      title: `Room ${101 + n}`,
      typeId: maria.taskTypes[0].id,
      start: "14:00",
      durationMin: 30,
      points: 10,
      ...fields,
    }));

  const routineFor = (people, fields = {}) => ({
    name: "First floor",
    assigneeIds: people.map(({ userId }) => userId),
    mode: "first",
    repeat: DAILY,
    from: today(),
    items: rooms(1),
    ...fields,
  });

  /** Every task that is on someone's day, by date, assignee and title. */
  const tasks = () =>
    api.rows(`
      select t.id, t.date::text, u.display_name as who, t.title, t.start, t.points,
        t.completed_at is not null as "isDone", t.excuse is not null as "isExcused"
      from tasks t join memberships m on m.id = t.member_id join users u on u.id = m.user_id
      where t.unassigned is null
      order by t.date, who, t.title`);

  const tasksOn = async (date: string) => (await tasks()).filter((task) => task.date === date);

  return {
    maria,
    ana,
    ben,
    cleo,
    today,
    rooms,
    routineFor,
    tasks,
    tasksOn,
    /** Who has each of a date's tasks. */
    holdersOn: async (date: string) => (await tasksOn(date)).map(({ who }) => who),
    /** The unassigned tasks that Today lists for a date. */
    waitingOn: async (date: string) =>
      (await api.ok(maria, "GET /board")).uncovered
        .filter((problem) => problem.date === date)
        .flatMap((problem) => problem.tasks),
    save: (people, fields = {}) => api.ok(maria, "POST /routines", routineFor(people, fields)),
    change: ({ id }, fields) => api.ok(maria, `PATCH /routines/${id}`, fields),
    setDay: ({ userId }, date: string, fields) =>
      api.ok(maria, "PUT /rota", { days: [{ userId, date, ...fields }] }),
    problems: async () => {
      const found = routineProblemsSql({
        area: areaSql(wholeCompany(maria.company.id)),
        from: today(),
        nightsFrom: today(),
        to: addDays(today(), 14),
      });
      return (await api.database.db.execute(sql`select ${found} as found`)).rows[0].found;
    },
  };
}

export const datesFrom = (first: string, count: number) =>
  Array.from({ length: count }, (_, day) => addDays(first, day));
