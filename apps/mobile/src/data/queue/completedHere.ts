import type { PendingAction } from "@shiftpoints/pending-actions";
import * as z from "zod/mini";

import type { AnswerCache } from "../cache/answerCache";
import { createKeptValue } from "../cache/keptValue";

const MOST_TASKS_KEPT = 300;

/** The ids of the tasks last completed on this phone. Only their confirmations are shown here. */
export function trackCompletedHere(cache: AnswerCache) {
  const { store, load, set } = createKeptValue(cache, "completedHere", z.array(z.string()), []);

  function add(actions: readonly PendingAction[]) {
    const known = store.getState();
    const added = actions.flatMap(({ kind, taskId }) =>
      kind === "completion" && !known.includes(taskId) ? taskId : [],
    );
    if (added.length > 0) set([...known, ...added].slice(-MOST_TASKS_KEPT));
  }

  return { store, load, add };
}
