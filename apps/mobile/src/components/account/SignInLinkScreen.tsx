import KeyRound from "@lucide/icons/icons/key-round";
import { PAGES } from "@shiftpoints/contract";

import { useT } from "../../strings/useT";
import type { RouteProps } from "../common/base/routes";
import { View } from "../common/base/View";
import { Banner } from "../common/control/Banner";
import { Button } from "../common/control/Button";
import { EmptyState } from "../common/control/EmptyState";
import { Screen } from "../common/layout/Screen";
import { Heading, Text } from "../common/text/Text";
import { Mark } from "./Mark";
import { OpenInApp } from "./OpenInApp";
import { PastedLinkForm } from "./PastedLinkForm";
import { useSignInLink } from "./useSignInLink";

function OpenedLink({ token }: { token: string }) {
  const t = useT();
  const { owner, user, isRefused, isBusy, error, check, signIn, leave } = useSignInLink(token);
  const wayOut = {
    label: user ? t("slips.link.stay", { name: user.displayName }) : t("account.backToSignIn"),
    onPress: leave,
  };

  if (isRefused) {
    return (
      <EmptyState
        glyph={KeyRound}
        title={t("slips.link.notValid")}
        hint={t("slips.link.notValidHint")}
      >
        <Button {...wayOut} />
      </EmptyState>
    );
  }
  if (!owner) {
    return (
      <>
        <Banner message={error} />
        {error ? (
          <Button label={t("common.retry")} onPress={check} />
        ) : (
          <Text tone="muted">{t("account.checkingLink")}</Text>
        )}
        <Button kind="quiet" {...wayOut} />
      </>
    );
  }
  const name = owner.displayName;
  return (
    <>
      <View className="items-center gap-2 py-4">
        <Mark />
        <Heading className="max-w-full text-center">{t("slips.link.greeting", { name })}</Heading>
        <Text tone="muted" className="max-w-full text-center">
          {t("slips.link.at", { company: owner.companyName })}
        </Text>
      </View>
      {owner.clearsCredentials && <Banner tone="accent" message={t("slips.link.clears")} />}
      <Banner message={error} />
      <Button label={t("slips.link.signIn", { name })} isBusy={isBusy} onPress={signIn} />
      <OpenInApp page={PAGES.signInLink(encodeURIComponent(token))} />
      {user && <Button kind="quiet" {...wayOut} />}
    </>
  );
}

/** Where a manager's sign-in code leads. Without a token it says how to get one. */
export function SignInLinkScreen({ route, navigation }: RouteProps<"SignInLink">) {
  const t = useT();
  const token = route.params?.token;
  return (
    <Screen title={t("slips.link.title")}>
      {token ? (
        <OpenedLink key={token} token={token} />
      ) : (
        <PastedLinkForm onToken={(pasted) => navigation.setParams({ token: pasted })} />
      )}
    </Screen>
  );
}
