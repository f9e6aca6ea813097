import { unsentWarnings } from "../../../data/queue/kinds";
import { useOutbox } from "../../../hooks/useOutbox";
import { useT } from "../../../strings/useT";
import { Banner } from "../control/Banner";

/** Work that is still on this phone is lost to someone who leaves the company. */
export function UnsentWorkWarning() {
  useT();
  return <Banner message={unsentWarnings(useOutbox().waiting, "departure").join(" ")} />;
}
