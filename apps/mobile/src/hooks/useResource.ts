import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import type { Resource } from "../data/answers/resource";
import { useWorkspace } from "./SessionContext";

/** A resource as a screen sees it. Its data stays through a refresh and after a failed one. */
export type Live<Data> = {
  key: string;
  data: Data | undefined;
  fetchedAt: number | undefined;
  /** Why the last try failed, until one succeeds. */
  error: unknown;
  /** Asks the server now. Gives the data before and after; rejects if it fails. */
  pull: () => Promise<{ before: Data | undefined; after: Data | undefined }>;
};

/** Shows the stored answer at once, and asks the server if that is not fresh. */
export function useResource<Data>(
  resource: Resource<Data>,
  refetchOnMount: true | "always" = true,
): Live<Data> {
  const { answers, cache, pull } = useWorkspace();
  const { data: answer, error } = useQuery(
    { ...answers.options(resource), refetchOnMount },
    answers.client,
  );
  const { key } = resource;

  useEffect(() => cache.markSeen(key), [cache, key]);

  return {
    key,
    data: answer?.data,
    fetchedAt: answer?.fetchedAt,
    error,
    async pull() {
      const before = answers.peek(resource)?.data;
      await pull(resource);
      return { before, after: answers.peek(resource)?.data };
    },
  };
}
