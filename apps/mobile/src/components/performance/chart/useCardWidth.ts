import { useMemo, useState } from "react";

import { onWidth } from "./onWidth";

// The inside of a card on the narrowest phone, until the real one is measured.
const NARROWEST = 254;

/** The width of the View that is given the props in `measured`. */
export function useCardWidth() {
  const [width, setWidth] = useState(NARROWEST);
  // A box that is not displayed measures 0.
  const measured = useMemo(() => onWidth((next) => setWidth((before) => next || before)), []);
  return { width, measured };
}
