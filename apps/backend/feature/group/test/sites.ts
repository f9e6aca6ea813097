export const userIdsOf = (people) => people.map(({ userId }) => userId);

/**
 * A company with two sites, each of which has its lead among its people.
 *
 *   north: nora (lead), ana, ben, dora
 *   south: sam (lead), carl, dora
 *   in neither: eve, and the manager maria
 */
export async function createSites(api, company = {}) {
  const maria = await api.createCompany(company);
  const { code } = await api.ok(maria, "POST /invites");
  const people = [];
  for (const name of ["Nora", "Ana", "Ben", "Sam", "Carl", "Dora", "Eve"]) {
    const person = await api.signUp(name);
    await api.ok(person, "POST /join", { code });
    people.push(person);
  }
  const [nora, ana, ben, sam, carl, dora, eve] = people;

  const makeGroup = (name, members = [], leads = []) =>
    api.ok(maria, "POST /groups", {
      name,
      memberIds: userIdsOf(members),
      leadIds: userIdsOf(leads),
    });

  return {
    maria,
    nora,
    ana,
    ben,
    sam,
    carl,
    dora,
    eve,
    north: await makeGroup("North", [nora, ana, ben, dora], [nora]),
    south: await makeGroup("South", [sam, carl, dora], [sam]),
    makeGroup,
    setPeople: (group, members) =>
      api.ok(maria, `PATCH /groups/${group.id}`, { memberIds: userIdsOf(members) }),
    setLeads: (group, leads) =>
      api.ok(maria, `PATCH /groups/${group.id}`, { leadIds: userIdsOf(leads) }),
  };
}
