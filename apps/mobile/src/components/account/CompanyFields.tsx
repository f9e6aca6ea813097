import type { CreateCompanyRequest } from "@shiftpoints/contract";
import { type Control, useController } from "react-hook-form";

import { describeFault } from "../../strings/serverWords";
import { useT } from "../../strings/useT";
import { FormField } from "../common/form/FormField";
import { TimeZoneField } from "./TimeZoneField";

export function CompanyFields({ control }: { control: Control<CreateCompanyRequest> }) {
  const t = useT();
  const zone = useController({ control, name: "timeZone" });
  return (
    <>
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
        error={describeFault(zone.fieldState.error?.message)}
        onChange={zone.field.onChange}
      />
    </>
  );
}
