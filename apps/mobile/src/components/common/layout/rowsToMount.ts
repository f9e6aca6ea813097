/** Rows by their index. `to` is the first that is left out. */
export type RowSpan = { from: number; to: number };

/** A list this short is whole, so the browser's search finds all of it. */
const FEWEST_ROWS = 20;
/** Rows come and go in batches, so that most scrolling draws nothing. */
const BATCH = 5;

/**
 * The rows in the view and within one view's height of it. `scrolled` is how far the first row's top
 * lies above the view's.
 */
export function rowsToMount(
  heights: readonly number[],
  scrolled: number,
  viewHeight: number,
): RowSpan {
  let top = 0;
  let farAbove = 0;
  let begun = 0;
  for (const height of heights) {
    if (top + height < scrolled - viewHeight) farAbove += 1;
    if (top < scrolled + 2 * viewHeight) begun += 1;
    top += height;
  }
  const latestStart = Math.max(0, heights.length - FEWEST_ROWS);
  const from = Math.min(Math.floor(farAbove / BATCH) * BATCH, latestStart);
  return { from, to: Math.max(Math.ceil(begun / BATCH) * BATCH, from + FEWEST_ROWS) };
}
