import { isWaiting, type PendingAction, timeOf } from "@shiftpoints/pending-actions";
import { dateAt, MINUTE_MS, nextDeadline, presentAt, startInstantOf } from "@shiftpoints/rules";

import type { Subscribe } from "../../device/ports";
import type { Http } from "../http/http";
import { ownDaysOf } from "../weeks/knownWeeks";
import { createCreditedCardRemover } from "./creditedCards";
import type { Workspace } from "./workspace";

/** An action that is sent within this moment never reads "Waiting to send". */
const SENDING_GRACE_MS = 1500;

const graceEndOf = (action: PendingAction) => Date.parse(timeOf(action)) + SENDING_GRACE_MS;

export const isHeldUp = (action: PendingAction, now: number): boolean =>
  isWaiting(action) && (action.tries > 0 || now >= graceEndOf(action));

/**
 * Runs a workspace while the app is open: moves the time on the screens, retries the queue, and
 * refreshes at the start, at the company's midnight and whenever one of `wakers` fires.
 */
export function keepInSync(workspace: Workspace, { connection }: Http, wakers: Subscribe[]) {
  const { account, zone, shownTime } = workspace;
  const removeCreditedCards = createCreditedCardRemover(workspace);
  let timer: ReturnType<typeof setTimeout> | undefined;

  /** When her tasks that must wait for their start open, as far as that is before the minute's tick. */
  const openingsSoon = () =>
    ownDaysOf(workspace.weeks.getState())
      .flatMap((day) => day.tasks)
      .concat(workspace.lists.getState().undone)
      .filter((task) => task.notBefore && task.status === "assigned")
      .map((task) => startInstantOf(task, zone))
      .filter((at) => at > shownTime.getState() && at < workspace.now() + MINUTE_MS);

  function scheduleTick() {
    const now = workspace.now();
    const moments = account.queue
      .list()
      .filter(isWaiting)
      .map((action) => action.nextTryAt ?? graceEndOf(action));
    // Not from now: on a busy phone a moment can pass before its timer has had a turn.
    const lastTick = Math.min(shownTime.getState(), now);
    const deadline = nextDeadline(presentAt(lastTick, zone));
    // What was overdue then is being sent; if that goes wrong unrecorded, the minute's tick tries again.
    const ahead = [...moments, ...openingsSoon(), deadline, now + MINUTE_MS].filter(
      (at) => at > lastTick,
    );
    clearTimeout(timer);
    timer = setTimeout(tick, Math.max(0, Math.min(...ahead) - now));
  }

  /** Gives whether the date has moved. */
  function showTime() {
    const dateShown = dateAt(shownTime.getState(), zone);
    shownTime.setState(workspace.now(), true);
    scheduleTick();
    return dateShown !== workspace.today();
  }

  function tick() {
    removeCreditedCards();
    if (showTime()) return workspace.refresh();
    if (account.queue.list().some(isWaiting)) workspace.sendQueue();
    // The system says nothing when a server that was down is back.
    if (connection.getState().isOffline) workspace.check();
  }

  function wake() {
    showTime();
    workspace.refresh();
  }

  const stops = [
    ...wakers.map((subscribe) => subscribe(wake)),
    account.actions.subscribe(scheduleTick),
    account.actions.subscribe(removeCreditedCards),
    workspace.weeks.subscribe(removeCreditedCards),
    ...[workspace.weeks, workspace.lists].map((tasks) =>
      tasks.subscribe(() => openingsSoon().length > 0 && scheduleTick()),
    ),
    connection.subscribe((current, before) => {
      const outageEnded = current.comebacks > before.comebacks;
      if (before.isOffline && !current.isOffline) {
        workspace.sendQueue({ serverAnswered: true, outageEnded });
      }
      if (outageEnded) workspace.catchUp();
      // Every answer carries the server's time, which may show that our clock was off.
      if (Math.abs(workspace.now() - shownTime.getState()) > MINUTE_MS && showTime()) {
        workspace.catchUp();
      }
    }),
  ];

  showTime();
  removeCreditedCards();
  workspace.restoreRecentWeeks();
  workspace.sendQueue({ urge: true });
  workspace.catchUp();

  return () => {
    clearTimeout(timer);
    for (const stop of stops) stop();
  };
}
