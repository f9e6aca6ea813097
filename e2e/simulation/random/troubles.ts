import { HOUR_MS, MINUTE_MS, nextDeadline, presentAt } from "@shiftpoints/rules";

import { isCompletion, isFlagging, isReport, isUpload, LOGIN_PAGE } from "../rig/network";

const FOREIGN_ANSWERS = [
  LOGIN_PAGE,
  { status: 502, headers: {}, data: "Bad Gateway" },
  { status: 401, headers: {}, data: '{"error":{"code":"proxy","message":"Log in"}}' },
];
// Work that is two weeks late is rightly refused, so a run stays well short of that.
const MOST_DEADLINES = 8;
const isQueued = (exchange) =>
  [isCompletion, isFlagging, isReport, isUpload].some((is) => is(exchange));

/** What happens to a phone, its network and its disk, each with how often it does. */
export function createTroubles({ phone, dice }) {
  const { network, disk } = phone;

  /** Queued work is rare among the requests, so it is picked more often. */
  function anyRequest() {
    const queued = dice.chance(0.5) && network.open.find(isQueued);
    return queued || dice.pick(network.open);
  }

  /** Queued work overtakes reads that the server has already answered. */
  async function overtake() {
    const reads = network.open.filter((exchange) => !isQueued(exchange));
    for (const read of reads) await read.reachServer();
    await network.settle(undefined, reads);
  }

  function failWrites() {
    let [skipped, failing] = [dice.below(4), 1 + dice.below(4)];
    disk.failsToWrite = () => skipped-- <= 0 && failing-- > 0;
  }

  return {
    deliver: [8, () => anyRequest()?.deliver()],
    deliverAll: [5, () => network.settle()],
    holdAnswer: [6, () => anyRequest()?.reachServer()],
    loseRequest: [3, () => anyRequest()?.lose()],
    loseAnswer: [5, () => anyRequest()?.loseAnswer()],
    foreignAnswer: [2, () => anyRequest()?.deliver(dice.pick(FOREIGN_ANSWERS))],
    overtake: [3, overtake],
    switchNetwork: [4, () => phone.setOnline(!network.isOnline)],
    pull: [3, () => void (phone.workspace && phone.pull())],
    foreground: [1, phone.wake],
    background: [1, () => Object.assign(phone, { isInForeground: false })],
    kill: [3, phone.restart],
    stallDisk: [4, () => Object.assign(disk, { writesBeforeStall: dice.below(6) })],
    resumeDisk: [2, disk.resume],
    failWrites: [2, failWrites],
  };
}

/** The ways in which time passes. */
export function createWaiting({ world, phones, dice }) {
  let deadlines = 0;

  async function sleep(ms: number) {
    for (const { network } of phones) {
      await network.settle((exchange) =>
        dice.chance(0.5) ? exchange.loseAnswer() : exchange.lose(),
      );
    }
    await world.time.sleep(ms);
  }

  /** To just before or after the next midnight, or the noon at which a night's tasks are due. */
  function deadline() {
    if (deadlines++ >= MOST_DEADLINES) return;
    const now = world.time.now();
    const wakesAt =
      nextDeadline(presentAt(now, world.zone)) + dice.pick([-2000, 0, MINUTE_MS, 6 * HOUR_MS]);
    return sleep(Math.max(0, wakesAt - now));
  }

  const timeSteps = {
    waitSeconds: [2, () => world.time.pass(dice.below(20_000))],
    waitMinutes: [2, () => sleep(dice.pick([1, 5, 30]) * MINUTE_MS)],
    deadline: [4, deadline],
  };
  return { sleep, timeSteps };
}
