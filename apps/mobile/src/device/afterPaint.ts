import { isInForeground } from "./foreground";

/** Resolves once the next frame is painted. In the background no frame comes, so at once. */
export const afterPaint = () =>
  new Promise<void>((resolve) => {
    if (isInForeground()) requestAnimationFrame(() => setTimeout(resolve));
    else resolve();
  });
