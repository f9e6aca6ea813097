import FlagIcon from "@lucide/icons/icons/flag";
import type { Flag } from "@shiftpoints/contract";

import { useWorkspace } from "../../../hooks/SessionContext";
import { useTimeThen } from "../../../hooks/useTimeThen";
import { whoSaysSo } from "../../../strings/describeFlag";
import { useT } from "../../../strings/useT";
import { Icon } from "../base/Icon";
import { View } from "../base/View";
import { Text } from "../text/Text";

/** A flag's reason, note and time. */
export function FlagNote({ flag }: { flag: Flag | null }) {
  const t = useT();
  const { account } = useWorkspace();
  const timeThen = useTimeThen();
  if (!flag) return null;
  const when = timeThen(flag.completedAt ?? flag.at);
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
