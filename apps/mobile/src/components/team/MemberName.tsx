import { teamResource } from "../../queries/team";
import { useResource } from "../../queries/useResource";
import { Heading } from "../common/Text";

/** Whose work a manager is looking at. */
export function MemberName({ memberId }: { memberId: string }) {
  const member = useResource(teamResource).data?.members.find(({ userId }) => userId === memberId);
  return member ? <Heading>{member.displayName}</Heading> : null;
}
