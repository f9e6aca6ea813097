import { useEffect, useId } from "react";
import { useStore } from "zustand";
import { createStore } from "zustand/vanilla";

/** The modals that are open, the topmost last. */
const openModals = createStore<string[]>(() => []);

/** Counts the caller as an open modal, and says whether another has opened over it. */
export function useIsCovered(): boolean {
  const id = useId();
  useEffect(() => {
    openModals.setState((ids) => [...ids, id], true);
    return () => openModals.setState((ids) => ids.filter((each) => each !== id), true);
  }, [id]);
  return useStore(openModals, (ids) => ids.slice(0, -1).includes(id));
}
