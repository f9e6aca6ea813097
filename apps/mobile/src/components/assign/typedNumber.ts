const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

// Unicode keeps each script's digits together, from 0 to 9.
function valueOfDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let place = 0;
  while (isDigit(codePoint - place - 1)) place++;
  return String(place % 10);
}

/** A whole number typed in the digits of any script, or NaN. */
export function typedNumber(text: string): number {
  const digits = text
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Nd}/gu, valueOfDigit)
    .trim();
  return /^\d+$/.test(digits) ? Number(digits) : Number.NaN;
}
