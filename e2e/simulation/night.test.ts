import {
  addDays,
  instantAt,
  planReminders,
  presentAt,
  stillToDo,
  toInstant,
} from "@shiftpoints/rules";
import { expect, test } from "vitest";

import { describeNothingOpen } from "../../apps/mobile/src/components/week/describeNothingOpen";
import { currentDaysOf } from "../../apps/mobile/src/data/weeks/knownWeeks";
import { layOverDays } from "../../packages/pending-actions";
import { startScene } from "./rig/scene";

const zone = "Europe/London";
const SHIFT_REMINDERS = { morning: false, midShift: true, endShift: true, morningTime: "07:00" };

/** Ana works every night from 22:00 to 06:00, and it is 21:00 on `date`. She has two nights' tasks. */
async function startNight(date: string) {
  const scene = await startScene({ taskCount: 0, zone, now: instantAt(date, "21:00", zone) });
  const { world, phone, network, ana } = scene;
  const shifts = [1, 2, 3, 4, 5, 6, 7].map((weekday) => ({
    weekday,
    start: "22:00",
    end: "06:00",
  }));
  await world.ok(world.maria, "PUT /shifts", { userId: ana.userId, shifts });
  const morning = addDays(date, 1);
  const assign = (title, fields) => world.assign(ana, { title, date, overnight: true, ...fields });
  const papers = await assign("Papers", { start: "05:00" });
  const doors = await assign("Doors", { start: "23:40" });
  await assign("Next night's doors", { start: "23:40", date: morning });
  for (const each of [date, morning]) await Promise.all([phone.pull(each), network.settle()]);

  const { now } = world.time;
  const currentDays = () =>
    layOverDays(
      currentDaysOf(phone.workspace.weeks.getState(), world.today()),
      phone.actions,
      now(),
      zone,
    );
  return {
    ...scene,
    doors,
    papers,
    morning,
    sleepUntil: (time: string) => world.time.sleep(instantAt(morning, time, zone) - now()),
    toDo: () => stillToDo(currentDays(), presentAt(now(), zone)).map(({ title }) => title),
    reminders: () =>
      planReminders({ days: currentDays(), prefs: SHIFT_REMINDERS, now: now(), zone })
        .filter((reminder) => reminder.date === date)
        .map(({ at, open, missed }) => ({ utc: toInstant(at).slice(11, 16), open, missed })),
  };
}

test.each([
  ["from Sunday into Monday", "2027-01-10", "02:00", "05:30"],
  ["in which the clocks go forward", "2027-03-27", "01:30", "04:30"],
  ["in which the clocks go back", "2027-10-30", "01:30", "05:30"],
])(
  "a night %s, worked offline, has one ring, one bonus and its reminders",
  async (_, date, ...utcs) => {
    const { world, phone, network, ana, doors, papers, morning, ...night } = await startNight(date);
    const remindersOf = (open) => utcs.map((utc) => ({ utc, open, missed: 0 }));
    await phone.setOnline(false);

    await night.sleepUntil("00:02");
    expect(night.toDo()).toEqual(["Doors", "Papers"]);
    expect(night.reminders()).toEqual(remindersOf(2));
    await phone.complete(doors);
    expect(night.reminders()).toEqual(remindersOf(1));
    expect(phone.shows.stats("today")).toMatchObject({ night: date, open: 1, onTrack: true });

    await night.sleepUntil("05:10");
    await phone.complete(papers);
    expect([night.toDo(), night.reminders()]).toEqual([[], []]);
    const whole = { completionRate: 1, points: 50, bonusPoints: 10 };
    expect(phone.shows.day(date)).toMatchObject(whole);
    expect(phone.shows.stats("all")).toMatchObject(whole);
    expect(phone.shows.day(morning).completionRate).toBeNull();

    // The work arrives after the night's deadline.
    await night.sleepUntil("13:00");
    expect(phone.shows.stats("all")).toMatchObject({ completed: 2, counted: 3, onTrack: true });
    await phone.setOnline(true);
    await network.settle();
    expect(await world.ok(ana, `GET /days/${date}`)).toMatchObject({
      ...whole,
      tasks: [
        { title: "Doors" },
        { title: "Papers", dueAt: toInstant(instantAt(morning, "12:00", zone)) },
      ],
    });
    expect(await world.ok(ana, `GET /days/${morning}`)).toMatchObject({ completed: 0, points: 0 });
    expect(await night.pointsOf(ana)).toBe(50);
  },
);

test("a phone started offline on Monday still has Sunday's night, until 12:00", async () => {
  const { world, phone, papers, sleepUntil, toDo } = await startNight("2027-01-10");
  await phone.setOnline(false);
  await sleepUntil("02:00");
  await phone.restart();
  expect(toDo()).toEqual(["Doors", "Papers"]);

  await sleepUntil("11:59");
  expect(phone.shows.task(papers).status).toBe("assigned");
  await world.time.pass(60_000);
  expect(phone.workspace.shownTime.getState()).toBe(Date.parse(papers.dueAt));
  expect(phone.shows.task(papers).status).toBe("missed");
  expect(toDo()).toEqual(["Next night's doors"]);
});

test("Sunday's shift reminds of Monday's ordinary tasks too, and stops once they are done", async () => {
  const { world, phone, network, ana, doors, papers, morning, ...night } =
    await startNight("2027-01-10");
  for (const { id } of [doors, papers]) await world.ok(world.maria, `DELETE /tasks/${id}`);
  await night.sleepUntil("01:00");
  const boiler = await world.assign(ana, { title: "Boiler", date: morning, start: "03:00" });
  await Promise.all([phone.pull(), network.settle()]);
  expect(night.toDo()).toEqual(["Boiler"]);
  expect(night.reminders()).toMatchObject([{ open: 1 }, { open: 1 }]);

  await phone.complete(boiler);
  await network.settle();
  expect([night.toDo(), night.reminders()]).toEqual([[], []]);
});

test("a task can be given for a night until that night's deadline", async () => {
  const { world, ana, sleepUntil } = await startNight("2027-01-10");
  const give = (overnight) => world.assign(ana, { date: "2027-01-10", overnight });
  await sleepUntil("11:59");
  expect(await give(true)).toMatchObject({ status: "assigned", overnight: true });
  await expect(give(undefined)).rejects.toThrow("answered 400");
  await sleepUntil("12:00");
  await expect(give(true)).rejects.toThrow("answered 400");
});

test("a shift whose ordinary task was missed at midnight is not said to be all done", async () => {
  const date = "2027-01-06";
  const { world, phone, network, ana, sleepUntil, toDo } = await startNight(date);
  await world.assign(ana, { title: "Bins", date, start: "23:00" });
  await Promise.all([phone.pull(date), network.settle()]);
  for (const task of phone.shows.day(date).tasks) if (task.overnight) await phone.complete(task);
  await phone.setOnline(false);
  await sleepUntil("01:00");

  expect(toDo()).toEqual([]);
  expect(describeNothingOpen(phone.shows.day(date), "night")).toEqual({
    title: "Nothing is open. 1 missed.",
    isAllDone: false,
  });
});
