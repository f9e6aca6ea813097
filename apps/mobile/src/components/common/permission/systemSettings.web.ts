import { t } from "../../../strings/i18n";
import { showToast } from "../sheet/Toast";

/** A page cannot open the browser's settings, so it says where they are. */
export const openSettings = async () => showToast(t("profile.browserSettings"));
