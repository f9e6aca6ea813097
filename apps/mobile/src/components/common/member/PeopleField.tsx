import type { UserId } from "@shiftpoints/contract";
import { useState } from "react";

import { useT } from "../../../strings/useT";
import { toggled } from "../form/CheckChips";
import { PickerField } from "../form/PickerField";
import { PeoplePicker, type PersonOption } from "./PeoplePicker";

type Props = {
  label: string;
  options: readonly PersonOption<UserId>[];
  /** In the order in which they were chosen. */
  chosen: readonly { userId: UserId; name: string; hasGone?: boolean }[];
  error?: string;
  onChange: (chosenIds: UserId[]) => void;
};

export function PeopleField({ label, options, chosen, error, onChange }: Props) {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  const chosenIds = chosen.map(({ userId }) => userId);
  // Someone who could not be chosen now must stay in the list, to be taken off it.
  const gone = chosen
    .filter(({ userId }) => !options.some(({ value }) => value === userId))
    .map(({ userId, name, hasGone }) => ({
      value: userId,
      label: name,
      detail: hasGone ? t("team.removed") : undefined,
    }));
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
        <PeoplePicker
          title={label}
          options={[...options, ...gone]}
          value={chosenIds}
          onChange={(userId) => onChange(toggled(chosenIds, userId))}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
