import { type GroupId, NO_GROUP } from "@shiftpoints/contract";
import { useState } from "react";

import { useGroups } from "../../../hooks/useGroups";
import { useT, useWorded } from "../../../strings/useT";
import { PickerField } from "../form/PickerField";
import { SearchPicker } from "../form/SearchPicker";
import type { Option } from "../form/searchOptions";

type Choice = { value: GroupId | null; onChange: (groupId: GroupId | null) => void };

type PickerProps = Pick<Choice, "onChange"> & {
  title: string;
  /** The option that is marked, if any. */
  marked?: GroupId | typeof NO_GROUP;
  savesAtOnce?: boolean;
  onClose: () => void;
};

/** One group, or none. Mount it to open it. */
export function GroupPicker({ marked, onChange, ...picker }: PickerProps) {
  const t = useT();
  const { groups } = useGroups();
  const options = useWorded(
    (): Option<GroupId | typeof NO_GROUP>[] => [
      { value: NO_GROUP, label: t("groups.none") },
      ...groups.map(({ id, name }) => ({ value: id, label: name })),
    ],
    [groups, t],
  );
  return (
    <SearchPicker
      placeholder={t("groups.group")}
      options={options}
      value={marked ?? ""}
      onChange={(chosen) => onChange(chosen === NO_GROUP ? null : chosen)}
      {...picker}
    />
  );
}

/** Draws nothing in a company without groups. */
export function GroupField({ value, onChange }: Choice) {
  const t = useT();
  const { groups } = useGroups();
  const [isOpen, setIsOpen] = useState(false);
  if (groups.length === 0) return null;

  const chosen = groups.find(({ id }) => id === value);
  return (
    <>
      <PickerField
        label={t("groups.group")}
        shown={chosen?.name ?? t("groups.none")}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GroupPicker
          title={t("groups.group")}
          marked={chosen?.id ?? NO_GROUP}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
