import AsyncStorage from "@react-native-async-storage/async-storage";
import { deviceRequest } from "@shiftpoints/contract";
import { Platform } from "react-native";

import { storageKeys } from "../data/cache/storageKeys";
import { requestTo } from "../data/http/request";
import type { Workspace } from "../data/session/workspace";
import { newId } from "../device/newId";
import { pushService } from "../device/pushService";
import { exclusive } from "../device/tabs";
import { noticeOfPushes } from "./notice";

/** The installation id, once it is registered. A registration ends with the token that made it. */
const registered = new WeakMap<Workspace, string>();

async function register(workspace: Workspace) {
  const installationId = (await AsyncStorage.getItem(storageKeys.installation)) ?? newId();
  await AsyncStorage.setItem(storageKeys.installation, installationId);
  const platform = deviceRequest.shape.platform.parse(Platform.OS);
  const pushHandle = await pushService.register(installationId, platform);
  const body = { installationId, platform, pushHandle };
  await workspace.send(requestTo("PUT /devices", { body }));
  registered.set(workspace, installationId);
  return installationId;
}

async function collect(workspace: Workspace) {
  const key = storageKeys.lastPush(workspace.account.userId);
  const lastShown = async () => Number(await AsyncStorage.getItem(key)) || 0;

  const installationId = registered.get(workspace) ?? (await register(workspace));
  const { data } = await workspace.send(
    requestTo("GET /pushes", { query: { installationId, after: String(await lastShown()) } }),
  );

  // Read again: another tab's write can reach this one later than its lock does.
  const shown = await lastShown();
  const unseen = data.pushes.filter((push) => Number(push.id) > shown);
  const notice = noticeOfPushes(unseen);
  if (!notice || !workspace.isOpen()) return;
  // Noted first, so that storage which fails cannot bring the same notice with every poll.
  await AsyncStorage.setItem(key, String(unseen.at(-1)?.id));
  if (workspace.isOpen()) await pushService.emit(notice);
}

/** Shows the pushes that this installation has not yet shown her. A failure waits for next time. */
export const collectPushes = (workspace: Workspace) =>
  exclusive(storageKeys.lastPush(workspace.account.userId), () => collect(workspace)).catch(
    () => undefined,
  );
