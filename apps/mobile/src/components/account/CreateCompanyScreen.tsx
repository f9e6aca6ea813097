import { Screen } from "../common/Screen";

export function CreateCompanyScreen() {
  return <Screen title="CreateCompany" />;
}
