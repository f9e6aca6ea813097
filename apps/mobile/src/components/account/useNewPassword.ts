import { useNavigation } from "@react-navigation/native";
import { resetConfirmRequest } from "@shiftpoints/contract";
import { useCallback, useEffect, useState } from "react";
import * as z from "zod/mini";

import { isRefusal } from "../../data/http/apiError";
import { session } from "../../data/session/appSession";
import { checkResetLink, resetPassword } from "../../data/writes/account";
import { useSession } from "../../hooks/SessionContext";
import { t } from "../../strings/i18n";
import { useApiForm } from "../common/form/useApiForm";
import { showToast } from "../common/sheet/Toast";

const passwordForm = z.pick(resetConfirmRequest, { password: true });

export function useNewPassword(token: string) {
  const navigation = useNavigation();
  const state = useSession();
  const { control, submitWith, isBusy, error } = useApiForm(passwordForm, { password: "" });
  const [linkFault, setLinkFault] = useState<string | undefined>(
    token ? undefined : t("account.linkIncomplete"),
  );
  const [isChanged, setIsChanged] = useState(false);
  const isSignedOut = state.status === "signedOut";

  // Without an answer the form is shown, and saving tells whether the link works.
  const [isChecked, setIsChecked] = useState(!token);
  useEffect(() => {
    if (!token) return;
    checkResetLink(session, token)
      .catch((failure) => isRefusal(failure, 400) && setLinkFault(failure.fields.token))
      .finally(() => setIsChecked(true));
  }, [token]);

  // A reset leaves no way back to the used link.
  const toSignIn = useCallback(
    () => navigation.reset({ index: 0, routes: [{ name: "SignIn" }] }),
    [navigation],
  );

  // Sign-in exists only once the session has ended.
  useEffect(() => {
    if (!isChanged || !isSignedOut) return;
    toSignIn();
    showToast(t("account.passwordChanged"));
  }, [isChanged, isSignedOut, toSignIn]);

  const submit = submitWith(async ({ password }) => {
    try {
      await resetPassword(session, { token, password });
      setIsChanged(true);
    } catch (failure) {
      if (!isRefusal(failure, 400) || !failure.fields.token) throw failure;
      setLinkFault(failure.fields.token);
    }
  });

  const signedInAs = "user" in state ? (state.user.email ?? state.user.displayName) : undefined;
  return { control, submit, isBusy, error, isChecked, linkFault, signedInAs, toSignIn };
}
