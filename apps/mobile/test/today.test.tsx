import { screen } from "@testing-library/react-native";

import { backend, network, press, restartApp, signIn, startApp, type } from "./setup";

test("a manager excuses a flagged task from Today, which then opens in airplane mode", async () => {
  const maria = await backend.createCompany();
  const ana = await backend.hire(maria);
  const locked = await backend.assign(maria, ana, { title: "Room 204" });
  await backend.assign(maria, ana, { start: "08:00" });
  await backend.complete(ana, await backend.assign(maria, ana), { note: "Leak under sink!" });
  await backend.ok(ana, `POST /tasks/${locked.id}/flag`, { reason: "no_access" });
  await startApp();
  await signIn(maria);

  await press(/^Your team today/);
  await screen.findByText("No access");
  await press("Excuse: Room 204, Ana");
  await press("Confirm");
  await screen.findByRole("button", { name: /^Ana, 1 late, 1 of 2 done/ });

  network.setAirplaneMode(true);
  await restartApp();
  await press("Today", "tab");
  await screen.findByText("Leak under sink!");
  expect(screen.queryByText("No access")).toBeNull();
});

test("a manager makes a task of a warm fridge, and sends its log back", async () => {
  const maria = await backend.createCompany();
  const [ana, ben] = [await backend.hire(maria), await backend.hire(maria, "Ben")];
  const steps = [
    { id: "cold", kind: "number", label: "Fridge", unit: "°F", max: 41 },
    { id: "dial", kind: "photo", label: "The dial" },
  ];
  const log = await backend.assign(maria, ana, { title: "Fridge log", steps, needsCheck: true });
  const results = [
    { stepId: "cold", value: 55 },
    { stepId: "dial", photoId: crypto.randomUUID() },
  ];
  await backend.complete(ana, log, { results, note: "Moved the milk" });
  await startApp();
  await signIn(maria);

  await press(/^Your team today/);
  expect(await screen.findAllByText("Too high. It should be 41 °F or less.")).toHaveLength(2);
  await screen.findByText("Still to come");
  await press(/^Make a task/);
  await press(/Ben.*No tasks/);
  await screen.findByRole("button", { name: /^Open task/ });
  expect((await backend.ok(ben, `GET /days/${log.date}`)).tasks).toMatchObject([
    { title: "Fix: Fridge: 55 °F · Fridge log" },
  ]);

  await press("Send back: Fridge log, Ana");
  await type("Note", "Measure it again");
  await press("Confirm");
  await screen.findByText("Task sent back.");
  expect((await backend.ok(ana, `GET /tasks/${log.id}`)).check.note).toBe("Measure it again");
});
