import { taskIdSchema } from "@shiftpoints/contract";
import {
  isWaiting,
  lastDateToSend,
  NO_LISTS,
  type PendingAction,
} from "@shiftpoints/pending-actions";
import { canBeCompleted, compareText, dateAt, presentAt } from "@shiftpoints/rules";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

import type { Draft } from "../data/cache/drafts";
import { session } from "../data/session/appSession";
import { isHeldUp } from "../data/session/keepInSync";
import { currentDaysOf } from "../data/weeks/knownWeeks";
import { shortDate } from "../strings/format";
import { useT } from "../strings/useT";
import { useSignedIn } from "./SessionContext";
import { useIsOffline } from "./useConnection";
import { unfinishedIn } from "./useProofDrafts";

// Without a company nothing is being sent, so whatever waits is held up.
const endOfTime = createStore(() => Number.POSITIVE_INFINITY);
const noWeeks = createStore(() => ({}));
const noLists = createStore(() => NO_LISTS);

function useShownTime() {
  const state = useSignedIn();
  return state.status === "atWork" ? state.workspace.shownTime : endOfTime;
}

/** How many of these actions have not gone out within a moment. */
export function useHeldUpCount(actions: readonly PendingAction[]): number {
  return useStore(useShownTime(), (now) => actions.filter((each) => isHeldUp(each, now)).length);
}

/** Photos are listed and counted apart from the work that they belong to. `waiting` has both. */
export function useOutbox() {
  const actions = useStore(useSignedIn().account.actions);
  const work = actions.filter(({ kind }) => kind !== "photo");
  const photos = actions.filter(({ kind }) => kind === "photo");
  return {
    waiting: actions.filter(isWaiting),
    waitingWork: work.filter(isWaiting),
    waitingPhotos: photos.filter(isWaiting),
    refused: work.filter((action) => action.refusal),
    refusedPhotos: photos.filter((action) => action.refusal),
    corrected: actions.filter((action) => action.correction && !action.refusal),
  };
}

const typedOnly = (drafts: Record<string, Draft>) =>
  Object.entries(drafts).flatMap(([taskId, draft]) =>
    draft.text.trim() ? { taskId: taskIdSchema.parse(taskId), ...draft } : [],
  );

export const useDrafts = () => typedOnly(useStore(useSignedIn().account.drafts.byTask));

/** How many of these tasks, whose ids are joined by commas, can no longer be completed. */
function useStrandedCount(taskIds: string): number {
  const state = useSignedIn();
  const workspace = state.status === "atWork" ? state.workspace : undefined;
  const weeks = useStore(workspace?.weeks ?? noWeeks);
  const { undone } = useStore(workspace?.lists ?? noLists);

  return useStore(useShownTime(), (now) => {
    if (!taskIds) return 0;
    if (!workspace) return taskIds.split(",").length;
    const present = presentAt(now, workspace.zone);
    const days = currentDaysOf(weeks, present.today);
    // Just after signing in nothing is known yet.
    if (days.length === 0) return 0;
    const open = [...days.flatMap((day) => day.tasks), ...undone].filter((task) =>
      canBeCompleted(task, present),
    );
    return taskIds.split(",").filter((id) => !open.some((task) => task.id === id)).length;
  });
}

/** For work that has waited for days: the first date, still ahead, by which some must be sent. */
export function useSendByDate(waiting: readonly PendingAction[]): string | undefined {
  useT();
  return useStore(useShownTime(), () => {
    const now = session.now();
    const limits = waiting.flatMap((action) => {
      const [date, today] = [lastDateToSend(action, now), dateAt(now, action.timeZone)];
      return date && date >= today ? { date, today } : [];
    });
    const [first] = limits.sort((a, b) => compareText(a.date, b.date));
    return first && shortDate(first.date, first.today);
  });
}

export function useOutboxSummary() {
  const { drafts, proofDrafts } = useSignedIn().account;
  const { waiting, waitingWork, waitingPhotos, refused, refusedPhotos, corrected } = useOutbox();
  // Only the ids, so that typing does not draw the bar again.
  const tasksWithNotes = useStore(drafts.byTask, (all) =>
    typedOnly(all)
      .map(({ taskId }) => taskId)
      .join(),
  );
  const tasksWithAnswers = useStore(proofDrafts.byKey, (all) =>
    unfinishedIn(all)
      .tasks.map(({ task }) => task.id)
      .join(),
  );
  return {
    isOffline: useIsOffline(),
    heldUp: useHeldUpCount(waitingWork),
    heldUpPhotos: useHeldUpCount(waitingPhotos),
    sendBy: useSendByDate(waiting),
    refused: refused.length,
    refusedPhotos: refusedPhotos.length,
    corrected: corrected.length,
    strandedDrafts: useStrandedCount(tasksWithNotes),
    strandedAnswers: useStrandedCount(tasksWithAnswers),
  };
}
