import type { LocalTime } from "@shiftpoints/rules";

import { withPlainDigits } from "./typedNumber";

const TIME = /^(\d\d?)(?:[:.,h]?(\d\d)(?::00(?:\.0+)?)?)?\s*(?:([ap])\.?(?:\s*m\.?)?|h)?$/;

/** A time on either clock as people type it ("14:30", "1430", "2:30pm", "2 p. m."), or null. */
export function typedTime(text: string): LocalTime | null {
  const plain = withPlainDigits(text.normalize("NFKC")).toLowerCase();
  const [, hours, minutes = "00", half] = plain.match(TIME) ?? [];
  let hour = Number(hours);
  if (half && (hour < 1 || hour > 12)) return null;
  if (half) hour = (hour % 12) + (half === "p" ? 12 : 0);
  return hour < 24 && minutes < "60" ? `${String(hour).padStart(2, "0")}:${minutes}` : null;
}
