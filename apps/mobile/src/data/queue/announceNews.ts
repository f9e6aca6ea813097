import {
  isWaiting,
  layOverDays,
  type PendingAction,
  type Queue,
} from "@shiftpoints/pending-actions";
import type { LocalDate } from "@shiftpoints/rules";
import type { StoreApi } from "zustand/vanilla";

import type { Subscribe } from "../../device/ports";
import { describeNews, describeNewsToast } from "../../strings/describeNews";
import { ownDaysOf, type WeeksStore } from "../answers/knownWeeks";
import { currentNews } from "./currentNews";

type AnnouncerParts = {
  account: { queue: Queue; actions: StoreApi<readonly PendingAction[]> };
  weeks: WeeksStore;
  sendingsUnderWay: StoreApi<number>;
  zone: string;
  now: () => number;
  today: () => LocalDate;
  isInForeground: () => boolean;
  onForeground: Subscribe;
  showToast: (message: string, detail: string) => void;
};

/**
 * Gives the refusals and corrections of one sending one toast, when somebody can see it: news that
 * came while the app was closed waits for it to be opened. Runs until the result is called.
 */
export function announceNews(parts: AnnouncerParts) {
  const { account, weeks, sendingsUnderWay, zone, now, today, showToast, ...app } = parts;
  /** Storage takes a moment to note a toast, and may fail to. */
  const announcedIds = new Set<string>();

  function announce() {
    if (sendingsUnderWay.getState() > 0 || !app.isInForeground()) return;
    const actions = account.queue.list();
    const news = actions.filter(
      (action) => !isWaiting(action) && !action.wasAnnounced && !announcedIds.has(action.id),
    );
    if (news.length === 0) return;

    const days = layOverDays(ownDaysOf(weeks.getState()), actions, now(), zone);
    const [first, ...others] = news
      .map((action) => currentNews(action, days, now()).action)
      // A bonus that had to wait may have been earned since, which leaves nothing to say.
      .filter((action) => describeNews(action, today()).headline);
    if (first) {
      const { headline, lines } = describeNewsToast(first, others, today());
      showToast(headline, lines.join("\n"));
    }

    for (const { id } of news) {
      announcedIds.add(id);
      account.queue.update(id, { wasAnnounced: true }).catch(() => undefined);
    }
  }

  const stops = [
    account.actions.subscribe(announce),
    sendingsUnderWay.subscribe(announce),
    app.onForeground(announce),
  ];
  announce();
  return () => {
    for (const stop of stops) stop();
  };
}
