import type { ScrollProps } from "./Scroll";

/** index.html has `scroller`. */
export function Scroll({ children, fitsContent }: ScrollProps) {
  const look = fitsContent ? "shrink overflow-y-auto overflow-x-hidden" : "scroller";
  return (
    <div className={`view ${look}`} tabIndex={fitsContent ? undefined : 0}>
      {children}
    </div>
  );
}

// A browser shrinks the page for its keyboard by itself.
export { Fragment as AboveKeyboard } from "react";
