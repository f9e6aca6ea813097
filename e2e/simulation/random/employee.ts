import { noteToOffer } from "../../../apps/mobile/src/data/queue/taps";
import { describeEarnings } from "../../../apps/mobile/src/strings/describeNews";
import { isWaiting } from "../../../packages/pending-actions";
import { createFlagSteps } from "./flags";

/** What the employee does with her tasks and with Unsent work. */
export function createEmployeeSteps({ world, phone, record, dice, signedIn }) {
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
    record.taps.push(tap);
    for (let presses = dice.pick([1, 1, 2]); presses > 0; presses--) {
      phone
        .complete(seen, note ?? "", repeats)
        .then(
          (action) => {
            if (tap.actionId && tap.actionId !== action.id)
              record.faults.push("Twice: a double tap");
            Object.assign(tap, { actionId: action.id, toast: describeEarnings(action) });
          },
          () => {},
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
    ...createFlagSteps({ phone, record, dice, signedIn }, isBeingStored),

    tap: () => tick(dice.pick(openTasks())),

    /** Which is how a bonus comes to be shown. */
    tapAll() {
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
