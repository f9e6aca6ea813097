import { getStateFromPath } from "@react-navigation/native";
import { createStore } from "zustand/vanilla";

import { dropInvite, holdInvite, useHeldInvite } from "../components/account/heldInvite";
import type { Routes } from "../components/common/base/routes";
import { showToast } from "../components/common/sheet/Toast";
import { session } from "../data/session/appSession";
import { keepOverReload } from "../device/keepOverReload";
import { t } from "../strings/i18n";
import { navigationRef } from "./navigationRef";

type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;
type LinkedScreen = LinkState["routes"][number];

/** The ways in. A link to one of these has no use once the user is signed in. */
const ENTRANCES: string[] = [
  "Server",
  "SignIn",
  "SignUp",
  "ForgotPassword",
  "NewPassword",
  "Join",
] satisfies (keyof Routes)[];

/** Where a link pointed that was opened while signed out. */
const waiting = createStore<LinkedScreen | null>(() => null);
keepOverReload(waiting, "shiftpoints.waitingLink");

function inviteCodeOf({ name, params }: LinkedScreen) {
  return name === "Join" && params && "code" in params && params.code
    ? String(params.code)
    : undefined;
}

/** Someone who already has a company cannot use an invite. */
function declineInviteAtWork() {
  const state = session.state.getState();
  if (state.status !== "atWork" || !useHeldInvite.getState()) return;
  dropInvite();
  showToast(t("people.alreadyMember", { company: state.company.name }));
}

/** The screens for a link. What cannot be shown before signing in is kept for `followWaitingLink`. */
export function stateOrWait(
  ...link: Parameters<typeof getStateFromPath<Routes>>
): LinkState | undefined {
  const state = getStateFromPath(...link);
  const screen = state?.routes.at(-1);
  if (!screen) return state;
  const { status } = session.state.getState();

  const code = inviteCodeOf(screen);
  if (code) {
    holdInvite({ code, isAccepted: status === "signedOut" });
    declineInviteAtWork();
    if (status === "signedOut") return { routes: [{ name: "SignIn" }, { name: "SignUp" }] };
    return status === "atWork" ? undefined : { routes: [{ name: "Join" }] };
  }

  if (status !== "signedOut" || ENTRANCES.includes(screen.name)) return state;
  waiting.setState(screen, true);
  return { routes: [{ name: "SignIn" }] };
}

/** Call whenever the screens change. A link that this user may not open is dropped. */
export function followWaitingLink() {
  declineInviteAtWork();
  const { routeNames = [], routes: [home] = [] } = navigationRef.getRootState() ?? {};
  const screen = waiting.getState();
  if (!screen || !home) return;

  const canOpen = routeNames.includes(screen.name);
  if (canOpen || routeNames.includes("Tabs")) waiting.setState(null, true);
  if (!canOpen) return;
  navigationRef.resetRoot({
    routes: screen.name === home.name ? [screen] : [{ name: home.name }, screen],
  });
}
