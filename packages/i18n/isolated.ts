/** Letters that are written from right to left, and the controls that turn text around. */
const RIGHT_TO_LEFT =
  /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc\u{10800}-\u{10fff}\u{1e800}-\u{1efff}\u200f\u202b\u202e\u2067]/u;

const LEFT_TO_RIGHT_MARK = "\u200e";
const FIRST_STRONG_ISOLATE = "\u2068";
const END_OF_ISOLATE = "\u2069";

/**
 * A user's text for a place in one of our sentences. Left as it is, a Hebrew or Arabic title would
 * turn the sentence around, and take the numbers beside it along.
 */
export const isolated = (text: string): string =>
  RIGHT_TO_LEFT.test(text)
    ? LEFT_TO_RIGHT_MARK + FIRST_STRONG_ISOLATE + text + END_OF_ISOLATE
    : text;
