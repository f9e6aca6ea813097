import { useQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import type { Resource } from "../data/answers/resource";
import type { Findings } from "../data/answers/weekPull";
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

function differs<Data>(
  { afterCompletion, revisionOf }: Resource<Data>,
  before?: Data,
  after?: Data,
) {
  if (!before || !after) return false;
  // A copy that the phone has added to says what the server's does, but in another form.
  return afterCompletion && revisionOf
    ? revisionOf(before) !== revisionOf(after)
    : before !== after;
}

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
      const hasChanged = differs(resource, before, answers.peek(resource)?.data);
      return { hasChanged, changes: [], isComplete: true };
    },
  };
}
