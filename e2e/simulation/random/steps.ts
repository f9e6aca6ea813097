import { DAY_MS, HOUR_MS } from "@shiftpoints/rules";

import { signIn } from "../../../apps/mobile/src/data/writes/account";
import { idle } from "../rig/time";
import { noteDiscarding } from "./drafts";
import { createEmployeeSteps } from "./employee";
import { createManagerSteps } from "./manager";
import { checkWorkPassesPhotos } from "./photos";
import { createTroubles, createWaiting } from "./troubles";

const ignore = () => {};

/** All that can happen next, each with how often it does. */
export function createSteps({ world, phone, record, witness, planner, asked, dice, people }) {
  const { network, disk } = phone;
  const signedIn = () => people.find(({ userId }) => userId === phone.state.user?.id);
  const manager = createManagerSteps({ world, record, witness, asked, dice, people });
  const employee = createEmployeeSteps({ world, phone, record, dice, signedIn });
  const { sleep, timeSteps } = createWaiting({ world, phones: [phone], dice });

  /** Through the app's own call, so that the answer also tells it the time. */
  async function signInAnyone() {
    signIn(phone.session, { email: dice.pick(people).email }).catch(ignore);
    await idle();
    await network.open.findLast(({ route }) => route === "POST /auth/sign-in")?.deliver();
  }

  async function removeMember() {
    await planner.removeMember(dice.pick(people));
    await phone.wake();
  }

  async function restoreMembers() {
    for (const person of [world.ana, world.ben]) await planner.restoreMember(person);
    await phone.wake();
  }

  /** She does one task, and the rest is taken away and brought back. By chance alone that is rare. */
  async function interruptDay() {
    const person = signedIn();
    if (!person) return;
    await employee.tap();
    await network.settle();
    const steps = dice.pick([
      [planner.markAway, planner.markBack],
      [planner.pause, planner.resume],
      [planner.removeMember, planner.restoreMember],
    ]);
    for (const step of steps) {
      await world.time.pass(1 + dice.below(300));
      await step(person);
    }
  }

  async function catchUp() {
    await phone.wake();
    await network.settle();
    await world.time.pass(1 + dice.below(300));
  }

  async function bringWork() {
    for (let count = 0; count < 2; count++) await manager.assignForToday();
    await catchUp();
  }

  /** The task changes under her answers, and the phone may hear of it before she confirms. */
  const changeUnderHer = () =>
    employee.tapAfter(async ({ id }) => {
      const { changeSteps, rewrite, remove } = manager;
      await dice.pick([changeSteps, changeSteps, rewrite, rewrite, remove])(id);
      await world.time.pass(1 + dice.below(300));
      if (dice.chance(0.4)) await catchUp();
    });

  /** From a problem to its completed repair. By chance alone that is rare. */
  async function repair() {
    await manager.assignRepair();
    if (dice.chance(0.4)) return;
    await catchUp();
    await employee.tapAll();
  }

  const workBehindPhotos = () =>
    checkWorkPassesPhotos({ phone, record }, dice.pick([employee.tap, employee.reportProblem]));

  /** The photos' folder is full, or a few of its reads or writes fail. */
  function troubleFiles() {
    let failing = 1 + dice.below(3);
    const fails = (key: string) => key.startsWith("file:") && failing-- > 0;
    const roomForFiles = disk.files.size + dice.below(2);
    Object.assign(
      disk,
      dice.pick([{ roomForFiles }, { failsToRead: fails }, { failsToWrite: fails }]),
    );
  }

  function signOut() {
    if (!signedIn()) return;
    record.leaving = phone.state.account;
    noteDiscarding(record, signedIn());
    phone.signOut().catch(ignore);
  }

  function setClock() {
    record.mayMistakeTime = true;
    phone.skewMs += dice.pick([-3650 * DAY_MS, -HOUR_MS, HOUR_MS, DAY_MS]);
  }

  return {
    tap: [14, employee.tap],
    tapAll: [4, employee.tapAll],
    completeAgain: [1, employee.completeAgain],
    flag: [6, employee.flag],
    flagMistake: [3, employee.flagMistake],
    withdraw: [4, employee.withdraw],
    ...createTroubles({ phone, dice }),
    ...timeSteps,
    assign: [8, manager.assign],
    look: [1, manager.look],
    reassign: [2, manager.reassign],
    move: [2, manager.move],
    postponeAndSleep: [0, () => manager.postpone().then(() => sleep(DAY_MS))],
    rewrite: [3, manager.rewrite],
    changePoints: [2, manager.changePoints],
    remove: [1, manager.remove],
    reopen: [3, manager.reopen],
    excuse: [2, manager.excuse],
    dismissFlag: [1, manager.dismissFlag],
    reopenExcused: [2, manager.reopenExcused],
    credit: [1, planner.credit],
    assignBatch: [1, planner.assignBatch],
    changeBatch: [2, planner.changeBatch],
    deleteBatch: [0, planner.deleteBatch],
    addRoutine: [0, planner.addRoutine],
    editRoutine: [0, planner.editRoutine],
    pause: [0, planner.pause],
    resume: [0, planner.resume],
    markAway: [0, planner.markAway],
    markBack: [0, planner.markBack],
    interruptDay: [0, interruptDay],
    cover: [0, planner.cover],
    removeMember: [1, removeMember],
    restoreMembers: [0, restoreMembers],
    expireToken: [1, () => world.expireTokens(dice.pick(people))],
    signOut: [1, signOut],
    signIn: [0, signInAnyone],
    dismiss: [1, employee.dismiss],
    setClock: [0, setClock],
    answer: [0, employee.answer],
    discardAnswers: [0, employee.discardAnswers],
    flagWithAnswers: [0, employee.flagWithAnswers],
    flagBroken: [0, employee.flagBroken],
    writeProblem: [0, employee.writeProblem],
    reportProblem: [0, employee.reportProblem],
    changeUnderHer: [0, changeUnderHer],
    workBehindPhotos: [0, workBehindPhotos],
    troubleFiles: [0, troubleFiles],
    switchQuota: [0, () => world.setQuotaFull(dice.chance(0.6))],
    changeSteps: [0, manager.changeSteps],
    changeRoutineSteps: [0, planner.changeRoutineSteps],
    askForMore: [0, manager.askForMore],
    pass: [0, manager.pass],
    sendBack: [0, manager.sendBack],
    closeProblem: [0, manager.closeProblem],
    bringWork: [0, bringWork],
    repair: [0, repair],
  };
}
