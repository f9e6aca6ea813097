import { type ComponentType, useEffect } from "react";
import { create } from "zustand";

import { Screen } from "../components/common/layout/Screen";
import { NotLoaded } from "../components/common/refresh/NotLoaded";
import { t } from "../strings/i18n";

type Screens = typeof import("./managerScreens");

// Not React's `lazy`, which shows its fallback for 300 ms even when the code has long been there.
const useLoaded = create<{ screens?: Screens; error?: unknown }>(() => ({}));

async function load() {
  try {
    useLoaded.setState({ screens: await import("./managerScreens") });
  } catch (error) {
    useLoaded.setState({ error });
  }
}

/** Loads the managers' screens ahead of the first tap on one. */
export function useManagerScreensAhead(isManager: boolean) {
  useEffect(() => {
    if (isManager) load();
  }, [isManager]);
}

function Loading() {
  const error = useLoaded((loaded) => loaded.error);
  return (
    <Screen title={t("common.appName")}>
      <NotLoaded error={error} onRetry={load} />
    </Screen>
  );
}

/** Stands for a screen of managerScreens.ts, so that an employee's app starts without its code. */
export function managerScreen<Props extends object>(
  pick: (screens: Screens) => ComponentType<Props>,
) {
  // biome-ignore lint/correctness/noComponentHookFactories: called once a screen, outside any component
  return function ManagerScreen(props: Props) {
    const Loaded = useLoaded(({ screens }) => screens && pick(screens));
    return Loaded ? <Loaded {...props} /> : <Loading />;
  };
}
