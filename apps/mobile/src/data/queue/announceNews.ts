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

/** A request that hangs must not keep her from hearing why a task was reverted. */
const LONGEST_WAIT_MS = 10_000;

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
  let waitLimit: ReturnType<typeof setTimeout> | undefined;

  const isNews = (action: PendingAction) =>
    !isWaiting(action) && !action.wasAnnounced && !announcedIds.has(action.id);

  function announce() {
    clearTimeout(waitLimit);
    waitLimit = undefined;
    const actions = account.queue.list();
    const news = actions.filter(isNews);
    if (news.length === 0 || !app.isInForeground()) return;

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

  function announceOnceSent() {
    if (sendingsUnderWay.getState() === 0) announce();
    else if (account.queue.list().some(isNews)) waitLimit ??= setTimeout(announce, LONGEST_WAIT_MS);
  }

  const stops = [
    account.actions.subscribe(announceOnceSent),
    sendingsUnderWay.subscribe(announceOnceSent),
    app.onForeground(announceOnceSent),
  ];
  announceOnceSent();
  return () => {
    clearTimeout(waitLimit);
    for (const stop of stops) stop();
  };
}
