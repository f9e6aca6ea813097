import type { StoreApi } from "zustand";

/** Keeps a store's state for as long as the browser's tab is open. */
export function keepOverReload<State>(store: StoreApi<State>, key: string) {
  const kept = sessionStorage.getItem(key);
  if (kept) store.setState(JSON.parse(kept), true);
  store.subscribe((state) => sessionStorage.setItem(key, JSON.stringify(state)));
}
