import { Screen } from "../common/Screen";

export function EditTaskScreen() {
  return <Screen title="EditTask" />;
}
