import { createSites, userIdsOf } from "../../feature/group/test/sites";
import { DAILY } from "../../feature/routine/test/hotel";

export const namesOf = (people) => people.map(({ displayName }) => displayName);
export const titlesOf = (tasks) => tasks.map(({ title }) => title).sort();

/** The two sites, with ways to give them work. */
export async function createBusySites(api) {
  const sites = await createSites(api);
  const { maria } = sites;
  return {
    ...sites,
    give: (person, group, title, fields = {}) =>
      api.assign(maria, person, { groupId: group?.id ?? null, title, ...fields }),

    /** A daily routine of 14:00 tasks, of 10 points each. It is a list for anyone unless `fields` differ. */
    saveList(group, name, titles, { people = [], item = {}, ...fields } = {}) {
      const { typeId, date: from } = api.taskFor(maria, maria);
      const items = titles.map((title) => ({
        title,
        typeId,
        start: "14:00",
        durationMin: 30,
        points: 10,
        ...item,
      }));
      const who = { groupId: group?.id ?? null, assigneeIds: userIdsOf(people), mode: "anyone" };
      return api.ok(maria, "POST /routines", {
        name,
        ...who,
        repeat: DAILY,
        from,
        items,
        ...fields,
      });
    },

    async tick(person, title, fields = {}) {
      const { tasks } = await api.ok(person, "GET /shared-tasks");
      return api.complete(
        person,
        tasks.find((task) => task.title === title),
        fields,
      );
    },

    flag: (person, { id }) => api.ok(person, `POST /tasks/${id}/flag`, { reason: "no_access" }),
    settle: (action, { id }) => api.ok(maria, "POST /tasks/settle", { action, tasks: [{ id }] }),
  };
}
