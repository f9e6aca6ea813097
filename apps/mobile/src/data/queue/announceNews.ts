import {
  type HerLists,
  isWaiting,
  layOverDays,
  type PendingAction,
  type Queue,
} from "@shiftpoints/pending-actions";
import type { LocalDate } from "@shiftpoints/rules";
import type { StoreApi } from "zustand/vanilla";

import type { Subscribe } from "../../device/ports";
import { describeWinners, type News } from "../../strings/describeNews";
import { t } from "../../strings/i18n";
import { ownDaysOf, type WeeksStore } from "../weeks/knownWeeks";
import { currentNews } from "./currentNews";
import { countRefusedWithoutTask, describeNews, titleOf } from "./kinds";

/** A request that hangs must not keep her from hearing why a task was reverted. */
const LONGEST_WAIT_MS = 10_000;

/** A toast has room for this many titles. */
const TITLES_IN_TOAST = 3;

/** The one toast for all the news that came together. */
function describeNewsToast(first: News, others: readonly News[], today: LocalDate) {
  const quoted = (news: News): string => t("outbox.aboutTask", { title: titleOf(news) });
  if (others.length === 0) {
    const { headline, reasons } = describeNews(first, today);
    return { headline, lines: [quoted(first), ...reasons] };
  }

  const all = [first, ...others];
  const refused = all.filter(({ refusal }) => refusal);
  const correctedCount = all.length - refused.length;
  // A task may have had both a flag and a completion refused.
  const onTasks = refused.filter(({ taskId }) => taskId);
  const tasks = [...new Map(onTasks.map((each) => [each.taskId, each])).values()];
  const titles = tasks.slice(0, TITLES_IN_TOAST).map(quoted);
  if (tasks.length > TITLES_IN_TOAST) titles.push("…");

  const lines: string[] = [];
  if (tasks.length > 0) {
    lines.push(t("outbox.tasksNotAccepted", { count: tasks.length, titles: titles.join(", ") }));
  }
  const flaggedCount = tasks.filter(({ refusal }) => refusal?.isFlagged).length;
  if (flaggedCount > 0) lines.push(t("outbox.managerHasWordOn", { count: flaggedCount }));
  if (correctedCount > 0) lines.push(t("outbox.tasksCorrected", { count: correctedCount }));
  lines.push(...countRefusedWithoutTask(refused), t("outbox.seeUnsentWork"));
  const gravest = refused.find(({ refusal }) => refusal?.kind === "changed") ?? refused[0] ?? first;
  if (gravest.refusal?.kind === "doneByOther") return { headline: describeWinners(refused), lines };
  return { headline: describeNews(gravest, today).headline, lines };
}

type AnnouncerParts = {
  account: { queue: Queue; actions: StoreApi<readonly PendingAction[]> };
  weeks: WeeksStore;
  lists: StoreApi<HerLists>;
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
  const { account, weeks, lists, sendingsUnderWay, zone, now, today, showToast, ...app } = parts;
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
      .map((action) => currentNews(action, days, lists.getState(), now()).action)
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
