import { expect, inject, test } from "vitest";

import { outcome, suiteBackend } from "../../../test/suiteBackend";

// Not held to the contract, which lists no 500.
const api = await suiteBackend({ onAnswer: undefined });

/** Each has a company of her own, and tasks with these points. */
async function peopleWith(...pointsOfEach: number[][]) {
  const people = [];
  for (const ofOne of pointsOfEach) {
    const person = { ...(await api.createCompany()), tasks: [] };
    for (const points of ofOne) person.tasks.push(await api.assign(person, person, { points }));
    people.push(person);
  }
  return people;
}

async function completeAllAtOnce(people) {
  const calls = people.flatMap((person) =>
    person.tasks.map(({ id }) => api.call(person, `POST /tasks/${id}/complete`)),
  );
  return (await Promise.all(calls)).map(outcome);
}

async function storedPoints(people) {
  const sums = await api.rows(`select user_id, sum(amount)::int as points
    from point_entries join memberships on memberships.id = member_id group by 1`);
  return people.map(({ userId }) => sums.find((sum) => sum.user_id === userId)?.points ?? 0);
}

test("completions that come at once share a commit, and each pays its own person", async () => {
  const people = await peopleWith([5], [6], [7]);

  expect(await completeAllAtOnce(people)).toEqual(["200", "200", "200"]);

  expect(await storedPoints(people)).toEqual([15, 16, 17]);
  expect(await api.rows("select distinct xmin::text from point_entries")).toHaveLength(1);
});

test("two of one person's among them are both counted, and bring her bonus", async () => {
  const people = await peopleWith([5, 6], [7]);

  expect(await completeAllAtOnce(people)).toEqual(["200", "200", "200"]);

  expect(await storedPoints(people)).toEqual([21, 17]);
});

test("one that the database refuses fails alone", async ({ onTestFinished }) => {
  const people = await peopleWith([5], [13], [7]);
  await api.rows("alter table point_entries add constraint unlucky check (amount <> 13)");
  onTestFinished(() => api.rows("alter table point_entries drop constraint unlucky"));

  expect(await completeAllAtOnce(people)).toEqual(["200", "500 internal_error", "200"]);

  expect(await storedPoints(people)).toEqual([15, 0, 17]);
});

// The embedded database has one connection, so there no statement ever meets a lock.
test.skipIf(inject("isEmbedded"))(
  "a locked member holds up only her own, which is saved once she is free",
  async () => {
    const people = await peopleWith([5], [6], [7]);
    const [locked] = people;

    const { waiting } = await api.database.transaction(async (tx) => {
      await tx.execute(`select from memberships where user_id = '${locked.userId}' for update`);
      const [waiting, ...free] = people.map((person) => completeAllAtOnce([person]));

      expect(await Promise.all(free)).toEqual([["200"], ["200"]]);
      expect(await storedPoints(people)).toEqual([0, 16, 17]);
      return { waiting };
    });

    expect(await waiting).toEqual(["200"]);
    expect(await storedPoints(people)).toEqual([15, 16, 17]);
    expect(await api.rows("select from task_events where kind = 'completed'")).toHaveLength(3);
  },
);
