import { createCompanyRequest } from "@shiftpoints/contract";
import { useState } from "react";

import { session } from "../../data/session/appSession";
import { changeCompany } from "../../data/writes/company";
import { useAtWork } from "../../hooks/SessionContext";
import { useT } from "../../strings/useT";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { useApiForm } from "../common/form/useApiForm";
import { useLeaveGuard } from "../common/form/useLeaveGuard";
import { Screen } from "../common/layout/Screen";
import { confirm } from "../common/sheet/ConfirmSheet";
import { showToast } from "../common/sheet/Toast";
import { CompanyFields } from "./CompanyFields";
import { confirmKeepDays, KeepPhotosField } from "./KeepPhotosField";
import { zoneLabel } from "./timeZones";

export function CompanyScreen() {
  const t = useT();
  const atWork = useAtWork();
  const [{ name, timeZone, keepPhotosDays: savedDays = null }] = useState(atWork.company);
  const [keepDays, setKeepDays] = useState(savedDays);
  const { form, control, submitWith, isBusy, error } = useApiForm(createCompanyRequest, {
    name,
    timeZone,
  });
  const { leaveSaved } = useLeaveGuard(form.formState.isDirty || keepDays !== savedDays);

  const submit = submitWith(async (typed) => {
    const isNewZone = typed.timeZone !== timeZone;
    const title = t("people.company.zoneQuestion", { zone: zoneLabel(typed.timeZone) });
    if (isNewZone && !(await confirm({ title, message: t("people.company.zoneWarning") }))) return;
    if (!(await confirmKeepDays(atWork.workspace, savedDays, keepDays))) return;
    // Only what was changed here, so that another manager's change is not undone.
    await changeCompany(session, atWork, {
      name: typed.name === name ? undefined : typed.name,
      timeZone: isNewZone ? typed.timeZone : undefined,
      keepPhotosDays: keepDays === savedDays ? undefined : keepDays,
    });
    // A new zone starts every screen afresh, and says so itself.
    if (isNewZone) return;
    showToast(t("people.company.saved"));
    leaveSaved();
  });

  return (
    <Screen title={t("people.company.title")}>
      <CompanyFields control={control} />
      <KeepPhotosField saved={savedDays} value={keepDays} onChange={setKeepDays} />
      <Banner message={error} />
      <Button label={t("people.save")} isBusy={isBusy} onPress={submit} />
    </Screen>
  );
}
