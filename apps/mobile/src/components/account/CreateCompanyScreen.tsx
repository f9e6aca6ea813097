import { createCompanyRequest } from "@shiftpoints/contract";
import { useState } from "react";
import { useController } from "react-hook-form";

import { session } from "../../data/session/appSession";
import { createCompany } from "../../data/writes/account";
import { useSignedIn } from "../../hooks/SessionContext";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { FormField } from "../common/FormField";
import { Screen } from "../common/Screen";
import { Text } from "../common/Text";
import { useApiForm } from "../common/useApiForm";
import { useLeaveGuard } from "../common/useLeaveGuard";
import { TimeZoneField } from "./TimeZoneField";
import { phoneZone } from "./timeZones";

export function CreateCompanyScreen() {
  const state = useSignedIn();
  const [timeZone] = useState(phoneZone);
  const { form, control, submitWith, isBusy, error } = useApiForm(createCompanyRequest, {
    name: "",
    timeZone,
  });
  const zone = useController({ control, name: "timeZone" });
  useLeaveGuard(form.formState.isDirty);

  return (
    <Screen title={t("account.createCompany")}>
      <Text tone="muted">{t("account.companyHint")}</Text>
      <FormField
        control={control}
        name="name"
        label={t("account.companyName")}
        autoComplete="organization"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <TimeZoneField
        value={zone.field.value}
        error={zone.fieldState.error?.message}
        onChange={zone.field.onChange}
      />
      <Banner message={error} />
      <Button
        label={t("account.create")}
        isBusy={isBusy}
        onPress={submitWith((values) => createCompany(session, state, values))}
      />
    </Screen>
  );
}
