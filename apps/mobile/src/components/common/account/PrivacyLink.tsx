import { PAGES } from "@shiftpoints/contract";
import { Linking } from "react-native";

import { useServerLink } from "../../../hooks/useConnection";
import { currentLanguage } from "../../../strings/i18n";
import { useT } from "../../../strings/useT";
import { Button } from "../control/Button";
import { showToast } from "../sheet/Toast";

export function PrivacyLink() {
  const t = useT();
  const link = useServerLink(`${PAGES.privacy}?language=${currentLanguage()}`);
  const open = () => Linking.openURL(link).catch(() => showToast(t("people.openInBrowser"), link));
  return <Button kind="quiet" label={t("people.privacy")} onPress={open} />;
}
