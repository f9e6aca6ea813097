import type { Member, Task, UserId } from "@shiftpoints/contract";
import { useState } from "react";

import { useToday } from "../../../hooks/SessionContext";
import { dotted, shortDate } from "../../../strings/format";
import { t } from "../../../strings/i18n";
import { personName } from "../../../strings/personName";
import { View } from "../base/View";
import { PickerField } from "../form/PickerField";
import { SearchPicker } from "../form/SearchPicker";
import type { Option } from "../form/searchOptions";
import { faceOfOption } from "../member/Face";
import { Text } from "../text/Text";

const MOST_LISTED = 8;
const NOBODY = "";

type Props = {
  tasks: Task[];
  /** Those who could take the tasks over. */
  colleagues: Member[];
  successorId: UserId | undefined;
  onChange: (successorId: UserId | undefined) => void;
};

/** The tasks of someone who is going, and who is to have them. */
export function DepartingTasks({ tasks, colleagues, successorId, onChange }: Props) {
  const today = useToday();
  const [isChoosing, setIsChoosing] = useState(false);
  const successor = colleagues.find(({ userId }) => userId === successorId);
  const options: Option<UserId | typeof NOBODY>[] = [
    { value: NOBODY, label: t("people.departure.nobody") },
    ...colleagues.map((member) => ({ value: member.userId, label: personName(member) })),
  ];

  return (
    <>
      <View className="gap-1">
        <Text variant="strong">{t("people.departure.tasks", { count: tasks.length })}</Text>
        {tasks.slice(0, MOST_LISTED).map(({ id, date, start, title }) => (
          <Text key={id} variant="small" numberOfLines={2}>
            {dotted(shortDate(date, today), start, title)}
          </Text>
        ))}
        {tasks.length > MOST_LISTED && (
          <Text variant="small" tone="muted">
            {t("people.departure.more", { count: tasks.length - MOST_LISTED })}
          </Text>
        )}
      </View>
      {colleagues.length > 0 && (
        <PickerField
          label={t("people.departure.handOn")}
          shown={successor ? personName(successor) : t("people.departure.nobody")}
          isEmpty={!successor}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {!successor && (
        <Text variant="small" tone="muted">
          {t("people.departure.excused")}
        </Text>
      )}
      {isChoosing && (
        <SearchPicker
          title={t("people.departure.handOn")}
          placeholder={t("team.form.searchAssignee")}
          options={options}
          value={successorId ?? NOBODY}
          pictureOf={faceOfOption}
          onChange={(chosen) => onChange(chosen || undefined)}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </>
  );
}
