import type { Flag } from "@shiftpoints/contract";
import FlagIcon from "lucide-react-native/icons/flag";

import { useToday, useWorkspace } from "../../hooks/SessionContext";
import { moment } from "../../strings/format";
import { t } from "../../strings/i18n";
import { Icon } from "../common/Icon";
import { Text } from "../common/Text";
import { View } from "../common/View";

/** A flag's reason, note and time. */
export function FlagNote({ flag }: { flag: Flag | null }) {
  const { zone } = useWorkspace();
  const today = useToday();
  if (!flag) return null;
  return (
    <View className="gap-1">
      <View className="flex-row items-center gap-1.5">
        <Icon glyph={FlagIcon} color="danger" size={16} />
        <Text variant="strong" tone="danger" className="shrink">
          {t(`flags.reason.${flag.reason}`)}
        </Text>
      </View>
      {flag.note ? <Text selectable>{flag.note}</Text> : null}
      <Text variant="small" tone="muted">
        {t("flags.flaggedAt", { when: moment(Date.parse(flag.at), zone, today) })}
      </Text>
    </View>
  );
}
