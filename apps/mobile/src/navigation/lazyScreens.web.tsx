import { useEffect } from "react";

import { loadExcusedActions } from "../components/common/flag/laterParts.web";
import { loadedApart } from "../components/common/refresh/loadedApart";
import { loadTaskParts } from "../components/task/laterParts.web";
import { useT } from "../strings/useT";

const later = loadedApart(() => import("./laterScreens"));
const managers = loadedApart(() => import("./managerScreens"));

export const laterScreen = later.screen;
export const managerScreen = managers.screen;

/** Without a service worker, a photo could otherwise not be kept once the signal has gone. */
const loadPhotoStore = () => import("idb-keyval").catch(() => undefined);

/** Loads the other screens once the first is drawn, ahead of any tap on one. */
export function useScreensAhead(isInCharge: boolean) {
  useT();
  useEffect(() => {
    loadTaskParts();
    later.load().then(loadPhotoStore);
    if (!isInCharge) return;
    managers.load();
    loadExcusedActions();
  }, [isInCharge]);
}
