import AsyncStorage from "@react-native-async-storage/async-storage";
import { type CollectedPushes, deviceRequest } from "@shiftpoints/contract";
import { Platform } from "react-native";

import { ownProblemsResource } from "../data/browse/resources";
import { storageKeys } from "../data/cache/storageKeys";
import { requestTo } from "../data/http/request";
import { readInstallationId } from "../data/session/installation";
import type { Workspace } from "../data/session/workspace";
import { devicePorts } from "../device/devicePorts";
import { pushService } from "../device/pushService";
import { exclusive } from "../device/tabs";
import { newsHere } from "./newsHere";
import { whenPermissionAnswered } from "./permission";
import { noticesOfPushes } from "./pushNotices";

/**
 * Shows each push once on this installation. It asks for none itself: `cursor` goes out with the
 * app's check for changes, and `receive` takes what comes back. `checkAgain` makes another check.
 */
export function createPushCollector(workspace: Workspace, checkAgain: () => Promise<unknown>) {
  const key = storageKeys.lastPush(workspace.account.userId);
  const installationId = () => readInstallationId(devicePorts);
  // Kept here as well, so that full storage cannot bring the same notice with every check.
  let shownHere = 0;
  let hasRegistered = false;

  const lastShown = async () => Math.max(shownHere, Number(await AsyncStorage.getItem(key)) || 0);

  async function register() {
    const platform = deviceRequest.shape.platform.parse(Platform.OS);
    const id = await installationId();
    const pushHandle = await pushService.register(id, platform);
    const body = { installationId: id, platform, pushHandle };
    await workspace.send(requestTo("PUT /devices", { body }));
    // Only once, or a server that forgets the registration would be asked without end.
    if (hasRegistered) return;
    hasRegistered = true;
    await checkAgain();
  }

  async function show({ pushes, lastPushId }: CollectedPushes) {
    const shown = await lastShown();
    if (Number(lastPushId) <= shown) return;
    const unshown = pushes.filter(({ id }) => Number(id) > shown);
    for (const notice of noticesOfPushes(newsHere(unshown, workspace))) {
      if (!workspace.isOpen()) return;
      await pushService.emit(notice);
    }
    shownHere = Number(lastPushId);
    await AsyncStorage.setItem(key, lastPushId);
  }

  async function receive(collected: CollectedPushes) {
    if (!collected.isRegistered) return register();
    // So that her list agrees with the notice, also if she next opens it without signal.
    const isHerProblemClosed = collected.pushes.some(({ about }) => about === "problemClosed");
    const listing =
      isHerProblemClosed && workspace.browsed.renew(ownProblemsResource).catch(() => undefined);
    await whenPermissionAnswered();
    await exclusive(key, () => show(collected));
    await listing;
  }

  async function cursor() {
    return { installationId: await installationId(), after: String(await lastShown()) };
  }

  // Neither rejects. What fails is not marked as shown, and so comes again with the next check.
  return {
    cursor: () => cursor().catch(() => undefined),
    receive: (collected: CollectedPushes) => receive(collected).catch(() => undefined),
  };
}
