import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import { t } from "../strings/i18n";
import type { NoticeTray } from "./noticeTrayType";
import { type Notice, targetSchema } from "./trayNotice";

const channelId = "shiftpoints";

// Without a handler nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: true,
    shouldSetBadge: false,
  }),
});

/** Android needs it before it asks for permission or shows anything. Repeating it does no harm. */
async function createChannel() {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(channelId, {
    name: t("notifications.channel"),
    importance: Notifications.AndroidImportance.HIGH,
  });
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
