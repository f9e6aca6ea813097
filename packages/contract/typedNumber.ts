const isDigit = (codePoint: number) => /\p{Nd}/u.test(String.fromCodePoint(codePoint));

// Unicode keeps each script's digits together, from 0 to 9.
function valueOfDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let place = 0;
  while (isDigit(codePoint - place - 1)) place++;
  return String(place % 10);
}

/** Text with the digits of any script made ASCII, and without invisible marks or outer spaces. */
export const withPlainDigits = (text: string): string =>
  text
    .replace(/\p{Cf}/gu, "")
    .replace(/\p{Nd}/gu, valueOfDigit)
    .trim();

/** A whole number typed in the digits of any script, or NaN. */
export function typedNumber(text: string): number {
  const digits = withPlainDigits(text);
  return /^\d+$/.test(digits) ? Number(digits) : Number.NaN;
}

/** "1,250" and "1.250" are over a thousand to some readers, and just over one to others. */
export const isAmbiguousReading = (text: string): boolean =>
  /^\D*[1-9]\d{0,2}[.,，．]\d{3}$/.test(withPlainDigits(text));

/**
 * A reading as people type it: "-18", "−18", "3,5" or "٣٫٥". Null for a blank, and NaN for what is
 * no number or is ambiguous. A comma or a point is the decimal mark.
 */
export function typedReading(text: string): number | null {
  const plain = withPlainDigits(text)
    .replace(/^[\p{Pd}−]\s*/u, "-")
    .replace(/[,٫，．]/, ".");
  if (plain === "") return null;
  if (isAmbiguousReading(text)) return Number.NaN;
  // Adding 0 makes 0 of -0.
  return /^[-+]?(\d+\.?\d*|\.\d+)$/.test(plain) ? Number(plain) + 0 : Number.NaN;
}

/** The text for a field, which `typedReading` reads as this value again. */
export function readingAsTyped(value: number): string {
  // JavaScript writes 0.00000015 as 1.5e-7.
  const text = String(value).replace(
    /(\d)\.?(\d*)e-(\d+)/,
    (_, first, rest, places) => `0.${"0".repeat(places - 1)}${first}${rest}`,
  );
  return isAmbiguousReading(text) ? `${text}0` : text;
}
