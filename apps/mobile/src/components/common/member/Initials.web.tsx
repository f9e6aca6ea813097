import { initialsOf } from "../../../strings/initials";
import type { InitialsProps } from "./Initials";

/** Drawn by the style sheet, so that they are a picture and no part of a row's text or name. */
export function Initials({ name, fontSize }: InitialsProps) {
  return (
    <span
      data-initials={initialsOf(name)}
      className="font-strong text-accent-ink"
      style={{ fontSize }}
    />
  );
}
