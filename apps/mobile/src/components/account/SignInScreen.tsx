import { signInRequest } from "@shiftpoints/contract";

import { hostOf } from "../../data/http/serverAddress";
import { session } from "../../data/session/appSession";
import { signIn } from "../../data/writes/account";
import { useSession } from "../../hooks/SessionContext";
import { useServerAddress } from "../../hooks/useConnection";
import { useT } from "../../strings/useT";
import { LanguageField } from "../common/account/LanguageField";
import type { RouteProps } from "../common/base/routes";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { FormField } from "../common/form/FormField";
import { useApiForm } from "../common/form/useApiForm";
import { Screen } from "../common/layout/Screen";
import { Text } from "../common/text/Text";
import { emailInput, passwordInput } from "./credentialInputs";
import { InviteNotice } from "./InviteNotice";
import { Mark } from "./Mark";
import { ServerScreen } from "./ServerScreen";

export function SignInScreen({ navigation }: RouteProps<"SignIn">) {
  const t = useT();
  const state = useSession();
  const address = useServerAddress();
  const { form, control, submitWith, isBusy, error } = useApiForm(signInRequest, {
    email: "",
    password: "",
  });
  const submit = submitWith((values) => signIn(session, values));

  if (address === null) return <ServerScreen />;
  return (
    <Screen title={t("common.appName")}>
      <View className="flex-row items-center gap-4">
        <Mark />
        <Text tone="muted" className="flex-1">
          {t("account.tagline")}
        </Text>
      </View>
      <LanguageField />
      <InviteNotice />
      {state.status === "signedOut" && state.hasExpired && (
        <Banner
          tone="accent"
          message={t(state.needsCode ? "slips.account.ended" : "account.expired")}
        />
      )}
      {state.status === "signedOut" && state.wasDeleted && (
        <Banner tone="accent" message={t("account.deleted")} />
      )}
      <FormField
        control={control}
        name="email"
        {...emailInput()}
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <FormField control={control} name="password" {...passwordInput()} onSubmitEditing={submit} />
      <Banner message={error} />
      <Button label={t("account.signIn")} isBusy={isBusy} onPress={submit} />
      <Button
        kind="secondary"
        label={t("account.signUp")}
        onPress={() => navigation.navigate("SignUp")}
      />
      <Button
        kind="quiet"
        label={t("account.forgotPassword")}
        onPress={() => navigation.navigate("ForgotPassword")}
      />
      <Button
        kind="quiet"
        label={t("slips.link.entrance")}
        onPress={() => navigation.navigate("SignInLink")}
      />
      {session.server.canBeChanged && (
        <View className="items-center border-t border-line pt-4">
          <Text variant="small" tone="muted">
            {t("server.current", { host: hostOf(address) })}
          </Text>
          <Button
            kind="quiet"
            label={t("server.change")}
            onPress={() => navigation.navigate("Server")}
          />
        </View>
      )}
    </Screen>
  );
}
