import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { t } from "../strings/i18n";
import type { NoticeTray } from "./noticeTrayType";
import { CONFIRMATION_ID, type Notice, targetSchema } from "./trayNotice";

const channelId = "shiftpoints";

// Asked only while the app is open, where a toast has just confirmed the completion. Its push then
// goes into the list quietly. On Android it is the missing sound that keeps the banner away.
Notifications.setNotificationHandler({
  async handleNotification({ request }) {
    const isNews = request.identifier !== CONFIRMATION_ID;
    return {
      shouldShowBanner: isNews,
      shouldShowList: true,
      shouldPlaySound: isNews,
      shouldSetBadge: false,
    };
  },
});

/**
 * Gives our notices a name in Android's settings. Repeating it does no harm, and neither does its
 * failure, as in Expo Go: the library then posts to a channel of its own.
 */
async function createChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t("notifications.channel"),
    importance: Notifications.AndroidImportance.HIGH,
  }).catch(() => undefined);
}

async function post(notice: Notice, trigger: Notifications.NotificationTriggerInput) {
  const { id, title, body, target } = notice;
  await createChannel();
  const content = { title, body, data: target, sound: true };
  await Notifications.scheduleNotificationAsync({ identifier: id, content, trigger });
}

export const noticeTray: NoticeTray = {
  permissionState: async () => (await Notifications.getPermissionsAsync()).status,

  async requestPermission() {
    await createChannel();
    await Notifications.requestPermissionsAsync();
  },

  async reminderTiming() {
    // It rejects in an Expo Go whose native half is older, and reminders must not stop for that.
    const access = await Notifications.getExactAlarmPermissionsAsync().catch(() => undefined);
    if (access?.granted) return "exact";
    return access?.canAskAgain ? "exactIfAllowed" : "inexact";
  },

  async requestExactTiming() {
    await Notifications.requestExactAlarmPermissionsAsync();
  },

  show: (notice) => post(notice, { channelId }),

  schedule: (notice, date) =>
    post(notice, { type: Notifications.SchedulableTriggerInputTypes.DATE, date, channelId }),

  scheduledIds: async () =>
    (await Notifications.getAllScheduledNotificationsAsync()).map((each) => each.identifier),

  cancel: (id) => Notifications.cancelScheduledNotificationAsync(id),

  async clear() {
    await Notifications.cancelAllScheduledNotificationsAsync();
    await Notifications.dismissAllNotificationsAsync();
    Notifications.clearLastNotificationResponse();
  },

  onTap(handler) {
    function follow(response: Notifications.NotificationResponse | null) {
      const target = targetSchema.safeParse(response?.notification.request.content.data).data;
      if (!target) return;
      Notifications.clearLastNotificationResponse();
      handler(target);
    }
    follow(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(follow);
    return () => subscription.remove();
  },
};
