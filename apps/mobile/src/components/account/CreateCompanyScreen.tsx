import { createCompanyRequest } from "@shiftpoints/contract";
import { useState } from "react";

import { session } from "../../data/session/appSession";
import { createCompany } from "../../data/writes/account";
import { useSignedIn } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { useApiForm } from "../common/form/useApiForm";
import { useLeaveGuard } from "../common/form/useLeaveGuard";
import { Screen } from "../common/layout/Screen";
import { Text } from "../common/text/Text";
import { CompanyFields } from "./CompanyFields";
import { phoneZone } from "./timeZones";

export function CreateCompanyScreen() {
  const t = useT();
  const state = useSignedIn();
  const [timeZone] = useState(phoneZone);
  const { form, control, submitWith, isBusy, error } = useApiForm(createCompanyRequest, {
    name: "",
    timeZone,
  });
  useLeaveGuard(form.formState.isDirty);

  return (
    <Screen title={t("account.createCompany")}>
      <Text tone="muted">{t("account.companyHint")}</Text>
      <CompanyFields control={control} />
      <Banner message={error} />
      <Button
        label={t("account.create")}
        isBusy={isBusy}
        onPress={submitWith((values) => createCompany(session, state, values))}
      />
    </Screen>
  );
}
