import { screen } from "@testing-library/react-native";

import { backend, network, press, restartApp, signIn, startApp } from "./setup";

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
