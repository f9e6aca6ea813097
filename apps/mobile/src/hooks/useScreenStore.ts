import { NavigationContext } from "@react-navigation/native";
import { use, useCallback, useSyncExternalStore } from "react";

type Store<State> = { getState: () => State; subscribe: (listener: () => void) => () => void };

/** Long enough for the screen in front to be painted, and too short for a second tap. */
const CATCH_UP_MS = 150;

/**
 * zustand's `useStore` for what a screen shows. Covered screens stay mounted, and hear of a change a
 * moment later, so that neither the tap that made it nor the tap on Back waits for them.
 */
export function useScreenStore<State>(store: Store<State>): State;
export function useScreenStore<State, Part>(
  store: Store<State>,
  pick: (state: State) => Part,
): Part;
export function useScreenStore<State>(
  store: Store<State>,
  pick = (state: State): unknown => state,
) {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (draw: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const stop = store.subscribe(() => {
        clearTimeout(timer);
        if (navigation?.isFocused() === false) timer = setTimeout(draw, CATCH_UP_MS);
        else draw();
      });
      return () => {
        stop();
        clearTimeout(timer);
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => pick(store.getState()));
}
