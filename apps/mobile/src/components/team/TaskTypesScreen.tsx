import { Screen } from "../common/Screen";

export function TaskTypesScreen() {
  return <Screen title="TaskTypes" />;
}
