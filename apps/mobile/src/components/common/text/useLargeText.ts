import { useTextScale } from "./textScale";

/** Whether text is so large that what stands side by side must be stacked. */
export const useLargeText = (): boolean => useTextScale() > 1.15;
