import { isOutOfRange, type Reading, type Step } from "@shiftpoints/rules";

import { exactFigure } from "./format";
import { t } from "./i18n";

const withUnit = (value: number, unit: string | undefined) =>
  unit ? `${exactFigure(value)} ${unit}` : exactFigure(value);

/** "33 to 41 °F". Undefined for a step that takes any value. */
export function describeRange({ min, max, unit }: Step): string | undefined {
  if (max === undefined) {
    return min === undefined ? undefined : t("proof.range.atLeast", { min: withUnit(min, unit) });
  }
  if (min === undefined) return t("proof.range.atMost", { max: withUnit(max, unit) });
  return t("proof.range.between", { min: exactFigure(min), max: withUnit(max, unit) });
}

/** "Range: 33 to 41 °F" */
export function rangeHint(step: Step): string | undefined {
  const range = describeRange(step);
  return range && t("proof.inRange", { range });
}

/** "Fridge: 55 °F" */
export const describeReading = ({ step, value }: Reading): string =>
  t("proof.reading", { label: step.label, value: withUnit(value, step.unit) });

/** "Range: 33 to 41 °F", or "Too high. It should be 33 to 41 °F." */
export function compareWithRange({ step, value }: Reading): string | undefined {
  const range = describeRange(step);
  if (!range || !isOutOfRange(step, value)) return rangeHint(step);
  const isTooLow = step.min !== undefined && value < step.min;
  return t(isTooLow ? "proof.tooLow" : "proof.tooHigh", { range });
}
