import { screen } from "@testing-library/react-native";

import { backend, press, signIn, startApp, type } from "./setup";

test("rooms are shared out after a preview, and a routine is made in its editor", async () => {
  const maria = await backend.createCompany();
  const ana = await backend.hire(maria);
  const bea = await backend.hire(maria, "Bea");
  const titlesOf = async (person, date: string) =>
    (await backend.ok(person, `GET /days/${date}`)).tasks.map((task) => task.title);
  await startApp();
  await signIn(maria);
  await press("Team", "tab");

  await press("Assign task");
  await press("Many tasks", "switch");
  await press(/^Shared among: /);
  await press(/Ana/, "checkbox");
  await press(/Bea/, "checkbox");
  await press("Done");
  await type("Titles, one a line", "Room 1-4");
  await press("Preview");
  await press("Save 4 tasks");
  await screen.findByText("4 tasks assigned.");
  expect(await titlesOf(bea, "2027-01-06")).toEqual(["Room 3", "Room 4"]);

  await press("Routines");
  await press("New routine");
  await type("Name", "Mornings");
  await press(/^People: /);
  await press(/Ana/, "checkbox");
  await press("Done");
  await type("Titles, one a line", "Lobby");
  await press("Save");
  await screen.findByRole("button", { name: "Edit Mornings" });
  expect(await titlesOf(ana, "2027-01-07")).toEqual(["Lobby"]);
});
