import { Screen } from "../common/Screen";

export function AssignTaskScreen() {
  return <Screen title="AssignTask" />;
}
