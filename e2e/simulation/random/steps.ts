import { addDays, DAY_MS, HOUR_MS, MINUTE_MS, nextMidnight } from "@shiftpoints/rules";

import { signIn } from "../../../apps/mobile/src/data/writes/account";
import { isCompletion, LOGIN_PAGE } from "../rig/network";
import { idle } from "../rig/time";

const FOREIGN_ANSWERS = [
  LOGIN_PAGE,
  { status: 502, headers: {}, data: "Bad Gateway" },
  { status: 401, headers: {}, data: '{"error":{"code":"proxy","message":"Log in"}}' },
];
// Work that is two weeks late is rightly refused, so a run stays well short of that.
const MOST_MIDNIGHTS = 4;
const ignore = () => {};

/** All that can happen next, each with how often it does. */
export function createSteps({ world, phone, record, dice }) {
  const { network, disk } = phone;
  const people = [world.ana, world.ana, world.ana, world.ben];
  const signedIn = () => people.find(({ userId }) => userId === phone.state.user?.id);
  let midnights = 0;
  let tasksMade = 0;

  async function assign() {
    const { status, body } = await world.call(world.maria, "POST /tasks", {
      id: world.newId(),
      assigneeId: dice.pick(people).userId,
      title: `Task ${++tasksMade}`,
      typeId: dice.pick(world.maria.taskTypes).id,
      date: addDays(world.today(), dice.pick([0, 0, 0, 1])),
      start: "09:00",
      durationMin: 30,
      points: dice.pick([0, 5, 20, 100]),
    });
    if (status === 201) record.tasks.set(body.id, body);
  }

  /** Most often to a task that she has tapped, since that is where the races are. */
  async function manage(method: string, suffix: string, change?) {
    const tapped = dice.chance(0.6) && record.taps.at(-1)?.seen.id;
    const id = tapped || dice.pick([...record.tasks.keys()]);
    const { status, body } = await world.call(
      world.maria,
      `${method} /tasks/${id}${suffix}`,
      change,
    );
    if (status === 200) record.tasks.set(id, body);
    if (status === 204) record.tasks.delete(id);
  }

  function tap() {
    const { workspace } = phone;
    const isBeingStored = ({ id }) =>
      record.taps.some((each) => each.seen.id === id && each.storedBy === phone.session);
    const open = (workspace ? phone.shows.days() : [])
      .flatMap((day) => day.tasks)
      .filter((task) => task.status === "assigned" && task.date <= workspace.today());
    const seen = dice.pick(open.filter((task) => !isBeingStored(task)));
    if (!seen) return;
    const note = dice.chance(0.8) ? `Note ${record.taps.length}` : null;
    const made = { person: signedIn(), seen, note, storedBy: phone.session };
    record.taps.push(made);
    for (let press = dice.pick([1, 1, 2]); press > 0; press--) {
      made.at = world.time.now();
      phone
        .complete(seen, note ?? "")
        .then(({ id }) => {
          if (made.actionId && made.actionId !== id) record.faults.push("Twice: a double tap");
          made.actionId = id;
        }, ignore)
        .finally(() => Object.assign(made, { storedBy: null }));
    }
  }

  /** Completions are few among the requests, so they are picked more often. */
  function anyRequest() {
    const completion = dice.chance(0.5) && network.open.find(isCompletion);
    return completion || dice.pick(network.open);
  }

  async function sleep(ms: number) {
    await network.settle((exchange) =>
      dice.chance(0.5) ? exchange.loseAnswer() : exchange.lose(),
    );
    await world.time.sleep(ms);
  }

  /** Through the app's own call, so that the answer also tells it the time. */
  async function signInAnyone() {
    signIn(phone.session, { email: dice.pick(people).email }).catch(ignore);
    await idle();
    await network.open.findLast(({ route }) => route === "POST /auth/sign-in")?.deliver();
  }

  /** A completion overtakes reads that the server has already answered. */
  async function overtake() {
    const reads = network.open.filter((exchange) => !isCompletion(exchange));
    for (const read of reads) await read.reachServer();
    await network.settle(undefined, reads);
  }

  function failWrites() {
    let [skipped, failing] = [dice.below(4), 1 + dice.below(4)];
    disk.failsToWrite = () => skipped-- <= 0 && failing-- > 0;
  }

  function midnight() {
    if (midnights++ >= MOST_MIDNIGHTS) return;
    const now = world.time.now();
    const wakesAt = nextMidnight(now, world.zone) + dice.pick([-2000, 0, MINUTE_MS, 6 * HOUR_MS]);
    return sleep(Math.max(0, wakesAt - now));
  }

  function setMembership() {
    const active = phone.state.status === "withoutCompany";
    const { userId } = signedIn() ?? world.ana;
    return world.ok(world.maria, `PATCH /team/${userId}`, { active }).then(phone.wake);
  }

  function dismiss() {
    const refused = signedIn() && phone.actions.find((action) => action.refusal);
    if (!refused) return;
    for (const each of record.taps) each.isDismissed ||= each.actionId === refused.id;
    phone.state.account.queue.remove(refused.id).catch(ignore);
  }

  function setClock() {
    record.mayMistakeTime = true;
    phone.skewMs += dice.pick([-3650 * DAY_MS, -HOUR_MS, HOUR_MS, DAY_MS]);
  }

  return {
    tap: [18, tap],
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
    kill: [3, phone.restart],
    stallDisk: [4, () => Object.assign(disk, { writesBeforeStall: dice.below(6) })],
    resumeDisk: [2, disk.resume],
    failWrites: [2, failWrites],
    waitSeconds: [2, () => world.time.pass(dice.below(20_000))],
    waitMinutes: [2, () => sleep(dice.pick([1, 5, 30]) * MINUTE_MS)],
    midnight: [2, midnight],
    assign: [5, assign],
    reassign: [2, () => manage("PATCH", "", { assigneeId: dice.pick(people.slice(2)).userId })],
    move: [2, () => manage("PATCH", "", { date: addDays(world.today(), dice.pick([0, 1, 1, 7])) })],
    edit: [1, () => manage("PATCH", "", { points: dice.below(100) })],
    remove: [1, () => manage("DELETE", "")],
    reopen: [2, () => manage("POST", "/reopen")],
    setMembership: [1, setMembership],
    expireToken: [1, () => world.expireTokens(dice.pick(people))],
    signOut: [1, () => void (signedIn() && phone.signOut().catch(ignore))],
    signIn: [0, signInAnyone],
    dismiss: [1, dismiss],
    setClock: [0, setClock],
  };
}
