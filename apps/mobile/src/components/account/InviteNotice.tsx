import { t } from "../../strings/i18n";
import { Banner } from "../common/control/Banner";
import { useHeldInvite } from "./heldInvite";

export function InviteNotice() {
  const invite = useHeldInvite();
  return invite && <Banner tone="accent" message={t("people.invited", { code: invite.code })} />;
}
