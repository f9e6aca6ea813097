import { screen } from "@testing-library/react-native";

import { backend, press, signIn, startApp, type } from "./setup";

test("a routine's items get pasted checks, and a range below zero from a keypad with no minus", async () => {
  const maria = await backend.createCompany();
  const ana = await backend.hire(maria);
  await startApp();
  await signIn(maria);
  await press("Team", "tab");
  await press("Routines");
  await press("New routine");
  await type("Name", "Freezers");
  await press(/^People: /);
  await press(/Ana/, "checkbox");
  await press("Done");
  await type("Titles, one a line", "Freezer 1-2");

  expect(screen.queryByRole("switch", { name: "Needs a check" })).toBeNull();
  await press("Steps and proof: None");
  await press("Add a number");
  await type("Step 1: number", "Temperature\n• Wipe the seal\n• Shut the door");
  await press("Move step 2 down");
  expect(screen.getByLabelText("Highest value of step 1")).toHaveProp("inputMode", "decimal");
  await type("Highest value of step 1", "1,800");
  await press("Save");
  await screen.findByText("This can be read in two ways. Type 1,8000 or 1800.");
  await type("Highest value of step 1", "17,5");
  await press("Plus or minus: Highest value of step 1");
  await press("Not before its start", "switch");
  await press("Save");
  await screen.findByText("Routine saved.");

  const id = expect.any(String);
  const steps = [
    { id, kind: "number", label: "Temperature", max: -17.5 },
    { id, kind: "check", label: "Shut the door" },
    { id, kind: "check", label: "Wipe the seal" },
  ];
  const asked = expect.objectContaining({ steps, notBefore: true, needsCheck: false });
  expect((await backend.ok(ana, "GET /days/2027-01-07")).tasks).toEqual([asked, asked]);
});
