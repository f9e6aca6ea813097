import { noteToOffer } from "../../../apps/mobile/src/data/queue/taps";
import { describeEarnings } from "../../../apps/mobile/src/strings/describeNews";
import { isWaiting } from "../../../packages/pending-actions";
import { createAnswering } from "./answers";
import { createFlagSteps } from "./flags";
import { createCamera } from "./photos";
import { createProblemSteps } from "./problems";

const hasSteps = (task) => task?.steps?.length > 0;

/** What the employee does with her tasks and with Unsent work. */
export function createEmployeeSteps(parts) {
  const { world, phone, record, dice, signedIn } = parts;
  const camera = createCamera(parts);
  const answering = createAnswering(parts, camera);
  const isBeingStored = ({ id }) =>
    [...record.taps, ...record.flagTaps].some(
      (tap) => tap.seen.id === id && tap.storedBy === phone.session,
    );

  function confirm(seen, note: string | null, repeats?) {
    const repeated = repeats && record.taps.find(({ actionId }) => actionId === repeats.id);
    const tap = {
      person: signedIn(),
      seen,
      onServer: record.server.tasks.find(({ id }) => id === seen.id),
      wasMember: !record.removedIds.has(signedIn().userId),
      note,
      repeated,
      at: world.time.now(),
      storedBy: phone.session,
    };
    answering.attachTo(tap, repeats);
    record.taps.push(tap);
    for (let presses = dice.pick([1, 1, 2]); presses > 0; presses--) {
      const isLastPress = presses === 1;
      phone
        .complete(seen, note ?? "", repeats)
        .then(
          (action) => {
            if (tap.actionId && tap.actionId !== action.id)
              record.faults.push("Twice: a double tap");
            Object.assign(tap, { actionId: action.id, toast: describeEarnings(action) });
          },
          (error) => isLastPress && Object.assign(tap, { error }),
        )
        .finally(() => Object.assign(tap, { storedBy: null }));
    }
  }

  const openTasks = () =>
    (phone.workspace ? phone.shows.days() : [])
      .flatMap((day) => day.tasks)
      .filter((task) => task.status === "assigned" && task.date <= phone.workspace.today())
      .filter((task) => !isBeingStored(task));

  function tick(seen) {
    const typed = dice.chance(0.8) ? `Note ${record.taps.length}` : null;
    if (seen) confirm(seen, noteToOffer(phone.state.account, seen.id) || typed);
  }

  return {
    ...createFlagSteps(parts, isBeingStored, answering),
    ...createProblemSteps(parts, camera),
    discardAnswers: answering.discard,

    /** Most often at the task that she was last at. */
    async answer() {
      const tasks = openTasks().filter(hasSteps);
      const last = tasks.find(({ id }) => id === record.answers.at(-1)?.seen.id);
      const task = (dice.chance(0.6) && last) || dice.pick(tasks);
      if (task) await answering.answerOne(task);
    },

    async tap() {
      const task = dice.pick(openTasks());
      if (hasSteps(task) && dice.chance(0.9)) await answering.fillIn(task);
      tick(task);
    },

    /** `meanwhile` happens to the task while its question is open. */
    async tapAfter(meanwhile: (task) => Promise<unknown>) {
      const { workspace } = phone;
      const task = dice.pick(openTasks().filter(hasSteps));
      if (!task) return;
      await answering.fillIn(task);
      await meanwhile(task);
      if (phone.workspace === workspace) tick(task);
    },

    /** Which is how a bonus comes to be shown. */
    async tapAll() {
      for (const task of openTasks().filter(hasSteps)) await answering.fillIn(task);
      for (const task of openTasks()) tick(task);
    },

    completeAgain() {
      for (const refused of phone.workspace ? phone.actions : []) {
        const task = phone.shows.card(refused).repeatOn;
        if (task && !isBeingStored(task)) return confirm(task, refused.note, refused);
      }
    },

    dismiss() {
      const read = signedIn() && phone.actions.find((action) => !isWaiting(action));
      if (!read) return;
      record.noteDismissal(read);
      phone.state.account.queue.remove(read.id).catch(() => {});
    },
  };
}
