import type { Group } from "@shiftpoints/contract";

import { groupsResource } from "../data/writes/groups";
import { useResource } from "./useResource";

const NO_GROUPS: readonly Group[] = [];

/** The groups that a manager or a lead oversees. There are none until they are known. */
export function useGroups(refetchOnMount?: "always") {
  const live = useResource(groupsResource, refetchOnMount);
  return { live, groups: live.data?.groups ?? NO_GROUPS };
}
