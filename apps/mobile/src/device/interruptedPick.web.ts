/** A browser keeps no picture for a page that it has closed. */
export const takeInterruptedPick = async () => undefined;
