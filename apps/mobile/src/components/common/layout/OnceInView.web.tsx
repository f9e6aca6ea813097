import { useCallback, useState } from "react";

import type { OnceInViewProps } from "./OnceInView";

/** The web's list mounts at least 20 rows, however tall they are. */
export function OnceInView({ className, children }: OnceInViewProps) {
  const [wasSeen, setWasSeen] = useState(false);
  const watch = useCallback((box: HTMLDivElement) => {
    const observer = new IntersectionObserver((entries) => {
      if (entries.some((entry) => entry.isIntersecting)) setWasSeen(true);
    });
    observer.observe(box);
    return () => observer.disconnect();
  }, []);
  return wasSeen ? children : <div ref={watch} className={className} />;
}
