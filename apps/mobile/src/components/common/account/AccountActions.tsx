import { useNavigation } from "@react-navigation/native";

import { useSignedIn } from "../../../hooks/SessionContext";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Button } from "../control/Button";
import { Heading, Text } from "../text/Text";
import { DepartureButton } from "./DepartureButton";
import { PrivacyLink } from "./PrivacyLink";
import { SignOutButton } from "./SignOutButton";

const CHANGES = [
  { screen: "ChangeName", label: "people.name.title" },
  { screen: "ChangeEmail", label: "people.email.title" },
  { screen: "ChangePassword", label: "people.password.title" },
] as const;

const CHANGES_WITHOUT_EMAIL = [
  { screen: "ChangeName", label: "people.name.title" },
  { screen: "ChangeEmail", label: "slips.account.add" },
] as const;

/** All that a user can do to their own account, with a company or without. */
export function AccountActions() {
  const t = useT();
  const navigation = useNavigation();
  const { status, user } = useSignedIn();
  const changes = user.email === null ? CHANGES_WITHOUT_EMAIL : CHANGES;
  return (
    <View className="mt-2 gap-2">
      <Heading>{t("people.account")}</Heading>
      <Text variant="small" tone="muted">
        {t("account.signedInAs", { email: user.email ?? user.displayName })}
      </Text>
      <View className="-mx-2 flex-row flex-wrap">
        {changes.map(({ screen, label }) => (
          <Button
            key={screen}
            kind="quiet"
            label={t(label)}
            onPress={() => navigation.navigate(screen)}
            className="max-w-full"
          />
        ))}
        <PrivacyLink />
      </View>
      <SignOutButton />
      {status === "atWork" && <DepartureButton />}
      <Button
        kind="danger"
        label={t("people.deletion.title")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </View>
  );
}
