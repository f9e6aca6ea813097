import { type RouteProp, useRoute } from "@react-navigation/native";

import { hostOf } from "../../data/http/serverAddress";
import { useT } from "../../strings/useT";
import { LanguageField } from "../common/account/LanguageField";
import type { LinkElsewhere, Routes } from "../common/base/routes";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { Screen } from "../common/layout/Screen";
import { Text } from "../common/text/Text";
import { useServerForm } from "./useServerForm";

function ServerForm({ link }: { link?: LinkElsewhere }) {
  const t = useT();
  const { control, submit, isBusy, error, isSignedIn } = useServerForm(link);

  return (
    <Screen title={t("server.title")}>
      {!isSignedIn && <LanguageField />}
      <Text tone="muted">
        {link ? t("server.link.asks", { host: hostOf(link.address) }) : t("server.hint")}
      </Text>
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

/** Asks for the company's server, in a build that has no address of its own. */
export function ServerScreen() {
  const route = useRoute<RouteProp<Routes, "Server"> | RouteProp<Routes, "SignIn">>();
  const link = route.name === "Server" ? route.params : undefined;
  return <ServerForm key={link?.path} link={link} />;
}
