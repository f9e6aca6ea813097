import { useState } from "react";

import { useT } from "../../strings/useT";
import { PickerField } from "../common/form/PickerField";
import { SearchPicker } from "../common/form/SearchPicker";
import type { Option } from "../common/form/searchOptions";

type Props = {
  label: string;
  hint?: string;
  options: Option[];
  value: string;
  onChange: (value: string) => void;
};

/** Names one choice, and opens the list of the others. */
export function OptionField({ label, hint, ...choice }: Props) {
  const t = useT();
  const [isOpen, setIsOpen] = useState(false);
  const shown = choice.options.find(({ value }) => value === choice.value)?.label ?? choice.value;
  return (
    <>
      <PickerField label={label} hint={hint} shown={shown} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SearchPicker
          title={label}
          placeholder={t("taskImport.searchBy")}
          onClose={() => setIsOpen(false)}
          {...choice}
        />
      )}
    </>
  );
}
