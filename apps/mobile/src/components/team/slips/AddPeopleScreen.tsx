import { LANGUAGES, LOCALES } from "@shiftpoints/i18n";
import { useEffect } from "react";

import { useT } from "../../../strings/useT";
import type { RouteProps } from "../../common/base/routes";
import { Banner } from "../../common/control/Banner";
import { Button } from "../../common/control/Button";
import { TextField } from "../../common/form/TextField";
import { useLeaveGuard } from "../../common/form/useLeaveGuard";
import { Screen } from "../../common/layout/Screen";
import { GroupField } from "../../common/member/GroupField";
import { Text } from "../../common/text/Text";
import { useAddPeople } from "./useAddPeople";

/** Adds employees by name alone, and leads on to their sign-in codes. */
export function AddPeopleScreen({ navigation }: RouteProps<"AddPeople">) {
  const t = useT();
  const { count, fieldOf, group, save, isBusy, isSaved, error } = useAddPeople();
  useLeaveGuard(count > 0 && !isSaved);
  useEffect(() => {
    if (isSaved) navigation.replace("Slips");
  }, [isSaved, navigation]);

  const footer = (
    <>
      <Banner message={error} />
      <Button
        label={count > 0 ? t("slips.add.save", { count }) : t("slips.add.title")}
        isBusy={isBusy}
        onPress={save}
      />
    </>
  );
  return (
    <Screen title={t("slips.add.title")} footer={footer}>
      <Text tone="muted">{t("slips.add.hint")}</Text>
      <GroupField {...group} />
      {LANGUAGES.map((language) => (
        <TextField
          key={language}
          label={t("slips.add.names", { language: LOCALES[language].name })}
          hint={t("slips.add.namesHint")}
          multiline
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          {...fieldOf(language)}
        />
      ))}
    </Screen>
  );
}
