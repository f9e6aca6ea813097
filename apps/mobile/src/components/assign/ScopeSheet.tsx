import { t } from "../../strings/i18n";
import { Button } from "../common/control/Button";
import { Sheet } from "../common/sheet/Sheet";
import { Text } from "../common/text/Text";

type Props = { onThisDay: () => void; onFromThisDay: () => void; onCancel: () => void };

/** Asks how far an edit of a routine's task reaches. */
export function ScopeSheet({ onThisDay, onFromThisDay, onCancel }: Props) {
  return (
    <Sheet title={t("routines.scope.question")} onClose={onCancel}>
      <Text tone="muted">{t("routines.scope.hint")}</Text>
      <Button label={t("routines.scope.thisDay")} onPress={onThisDay} />
      <Button kind="secondary" label={t("routines.scope.fromThisDay")} onPress={onFromThisDay} />
      <Button kind="secondary" label={t("common.cancel")} onPress={onCancel} />
    </Sheet>
  );
}
