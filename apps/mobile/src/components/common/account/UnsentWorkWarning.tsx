import { unsentWarnings } from "../../../data/queue/kinds";
import { useOutbox } from "../../../hooks/useOutbox";
import { Banner } from "../control/Banner";

/** Work that is still on this phone is lost to someone who leaves the company. */
export function UnsentWorkWarning() {
  return <Banner message={unsentWarnings(useOutbox().waiting, "departure").join(" ")} />;
}
