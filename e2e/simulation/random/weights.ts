import { isWaiting } from "../../../packages/pending-actions";
import { isUndone } from "./days";

/** In the runs whose company works by routines. */
const ROUTINE_STEPS = {
  assign: 2,
  addRoutine: 1,
  editRoutine: 2,
  pause: 4,
  markAway: 6,
  cover: 3,
  interruptDay: 8,
  deleteBatch: 1,
};

/** In the runs whose tasks ask for proof. */
function proofSteps({ phone, record }) {
  const hasWorkLeft = phone.workspace && phone.shows.day()?.tasks.some(isUndone);
  const hasWorkToCheck = record.server.tasks.some((task) => task.needsCheck && task.completedAt);
  const hasWaitingPhoto = phone.workspace && phone.actions.some(({ kind }) => kind === "photo");
  return {
    kill: 10,
    signOut: 2,
    expireToken: 2,
    deliverAll: 10,
    writeProblem: 5,
    reportProblem: 8,
    flagWithAnswers: 10,
    flagBroken: 4,
    discardAnswers: 1,
    troubleFiles: 3,
    switchQuota: 3,
    changeSteps: 5,
    askForMore: 2,
    ...(hasWorkLeft ? { answer: 24, tap: 22, changeUnderHer: 16 } : { bringWork: 50 }),
    ...(hasWorkToCheck && { pass: 6, sendBack: 12 }),
    ...(hasWaitingPhoto && { workBehindPhotos: 8 }),
    ...(record.problems.some(({ closedAt }) => !closedAt) && { closeProblem: 10, repair: 12 }),
    ...(record.routines.length > 0 && { changeRoutineSteps: 4 }),
  };
}

/** What the state of the phone makes likely, so that steps go to where work crosses a change. */
export function pressingSteps({ phone, record, planner }, isClockMeddledWith: boolean) {
  const { state, disk } = phone;
  const hasWaitingWork = state.account && phone.actions.some(isWaiting);
  const hasRefusal = state.account && phone.actions.some((action) => action.refusal);
  const hasClaim = record.server.tasks.some(({ flag }) => flag?.reason === "did_it");
  return {
    ...(record.routines.length > 0 && ROUTINE_STEPS),
    ...(record.asksForProof && proofSteps({ phone, record })),
    ...(planner.absences.length > 0 && { markBack: 14 }),
    ...(planner.pausedRoutines.length > 0 && { resume: 14 }),
    ...(record.removedIds.size > 0 && { restoreMembers: 6, credit: 6 }),
    ...(hasClaim && { credit: 12 }),
    ...(state.status === "signedOut" && { signIn: 100, switchNetwork: 20 }),
    ...(state.status === "withoutCompany" && { restoreMembers: 30, deliverAll: 20 }),
    ...(disk.isStalled() && { kill: 25, resumeDisk: 15 }),
    ...(hasWaitingWork && {
      rewrite: 5,
      changePoints: 4,
      move: 4,
      postponeAndSleep: 4,
      reassign: 5,
      reopen: 5,
      excuse: 4,
      removeMember: 2,
      deadline: 6,
    }),
    ...(hasRefusal && { completeAgain: record.asksForProof ? 30 : 10 }),
    ...(isClockMeddledWith && { setClock: 3 }),
  };
}
