import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { mockAndroidDialogDateChange } from "@react-native-community/datetimepicker/jest";
import { typedNumber } from "@shiftpoints/contract";
import { dateAt, instantAt, timeAt } from "@shiftpoints/rules";
import { fireEvent, screen } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";
import fc from "fast-check";
import { Platform, Share } from "react-native";

import { backend, network, press, signIn, startApp, type } from "./setup";

const PHONE_ZONE = "America/New_York";
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }));

/**
 * Opens a field's system picker and turns it as a person would. Like the real one, it shows and
 * reads wall times in the zone that it was given, or else in the phone's. Gives what it showed.
 */
async function pick(label: string, choice: { date?: string; time?: string }) {
  let shown: object;
  function turn(value: number, zone = PHONE_ZONE) {
    const before = { date: dateAt(value, zone), time: timeAt(value, zone) };
    const { date, time } = { ...before, ...choice };
    shown = before;
    return instantAt(date, time, zone);
  }

  if (Platform.OS === "ios") {
    await press(new RegExp(`^${label}: `));
    const picker = await screen.findByTestId("system-picker");
    const timestamp = turn(picker.props.date, picker.props.timeZoneName);
    await fireEvent(picker, "change", { nativeEvent: { timestamp } });
    await press("Done");
  } else {
    const { open } = DateTimePickerAndroid;
    const opening = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation((options) => {
      expect(options.is24Hour).toBe(true);
      mockAndroidDialogDateChange(new Date(turn(options.value.getTime(), options.timeZoneName)));
      open(options);
    });
    await press(new RegExp(`^${label}: `));
    opening.mockRestore();
  }
  return shown;
}

test("a manager signs up, creates a company and a code, and assigns a task with the pickers", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
  await startApp();
  await press("Sign up");
  await type("Name", "Maria");
  await type("E-mail", "maria@example.com");
  await type("Password", "correct horse");
  await press("Sign up");
  await press("Create a company");
  await type("Company name", "Hotel Demo");
  await screen.findByRole("button", { name: "Time zone: America/New York" });
  await press("Create company");

  await press("New invite code");
  await press("Copy code");
  await screen.findByText("Copied");
  const [code] = setStringAsync.mock.lastCall;
  await press("Share");
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(code) });
  const ana = await backend.signUp("Ana");
  await backend.ok(ana, "POST /join", { code });
  await press("Done");

  await press("Assign task");
  await press(/^Assignee: /);
  await press(/^A?\s*Ana/);
  await type("Title", "Clean room 101");
  await press("Cleaning", "radio");
  await type("Points", "२०");
  // That night the phone's clock skips from 02:00 to 03:00.
  expect(await pick("Date", { date: "2027-03-14" })).toMatchObject({ date: "2027-01-06" });
  expect(await pick("Start time", { time: "02:30" })).toMatchObject({ time: "09:00" });
  await screen.findByRole("button", { name: "Date: Sunday 14 March 2027" });
  await screen.findByRole("button", { name: "Start time: 02:30" });
  await press("Save");

  await screen.findByText("“Clean room 101” assigned to Ana.");
  expect((await backend.ok(ana, "GET /days/2027-03-14")).tasks).toMatchObject([
    { title: "Clean room 101", typeName: "Cleaning", start: "02:30", durationMin: 30, points: 20 },
  ]);
});

test("a night shift is set with the pickers, and outlasts airplane mode and a stray Back", async () => {
  const maria = await backend.createCompany();
  const ana = await backend.hire(maria);
  await startApp();
  await signIn(maria);
  await press("Team", "tab");
  await press(/^Ana, Employee/);
  await press("Friday", "switch");
  await pick("Friday start", { time: "23:59" });
  await pick("Friday end", { time: "00:00" });

  network.setAirplaneMode(true);
  await press("Save shifts");
  await screen.findByText(/^This needs a connection\./);
  await press("Back");
  await screen.findByText("Leave without saving?");
  await press("Cancel");
  network.setAirplaneMode(false);
  await press("Save shifts");

  await screen.findByText("Shifts saved.");
  const { shift } = await backend.ok(ana, "GET /days/2027-01-08");
  expect(shift).toEqual({ start: "23:59", end: "00:00" });
});

test("a group gets its people and its lead, and outlasts airplane mode and a stray Back", async () => {
  const maria = await backend.createCompany();
  await backend.hire(maria);
  await startApp();
  await signIn(maria);
  await press("Team", "tab");
  for (const name of ["Groups", "New group", /^People: /, "Tick all 2", "Done", /^Leads: /]) {
    await press(name);
  }
  await press(/Ana/, "checkbox");
  await press("Done");
  await type("Name", "Kitchen");

  network.setAirplaneMode(true);
  await press("Save");
  await screen.findByText(/^This needs a connection\./);
  await press("Back");
  await screen.findByText("Leave without saving?");
  await press("Cancel");
  network.setAirplaneMode(false);
  await press("Save");

  await screen.findByRole("button", { name: "Kitchen, 2 people, Led by Ana" });
  expect((await backend.ok(maria, "GET /groups")).groups).toHaveLength(1);
});

test("a number is read in the digits of any script, and nothing else is taken for one", () => {
  const inScript = (number, numberingSystem) =>
    new Intl.NumberFormat("en", { numberingSystem, useGrouping: false }).format(number);
  const scripts = Intl.supportedValuesOf("numberingSystem").filter((script) =>
    /^\p{Nd}+$/u.test(inScript(1234567890, script)),
  );
  expect(scripts).toEqual(expect.arrayContaining(["arab", "deva", "mathsans", "mymr"]));
  fc.assert(
    fc.property(fc.nat(9999), fc.constantFrom(...scripts), (number, script) => {
      expect(typedNumber(` \u200f${inScript(number, script)} `)).toBe(number);
    }),
    { seed: 1, numRuns: 500 },
  );
  for (const typed of ["", " ", "1.5", "1,5", "-5", "1e2", "0x10", "1 0", "2²"]) {
    expect(typedNumber(typed)).toBeNaN();
  }
});
