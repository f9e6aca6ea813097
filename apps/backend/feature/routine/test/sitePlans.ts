import { createSites, userIdsOf } from "../../group/test/sites";
import { DAILY, TODAY } from "./hotel";

/** The two sites, whose people joined in the order Nora, Ana, Ben, Sam, Carl, Dora and Eve. */
export async function createSitePlans(api) {
  const sites = await createSites(api);
  const { maria } = sites;
  await api.rows(`
    update memberships set joined_at = timestamptz '2026-01-01' + interval '1 day' * strpos(
      'Maria Nora Ana Ben Sam Carl Dora Eve', (select display_name from users where id = user_id))`);

  const items = (count: number, fields = {}) =>
    Array.from({ length: count }, (_, n) => ({
      title: `Table ${n + 1}`,
      typeId: maria.taskTypes[0].id,
      start: "14:00",
      durationMin: 30,
      points: 10,
      ...fields,
    }));

  /** For a list of people, or for a group. */
  const routineFor = (who, fields = {}) => ({
    name: "Tables",
    ...(Array.isArray(who) ? { assigneeIds: userIdsOf(who) } : { groupId: who.id }),
    mode: "first",
    repeat: DAILY,
    from: TODAY,
    items: items(1),
    ...fields,
  });

  /** Those that are on someone's day. */
  const tasksOn = (date: string) =>
    api.rows(`
      select t.id, u.display_name as who, t.group_id as "groupId"
      from tasks t join memberships m on m.id = t.member_id join users u on u.id = m.user_id
      where t.unassigned is null and t.date = '${date}' order by who, t.title`);

  return {
    ...sites,
    items,
    routineFor,
    tasksOn,
    holdersOn: async (date: string) => (await tasksOn(date)).map(({ who }) => who),
    waitingOn: async (date: string) =>
      (await api.ok(maria, "GET /board")).uncovered
        .filter((problem) => problem.date === date)
        .flatMap((problem) => problem.tasks),
    save: (who, fields = {}) => api.ok(maria, "POST /routines", routineFor(who, fields)),
    change: ({ id }, fields) => api.ok(maria, `PATCH /routines/${id}`, fields),
  };
}

export const away = ({ userId }, date: string, isAway = true) => ({
  days: [{ userId, date, away: isAway }],
});

export const weekOf = (start: string, end: string, weekdays = DAILY.weekdays) =>
  weekdays.map((weekday) => ({ weekday, start, end }));
