import { layOverDays } from "@shiftpoints/pending-actions";
import { addDays, HOUR_MS, planReminders, weekStartOf } from "@shiftpoints/rules";
import { Mutex } from "async-mutex";

import { isSame } from "../data/http/copy";
import { hasHadLists } from "../data/own/lists";
import { prefsResource } from "../data/own/resources";
import type { Workspace } from "../data/session/workspace";
import { currentDaysOf } from "../data/weeks/knownWeeks";
import { weekResource } from "../data/weeks/week";
import { pushService } from "../device/pushService";
import type { Notice } from "../device/trayNotice";
import { dateOfReminderId, noticeOfReminder } from "./reminderNotice";

/** A smaller change in how wrong the phone's clock is does not move a reminder. */
const CLOCK_SLACK_MS = 5000;
/** Android delivers an inexact alarm within an hour, and a dozing phone may add to that. */
const LATEST_DELIVERY_MS = 2 * HOUR_MS;

/** What the system was given, by id. */
type Ledger = Map<string, { notice: Notice; deviceAt: number; isExact: boolean }>;

const inTurn = new Mutex();
// A refresh changes several things at once, and one plan covers them all.
const notBegun = new WeakMap<Workspace, Promise<void>>();
// Empty at each start, so all is scheduled anew: Android lists alarms that a force stop has dropped.
const ledgers = new WeakMap<Workspace, Ledger>();

/** Earlier days with due work, and all up to the end of next week. Storage is read first. */
async function readFacts({ own, account, weeks, today, now, zone }: Workspace) {
  const yesterday = addDays(today(), -1);
  const starts = new Set([yesterday, today(), addDays(today(), 7)].map(weekStartOf));
  const needed = [...starts].map((start) => weekResource(start));
  await Promise.all([own.restore(prefsResource), ...needed.map(own.restore)]);
  const end = addDays(weekStartOf(today()), 14);
  const held = currentDaysOf(weeks.getState(), today()).filter((day) => day.date < end);
  const days = layOverDays(held, account.queue.list(), now(), zone);
  return { yesterday, days, prefs: own.peek(prefsResource)?.data };
}

async function reconcile(workspace: Workspace) {
  const { now, zone } = workspace;
  const isExact = (await pushService.reminderTiming()) === "exact";
  const { yesterday, days, prefs } = await readFacts(workspace);
  if (!prefs || !workspace.isOpen()) return;
  const handedOver: Ledger = ledgers.get(workspace) ?? new Map();
  ledgers.set(workspace, handedOver);

  // Those lately due stay in the plan, or they would be cancelled while the system still holds them.
  const plan = planReminders({ days, prefs, now: now() - LATEST_DELIVERY_MS, zone }).map(
    (each) => ({
      at: each.at,
      notice: noticeOfReminder(each, { isExact, mayHaveLists: hasHadLists(workspace.own) }),
    }),
  );

  for (const id of await pushService.scheduledIds()) {
    const date = dateOfReminderId(id);
    const isDayUnknown = date >= yesterday && !days.some((day) => day.date === date);
    if (isDayUnknown || plan.some(({ notice }) => notice.id === id)) continue;
    await pushService.cancel(id);
    handedOver.delete(id);
  }

  for (const { at, notice } of plan) {
    if (at <= now()) continue;
    const deviceAt = at + Date.now() - now();
    const before = handedOver.get(notice.id);
    // An alarm stays as exact as it was when it was set, so a changed permission sets it again.
    const isUnchanged = before?.isExact === isExact && isSame(before.notice, notice);
    if (isUnchanged && Math.abs(before.deviceAt - deviceAt) < CLOCK_SLACK_MS) continue;
    await pushService.schedule(notice, deviceAt);
    handedOver.set(notice.id, { notice, deviceAt, isExact });
  }
}

/** Makes what the phone has scheduled match the plan. What fails is tried again with the next one. */
export function scheduleReminders(workspace: Workspace): Promise<void> {
  function run() {
    notBegun.delete(workspace);
    return reconcile(workspace);
  }
  const planning = notBegun.get(workspace) ?? inTurn.runExclusive(run).catch(() => undefined);
  notBegun.set(workspace, planning);
  return planning;
}

/** Leaves nothing of the user's on the phone, scheduled or shown. */
export const clearNotices = () => inTurn.runExclusive(pushService.clear).catch(() => undefined);
