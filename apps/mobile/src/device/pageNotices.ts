import { createStore } from "zustand/vanilla";

import type { Notice } from "./trayNotice";

/** On the web: the notice in the page, then those that wait their turn. */
export const pageNotices = createStore<readonly Notice[]>(() => []);
export const tappedNotice = createStore<Notice | null>(() => null);

export const dismissPageNotice = (notice: Notice) =>
  pageNotices.setState((waiting) => waiting.filter((each) => each !== notice), true);
