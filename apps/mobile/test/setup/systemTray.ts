// Stands in for expo-notifications, with what its source shows of each system's behaviour.
import { Platform } from "react-native";

const IOS_LIMIT = 64;
const tapListeners = new Set();

const unused = () => ({
  // Android 13 says "denied" before it has asked.
  status: Platform.OS === "ios" ? "undetermined" : "denied",
  /** What the user will answer, and how often she was asked. */
  answer: "granted",
  questions: 0,
  channels: new Set(),
  scheduled: new Map(),
  shown: [],
  lastTap: null,
});

export const tray = {
  ...unused(),
  handler: null,
  reset: () => Object.assign(tray, unused()),

  tap(request) {
    tray.lastTap = { notification: { request } };
    for (const listener of tapListeners) listener(tray.lastTap);
  },
};

function needChannel(id?: string) {
  const exists = id ? tray.channels.has(id) : tray.channels.size > 0;
  if (Platform.OS === "android" && !exists) throw new Error("Android needs a channel first");
}

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: (handler) => Object.assign(tray, { handler }),
  setNotificationChannelAsync: async (id) => tray.channels.add(id),
  getPermissionsAsync: async () => ({ status: tray.status }),

  async requestPermissionsAsync() {
    needChannel();
    tray.questions += 1;
    tray.status = tray.answer;
  },

  async scheduleNotificationAsync(request) {
    needChannel(request.trigger.channelId);
    if (request.trigger.type !== "date") {
      const { shouldShowBanner } = await tray.handler.handleNotification();
      if (shouldShowBanner && tray.status === "granted") tray.shown.push(request);
      return;
    }
    if (request.trigger.date <= Date.now()) throw new Error("That date has passed");
    if (tray.scheduled.size < IOS_LIMIT) tray.scheduled.set(request.identifier, request);
  },

  getAllScheduledNotificationsAsync: async () => [...tray.scheduled.values()],
  cancelScheduledNotificationAsync: jest.fn(async (id) => tray.scheduled.delete(id)),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => tray.scheduled.clear()),
  dismissAllNotificationsAsync: async () => Object.assign(tray, { shown: [] }),
  getLastNotificationResponse: () => tray.lastTap,
  clearLastNotificationResponse: () => Object.assign(tray, { lastTap: null }),

  addNotificationResponseReceivedListener(listener) {
    tapListeners.add(listener);
    return { remove: () => tapListeners.delete(listener) };
  },
};
