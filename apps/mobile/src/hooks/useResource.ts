import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import type { Resource } from "../data/http/copy";
import type { Findings } from "../data/weeks/weekPull";
import { useWorkspace } from "./SessionContext";

/** A resource as a screen sees it. Its data stays through a refresh and after a failed one. */
export type Live<Data> = {
  key: string;
  data: Data | undefined;
  fetchedAt: number | undefined;
  /** Why the last try failed, until one succeeds. */
  error: unknown;
  /** Asks the server now. Rejects if that fails. */
  pull: () => Promise<Findings>;
};

type Asking = { enabled?: boolean; refetchOnMount?: true | "always" };

export function useBrowsed<Data>(resource: Resource<Data>, asking: Asking) {
  const { browsed, cache } = useWorkspace();
  const { data: copy, error } = useQuery(
    { ...browsed.options(resource), ...asking },
    browsed.client,
  );
  useEffect(() => cache.markSeen(resource.key), [cache, resource.key]);
  return { data: copy?.data, fetchedAt: copy?.fetchedAt, error };
}

/** Shows the stored answer at once, and asks if that is not fresh. Her own data has `useOwn`. */
export function useResource<Data>(
  resource: Resource<Data> & { agreesWithSync?: never },
  refetchOnMount: true | "always" = true,
): Live<Data> {
  const { browsed, withPull } = useWorkspace();
  return {
    ...useBrowsed(resource, { refetchOnMount }),
    key: resource.key,
    async pull() {
      const before = browsed.peek(resource)?.data;
      await withPull(() => browsed.pull(resource));
      const hasChanged = before !== undefined && before !== browsed.peek(resource)?.data;
      return { hasChanged, changes: [], isComplete: true };
    },
  };
}
