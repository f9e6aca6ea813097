import type { TaskId } from "@shiftpoints/contract";

import { useOutbox } from "../../hooks/useOutbox";
import { useT } from "../../strings/useT";
import { Card } from "../common/layout/Card";
import { CurrentNews } from "../common/task/NewsCard";
import { Text } from "../common/text/Text";

/** Says why the employee's completion or flag of this task was not accepted. */
export function RefusedWork({ taskId, canComplete }: { taskId: TaskId; canComplete: boolean }) {
  const t = useT();
  const refused = useOutbox().refused.find((action) => action.taskId === taskId);
  if (!refused) return null;
  return (
    <Card className="gap-1">
      <Text variant="strong">{t("outbox.refusedTitle")}</Text>
      {/* While "Mark complete" is there, a second button for the same job would only confuse. */}
      <CurrentNews action={refused} canOfferRepeat={!canComplete} />
    </Card>
  );
}
