import { useNavigation, useRoute } from "@react-navigation/native";
import * as z from "zod/mini";

import { Unreachable } from "../../data/http/apiError";
import { hostOf, typedServerAddress } from "../../data/http/serverAddress";
import { session } from "../../data/session/appSession";
import { useSession } from "../../hooks/SessionContext";
import { useServerAddress } from "../../hooks/useConnection";
import { t } from "../../strings/i18n";
import { useApiForm } from "../common/form/useApiForm";

const serverForm = z.object({ address: typedServerAddress });

export function useServerForm() {
  const navigation = useNavigation();
  const { name: shownOn } = useRoute();
  const isSignedIn = "account" in useSession();
  const { form, control, submitWith, isBusy, error } = useApiForm(serverForm, {
    address: hostOf(useServerAddress() ?? ""),
  });

  const submit = submitWith(async ({ address }) => {
    try {
      await session.changeServer(address);
    } catch (failure) {
      if (!(failure instanceof Unreachable)) throw failure;
      const fault = failure.why === "foreignAnswer" ? "notOurs" : "notReached";
      return form.setError("address", { message: t(`server.${fault}`, { host: hostOf(address) }) });
    }
    // Where it stood in for Sign-in, or the session has ended, the screen goes by itself.
    if (shownOn === "Server" && !isSignedIn) navigation.goBack();
  });

  return { control, submit, isBusy, error, isSignedIn };
}
