import type { UserId } from "@shiftpoints/contract";
import { useState } from "react";

import { useT } from "../../../strings/useT";
import { toggled } from "../form/CheckChips";
import { PickerField } from "../form/PickerField";
import { SearchPicker } from "../form/SearchPicker";
import type { Option } from "../form/searchOptions";
import { faceOfOption } from "./Face";

type Props = {
  label: string;
  options: readonly Option<UserId>[];
  /** In the order in which they were chosen. */
  chosen: readonly { userId: UserId; name: string }[];
  error?: string;
  onChange: (chosenIds: UserId[]) => void;
};

export function PeopleField({ label, options, chosen, error, onChange }: Props) {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  const chosenIds = chosen.map(({ userId }) => userId);
  // Someone who has left since being chosen must stay in the list, to be taken off it.
  const gone = chosen
    .filter(({ userId }) => !options.some(({ value }) => value === userId))
    .map(({ userId, name }) => ({ value: userId, label: name, detail: t("team.removed") }));
  return (
    <>
      <PickerField
        label={label}
        shown={chosen.map(({ name }) => name).join(", ") || t("plan.choosePeople")}
        isEmpty={chosen.length === 0}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SearchPicker
          title={label}
          placeholder={t("team.form.searchAssignee")}
          options={[...options, ...gone]}
          pictureOf={faceOfOption}
          value={chosenIds}
          onChange={(userId) => onChange(toggled(chosenIds, userId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
