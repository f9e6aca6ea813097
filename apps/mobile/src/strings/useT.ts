import { createContext, type DependencyList, useContext, useMemo } from "react";

import { t } from "./i18n";

export const WordsContext = createContext(t);

/**
 * Gives `t`, and draws the component again when the language or the clock changes. A component
 * whose texts all come from helpers calls it for that alone.
 */
export const useT = () => useContext(WordsContext);

/** `useMemo` for a value that holds texts. */
export function useWorded<Value>(make: () => Value, dependencies: DependencyList): Value {
  const shown = useT();
  // biome-ignore lint/correctness/useExhaustiveDependencies: checked where this hook is called
  return useMemo(make, [shown, ...dependencies]);
}
