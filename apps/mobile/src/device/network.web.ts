import type { Subscribe } from "./ports";

const EVENTS = ["online", "offline"];

export const onNetworkChange: Subscribe = (listener) => {
  for (const event of EVENTS) window.addEventListener(event, listener);
  return () => {
    for (const event of EVENTS) window.removeEventListener(event, listener);
  };
};
