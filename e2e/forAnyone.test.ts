import { expect, test } from "vitest";

import { expectAccessible } from "./setup";
import { misfitsOf } from "./setup/misfits";
import { hotelWithProof } from "./setup/proof";

const FRIDGE = { id: "fridge", kind: "number", label: "Walk-in", min: 0, max: 5 };

test("two people close up from one list, and one of them loses her signal", async () => {
  const { server, maria, ana, ben, signedIn } = await hotelWithProof();
  const size = { typeId: maria.taskTypes[0].id, start: "22:00", durationMin: 10, points: 10 };
  const addList = (name, items, people) =>
    server.ok(maria, "POST /routines", {
      name,
      mode: "anyone",
      assigneeIds: people.map(({ userId }) => userId),
      repeat: { weekdays: [3] },
      from: "2027-01-06",
      until: "2027-01-06",
      items: items.map((item) => ({ ...size, ...item })),
    });
  const items = [{ title: "Bins" }, { title: "Floor" }, { title: "Fridge", steps: [FRIDGE] }];
  await addList("Closing", items, [ana, ben]);
  await server.assign(maria, ben, { title: "Cash up" });
  for (const person of [ana, ben])
    await server.ok(person, "PUT /prefs", { newTask: false, completion: false });
  const [hers, his] = await Promise.all([
    signedIn(ana, { hearsAtOnce: true, width: 320 }),
    signedIn(ben, { hearsAtOnce: true, colorScheme: "dark" }),
  ]);

  await hers.see("No assigned tasks today.");
  await hers.control("Complete Bins", "checkbox").tap();
  await hers.tap("Confirm");
  await hers.see("Task completed. You earned 10 points.");
  await his.see(/^Done by Ana, /);
  await expectAccessible(his.page);

  await hers.tap("Open the steps of Fridge");
  await hers.fill({ "Walk-in": "9", "What did you do about it?": "Moved the milk" });
  expect(await hers.control("Can't do it").count()).toBe(0);
  await his.tap("Open the steps of Fridge");
  await his.fill({ "Walk-in": "3" });
  await his.tap("Mark complete", "Confirm");
  await hers.see(/^Done by Ben, /);
  await hers.see(/^A reading of yours is out of range/);
  await hers.tap("Send what I entered");
  await expect
    .poll(async () => (await server.ok(maria, "GET /problems")).problems, { timeout: 30_000 })
    .toMatchObject([{ reporterName: "Ana", text: "Moved the milk", readings: [{ value: 9 }] }]);
  await hers.tap("Back");

  await his.tap("Back");
  await hers.loseSignal();
  await hers.control("Complete Floor", "checkbox").tap();
  await hers.fill({ Note: "Out of soap" });
  await hers.tap("Confirm");
  await hers.control(/^Floor, Done by you, .*Waiting to send$/).waitFor();
  expect(await misfitsOf(hers.page)).toEqual([]);
  await his.control("Complete Floor", "checkbox").tap();
  const answer = his.page.waitForResponse(/complete$/);
  await his.tap("Confirm");
  await answer;
  await hers.context.setOffline(false);
  await hers.see("Ben got there first.");
  await hers.tap(/^Floor, Done by Ben, /);
  await hers.see(/^You don't have the 10 points .* Your note is in the task's history.$/);

  await his.tap(/^Today, Wednesday/);
  await his.see("0 of 1 done · plus 2 for anyone");
  await hers.tap("Back");
  await hers.openTab("Performance");
  await hers.see("Tasks for anyone earn points, but make no rate.");
  await hers.see("No assigned tasks · 10 points");

  const shelves = Array.from({ length: 200 }, (_, index) => ({ title: `Shelf ${100 + index}` }));
  await addList("Stocktaking", shelves, [ben]);
  await his.tap("Back");
  await his.see("0 of 200 done");
  expect(await his.control(/^Complete Shelf/, "checkbox").count()).toBeLessThan(40);
  await his.tap(/^Stocktaking/);
  await his.control("Complete Shelf 100", "checkbox").waitFor({ state: "detached" });
});
