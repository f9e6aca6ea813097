import { Screen } from "../common/Screen";

export function MemberScreen() {
  return <Screen title="Member" />;
}
