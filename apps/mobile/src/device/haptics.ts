import { NotificationFeedbackType, notificationAsync } from "expo-haptics";

/** Not every phone can vibrate, and that is no error. */
export const buzzSuccess = () =>
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
