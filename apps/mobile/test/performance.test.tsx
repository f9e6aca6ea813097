import { addDays, bucketUnitOf, splitRange } from "@shiftpoints/rules";
import { screen, waitFor, within } from "@testing-library/react-native";
import { State } from "react-native-gesture-handler";

import { timeTicks } from "../src/components/performance/chart/timeAxis";
import {
  backend,
  completeTask,
  gesture,
  network,
  press,
  restartApp,
  startAsEmployee,
} from "./setup";

// Compiling the chart library takes long on a fresh clone, and must not count against a wait.
beforeAll(() => import("../src/components/performance/chart/drawings"));

const headline = async () => within(await screen.findByTestId("headline"));
const readout = async (text) => within(await screen.findByTestId("readout")).findByText(text);

/** Three done and one missed, on Monday and Tuesday of this week. */
async function startWithAWeek() {
  await backend.setClock("2027-01-04T09:00:00Z");
  const tuesday = { date: "2027-01-05" };
  const { ana, tasks } = await startAsEmployee({}, {}, tuesday, tuesday);
  await backend.complete(ana, tasks[0]);
  await backend.complete(ana, tasks[1]);
  await backend.setClock("2027-01-05T09:00:00Z");
  await backend.complete(ana, tasks[2]);
  await backend.setClock("2027-01-06T09:00:00Z");
  await restartApp();
  await press("Performance", "tab");
  await screen.findByText("3 done · 1 missed · 0 open");
}

test("acceptance check 7: Performance views", async () => {
  await startWithAWeek();
  expect((await headline()).getByText("75%")).toBeOnTheScreen();
  expect((await headline()).getByText("70 points")).toBeOnTheScreen();

  const chart = await screen.findByRole("img", { name: /^Completion rate chart\. Latest 50%/ });
  await waitFor(() => expect(chart.queryAll((node) => node.type === "RNSVGPath")).not.toEqual([]));

  await press("All Time", "radio");
  await restartApp();
  await press("Performance", "tab");
  expect(await screen.findByText("All time so far")).toBeOnTheScreen();
});

test("a drag and a tap on a chart choose a day, which then opens", async () => {
  await startWithAWeek();
  const drag = [{ state: State.BEGAN }, { state: State.ACTIVE, x: 150 }, { x: 400 }];
  await gesture("scrub", drag);
  expect(await readout("No tasks")).toBeOnTheScreen();

  await gesture("scrub-tap", [{ x: 50 }]);
  expect(await readout("100% · 2 of 2 done · 50 points")).toBeOnTheScreen();
  await press("Open day");
  expect(await screen.findByText("10-point bonus earned")).toBeOnTheScreen();
});

test("an unsent completion counts, under a type that the stats answer lacks", async () => {
  const { manager, ana } = await startAsEmployee();
  await press("Performance", "tab");
  await screen.findByText("No figures yet");
  await press("Week", "tab");

  const windows = await backend.ok(manager, "POST /task-types", {
    name: "Windows",
    color: "#0369a1",
  });
  await backend.assign(manager, ana, { typeId: windows.id });
  // The signal goes as soon as the week has arrived.
  const answered = network.log.push.bind(network.log);
  network.log.push = (line) => {
    if (line === "GET /week 200") network.setAirplaneMode(true);
    return answered(line);
  };
  await press("Refresh");
  await completeTask("Clean room 101");
  await screen.findByText(/^Task completed/);
  await restartApp();
  await press("Performance", "tab");

  expect(await screen.findByText("20 from tasks · 10 bonus")).toBeOnTheScreen();
  expect(await screen.findByText("Windows")).toBeOnTheScreen();
});

test("the time axis has labels and none overlap, from 1 day to 10 years", () => {
  const to = "2027-01-06";
  for (let days = 1; days <= 3653; days += days < 200 ? 1 : 29) {
    const range = { from: addDays(to, 1 - days), to };
    const bucketUnit = bucketUnitOf("all", range);
    const timeline = { period: "all", bucketUnit, series: splitRange(range, bucketUnit) };
    for (const [width, textScale] of [
      [209, 1.25],
      [288, 1],
      [666, 1],
    ]) {
      const ticks = timeTicks(timeline, width, textScale);
      const gaps = ticks.slice(1).map((tick, at) => tick.left - ticks[at].left - ticks[at].width);
      expect(ticks).not.toEqual([]);
      expect(Math.min(...gaps)).toBeGreaterThan(-0.001);
    }
  }
});
