import type { Flag, UserId } from "@shiftpoints/contract";

import { t } from "./i18n";
import { shownName } from "./serverWords";

/** For a flag of work done before a hand-over: who says that she did it. */
export function whoSaysSo({ handOver, userId }: Flag, readerId: UserId): string | undefined {
  if (!handOver) return undefined;
  return userId === readerId
    ? t("flags.youSayDidIt")
    : t("flags.saysDidIt", { name: shownName(handOver.userName) });
}
