import { teamResource } from "../../../data/writes/team";
import { useResource } from "../../../hooks/useResource";
import type { Option } from "../form/searchOptions";
import { Face } from "./Face";

export function MemberFace({ userId, size }: { userId: string; size?: number }) {
  const member = useResource(teamResource).data?.members.find((each) => each.userId === userId);
  return member ? <Face person={member} size={size} /> : null;
}

/** For a picker whose options are members. */
export const faceOfOption = ({ value }: Option) => <MemberFace userId={value} />;
