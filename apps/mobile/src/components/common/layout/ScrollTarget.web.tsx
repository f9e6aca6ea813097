import { useEffect, useRef } from "react";

import type { ScrollTargetProps } from "./ScrollTarget";

/** A browser also moves the keyboard's focus there. */
export function ScrollTarget({ isWanted, onReached, children }: ScrollTargetProps) {
  const box = useRef<HTMLDivElement>(null);

  useEffect(() => {
    if (!isWanted) return;
    box.current?.querySelector<HTMLElement>("input, textarea, button")?.focus();
    box.current?.scrollIntoView({ block: "start" });
    onReached();
  }, [isWanted, onReached]);

  return (
    <div ref={box} className="view scroll-mt-4">
      {children}
    </div>
  );
}
