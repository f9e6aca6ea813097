import type { ComponentType, ReactNode } from "react";
import { createStore, useStore } from "zustand";

import { t } from "../../../strings/i18n";
import { Screen } from "../layout/Screen";
import { NotLoaded } from "./NotLoaded";

const asScreen = (standIn: ReactNode) => <Screen title={t("common.appName")}>{standIn}</Screen>;

/**
 * Code that the web loads after Week's. React's `lazy` would show its fallback for 300 ms even
 * when the code has long been there.
 */
export function loadedApart<Code>(importCode: () => Promise<Code>) {
  type Choice<Props> = (code: Code) => ComponentType<Props>;
  const store = createStore<{ code?: Code; error?: unknown }>(() => ({}));

  async function load() {
    if (store.getState().code) return;
    try {
      store.setState({ code: await importCode() });
    } catch (error) {
      store.setState({ error });
    }
  }

  function part<Props extends object>(
    pick: Choice<Props>,
    frame = (standIn: ReactNode) => standIn,
  ) {
    // biome-ignore lint/correctness/noComponentHookFactories: called once a part, outside any component
    return function LazyPart(props: Props) {
      const { code, error } = useStore(store);
      const Loaded = code && pick(code);
      return Loaded ? <Loaded {...props} /> : frame(<NotLoaded error={error} onRetry={load} />);
    };
  }

  const screen = <Props extends object>(pick: Choice<Props>) => part(pick, asScreen);

  return { load, part, screen };
}
