import { screen } from "@testing-library/react-native";

import { backend, network, press, signIn, startApp } from "./setup";

test("a sick call needs the network, and then hands the day's tasks to a colleague", async () => {
  const maria = await backend.createCompany();
  const ana = await backend.hire(maria);
  const bea = await backend.hire(maria, "Bea");
  const shifts = [{ weekday: 3, start: "09:00", end: "17:00" }];
  for (const { userId } of [ana, bea]) await backend.ok(maria, "PUT /shifts", { userId, shifts });
  const task = await backend.assign(maria, ana);
  await startApp();
  await signIn(maria);
  await press("Team", "tab");
  await press("Rota");
  await press(/^Ana, Wednesday 6 January: 09:00–17:00/);

  network.setAirplaneMode(true);
  await press("Away");
  await screen.findByText(/^This needs a connection\./);
  network.setAirplaneMode(false);
  await press("Away");
  await press("Share among those on shift");

  await screen.findByText("1 task was handed on.");
  const { days } = await backend.ok(bea, "GET /week");
  expect(days[2].tasks).toMatchObject([{ id: task.id }]);
});
