import { isWaiting, type PendingAction, type Queue } from "@shiftpoints/pending-actions";
import { dateAt } from "@shiftpoints/rules";
import type { StoreApi } from "zustand/vanilla";

import type { Subscribe } from "../../device/ports";
import { describeNews } from "../../strings/describeNews";
import { t } from "../../strings/i18n";

type AnnouncerParts = {
  account: { queue: Queue; actions: StoreApi<readonly PendingAction[]> };
  now: () => number;
  isInForeground: () => boolean;
  onForeground: Subscribe;
  showToast: (message: string, detail: string) => void;
};

/**
 * Gives each refusal and correction one toast, when somebody can see it: news that came while the
 * app was closed waits for it to be opened. Runs until the result is called.
 */
export function announceNews({ account, now, showToast, ...app }: AnnouncerParts) {
  /** Storage takes a moment to note a toast, and may fail to. */
  const announcedIds = new Set<string>();

  function announce() {
    const news = account.queue
      .list()
      .filter(
        (action) => !isWaiting(action) && !action.wasAnnounced && !announcedIds.has(action.id),
      );
    const [first, ...others] = news;
    if (!first || !app.isInForeground()) return;

    const { headline, reasons } = describeNews(first, dateAt(now(), first.timeZone));
    const lines = [t("outbox.aboutTask", { title: first.title }), ...reasons];
    if (others.length > 0) lines.push(t("outbox.moreNews", { count: others.length }));
    showToast(headline, lines.join("\n"));

    for (const { id } of news) {
      announcedIds.add(id);
      account.queue.update(id, { wasAnnounced: true }).catch(() => undefined);
    }
  }

  const stops = [account.actions.subscribe(announce), app.onForeground(announce)];
  announce();
  return () => {
    for (const stop of stops) stop();
  };
}
