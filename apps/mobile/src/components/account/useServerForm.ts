import { useNavigation, useRoute } from "@react-navigation/native";
import * as z from "zod/mini";

import { Unreachable } from "../../data/http/apiError";
import { hostOf, typedServerAddress } from "../../data/http/serverAddress";
import { session } from "../../data/session/appSession";
import { systemRefuses } from "../../device/plainHttp";
import { useSession } from "../../hooks/SessionContext";
import { useServerAddress } from "../../hooks/useConnection";
import { useT } from "../../strings/useT";
import type { LinkElsewhere } from "../common/base/routes";
import { useApiForm } from "../common/form/useApiForm";
import { acceptedLink } from "./acceptedLink";

const serverForm = z.object({ address: typedServerAddress });

function faultAt(address: string, { why }: Unreachable) {
  if (why === "foreignAnswer") return "notOurs";
  return systemRefuses(address) ? "plainHttpRefused" : "notReached";
}

export function useServerForm(link?: LinkElsewhere) {
  const t = useT();
  const navigation = useNavigation();
  const { name: shownOn } = useRoute();
  const isSignedIn = "account" in useSession();
  const present = useServerAddress();
  const { form, control, submitWith, isBusy, error } = useApiForm(serverForm, {
    address: hostOf(link?.address ?? present ?? ""),
  });

  const submit = submitWith(async ({ address }) => {
    try {
      await session.changeServer(address);
    } catch (failure) {
      if (!(failure instanceof Unreachable)) throw failure;
      const fault = faultAt(address, failure);
      return form.setError("address", { message: t(`server.${fault}`, { host: hostOf(address) }) });
    }
    // Where it stood in for Sign-in, or the session has ended, the screen goes by itself.
    if (shownOn === "Server" && !isSignedIn) navigation.goBack();
    // A link's code or token goes to no server but its own.
    if (address === link?.address) acceptedLink.setState(link, true);
  });

  return { control, submit, isBusy, error, isSignedIn };
}
