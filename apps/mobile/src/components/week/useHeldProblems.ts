import { findingIn, isWaiting } from "@shiftpoints/pending-actions";
import { useEffect } from "react";
import { useStore } from "zustand";

import { endingOf, latelyClosed } from "../../data/browse/ownProblems";
import { ownProblemsResource } from "../../data/browse/resources";
import { useAtWork, useWorkspace } from "../../hooks/SessionContext";
import { useBrowsed } from "../../hooks/useResource";

/** Her problems as the phone has them. The server is asked only while one of them is open. */
function useHeldProblems() {
  const { browsed } = useWorkspace();
  const held = browsed.peek(ownProblemsResource)?.data.problems ?? [];
  const { data } = useBrowsed(ownProblemsResource, {
    enabled: held.some(({ closedAt }) => !closedAt),
  });
  useEffect(() => {
    browsed.restore(ownProblemsResource);
  }, [browsed]);
  return data?.problems ?? [];
}

export function useHasProblems(): boolean {
  const isOneWaiting = useStore(useWorkspace().account.actions, (actions) =>
    actions.filter(isWaiting).some((action) => action.kind === "problem" || findingIn(action)),
  );
  return useHeldProblems().length > 0 || isOneWaiting;
}

/** Those that have ended since she last looked at her list. A manager knows what she has closed. */
export function useUnseenEndings() {
  const { workspace, user, oversight } = useAtWork();
  const seen = useStore(workspace.seenProblemEndings.store);
  return latelyClosed(useHeldProblems(), workspace.now())
    .filter((problem) => !seen.includes(endingOf(problem)))
    .filter(({ closedByName }) => !oversight.isInCharge || closedByName !== user.displayName);
}
