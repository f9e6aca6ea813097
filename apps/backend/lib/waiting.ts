import { MINUTE_MS } from "@shiftpoints/rules";
import { Semaphore } from "async-mutex";

import type { Topic } from "../infra/database/changes";
import type { ActiveMember, SignedInUser } from "./caller";
import type { Services } from "./services";

/**
 * A handler names what could change its answer, before it reads, so that no change falls in
 * between. "clock" is the next whole minute: deadlines, shifts and dates turn only then.
 */
export type WakeOn = (...causes: (Topic | "clock")[]) => void;

/** What could change who the caller is, or end her access. */
export const topicsOfCaller = ({
  userId,
  companyId,
}: SignedInUser & Partial<ActiveMember>): Topic[] =>
  companyId ? [`user:${userId}`, `company:${companyId}`] : [`user:${userId}`];

/** A change that wakes thousands must leave most of the database's connections to taps. */
const MOST_LOOKING_AT_ONCE = 4;

const NOT_MODIFIED = 304;

/** Holds requests whose answer has not changed yet. A held one has no database connection. */
export function createWaiting({ database, clock }: Pick<Services, "database" | "clock">) {
  const wakers = new Map<Topic, Set<() => void>>();
  const turns = new Semaphore(MOST_LOOKING_AT_ONCE);
  let isStopping = false;
  let asleep = 0;

  function wakeAll(topic: Topic) {
    for (const wake of wakers.get(topic) ?? []) wake();
  }
  database.onChange(wakeAll);

  /** One look at an answer, and the sleep after it. `woken` also remembers a change during the look. */
  function createAlarm() {
    const topics: Topic[] = [];
    let timer: NodeJS.Timeout | undefined;
    let wake = () => {};
    const woken = new Promise<void>((resolve) => {
      wake = resolve;
    });

    const wakeOn: WakeOn = (...causes) => {
      for (const cause of causes) {
        if (cause === "clock") {
          timer ??= setTimeout(wake, MINUTE_MS - (clock() % MINUTE_MS));
        } else {
          topics.push(cause);
          wakers.set(cause, (wakers.get(cause) ?? new Set()).add(wake));
        }
      }
    };
    wakeOn("anything");

    function clear() {
      clearTimeout(timer);
      for (const topic of topics) {
        wakers.get(topic)?.delete(wake);
        if (wakers.get(topic)?.size === 0) wakers.delete(topic);
      }
    }
    return { wakeOn, wake, woken, clear };
  }

  return {
    /**
     * Answers the request afresh, guard and all, whenever it is woken and once more when its time
     * is up. Gives the first answer that is no 304, or else the last.
     */
    async untilChanged(
      look: (wakeOn: WakeOn) => Promise<Response>,
      seconds: number,
      callerLeft: AbortSignal,
    ) {
      let alarm = createAlarm();
      let isTimeUp = false;
      let timer: NodeJS.Timeout | undefined;
      const isCalledOff = () => isStopping || callerLeft.aborted;
      callerLeft.addEventListener("abort", () => alarm.wake());
      try {
        let response = await look(alarm.wakeOn);
        while (response.status === NOT_MODIFIED && !isTimeUp && !isCalledOff()) {
          // Only now: it is the first look that refuses a wrong number of seconds.
          timer ??= setTimeout(() => {
            isTimeUp = true;
            alarm.wake();
          }, seconds * 1000);
          asleep += 1;
          await alarm.woken;
          asleep -= 1;
          await turns.runExclusive(async () => {
            alarm.clear();
            alarm = createAlarm();
            if (!isCalledOff()) response = await look(alarm.wakeOn);
          });
        }
        return response;
      } finally {
        clearTimeout(timer);
        alarm.clear();
      }
    },

    /** How many requests are asleep. */
    count: () => asleep,

    /** Ends every wait with its 304, and lets no other begin. */
    stop() {
      isStopping = true;
      wakeAll("anything");
    },
  };
}

export type Waiting = ReturnType<typeof createWaiting>;
