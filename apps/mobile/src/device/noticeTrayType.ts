import type { Notice, Target } from "./trayNotice";

export type PermissionState = "granted" | "denied" | "undetermined";

/**
 * Whether Android's "exact alarms" are allowed. Without them a reminder may be an hour late. With
 * them, some makers' battery savers still hold it back for minutes.
 */
export type ReminderTiming = "exact" | "exactIfAllowed" | "inexact";

/** Where notices appear: the system's own tray on phones, the page on the web. */
export type NoticeTray = {
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<void>;
  reminderTiming(): Promise<ReminderTiming>;
  /** Opens the system's setting for exact alarms, and resolves when the user is back. */
  requestExactTiming(): Promise<void>;
  /** It replaces a shown notice of the same id. */
  show(notice: Notice): Promise<void>;
  /** `at` is on the device's clock. It replaces a scheduled notice of the same id. */
  schedule(notice: Notice, at: number): Promise<void>;
  scheduledIds(): Promise<string[]>;
  cancel(id: string): Promise<void>;
  /** Cancels all that is scheduled and dismisses all that is shown. */
  clear(): Promise<void>;
  /** Calls `handler` for each tap, also the one that opened the app, until the result is called. */
  onTap(handler: (target: Target) => void): () => void;
};
