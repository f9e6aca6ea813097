import { countByKind, useOutbox } from "../../../hooks/useOutbox";
import { t } from "../../../strings/i18n";
import { Banner } from "../control/Banner";

/** Work that is still on this phone is lost to someone who leaves the company. */
export function UnsentWorkWarning() {
  const { completions, flags } = countByKind(useOutbox().waiting);
  const sentences = [
    completions > 0 && t("people.unsentWork", { count: completions }),
    flags > 0 && t("people.unsentFlags", { count: flags }),
  ];
  return <Banner message={sentences.filter(Boolean).join(" ")} />;
}
