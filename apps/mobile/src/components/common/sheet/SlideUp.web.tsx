import type { ReactNode } from "react";

function slideUp(element: HTMLDivElement | null) {
  if (matchMedia("(prefers-reduced-motion: reduce)").matches) return;
  element?.animate(
    { transform: ["translateY(24px)", "none"] },
    { duration: 180, easing: "ease-out" },
  );
}

export function SlideUp({ children }: { children: ReactNode }) {
  return (
    <div ref={slideUp} className="flex min-h-0 flex-col">
      {children}
    </div>
  );
}
