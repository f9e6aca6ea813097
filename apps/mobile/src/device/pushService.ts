import type { DeviceRequest } from "@shiftpoints/contract";

import { noticeTray } from "./noticeTray";
import type { NoticeTray } from "./noticeTrayType";
import type { Notice } from "./trayNotice";

export type PushService = Omit<NoticeTray, "show"> & {
  /** Gives the handle under which a delivery can reach this installation. */
  register(installationId: string, platform: DeviceRequest["platform"]): Promise<string>;
  /** Calls `handler` with each push that arrives, until the result is called. */
  onReceive(handler: (notice: Notice) => void): () => void;
  /** Makes a push arrive. The app does so for those that it collects from the server. */
  emit(notice: Notice): Promise<void>;
};

function createLocalPushService({ show, ...tray }: NoticeTray): PushService {
  const handlers = new Set<(notice: Notice) => void>();
  return {
    ...tray,
    register: async (installationId, platform) => `local:${platform}:${installationId}`,

    onReceive(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },

    emit(notice) {
      for (const handler of handlers) handler(notice);
      return show(notice);
    },
  };
}

/** The local version, which needs no vendor. */
export const pushService = createLocalPushService(noticeTray);
