import type { Flag } from "@shiftpoints/contract";
import FlagIcon from "lucide-react-native/icons/flag";

import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { whoSaysSo } from "../../strings/describeFlag";
import { moment } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { View } from "../common/View";

/** A flag's reason, note and time. */
export function FlagNote({ flag }: { flag: Flag | null }) {
  const { zone, account } = useWorkspace();
  const today = useToday();
  if (!flag) return null;
  const when = moment(Date.parse(flag.completedAt ?? flag.at), zone, today);
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={FlagIcon} color="danger" size={16} />
        <Text variant="strong" tone="danger" className="shrink">
          {whoSaysSo(flag, account.userId) ?? t(`flags.reason.${flag.reason}`)}
        </Text>
      </View>
      {flag.note ? <Text selectable>{flag.note}</Text> : null}
      <Text variant="small" tone="muted">
        {t(flag.completedAt ? "flags.tickedAt" : "flags.flaggedAt", { when })}
      </Text>
    </View>
  );
}
