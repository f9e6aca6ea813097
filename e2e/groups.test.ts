import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { openAsManager } from "./setup/steps";

async function expectTidy({ page }) {
  await expectAccessible(page);
  expect(await misfitsOf(page)).toEqual([]);
}

async function addHundreds({ server, maria }) {
  for (const job of ["Cook", "Maid", "Porter", "Valet", "Waiter"]) {
    const people = Array.from({ length: 100 }, (_, n) => ({ displayName: `${job} ${n + 100}` }));
    await server.ok(maria, "POST /team/batch", { people });
  }
}

test("a manager of 500 makes a group, takes newcomers into it, changes it and deletes it", async () => {
  const { server, maria, ana, app } = await openAsManager(addHundreds, { width: 320 });
  const stored = async () => (await server.ok(maria, "GET /groups")).groups;
  const tick = (name) => app.control(new RegExp(`^${name}`), "checkbox").tap();

  await app.tap("Add people");
  await app.field("Names (English)").waitFor();
  expect(await app.control(/^Group/).count()).toBe(0);

  await app.tap("Back", "Groups");
  await app.see("No groups yet");
  await app.tap("New group");
  await app.fill({ Name: "Kitchen" });
  await app.tap("People: Nobody yet");
  await tick("Ana");
  expect(await app.page.getByRole("checkbox").count()).toBeLessThan(60);
  await app.fill({ Search: "cook" });
  await app.tap("Tick all 100");
  await tick("Cook 100");
  await expectTidy(app);
  await app.tap("Done", "Leads: Nobody yet");
  await tick("Ana");
  await app.tap("Done");
  await app.control(/^People: Ana, Cook 101, .* and 92 more$/).waitFor();
  await app.loseNextAnswer("POST", /\/groups$/);
  await app.tap("Save");
  await app.see(/^This needs a connection/);
  await expectTidy(app);
  await app.tap("Save");
  await app.control("Kitchen, 100 people, Led by Ana").waitFor();
  expect(await stored()).toMatchObject([{ name: "Kitchen", leadIds: [ana.userId] }]);

  await app.tap("Back");
  await app.control(/^Ana, .*In Kitchen · Leads Kitchen$/).waitFor();
  await app.tap("New invite code", "Kitchen");
  await app.see("Whoever joins with it is put in Kitchen.");
  await app.tap("Done", "Add people", "Group: No group", "Kitchen");
  await app.fill({ "Names (Español)": "Bea" });
  await app.tap("Add 1 person");
  await app.see("Sign-in codes");

  // Someone joins while the form is open. She stays, and so does all that was entered.
  await app.tap("Back", "Groups", "Kitchen, 101 people, Led by Ana", /^People: /);
  await tick("Ana");
  await app.tap("Done");
  await app.fill({ Name: "Kitchens" });
  const [{ code }] = (await server.ok(maria, "GET /invites")).invites;
  await server.ok(await server.signUp("Abel"), "POST /join", { code });
  await app.tap("Save");
  await app.see(/^Not saved: this group has changed/);
  await app.control(/^People: Abel, Bea, Cook 101/).waitFor();
  await app.tap("Save", "Kitchens, 101 people, Led by Ana", "Delete group");
  await app.see(/^Its people stay in the company/);
  await app.tap("Confirm");
  await app.see("No groups yet");
  expect(await stored()).toEqual([]);
});
