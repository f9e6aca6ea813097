import type { Notice, Target } from "./trayNotice";

export type PermissionState = "granted" | "denied" | "undetermined";

/** Where notices appear: the system's own tray on phones, the page on the web. */
export type NoticeTray = {
  permissionState(): Promise<PermissionState>;
  requestPermission(): Promise<void>;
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
