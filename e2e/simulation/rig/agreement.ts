import assert from "node:assert/strict";

import type { Phone } from "./phone";

/** Everything on Week, Performance and Profile, without what only the server can know yet. */
function comparable({ days, stats, profile }) {
  const task = ({ unsent: _, unsentFlag: _flag, receivedAt: _at, updatedAt: _changed, ...facts }) =>
    facts;
  return {
    days: days.map(({ revision: _, ...day }) => ({ ...day, tasks: day.tasks.map(task) })),
    stats: stats.map(({ revision: _, history: _days, taskTypes: _types, ...figures }) => figures),
    points: [profile.totalPoints, profile.level, profile.levelProgress],
    recentTasks: profile.recentTasks.map(task),
  };
}

export function shownOn({ shows }: Phone, weekStarts: string[], periods: string[]) {
  const days = shows.days();
  const shown = {
    days: weekStarts.flatMap((start) => {
      const first = days.findIndex((day) => day.date === start);
      assert(first >= 0, `The week of ${start} is not on the phone`);
      return days.slice(first, first + 7);
    }),
    stats: periods.map(shows.stats),
    profile: shows.profile(),
  };
  return comparable(JSON.parse(JSON.stringify(shown)));
}

export async function saidBy(world, person, weekStarts: string[], periods: string[]) {
  const said = { days: [], stats: [], profile: await world.ok(person, "GET /me/profile") };
  for (const start of weekStarts) {
    said.days.push(...(await world.ok(person, `GET /week?start=${start}`)).days);
  }
  for (const period of periods)
    said.stats.push(await world.ok(person, `GET /stats?period=${period}`));
  return comparable(said);
}
