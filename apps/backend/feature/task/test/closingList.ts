import { TODAY } from "../../routine/test/hotel";
import { createKitchen } from "./kitchen";

export const TOMORROW = "2027-01-07";
export const instant = (time, date = TODAY) => `${date}T${time}:00.000Z`;
export const idsOf = (tasks) => tasks.map(({ id }) => id);

/** Ana and Ben share a daily list of three 14:00 tasks, of 10 points each. Cleo is not on it. */
export async function createClosingList(api, { item = {}, ...fields } = {}) {
  const kitchen = await createKitchen(api);
  const { ana, ben, rooms, save } = kitchen;
  const items = rooms(3, item);
  const routine = await save([ana, ben], { name: "Closing", mode: "anyone", items, ...fields });
  const listOf = (person) => api.ok(person, "GET /shared-tasks");
  const { tasks: listed } = await listOf(ana);
  return {
    ...kitchen,
    routine,
    listed,
    task: listed[0],
    listOf,
    openIds: async (person) => idsOf((await listOf(person)).tasks),
    dayOf: (person, date = TODAY) => api.ok(person, `GET /days/${date}`),
    pointsOf: async (person) => (await api.ok(person, "GET /me/profile")).totalPoints,
    at: (time, date?) => api.clock.set(instant(time, date)),
  };
}
