import type { Group } from "@shiftpoints/contract";

import { groupsResource } from "../data/browse/resources";
import { useResource } from "./useResource";

const NO_GROUPS: readonly Group[] = [];

/** The groups with their people and leads. Their names alone need no request: see `useOversight`. */
export function useGroups(refetchOnMount?: "always") {
  const live = useResource(groupsResource, refetchOnMount);
  return { live, groups: live.data?.groups ?? NO_GROUPS };
}
