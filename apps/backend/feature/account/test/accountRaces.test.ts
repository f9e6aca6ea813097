import { expect, test } from "vitest";

import { PASSWORD } from "../../../test/apiHelpers";
import { picture } from "../../../test/routeTable";
import { outcome, suiteBackend } from "../../../test/suiteBackend";
import { createTestBackend } from "../../../test/testBackend";

// PGlite runs one statement at a time, so it is on PostgreSQL that these can really fail.

const api = await suiteBackend();

test("a manager can change their address while tasks are assigned in their name", async () => {
  const { maria, ana } = await api.team();
  const ben = await api.hire(maria, "Ben");
  const outcomes = new Set<string>();

  for (let round = 10; round < 16; round++) {
    let isChanged = false;
    const change = { email: `maria${round}@example.com`, password: PASSWORD };
    const changing = api.call(maria, "PATCH /me", change).finally(() => {
      isChanged = true;
    });
    const tasks = [ana, ben].map((to) => api.taskFor(maria, to, { date: `2027-01-${round}` }));
    for (let sent = 0; sent < 100 && !isChanged; sent++) {
      outcomes.add(outcome(await api.call(maria, "POST /tasks/batch", { tasks })));
    }
    outcomes.add(outcome(await changing));
  }

  expect([...outcomes].sort()).toEqual(["200", "201"]);
});

test("two people who swapped companies can delete their accounts at once", async () => {
  const hotels = [await api.createCompany(), await api.createCompany()];

  for (let round = 0; round < 4; round++) {
    const people = await Promise.all(hotels.map((hotel) => api.hire(hotel)));
    for (const [place, person] of people.entries()) {
      await api.ok(person, "POST /me/leave");
      await api.ok(person, "POST /join", await api.ok(hotels[1 - place], "POST /invites"));
    }

    const answers = await Promise.all(
      people.map((person) => api.call(person, "DELETE /me", { password: PASSWORD })),
    );

    expect(answers.map(outcome)).toEqual(["204", "204"]);
  }
});

test("a photo that is being decoded as its account is deleted is not stored", async () => {
  const ana = await api.signUp();
  async function transaction(work) {
    await api.ok(ana, "DELETE /me", { password: PASSWORD });
    return api.database.transaction(work);
  }
  const slow = await createTestBackend({ database: { ...api.database, transaction } });

  const upload = await slow.call(ana, "PUT /me/photo", await picture(20, 20).jpeg().toBuffer());

  expect(outcome(upload)).toBe("401 unauthorized");
  expect(await api.rows("select from photos")).toEqual([]);
});
