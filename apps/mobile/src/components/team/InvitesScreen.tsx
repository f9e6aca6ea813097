import { t } from "../../strings/i18n";
import { Screen } from "../common/Screen";
import { InviteList } from "./InviteList";

export const InvitesScreen = () => (
  <Screen title={t("people.invites.title")}>
    <InviteList />
  </Screen>
);
