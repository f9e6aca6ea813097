import type { KeyboardEvent } from "react";

/** Props for a switch or a radio: on the web, Pressable answers the space bar only as a button. */
export const onSpaceBar = (press: () => void) => ({
  onKeyDownCapture(event: KeyboardEvent) {
    if (event.key !== " ") return;
    event.preventDefault();
    if (!event.repeat) press();
  },
});
