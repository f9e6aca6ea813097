import type { Member } from "@shiftpoints/contract";
import { useMemo } from "react";

import { teamResource } from "../data/writes/team";
import { useResource } from "./useResource";

type Person = Pick<Member, "userId" | "displayName" | "email" | "photoUrl" | "sharesName">;

/** For answers that give only an id and a name: looks up in the team what a face and a name need. */
export function usePeople(): (named: Person) => Person {
  const members = useResource(teamResource).data?.members;
  return useMemo(() => {
    const byId = new Map(members?.map((member) => [member.userId, member]));
    return (named) => byId.get(named.userId) ?? named;
  }, [members]);
}
