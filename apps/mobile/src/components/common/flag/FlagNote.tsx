import FlagIcon from "@lucide/icons/icons/flag";
import { type Flag, proofOfFlag, type Task } from "@shiftpoints/contract";

import { useAtWork } from "../../../hooks/SessionContext";
import { useTimeThen } from "../../../hooks/useTimeThen";
import { whoSaysSo } from "../../../strings/describeFlag";
import { useT } from "../../../strings/useT";
import { Icon } from "../base/Icon";
import { View } from "../base/View";
import { ProofView } from "../proof/ProofView";
import { Text } from "../text/Text";

/** A flag's reason, note and time, and the answers of someone who says that she did the task. */
export function FlagNote({ task, flag }: { task: Task; flag: Flag }) {
  const t = useT();
  const { account, oversight } = useAtWork();
  const timeThen = useTimeThen();
  // A colleague is not sent the answers, and must not read "No proof" for that.
  const readsAnswers = oversight.readsInCharge(task) || flag.results !== undefined;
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
      {flag.reason === "did_it" && readsAnswers && <ProofView proof={proofOfFlag(task, flag)} />}
      <Text variant="small" tone="muted">
        {t(flag.completedAt ? "flags.tickedAt" : "flags.flaggedAt", { when })}
      </Text>
    </View>
  );
}
