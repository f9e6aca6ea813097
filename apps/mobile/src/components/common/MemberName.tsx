import type { UserId } from "@shiftpoints/contract";

import { teamResource } from "../../data/writes/team";
import { useResource } from "../../hooks/useResource";
import { Heading } from "./Text";

/** Whose work a manager is looking at. */
export function MemberName({ memberId }: { memberId: UserId }) {
  const member = useResource(teamResource).data?.members.find(({ userId }) => userId === memberId);
  return member ? <Heading>{member.displayName}</Heading> : null;
}
