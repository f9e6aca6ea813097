import {
  dateAt,
  type LocalDate,
  nextDeadlineInAnyZone,
  type Present,
  presentAt,
} from "@shiftpoints/rules";
import { createContext, useContext } from "react";
import { useStore } from "zustand";

import type { AtWork, SessionState } from "../data/session/session";

/** Provided by the root, so a screen never sees a session that it was not mounted for. */
export const SessionContext = createContext<SessionState>({ status: "starting" });

export const useSession = (): SessionState => useContext(SessionContext);

export function useSignedIn() {
  const state = useSession();
  if (!("account" in state)) throw new Error("This screen needs a signed-in user");
  return state;
}

export function useAtWork(): AtWork {
  const state = useSession();
  if (state.status !== "atWork") throw new Error("This screen needs a company");
  return state;
}

export const useWorkspace = () => useAtWork().workspace;

export const useOversight = () => useAtWork().oversight;

/** The company's date. It moves at the company's midnight, online or not. */
export function useToday(): LocalDate {
  const { shownTime, zone } = useWorkspace();
  return useStore(shownTime, (now) => dateAt(now, zone));
}

/** The next noon or midnight. It moves when tasks change their state, online or not. */
export function useNextDeadline(): number {
  const { workspace, company } = useAtWork();
  return useStore(workspace.shownTime, (now) => nextDeadlineInAnyZone(now, company));
}

/** The present, for `taskState`. Draws the caller again at every deadline, not every minute. */
export function usePresent(): Present {
  const { now, zone } = useWorkspace();
  useNextDeadline();
  return presentAt(now(), zone);
}
