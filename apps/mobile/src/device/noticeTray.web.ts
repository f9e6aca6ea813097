import { MINUTE_MS } from "@shiftpoints/rules";

import type { NoticeTray } from "./noticeTrayType";
import { pageNotices, tappedNotice } from "./pageNotices";
import type { Notice } from "./trayNotice";

// A long timer stands still while the device sleeps, so the clock is looked at instead.
const LOOK_EVERY_MS = 5000;
/** A page that wakes later than this after a reminder was due drops it. */
const STALE_AFTER_MS = 15 * MINUTE_MS;

const scheduled = new Map<string, { notice: Notice; at: number }>();

async function show(notice: Notice) {
  pageNotices.setState(
    (waiting) => [...waiting.filter(({ id }) => id !== notice.id), notice],
    true,
  );
}

setInterval(() => {
  if (document.hidden) return;
  for (const [id, { notice, at }] of scheduled) {
    if (at > Date.now()) continue;
    scheduled.delete(id);
    if (Date.now() - at < STALE_AFTER_MS) show(notice);
  }
}, LOOK_EVERY_MS);

/** Notices appear in the open page, which needs no permission. */
export const noticeTray: NoticeTray = {
  permissionState: async () => "granted",
  requestPermission: async () => undefined,
  reminderTiming: async () => "exact",
  requestExactTiming: async () => undefined,
  show,
  scheduledIds: async () => [...scheduled.keys()],

  async schedule(notice, at) {
    scheduled.set(notice.id, { notice, at });
  },

  async cancel(id) {
    scheduled.delete(id);
  },

  async clear() {
    scheduled.clear();
    pageNotices.setState([], true);
  },

  onTap: (handler) => tappedNotice.subscribe((notice) => notice && handler(notice.target)),
};
