import { getStateFromPath } from "@react-navigation/native";
import { createStore } from "zustand/vanilla";

import { dropInvite, holdInvite, useHeldInvite } from "../components/account/heldInvite";
import type { Routes } from "../components/common/base/routes";
import { showToast } from "../components/common/sheet/Toast";
import { session } from "../data/session/appSession";
import { keepOverReload } from "../device/keepOverReload";
import { t } from "../strings/i18n";
import { navigationRef } from "./navigationRef";
import { askAboutServer, namesOtherServer } from "./otherServer";

type Link = Parameters<typeof getStateFromPath<Routes>>;
type LinkState = NonNullable<ReturnType<typeof getStateFromPath>>;
type LinkedScreen = LinkState["routes"][number];

/** The ways in. A link to one of these has no use once the user is signed in. */
const ENTRANCES: string[] = [
  "Server",
  "SignIn",
  "SignUp",
  "ForgotPassword",
  "NewPassword",
  "SignInLink",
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
export function stateOrWait(...[path, config]: Link): LinkState | undefined {
  if (namesOtherServer(path)) return askAboutServer(path, config?.initialRouteName);
  const state = getStateFromPath(path, config);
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
  // Just after a session has ended, its screens are still there.
  const isAtWork = routeNames.includes("Tabs") && session.state.getState().status === "atWork";
  if (canOpen || isAtWork) waiting.setState(null, true);
  if (!canOpen) return;
  navigationRef.resetRoot({
    routes: screen.name === home.name ? [screen] : [{ name: home.name }, screen],
  });
}

/** Follows a link to the server that was just connected to. What waited for the old one is dropped. */
export function followAtNewServer(...link: Link) {
  dropInvite();
  waiting.setState(null, true);
  const entrance = stateOrWait(...link)?.routes.at(-1);
  if (entrance && !waiting.getState()) waiting.setState(entrance, true);
  followWaitingLink();
}
