import type { StoreApi } from "zustand";

/** Only a page is reloaded. */
export function keepOverReload<State>(_store: StoreApi<State>, _key: string) {}
