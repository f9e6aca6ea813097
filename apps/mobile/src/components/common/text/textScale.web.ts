import { useSyncExternalStore } from "react";

const USUAL_REM_PX = 16;
const listeners = new Set<() => void>();
const measure = () =>
  Number.parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_REM_PX;
let scale = measure();

// No event tells of a new text size, but a box of one rem changes with it.
const probe = document.body.appendChild(document.createElement("div"));
Object.assign(probe.style, { position: "absolute", width: "1rem", height: "0" });
new ResizeObserver(() => {
  scale = measure();
  for (const listener of listeners) listener();
}).observe(probe);

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export const useTextScale = (): number => useSyncExternalStore(subscribe, () => scale);
