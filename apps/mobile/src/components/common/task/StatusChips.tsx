import Check from "@lucide/icons/icons/check";
import Circle from "@lucide/icons/icons/circle";
import CloudUpload from "@lucide/icons/icons/cloud-upload";
import Flag from "@lucide/icons/icons/flag";
import Forward from "@lucide/icons/icons/forward";
import X from "@lucide/icons/icons/x";
import { flagsOf, type UserId } from "@shiftpoints/contract";
import type { ShownTask } from "@shiftpoints/pending-actions";

import { useHeldUpCount } from "../../../hooks/useOutbox";
import { whoSaysSo } from "../../../strings/describeFlag";
import { dotted } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { useT } from "../../../strings/useT";
import { Chip } from "../control/Chip";

const LOOKS = {
  assigned: { tone: "muted", glyph: Circle },
  completed: { tone: "success", glyph: Check },
  missed: { tone: "danger", glyph: X },
} as const;

export const useIsHeldUp = ({ unsent, unsentFlag }: ShownTask): boolean =>
  useHeldUpCount([unsent, unsentFlag].flatMap((action) => action ?? [])) > 0;

export function StatusChip({
  status,
  className,
}: Pick<ShownTask, "status"> & { className?: string }) {
  const t = useT();
  return <Chip label={t(`task.status.${status}`)} className={className} {...LOOKS[status]} />;
}

/** What a row says of its task's flags. Empty without any. */
export const flagsLabel = (task: ShownTask, readerId: UserId): string =>
  dotted(...flagsOf(task).map((flag) => whoSaysSo(flag, readerId) ?? t("flags.flagged")));

export function FlaggedChip({ label }: { label: string }) {
  return <Chip label={label} tone="danger" glyph={Flag} />;
}

export function HandedOnChip() {
  const t = useT();
  return <Chip label={t("flags.handedOn")} glyph={Forward} />;
}

export function WaitingChip() {
  const t = useT();
  return <Chip label={t("outbox.waitingToSend")} tone="accent" glyph={CloudUpload} />;
}
