import type { ShownTask } from "@shiftpoints/pending-actions";
import FlagIcon from "lucide-react-native/icons/flag";

import { useAtWork } from "../../hooks/SessionContext";
import { t } from "../../strings/i18n";
import { Banner } from "../common/Banner";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { FlagNote } from "./FlagNote";
import { useFlagging } from "./useFlagging";

/** On Task Detail: the task's flag, and for its assignee the way to raise or withdraw one. */
export function TaskFlag({ task }: { task: ShownTask }) {
  const isAssignee = useAtWork().user.id === task.assigneeId;
  const { error, raise, withdraw } = useFlagging(task);
  if (task.completedAt) return null;
  return (
    <>
      <Banner message={error} />
      {task.flag && (
        <Card className="gap-2">
          <FlagNote flag={task.flag} />
          {isAssignee && <Button kind="secondary" label={t("flags.withdraw")} onPress={withdraw} />}
        </Card>
      )}
      {!task.flag && isAssignee && (
        <Button kind="secondary" glyph={FlagIcon} label={t("flags.raise")} onPress={raise} />
      )}
    </>
  );
}
