import { type Change, subjectOf } from "../../../data/weeks/weekChanges";
import { useToday } from "../../../hooks/SessionContext";
import { useT } from "../../../strings/useT";
import { View } from "../base/View";
import { Button } from "../control/Button";
import { Sheet } from "../sheet/Sheet";
import { Text } from "../text/Text";
import { describeChange } from "./describeFindings";

/** Names each change that a pull found. */
export function ChangesSheet({ changes, onClose }: { changes: Change[]; onClose: () => void }) {
  const t = useT();
  const today = useToday();
  return (
    <Sheet title={t("refresh.changesTitle")} onClose={onClose}>
      {changes.map((change) => {
        const { title, lines } = describeChange(change, today);
        return (
          <View key={subjectOf(change)} accessible className="border-b border-line pb-3">
            <Text variant="strong">{title}</Text>
            <Text tone="muted">{lines.join("\n")}</Text>
          </View>
        );
      })}
      <Button kind="secondary" label={t("common.done")} onPress={onClose} />
    </Sheet>
  );
}
