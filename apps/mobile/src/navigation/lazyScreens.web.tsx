import { type ComponentType, useEffect } from "react";
import { createStore, useStore } from "zustand";

import { Screen } from "../components/common/layout/Screen";
import { NotLoaded } from "../components/common/refresh/NotLoaded";
import { t } from "../strings/i18n";
import { useT } from "../strings/useT";

/**
 * Screens whose code comes after Week's. React's `lazy` would show its fallback for 300 ms even
 * when the code has long been there.
 */
function screenGroup<Screens>(importScreens: () => Promise<Screens>) {
  const store = createStore<{ screens?: Screens; error?: unknown }>(() => ({}));

  async function load() {
    if (store.getState().screens) return;
    try {
      store.setState({ screens: await importScreens() });
    } catch (error) {
      store.setState({ error });
    }
  }

  function screen<Props extends object>(pick: (screens: Screens) => ComponentType<Props>) {
    // biome-ignore lint/correctness/noComponentHookFactories: called once a screen, outside any component
    return function LazyScreen(props: Props) {
      const { screens, error } = useStore(store);
      const Loaded = screens && pick(screens);
      if (Loaded) return <Loaded {...props} />;
      return (
        <Screen title={t("common.appName")}>
          <NotLoaded error={error} onRetry={load} />
        </Screen>
      );
    };
  }

  return { load, screen };
}

const later = screenGroup(() => import("./laterScreens"));
const managers = screenGroup(() => import("./managerScreens"));

export const laterScreen = later.screen;
export const managerScreen = managers.screen;

/** Without a service worker, a photo could otherwise not be taken once the signal has gone. */
const loadPhotoCode = () =>
  Promise.allSettled([import("../device/taskPhoto"), import("idb-keyval")]);

/** Loads the other screens once the first is drawn, ahead of any tap on one. */
export function useScreensAhead(isManager: boolean) {
  useT();
  useEffect(() => {
    later.load().then(loadPhotoCode);
    if (isManager) managers.load();
  }, [isManager]);
}
