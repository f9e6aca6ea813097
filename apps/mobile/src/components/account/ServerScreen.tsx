import { t } from "../../strings/i18n";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { Screen } from "../common/layout/Screen";
import { Text } from "../common/text/Text";
import { useServerForm } from "./useServerForm";

/** Asks for the company's server, in a build that has no address of its own. */
export function ServerScreen() {
  const { control, submit, isBusy, error, isSignedIn } = useServerForm();

  return (
    <Screen title={t("server.title")}>
      <Text tone="muted">{t("server.hint")}</Text>
      {isSignedIn && <Banner tone="accent" message={t("server.signsOut")} />}
      <FormField
        control={control}
        name="address"
        label={t("server.address")}
        hint={t("server.example")}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <Banner message={error} />
      <Button label={t("server.connect")} isBusy={isBusy} onPress={submit} />
    </Screen>
  );
}
