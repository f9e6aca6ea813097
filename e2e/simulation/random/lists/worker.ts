import { answersBegunAt } from "../../../../apps/mobile/src/data/queue/enteredSecond";
import { noteToOffer } from "../../../../apps/mobile/src/data/queue/taps";
import { describeEarnings } from "../../../../apps/mobile/src/strings/describeNews";
import { idle } from "../../rig/time";

const ignore = () => {};

/** What one of the two does on her phone. Nothing here waits for the disk, which may have stalled. */
export function createWorkerSteps({ workers, record, dice }, worker) {
  const { phone } = worker;
  /** The task whose screen she has open, as it showed then. */
  let begun = null;
  let entries = 0;

  const isBeingStored = ({ id }) =>
    record.taps.some((tap) => tap.seen.id === id && tap.storedBy === phone.session);

  /** Most often the one that was last tapped or begun, since that is where the races are. */
  function anyOpenTask() {
    const open = phone.shows
      .lists()
      .flatMap((list) => list.open)
      .filter((task) => !isBeingStored(task));
    const task =
      (dice.chance(0.6) && open.find(({ id }) => id === record.contestedId)) || dice.pick(open);
    record.contestedId = task?.id;
    return task;
  }

  async function fillIn(task) {
    const { account } = phone.state;
    if (!noteToOffer(account, task.id)) {
      account.drafts.write(task.id, `${worker.name}'s note ${++entries}`, task.title);
    }
    for (const { step, typed, photoId } of phone.shows.answers(task)) {
      if (typed || photoId) continue;
      if (step.kind === "photo") phone.takePhoto(task, step).catch(ignore);
      else phone.answer(task, step, { typed: String(dice.pick([3, 10 + ++entries])) });
    }
    await idle();
  }

  /** Notes what her fields hold, and then what the toast says. */
  function send(seen, { note, answers }, store: () => Promise<unknown>) {
    const typed = answers.find((answer) => answer.typed)?.typed;
    const tap = { worker, seen, note, reading: typed && Number(typed), storedBy: phone.session };
    record.taps.push(tap);
    store()
      .then((action) => {
        // A tap that only finds her earlier one waiting leaves its entries as drafts.
        if (record.taps.some(({ actionId }) => actionId === action.id)) return;
        Object.assign(tap, { actionId: action.id, toast: describeEarnings(action) });
      }, ignore)
      .finally(() => Object.assign(tap, { storedBy: null }));
  }

  function confirm(seen, repeats?) {
    const note = noteToOffer(phone.state.account, seen.id);
    const answers = repeats ? [] : phone.shows.answers(seen);
    send(seen, { note, answers }, () => phone.complete(seen, note, repeats));
  }

  async function begin() {
    const task = anyOpenTask();
    begun = task && { task, session: phone.session };
    if (task) await fillIn(task);
  }

  /** Whatever the phone has heard since she began. */
  function finish() {
    if (begun?.session === phone.session && !isBeingStored(begun.task)) confirm(begun.task);
    begun = null;
  }

  function sendEntered() {
    const { account } = phone.state;
    for (const done of phone.shows.lists().flatMap((list) => list.done)) {
      const entered = {
        note: account.drafts.read(done.id),
        answers: answersBegunAt(account, done.id),
      };
      if (done.userId === worker.person.userId || !entered.note || isBeingStored(done)) continue;
      begun = null;
      send(done, entered, () => phone.sendEntered(done));
    }
  }

  function completeAgain() {
    for (const refused of phone.actions) {
      const task = phone.shows.card(refused).repeatOn;
      if (task && !isBeingStored(task)) return confirm(task, refused);
    }
  }

  function tapOwn() {
    const task = phone.shows.day()?.tasks.find(({ status }) => status === "assigned");
    if (task) phone.complete(task).catch(ignore);
  }

  function dismiss() {
    const read = phone.actions.find(({ refusal, correction }) => refusal || correction);
    if (!read) return;
    record.dismissed.push({ worker, action: read, ...phone.shows.card(read) });
    phone.state.account.queue.remove(read.id).catch(ignore);
  }

  async function catchUp() {
    phone.disk.resume();
    await phone.setOnline(true);
    await phone.network.settle();
  }

  /** Her colleague's tick reaches her while she is at the same task. By chance alone that is rare. */
  async function beOvertaken() {
    const { steps } = workers.find((other) => other !== worker);
    await begin();
    for (const [, step] of [steps.tap, steps.catchUp]) await step();
    await catchUp();
    dice.pick([finish, sendEntered])();
  }

  return {
    beOvertaken: [8, beOvertaken],
    tap: [26, () => begin().then(finish)],
    begin: [14, begin],
    finish: [10, finish],
    sendEntered: [12, sendEntered],
    completeAgain: [6, completeAgain],
    tapOwn: [6, tapOwn],
    dismiss: [2, dismiss],
    catchUp: [20, catchUp],
  };
}
