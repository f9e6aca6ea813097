// The phone's side of the parts that have a .web sibling.
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
// biome-ignore lint/style/noRestrictedImports: this runs only as on a phone
import { Platform, Text } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { createStore } from "zustand/vanilla";

import { DateField } from "../src/components/common/form/DateTimeFields";
import { SwitchRow } from "../src/components/common/form/SwitchRow";
import { Swipe } from "../src/components/common/gesture/Swipe";
import { SlideUp } from "../src/components/common/sheet/SlideUp";
import { holdPage } from "../src/device/holdPage";
import { keepOverReload } from "../src/device/keepOverReload";
import { exclusive, onOtherTabWrite } from "../src/device/tabs";
import { press } from "./setup";

test("the date picker offers the company's days, on a phone west of UTC", async () => {
  const onChange = jest.fn();
  const openDialog = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => undefined);
  const bounds = { min: "2027-01-06", max: "2027-07-06" };
  await render(<DateField label="Date" value="2027-01-08" onChange={onChange} {...bounds} />, {
    wrapper: SafeAreaProvider,
  });

  await press(/^Date: /);

  const isIos = Platform.OS === "ios";
  const picker = isIos ? screen.getByTestId("system-picker").props : openDialog.mock.lastCall[0];
  // Android's library widens each bound to a whole day in the zone given, and the calendar reads
  // that in the phone's zone. The two agree only when no zone is given.
  expect(picker.timeZoneName).toBeUndefined();
  const onPhone = (instant) => new Date(instant).toLocaleDateString("en-CA");
  expect(
    [picker.minimumDate, picker.date ?? picker.value, picker.maximumDate].map(onPhone),
  ).toEqual(["2027-01-06", "2027-01-08", "2027-07-06"]);

  // In UTC this is already the 10th.
  const picked = new Date("2027-01-09T22:00:00-05:00");
  if (isIos) {
    const nativeEvent = { timestamp: picked.getTime() };
    await fireEvent(screen.getByTestId("system-picker"), "change", { nativeEvent });
  } else picker.onValueChange({}, picked);
  expect(onChange).toHaveBeenCalledWith("2027-01-09");
});

test("a swipe steps only if it is long, sideways and not taken over by the system", async () => {
  const onStep = jest.fn();
  await render(
    <Swipe onStep={onStep}>
      <Text>Week</Text>
    </Swipe>,
  );
  const drag = (translationX, translationY, state) =>
    act(() =>
      fireGestureHandler(getByGestureTestId("swipe"), [
        { state: State.BEGAN },
        { state: State.ACTIVE, translationX, translationY },
        { state, translationX, translationY },
      ]),
    );

  await drag(-30, 0, State.END);
  await drag(-120, 90, State.END);
  await drag(-120, 0, State.CANCELLED);
  expect(onStep).not.toHaveBeenCalled();

  await drag(-120, 0, State.END);
  await drag(120, 0, State.END);
  expect(onStep.mock.calls).toEqual([[1], [-1]]);
});

test("a switch row is one control, with no browser's key handler, and takes a tap", async () => {
  const onChange = jest.fn();
  await render(
    <SlideUp>
      <SwitchRow label="New task" value={false} onChange={onChange} />
    </SlideUp>,
  );

  expect(screen.getByRole("switch").props.onKeyDown).toBeUndefined();
  await press("New task", "switch");
  expect(onChange.mock.calls).toEqual([[true]]);
});

test("what only a browser needs does nothing, and needs no page", () => {
  const listener = jest.fn();

  onOtherTabWrite(listener);
  const release = holdPage();

  expect(release).not.toThrow();
  expect(listener).not.toHaveBeenCalled();
});

test("a store that a browser keeps over a reload lives only in memory", () => {
  const [before, after] = [createStore(() => null), createStore(() => null)];

  keepOverReload(before, "invite");
  before.setState({ code: "ABC" }, true);
  keepOverReload(after, "invite");

  expect([before.getState(), after.getState()]).toEqual([{ code: "ABC" }, null]);
});

test("work under one lock takes turns, also after a failure, and other locks do not wait", async () => {
  const order = [];
  let fail: (error: Error) => void;
  const first = exclusive("queue", () => new Promise((_, reject) => (fail = reject)));
  const second = exclusive("queue", async () => order.push("second"));
  await exclusive("cache", async () => order.push("other"));

  fail(new Error("Full"));
  await expect(first).rejects.toThrow("Full");
  await second;

  expect(order).toEqual(["other", "second"]);
});
