import { type GroupId, NO_GROUP } from "@shiftpoints/contract";
import { useState } from "react";

import type { GroupChoice } from "../../../data/browse/oversight";
import { useOversight } from "../../../hooks/SessionContext";
import { useT, useWorded } from "../../../strings/useT";
import { PickerField } from "../form/PickerField";
import { SearchPicker } from "../form/SearchPicker";
import type { Option } from "../form/searchOptions";

const UNSET = "";

type Offer = {
  onChange: (groupId: GroupId | null) => void;
  /** An option that names no one group, such as "All groups". */
  unset?: { label: string; onChoose: () => void };
  offersNone?: boolean;
};

type PickerProps = Offer & {
  title: string;
  /** The option that is marked, if any. */
  marked?: GroupChoice;
  savesAtOnce?: boolean;
  onClose: () => void;
};

/** One of the groups that she oversees, or none. Mount it to open it. */
export function GroupPicker({
  marked,
  onChange,
  unset,
  offersNone = true,
  ...picker
}: PickerProps) {
  const t = useT();
  const { groups } = useOversight();
  const unsetLabel = unset?.label;
  const options = useWorded(() => {
    const first: Option<GroupChoice | typeof UNSET>[] = [];
    if (unsetLabel) first.push({ value: UNSET, label: unsetLabel });
    if (offersNone) first.push({ value: NO_GROUP, label: t("groups.none") });
    return [...first, ...groups.map(({ id, name }) => ({ value: id, label: name }))];
  }, [groups, unsetLabel, offersNone, t]);

  function choose(chosen: GroupChoice | typeof UNSET) {
    if (chosen === UNSET) unset?.onChoose();
    else onChange(chosen === NO_GROUP ? null : chosen);
  }

  return (
    <SearchPicker
      placeholder={t("groups.group")}
      options={options}
      value={marked ?? UNSET}
      onChange={choose}
      {...picker}
    />
  );
}

type FieldProps = Offer & { value: GroupId | null | undefined; error?: string };

/** Draws nothing in a company without groups. */
export function GroupField({ value, error, ...offer }: FieldProps) {
  const t = useT();
  const { groups, findGroup } = useOversight();
  const [isOpen, setIsOpen] = useState(false);
  if (groups.length === 0) return null;

  const isMissing = !value && offer.offersNone === false;
  const unset = value === undefined ? offer.unset : undefined;

  function describe() {
    if (isMissing) return t("groups.choose");
    if (value) return findGroup(value)?.name ?? t("groups.gone");
    return unset?.label ?? t("groups.none");
  }

  return (
    <>
      <PickerField
        label={t("groups.group")}
        shown={describe()}
        isEmpty={isMissing}
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GroupPicker
          title={t("groups.group")}
          marked={unset ? undefined : (value ?? NO_GROUP)}
          onClose={() => setIsOpen(false)}
          {...offer}
        />
      )}
    </>
  );
}
