import { showToast } from "../components/common/sheet/Toast";
import { typedServerAddress } from "../data/http/serverAddress";
import { session } from "../data/session/appSession";
import { pageOrigin } from "../device/pageOrigin";
import { t } from "../strings/i18n";
import { navigationRef } from "./navigationRef";

const serverIn = (path: string) => new URLSearchParams(path.replace(/^[^?]*/, "")).get("server");

const originOf = (address: string | null) => typedServerAddress.safeParse(address).data;

/** Whether a link's `server=` is another than the one that this app talks to. */
export function namesOtherServer(path: string): boolean {
  const named = serverIn(path);
  const present = session.server.address.getState() || pageOrigin;
  if (named === null || named === present) return false;
  return !originOf(named) || originOf(named) !== originOf(present);
}

/** Such a link changes nothing by itself. Gives the screens that ask, where the server can change. */
export function askAboutServer(path: string, home = "SignIn") {
  const address = originOf(serverIn(path));
  if (!address || !session.server.canBeChanged) {
    showToast(t("server.link.notUsable"));
    return undefined;
  }
  const question = { name: "Server", params: { address, path } };
  // An open app keeps its screens, with what was typed in them, under the question.
  return { routes: navigationRef.isReady() ? [question] : [{ name: home }, question] };
}
