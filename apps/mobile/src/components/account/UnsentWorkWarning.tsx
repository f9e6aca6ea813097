import { useOutbox } from "../../hooks/useOutbox";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
/** Completions that are still on this phone are lost to someone who leaves the company. */
export function UnsentWorkWarning() {
  const count = useOutbox().waiting.length;
  return <Banner message={count > 0 ? t("people.unsentWork", { count }) : undefined} />;
}
