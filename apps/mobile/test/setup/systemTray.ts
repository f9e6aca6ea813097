// Stands in for expo-notifications, with what its source shows of each system's behaviour.
import { Platform } from "react-native";

const IOS_LIMIT = 64;
const tapListeners = new Set();

const unused = () => ({
  // Android 13 says "denied" before it has asked.
  status: Platform.OS === "ios" ? "undetermined" : "denied",
  /** What the user will answer, and how often they were asked. */
  answer: "granted",
  questions: 0,
  /** False as in Expo Go, where making a channel rejects. */
  hasChannels: true,
  /** Android 14 denies exact alarms until the user allows them in its settings. */
  allowsExactAlarms: true,
  /** How many of the next notices the system fails to show. */
  failures: 0,
  /** The titles of the notices that came with a banner or a sound. */
  alerts: [],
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

const exactAlarms = () => ({
  granted: Platform.OS !== "android" || tray.allowsExactAlarms,
  canAskAgain: true,
});

async function present(request) {
  if (tray.failures-- > 0) throw new Error("The notification could not be presented");
  const behavior = await tray.handler.handleNotification({ request });
  if (tray.status !== "granted" || !behavior.shouldShowList) return;
  tray.shown = [
    ...tray.shown.filter(({ identifier }) => identifier !== request.identifier),
    request,
  ];
  if (behavior.shouldShowBanner || behavior.shouldPlaySound)
    tray.alerts.push(request.content.title);
}

export const expoNotifications = {
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: "date" },
  setNotificationHandler: (handler) => Object.assign(tray, { handler }),
  getPermissionsAsync: async () => ({ status: tray.status }),

  async setNotificationChannelAsync() {
    if (!tray.hasChannels) throw new Error("Call to function has been rejected");
  },

  getExactAlarmPermissionsAsync: async () => exactAlarms(),
  requestExactAlarmPermissionsAsync: jest.fn(async () => exactAlarms()),

  async requestPermissionsAsync() {
    tray.questions += 1;
    tray.status = tray.answer;
  },

  async scheduleNotificationAsync(request) {
    if (request.trigger.type !== "date") return present(request);
    if (request.trigger.date <= Date.now()) throw new Error("That date has passed");
    if (tray.scheduled.size < IOS_LIMIT) {
      tray.scheduled.set(request.identifier, { ...request, isExact: exactAlarms().granted });
    }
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
