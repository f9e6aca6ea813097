import type { ShownTask } from "@shiftpoints/pending-actions";
import Check from "lucide-react-native/icons/check";
import Circle from "lucide-react-native/icons/circle";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Flag from "lucide-react-native/icons/flag";
import X from "lucide-react-native/icons/x";

import { useHeldUpCount } from "../../hooks/useOutbox";
import { t } from "../../strings/i18n";
import { Chip } from "./Chip";

const LOOKS = {
  assigned: { tone: "muted", glyph: Circle },
  completed: { tone: "success", glyph: Check },
  missed: { tone: "danger", glyph: X },
} as const;

export const useIsHeldUp = ({ unsent, unsentFlag }: ShownTask): boolean =>
  useHeldUpCount([unsent, unsentFlag].flatMap((action) => action ?? [])) > 0;

export function StatusChip({ status }: Pick<ShownTask, "status">) {
  return <Chip label={t(`task.status.${status}`)} {...LOOKS[status]} />;
}

export function FlaggedChip() {
  return <Chip label={t("flags.flagged")} tone="danger" glyph={Flag} />;
}

export function WaitingChip() {
  return <Chip label={t("outbox.waitingToSend")} tone="accent" glyph={CloudUpload} />;
}
